import type { Changed, ServerEvents } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { buildBulkInsert } from '../database/bulk-insert';
import type { Executor } from '../database/database';
import { auditEntries } from '../database/schema';
import type { JobDefinition } from '../jobs/job';
import type { SocketEvent } from '../realtime/publisher';
import { getPortalRoom, getUserRoom } from '../realtime/rooms';

type AuditRow = typeof auditEntries.$inferInsert;

/** Omit `before` for a creation and `after` for a deletion. */
export type AuditEntry = Omit<AuditRow, 'orgId' | 'actorId' | 'action' | 'at'>;

export interface Actor {
  orgId: string;
  /** Null for the server itself and for a public link. */
  userId: string | null;
}

/** With `portalId`, only the users' sockets that joined that portal; without, all their sockets. */
interface Recipients {
  portalId?: string;
  userIds: readonly string[];
}

/** One transaction, with the audit entries and jobs that commit with it and the events that follow it. */
export class Change {
  /** `now` in ISO 8601, for `instant` columns. */
  readonly timestamp: string;
  readonly events: SocketEvent[] = [];
  readonly rollbackHandlers: (() => Promise<void>)[] = [];
  private readonly auditRows: AuditRow[] = [];

  constructor(
    readonly tx: Executor,
    readonly now: Date,
  ) {
    this.timestamp = now.toISOString();
  }

  recordAuditAs({ orgId, userId }: Actor, entry: AuditEntry): void {
    const actionOnExisting = entry.after ? 'update' : 'delete';
    const action = entry.before ? actionOnExisting : 'create';
    this.auditRows.push({ orgId, actorId: userId, action, at: this.timestamp, ...entry });
  }

  enqueueJob<Payload>(job: JobDefinition<Payload>, payload: Payload): Promise<void> {
    return this.enqueueJobs(job, [payload]);
  }

  /** Enqueues one job for each of `payloads`, in one statement. */
  async enqueueJobs<Payload>(
    job: JobDefinition<Payload>,
    payloads: readonly Payload[],
  ): Promise<void> {
    if (payloads.length === 0) return;
    const specs = payloads.map((payload) => ({
      identifier: job.name,
      payload,
      max_attempts: job.maxAttempts,
      priority: job.priority,
    }));
    await this.tx.execute(sql`
      select count(*) from graphile_worker.add_jobs(array(
        select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)))`);
  }

  /** Emits a socket event after the commit. */
  publishEvent<Name extends keyof ServerEvents>(
    { portalId, userIds }: Recipients,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    const rooms = userIds.map((id) => (portalId ? getPortalRoom(portalId, id) : getUserRoom(id)));
    this.events.push({ rooms, name, payload });
  }

  /** Tells open screens to refetch a resource. */
  publishChanged(recipients: Recipients, resource: Changed['resource'], id?: string): void {
    this.publishEvent(recipients, 'changed', { resource, id });
  }

  /** Writes the buffered audit entries. It runs before the commit; bulk changes also call it between batches. */
  async flushAuditEntries(): Promise<void> {
    if (this.auditRows.length === 0) return;
    await this.tx.execute(buildBulkInsert(auditEntries, this.auditRows.splice(0)));
  }
}

/** A change made by a user of an organization. */
export class UserChange extends Change {
  constructor(
    tx: Executor,
    now: Date,
    readonly grant: Grant,
  ) {
    super(tx, now);
  }

  recordAudit(entry: AuditEntry): void {
    this.recordAuditAs(this.grant, entry);
  }
}
