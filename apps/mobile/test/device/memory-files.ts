import type { DeviceFiles, PickedFile } from '../../src/shared/device';
import { generateId } from '../factories';
import type { MemoryNetwork } from './memory-network';

const URI_PREFIX = 'file:///';

/** Files have no content, only a size in `sizesByPath`. */
export function createMemoryFiles(
  network: MemoryNetwork,
  sizesByPath: Map<string, number>,
  getPickedFiles: () => PickedFile[],
): DeviceFiles {
  const findFiles = (root: string) =>
    [...sizesByPath].filter(([path]) => path === root || path.startsWith(`${root}/`));

  return {
    async save({ uri }, path) {
      const savedSize = sizesByPath.get(uri.replace(URI_PREFIX, ''));
      const pickedSize = getPickedFiles().find((file) => file.uri === uri)?.sizeBytes;
      sizesByPath.set(path, savedSize ?? pickedSize ?? 0);
    },
    getUri: async (path) => (sizesByPath.has(path) ? URI_PREFIX + path : null),
    list: async (directory) =>
      findFiles(directory).map(([path, sizeBytes]) => ({ path, sizeBytes, savedAt: Date.now() })),
    remove: async (root) => findFiles(root).forEach(([path]) => sizesByPath.delete(path)),

    async upload({ path, fields, mimeType, onProgress, ...request }) {
      const sizeBytes = sizesByPath.get(path);
      if (sizeBytes === undefined) throw new Error(`No file at path ${path}`);
      const { fileKey = generateId(), fileName = path } = fields;
      const file = { fileKey, fileName, mimeType, sizeBytes };
      if (network.isOnline) onProgress(0.5);
      return network.sendRequest({
        ...request,
        method: 'POST',
        body: JSON.stringify(fields),
        file,
      });
    },

    async download({ path, onProgress, ...request }) {
      const response = await network.sendRequest({ ...request, method: 'GET' });
      if (response.status !== 200) return response;
      const file = network.server.files.find(({ fileKey }) => request.url.includes(fileKey));
      sizesByPath.set(path, file?.sizeBytes ?? response.body.length);
      onProgress(1);
      return { status: 200, body: '' };
    },
  };
}
