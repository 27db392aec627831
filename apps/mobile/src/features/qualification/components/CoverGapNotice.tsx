import type { CalendarDate, Qualification } from '@toeboard/contracts';
import { counted, daysBetween, formatDate, mergeCover } from '@toeboard/shared';
import type { ReactNode } from 'react';
import { Notice } from '../../../shared/ui';

interface CoverGapNoticeProps {
  /** The holder's records of the type being added. */
  records: readonly Qualification[];
  issuedOn: CalendarDate;
}

/** Warns that a renewal from `issuedOn` does not continue the existing cover. */
export function CoverGapNotice({ records, issuedOn }: CoverGapNoticeProps): ReactNode {
  const coverEndsOn = mergeCover(records).at(-1)?.[1];
  if (!coverEndsOn) return null;
  const gapDays = daysBetween(coverEndsOn, issuedOn) - 1;
  return (
    gapDays > 0 && (
      <Notice
        tone="warning"
        message={`The last record runs through ${formatDate(coverEndsOn)}, so this leaves ${counted(gapDays, 'day')} without cover.`}
      />
    )
  );
}
