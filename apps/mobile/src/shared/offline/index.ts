export { useDataDirectory } from './context';
export type { PrefetchContext, Prefetcher } from './prefetch';
export {
  defineQueuedWrite,
  type QueuedWrite,
  type QueueEntry,
  type WriteRequest,
} from './queue/entry';
export { useDraft } from './useDraft';
export * from './useDraftRecords';
export * from './useQueue';
