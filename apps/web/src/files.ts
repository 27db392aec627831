import type { DeviceFiles } from '@toeboard/mobile';
import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import { sendTransfer } from './transfer';

interface SavedFile {
  path: string;
  blob: Blob;
  savedAt: number;
}

const table = createStore('toeboard-files', 'files');
const addresses = new Map<string, { uri: string; savedAt: number }>();
let persistence: Promise<boolean> | undefined;

function forgetAddress(path: string): void {
  const address = addresses.get(path);
  if (address) URL.revokeObjectURL(address.uri);
  addresses.delete(path);
}

async function save(path: string, blob: Blob): Promise<void> {
  // Asked for at the first file and not at the start, because Firefox puts the question to the person.
  persistence ??= navigator.storage?.persist();
  await set(path, { path, blob, savedAt: Date.now() } satisfies SavedFile, table);
  forgetAddress(path);
}

async function pathsBelow(folder: string): Promise<string[]> {
  const prefix = folder.replace(/\/?$/, '/');
  return (await keys<string>(table)).filter((path) => path.startsWith(prefix));
}

export const files: DeviceFiles = {
  async save(file, path) {
    const response = await fetch(file.uri);
    await save(path, await response.blob());
  },

  async getUri(path) {
    const saved = await get<SavedFile>(path, table);
    // Another tab may have replaced or removed the file.
    if (addresses.get(path)?.savedAt !== saved?.savedAt) forgetAddress(path);
    if (!saved) return null;
    const uri = addresses.get(path)?.uri ?? URL.createObjectURL(saved.blob);
    addresses.set(path, { uri, savedAt: saved.savedAt });
    return uri;
  },

  async list(folder) {
    const saved = await getMany<SavedFile | undefined>(await pathsBelow(folder), table);
    return saved
      .filter((file) => file !== undefined)
      .map(({ path, blob, savedAt }) => ({ path, sizeBytes: blob.size, savedAt }));
  },

  async remove(path) {
    const paths = [path, ...(await pathsBelow(path))];
    await delMany(paths, table);
    paths.forEach(forgetAddress);
  },

  async upload({ mimeType, fields, ...transfer }) {
    const saved = await get<SavedFile>(transfer.path, table);
    if (!saved) throw new Error(`No file is kept at ${transfer.path}`);
    const form = new FormData();
    // Fields go first, so that the server knows them while the file streams in.
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([saved.blob], { type: mimeType }), 'upload');
    const { status, blob } = await sendTransfer(transfer, form);
    return { status, body: await blob.text() };
  },

  async download(transfer) {
    const { status, blob } = await sendTransfer(transfer);
    if (status !== 200) return { status, body: await blob.text() };
    await save(transfer.path, blob);
    return { status, body: '' };
  },
};
