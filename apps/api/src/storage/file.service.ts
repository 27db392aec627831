import { Injectable } from '@nestjs/common';
import type { StoredFile } from '@toeboard/contracts';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { matchVisibleFiles, type FileReference } from '../access/file.access';
import type { Grant } from '../access/grant';
import type { Actor, Change, UserChange } from '../change/change';
import { ForbiddenError, InvalidFieldError, NotVisibleError } from '../common/errors';
import { Database } from '../database/database';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { files, pendingContents, storedFileColumns, type FileRow } from '../database/schema';
import { matchIds } from '../database/sql';
import { FileStore } from './file-store';
import { detectMimeType } from './mime-type';
import { TemporaryFiles } from './temporary-files';
import type { Upload } from './upload';
import { writeStreamToFile } from './write-stream';

@Injectable()
export class FileService {
  readonly references: FileReference[] = [];

  constructor(
    private readonly database: Database,
    private readonly store: FileStore,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  /** Call it in `onModuleInit` for every column that holds a file key. The column needs an index. */
  registerReference(reference: FileReference): void {
    this.references.push(reference);
  }

  /** Stores an upload that a later write will attach. */
  storeAttachment(change: UserChange, upload: Upload): Promise<StoredFile> {
    if (change.grant.portals.length === 0) throw new ForbiddenError();
    return this.storeUpload(change, change.grant, upload, { isAttached: false });
  }

  /** Stores an upload. By default the caller must reference it in the same change. */
  async storeUpload(
    change: Change,
    uploader: Actor,
    upload: Upload,
    { isAttached }: { isAttached: boolean } = { isAttached: true },
  ): Promise<StoredFile> {
    const { path, ...metadata } = upload;
    const mimeType = await detectMimeType(upload);
    const storageKey = randomUUID();
    const rows = await change.tx
      .insert(files)
      .values({
        ...metadata,
        orgId: uploader.orgId,
        storageKey,
        mimeType,
        isAttached,
        uploadedBy: uploader.userId,
        uploadedAt: change.timestamp,
      })
      .returning(storedFileColumns);
    await this.markPendingUntilCommit(change, storageKey);
    change.rollbackHandlers.push(() => this.store.deleteFile(storageKey));
    await this.store.putFile(storageKey, path);
    return getSingleRow(rows);
  }

  /** Stores content that the server generated. The caller must reference it in the same change. */
  storeStream(
    change: Change,
    uploader: Actor,
    fileName: string,
    content: Readable,
  ): Promise<StoredFile> {
    return this.temporaryFiles.usePath(async (path) => {
      const written = await writeStreamToFile(content, path);
      return this.storeUpload(change, uploader, { ...written, fileName });
    });
  }

  /** Checks file keys from a request body, and marks them attached. Returns the files in `fileKeys` order. */
  async attachFiles(change: UserChange, fileKeys: readonly string[]): Promise<StoredFile[]> {
    if (fileKeys.length === 0) return [];
    const attached = await change.tx
      .update(files)
      .set({ isAttached: true })
      .where(
        and(matchIds(files.fileKey, fileKeys), matchVisibleFiles(change.grant, this.references)),
      )
      .returning(storedFileColumns);
    if (attached.length !== new Set(fileKeys).size) throw new NotVisibleError();
    return attached.sort((a, b) => fileKeys.indexOf(a.fileKey) - fileKeys.indexOf(b.fileKey));
  }

  /** Like `attachFiles`, and throws 400 unless every file is an image. */
  async attachPhotos(change: UserChange, fileKeys: readonly string[]): Promise<StoredFile[]> {
    const attached = await this.attachFiles(change, fileKeys);
    if (attached.some(({ mimeType }) => !mimeType.startsWith('image/'))) {
      throw new InvalidFieldError('photos', 'Only photos can be added here.');
    }
    return attached;
  }

  async getVisibleFile(grant: Grant, fileKey: string): Promise<FileRow> {
    return requireVisibleRow(
      await this.database.orm
        .select()
        .from(files)
        .where(and(eq(files.fileKey, fileKey), matchVisibleFiles(grant, this.references))),
    );
  }

  /** The row outlives `change` only if that never commits. `FileCleanupService` then deletes the content. */
  private async markPendingUntilCommit(change: Change, storageKey: string): Promise<void> {
    await this.database.orm
      .insert(pendingContents)
      .values({ storageKey, createdAt: change.timestamp });
    await change.tx.delete(pendingContents).where(eq(pendingContents.storageKey, storageKey));
  }
}
