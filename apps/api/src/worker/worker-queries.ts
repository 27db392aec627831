import type { Page, PageQuery, Worker } from '@toeboard/contracts';
import { buildRequirements, createRequiredTypeSelector } from '@toeboard/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchWorkersThroughSubcontractor } from '../access/worker.access';
import type { Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import {
  companies,
  files,
  qualifications,
  storedFileColumns,
  subcontractors,
  workers,
  type WorkerRow,
} from '../database/schema';
import { loadRequirementRules } from '../qualification-type/qualification-type-queries';
import { selectApprovedRecords } from '../qualification/approved-records';

export type LoadedWorker = Worker & Pick<WorkerRow, 'searchName' | 'withdrawnCardIds'>;

const WORKER_ORDER = new Keyset({
  searchName: workers.searchName,
  id: workers.id,
  subcontractorId: subcontractors.id,
});

const workerColumns = {
  id: workers.id,
  portalId: subcontractors.portalId,
  subcontractorId: subcontractors.id,
  companyId: workers.companyId,
  companyName: companies.name,
  name: workers.name,
  searchName: workers.searchName,
  trade: workers.trade,
  photo: storedFileColumns,
  cardId: workers.cardId,
  cardChangedAt: workers.cardChangedAt,
  withdrawnCardIds: workers.withdrawnCardIds,
  removedAt: workers.removedAt,
  records: selectApprovedRecords(eq(qualifications.workerId, workers.id)),
};

/**
 * Returns workers in name order, with no access check. A worker appears once for each row of
 * `subcontractors` that satisfies `condition`, with the requirements of that portal.
 */
export async function loadWorkers(
  executor: Executor,
  orgId: string,
  condition: SQL | undefined,
  { limit = Number.MAX_SAFE_INTEGER, offset = 0 }: { limit?: number; offset?: number } = {},
): Promise<LoadedWorker[]> {
  const selectRequiredTypes = createRequiredTypeSelector(
    await loadRequirementRules(executor, orgId),
  );
  const rows = await executor
    .select(workerColumns)
    .from(workers)
    .innerJoin(subcontractors, eq(subcontractors.companyId, workers.companyId))
    .innerJoin(companies, eq(companies.id, workers.companyId))
    .leftJoin(files, eq(files.fileKey, workers.photoKey))
    .where(and(eq(workers.orgId, orgId), condition))
    .orderBy(...WORKER_ORDER.orderBy)
    .limit(limit)
    .offset(offset);

  return rows.map(({ records, ...worker }) => {
    const { portalId, trade } = worker;
    const types = selectRequiredTypes({ heldBy: 'worker', portalId, trade });
    return { ...worker, requirements: buildRequirements(types, records) };
  });
}

/** Like `loadWorkers`, for one page of the workers that `grant` may read. */
export async function queryWorkers(
  executor: Executor,
  grant: Grant,
  condition: SQL | undefined,
  query: PageQuery,
): Promise<Page<Worker>> {
  const rows = await loadWorkers(
    executor,
    grant.orgId,
    and(matchWorkersThroughSubcontractor(grant), condition, WORKER_ORDER.matchAfterCursor(query)),
    { limit: query.limit + 1 },
  );
  return mapPage(
    WORKER_ORDER.toPage(rows, query),
    ({ searchName: _searchName, withdrawnCardIds: _withdrawnCardIds, ...worker }) => worker,
  );
}

export async function getWorker(
  executor: Executor,
  grant: Grant,
  subcontractorId: string,
  id: string,
): Promise<Worker> {
  const condition = and(eq(subcontractors.id, subcontractorId), eq(workers.id, id));
  return requireVisibleRow((await queryWorkers(executor, grant, condition, { limit: 1 })).items);
}
