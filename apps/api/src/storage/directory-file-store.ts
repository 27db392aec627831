import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { ByteRange, FileStore } from './file-store';

const CAN_FLUSH_DIRECTORIES = process.platform !== 'win32';

async function flushToDisk(entryPath: string, openFlags: string): Promise<void> {
  const handle = await open(entryPath, openFlags);
  await handle.sync().finally(() => handle.close());
}

export class DirectoryFileStore implements FileStore {
  constructor(private readonly rootDirectory: string) {}

  /** `sourcePath` must be on the same file system as `rootDirectory`, which makes the move atomic. */
  async putFile(key: string, sourcePath: string): Promise<void> {
    const targetPath = this.getPath(key);
    const targetDirectory = path.dirname(targetPath);
    await flushToDisk(sourcePath, 'r+');
    await mkdir(targetDirectory, { recursive: true });
    await rename(sourcePath, targetPath);
    // A new directory entry survives a power loss only once its parent directory is flushed.
    if (CAN_FLUSH_DIRECTORIES) {
      await Promise.all([flushToDisk(targetDirectory, 'r'), flushToDisk(this.rootDirectory, 'r')]);
    }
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
