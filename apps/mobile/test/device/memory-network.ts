import { Emitter } from '../emitter';
import type { MemoryServer } from '../server/memory-server';
import type { RawRequest } from '../server/router';

/** The connection between one device and the server. */
export class MemoryNetwork {
  isOnline = true;
  readonly onlineChanges = new Emitter<boolean>();
  readonly server: MemoryServer;

  constructor(server: MemoryServer) {
    this.server = server;
  }

  setOnline = (isOnline: boolean) => {
    this.isOnline = isOnline;
    this.onlineChanges.emit(isOnline);
  };

  sendRequest = async (request: RawRequest) => {
    if (!this.isOnline) throw new Error(`Network is offline: ${request.method} ${request.url}`);
    return this.server.handleRequest(request);
  };
}
