import { eq } from 'drizzle-orm';
import type { Caller } from '../access/caller';
import type { Executor } from '../database/database';
import { getSingleRow } from '../database/rows';
import { identities, type IdentityRow } from '../database/schema';

export async function getIdentity(executor: Executor, { authId }: Caller): Promise<IdentityRow> {
  return getSingleRow(await executor.select().from(identities).where(eq(identities.id, authId)));
}
