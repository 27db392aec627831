import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { ServerEvents } from '@toeboard/contracts';
import type { Server } from 'socket.io';

export interface SocketEvent {
  rooms: string[];
  name: keyof ServerEvents;
  payload: unknown;
}

/** The only emitter of socket events. `ChangeService` calls it after a commit. */
@WebSocketGateway()
export class Publisher {
  @WebSocketServer() private readonly server!: Server;

  emitEvent({ rooms, name, payload }: SocketEvent): void {
    // Socket.IO treats an empty room list as every socket.
    if (rooms.length === 0) return;
    this.server.to(rooms).emit(name, payload);
  }
}
