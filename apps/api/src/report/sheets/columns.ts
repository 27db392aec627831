import type { CalendarDate } from '@toeboard/contracts';
import { COMPLIANCE_LABELS, dateIn } from '@toeboard/shared';
import type { SheetColumn } from '../../output/sheet/sheet';
import type { ReportScope } from '../report-scope';
import { formatClearance, STATUS_TONES, type Outcome } from '../status-display';

/** Column widths, in characters. */
export const NAME_WIDTH = 32;
export const SHORT_WIDTH = 15;

/** Returns a `Portal` column if `scope` spans portals, and otherwise none. */
export function buildPortalColumns(scope: ReportScope): SheetColumn<{ portalId: string }>[] {
  if (!scope.isAcrossPortals) return [];
  return [
    {
      header: 'Portal',
      width: NAME_WIDTH,
      getValue: ({ portalId }) => scope.portalsById.get(portalId)?.name,
    },
  ];
}

export function buildStatusColumns<Row>(getOutcome: (row: Row) => Outcome): SheetColumn<Row>[] {
  return [
    {
      header: 'Compliance status',
      width: SHORT_WIDTH,
      getValue: (row) => COMPLIANCE_LABELS[getOutcome(row).status],
      getTone: (row) => STATUS_TONES[getOutcome(row).status],
    },
    {
      header: 'Cleared to work',
      getValue: (row) => formatClearance(getOutcome(row)),
      getTone: (row) => (getOutcome(row).cleared ? undefined : 'danger'),
    },
  ];
}

/** Returns a column of the dates on which instants fall in `timeZone`. */
export function buildInstantColumn<Row>(
  header: string,
  timeZone: string,
  getInstant: (row: Row) => string | null,
): SheetColumn<Row> {
  // The conversion is slow, and the rows of one import share an instant.
  const datesByInstant = new Map<string, CalendarDate>();
  return {
    header,
    width: SHORT_WIDTH,
    getValue(row) {
      const instant = getInstant(row);
      if (!instant) return null;
      const date = datesByInstant.get(instant) ?? dateIn(timeZone, instant);
      datesByInstant.set(instant, date);
      return { date };
    },
  };
}
