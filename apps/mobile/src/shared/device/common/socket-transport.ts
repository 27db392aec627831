import { io } from 'socket.io-client';
import type { SocketTransport } from '../transport';

const ACKNOWLEDGE_MS = 15_000;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 10_000;

export const socketTransport: SocketTransport = (serverUrl, handshake) => {
  const socket = io(serverUrl, {
    auth: handshake,
    // Long polling would need sticky sessions in front of several servers.
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: FIRST_WAIT_MS,
    reconnectionDelayMax: LONGEST_WAIT_MS,
  });

  // Socket.IO gives up when the server itself says no, which it also does while its database is down.
  let retry: ReturnType<typeof setTimeout> | undefined;
  const retryIfRefused = (): void => {
    clearTimeout(retry);
    if (!socket.active) retry = setTimeout(() => socket.connect(), LONGEST_WAIT_MS);
  };
  socket.on('connect_error', retryIfRefused).on('disconnect', retryIfRefused);

  function listen<Event>(name: string, listener: (event: Event) => void): () => void {
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }

  return {
    isConnected: () => socket.connected,
    onConnect: (listener) => listen('connect', listener),
    on: listen,
    async send(name, event) {
      // Socket.IO would buffer it, and could send it after the queue has moved on.
      if (!socket.connected) throw new Error('The socket is not connected');
      return socket.timeout(ACKNOWLEDGE_MS).emitWithAck(name as string, event);
    },
    close() {
      socket.off().disconnect();
      clearTimeout(retry);
    },
  };
};
