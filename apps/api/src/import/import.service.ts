import { Injectable } from '@nestjs/common';
import {
  MAX_IMPORT_LIST_LENGTH,
  type Import,
  type ImportLayout,
  type ImportMapping,
  type ImportPreview,
  type PreviewCompany,
  type SheetSelection,
} from '@toeboard/contracts';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Grant } from '../access/grant';
import { matchVisibleImports } from '../access/import.access';
import type { UserChange } from '../change/change';
import { ConflictError } from '../common/errors';
import { Database } from '../database/database';
import { requireVisibleRow } from '../database/rows';
import { imports, type ImportRow } from '../database/schema';
import type { Upload } from '../storage/upload';
import { COMMIT_JOB } from './commit/commit.job';
import type { ImportContext } from './import-context';
import { getImport, loadImportContext } from './import-queries';
import { resolveMapping } from './parsing/mapping';
import { planBatches } from './planning/batches';
import { describeChanges, getOutcome } from './planning/company-plan';
import { addToSummary, createSummary } from './planning/summary';
import { SheetPool } from './sheet-pool';

interface Draft {
  content: Uint8Array;
  layout: ImportLayout;
  context: ImportContext;
}

/** A failed import saved nothing, so it counts as a draft again. */
async function lockDraft(change: UserChange, id: string): Promise<Draft> {
  const { portalId, state, content, layout } = requireVisibleRow(
    await change.tx
      .select()
      .from(imports)
      .where(and(eq(imports.id, id), matchVisibleImports(change.grant)))
      .for('update'),
  );
  if (state === 'running' || !content) throw new ConflictError('This import was already started.');
  return { content, layout, context: await loadImportContext(change, portalId) };
}

async function updateImport(
  { tx, grant, timestamp }: UserChange,
  id: string,
  patch: Partial<ImportRow>,
): Promise<Import> {
  await tx
    .update(imports)
    .set({ ...patch, updatedAt: timestamp })
    .where(eq(imports.id, id));
  return getImport(tx, grant, id);
}

@Injectable()
export class ImportService {
  constructor(
    private readonly database: Database,
    private readonly pool: SheetPool,
  ) {}

  getImport(grant: Grant, id: string): Promise<Import> {
    return getImport(this.database.orm, grant, id);
  }

  async createImport(
    change: UserChange,
    portalId: string,
    { path, fileName }: Upload,
  ): Promise<Import> {
    const { tx, grant, timestamp: updatedAt } = change;
    const context = await loadImportContext(change, portalId);
    const { content, layout } = await this.pool.runTask('readUpload', { path, fileName, context });
    const id = randomUUID();
    await tx
      .insert(imports)
      .values({ id, orgId: grant.orgId, portalId, fileName, content, layout, updatedAt });
    return getImport(tx, grant, id);
  }

  /** Guesses the columns again, for another sheet or header row. */
  async selectSheet(change: UserChange, id: string, selection: SheetSelection): Promise<Import> {
    const { content, context } = await lockDraft(change, id);
    const layout = await this.pool.runTask('detectLayout', { content, context, selection });
    return updateImport(change, id, { layout });
  }

  async previewImport(
    change: UserChange,
    id: string,
    input: ImportMapping,
  ): Promise<ImportPreview> {
    const draft = await lockDraft(change, id);
    const { layout, context } = draft;
    const mapping = resolveMapping(layout.columns, input, context);
    const sheet = await this.pool.runTask('parseSheet', { ...draft, mapping });

    const summary = createSummary(sheet);
    const companiesByOutcome: Record<PreviewCompany['outcome'], PreviewCompany[]> = {
      known: [],
      new: [],
      changed: [],
      unchanged: [],
    };
    for await (const plans of planBatches(change.tx, context, sheet)) {
      addToSummary(summary, plans);
      for (const plan of plans) {
        const outcome = getOutcome(plan);
        if (companiesByOutcome[outcome].length === MAX_IMPORT_LIST_LENGTH) continue;
        const { row, name } = plan.source;
        const changes = describeChanges(plan, context.customFields);
        companiesByOutcome[outcome].push({ row, name, outcome, changes });
      }
    }
    return { ...summary, companies: Object.values(companiesByOutcome).flat() };
  }

  async commitImport(change: UserChange, id: string, mapping: ImportMapping): Promise<Import> {
    const { layout, context } = await lockDraft(change, id);
    // Validates only. The job resolves it again, against the types that exist when it runs.
    resolveMapping(layout.columns, mapping, context);
    const { userId } = change.grant;
    await change.enqueueJob(COMMIT_JOB, { importId: id, userId });
    return updateImport(change, id, {
      mapping,
      committedBy: userId,
      state: 'running',
      failureReason: null,
    });
  }
}
