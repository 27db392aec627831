import { Inject, Logger } from '@nestjs/common';
import { WebSocketGateway, WebSocketServer, type OnGatewayInit } from '@nestjs/websockets';
import type { ServerEvents } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Server } from 'socket.io';
import { Heartbeat } from '../common/heartbeat';
import { SETTINGS, type Settings } from '../settings/settings';
import { RelayReceiver, type RelayBatch } from './relay-receiver';

const RELAY_EVENT = 'relay';
/** The events of this period share one NOTIFY. */
const RELAY_DELAY_MS = 5;

export interface SocketEvent {
  rooms: string[];
  name: keyof ServerEvents;
  payload: unknown;
}

type RelayedEvent = SocketEvent | { rooms: string[]; name: 'reconnect' };

/**
 * The only emitter of socket events. `ChangeService` calls it after a commit.
 *
 * It emits to this server's sockets at once, and relays to the other servers in batches. The
 * adapter's own broadcast waits for PostgreSQL once per event, and falls behind concurrent writers.
 *
 * A socket that may have missed an event has its transport closed. The app then reconnects, is
 * authenticated again and refetches.
 */
@WebSocketGateway()
export class Publisher implements OnGatewayInit {
  @WebSocketServer() private readonly server!: Server;
  private readonly logger = new Logger(Publisher.name);
  private readonly serverId = randomUUID();
  private readonly receiver: RelayReceiver<RelayedEvent>;
  private readonly relayQueue: RelayedEvent[] = [];
  private relayedCount = 0;
  private scheduledRelay: Promise<void> | undefined;
  private heartbeat?: Heartbeat;
  private isStopping = false;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    this.receiver = new RelayReceiver({
      heartbeatTimeoutMs: settings.FAILOVER_TIMEOUT_MS,
      onEvent: (event) => this.deliverLocally(event),
      // Tells a starting server this one's event index. If it has sockets by then, it closes them.
      onNewPeer: () => void this.scheduleRelay(),
      onLoss: (reason) => {
        if (this.server.sockets.sockets.size === 0) return;
        this.logger.warn(`${reason}; closing all sockets so that they refetch`);
        this.closeLocalSockets();
      },
    });
  }

  afterInit(server: Server): void {
    server.on(RELAY_EVENT, (batch: RelayBatch<RelayedEvent>) => this.receiver.receiveBatch(batch));
    this.heartbeat = new Heartbeat(this.settings, () => this.scheduleRelay());
    // The other servers can detect this one's death only once they have heard from it.
    void this.scheduleRelay();
  }

  emitEvent(event: RelayedEvent): void {
    // Socket.IO treats an empty room list as every socket.
    if (event.rooms.length === 0) return;
    this.deliverLocally(event);
    this.relayQueue.push(event);
    void this.scheduleRelay();
  }

  /** Closes the sockets that `events` address, on every server, without sending the events. */
  reconnectRecipients(events: readonly SocketEvent[]): void {
    this.emitEvent({ name: 'reconnect', rooms: events.flatMap(({ rooms }) => rooms) });
  }

  closeLocalSockets(): void {
    // After `socket.disconnect`, unlike a closed transport, the client would not reconnect.
    for (const socket of this.server.sockets.sockets.values()) socket.conn.close();
  }

  /** Relays the remaining events, and tells the other servers that none is missing. */
  async stopRelay(): Promise<void> {
    this.server.sockets.removeAllListeners(RELAY_EVENT);
    this.receiver.stop();
    await this.heartbeat?.stop();
    this.isStopping = true;
    await this.scheduleRelay();
  }

  private deliverLocally(event: RelayedEvent): void {
    if (event.name !== 'reconnect') {
      this.server.local.to(event.rooms).emit(event.name, event.payload);
      return;
    }
    const { adapter, sockets } = this.server.sockets;
    for (const room of event.rooms) {
      for (const socketId of adapter.rooms.get(room) ?? []) sockets.get(socketId)?.conn.close();
    }
  }

  /** With an empty queue, the batch is a heartbeat. */
  private scheduleRelay(): Promise<void> {
    this.scheduledRelay ??= setTimeout(RELAY_DELAY_MS).then(() => this.relayBatch());
    return this.scheduledRelay;
  }

  /** The adapter reports no outcome. Receivers detect a lost batch by the next one's index. */
  private relayBatch(): void {
    const batch: RelayBatch<RelayedEvent> = {
      serverId: this.serverId,
      firstIndex: this.relayedCount,
      events: this.relayQueue.splice(0),
      isFinal: this.isStopping,
    };
    this.relayedCount += batch.events.length;
    this.scheduledRelay = undefined;
    this.server.serverSideEmit(RELAY_EVENT, batch);
  }
}
