import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Upload } from './upload';

export type WrittenFile = Pick<Upload, 'path' | 'sizeBytes' | 'sha256'>;

/** Streams `source` to the file at `path`, hashing it on the way. */
export async function writeStreamToFile(source: Readable, path: string): Promise<WrittenFile> {
  const hash = createHash('sha256');
  const output = createWriteStream(path);
  source.on('data', (chunk: Buffer) => hash.update(chunk));
  await pipeline(source, output);
  return { path, sizeBytes: output.bytesWritten, sha256: hash.digest('hex') };
}
