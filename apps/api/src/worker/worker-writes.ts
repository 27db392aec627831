import { nameKey, searchKey } from '@toeboard/shared';
import { randomUUID } from 'node:crypto';
import { findCompanyViewers } from '../access/company-viewers';
import { WORKER_READER_ROLES } from '../access/worker.access';
import type { Actor, Change } from '../change/change';
import { buildBulkInsert } from '../database/bulk-insert';
import { buildBulkUpdate } from '../database/bulk-update';
import { workers, type WorkerRow } from '../database/schema';

/** The gate reports an older card as unknown instead of withdrawn. */
const MAX_WITHDRAWN_CARD_IDS = 5;

const UPDATED_KEYS = [
  'name',
  'nameKey',
  'searchName',
  'trade',
  'photoKey',
  'cardId',
  'cardChangedAt',
  'withdrawnCardIds',
  'removedAt',
] as const;

type NewWorker = Pick<WorkerRow, 'id' | 'companyId' | 'name' | 'trade'> &
  Partial<Pick<WorkerRow, 'photoKey'>>;

export type WorkerPatch = Partial<
  Pick<WorkerRow, 'name' | 'trade' | 'photoKey' | 'cardId' | 'removedAt'>
>;

function deriveNameColumns(name: string): Pick<WorkerRow, 'nameKey' | 'searchName'> {
  return { nameKey: nameKey(name), searchName: searchKey(name) };
}

/** A removed worker has no snapshot, so a removal is audited as a deletion and a restore as a creation. */
function toAuditSnapshot(worker: WorkerRow | undefined): object | undefined {
  if (!worker || worker.removedAt) return undefined;
  const { name, trade, photoKey, cardId } = worker;
  return { name, trade, photoKey, cardId };
}

function auditWorker(change: Change, actor: Actor, after: WorkerRow, before?: WorkerRow): void {
  if (before?.removedAt && after.removedAt) return;
  change.recordAuditAs(actor, {
    resource: 'worker',
    resourceId: after.id,
    companyId: after.companyId,
    label: after.name,
    before: toAuditSnapshot(before),
    after: toAuditSnapshot(after),
  });
}

/** Writes and audits any number of workers, each with a new card. The caller checks access and holds the compliance lock. */
export async function insertWorkers(
  change: Change,
  actor: Actor,
  inputs: readonly NewWorker[],
): Promise<void> {
  if (inputs.length === 0) return;
  const rows = inputs.map(({ photoKey = null, ...input }): WorkerRow => ({
    ...input,
    ...deriveNameColumns(input.name),
    orgId: actor.orgId,
    photoKey,
    cardId: randomUUID(),
    cardChangedAt: change.timestamp,
    withdrawnCardIds: [],
    removedAt: null,
  }));
  rows.forEach((row) => auditWorker(change, actor, row));
  await change.tx.execute(buildBulkInsert(workers, rows));
}

/** Like `insertWorkers`, for updates. A patch that changes `cardId` withdraws the previous card. */
export async function updateWorkers(
  change: Change,
  actor: Actor,
  updates: readonly { before: WorkerRow; patch: WorkerPatch }[],
): Promise<void> {
  if (updates.length === 0) return;
  const rows = updates.map(({ before, patch }) => {
    const after = { ...before, ...patch, ...deriveNameColumns(patch.name ?? before.name) };
    if (after.cardId !== before.cardId) {
      after.cardChangedAt = change.timestamp;
      after.withdrawnCardIds = before.withdrawnCardIds
        .concat(before.cardId ?? [])
        .slice(-MAX_WITHDRAWN_CARD_IDS);
    }
    auditWorker(change, actor, after, before);
    return after;
  });
  await change.tx.execute(buildBulkUpdate(workers, UPDATED_KEYS, rows));
}

/** Tells the open screens of the workers' readers. A subcontractor holds its `workerCount`. */
export async function publishWorkers(change: Change, companyId: string): Promise<void> {
  for (const viewers of await findCompanyViewers(change.tx, [companyId], WORKER_READER_ROLES)) {
    change.publishChanged(viewers, 'worker');
    change.publishChanged(viewers, 'subcontractor', viewers.subcontractorId);
  }
}
