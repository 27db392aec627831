import { searchKindSchema, type SearchQuery } from '@toeboard/contracts';
import { definePagedList, type PagedList } from '../../../shared/api';
import { searchOffline, type SearchContext } from './offline-search';
import type { SearchItem } from './search-item';

/** The number of results of each kind that the overview shows. */
export const OVERVIEW_COUNT = 3;

export type SearchFilter = Pick<SearchQuery, 'q' | 'kind'>;

export function defineSearch(
  { q, kind }: SearchFilter,
  context: SearchContext,
): PagedList<SearchItem> {
  // The extra row tells the overview that a kind has more results.
  const limit = kind ? undefined : OVERVIEW_COUNT + 1;
  const searchedKinds = kind ? [kind] : searchKindSchema.options;
  return definePagedList(['subcontractor', 'worker', 'document', 'task', 'message'], '/search', {
    params: { q, kind, limit },
    async fallback(cache) {
      const lists = await Promise.all(
        searchedKinds.map((searchedKind) => searchOffline(cache, searchedKind, q, context)),
      );
      return lists.flatMap((items) => items.slice(0, limit));
    },
  });
}
