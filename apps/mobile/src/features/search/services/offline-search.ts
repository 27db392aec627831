// Searches the device's copies, through each feature's own offline fallback.
import type { CalendarDate, Portal, Roster, SearchKind } from '@toeboard/contracts';
import { portalList, type CacheReader, type PagedList } from '../../../shared/api';
import { defineMessageSearch } from '../../chat/services/chat-reads';
import { defineDocumentPages } from '../../document/services/document-reads';
import { defineSubcontractorList } from '../../subcontractor/services/subcontractor-reads';
import { defineTaskPages } from '../../task/services/task-reads';
import { convertRosterWorkers, type LocalWorker } from '../../worker/services/roster-workers';
import {
  defineCachedRoster,
  defineWorkerList,
  filterWorkers,
} from '../../worker/services/worker-reads';
import type { SearchItem } from './search-item';

export interface SearchContext {
  userId: string;
  today: CalendarDate;
}

async function runFallback<Item>(cache: CacheReader, list: PagedList<Item>): Promise<Item[]> {
  return (await list.fallback?.(cache)) ?? [];
}

async function searchEachPortal<Item>(
  cache: CacheReader,
  searchPortal: (portal: Portal) => Promise<Item[]>,
): Promise<Item[]> {
  const portals = (await cache.get(portalList)) ?? [];
  return (await Promise.all(portals.map(searchPortal))).flat();
}

function searchRoster({ types, companies }: Roster, portalId: string, q: string): LocalWorker[] {
  const workers = companies.flatMap((company) => convertRosterWorkers(portalId, types, company));
  return filterWorkers(workers, { q, removed: false });
}

/** Staff hold every worker in the gate roster. A contact holds their own company's list. */
async function searchWorkers(
  cache: CacheReader,
  portal: Portal,
  q: string,
): Promise<LocalWorker[]> {
  if (portal.subcontractorId) {
    return runFallback(cache, defineWorkerList(portal.subcontractorId, { q, removed: false }));
  }
  const copy = await cache.get(defineCachedRoster(portal.id));
  return copy ? searchRoster(copy.roster, portal.id, q) : [];
}

export async function searchOffline(
  cache: CacheReader,
  kind: SearchKind,
  q: string,
  { userId, today }: SearchContext,
): Promise<SearchItem[]> {
  switch (kind) {
    case 'subcontractor': {
      const records = await searchEachPortal(cache, ({ id }) =>
        runFallback(cache, defineSubcontractorList(id, { q }, today)),
      );
      return records.map((record) => ({ kind, record }));
    }
    case 'worker': {
      const records = await searchEachPortal(cache, (portal) => searchWorkers(cache, portal, q));
      return records.map((record) => ({ kind, record }));
    }
    case 'document': {
      const records = await searchEachPortal(cache, ({ id }) =>
        runFallback(cache, defineDocumentPages(id, { q })),
      );
      return records.map((record) => ({ kind, record }));
    }
    case 'task': {
      const records = await runFallback(cache, defineTaskPages({ filter: 'all', q }, userId));
      return records.map((record) => ({ kind, record }));
    }
    case 'message': {
      const records = await runFallback(cache, defineMessageSearch({ q }));
      return records.map((record) => ({ kind, record }));
    }
  }
}
