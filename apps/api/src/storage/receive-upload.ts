import { FILE_REFUSALS, uploadFieldsSchema } from '@toeboard/contracts';
import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import { promisify } from 'node:util';
import { InvalidFieldError, TooLargeError } from '../common/errors';
import type { Upload } from './upload';
import { writeStreamToFile, type WrittenFile } from './write-stream';

/** Allowance for boundaries and text fields when comparing Content-Length with the file limit. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function toUploadError(error: unknown, maxBytes: number): unknown {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new TooLargeError(FILE_REFUSALS.tooLarge(maxBytes));
  }
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (isSystemError) return error;
  return new InvalidFieldError('file', 'Expected a multipart body with one file part named "file"');
}

/** Streams the request's `file` part to `path`, and leaves its text fields in `request.body`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  { path, maxBytes }: { path: string; maxBytes: number },
): Promise<Upload> {
  // Multer reads the whole body before it reports an error, so a known excess is refused first.
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw new TooLargeError(FILE_REFUSALS.tooLarge(maxBytes));
  }

  const storage: StorageEngine = {
    _handleFile(_request, { stream }, callback) {
      writeStreamToFile(stream, path).then((written) => callback(null, written), callback);
    },
    // The caller deletes `path`.
    _removeFile: (_request, _file, callback) => callback(null),
  };
  const limits = { fileSize: maxBytes, files: 1, fields: 30, fieldSize: MULTIPART_OVERHEAD_BYTES };
  const parseBody = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
  try {
    await parseBody(request, response);
  } catch (error) {
    throw toUploadError(error, maxBytes);
  }

  const file = request.file as (Express.Multer.File & WrittenFile) | undefined;
  if (!file) throw new InvalidFieldError('file', 'Choose a file.');
  if (file.sizeBytes === 0) throw new InvalidFieldError('file', FILE_REFUSALS.empty);
  const fields = uploadFieldsSchema.parse({
    fileKey: request.body.fileKey,
    fileName: request.body.fileName || file.originalname,
  });
  // The name is later used for downloads and ZIP entries, so it must not contain a path.
  const fileName = (fields.fileName || 'file').normalize('NFC').replace(/[\\/\p{Cc}]/gu, '_');
  return {
    path,
    fileKey: fields.fileKey,
    fileName,
    sizeBytes: file.sizeBytes,
    sha256: file.sha256,
  };
}
