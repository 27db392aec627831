import { LIMITS, type Page, type Portal, type Resource } from '@toeboard/contracts';
import { appendQuery, type Api, type Params } from './client';

const DEFAULT_MAX_ROWS = 2000;

/** The resources that a response contains. A change to any of them invalidates it. */
type Resources = Resource | readonly [Resource, ...Resource[]];

/** Reads cached data without sending a request. */
export interface CacheReader {
  get<Data>(read: ReadDefinition<Data>): Promise<Data | undefined>;
  /** Concatenates one cached list per portal of the user. */
  getAcrossPortals<Item>(defineList: (portalId: string) => Read<Item[]>): Promise<Item[]>;
}

interface ReadOptions<Data> {
  params?: Params;
  /** Computes the data from other cached reads when the request is slow or fails. */
  fallback?(cache: CacheReader): Promise<Data | undefined>;
}

export interface ReadDefinition<Data = unknown> extends ReadOptions<Data> {
  resources: Resources;
  route: string;
  /** Distinguishes reads of one route whose data has different shapes. */
  shape: string;
}

export interface Read<Data> extends ReadDefinition<Data> {
  /** `getPrevious` returns the cached data, for incremental reads. */
  load(api: Api, getPrevious: () => Promise<Data | undefined>): Promise<Data>;
  /**
   * For a `route` that ends in a record's id: matches the routes of the lists of such records.
   * A fresh one that is in memory supplies the first data, so that a row opens without waiting.
   */
  listRoute?: RegExp;
}

export interface PagedList<Item, Body extends Page<Item> = Page<Item>> extends ReadDefinition<
  Item[]
> {
  loadPage(api: Api, cursor: string | null): Promise<Body>;
}

/** Defines a read of one response. */
export function defineRead<Data>(
  resources: Resources,
  route: string,
  options: ReadOptions<Data> & Partial<Pick<Read<Data>, 'load' | 'listRoute'>> = {},
): Read<Data> {
  const shape = options.load ? 'custom' : 'single';
  return { resources, route, shape, load: (api) => api.get(route, options.params), ...options };
}

/** Defines a list that loads one page at a time. */
export function definePagedList<Item, Body extends Page<Item> = Page<Item>>(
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

/** Defines a read of every page of a list as one array, truncated at `maxRows`. */
export function defineFullList<Item>(
  resources: Resources,
  route: string,
  { maxRows = DEFAULT_MAX_ROWS, ...options }: ReadOptions<Item[]> & { maxRows?: number } = {},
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

/** The user's unarchived portals. Socket rooms, prefetching and purging are driven by it. */
export const portalList = defineFullList<Portal>('portal', '/portals');

export type QueryKey = readonly [
  resource: Resource,
  metadata: { cacheKey: string; route: string; resources: Resource[]; scopeId: string },
];

export function getCacheKey({ route, params, shape }: ReadDefinition): string {
  return `${appendQuery(route, params)}#${shape}`;
}

/** `scopeId` is unique to one session in one organization. */
export function getQueryKey(scopeId: string, read: ReadDefinition): QueryKey {
  const resources =
    typeof read.resources === 'string' ? ([read.resources] as const) : read.resources;
  return [
    resources[0],
    { cacheKey: getCacheKey(read), route: read.route, resources: [...resources], scopeId },
  ];
}
