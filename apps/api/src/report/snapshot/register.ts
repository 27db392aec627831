import type { Qualification } from '@toeboard/contracts';
import { getRecordStatus, type RecordStatus } from '@toeboard/shared';
import { and } from 'drizzle-orm';
import { groupBy } from '../../common/group-by';
import { loadAllPages } from '../../common/iterate-pages';
import { splitIntoBatches } from '../../common/split-into-batches';
import { qualifications, subcontractors } from '../../database/schema';
import { matchIds } from '../../database/sql';
import { NEWEST_FIRST, queryQualifications } from '../../qualification/qualification-queries';
import type { SubcontractorState, WorkerState } from './compliance-source';
import { REPORT_BATCH_SIZE, type Snapshot } from './snapshot';

const RECORDS_PER_QUERY = 5000;

export interface RegisterRow {
  company: SubcontractorState;
  worker: WorkerState | undefined;
  /** Redacted for the viewer, so `evidence` is set only if they may open it. */
  record: Qualification;
  status: RecordStatus;
}

async function loadRecords(
  { executor, grant, source }: Snapshot,
  batch: readonly SubcontractorState[],
): Promise<Qualification[]> {
  const ids = batch.map(({ id }) => id);
  const companyIds = batch.map(({ companyId }) => companyId);
  const condition = and(
    matchIds(subcontractors.id, ids),
    matchIds(qualifications.companyId, companyIds),
  );
  const query = { condition, order: NEWEST_FIRST, limit: RECORDS_PER_QUERY };
  const records = await loadAllPages((cursor) =>
    queryQualifications(executor, grant, { ...query, cursor }),
  );
  return source.restoreRecords(records);
}

function compareRows(a: RegisterRow, b: RegisterRow): number {
  return (
    (a.worker?.name ?? '').localeCompare(b.worker?.name ?? '') ||
    a.record.typeName.localeCompare(b.record.typeName) ||
    b.record.startsOn.localeCompare(a.record.startsOn)
  );
}

/** Yields batches of the visible records of companies and their workers, by holder and type. */
export async function* iterateRegister(snapshot: Snapshot): AsyncGenerator<RegisterRow[]> {
  // A company on several portals has one set of records.
  const companiesById = new Map(snapshot.subcontractors.map((state) => [state.companyId, state]));

  for (const batch of splitIntoBatches([...companiesById.values()], REPORT_BATCH_SIZE)) {
    const workers = await snapshot.source.loadWorkers(batch.map(({ companyId }) => companyId));
    const workersByCompany = groupBy(workers, ({ companyId }) => companyId);
    const recordsByHolder = groupBy(
      await loadRecords(snapshot, batch),
      ({ workerId, companyId }) => workerId ?? companyId,
    );

    const buildRows = (company: SubcontractorState, worker?: WorkerState): RegisterRow[] => {
      const records = recordsByHolder.get(worker?.id ?? company.companyId) ?? [];
      return records.map((record) => {
        return { company, worker, record, status: getRecordStatus(record, records, snapshot.date) };
      });
    };

    yield batch.flatMap((company) => {
      const companyWorkers = workersByCompany.get(company.companyId) ?? [];
      const workerRows = companyWorkers.flatMap((worker) => buildRows(company, worker));
      return [...buildRows(company), ...workerRows].sort(compareRows);
    });
  }
}
