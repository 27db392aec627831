import { eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getSingleRow } from '../database/rows';
import { organizations } from '../database/schema';

export async function getOrganizationName(executor: Executor, orgId: string): Promise<string> {
  const rows = await executor
    .select({ name: organizations.name })
    .from(organizations)
    .where(eq(organizations.id, orgId));
  return getSingleRow(rows).name;
}
