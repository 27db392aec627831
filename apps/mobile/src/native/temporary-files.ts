import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { createParentDirectory, deleteIfExists } from './paths';

const PARTIAL_DIRECTORY = 'partial';
/** Where the Expo modules write their copies of picked, converted and uploading files. */
const LIBRARY_DIRECTORIES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'uploads'];

/** Writes to a temporary file and renames it, so `destination` is never seen half written. */
export async function writeAtomically(
  destination: File,
  write: (temporaryFile: File) => Promise<unknown>,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, PARTIAL_DIRECTORY, randomUUID());
  createParentDirectory(temporaryFile);
  createParentDirectory(destination);
  try {
    await write(temporaryFile);
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    // Not in `finally`: a successful `move` repoints `temporaryFile` at `destination`.
    deleteIfExists(temporaryFile);
    throw error;
  }
}

/** Call only at startup, when nothing can reference these files. */
export function deleteTemporaryFiles(): void {
  for (const name of [PARTIAL_DIRECTORY, ...LIBRARY_DIRECTORIES]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}
