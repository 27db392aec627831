import { sql } from 'drizzle-orm';
import { check, foreignKey, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { hazards } from './hazard';
import { inspections } from './inspection';
import { users } from './organization';
import { tasks } from './task';

/** Makes a task a corrective action, for a failed item of an inspection or for a hazard report. */
export const correctiveActions = pgTable(
  'corrective_actions',
  {
    taskId: uuid().primaryKey(),
    portalId: uuid().notNull(),
    inspectionId: uuid(),
    itemKey: text(),
    hazardId: uuid(),
    priorPhotoKeys: uuid().array().notNull(),
    completedBy: uuid().references(() => users.id),
    verifiedBy: uuid().references(() => users.id),
    verifiedAt: instant(),
    reopenReason: text(),
  },
  (table) => [
    index('corrective_actions_unverified_index')
      .on(table.portalId)
      .where(sql`${table.verifiedAt} is null`),
    index().on(table.inspectionId),
    index().on(table.hazardId),
    check(
      'corrective_actions_one_source',
      sql`num_nonnulls(${table.inspectionId}, ${table.hazardId}) = 1`,
    ),
    check('corrective_actions_other_verifier', sql`${table.verifiedBy} <> ${table.completedBy}`),
    foreignKey({
      name: 'corrective_actions_task_fk',
      columns: [table.portalId, table.taskId],
      foreignColumns: [tasks.portalId, tasks.id],
    }),
    foreignKey({
      name: 'corrective_actions_inspection_fk',
      columns: [table.portalId, table.inspectionId],
      foreignColumns: [inspections.portalId, inspections.id],
    }),
    foreignKey({
      name: 'corrective_actions_hazard_fk',
      columns: [table.portalId, table.hazardId],
      foreignColumns: [hazards.portalId, hazards.id],
    }),
  ],
);
export type CorrectiveActionRow = typeof correctiveActions.$inferSelect;
