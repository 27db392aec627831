import type {
  CalendarDate,
  ComplianceStatus,
  Subcontractor,
  SubcontractorQuery,
} from '@toeboard/contracts';
import { compareEvaluations, evaluateCompliance, searchKey } from '@toeboard/shared';

export type SubcontractorFilter = Pick<SubcontractorQuery, 'q' | 'status' | 'cleared'>;

export type StatusCounts = Record<ComplianceStatus | 'cleared', number>;

/** Filters and sorts cached subcontractors by their status on `today`, which may differ from the fetched one. */
export function filterSubcontractors(
  subcontractors: readonly Subcontractor[],
  filter: SubcontractorFilter,
  today: CalendarDate,
): Subcontractor[] {
  const searchText = searchKey(filter.q ?? '');
  return subcontractors
    .map((subcontractor) => ({ subcontractor, sortName: searchKey(subcontractor.companyName) }))
    .filter(({ sortName }) => sortName.includes(searchText))
    .map((row) => ({ ...row, ...evaluateCompliance(row.subcontractor, today) }))
    .filter(({ status }) => filter.status === undefined || status === filter.status)
    .filter(({ cleared }) => filter.cleared === undefined || cleared === filter.cleared)
    .sort((a, b) => compareEvaluations(a, b) || (a.sortName < b.sortName ? -1 : 1))
    .map(({ subcontractor }) => subcontractor);
}

export function countStatuses(
  subcontractors: readonly Subcontractor[],
  today: CalendarDate,
): StatusCounts {
  const counts = { compliant: 0, expiring: 0, expired: 0, missing: 0, cleared: 0 };
  for (const subcontractor of subcontractors) {
    const { status, cleared } = evaluateCompliance(subcontractor, today);
    counts[status] += 1;
    if (cleared) counts.cleared += 1;
  }
  return counts;
}
