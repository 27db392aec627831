import { createMemoryDevice } from '../../../../test/device/memory-device';
import { generateId } from '../../../../test/factories';
import { MemoryServer, SERVER_URL } from '../../../../test/server/memory-server';
import { createApi } from '../../api/client';
import { createFileStore, MAX_CACHE_BYTES } from '../storage/file-store';

function createFixture() {
  const server = new MemoryServer();
  const device = createMemoryDevice(server);
  const store = createFileStore({
    device,
    api: createApi({ device, serverUrl: SERVER_URL, token: server.createSession() }),
    directory: 'data',
    getQueuedPath: (fileKey) => `queue/${fileKey}`,
  });
  function addServerFile(sizeBytes = 100) {
    const fileKey = generateId();
    server.files.push({ fileKey, fileName: 'plan.pdf', mimeType: 'application/pdf', sizeBytes });
    return fileKey;
  }
  const countDownloads = () => server.getRequests('GET /files/:fileKey').length;
  return { device, store, addServerFile, countDownloads };
}

it('downloads a file once for concurrent callers', async () => {
  const { store, addServerFile, countDownloads } = createFixture();
  const fileKey = addServerFile();
  await Promise.all([store.fetchFile(fileKey), store.fetchFile(fileKey), store.pinFile(fileKey)]);
  expect(countDownloads()).toBe(1);
});

it('does not download a file that it read from the queue', async () => {
  const { device, store, addServerFile, countDownloads } = createFixture();
  const fileKey = addServerFile();
  device.disk.files.set(`queue/${fileKey}`, 100);
  await store.fetchFile(fileKey);
  await device.files.remove('queue');
  await store.fetchFile(fileKey);
  expect(countDownloads()).toBe(0);
});

it('serves a pinned file offline after the cache is purged', async () => {
  const { device, store, addServerFile } = createFixture();
  const fileKey = addServerFile();
  await store.pinFile(fileKey);
  await device.files.remove('data/cache');
  device.setOnline(false);
  expect(await store.fetchFile(fileKey)).toMatchObject({ path: `data/pinned/${fileKey}` });
});

it('lists pinned files but not cached ones', async () => {
  const { store, addServerFile } = createFixture();
  const fileKey = addServerFile(250);
  await store.pinFile(fileKey);
  await store.fetchFile(addServerFile());
  expect(await store.listPinnedFiles()).toEqual([{ fileKey, sizeBytes: 250 }]);
});

it('removes every copy of a file', async () => {
  const { device, store, addServerFile } = createFixture();
  const fileKey = addServerFile();
  await store.fetchFile(fileKey);
  await store.pinFile(fileKey);
  await store.removeFile(fileKey);
  expect(device.disk.files.size).toBe(0);
});

it('evicts the oldest cached files over the limit before a download', async () => {
  const { device, store, addServerFile } = createFixture();
  const sizeBytes = MAX_CACHE_BYTES / 2;
  const entries = [2, 1, 3].map((savedAt) => ({ path: `saved-at-${savedAt}`, sizeBytes, savedAt }));
  jest.spyOn(device.files, 'list').mockResolvedValue(entries);
  const removeSpy = jest.spyOn(device.files, 'remove');
  await store.fetchFile(addServerFile());
  expect(removeSpy.mock.calls).toEqual([['saved-at-1']]);
});

it("rejects with the server's error for an inaccessible file", async () => {
  const { store } = createFixture();
  await expect(store.pinFile(generateId())).rejects.toMatchObject({ statusCode: 404 });
});
