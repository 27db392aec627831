import { Directory, File, Paths } from 'expo-file-system';

const ROOT_DIRECTORY = 'toeboard';

// The absolute location of `Paths.document` changes with app updates, so only relative paths persist.
export function resolveFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY, path);
}

export function resolveDirectory(path: string = ''): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY, path);
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** `delete` throws for a missing path, and `exists` is false when the path is of the other type. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
