import { Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { WebSocketGateway, WebSocketServer, type OnGatewayInit } from '@nestjs/websockets';
import type { ServerEvents } from '@toeboard/contracts';
import type { Server } from 'socket.io';

const RELAY_EVENT = 'relay';
const MAX_RELAY_BATCH_SIZE = 200;

export interface SocketEvent {
  rooms: string[];
  name: keyof ServerEvents;
  payload: unknown;
}

/**
 * The only emitter of socket events. `ChangeService` calls it after a commit.
 *
 * It emits to this server's sockets at once, and relays to the other servers in batches. The
 * adapter's own broadcast waits for PostgreSQL once per event, and falls behind concurrent writers.
 */
@WebSocketGateway()
export class Publisher implements OnGatewayInit, BeforeApplicationShutdown {
  @WebSocketServer() private readonly server!: Server;
  private readonly relayQueue: SocketEvent[] = [];
  private activeRelay: Promise<void> | undefined;

  afterInit(server: Server): void {
    server.on(RELAY_EVENT, (events: SocketEvent[], acknowledge: () => void) => {
      for (const event of events) this.emitLocally(event);
      acknowledge();
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.activeRelay;
  }

  emitEvent(event: SocketEvent): void {
    // Socket.IO treats an empty room list as every socket.
    if (event.rooms.length === 0) return;
    this.emitLocally(event);
    this.relayQueue.push(event);
    this.activeRelay ??= this.drainRelayQueue();
  }

  private emitLocally({ rooms, name, payload }: SocketEvent): void {
    this.server.local.to(rooms).emit(name, payload);
  }

  /** One batch is in flight at a time, which keeps their order. With no other server, none is sent. */
  private async drainRelayQueue(): Promise<void> {
    while (this.relayQueue.length > 0) {
      await this.server
        .serverSideEmitWithAck(RELAY_EVENT, this.relayQueue.splice(0, MAX_RELAY_BATCH_SIZE))
        .catch((error: unknown) => Logger.error(error, Publisher.name));
    }
    this.activeRelay = undefined;
  }
}
