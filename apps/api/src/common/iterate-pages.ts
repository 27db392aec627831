import type { Page } from '@toeboard/contracts';

type PageLoader<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

/** Yields the items of each page. It loads a page only when the previous one has been consumed. */
export async function* iteratePages<Item>(loadPage: PageLoader<Item>): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await loadPage(cursor);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function loadAllPages<Item>(loadPage: PageLoader<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const pageItems of iteratePages(loadPage)) items.push(...pageItems);
  return items;
}
