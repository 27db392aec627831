import type { Me, Portal, ServerEvents, StoredFile } from '@toeboard/contracts';
import { Emitter } from '../emitter';
import { buildMe, buildPortal, generateId } from '../factories';
import { paginateRows, requireRow } from './responses';
import { Router } from './router';

export const SERVER_URL = 'https://toeboard.example';

/** Serves sessions, portals, the home tab and files. Features add their own routes with `addRoute`. */
export class MemoryServer extends Router {
  /** The user whom `renderApp` signs in. */
  readonly me: Me;
  portals: Portal[] = [];
  readonly files: StoredFile[] = [];
  /** Users by session token. */
  readonly sessions = new Map<string, Me>();
  readonly socketEvents = new Emitter<{ name: keyof ServerEvents; payload: unknown }>();

  constructor(me: Partial<Me> = {}) {
    super();
    this.me = buildMe(me);
    this.addRoute('GET /me', (request) => request.me);
    this.addRoute('POST /auth/sign-out', ({ headers }) => {
      this.sessions.delete(String(headers.authorization).replace('Bearer ', ''));
    });
    this.addRoute('GET /portals', ({ query, me: { orgId } }) => {
      const archived = query.archived === 'true';
      const rows = this.portals.filter((row) => row.orgId === orgId && row.archived === archived);
      return paginateRows(rows, query);
    });
    this.addRoute('GET /portals/:id', ({ params }) =>
      requireRow(this.portals.find(({ id }) => id === params.id)),
    );
    this.addRoute('GET /follow-ups', ({ query }) => paginateRows([], query));
    this.addRoute('GET /home-counts', () => ({
      pendingRecords: 0,
      overdueTasks: 0,
      expiringRequirements: 0,
    }));
    this.addRoute('SOCKET /portal/join', ({ body }) => body);
    this.addRoute('POST /files', ({ file }) => {
      this.files.push(requireRow(file));
      return file;
    });
    this.addRoute('GET /files/:fileKey', ({ params }) => {
      requireRow(this.files.find(({ fileKey }) => fileKey === params.fileKey));
    });
  }

  addPortal(overrides?: Partial<Portal>) {
    const portal = buildPortal(overrides);
    this.portals.push(portal);
    return portal;
  }

  /** Returns the session token. */
  createSession(user: Me = this.me) {
    const token = generateId();
    this.sessions.set(token, user);
    return token;
  }

  /** Sends a socket event to every connected client. */
  emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
    this.socketEvents.emit({ name, payload });
  }

  protected authenticate(token: string, orgId: string | undefined) {
    const user = this.sessions.get(token);
    if (!user) return undefined;
    const membership = user.organizations.find(({ id }) => id === orgId) ?? user.organizations[0];
    const { userId = null, id = null, orgRole = null } = membership ?? {};
    return { ...user, id: userId, orgId: id, orgRole };
  }
}
