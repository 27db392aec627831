import { createMemoryDevice, type MemoryDevice } from '../../../../test/device/memory-device';
import { MemoryServer } from '../../../../test/server/memory-server';
import { openDiskCache } from '../disk-cache';

let device: MemoryDevice;

const buildSnapshot = (value: unknown) => ({ value, fetchedAt: 1 });
const openCache = (limits = {}) =>
  openDiskCache(device.cache, 'data', { maxCharacters: 1e6, maxRecords: 100, ...limits });
const getStoredKeys = () => [...device.disk.cache.keys()].map((key) => key.split(' ').at(-1));

beforeEach(() => {
  jest.useRealTimers();
  device = createMemoryDevice(new MemoryServer());
});

test('restores a list that spans several chunks', async () => {
  const snapshot = buildSnapshot(Array.from({ length: 1201 }, (_, index) => `line\n${index}`));
  await openCache().save('/rows', snapshot);

  expect(await openCache().load('/rows')).toEqual(snapshot);
});

test('keeps only the latest record of a key', async () => {
  await openCache().save('/a', buildSnapshot('old'));
  await openCache().save('/a', buildSnapshot('new'));

  expect([...device.disk.cache.values()]).toEqual([JSON.stringify(buildSnapshot('new'))]);
});

test('evicts the oldest records past maxCharacters', async () => {
  const cache = openCache({ maxCharacters: 1000 });
  for (const key of ['/a', '/b', '/c']) await cache.save(key, buildSnapshot('x'.repeat(400)));

  expect(getStoredKeys()).toEqual(['/b', '/c']);
});

test('stores at most 2,000 records by default', async () => {
  const cache = openDiskCache(device.cache, 'data');
  const keys = Array.from({ length: 2005 }, (_, index) => `/${index}`);
  await Promise.all(keys.map((key) => cache.save(key, buildSnapshot(1))));

  expect(getStoredKeys()).toEqual(keys.slice(5));
});

test('a record larger than maxCharacters evicts nothing', async () => {
  const cache = openCache({ maxCharacters: 1000 });
  await cache.save('/small', buildSnapshot('x'));
  await cache.save('/large', buildSnapshot('x'.repeat(1000)));

  expect(getStoredKeys()).toEqual(['/small']);
});

test('does not persist searches', async () => {
  await openCache().save('/tasks?q=lift#pages', buildSnapshot([]));

  expect(getStoredKeys()).toEqual([]);
});

test('treats a corrupt record as a miss', async () => {
  device.disk.cache.set('data/reads/1 1 5 /a', '{"val');

  expect(await openCache().load('/a')).toBeUndefined();
});

test('treats a record of another cache version as a miss', async () => {
  device.disk.cache.set('data/reads/0 1 25 /a', JSON.stringify(buildSnapshot(1)));

  expect(await openCache().load('/a')).toBeUndefined();
});

test('close cancels a pending save', async () => {
  const cache = openCache();
  const pendingSave = cache.save('/a', buildSnapshot(1));
  cache.close();
  await pendingSave;

  expect(getStoredKeys()).toEqual([]);
});
