import type { ImportPreview, ImportSummary, PreviewCompany } from '@toeboard/contracts';
import type { Stat } from '../../../shared/ui';

type PreviewFilter = 'new' | 'changed' | 'unchanged' | 'problems';

type SummaryStat = Stat & { filter: PreviewFilter; value: number };

/** One row of the preview's or the summary's list. */
export interface PreviewItem {
  key: string;
  section: string;
  title: string;
  subtitle: string;
  isProblem: boolean;
}

const OUTCOME_GROUPS: Record<
  PreviewCompany['outcome'],
  { filter: PreviewFilter; section: string }
> = {
  known: { filter: 'new', section: 'Already known to your organization' },
  new: { filter: 'new', section: 'New companies' },
  changed: { filter: 'changed', section: 'Changed' },
  unchanged: { filter: 'unchanged', section: 'Skipped: already up to date' },
};

export function listProblemItems({ problems }: ImportSummary): PreviewItem[] {
  return problems.map(({ row, column, message }, index) => ({
    key: `problem/${index}`,
    section: 'Left out of the import',
    title: `Row ${row} · ${column}`,
    subtitle: message,
    isProblem: true,
  }));
}

export function listPreviewItems(preview: ImportPreview, filter: PreviewFilter): PreviewItem[] {
  if (filter === 'problems') return listProblemItems(preview);
  return preview.companies
    .filter(({ outcome }) => OUTCOME_GROUPS[outcome].filter === filter)
    .map(({ row, name, outcome, changes }) => ({
      key: `company/${row}`,
      section: OUTCOME_GROUPS[outcome].section,
      title: name,
      subtitle: changes.join(' · '),
      isProblem: false,
    }));
}

/** Known companies come first, because importing confirms that they are the same companies. */
export function selectInitialFilter(summary: ImportSummary): PreviewFilter {
  if (summary.known > 0) return 'new';
  if (summary.problemCount > 0) return 'problems';
  if (summary.created > 0) return 'new';
  return summary.updated > 0 ? 'changed' : 'unchanged';
}

export function listSummaryStats(summary: ImportSummary): SummaryStat[] {
  return [
    { filter: 'new', label: 'New', value: summary.created, tone: 'success' },
    { filter: 'changed', label: 'Changed', value: summary.updated, tone: 'info' },
    { filter: 'unchanged', label: 'Skipped', value: summary.unchanged },
    { filter: 'problems', label: 'Problems', value: summary.problemCount, tone: 'warning' },
  ];
}
