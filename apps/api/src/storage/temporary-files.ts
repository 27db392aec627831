import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { Clock } from '../common/clock';
import { SETTINGS, type Settings } from '../settings/settings';

/** A file that is not written for this long was left by a process that was killed. */
const MAX_FILE_AGE_MS = millisecondsInHour;

@Injectable()
export class TemporaryFiles implements OnApplicationBootstrap, OnApplicationShutdown {
  /** Inside FILES_DIR, so that moving a file into the store is a rename. */
  private readonly directory: string;
  private unsubscribeFromClock?: () => void;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly clock: Clock,
  ) {
    this.directory = path.join(settings.FILES_DIR, 'tmp');
  }

  async onApplicationBootstrap(): Promise<void> {
    // An unusable FILES_DIR fails the start rather than the first upload.
    await mkdir(this.directory, { recursive: true });
    // Not a job, because with S3 each server has its own directory.
    this.unsubscribeFromClock = this.clock.subscribeToMinutes(() =>
      this.deleteAbandonedFiles().catch((error) => Logger.error(error, TemporaryFiles.name)),
    );
  }

  onApplicationShutdown(): void {
    this.unsubscribeFromClock?.();
  }

  /** Calls `work` with an unused path, and afterwards deletes any file at that path. */
  async usePath<Result>(work: (filePath: string) => Promise<Result>): Promise<Result> {
    await mkdir(this.directory, { recursive: true });
    const filePath = path.join(this.directory, randomUUID());
    try {
      return await work(filePath);
    } finally {
      await rm(filePath, { force: true });
    }
  }

  private async deleteAbandonedFiles(): Promise<void> {
    // Modification times come from the system clock, not from `Clock`.
    const cutoffMs = Date.now() - MAX_FILE_AGE_MS;
    for (const name of await readdir(this.directory)) {
      const filePath = path.join(this.directory, name);
      const stats = statSync(filePath, { throwIfNoEntry: false });
      if (stats && stats.mtimeMs < cutoffMs) await rm(filePath, { force: true });
    }
  }
}
