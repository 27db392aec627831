import { useCallback, useMemo, useState } from 'react';
import { useDevice } from '../device';
import { trySetValue } from '../device/store-helpers';
import { parseJson } from '../parse-json';
import { useOfflineScope } from './context';

/**
 * `useState` for small JSON values that persists across restarts, until sign-out. Setting
 * `emptyValue` deletes the stored draft.
 */
export function useDraft<Value>(name: string, emptyValue: Value): [Value, (value: Value) => void] {
  const { store } = useDevice();
  const key = `${useOfflineScope().draftKeyPrefix}/${name}`;
  const emptyJson = JSON.stringify(emptyValue);
  const loaded = useMemo(() => ({ value: parseJson<Value>(store.get(key)) }), [store, key]);
  // `base` ties an edit to one load, so the edit is ignored once `key` changes.
  const [edit, setEdit] = useState<{ base: object; value: Value }>();

  const setDraft = useCallback(
    (value: Value) => {
      setEdit({ base: loaded, value });
      const json = JSON.stringify(value);
      if (json === emptyJson) store.remove(key);
      else trySetValue(store, key, json);
    },
    [store, key, loaded, emptyJson],
  );

  return [edit?.base === loaded ? edit.value : (loaded.value ?? emptyValue), setDraft];
}
