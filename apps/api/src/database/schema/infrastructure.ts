import { sql } from 'drizzle-orm';
import { bigint, bigserial, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea, instant } from './columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  resetsAt: instant().notNull(),
});

/** One row for each graphile-worker job that a live process is running. */
export const jobLeases = pgTable('job_leases', {
  jobId: bigint({ mode: 'bigint' }).primaryKey(),
  renewedAt: instant().notNull(),
});

/** Used by @socket.io/postgres-adapter for events that exceed the NOTIFY payload limit. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().default(sql`now()`),
  payload: bytea(),
});
