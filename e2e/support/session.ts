import type { Page } from '@playwright/test';
import { signIn, waitUntil, type ServerEndpoint } from '@toeboard/api/testing';
import type { Me } from '@toeboard/contracts';

// The session's keys in localStorage, where MMKV prefixes each key with its store's id.
const TOKEN_KEY = 'toeboard-secrets\\session-token';
const ME_KEY = 'toeboard\\v1/me';

/** Starts the Socket.IO packet with which the server accepts a connection. */
const CONNECT_PACKET_PREFIX = '40';

/** Signs in through the API, which saves a page load. auth.spec.ts tests the sign-in screens. */
export async function createBrowserSession(server: ServerEndpoint, email: string) {
  const client = await signIn(server, email);
  const me = await client.get<Me>('/me');
  const localStorage = [
    { name: TOKEN_KEY, value: String(client.token) },
    { name: ME_KEY, value: JSON.stringify(me) },
  ];
  return { me, storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] } };
}

/** Resolves once the page receives pushes. Call it before the page loads. */
export async function waitForSocketConnection(page: Page): Promise<void> {
  let isConnected = false;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      isConnected ||= String(payload).startsWith(CONNECT_PACKET_PREFIX);
    }),
  );
  await waitUntil("the page's socket to connect", () => isConnected);
}
