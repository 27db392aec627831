import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Injection token for the store of file contents. */
export abstract class FileStore {
  /** Durably stores the file at `sourcePath`, which it may move. A failure leaves nothing under `key`. */
  abstract putFile(key: string, sourcePath: string): Promise<void>;
  /** Rejects if `key` does not exist. */
  abstract openStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if `key` does not exist. */
  abstract deleteFile(key: string): Promise<void>;
}
