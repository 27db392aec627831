import type { CalendarDate, Qualification, QualificationState } from '@toeboard/contracts';
import { daysBetween } from '../calendar';
import { coverOf, isReplaced, type DatedRecord } from './cover';
import { statusWith } from './judge';

const NEXT_STATES: Record<QualificationState, readonly QualificationState[]> = {
  pending: ['approved', 'rejected'],
  approved: ['revoked'],
  rejected: [],
  revoked: [],
};

export function canBecome(from: QualificationState, to: QualificationState): boolean {
  return NEXT_STATES[from].includes(to);
}

export const RECORD_LABELS = {
  pending: 'In review',
  rejected: 'Rejected',
  revoked: 'Revoked',
  upcoming: 'Not started',
  valid: 'Valid',
  expiring: 'Expiring',
  expired: 'Expired',
  replaced: 'Replaced',
} as const;
export type RecordStatus = keyof typeof RECORD_LABELS;

type HeldRecord = DatedRecord & Pick<Qualification, 'typeId'>;

/** How one record reads on a day, among all the records of its holder. */
export function recordStatus(
  record: HeldRecord & Pick<Qualification, 'warnDays'>,
  held: readonly HeldRecord[],
  today: CalendarDate,
): RecordStatus {
  const { state, startsOn, expiresOn } = record;
  if (state !== 'approved') return state;
  if (startsOn > today) return 'upcoming';
  if (expiresOn === null) return 'valid';

  const cover = coverOf(held.filter(({ typeId }) => typeId === record.typeId));
  if (isReplaced(expiresOn, cover)) return expiresOn < today ? 'replaced' : 'valid';
  const status = statusWith(daysBetween(today, expiresOn), record.warnDays);
  return status === 'compliant' ? 'valid' : status;
}
