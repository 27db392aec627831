import type { Page } from '@toeboard/contracts';

/** Yields the items of each page. It loads a page only when the previous one has been consumed. */
export async function* iteratePages<Item>(
  loadPage: (cursor: string | undefined) => Promise<Page<Item>>,
): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await loadPage(cursor);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
