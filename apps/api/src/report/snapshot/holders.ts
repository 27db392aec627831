import type { Holder, Matrix, Requirement } from '@toeboard/contracts';
import {
  buildRequirements,
  createRequiredTypeSelector,
  evaluateCompliance,
  MatrixBuilder,
  type MatrixSubject,
} from '@toeboard/shared';
import { canSeeHolders } from '../../access/report.access';
import { groupBy } from '../../common/group-by';
import { splitIntoBatches } from '../../common/split-into-batches';
import type { SubcontractorState } from './compliance-source';
import { REPORT_BATCH_SIZE, type Snapshot } from './snapshot';

interface BatchContext extends Snapshot {
  selectRequiredTypes: ReturnType<typeof createRequiredTypeSelector>;
}

type CompanySubject = MatrixSubject & { companyId: string };

async function loadCompanyRequirements(
  { source, selectRequiredTypes }: BatchContext,
  batch: readonly SubcontractorState[],
): Promise<Map<string, Requirement[]>> {
  if (source.loadStoredRequirements)
    return source.loadStoredRequirements(batch.map(({ id }) => id));

  const companyIds = batch.map(({ companyId }) => companyId);
  const records = await source.loadApprovedRecords(companyIds, 'company');
  const recordsByCompany = groupBy(records, ({ holderId }) => holderId);
  return new Map(
    batch.map(({ id, portalId, companyId, trade, waivers }) => {
      const types = selectRequiredTypes({ heldBy: 'company', portalId, trade });
      return [id, buildRequirements(types, recordsByCompany.get(companyId) ?? [], waivers)];
    }),
  );
}

async function loadCompanySubjects(
  context: BatchContext,
  batch: readonly SubcontractorState[],
): Promise<CompanySubject[]> {
  const requirementsById = await loadCompanyRequirements(context, batch);
  return batch.flatMap((company) => {
    const requirements = requirementsById.get(company.id);
    // The company was taken off its portal after the snapshot listed it.
    if (!requirements) return [];
    return {
      subcontractorId: company.id,
      workerId: null,
      workerName: null,
      requirements,
      ...company,
    };
  });
}

async function loadWorkerSubjects(
  context: BatchContext,
  batch: readonly SubcontractorState[],
): Promise<MatrixSubject[]> {
  const { source, date, selectRequiredTypes } = context;
  const companyIds = batch.map(({ companyId }) => companyId);
  const workers = await source.loadWorkers(companyIds);
  if (workers.length === 0) return [];
  const workersByCompany = groupBy(workers, ({ companyId }) => companyId);
  const records = await source.loadApprovedRecords(companyIds, 'worker');
  const recordsByWorker = groupBy(records, ({ holderId }) => holderId);
  const companies = await loadCompanySubjects(context, batch);

  return companies.flatMap((company) => {
    const isCompanyCleared = evaluateCompliance(company, date).cleared;
    const companyWorkers = workersByCompany.get(company.companyId) ?? [];
    return companyWorkers
      .toSorted((a, b) => a.name.localeCompare(b.name))
      .map(({ id, name, trade }) => ({
        ...company,
        workerId: id,
        workerName: name,
        trade,
        isCompanyCleared,
        requirements: buildRequirements(
          selectRequiredTypes({ heldBy: 'worker', portalId: company.portalId, trade }),
          recordsByWorker.get(id) ?? [],
        ),
      }));
  });
}

/** Yields each visible company or worker with its requirements. Records load a batch at a time. */
export async function* iterateHolders(
  snapshot: Snapshot,
  holder: Holder,
): AsyncGenerator<MatrixSubject> {
  const { grant, source, subcontractors } = snapshot;
  const selectRequiredTypes = createRequiredTypeSelector(await source.loadRules());
  const loadSubjects = holder === 'worker' ? loadWorkerSubjects : loadCompanySubjects;
  const visible = subcontractors.filter(({ portalId }) => canSeeHolders(grant, portalId, holder));
  for (const batch of splitIntoBatches(visible, REPORT_BATCH_SIZE)) {
    yield* await loadSubjects({ ...snapshot, selectRequiredTypes }, batch);
  }
}

export async function loadMatrix(snapshot: Snapshot, holder: Holder): Promise<Matrix> {
  const builder = new MatrixBuilder(holder, snapshot.date);
  for await (const subject of iterateHolders(snapshot, holder)) builder.addSubject(subject);
  return builder.buildMatrix();
}
