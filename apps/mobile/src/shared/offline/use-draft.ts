import { useCallback, useMemo, useState } from 'react';
import { parseJson } from '../api/api-error';
import { useDevice } from '../device';
import { useOffline } from './context';

/**
 * Like `useState`, but the value outlives the screen and the app, until sign-out. It is for small
 * plain data. Setting it back to `empty` removes it.
 */
export function useDraft<Value>(name: string, empty: Value): [Value, (value: Value) => void] {
  const { store } = useDevice();
  const key = `${useOffline().drafts}/${name}`;
  const emptyText = JSON.stringify(empty);
  const saved = useMemo(() => ({ value: parseJson<Value>(store.get(key)) }), [store, key]);
  const [typed, setTyped] = useState<{ over: object; value: Value }>();

  const setDraft = useCallback(
    (value: Value) => {
      setTyped({ over: saved, value });
      const text = JSON.stringify(value);
      try {
        if (text === emptyText) store.remove(key);
        else store.set(key, text);
      } catch {
        // A full store must not stop the typing. Sending it will say that there is no room.
      }
    },
    [store, key, saved, emptyText],
  );

  return [typed?.over === saved ? typed.value : (saved.value ?? empty), setDraft];
}
