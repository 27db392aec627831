import { lt, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { jobLeases } from '../database/schema';

// Times here are PostgreSQL's `now()`, because graphile-worker writes `locked_at` with it.

export async function renewJobLeases(orm: Executor, jobIds: readonly string[]): Promise<void> {
  if (jobIds.length === 0) return;
  await orm
    .insert(jobLeases)
    .values(jobIds.map((jobId) => ({ jobId: BigInt(jobId), renewedAt: sql`now()` })))
    .onConflictDoUpdate({ target: jobLeases.jobId, set: { renewedAt: sql`now()` } });
}

/**
 * Unlocks the jobs of each worker pool that has neither locked nor renewed a job for `timeoutMs`.
 * On its own, graphile-worker does so after four hours.
 */
export async function unlockAbandonedJobs(orm: Executor, timeoutMs: number): Promise<void> {
  const cutoff = sql`now() - ${timeoutMs} * interval '1 millisecond'`;
  await orm.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs left join ${jobLeases} on ${jobLeases.jobId} = jobs.id
    where locked_by is not null
    group by locked_by
    having max(greatest(locked_at, ${jobLeases.renewedAt})) < ${cutoff}`);
  await orm.delete(jobLeases).where(lt(jobLeases.renewedAt, cutoff));
}
