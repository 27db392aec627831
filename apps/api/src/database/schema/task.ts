import { taskStatusSchema } from '@toeboard/contracts';
import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineEnum } from './columns';

export const taskStatus = defineEnum('task_status', taskStatusSchema);

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    title: text().notNull(),
    status: taskStatus().notNull().default('open'),
    assigneeUserId: uuid(),
    assigneeTeamId: uuid(),
    subcontractorId: uuid(),
  },
  (table) => [unique('tasks_portal_unique').on(table.portalId, table.id)],
);
