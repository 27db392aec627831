import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { ApiClient } from './api-client';
import { waitUntil } from './wait-until';

/** Connects as `client`, joins `portalIds`, and records every event. The caller closes the socket. */
export async function openSocket(client: ApiClient, ...portalIds: string[]) {
  const socket = io(client.serverUrl, {
    auth: { token: client.token, organizationId: client.orgId },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events: { name: string; payload: Record<string, unknown> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  for (const portalId of portalIds) await socket.emitWithAck('portal:join', { portalId });

  function getPayloads(eventName: string) {
    return events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  }

  /** Resolves to the first payload of `eventName` that has all of `expectedFields`. */
  function waitForEvent(eventName: string, expectedFields: Record<string, unknown> = {}) {
    return waitUntil(`socket event ${eventName} with ${JSON.stringify(expectedFields)}`, () =>
      getPayloads(eventName).find((payload) =>
        Object.entries(expectedFields).every(([key, value]) => payload[key] === value),
      ),
    );
  }

  return { socket, events, getPayloads, waitForEvent };
}
export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** Like `openSocket`, and closes the socket when the test ends. */
export async function connectSocket(
  client: ApiClient,
  ...portalIds: string[]
): Promise<TestSocket> {
  const connection = await openSocket(client, ...portalIds);
  onTestFinished(() => void connection.socket.close());
  return connection;
}
