import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { eq, inArray, lt, not, type SQL } from 'drizzle-orm';
import type { Change } from '../change/change';
import { ChangeService } from '../change/change.service';
import { files, pendingContents } from '../database/schema';
import { matchAll, matchExisting, matchIds } from '../database/sql';
import { defineJob } from '../jobs/job';
import { JobRunner } from '../jobs/job-runner';
import { FileStore } from './file-store';
import { FileService } from './file.service';

/** A device can upload a file and then be offline for weeks before it sends the write that attaches it. */
export const UNATTACHED_RETENTION_DAYS = 90;
const UNCOMMITTED_RETENTION_HOURS = 1;

const DELETE_CONTENT_JOB = defineJob<{ storageKeys: string[] }>('file:delete-content');

async function enqueueContentDeletion(
  change: Change,
  rows: { storageKey: string }[],
): Promise<void> {
  const storageKeys = rows.map(({ storageKey }) => storageKey);
  if (storageKeys.length > 0) await change.enqueueJob(DELETE_CONTENT_JOB, { storageKeys });
}

@Injectable()
export class FileCleanupService implements OnModuleInit {
  constructor(
    private readonly fileService: FileService,
    private readonly store: FileStore,
    private readonly changes: ChangeService,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(DELETE_CONTENT_JOB, async ({ storageKeys }) => {
      for (const storageKey of storageKeys) await this.store.deleteFile(storageKey);
    });
    this.jobs.registerPeriodicHandler('file:purge-unattached', () =>
      this.changes.runChange((change) => this.purgeUnattachedFiles(change)),
    );
    this.jobs.registerPeriodicHandler('file:purge-uncommitted', () =>
      this.changes.runChange((change) => this.purgeUncommittedContents(change)),
    );
  }

  /** Deletes those of `fileKeys` that no row references. Call it after removing references. */
  async releaseFiles(change: Change, fileKeys: readonly string[]): Promise<void> {
    if (fileKeys.length === 0) return;
    await this.deleteUnreferencedFiles(change, matchIds(files.fileKey, fileKeys));
  }

  private purgeUnattachedFiles(change: Change): Promise<void> {
    const cutoff = subDays(change.now, UNATTACHED_RETENTION_DAYS).toISOString();
    const isAbandoned = matchAll(not(files.isAttached), lt(files.uploadedAt, cutoff));
    return this.deleteUnreferencedFiles(change, isAbandoned);
  }

  /** Skips locked rows, which belong to transactions that are still open. */
  private async purgeUncommittedContents(change: Change): Promise<void> {
    const { storageKey, createdAt } = pendingContents;
    const abandonedKeys = change.tx
      .select({ storageKey })
      .from(pendingContents)
      .where(lt(createdAt, subHours(change.now, UNCOMMITTED_RETENTION_HOURS).toISOString()))
      .for('update', { skipLocked: true });
    const deleted = await change.tx
      .delete(pendingContents)
      .where(inArray(storageKey, abandonedKeys))
      .returning({ storageKey });
    await enqueueContentDeletion(change, deleted);
  }

  private async deleteUnreferencedFiles(change: Change, condition: SQL): Promise<void> {
    const hasNoReferences = this.fileService.references.map(({ column }) =>
      not(matchExisting(column.table, eq(column, files.fileKey))),
    );
    const deleted = await change.tx
      .delete(files)
      .where(matchAll(condition, ...hasNoReferences))
      .returning({ storageKey: files.storageKey });
    await enqueueContentDeletion(change, deleted);
  }
}
