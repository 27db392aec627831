import { LIMITS } from '@toeboard/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { createServer, parseSettings } from '../src/server';
import {
  ApiClient,
  addMember,
  addQualification,
  addSubcontractor,
  buildUpload,
  createProject,
  createQualificationType,
  sendMessage,
  signIn,
  waitUntil,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const RELAY_LISTENER = 'LISTEN "socket.io%';

const server = await setUpServer({ FAILOVER_TIMEOUT_MS: '8000' });
const secondApp = await createServer(parseSettings(server.environment), server.clock);
await secondApp.listen(0, server.environment.HOST);
afterAll(() => secondApp.close());
const secondUrl = await secondApp.getUrl();
// Before any event, because a server that missed one closes its sockets, and test sockets never reconnect.
await waitForRelayListeners();

const { admin, manager, member, portal } = await createProject(server);
const channel = await manager.post(`/portals/${portal.id}/channels`, { name: 'lifts' });
const messagesRoute = `/channels/${channel.id}/messages`;

function useSecondServer({ token, orgId }: ApiClient): ApiClient {
  return new ApiClient(secondUrl, token, orgId);
}

function waitForRelayListeners() {
  return waitUntil('both servers to listen for relayed events', async () => {
    const listeners = await server.runQuery(
      `SELECT 1 FROM pg_stat_activity
       WHERE datname = current_database() AND state = 'idle' AND query LIKE $1`,
      [RELAY_LISTENER],
    );
    return listeners.length === 2;
  });
}

describe('two servers', () => {
  it("deliver each other's large and small messages in order", async () => {
    const listener = await connectSocket(useSecondServer(member), portal.id);
    const largeBody = '安'.repeat(LIMITS.messageLength);
    const sentIds: string[] = [];
    for (let index = 0; index < 20; index++) {
      const message = await manager.post(messagesRoute, { body: index % 2 ? 'OK' : largeBody });
      sentIds.push(message.id);
    }
    await listener.waitForEvent('message:new', { id: sentIds.at(-1) });
    expect(listener.getPayloads('message:new').map(({ id }) => id)).toEqual(sentIds);
  });

  it("deliver each other's concurrent large and small messages once", async () => {
    const listener = await connectSocket(useSecondServer(member), portal.id);
    const bodies = ['1', '2', '3', '安'.repeat(LIMITS.messageLength)];
    const messages = await Promise.all(bodies.map((body) => sendMessage(manager, channel, body)));
    for (const { id } of messages) await listener.waitForEvent('message:new', { id });
    const receivedBodies = listener.getPayloads('message:new').map(({ body }) => body);
    expect(receivedBodies.sort()).toEqual(bodies);
  });

  it('close a socket whose session ends on the other', async () => {
    const session = await signIn(server, member.email);
    const listener = await connectSocket(useSecondServer(session));
    await session.post('/auth/sign-out');
    await listener.waitForEvent('session:ended');
    await expect.poll(() => listener.socket.connected).toBe(false);
  });

  it('send no message to a member who was removed on the other', async () => {
    const removed = await addMember(server, admin, portal, { role: 'member' });
    const listener = await connectSocket(useSecondServer(removed), portal.id);
    await admin.delete(`/portals/${portal.id}/members/${removed.id}`);
    await manager.post(messagesRoute, { body: 'Gate code changed' });
    await removed.post('/auth/sign-out');
    await listener.waitForEvent('session:ended');
    expect(listener.getPayloads('message:new')).toEqual([]);
  });

  it("serve each other's uploads", async () => {
    const file = { name: 'notes.txt', content: 'Keep clear' };
    const { fileKey } = await member.post('/files', buildUpload(file));
    expect(String(await useSecondServer(member).get(`/files/${fileKey}`))).toBe(file.content);
  });

  it('raise a daily warning once', async () => {
    const subcontractor = await addSubcontractor(admin, portal);
    const type = await createQualificationType(admin);
    await addQualification(admin, subcontractor, type, { expiresOn: '2090-03-01' });
    server.clock.setTime('2090-02-25T07:00:00Z');
    await server.runPeriodicJobs();
    const warnings = await server.runQuery(
      "SELECT 1 FROM notifications WHERE kind = 'expiry' AND user_id = $1",
      [manager.id],
    );
    expect(warnings).toHaveLength(1);
  });
});

describe('after the relay connection is lost', () => {
  it('a socket whose sign-out event was missed is closed', async () => {
    const session = await signIn(server, manager.email);
    const listener = await connectSocket(useSecondServer(session));
    expect(await server.terminateConnections(RELAY_LISTENER)).toBe(2);
    await session.post('/auth/sign-out');
    await expect.poll(() => listener.socket.connected).toBe(false);
  });
});
