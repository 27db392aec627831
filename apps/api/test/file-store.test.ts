import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { s3SettingsSchema } from '../src/settings/settings';
import { DirectoryFileStore } from '../src/storage/directory-file-store';
import type { FileStore } from '../src/storage/file-store';
import { S3FileStore } from '../src/storage/s3-file-store';
import { buildUpload, createProject } from './support';
import { setUpServer } from './support/source-server';

const directory = await mkdtemp(path.join(tmpdir(), 'toeboard-store-'));
afterAll(() => rm(directory, { recursive: true }));

const stores: [string, FileStore][] = [['directory', new DirectoryFileStore(directory)]];
if (process.env.S3_ENDPOINT) {
  const s3Settings = s3SettingsSchema.parse(process.env);
  stores.push(['S3', await S3FileStore.createStore(s3Settings)]);
  const server = await setUpServer(s3Settings);

  it('a server with S3 settings serves an upload that is not on its disk', async () => {
    const { member } = await createProject(server);
    const file = { name: 'notes.txt', content: 'Keep clear' };
    const { fileKey } = await member.post('/files', buildUpload(file));
    expect(await server.listFilePaths()).toEqual([]);
    expect(String(await member.get(`/files/${fileKey}`))).toBe(file.content);
  });
}

describe.each(stores)('the %s file store', (_name, store) => {
  const storedKeys: string[] = [];
  afterAll(() => Promise.all(storedKeys.map((key) => store.deleteFile(key))));

  async function putContent(content: string | Buffer): Promise<string> {
    const key = randomUUID();
    const sourcePath = path.join(directory, `source-${key}`);
    await writeFile(sourcePath, content);
    await store.putFile(key, sourcePath);
    await rm(sourcePath, { force: true });
    storedKeys.push(key);
    return key;
  }

  it.each([1, 11 * 1024 * 1024])('returns all %i bytes of a file', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    const stored = await buffer(await store.openStream(await putContent(content)));
    expect(stored.equals(content)).toBe(true);
  });

  it.each([
    [0, 0, '0'],
    [2, 5, '2345'],
    [9, 9, '9'],
  ])('returns the inclusive range %i-%i', async (start, end, expected) => {
    const key = await putContent('0123456789');
    expect(await text(await store.openStream(key, { start, end }))).toBe(expected);
  });

  it('keeps concurrently stored files apart', async () => {
    const contents = Array.from({ length: 20 }, (_, index) => `file ${index}`);
    const keys = await Promise.all(contents.map(putContent));
    const streams = await Promise.all(keys.map((key) => store.openStream(key)));
    expect(await Promise.all(streams.map(text))).toEqual(contents);
  });

  it('rejects opening a missing key', async () => {
    await expect(store.openStream(randomUUID())).rejects.toThrow();
  });

  it('stores nothing when the source cannot be read', async () => {
    const key = randomUUID();
    await expect(store.putFile(key, path.join(directory, 'missing'))).rejects.toThrow('ENOENT');
    await expect(store.openStream(key)).rejects.toThrow();
  });

  it('deletes a file', async () => {
    const key = await putContent('obsolete');
    await store.deleteFile(key);
    await expect(store.openStream(key)).rejects.toThrow();
  });

  it('accepts deleting a missing key', async () => {
    await expect(store.deleteFile(randomUUID())).resolves.toBeUndefined();
  });
});

it('the S3 file store times out on a server that never answers', async () => {
  const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  onTestFinished(() => void silentServer.close());
  await once(silentServer, 'listening');
  const settings = s3SettingsSchema.parse({
    S3_ENDPOINT: `http://127.0.0.1:${(silentServer.address() as AddressInfo).port}`,
    S3_BUCKET: 'files',
    S3_ACCESS_KEY_ID: 'access-key',
    S3_SECRET_ACCESS_KEY: 'secret-key',
  });
  const store = await S3FileStore.createStore(settings, 50);
  await expect(store.openStream(randomUUID())).rejects.toThrow('idle for 50 ms');
});
