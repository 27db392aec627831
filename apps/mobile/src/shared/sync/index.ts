export { SyncBadge, SyncStatus } from './SyncStatus';
export { useSignOut } from './useSignOut';
export { useUnsentChanges } from './useUnsentChanges';
