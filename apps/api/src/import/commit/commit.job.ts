import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  createQualificationTypeSchema,
  type ImportMapping,
  type ImportSummary,
} from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { eq, lt, type SQL } from 'drizzle-orm';
import { GrantService } from '../../access/grant.service';
import type { UserChange } from '../../change/change';
import { ChangeService } from '../../change/change.service';
import { Clock } from '../../common/clock';
import { unwrapQueryError } from '../../common/error-body';
import { ApiError, ConflictError, ForbiddenError } from '../../common/errors';
import { lockCompliance } from '../../compliance/compliance-lock';
import { startCalculation } from '../../compliance/recalculation';
import { runConcurrentBatches } from '../../database/concurrent-batches';
import { Database, type Executor } from '../../database/database';
import { imports, type ImportRow } from '../../database/schema';
import { matchAll } from '../../database/sql';
import { defineJob } from '../../jobs/job';
import { JobRunner } from '../../jobs/job-runner';
import { QualificationTypeService } from '../../qualification-type/qualification-type.service';
import { MERGE_SEARCH_INDEX_JOB_NAME } from '../../subcontractor/search-index.job';
import { loadImportContext } from '../import-queries';
import { resolveMapping } from '../parsing/mapping';
import type { ParsedType } from '../parsing/record-parser';
import { planBatches } from '../planning/batches';
import { addToSummary, createSummary } from '../planning/summary';
import { SheetPool } from '../sheet-pool';
import { findSharedChanges, ImportNotifier, type SharedChange } from './import-notifier';
import { writePlans } from './write-plans';

/** The handler records its own failure, and the user decides whether to retry. */
export const COMMIT_JOB = defineJob<{ importId: string; userId: string }>('import:commit', {
  maxAttempts: 1,
});

/** A running import with no heartbeat for this long belongs to a server that crashed. */
const HEARTBEAT_TIMEOUT_MINUTES = 10;
const RETENTION_DAYS = 7;
const INTERRUPTED_MESSAGE = 'The import was interrupted. Try again.';

function matchRunning(condition: SQL): SQL {
  return matchAll(eq(imports.state, 'running'), condition);
}

/** Links and revocations reach other portals, so an import may not make more than its preview showed. */
function requireConfirmedEffects(summary: ImportSummary, { confirmed }: ImportMapping): void {
  if (!confirmed) return;
  if (summary.known > confirmed.known || summary.recordsRevoked > confirmed.recordsRevoked) {
    throw new ConflictError(
      'Some of these companies changed after the preview. Go back and preview it again.',
    );
  }
}

@Injectable()
export class CommitJob implements OnModuleInit {
  private readonly logger = new Logger(CommitJob.name);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
    private readonly grants: GrantService,
    private readonly changes: ChangeService,
    private readonly pool: SheetPool,
    private readonly typeService: QualificationTypeService,
    private readonly notifier: ImportNotifier,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(COMMIT_JOB, (job) => this.runImport(job.importId, job.userId));
    this.jobs.registerPeriodicHandler('import:clean-up', () => this.cleanUpImports());
  }

  private async runImport(importId: string, userId: string): Promise<void> {
    try {
      const grant = await this.grants.loadGrant(userId);
      if (!grant) throw new ForbiddenError();
      await this.changes.runUserChange(grant, (change) => this.applyImport(change, importId));
    } catch (error) {
      if (!(error instanceof ApiError)) this.logger.error(unwrapQueryError(error));
      const reason = error instanceof ApiError ? error.message : INTERRUPTED_MESSAGE;
      await this.markFailed(eq(imports.id, importId), reason);
    }
  }

  private async applyImport(change: UserChange, importId: string): Promise<void> {
    const isThisImport = eq(imports.id, importId);
    await lockCompliance(change, change.grant.orgId);
    const [row] = await change.tx.select().from(imports).where(matchRunning(isThisImport));
    if (!row?.content || !row.mapping) return;

    const { portalId, fileName, content, layout } = row;
    const context = await loadImportContext(change, portalId);
    const mapping = resolveMapping(layout.columns, row.mapping, context);
    const sheet = await this.pool.runTask('parseSheet', { content, layout, context, mapping });
    await this.createTypes(change, portalId, sheet.newTypes, row.mapping);
    const calculation = await startCalculation(change, row.orgId);

    const summary = createSummary(sheet);
    const sharedChanges: SharedChange[] = [];
    let batchCount = 0;
    // Reads outside the transaction, so that they do not queue behind its writes. They see the same
    // rows: the lock excludes other writers, and no company is in two batches.
    const batches = planBatches(this.database.orm, context, sheet);
    await runConcurrentBatches(batches, async (plans) => {
      addToSummary(summary, plans);
      sharedChanges.push(...findSharedChanges(plans));
      await writePlans(change, row, plans, calculation);
      const hasNewCompanies = plans.some(({ stored }) => !stored);
      if (hasNewCompanies) await this.jobs.enqueuePeriodicJob(MERGE_SEARCH_INDEX_JOB_NAME);
      batchCount += 1;
      // Outside the transaction, so that it is visible before the commit.
      await this.updateRunning(this.database.orm, isThisImport, {
        progress: batchCount / sheet.batches.length,
      });
    });

    requireConfirmedEffects(summary, row.mapping);
    await calculation.updateOnboarding();
    const { problems: _, ...after } = summary;
    change.recordAudit({
      resource: 'import',
      resourceId: importId,
      portalId,
      label: fileName,
      after,
    });
    await this.notifier.announceImport(change, row, summary, sharedChanges);
    const patch = { state: 'done', progress: 1, summary, content: null } as const;
    const hasTimedOut = (await this.updateRunning(change.tx, isThisImport, patch)) === 0;
    if (hasTimedOut) throw new ConflictError(INTERRUPTED_MESSAGE);
  }

  /** A new type is required on `portalId` at most, so an import never changes what other portals require. */
  private async createTypes(
    change: UserChange,
    portalId: string,
    newTypes: readonly ParsedType[],
    { optionalTypeNames = [] }: ImportMapping,
  ): Promise<void> {
    if (newTypes.length === 0) return;
    const inputs = newTypes.map((type) => {
      const required = !optionalTypeNames.some((name) => nameKey(name) === nameKey(type.name));
      const portalIds = required ? [portalId] : [];
      return createQualificationTypeSchema.parse({ ...type, required, portalIds });
    });
    await this.typeService.createTypes(change, inputs);
  }

  /** Returns the number of running imports that matched `condition`. */
  private async updateRunning(
    executor: Executor,
    condition: SQL,
    patch: Partial<ImportRow>,
  ): Promise<number> {
    const { rowCount } = await executor
      .update(imports)
      .set({ ...patch, updatedAt: this.clock.now().toISOString() })
      .where(matchRunning(condition));
    return rowCount ?? 0;
  }

  private async markFailed(condition: SQL, failureReason: string): Promise<void> {
    await this.changes.runChange(async (change) => {
      const rows = await change.tx
        .update(imports)
        .set({ state: 'failed', progress: 0, failureReason, updatedAt: change.timestamp })
        .where(matchRunning(condition))
        .returning();
      for (const row of rows) await this.notifier.announceFailure(change, row);
    });
  }

  private async cleanUpImports(): Promise<void> {
    const now = this.clock.now();
    const heartbeatCutoff = subMinutes(now, HEARTBEAT_TIMEOUT_MINUTES).toISOString();
    await this.markFailed(lt(imports.updatedAt, heartbeatCutoff), INTERRUPTED_MESSAGE);
    const retentionCutoff = subDays(now, RETENTION_DAYS).toISOString();
    await this.database.orm.delete(imports).where(lt(imports.updatedAt, retentionCutoff));
  }
}
