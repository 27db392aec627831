import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { deleteMMKV } from 'react-native-mmkv';
import type { Device, SecretStore } from '../shared/device';
import { openMmkvStore } from '../shared/device/common';
import { deleteIfExists, resolveDirectory } from './paths';

const STORE_ID = 'toeboard';
const CACHE_ID = 'toeboard-cache';
const ENCRYPTION_KEY_NAME = 'storage-encryption-key';
/** MMKV rejects a key of more than 32 UTF-8 bytes. */
const ENCRYPTION_KEY_LENGTH = 32;

/** By default an item is unreadable while the phone is locked, which is when background tasks run. */
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secrets: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function generateEncryptionKey(): string {
  const randomBytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_LENGTH));
  return btoa(String.fromCharCode(...randomBytes)).slice(0, ENCRYPTION_KEY_LENGTH);
}

/** A backup restored to another phone has the data but not its key, so that data is deleted. */
function initializeStorage(): string {
  deleteMMKV(STORE_ID);
  deleteMMKV(CACHE_ID);
  deleteIfExists(resolveDirectory());
  const encryptionKey = generateEncryptionKey();
  SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, KEYCHAIN_OPTIONS);
  return encryptionKey;
}

export function openStorage(): Pick<Device, 'secrets' | 'store' | 'cache'> {
  const encryptionKey =
    SecureStore.getItem(ENCRYPTION_KEY_NAME, KEYCHAIN_OPTIONS) ?? initializeStorage();
  const store = openMmkvStore({ id: STORE_ID, encryptionKey, encryptionType: 'AES-256' });
  const cache = openMmkvStore({ id: CACHE_ID, encryptionKey, encryptionType: 'AES-256' });
  return {
    secrets,
    store,
    cache: {
      get: async (key) => cache.get(key),
      set: async (key, value) => cache.set(key, value),
      remove: async (key) => cache.remove(key),
      keys: async () => cache.keys(),
    },
  };
}
