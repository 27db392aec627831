import { searchKindSchema, type SearchKind } from '@toeboard/contracts';
import { usePagedList, type PagedResult } from '../../../shared/api';
import { useMe, useToday } from '../../../shared/session';
import { hasFile } from '../../document/services/document-reads';
import { useTaskOverlay } from '../../task/hooks/useTasks';
import { filterAndSortTasks } from '../../task/services/task-filter';
import type { SearchItem } from '../services/search-item';
import { defineSearch, OVERVIEW_COUNT, type SearchFilter } from '../services/search-reads';

/** A null `record` stands for the results of `kind` that the overview omits. */
export type SearchRow = SearchItem | { kind: SearchKind; record: null };

function buildOverview(items: readonly SearchItem[]): SearchRow[] {
  return searchKindSchema.options.flatMap((kind): SearchRow[] => {
    const matches = items.filter((item) => item.kind === kind);
    if (matches.length <= OVERVIEW_COUNT) return matches;
    return [...matches.slice(0, OVERVIEW_COUNT), { kind, record: null }];
  });
}

/** Returns the rows for `filter`, with queued task changes overlaid. */
export function useSearch(filter: SearchFilter): {
  query: PagedResult<SearchItem>;
  rows: SearchRow[];
} {
  const userId = useMe().id;
  const today = useToday();
  const query = usePagedList(defineSearch(filter, { userId, today }), {
    keepPrevious: true,
  });

  const fetchedTasks = query.items.flatMap((item) => (item.kind === 'task' ? item.record : []));
  const tasks = filterAndSortTasks(
    useTaskOverlay(fetchedTasks, query),
    { filter: 'all', q: filter.q },
    userId,
  );
  const items = query.items
    .filter((item) => item.kind !== 'task')
    .filter((item) => item.kind !== 'document' || hasFile(item.record));
  const overlaidItems = [
    ...items,
    ...tasks.map((record): SearchItem => ({ kind: 'task', record })),
  ];

  const rows = filter.kind
    ? overlaidItems.filter(({ kind }) => kind === filter.kind)
    : buildOverview(overlaidItems);
  return { query, rows };
}
