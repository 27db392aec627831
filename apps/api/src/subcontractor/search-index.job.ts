import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { JobRunner } from '../jobs/job-runner';

export const MERGE_SEARCH_INDEX_JOB_NAME = 'company:merge-search-index';

/**
 * The trigram index of company names appends new entries to a pending list, which every search scans.
 * This keeps the list short, so that no writer has to stop and merge it.
 */
@Injectable()
export class SearchIndexJob implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerPeriodicHandler(MERGE_SEARCH_INDEX_JOB_NAME, () => this.mergePendingList());
  }

  /** It also merges the entries of uncommitted rows. */
  private async mergePendingList(): Promise<void> {
    await this.database.orm.execute(sql`select gin_clean_pending_list('companies_search_index')`);
  }
}
