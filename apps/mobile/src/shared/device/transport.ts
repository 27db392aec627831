import type { Acknowledgement, ClientEvents, Handshake, ServerEvents } from '@toeboard/contracts';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/** Resolves on any status, and rejects only when no answer came. */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResponse>;

/** A socket that reconnects by itself, with backoff, until it is closed. */
export interface LiveSocket {
  isConnected(): boolean;
  onConnect(listener: () => void): () => void;
  on<Name extends keyof ServerEvents>(
    name: Name,
    listener: (event: ServerEvents[Name]) => void,
  ): () => void;
  /** Rejects when no acknowledgement came. */
  send<Name extends keyof ClientEvents>(
    name: Name,
    event: ClientEvents[Name]['send'],
  ): Promise<Acknowledgement<ClientEvents[Name]['reply']>>;
  close(): void;
}

export type SocketTransport = (serverUrl: string, handshake: Handshake) => LiveSocket;

export interface NetworkState {
  /** Reports whether this server can be reached, now and on each change. One watcher at a time. */
  watch(serverUrl: string, listener: (isOnline: boolean) => void): () => void;
}
