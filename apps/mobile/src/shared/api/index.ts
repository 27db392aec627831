export { ApiError } from './api-error';
export { appendQuery, type Api, type Params } from './client';
export { useApi, useCache } from './context';
export type { ReadCache } from './read-cache';
export {
  defineFullList,
  definePagedList,
  defineRead,
  portalList,
  type CacheReader,
  type PagedList,
  type Read,
} from './reads';
export * from './useRead';
export { useWrite } from './useWrite';
