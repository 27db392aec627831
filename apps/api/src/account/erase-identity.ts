import { and, eq, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Executor } from '../database/database';
import {
  idempotencyReceipts,
  identities,
  inviteAddresses,
  invites,
  notifications,
  rateLimitCounters,
  signInChallenges,
  users,
  type IdentityRow,
} from '../database/schema';

/** Blanks `email` in the stored responses of those who invited or edited the person. */
async function redactReceipts(tx: Executor, { id, email }: IdentityRow): Promise<void> {
  const orgIds = tx
    .select({ orgId: users.orgId })
    .from(users)
    .where(eq(users.authId, id))
    .union(
      tx
        .select({ orgId: inviteAddresses.orgId })
        .from(inviteAddresses)
        .where(eq(inviteAddresses.email, email)),
    );
  const authIds = tx
    .select({ authId: users.authId })
    .from(users)
    .where(inArray(users.orgId, orgIds));
  // A `json` column keeps the exact text that `JSON.stringify` produced.
  const responseText = sql`${idempotencyReceipts.response}::text`;
  const emailProperty = `"email":${JSON.stringify(email)}`;
  await tx
    .update(idempotencyReceipts)
    .set({ response: sql`replace(${responseText}, ${emailProperty}, '"email":""')::json` })
    .where(
      and(
        inArray(idempotencyReceipts.authId, authIds),
        sql`strpos(${responseText}, ${emailProperty}) > 0`,
      ),
    );
}

/** Moves the identity's `users` rows, which history references, to a placeholder that cannot sign in. */
async function detachUsers(tx: Executor, authId: string): Promise<void> {
  const placeholderId = randomUUID();
  await tx
    .insert(identities)
    .values({ id: placeholderId, email: `deleted:${placeholderId}`, displayName: '' });
  await tx.update(users).set({ authId: placeholderId, email: '' }).where(eq(users.authId, authId));
}

/** Deletes `identity` and every copy of its address. Its memberships must have ended already. */
export async function eraseIdentity(tx: Executor, identity: IdentityRow): Promise<void> {
  const { id, email } = identity;
  const userIds = tx.select({ id: users.id }).from(users).where(eq(users.authId, id));
  await tx.delete(notifications).where(inArray(notifications.userId, userIds));
  await tx.delete(idempotencyReceipts).where(eq(idempotencyReceipts.authId, id));
  await redactReceipts(tx, identity);

  await tx.delete(invites).where(eq(invites.email, email));
  await tx.delete(inviteAddresses).where(eq(inviteAddresses.email, email));
  await tx.delete(signInChallenges).where(eq(signInChallenges.email, email));
  const keySuffix = `:${email}`;
  await tx
    .delete(rateLimitCounters)
    .where(sql`right(${rateLimitCounters.key}, ${keySuffix.length}) = ${keySuffix}`);

  await detachUsers(tx, id);
  await tx.delete(identities).where(eq(identities.id, id));
}
