import type { CustomValues } from '@toeboard/contracts';
import { eq } from 'drizzle-orm';
import type { Actor, Change } from '../change/change';
import type { DerivedColumns } from '../compliance/compliance-calculation';
import { buildBulkInsert } from '../database/bulk-insert';
import { buildBulkUpdate } from '../database/bulk-update';
import { createRowId } from '../database/row-id';
import { subcontractors, type CompanyRow, type SubcontractorRow } from '../database/schema';
import type { SubcontractorWithCompany } from './subcontractor-queries';

// These functions write and audit any number of rows. The caller checks access, holds the
// compliance lock, and calls `recalculateCompliance` afterwards.

type AuditedSubject = Pick<SubcontractorWithCompany, 'id' | 'portalId' | 'company'>;
type AuditedFields = Pick<SubcontractorRow, 'companyId' | 'customValues' | 'suspension'>;

interface NewSubcontractor {
  id?: string;
  portalId: string;
  company: CompanyRow;
  customValues: CustomValues;
  /** From `deriveInitialColumns`. Set it on all the inputs of one call, or on none. */
  derived?: DerivedColumns;
}

interface SubcontractorUpdate {
  before: AuditedSubject & AuditedFields;
  patch: Partial<Pick<SubcontractorRow, 'customValues' | 'suspension'>>;
}

function pickFields({ companyId, customValues, suspension }: AuditedFields): AuditedFields {
  return { companyId, customValues, suspension };
}

/** The entry has no `companyId` column, because it is not for the company's other portals. */
function recordAudit(
  change: Change,
  actor: Actor,
  { id, portalId, company }: AuditedSubject,
  values: { before?: AuditedFields; after?: AuditedFields },
): void {
  change.recordAuditAs(actor, {
    resource: 'subcontractor',
    resourceId: id,
    portalId,
    label: company.name,
    ...values,
  });
}

/** Returns the new ids in the order of `inputs`. */
export async function insertSubcontractors(
  change: Change,
  actor: Actor,
  inputs: readonly NewSubcontractor[],
): Promise<string[]> {
  if (inputs.length === 0) return [];
  const rows = inputs.map(({ id = createRowId(), portalId, company, customValues, derived }) => {
    const after = { companyId: company.id, customValues, suspension: null };
    recordAudit(change, actor, { id, portalId, company }, { after });
    return {
      id,
      orgId: actor.orgId,
      portalId,
      sortName: company.searchName,
      updatedAt: change.timestamp,
      ...after,
      ...derived,
    };
  });
  await change.tx.execute(buildBulkInsert(subcontractors, rows));
  return rows.map(({ id }) => id);
}

export async function updateSubcontractors(
  change: Change,
  actor: Actor,
  updates: readonly SubcontractorUpdate[],
): Promise<void> {
  if (updates.length === 0) return;
  const rows = updates.map(({ before, patch }) => {
    const after = pickFields({ ...before, ...patch });
    recordAudit(change, actor, before, { before: pickFields(before), after });
    return { ...after, id: before.id, updatedAt: change.timestamp };
  });
  await change.tx.execute(
    buildBulkUpdate(subcontractors, ['customValues', 'suspension', 'updatedAt'], rows),
  );
}

export async function deleteSubcontractor(
  change: Change,
  actor: Actor,
  subcontractor: SubcontractorWithCompany,
): Promise<void> {
  await change.tx.delete(subcontractors).where(eq(subcontractors.id, subcontractor.id));
  recordAudit(change, actor, subcontractor, { before: pickFields(subcontractor) });
}
