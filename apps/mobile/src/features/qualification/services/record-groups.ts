import type { CalendarDate, Qualification } from '@toeboard/contracts';
import {
  getRecordStatus,
  type Evaluation,
  type RecordStatus,
  type RequirementResult,
} from '@toeboard/shared';

export type RecordWithStatus = Qualification & { status: RecordStatus };

const DISPLAY_ORDER: RecordStatus[] = [
  'expired',
  'expiring',
  'pending',
  'rejected',
  'revoked',
  'upcoming',
  'valid',
  'replaced',
];

/** Whether `other` makes `record` a matter of history. */
function isSupersededBy(record: RecordWithStatus, other: RecordWithStatus): boolean {
  if (other.typeId !== record.typeId) return false;
  if (record.status === 'rejected' || record.status === 'revoked')
    return other.createdAt > record.createdAt;
  if (record.status !== 'expired' && record.status !== 'replaced') return false;
  const hasStarted = other.state === 'approved' && other.status !== 'upcoming';
  return hasStarted && (other.expiresOn === null || other.expiresOn > (record.expiresOn ?? ''));
}

/** Splits one holder's records into the current ones, most urgent first, and the superseded ones. */
export function groupRecords(
  records: readonly Qualification[],
  today: CalendarDate,
): { current: RecordWithStatus[]; history: RecordWithStatus[] } {
  const sorted = records
    .map((record) => ({ ...record, status: getRecordStatus(record, records, today) }))
    .sort(
      (a, b) =>
        DISPLAY_ORDER.indexOf(a.status) - DISPLAY_ORDER.indexOf(b.status) ||
        a.typeName.localeCompare(b.typeName) ||
        b.startsOn.localeCompare(a.startsOn),
    );
  const history = sorted.filter((record) => sorted.some((other) => isSupersededBy(record, other)));
  return { current: sorted.filter((record) => !history.includes(record)), history };
}

/** Returns the missing requirements that have no pending or approved record among `records`. */
export function findUnsubmittedRequirements(
  { results }: Evaluation,
  records: readonly Pick<Qualification, 'typeId' | 'state'>[],
): RequirementResult[] {
  const submittedTypeIds = records
    .filter(({ state }) => state === 'pending' || state === 'approved')
    .map(({ typeId }) => typeId);
  return results.filter(
    ({ status, typeId }) => status === 'missing' && !submittedTypeIds.includes(typeId),
  );
}
