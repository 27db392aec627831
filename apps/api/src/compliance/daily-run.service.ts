import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { CalendarDate } from '@toeboard/contracts';
import { getDailyRunDate } from '@toeboard/shared';
import { eq, sql } from 'drizzle-orm';
import { GrantService } from '../access/grant.service';
import type { Change } from '../change/change';
import { ChangeService } from '../change/change.service';
import { Hook } from '../common/hook';
import { splitIntoBatches } from '../common/split-into-batches';
import { companies, dailyRuns, organizations, qualifications } from '../database/schema';
import { matchIds } from '../database/sql';
import { defineJob } from '../jobs/job';
import { JobRunner } from '../jobs/job-runner';
import { lockCompanies } from './compliance-lock';
import { ExpiryWarningService } from './expiry-warning.service';
import { updateComplianceDate } from './recalculation';

type DailyRun = { orgId: string; runDate: CalendarDate };
type DailyBatch = DailyRun & { companyIds: string[] };

const DAILY_RUN_JOB = defineJob<DailyRun>('compliance:daily-run');
// A large run must not delay sign-in codes and invites, which have a lower `priority` value.
const DAILY_BATCH_JOB = defineJob<DailyBatch>('compliance:daily-batch', { priority: 5 });

/** Bounds the time for which a batch blocks the organization's writes and the event loop. */
const COMPANIES_PER_BATCH = 250;

/** Applies the passage of time: statuses change at local midnight, and warnings go out at 06:00. */
@Injectable()
export class DailyRunService implements OnModuleInit {
  /** Runs for each batch of companies, in its transaction and after its warnings. A retried job repeats it. */
  readonly onDailyRun = new Hook<[change: Change, batch: DailyBatch]>();

  constructor(
    private readonly changes: ChangeService,
    private readonly grants: GrantService,
    private readonly jobs: JobRunner,
    private readonly warnings: ExpiryWarningService,
  ) {}

  onModuleInit(): void {
    this.grants.onDateChange.addHandler((orgId) => this.applyDateChange(orgId));
    this.jobs.registerPeriodicHandler('compliance:schedule-daily-runs', () =>
      this.changes.runChange((change) => this.scheduleDueRuns(change)),
    );
    this.jobs.registerHandler(DAILY_RUN_JOB, (run) => this.startRun(run));
    this.jobs.registerHandler(DAILY_BATCH_JOB, (batch) => this.executeBatch(batch));
  }

  /** Claims each organization's run date and enqueues its job in one transaction, so it runs once. */
  private async scheduleDueRuns(change: Change): Promise<void> {
    const zones = await change.tx
      .selectDistinct({ timeZone: organizations.timeZone })
      .from(organizations);
    const runDates = zones.map(({ timeZone }) => [timeZone, getDailyRunDate(timeZone, change.now)]);
    const claimed = await change.tx.execute<DailyRun>(sql`
      insert into ${dailyRuns} (org_id, run_date)
      select ${organizations.id}, due.value::date
      from ${organizations}
      join json_each_text(${JSON.stringify(Object.fromEntries(runDates))}::json) as due
        on due.key = ${organizations.timeZone}
      left join ${dailyRuns} as previous on previous.org_id = ${organizations.id}
      where previous.run_date is null or previous.run_date < due.value::date
      order by ${organizations.id}
      on conflict (org_id) do update set run_date = excluded.run_date
        where ${dailyRuns.runDate} < excluded.run_date
      returning org_id as "orgId", run_date as "runDate"`);
    await change.enqueueJobs(DAILY_RUN_JOB, claimed.rows);
  }

  /** Commits separately from the warnings, because every request of the organization waits for it. */
  private applyDateChange(orgId: string): Promise<void> {
    return this.changes.runChange((change) => updateComplianceDate(change, orgId));
  }

  /** Splits the run into jobs, which execute in parallel on any server and are retried separately. */
  private async startRun(run: DailyRun): Promise<void> {
    await this.applyDateChange(run.orgId);
    await this.changes.runChange(async (change) => {
      const rows = await change.tx
        .select({ id: companies.id })
        .from(companies)
        .where(eq(companies.orgId, run.orgId));
      const ids = rows.map(({ id }) => id);
      const batches = splitIntoBatches(ids, COMPANIES_PER_BATCH).map((companyIds) => ({
        ...run,
        companyIds,
      }));
      await change.enqueueJobs(DAILY_BATCH_JOB, batches);
    });
  }

  private executeBatch(batch: DailyBatch): Promise<void> {
    const { orgId, runDate, companyIds } = batch;
    return this.changes.runChange(async (change) => {
      await lockCompanies(change, orgId, companyIds);
      const isInBatch = matchIds(qualifications.companyId, companyIds);
      await this.warnings.raiseWarnings(change, orgId, runDate, isInBatch);
      await this.onDailyRun.runHandlers(change, batch);
    });
  }
}
