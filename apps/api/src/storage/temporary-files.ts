import { Inject, Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { SETTINGS, type Settings } from '../settings/settings';

@Injectable()
export class TemporaryFiles {
  /** Inside FILES_DIR, so that moving a file into the store is a rename. */
  private readonly directory: string;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.directory = path.join(settings.FILES_DIR, 'tmp');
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
}
