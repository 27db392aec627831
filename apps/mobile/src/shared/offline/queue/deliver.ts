import { ApiError } from '../../api/api-error';
import type { Api } from '../../api/client';
import type { LiveSocket } from '../../device/transport';
import type { QueueEntry } from './entry';

interface DeliveryOptions {
  api: Api;
  /** The socket of the entry's organization, if one is open. */
  socket: LiveSocket | undefined;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Makes one attempt to send `entry`. Resolves only when the server has acknowledged it. */
export async function deliverEntry(entry: QueueEntry, options: DeliveryOptions): Promise<unknown> {
  const { socket, signal, onProgress } = options;
  const { id, orgId, method, route, body, file, message } = entry;
  const api = options.api.withOptions({ orgId, signal, newId: () => id });

  if (file) {
    const { path, mimeType, fileKey, fileName } = file;
    const fields = { ...body, fileKey, fileName };
    return api.upload(route, { path, mimeType, fields, onProgress });
  }
  if (message && socket?.isConnected()) {
    // With no acknowledgement the message falls back to REST, where its id deduplicates it.
    const reply = await socket.send('message:send', message).catch(() => null);
    if (reply?.ok) return reply.data;
    if (reply && reply.error.statusCode !== 401) throw new ApiError(reply.error);
  }
  return method === 'delete' ? api.delete(route) : api[method](route, body);
}
