import { Injectable } from '@nestjs/common';
import type { Page, PageQuery, PushToken, Session, SignedIn } from '@toeboard/contracts';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../access/caller';
import type { Change } from '../change/change';
import { generateToken, hashText } from '../common/tokens';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { sessions } from '../database/schema';
import { getSessionRoom } from '../realtime/rooms';

const SESSION_ORDER = new Keyset({ createdAt: sessions.createdAt, id: sessions.id }, 'desc');

function publishSessionEnd(change: Change, sessionId: string): void {
  change.events.push({ rooms: [getSessionRoom(sessionId)], name: 'session:ended', payload: {} });
}

@Injectable()
export class SessionService {
  constructor(private readonly database: Database) {}

  async createSession(change: Change, authId: string, deviceName?: string): Promise<SignedIn> {
    const token = generateToken();
    await change.tx.insert(sessions).values({
      authId,
      tokenHash: hashText(token),
      deviceName: deviceName || 'Unknown device',
      createdAt: change.timestamp,
      lastSeenAt: change.timestamp,
    });
    return { token };
  }

  async listSessions(caller: Caller, query: PageQuery): Promise<Page<Session>> {
    const { id, deviceName, createdAt, lastSeenAt } = sessions;
    const rows = await this.database.orm
      .select({ id, deviceName, createdAt, lastSeenAt })
      .from(sessions)
      .where(and(eq(sessions.authId, caller.authId), SESSION_ORDER.matchAfterCursor(query)))
      .orderBy(...SESSION_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(SESSION_ORDER.toPage(rows, query), (row) => ({
      ...row,
      isCurrent: row.id === caller.sessionId,
    }));
  }

  async setPushToken(change: Change, caller: Caller, { token }: PushToken): Promise<void> {
    await change.tx
      .update(sessions)
      .set({ pushToken: token })
      .where(eq(sessions.id, caller.sessionId));
  }

  /** Deletes one of the caller's sessions, and closes its sockets on every server. */
  async revokeSession(change: Change, caller: Caller, sessionId: string): Promise<void> {
    requireVisibleRow(
      await change.tx
        .delete(sessions)
        .where(and(eq(sessions.id, sessionId), eq(sessions.authId, caller.authId)))
        .returning({ id: sessions.id }),
    );
    publishSessionEnd(change, sessionId);
  }

  async revokeAllSessions(change: Change, authId: string): Promise<void> {
    const revokedSessions = await change.tx
      .delete(sessions)
      .where(eq(sessions.authId, authId))
      .returning({ id: sessions.id });
    for (const { id } of revokedSessions) publishSessionEnd(change, id);
  }
}
