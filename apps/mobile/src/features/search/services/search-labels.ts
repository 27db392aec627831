import type { SearchKind } from '@toeboard/contracts';

export const KIND_LABELS: Record<SearchKind, string> = {
  subcontractor: 'Subcontractors',
  worker: 'Workers',
  document: 'Documents',
  task: 'Tasks',
  message: 'Messages',
};
