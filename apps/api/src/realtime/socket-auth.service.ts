import { Injectable } from '@nestjs/common';
import { handshakeSchema, type Acknowledgement } from '@toeboard/contracts';
import type { Socket } from 'socket.io';
import type { Caller } from '../access/caller';
import { GrantService } from '../access/grant.service';
import { toErrorBody } from '../common/error-body';
import { UnauthenticatedError } from '../common/errors';

@Injectable()
export class SocketAuthService {
  /** The acknowledgement of each socket's latest event. */
  private readonly lastAcknowledgements = new WeakMap<Socket, Promise<unknown>>();

  constructor(private readonly grants: GrantService) {}

  /** Loads the socket's caller from the database, so that a revocation applies to the next event. */
  async loadCaller(socket: Socket): Promise<Caller> {
    const handshake = handshakeSchema.safeParse(socket.handshake.auth);
    if (!handshake.success) throw new UnauthenticatedError();
    return this.grants.loadCaller(handshake.data.token, handshake.data.organizationId);
  }

  /** Runs `handler` after the socket's earlier events, and converts its outcome to an acknowledgement. */
  handleEvent<Data>(
    socket: Socket,
    handler: (caller: Caller) => Promise<Data>,
  ): Promise<Acknowledgement<Data>> {
    const previous = this.lastAcknowledgements.get(socket) ?? Promise.resolve();
    const acknowledgement = previous.then(async (): Promise<Acknowledgement<Data>> => {
      try {
        return { ok: true, data: await handler(await this.loadCaller(socket)) };
      } catch (error) {
        return { ok: false, error: toErrorBody(error, 'write') };
      }
    });
    this.lastAcknowledgements.set(socket, acknowledgement);
    return acknowledgement;
  }
}
