import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { ByteRange, FileStore } from './file-store';

export class DirectoryFileStore implements FileStore {
  constructor(private readonly rootDirectory: string) {}

  /** `sourcePath` must be on the same file system as `rootDirectory`, which makes the move atomic. */
  async putFile(key: string, sourcePath: string): Promise<void> {
    const source = await open(sourcePath, 'r+');
    await source.sync().finally(() => source.close());
    const targetPath = this.getPath(key);
    await mkdir(path.dirname(targetPath), { recursive: true });
    await rename(sourcePath, targetPath);
  }

  async openStream(key: string, range?: ByteRange): Promise<Readable> {
    const file = await open(this.getPath(key));
    return file.createReadStream(range);
  }

  deleteFile(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  private getPath(key: string): string {
    return path.join(this.rootDirectory, key.slice(0, 2), key);
  }
}
