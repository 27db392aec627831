import {
  SubscribeMessage,
  WebSocketGateway,
  type OnGatewayConnection,
  type OnGatewayInit,
} from '@nestjs/websockets';
import { joinPortalSchema, type Acknowledgement, type JoinPortal } from '@toeboard/contracts';
import { eq } from 'drizzle-orm';
import type { Server, Socket } from 'socket.io';
import { requireGrant } from '../access/caller';
import { toErrorBody } from '../common/error-body';
import { Database } from '../database/database';
import { users } from '../database/schema';
import { getPortalRoom, getSessionRoom, getUserRoom } from './rooms';
import { SocketAuthService } from './socket-auth.service';

@WebSocketGateway()
export class RealtimeGateway implements OnGatewayInit, OnGatewayConnection {
  constructor(
    private readonly database: Database,
    private readonly socketAuth: SocketAuthService,
  ) {}

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.authenticateSocket(socket).then(
        () => next(),
        (error: unknown) => {
          const data = toErrorBody(error, 'read');
          next(Object.assign(new Error(data.message), { data }));
        },
      );
    });
  }

  async handleConnection(socket: Socket): Promise<void> {
    // The event reaches the server that holds the socket, which closes it once the event is sent.
    socket.onAnyOutgoing((name: string) => {
      if (name === 'session:ended') queueMicrotask(() => socket.disconnect(true));
    });
    // A socket receives no events during its handshake, so it may have missed `session:ended`.
    // Closing the transport makes the client reconnect, and the next handshake reports the cause.
    await this.socketAuth.loadSession(socket).catch(() => socket.conn.close());
  }

  @SubscribeMessage('portal:join')
  joinPortal(socket: Socket, payload: unknown): Promise<Acknowledgement<JoinPortal>> {
    return this.socketAuth.handleEvent(socket, async (caller) => {
      const { portalId } = joinPortalSchema.parse(payload);
      const grant = requireGrant(caller);
      grant.requirePortal(portalId);
      await socket.join([getPortalRoom(portalId, grant.userId), getUserRoom(grant.userId)]);
      return { portalId };
    });
  }

  /** Joins the user room of each of the caller's organizations, so that push works across them. */
  private async authenticateSocket(socket: Socket): Promise<void> {
    const { authId, sessionId } = await this.socketAuth.loadSession(socket);
    const ownUsers = await this.database.orm
      .select({ id: users.id })
      .from(users)
      .where(eq(users.authId, authId));
    await socket.join([getSessionRoom(sessionId), ...ownUsers.map(({ id }) => getUserRoom(id))]);
  }
}
