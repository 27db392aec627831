import { ORGANIZATION_HEADER, type Handshake } from '@toeboard/contracts';
import type { LiveSocket } from '../../src/shared/device';
import { Emitter } from '../emitter';
import { SERVER_URL } from '../server/memory-server';
import type { MemoryNetwork } from './memory-network';

/** An in-process emitter with Socket.IO's event names. It is connected while `network` is online. */
export function openMemorySocket(network: MemoryNetwork, handshake: Handshake): LiveSocket {
  const { token, organizationId = '' } = handshake;
  const { server } = network;
  const connections = new Emitter();
  const controller = new AbortController();
  let isConnected = false;

  function updateConnection() {
    const wasConnected = isConnected;
    isConnected = network.isOnline && !controller.signal.aborted && server.sessions.has(token);
    if (isConnected && !wasConnected) connections.emit();
  }
  const unsubscribe = network.onlineChanges.subscribe(updateConnection);
  void Promise.resolve().then(updateConnection);

  return {
    isConnected: () => isConnected,
    onConnect: connections.subscribe,
    on: (name, listener) =>
      server.socketEvents.subscribe((event) => {
        if (isConnected && event.name === name) listener(JSON.parse(JSON.stringify(event.payload)));
      }),
    async send(name, payload) {
      const { status, body } = await network.sendRequest({
        method: 'SOCKET',
        url: `${SERVER_URL}/${name.replace(':', '/')}`,
        headers: { authorization: `Bearer ${token}`, [ORGANIZATION_HEADER]: organizationId },
        body: JSON.stringify(payload),
        signal: controller.signal,
      });
      const reply = JSON.parse(body);
      return status === 200 ? { ok: true, data: reply } : { ok: false, error: reply };
    },
    close() {
      controller.abort();
      unsubscribe();
      updateConnection();
    },
  };
}
