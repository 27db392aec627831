import type { Holder, Matrix } from '@toeboard/contracts';
import {
  buildRequirements,
  createRequiredTypeSelector,
  MatrixBuilder,
  type MatrixSubject,
} from '@toeboard/shared';
import { canSeeHolders } from '../../access/report.access';
import { groupBy } from '../../common/group-by';
import type { SubcontractorState, WorkerState } from './compliance-source';
import { splitIntoBatches, type Snapshot } from './snapshot';

/** Yields each visible company or worker with its requirements. Records load a batch at a time. */
export async function* iterateHolders(
  { grant, source, subcontractors }: Snapshot,
  holder: Holder,
): AsyncGenerator<MatrixSubject> {
  const selectRequiredTypes = createRequiredTypeSelector(await source.loadRules());
  const visible = subcontractors.filter(({ portalId }) => canSeeHolders(grant, portalId, holder));

  for (const batch of splitIntoBatches(visible)) {
    const companyIds = batch.map(({ companyId }) => companyId);
    const workers = holder === 'worker' ? await source.loadWorkers(companyIds) : [];
    if (holder === 'worker' && workers.length === 0) continue;
    const workersByCompany = groupBy(workers, ({ companyId }) => companyId);
    const records = await source.loadApprovedRecords(companyIds, holder);
    const recordsByHolder = groupBy(records, ({ holderId }) => holderId);

    const buildSubject = (company: SubcontractorState, worker?: WorkerState): MatrixSubject => {
      const { portalId, companyId, companyName } = company;
      const { trade } = worker ?? company;
      return {
        subcontractorId: company.id,
        portalId,
        companyName,
        workerId: worker?.id ?? null,
        workerName: worker?.name ?? null,
        trade,
        // A company's suspension also stops its workers. Its waivers are for its own types only.
        suspension: company.suspension,
        requirements: buildRequirements(
          selectRequiredTypes({ heldBy: holder, portalId, trade }),
          recordsByHolder.get(worker?.id ?? companyId) ?? [],
          worker ? [] : company.waivers,
        ),
      };
    };

    for (const company of batch) {
      if (holder === 'company') yield buildSubject(company);
      for (const worker of workersByCompany.get(company.companyId) ?? []) {
        yield buildSubject(company, worker);
      }
    }
  }
}

export async function loadMatrix(snapshot: Snapshot, holder: Holder): Promise<Matrix> {
  const builder = new MatrixBuilder(holder, snapshot.date);
  for await (const subject of iterateHolders(snapshot, holder)) builder.addSubject(subject);
  return builder.buildMatrix();
}
