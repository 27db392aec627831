import type { CalendarDate, QualificationState } from '@toeboard/contracts';
import { getCoverStart, getWarningThreshold } from '@toeboard/shared';
import { eq } from 'drizzle-orm';
import type { Actor, Change } from '../change/change';
import { buildBulkInsert } from '../database/bulk-insert';
import { createRowId } from '../database/row-id';
import { qualifications, type QualificationRow } from '../database/schema';

// These functions write and audit records. The caller checks access and input, holds the
// compliance lock, and calls `recalculateCompliance` afterwards.

/** One version of a document. */
export interface EvidenceVersion {
  docId: string;
  version: number;
  fileKey: string;
}

type EvidenceColumns = Pick<
  QualificationRow,
  'evidenceDocId' | 'evidenceVersion' | 'evidenceFileKey'
>;

interface NewQualification
  extends
    Pick<QualificationRow, 'companyId' | 'typeId' | 'sourcePortalId' | 'issuedOn' | 'expiresOn'>,
    Partial<Pick<QualificationRow, 'id' | 'workerId' | 'number' | 'reason'>> {
  state: QualificationState;
  evidence?: EvidenceVersion | null;
  /** `formatRecordLabel` of the record, for its audit entry. */
  label: string;
}

interface InsertOptions {
  today: CalendarDate;
  /** Marks the thresholds already reached as warned. Later thresholds are still raised. */
  suppressWarnings?: boolean;
}

export function toEvidenceColumns(evidence: EvidenceVersion | null | undefined): EvidenceColumns {
  return {
    evidenceDocId: evidence?.docId ?? null,
    evidenceVersion: evidence?.version ?? null,
    evidenceFileKey: evidence?.fileKey ?? null,
  };
}

function pickAuditedFields(row: QualificationRow): Partial<QualificationRow> {
  const {
    workerId,
    typeId,
    number,
    issuedOn,
    startsOn,
    expiresOn,
    state,
    reason,
    evidenceDocId,
    evidenceVersion,
  } = row;
  return {
    workerId,
    typeId,
    number,
    issuedOn,
    startsOn,
    expiresOn,
    state,
    reason,
    evidenceDocId,
    evidenceVersion,
  };
}

/** Returns the columns that follow from a record's `dates` and the day on which it was entered. */
export function deriveDateColumns(
  dates: Pick<QualificationRow, 'issuedOn' | 'expiresOn'>,
  enteredOn: CalendarDate,
  suppressWarnings: boolean = false,
): Pick<QualificationRow, 'startsOn' | 'warnedThreshold'> {
  const { expiresOn } = dates;
  const isAlreadyExpired = expiresOn !== null && expiresOn < enteredOn;
  return {
    startsOn: getCoverStart(dates, enteredOn),
    warnedThreshold:
      isAlreadyExpired || suppressWarnings ? getWarningThreshold(expiresOn, enteredOn) : null,
  };
}

function buildRow(
  change: Change,
  actor: Actor,
  input: NewQualification,
  { today, suppressWarnings }: InsertOptions,
): QualificationRow {
  const { companyId, typeId, sourcePortalId, issuedOn, expiresOn, state } = input;
  const isReviewed = state !== 'pending';
  const { startsOn, warnedThreshold } = deriveDateColumns(input, today, suppressWarnings);
  return {
    id: input.id ?? createRowId(),
    orgId: actor.orgId,
    companyId,
    workerId: input.workerId ?? null,
    typeId,
    sourcePortalId,
    number: input.number || null,
    issuedOn,
    startsOn,
    expiresOn,
    ...toEvidenceColumns(input.evidence),
    state,
    reason: input.reason ?? null,
    submittedBy: actor.userId,
    reviewedBy: isReviewed ? actor.userId : null,
    reviewedAt: isReviewed ? change.timestamp : null,
    warnedThreshold,
    createdAt: change.timestamp,
  };
}

/** Returns the new rows in the order of `inputs`. `actor` submits them, and reviews those that are not pending. */
export async function insertQualifications(
  change: Change,
  actor: Actor,
  inputs: readonly NewQualification[],
  options: InsertOptions,
): Promise<QualificationRow[]> {
  if (inputs.length === 0) return [];
  const rows = inputs.map((input) => {
    const row = buildRow(change, actor, input, options);
    change.recordAuditAs(actor, {
      resource: 'qualification',
      resourceId: row.id,
      companyId: row.companyId,
      label: input.label,
      after: pickAuditedFields(row),
    });
    return row;
  });
  await change.tx.execute(buildBulkInsert(qualifications, rows));
  return rows;
}

export async function updateQualification(
  change: Change,
  actor: Actor,
  {
    before,
    patch,
    label,
  }: { before: QualificationRow; patch: Partial<QualificationRow>; label: string },
): Promise<QualificationRow> {
  const after = { ...before, ...patch };
  await change.tx.update(qualifications).set(patch).where(eq(qualifications.id, before.id));
  change.recordAuditAs(actor, {
    resource: 'qualification',
    resourceId: before.id,
    companyId: before.companyId,
    label,
    before: pickAuditedFields(before),
    after: pickAuditedFields(after),
  });
  return after;
}
