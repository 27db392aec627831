import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../shared/device';
import { files } from './files';
import { resolveFile } from './paths';

/** Path separators, characters reserved on shared storage, and those that java.net.URI rejects. */
const UNSAFE_CHARACTERS = /[\p{Cc}/\\:*?"<>|[\]^]|^\./gu;
/** The limit is 255 UTF-8 bytes, and a UTF-16 code unit encodes to at most three. */
const MAX_NAME_LENGTH = 85;

function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '_');
  if (safeName.length <= MAX_NAME_LENGTH) return safeName;
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const codePoints = [...safeName.slice(0, MAX_NAME_LENGTH - extension.length)];
  // The last element can be half of a surrogate pair.
  return codePoints.slice(0, -1).join('') + extension;
}

export const sharing: Sharing = {
  // The receiving app sees the name on disk, and iOS infers the type from its extension.
  async share({ path, fileName, mimeType, temporaryDirectory }) {
    const namedPath = `${temporaryDirectory}/${sanitizeFileName(fileName)}`;
    await files.save(resolveFile(path), namedPath);
    await shareAsync(resolveFile(namedPath).uri, { mimeType, dialogTitle: fileName });
  },
};
