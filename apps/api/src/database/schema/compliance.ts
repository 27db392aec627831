import { date, pgTable, uuid } from 'drizzle-orm/pg-core';
import { organizations } from './organization';

/** The local date of the latest daily run that was scheduled for each organization. */
export const dailyRuns = pgTable('daily_runs', {
  orgId: uuid()
    .primaryKey()
    .references(() => organizations.id),
  runDate: date().notNull(),
});
