import { createMMKV, type Configuration } from 'react-native-mmkv';
import type { KeyValueStore } from '../storage';

export function openMmkvStore(configuration: Configuration): KeyValueStore {
  const mmkv = createMMKV(configuration);
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
    onExternalChange: () => () => undefined,
  };
}
