import type { Actor, Change } from '../change/change';
import { buildBulkInsert } from '../database/bulk-insert';
import { workers } from '../database/schema';

type NewWorker = Pick<typeof workers.$inferSelect, 'id' | 'companyId' | 'name' | 'trade'>;

/** Writes and audits any number of workers. The caller checks access and holds the compliance lock. */
export async function insertWorkers(
  change: Change,
  actor: Actor,
  inputs: readonly NewWorker[],
): Promise<void> {
  if (inputs.length === 0) return;
  for (const { id, companyId, name, trade } of inputs) {
    change.recordAuditAs(actor, {
      resource: 'worker',
      resourceId: id,
      companyId,
      label: name,
      after: { name, trade },
    });
  }
  const rows = inputs.map((input) => ({ ...input, orgId: actor.orgId }));
  await change.tx.execute(buildBulkInsert(workers, rows));
}
