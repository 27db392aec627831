import type { CalendarDate, Qualification, QualificationState } from '@toeboard/contracts';
import { daysBetween } from '../calendar';
import { mergeCover, isReplaced, type DatedRecord } from './cover';
import { getExpiryStatus } from './evaluation';

const NEXT_STATES: Record<QualificationState, readonly QualificationState[]> = {
  pending: ['approved', 'rejected'],
  approved: ['revoked'],
  rejected: [],
  revoked: [],
};

export function canChangeQualificationState(
  from: QualificationState,
  to: QualificationState,
): boolean {
  return NEXT_STATES[from].includes(to);
}

export const RECORD_STATUS_LABELS = {
  pending: 'In review',
  rejected: 'Rejected',
  revoked: 'Revoked',
  upcoming: 'Not started',
  valid: 'Valid',
  expiring: 'Expiring',
  expired: 'Expired',
  replaced: 'Replaced',
} as const;
export type RecordStatus = keyof typeof RECORD_STATUS_LABELS;

type TypedRecord = DatedRecord & Pick<Qualification, 'typeId'>;

/** Returns the display status of `record`. `holderRecords` are all the records of its holder. */
export function getRecordStatus(
  record: TypedRecord & Pick<Qualification, 'warnDays'>,
  holderRecords: readonly TypedRecord[],
  today: CalendarDate,
): RecordStatus {
  const { state, startsOn, expiresOn } = record;
  if (state !== 'approved') return state;
  if (startsOn > today) return 'upcoming';
  if (expiresOn === null) return 'valid';

  const cover = mergeCover(holderRecords.filter(({ typeId }) => typeId === record.typeId));
  if (isReplaced(expiresOn, cover)) return expiresOn < today ? 'replaced' : 'valid';
  const status = getExpiryStatus(daysBetween(today, expiresOn), record.warnDays);
  return status === 'compliant' ? 'valid' : status;
}

interface RecordNames {
  typeName: string;
  companyName: string;
  workerName?: string | null;
}

/** `First aid for Apex Scaffold`, or for a worker's record `First aid for NAME (Apex Scaffold)`. */
export function formatRecordLabel({ typeName, companyName, workerName }: RecordNames): string {
  return `${typeName} for ${workerName ? `${workerName} (${companyName})` : companyName}`;
}
