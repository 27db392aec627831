export { ApiError } from './api-error';
export { withParams, type Api, type Params } from './client';
export { useApi, useCache } from './context';
export type { ReadCache } from './read-cache';
export {
  pagedList,
  portalList,
  read,
  wholeList,
  type Kept,
  type PagedList,
  type Read,
} from './reads';
export * from './use-read';
export { useWrite } from './use-write';
