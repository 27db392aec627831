import {
  renewalItemSchema,
  type CalendarDate,
  type Qualification,
  type QualificationType,
  type RenewalItem,
  type Requirement,
} from '@toeboard/contracts';
import { formatDate } from '../calendar';
import { evaluateRequirement } from '../compliance';

/** A company, or one of its workers, on one portal. */
export interface ItemHolder extends Pick<RenewalItem, 'workerId' | 'workerName'> {
  portalId: string;
  requirements: readonly Requirement[];
}

/** A record that is pending, or that was recently rejected and has no successor. */
export interface UnresolvedRecord extends Pick<Qualification, 'typeId' | 'state' | 'reason'> {
  sourcePortalId: string;
}

/** Identifies an item within one company. */
export function getItemKey(item: { typeId: string; workerId?: string | null }): string {
  return `${item.workerId ?? 'company'}:${item.typeId}`;
}

/** Whether the company has to send something for `item`. */
export function needsSubmission(item: Pick<RenewalItem, 'status'>): boolean {
  return item.status !== 'pending';
}

export function compareItems(a: RenewalItem, b: RenewalItem): number {
  const statuses = renewalItemSchema.shape.status.options;
  return statuses.indexOf(a.status) - statuses.indexOf(b.status);
}

/**
 * Returns the holder's requirements that are not met on `today`. A type that is not required is
 * included only while it has an unresolved record that was submitted through the holder's portal.
 */
export function buildRenewalItems(
  { workerId, workerName, portalId, requirements }: ItemHolder,
  types: readonly Pick<QualificationType, 'id' | 'name' | 'expires'>[],
  unresolvedRecords: readonly UnresolvedRecord[],
  today: CalendarDate,
): RenewalItem[] {
  return types.flatMap(({ id: typeId, name: typeName, expires }) => {
    const requirement = requirements.find((candidate) => candidate.typeId === typeId);
    const result = requirement && evaluateRequirement(requirement, today);
    if (result?.status === 'compliant') return [];

    const records = unresolvedRecords.filter(
      (record) => record.typeId === typeId && (requirement || record.sourcePortalId === portalId),
    );
    const record = records.find(({ state }) => state === 'pending') ?? records[0];
    const recordStatus = record?.state === 'pending' ? 'pending' : 'rejected';
    const status = record ? recordStatus : result?.status;
    if (!status) return [];

    return {
      typeId,
      typeName,
      expires,
      required: requirement !== undefined,
      workerId,
      workerName,
      status,
      endsOn: result?.endsOn ?? null,
      resumesOn: result?.resumesOn ?? null,
      rejectionReason: record?.reason ?? null,
    };
  });
}

/** `First aid`, or for a worker's item `First aid for NAME`. */
export function formatItemLabel(item: Pick<RenewalItem, 'typeName' | 'workerName'>): string {
  return item.workerName ? `${item.typeName} for ${item.workerName}` : item.typeName;
}

/** Says why `item` is listed. It uses dates, which stay true in an e-mail. */
export function formatItemReason({
  status,
  endsOn,
  resumesOn,
  rejectionReason,
}: RenewalItem): string {
  if (status === 'pending') return 'Received, and waiting for review';
  if (status === 'rejected') return `Rejected: ${rejectionReason}`;
  if (endsOn === null)
    return resumesOn ? `Does not start until ${formatDate(resumesOn)}` : 'Nothing on file';
  const gap = resumesOn ? `, and its renewal starts only on ${formatDate(resumesOn)}` : '';
  return `${status === 'expired' ? 'Expired' : 'Expires'} on ${formatDate(endsOn)}${gap}`;
}
