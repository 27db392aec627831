import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Grant } from '../access/grant';
import { matchVisibleWorkers } from '../access/worker.access';
import type { UserChange } from '../change/change';
import { InvalidFieldError } from '../common/errors';
import { workers } from '../database/schema';
import { FileStore } from '../storage/file-store';
import { FileService } from '../storage/file.service';

/** Large enough for the gate screen and a card, and small enough for a phone to cache thousands. */
const PORTRAIT_PIXELS = 320;

function createInvalidPhotoError(): InvalidFieldError {
  return new InvalidFieldError('photoKey', 'This photo cannot be read. Use a JPEG or a PNG.');
}

@Injectable()
export class WorkerPhotoService implements OnModuleInit {
  constructor(
    private readonly fileService: FileService,
    private readonly store: FileStore,
  ) {}

  onModuleInit(): void {
    this.fileService.registerReference({
      column: workers.photoKey,
      matchVisible: matchVisibleWorkers,
    });
  }

  /** Stores a square JPEG of the image at `sourceKey`, without its metadata. Returns the new file's key. */
  async storePortrait(change: UserChange, sourceKey: string): Promise<string> {
    const { mimeType, storageKey } = await this.fileService.getVisibleFile(change.grant, sourceKey);
    if (!mimeType.startsWith('image/')) throw createInvalidPhotoError();
    const source = await buffer(await this.store.openStream(storageKey));

    // Loaded on first use, to keep libvips out of the server's start-up time and idle memory.
    const { default: sharp } = await import('sharp');
    const portrait = await sharp(source, { autoOrient: true })
      .resize(PORTRAIT_PIXELS, PORTRAIT_PIXELS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
      .catch(() => Promise.reject(createInvalidPhotoError()));
    const content = Readable.from(portrait);
    return (await this.fileService.storeStream(change, change.grant, 'Photo.jpg', content)).fileKey;
  }

  async readPortrait(grant: Grant, fileKey: string): Promise<Buffer> {
    const { storageKey } = await this.fileService.getVisibleFile(grant, fileKey);
    return buffer(await this.store.openStream(storageKey));
  }
}
