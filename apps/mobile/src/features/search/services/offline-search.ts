// Searches the device's copies, through each feature's own offline fallback.
import type { CalendarDate, Portal, Roster, SearchKind } from '@toeboard/contracts';
import { getRosterRequirements, searchKey } from '@toeboard/shared';
import { portalList, type CacheReader, type PagedList } from '../../../shared/api';
import type { KeyValueStore } from '../../../shared/device';
import { defineMessageSearch } from '../../chat/services/chat-reads';
import { defineDocumentPages } from '../../document/services/document-reads';
import { defineRosterRead } from '../../gate/services/gate-api';
import { defineSubcontractorList } from '../../subcontractor/services/subcontractor-reads';
import { defineTaskPages } from '../../task/services/task-reads';
import { defineWorkerList } from '../../worker/services/worker-reads';
import type { FoundWorker, SearchItem } from './search-item';

export interface SearchContext {
  userId: string;
  today: CalendarDate;
  store: KeyValueStore;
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

function searchRoster(roster: Roster, portalId: string, q: string): FoundWorker[] {
  const searchText = searchKey(q);
  return roster.companies.flatMap(({ subcontractorId, name: companyName, workers }) =>
    workers
      .filter(({ name, removedAt }) => !removedAt && searchKey(name).includes(searchText))
      .map((worker) => ({
        ...worker,
        portalId,
        subcontractorId,
        companyName,
        photo: worker.photoKey ? { fileKey: worker.photoKey } : null,
        requirements: getRosterRequirements(worker, roster.types),
      })),
  );
}

/** Staff hold every worker in the gate roster. A contact holds their own company's list. */
async function searchWorkers(
  cache: CacheReader,
  portal: Portal,
  q: string,
  store: KeyValueStore,
): Promise<FoundWorker[]> {
  if (portal.subcontractorId) {
    return runFallback(cache, defineWorkerList(portal.subcontractorId, { q, removed: false }));
  }
  const copy = await cache.get(defineRosterRead(portal.id, store));
  return copy ? searchRoster(copy.roster, portal.id, q) : [];
}

export async function searchOffline(
  cache: CacheReader,
  kind: SearchKind,
  q: string,
  { userId, today, store }: SearchContext,
): Promise<SearchItem[]> {
  switch (kind) {
    case 'subcontractor': {
      const records = await searchEachPortal(cache, ({ id }) =>
        runFallback(cache, defineSubcontractorList(id, { q }, today)),
      );
      return records.map((record) => ({ kind, record }));
    }
    case 'worker': {
      const records = await searchEachPortal(cache, (portal) =>
        searchWorkers(cache, portal, q, store),
      );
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
