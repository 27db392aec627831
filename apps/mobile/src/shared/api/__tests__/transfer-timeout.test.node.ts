import type { Transfer } from '../../device/files';
import type { HttpResponse } from '../../device/transport';
import { ApiError } from '../api-error';
import { createApi, TIMEOUT_MS, type Api } from '../client';

const PROGRESS_EVENT_COUNT = 10;

/** Returns an API whose transfers report progress every `intervalMs`. */
function createSlowApi(intervalMs: number): Api {
  async function transferFile({ signal, onProgress }: Transfer): Promise<HttpResponse> {
    for (let count = 1; count <= PROGRESS_EVENT_COUNT; count++) {
      await jest.advanceTimersByTimeAsync(intervalMs);
      signal.throwIfAborted();
      onProgress(count / PROGRESS_EVENT_COUNT);
    }
    return { status: 200, body: '' };
  }

  const files = { upload: transferFile, download: transferFile };
  return createApi({
    serverUrl: 'https://toeboard.test',
    device: { files, http: jest.fn(), newId: () => 'id' },
  });
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  {
    name: 'an upload',
    startTransfer: (api: Api) =>
      api.upload('/files', { path: 'scan.pdf', mimeType: 'application/pdf', fields: {} }),
  },
  {
    name: 'a download',
    startTransfer: (api: Api) => api.download('/files/key', { path: 'scan.pdf' }),
  },
])('$name', ({ startTransfer }) => {
  test('outlasts the request timeout while it makes progress', async () => {
    await expect(startTransfer(createSlowApi(TIMEOUT_MS - 1))).resolves.toBeUndefined();
  });

  test('fails when it stalls', async () => {
    await expect(startTransfer(createSlowApi(TIMEOUT_MS))).rejects.toThrow(ApiError);
  });
});
