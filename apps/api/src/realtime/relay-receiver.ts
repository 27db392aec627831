/** Batches use several connections, and large ones a table, so one can overtake another. */
const REORDER_TIMEOUT_MS = 2000;

/** Consecutive events of one server. A batch with no events is a heartbeat. */
export interface RelayBatch<Event> {
  serverId: string;
  /** The number of events that the server relayed before this batch. */
  firstIndex: number;
  events: Event[];
  /** The server is shutting down, and has no uncommitted change left. */
  isFinal: boolean;
}

interface Peer<Event> {
  nextIndex: number;
  /** The highest event count that the server has announced. */
  eventCount: number;
  bufferedEvents: Map<number, Event>;
  hasShutDown: boolean;
  reorderTimer?: NodeJS.Timeout;
  heartbeatTimer?: NodeJS.Timeout;
}

interface ReceiverOptions<Event> {
  heartbeatTimeoutMs: number;
  onEvent(event: Event): void;
  onNewPeer(): void;
  /** Called when events were, or may have been, lost. */
  onLoss(reason: string): void;
}

/** Delivers each other server's events once and in order, and detects their loss. */
export class RelayReceiver<Event> {
  private readonly peersById = new Map<string, Peer<Event>>();

  constructor(private readonly options: ReceiverOptions<Event>) {}

  receiveBatch({ serverId, firstIndex, events, isFinal }: RelayBatch<Event>): void {
    const peer = this.peersById.get(serverId) ?? this.addPeer(serverId, firstIndex);
    peer.heartbeatTimer?.refresh();
    peer.hasShutDown ||= isFinal;
    peer.eventCount = Math.max(peer.eventCount, firstIndex + events.length);
    for (const [offset, event] of events.entries()) {
      const index = firstIndex + offset;
      if (index >= peer.nextIndex) peer.bufferedEvents.set(index, event);
    }

    this.deliverConsecutiveEvents(peer);
    if (peer.nextIndex < peer.eventCount) {
      peer.reorderTimer ??= setTimeout(() => this.skipMissingEvents(peer), REORDER_TIMEOUT_MS);
    }
  }

  stop(): void {
    for (const { reorderTimer, heartbeatTimer } of this.peersById.values()) {
      clearTimeout(reorderTimer);
      clearTimeout(heartbeatTimer);
    }
  }

  private addPeer(serverId: string, firstIndex: number): Peer<Event> {
    const { heartbeatTimeoutMs, onLoss, onNewPeer } = this.options;
    const peer: Peer<Event> = {
      nextIndex: firstIndex,
      eventCount: firstIndex,
      bufferedEvents: new Map(),
      hasShutDown: false,
    };
    peer.heartbeatTimer = setTimeout(() => {
      this.peersById.delete(serverId);
      // A killed server may have committed changes whose events it never relayed.
      if (!peer.hasShutDown) onLoss(`A server sent no heartbeat for ${heartbeatTimeoutMs} ms`);
    }, heartbeatTimeoutMs);
    this.peersById.set(serverId, peer);
    onNewPeer();
    if (firstIndex > 0) onLoss(`A server was first heard at event index ${firstIndex}`);
    return peer;
  }

  private deliverConsecutiveEvents(peer: Peer<Event>): void {
    while (true) {
      const event = peer.bufferedEvents.get(peer.nextIndex);
      if (event === undefined) return;
      peer.bufferedEvents.delete(peer.nextIndex);
      peer.nextIndex += 1;
      clearTimeout(peer.reorderTimer);
      peer.reorderTimer = undefined;
      this.options.onEvent(event);
    }
  }

  private skipMissingEvents(peer: Peer<Event>): void {
    const missingCount = peer.eventCount - peer.nextIndex - peer.bufferedEvents.size;
    peer.nextIndex = peer.eventCount;
    peer.bufferedEvents.clear();
    peer.reorderTimer = undefined;
    this.options.onLoss(`${missingCount} events of another server were not received`);
  }
}
