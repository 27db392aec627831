import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import type { ApiProcess } from './api-process';

/** A round-robin TCP load balancer on loopback that injects network faults. */
export class FaultProxy {
  lostResponseCount = 0;
  private responsesToLose = 0;
  private connectionCount = 0;
  private hasLostPreviousResponse = false;
  private readonly clients = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) =>
    this.forwardConnection(client),
  );

  constructor(private readonly processes: readonly ApiProcess[]) {}

  async start(port: number): Promise<void> {
    await once(this.server.listen(port, '127.0.0.1'), 'listening');
  }

  stop(): void {
    this.server.close();
    this.dropConnections();
  }

  dropConnections(): void {
    for (const client of this.clients) client.destroy();
  }

  /** Lets `count` of the next writes reach a server, and closes their connections instead of replying. */
  loseResponses(count: number): void {
    this.responsesToLose += count;
  }

  /** Never loses two in a row: a lone write would take every loss, and back off for minutes. */
  private forwardWriteResponse(client: Socket, chunk: Buffer): void {
    const isLost = this.responsesToLose > 0 && !this.hasLostPreviousResponse;
    this.hasLostPreviousResponse = isLost;
    if (!isLost) {
      client.write(chunk);
      return;
    }
    this.responsesToLose -= 1;
    this.lostResponseCount += 1;
    client.destroy();
  }

  private forwardConnection(client: Socket): void {
    const readyProcesses = this.processes.filter(({ isReady }) => isReady);
    const target = readyProcesses[this.connectionCount++ % readyProcesses.length];
    if (!target) {
      client.destroy();
      return;
    }

    const upstream = connect({ port: target.port, host: '127.0.0.1', noDelay: true });
    let hasPendingWrite = false;
    client.on('data', (chunk: Buffer) => {
      // WebSocket frames count as writes.
      hasPendingWrite = !chunk.toString('latin1', 0, 4).startsWith('GET ');
      upstream.write(chunk);
    });
    upstream.on('data', (chunk: Buffer) => {
      if (hasPendingWrite) this.forwardWriteResponse(client, chunk);
      else client.write(chunk);
      hasPendingWrite = false;
    });

    this.clients.add(client);
    // Each error is followed by `close`.
    upstream.on('error', () => undefined).on('close', () => client.end());
    client
      .on('error', () => undefined)
      .on('close', () => {
        this.clients.delete(client);
        upstream.destroy();
      });
  }
}
