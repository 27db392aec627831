import type { Portal, Subcontractor } from '@toeboard/contracts';
import { useMemo } from 'react';
import { usePagedList, useRead } from '../../../shared/api';
import { useSession, useToday } from '../../../shared/session';
import type { QueryLike } from '../../../shared/ui';
import {
  countStatuses,
  filterSubcontractors,
  type StatusCounts,
  type SubcontractorFilter,
} from '../services/subcontractor-filter';
import {
  defineOfflineSubcontractors,
  defineSubcontractorList,
  MAX_OFFLINE_SUBCONTRACTORS,
} from '../services/subcontractor-reads';

interface SubcontractorList {
  query: QueryLike;
  items: Subcontractor[];
  counts: StatusCounts;
  /** True offline, when the portal has more subcontractors than the device stores. */
  isTruncated: boolean;
}

/** Pages through the server's list. Offline, it derives rows and counts for today from the prefetched one. */
export function useSubcontractorList(
  portal: Portal,
  filter: SubcontractorFilter,
): SubcontractorList {
  const today = useToday();
  const { isOnline } = useSession();
  const pages = usePagedList(defineSubcontractorList(portal.id, filter, today), {
    keepPrevious: true,
  });
  const offlineQuery = useRead(isOnline ? null : defineOfflineSubcontractors(portal.id));
  const offlineRows = offlineQuery.data;

  const offlineList = useMemo(() => {
    if (!offlineRows) return undefined;
    const isTruncated = offlineRows.length >= MAX_OFFLINE_SUBCONTRACTORS;
    return {
      items: filterSubcontractors(offlineRows, filter, today),
      counts: isTruncated ? portal.counts : countStatuses(offlineRows, today),
      isTruncated,
    };
  }, [offlineRows, filter, today, portal.counts]);

  if (offlineList) return { ...offlineList, query: offlineQuery };
  return { query: pages, items: pages.items, counts: portal.counts, isTruncated: false };
}
