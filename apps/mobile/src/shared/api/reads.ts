import { LIMITS, type Page, type Portal, type Resource } from '@toeboard/contracts';
import { withParams, type Api, type Params } from './client';

const WHOLE_LIST_ROWS = 2000;

/** The kinds of record that an answer is made of. A change to any of them fetches it again. */
type Resources = Resource | readonly [Resource, ...Resource[]];

/** What the device already holds. Nothing here calls the server. */
export interface Kept {
  get<Data>(read: Read<Data>): Promise<Data | undefined>;
  /** One list for each of the person's portals, joined. */
  inPortals<Item>(listOf: (portalId: string) => Read<Item[]>): Promise<Item[]>;
}

/** Works an answer out of other copies, for when the server is slow or out of reach. */
type Fallback<Data> = (kept: Kept) => Promise<Data | undefined>;

interface ReadOptions<Data> {
  params?: Params;
  fallback?: Fallback<Data>;
}

export interface Source<Data = unknown> extends ReadOptions<Data> {
  resources: Resources;
  route: string;
  /** Tells apart two ways of reading one route. */
  shape: string;
}

export interface Read<Data> extends Source<Data> {
  /** `previous` gives the last answer, for a read that asks only for what is new. */
  load(api: Api, previous: () => Promise<Data | undefined>): Promise<Data>;
}

export interface PagedList<Item, Body extends Page<Item> = Page<Item>> extends Source<Item[]> {
  loadPage(api: Api, cursor: string | null): Promise<Body>;
}

/** One answer of the server. */
export function read<Data>(
  resources: Resources,
  route: string,
  options: ReadOptions<Data> & Partial<Pick<Read<Data>, 'load'>> = {},
): Read<Data> {
  const shape = options.load ? 'own' : 'one';
  return { resources, route, shape, load: (api) => api.get(route, options.params), ...options };
}

/** A list that a screen scrolls through, a page at a time. */
export function pagedList<Item, Body extends Page<Item> = Page<Item>>(
  resources: Resources,
  route: string,
  options: ReadOptions<Item[]> = {},
): PagedList<Item, Body> {
  return {
    resources,
    route,
    shape: 'pages',
    ...options,
    loadPage: (api, cursor) => api.get(route, { ...options.params, cursor }),
  };
}

/** All the pages of a list as one array, cut off at `maxRows`. */
export function wholeList<Item>(
  resources: Resources,
  route: string,
  { maxRows = WHOLE_LIST_ROWS, ...options }: ReadOptions<Item[]> & { maxRows?: number } = {},
): Read<Item[]> {
  return {
    resources,
    route,
    shape: `first${maxRows}`,
    ...options,
    async load(api) {
      const items: Item[] = [];
      let cursor: string | null = null;
      do {
        const limit = Math.min(LIMITS.pageRows, maxRows - items.length);
        const page: Page<Item> = await api.get(route, { ...options.params, limit, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor && items.length < maxRows);
      return items;
    },
  };
}

/** The person's portals, but for archived ones. Rooms, fetch-ahead and purging all follow it. */
export const portalList = wholeList<Portal>('portal', '/portals');

export type QueryKey = readonly [
  resource: Resource,
  about: { address: string; resources: Resource[]; scope: string },
];

export function addressOf({ route, params, shape }: Source): string {
  return `${withParams(route, params)}#${shape}`;
}

/** `scope` tells one person in one organization from another. */
export function queryKeyOf(scope: string, source: Source): QueryKey {
  const { resources } = source;
  const all = typeof resources === 'string' ? ([resources] as const) : resources;
  return [all[0], { address: addressOf(source), resources: [...all], scope }];
}
