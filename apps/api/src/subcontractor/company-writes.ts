import { nameKey, searchKey } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import type { Actor, Change } from '../change/change';
import { buildBulkInsert } from '../database/bulk-insert';
import { buildBulkUpdate } from '../database/bulk-update';
import { createRowId } from '../database/row-id';
import { companies, subcontractors, type CompanyRow } from '../database/schema';
import { matchIds } from '../database/sql';
import { revokeRenewalLinks } from '../renewal/link-revocation';

// These functions write and audit any number of rows. The caller checks access, holds the
// compliance lock, and calls `recalculateCompliance` afterwards.

export type CompanyFields = Pick<CompanyRow, 'name' | 'trade' | 'contactEmail' | 'phone'>;

interface CompanyUpdate {
  before: CompanyRow;
  patch: Partial<CompanyFields>;
}

function pickFields({ name, trade, contactEmail, phone }: CompanyFields): CompanyFields {
  return { name, trade, contactEmail, phone };
}

function buildRow(id: string, orgId: string, fields: CompanyFields): CompanyRow {
  return {
    id,
    orgId,
    nameKey: nameKey(fields.name),
    searchName: searchKey(fields.name),
    ...pickFields(fields),
  };
}

function recordAudit(
  change: Change,
  actor: Actor,
  row: CompanyRow,
  values: { before?: CompanyFields; after?: CompanyFields },
): void {
  change.recordAuditAs(actor, {
    resource: 'company',
    resourceId: row.id,
    companyId: row.id,
    label: row.name,
    ...values,
  });
}

/** Returns the new rows in the order of `inputs`. */
export async function insertCompanies(
  change: Change,
  actor: Actor,
  inputs: readonly CompanyFields[],
): Promise<CompanyRow[]> {
  if (inputs.length === 0) return [];
  const rows = inputs.map((fields) => buildRow(createRowId(), actor.orgId, fields));
  await change.tx.execute(buildBulkInsert(companies, rows));
  for (const row of rows) recordAudit(change, actor, row, { after: pickFields(row) });
  return rows;
}

export async function updateCompanies(
  change: Change,
  actor: Actor,
  updates: readonly CompanyUpdate[],
): Promise<void> {
  if (updates.length === 0) return;
  const rows: CompanyRow[] = [];
  for (const { before, patch } of updates) {
    const row = buildRow(before.id, before.orgId, { ...before, ...patch });
    recordAudit(change, actor, row, { before: pickFields(before), after: pickFields(row) });
    rows.push(row);
  }
  const keys = ['name', 'nameKey', 'searchName', 'trade', 'contactEmail', 'phone'] as const;
  await change.tx.execute(buildBulkUpdate(companies, keys, rows));

  const ids = rows.map(({ id }) => id);
  await change.tx
    .update(subcontractors)
    .set({ sortName: companies.searchName, updatedAt: change.timestamp })
    .from(companies)
    .where(and(eq(companies.id, subcontractors.companyId), matchIds(companies.id, ids)));

  const readdressedIds = updates
    .filter(({ before }, index) => before.contactEmail !== rows[index]?.contactEmail)
    .map(({ before }) => before.id);
  if (readdressedIds.length > 0)
    await revokeRenewalLinks(change, matchIds(subcontractors.companyId, readdressedIds));
}

export async function deleteCompany(change: Change, actor: Actor, row: CompanyRow): Promise<void> {
  await change.tx.delete(companies).where(eq(companies.id, row.id));
  recordAudit(change, actor, row, { before: pickFields(row) });
}
