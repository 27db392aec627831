import type { MentionedUser } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import { bigint, check, foreignKey, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { documents } from './document';
import { users } from './organization';
import { tasks } from './task';

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid().notNull(),
    portalId: uuid().notNull(),
    // One column per target type, so that each has a foreign key.
    taskId: uuid(),
    documentId: uuid(),
    /** The one company that could see the target when this was written. No other ever reads it. */
    subcontractorId: uuid(),
    authorId: uuid().notNull(),
    body: text().notNull(),
    mentionedUsers: jsonb().$type<MentionedUser[]>().notNull(),
    createdAt: instant().notNull(),
    editedAt: instant(),
    /** Insertion order. `createdAt` can tie, and differs between the clocks of two servers. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    index().on(table.taskId, table.sequence),
    index().on(table.documentId, table.sequence),
    check('comments_one_target', sql`num_nonnulls(${table.taskId}, ${table.documentId}) = 1`),
    foreignKey({
      name: 'comments_task_fk',
      columns: [table.portalId, table.taskId],
      foreignColumns: [tasks.portalId, tasks.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'comments_document_fk',
      columns: [table.portalId, table.documentId],
      foreignColumns: [documents.portalId, documents.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'comments_author_fk',
      columns: [table.orgId, table.authorId],
      foreignColumns: [users.orgId, users.id],
    }),
  ],
);
export type CommentRow = typeof comments.$inferSelect;
