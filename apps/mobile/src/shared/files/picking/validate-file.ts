import { FILE_REFUSALS, FILE_TYPES, LIMITS } from '@toeboard/contracts';
import type { PickedFile } from '../../device';
import { getFileKind } from '../file-metadata';

const ALLOWED_MIME_TYPES = new Set<string>(Object.values(FILE_TYPES));

export interface FileConstraints {
  /** Accepts only images, and converts those from the file picker as it does camera photos. */
  photosOnly?: boolean;
  /** Accepts only these formats. Defaults to all of `FILE_TYPES`. */
  extensions?: readonly (keyof typeof FILE_TYPES)[];
  /** Defaults to `LIMITS.fileBytes`. */
  maxBytes?: number;
}

/** Returns the user-facing reason why `file` cannot be uploaded, or undefined if it can. */
export function validateFile(
  { mimeType, sizeBytes }: PickedFile,
  { photosOnly, extensions, maxBytes = LIMITS.fileBytes }: FileConstraints,
): string | undefined {
  if (extensions && !extensions.some((extension) => FILE_TYPES[extension] === mimeType)) {
    const formats = extensions.join(', ').toUpperCase();
    return `This kind of file does not work here. Use one of: ${formats}.`;
  }
  if (photosOnly && getFileKind(mimeType) !== 'image') return 'This file is not a photo.';
  if (!ALLOWED_MIME_TYPES.has(mimeType)) return FILE_REFUSALS.notAllowed;
  if (sizeBytes === 0) return FILE_REFUSALS.empty;
  return sizeBytes > maxBytes ? FILE_REFUSALS.tooLarge(maxBytes) : undefined;
}
