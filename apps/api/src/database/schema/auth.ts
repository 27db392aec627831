import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** One row per e-mail address. Its id is the `authId` of the person's users. */
export const identities = pgTable('identities', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  /** False while `displayName` is derived from `email`. */
  hasName: boolean().notNull().default(false),
});
export type IdentityRow = typeof identities.$inferSelect;

/** The latest sign-in request of an address. Its code and link are derived from `id` and APP_SECRET. */
export const signInChallenges = pgTable('sign_in_challenges', {
  email: text().primaryKey(),
  id: uuid().notNull().unique(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: uuid()
      .notNull()
      .references(() => identities.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text().notNull(),
    pushToken: text(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index().on(table.authId)],
);
