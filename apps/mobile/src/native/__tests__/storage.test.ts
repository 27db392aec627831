import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { resolveFile } from '../paths';
import { openStorage } from '../storage';

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItem: jest.fn(),
  setItem: jest.fn(),
  setItemAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(SecureStore.getItem).mockReturnValue(null);
});

it('generates a key of 32 bytes, the maximum for AES-256 in MMKV', () => {
  openStorage();
  const [, encryptionKey = ''] = jest.mocked(SecureStore.setItem).mock.lastCall ?? [];
  expect(Buffer.byteLength(encryptionKey)).toBe(32);
});

it('opens the queue and the cache with the stored key', () => {
  jest.mocked(SecureStore.getItem).mockReturnValue('stored');
  openStorage();
  const encryption = { encryptionKey: 'stored', encryptionType: 'AES-256' };
  expect(jest.mocked(createMMKV).mock.calls).toMatchObject([[encryption], [encryption]]);
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('deletes data that was restored without its key', () => {
  resolveFile('user/key').create({ intermediates: true });
  openStorage();
  expect(jest.mocked(deleteMMKV).mock.calls).toEqual([['toeboard'], ['toeboard-cache']]);
  expect(resolveFile('user/key').exists).toBe(false);
});

it('deletes nothing when the keychain cannot be read', () => {
  jest.mocked(SecureStore.getItem).mockImplementation(() => {
    throw new Error('User interaction is not allowed');
  });
  expect(openStorage).toThrow('User interaction is not allowed');
  expect(deleteMMKV).not.toHaveBeenCalled();
});

it('stores secrets so that they are readable on a locked phone', async () => {
  await openStorage().secrets.set('session-token', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
