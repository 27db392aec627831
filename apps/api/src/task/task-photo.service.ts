import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MAX_TASK_PHOTOS, TASK_ERRORS } from '@toeboard/contracts';
import type { TaskPermissions } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import { matchVisibleTaskPhotos } from '../access/task.access';
import type { UserChange } from '../change/change';
import { ForbiddenError, InvalidFieldError } from '../common/errors';
import { taskPhotos } from '../database/schema';
import { matchIds } from '../database/sql';
import { FileCleanupService } from '../storage/file-cleanup.service';
import { FileService } from '../storage/file.service';
import type { FieldChange } from './task-history';

/** Changes the photos of a task whose row the caller has locked. */
@Injectable()
export class TaskPhotoService implements OnModuleInit {
  constructor(
    private readonly fileService: FileService,
    private readonly fileCleanup: FileCleanupService,
  ) {}

  onModuleInit(): void {
    this.fileService.registerReference({
      column: taskPhotos.fileKey,
      matchVisible: matchVisibleTaskPhotos,
    });
  }

  /** Ignores the `fileKeys` that the task already has. */
  async addPhotos(
    change: UserChange,
    taskId: string,
    fileKeys: readonly string[] = [],
  ): Promise<FieldChange[]> {
    if (fileKeys.length === 0) return [];
    const attached = await this.fileService.attachPhotos(change, fileKeys);
    const added = await change.tx
      .insert(taskPhotos)
      .values(attached.map(({ fileKey }) => ({ taskId, fileKey, addedBy: change.grant.userId })))
      .onConflictDoNothing()
      .returning();
    const photoCount = await change.tx.$count(taskPhotos, eq(taskPhotos.taskId, taskId));
    if (photoCount > MAX_TASK_PHOTOS) {
      throw new InvalidFieldError('photos', TASK_ERRORS.tooManyPhotos);
    }
    return added.map(({ fileKey }) => ({ field: 'photo', oldValue: null, newValue: fileKey }));
  }

  /** Ignores the `fileKeys` that the task does not have. */
  async removePhotos(
    change: UserChange,
    taskId: string,
    permissions: TaskPermissions,
    fileKeys: readonly string[] = [],
  ): Promise<FieldChange[]> {
    if (fileKeys.length === 0) return [];
    const removed = await change.tx
      .delete(taskPhotos)
      .where(and(eq(taskPhotos.taskId, taskId), matchIds(taskPhotos.fileKey, fileKeys)))
      .returning();
    if (!permissions.canReopen && removed.some(({ addedBy }) => addedBy !== change.grant.userId)) {
      throw new ForbiddenError('You can remove only the photos that you added.');
    }
    const removedKeys = removed.map(({ fileKey }) => fileKey);
    await this.fileCleanup.releaseFiles(change, removedKeys);
    return removedKeys.map((fileKey) => ({ field: 'photo', oldValue: fileKey, newValue: null }));
  }
}
