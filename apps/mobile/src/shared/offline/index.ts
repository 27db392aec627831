export { useFileFolder } from './context';
export type { FetchAhead } from './fetch-ahead';
export { queuedWrite, type QueueEntry } from './queue/entry';
export { useDraft } from './use-draft';
export * from './use-queue';
