import { ApiError } from '../../api/api-error';
import type { Api } from '../../api/client';
import type { LiveSocket } from '../../device/transport';
import type { QueueEntry } from './entry';

interface Means {
  api: Api;
  /** The socket of the entry's organization, if one is open. */
  socket: LiveSocket | undefined;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** One try at sending an entry. It resolves only when the server has acknowledged it. */
export async function deliver(entry: QueueEntry, means: Means): Promise<unknown> {
  const { socket, signal, onProgress } = means;
  const { id, orgId, method, route, body, file, message } = entry;
  const api = means.api.with({ orgId, signal, newId: () => id });

  if (file) {
    const { path, mimeType, fileKey, fileName } = file;
    return api.upload(route, {
      path,
      mimeType,
      fields: { ...body, fileKey, fileName },
      onProgress,
    });
  }
  if (message && socket?.isConnected()) {
    // With no acknowledgement the message goes by REST, where its id makes a repeat harmless.
    const answer = await socket.send('message:send', message).catch(() => null);
    if (answer?.ok) return answer.data;
    if (answer && answer.error.statusCode !== 401) throw new ApiError(answer.error);
  }
  return method === 'delete' ? api.delete(route) : api[method](route, body);
}
