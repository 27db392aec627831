import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOfflineScope } from './context';
import type { DraftRecordStore } from './draft-records';

/** The user's draft records in every organization. Inspections are the only kind. */
export function useDraftRecordStore<Value>(): DraftRecordStore<Value> {
  return useOfflineScope().draftRecords as DraftRecordStore<Value>;
}

export function useDraftRecords<Value>(): Value[] {
  const store = useDraftRecordStore<Value>();
  const getSnapshot = useShallow<void, Value[]>(store.listRecords);
  return useSyncExternalStore(store.subscribe, getSnapshot);
}
