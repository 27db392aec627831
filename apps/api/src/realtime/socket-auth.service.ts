import { Injectable } from '@nestjs/common';
import { handshakeSchema, type Acknowledgement, type Handshake } from '@toeboard/contracts';
import { eq } from 'drizzle-orm';
import type { Socket } from 'socket.io';
import type { Caller } from '../access/caller';
import { GrantService } from '../access/grant.service';
import { toErrorBody } from '../common/error-body';
import { UnauthenticatedError } from '../common/errors';
import { hashText } from '../common/tokens';
import { Database } from '../database/database';
import { sessions } from '../database/schema';

function parseHandshake(socket: Socket): Handshake {
  const handshake = handshakeSchema.safeParse(socket.handshake.auth);
  if (!handshake.success) throw new UnauthenticatedError();
  return handshake.data;
}

@Injectable()
export class SocketAuthService {
  /** The acknowledgement of each socket's latest event. */
  private readonly lastAcknowledgements = new WeakMap<Socket, Promise<unknown>>();

  constructor(
    private readonly database: Database,
    private readonly grants: GrantService,
  ) {}

  /** Throws `UnauthenticatedError` unless the socket's session exists. */
  async loadSession(socket: Socket): Promise<Pick<Caller, 'sessionId' | 'authId'>> {
    const [session] = await this.database.orm
      .select({ sessionId: sessions.id, authId: sessions.authId })
      .from(sessions)
      .where(eq(sessions.tokenHash, hashText(parseHandshake(socket).token)));
    if (!session) throw new UnauthenticatedError();
    return session;
  }

  /** Runs `handler` after the socket's earlier events, and converts its outcome to an acknowledgement. */
  handleEvent<Data>(
    socket: Socket,
    handler: (caller: Caller) => Promise<Data>,
  ): Promise<Acknowledgement<Data>> {
    const previous = this.lastAcknowledgements.get(socket) ?? Promise.resolve();
    const acknowledgement = previous.then(async (): Promise<Acknowledgement<Data>> => {
      try {
        const { token, organizationId } = parseHandshake(socket);
        // Loaded for each event, so that a revocation applies to the next one.
        const caller = await this.grants.loadCaller(token, organizationId);
        return { ok: true, data: await handler(caller) };
      } catch (error) {
        return { ok: false, error: toErrorBody(error, 'write') };
      }
    });
    this.lastAcknowledgements.set(socket, acknowledgement);
    return acknowledgement;
  }
}
