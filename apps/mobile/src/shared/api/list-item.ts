import type { Page } from '@toeboard/contracts';
import type { PageSnapshots, QueryData, Snapshot } from './snapshot';

interface Item {
  id: string;
}

function listSnapshots(data: QueryData): Snapshot<Item[]>[] {
  if (!('pages' in data)) return [data as Snapshot<Item[]>];
  const { pages } = data as PageSnapshots<Page<Item>>;
  return pages.map(({ value, fetchedAt }) => ({ value: value.items, fetchedAt }));
}

/** Returns the most recently fetched copy of item `itemId` in the data of full or paged `lists`. */
export function findListItem(lists: readonly QueryData[], itemId: string): Snapshot | undefined {
  const snapshots = lists.flatMap(listSnapshots).sort((a, b) => b.fetchedAt - a.fetchedAt);
  for (const { value: items, fetchedAt } of snapshots) {
    const item = items.find(({ id }) => id === itemId);
    if (item) return { value: item, fetchedAt };
  }
  return undefined;
}
