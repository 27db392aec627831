import { LIMITS, type Channel, type Message } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  createChannel,
  createProject,
  getMessagesRoute,
  sendMessage,
  uploadPhoto,
  waitUntil,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

type Connection = Awaited<ReturnType<typeof connectSocket>>;

const server = await setUpServer();
const project = await createProject(server);
const { admin, portal, manager, member, client } = project;
const { contact } = await addCompanyWithContact(server, manager, portal);
const VISIBLE_TO_ALL = { isClientVisible: true, isSubcontractorVisible: true };
const publicChannel = await createChannel(project, VISIBLE_TO_ALL);

let channel: Channel;

beforeEach(async () => {
  channel = await createChannel(project);
});

function emitSend({ socket }: Connection, fields: object) {
  return socket.emitWithAck('message:send', { id: randomUUID(), channelId: channel.id, ...fields });
}

/** A write emits its events before it responds, so they all precede this acknowledgement. */
async function flushEvents(connection: Connection): Promise<void> {
  await connection.socket.emitWithAck('portal:join', { portalId: portal.id });
}

describe('message:send', () => {
  it('delivers the acknowledged message to the other members', async () => {
    const sender = await connectSocket(member, portal.id);
    const recipient = await connectSocket(manager, portal.id);
    const { data } = await emitSend(sender, { body: 'Lift at 10:00' });
    expect(await recipient.waitForEvent('message:new')).toEqual(data);
  });

  it('delivers 4,000 CJK characters whole', async () => {
    const body = '安全'.repeat(LIMITS.messageLength / 2);
    const recipient = await connectSocket(manager, portal.id);
    await emitSend(await connectSocket(member), { body });
    expect(await recipient.waitForEvent('message:new')).toMatchObject({ body });
  });

  it('keeps the order of a burst that does not wait for acknowledgements', async () => {
    const sender = await connectSocket(member);
    const recipient = await connectSocket(manager, portal.id);
    const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    await Promise.all(bodies.map((body) => emitSend(sender, { body })));
    await flushEvents(recipient);
    expect(recipient.getPayloads('message:new').map(({ body }) => body)).toEqual(bodies);
  });

  it('publishes once when REST repeats it', async () => {
    const connection = await connectSocket(member, portal.id);
    const { data } = await emitSend(connection, { body: 'Once' });
    await sendMessage(member, channel, 'Once', { id: data.id });
    await flushEvents(connection);
    expect(connection.getPayloads('message:new')).toEqual([data]);
  });

  it.each([[[]], [[null]], [['text']], [[{ channelId: 7 }]], [[{ body: {} }, 'extra']]])(
    'refuses the arguments %j and keeps the socket usable',
    async (args) => {
      const connection = await connectSocket(member);
      const reply = await connection.socket.emitWithAck('message:send', ...args);
      expect(reply).toMatchObject({ ok: false, error: { statusCode: 400 } });
      expect(await emitSend(connection, { body: 'Valid' })).toMatchObject({ ok: true });
    },
  );

  it('shares the write limit with REST', async () => {
    const author = await addMember(server, admin, portal, { role: 'member' });
    const connection = await connectSocket(author);
    await server.runQuery('UPDATE rate_limit_counters SET hit_count = $1 WHERE key = $2', [
      LIMITS.writesPerMinute - 1,
      `write:${author.me.authId}`,
    ]);
    await sendMessage(author, channel, 'Last allowed write');
    const reply = await emitSend(connection, { body: 'Over the limit' });
    expect(reply).toMatchObject({ ok: false, error: { statusCode: 429 } });
  });
});

describe.each([
  { role: 'client', guest: client, otherGuestFlag: 'isSubcontractorVisible' },
  { role: 'contact', guest: contact, otherGuestFlag: 'isClientVisible' },
])('a channel that is hidden from a $role', ({ guest, otherGuestFlag }) => {
  it('sends them no event', async () => {
    const connection = await connectSocket(guest, portal.id);
    await manager.patch(`/channels/${channel.id}`, { [otherGuestFlag]: true });
    const body = `@${guest.displayName} secret`;
    const { id } = await sendMessage(member, channel, body, { mentions: [guest.id] });
    await manager.put(`/channels/${channel.id}/read-marker`, { lastReadPosition: 1 });
    await member.delete(`/messages/${id}`);
    await flushEvents(connection);
    expect(connection.events).toEqual([]);
  });

  it('is absent from their channel lists and unread counts', async () => {
    const routes = ['/channels', `/portals/${portal.id}/channels`];
    const listsBefore = await Promise.all(routes.map((route) => guest.listAll(route)));
    await sendMessage(member, await createChannel(project), 'secret');
    expect(await Promise.all(routes.map((route) => guest.listAll(route)))).toEqual(listsBefore);
  });

  it('is absent from their search results', async () => {
    await sendMessage(member, channel, 'payroll');
    expect(await guest.listAll('/messages?q=payroll')).toEqual([]);
  });

  it('is not found when their search names it', async () => {
    await sendMessage(member, channel, 'payroll');
    const response = await guest.request('GET', `/messages?q=payroll&channelId=${channel.id}`);
    expect(response.status).toBe(404);
  });

  it('does not suggest them for a mention', async () => {
    const candidates = await member.listAll(`/channels/${channel.id}/mentionable`);
    const candidateIds = candidates.map(({ userId }) => userId);
    expect(candidateIds).toContain(manager.id);
    expect(candidateIds).not.toContain(guest.id);
  });

  it('does not notify them of a mention', async () => {
    await sendMessage(member, channel, `@${guest.displayName} secret`, { mentions: [guest.id] });
    expect(await guest.listAll('/notifications')).toEqual([]);
  });

  it('returns 404 for itself, its messages and its attachments', async () => {
    const attachmentKey = await uploadPhoto(member);
    const { id } = await sendMessage(member, channel, 'secret', { attachmentKey });
    for (const route of [
      `/channels/${channel.id}`,
      `${getMessagesRoute(channel)}?afterRevision=0`,
      `/channels/${channel.id}/mentionable`,
      `/messages/${id}`,
      `/files/${attachmentKey}`,
    ]) {
      expect((await guest.request('GET', route)).status, route).toBe(404);
    }
  });

  it('refuses their messages', async () => {
    const reply = await emitSend(await connectSocket(guest, portal.id), { body: 'Hello' });
    expect(reply).toMatchObject({ ok: false, error: { statusCode: 403 } });
  });

  it('does not let them reuse its attachment in another channel', async () => {
    const attachmentKey = await uploadPhoto(member);
    await sendMessage(member, channel, 'secret', { attachmentKey });
    const response = await guest.request('POST', getMessagesRoute(publicChannel), {
      attachmentKey,
    });
    expect(response.status).toBe(403);
  });
});

describe('an open socket receives no message', () => {
  it('after its user is removed from the portal', async () => {
    const user = await addMember(server, admin, portal, { role: 'member' });
    const connection = await connectSocket(user, portal.id);
    await manager.delete(`/portals/${portal.id}/members/${user.id}`);
    await sendMessage(manager, channel, 'secret');
    await flushEvents(connection);
    expect(connection.getPayloads('message:new')).toEqual([]);
  });

  it('after its session signs out', async () => {
    const user = await addMember(server, admin, portal, { role: 'member' });
    const connection = await connectSocket(user, portal.id);
    await user.post('/auth/sign-out');
    await sendMessage(manager, channel, 'secret');
    await waitUntil('the socket to close', () => connection.socket.disconnected);
    expect(connection.getPayloads('message:new')).toEqual([]);
  });

  it('after the channel is hidden, and is told to purge its cache', async () => {
    const sharedChannel = await createChannel(project, VISIBLE_TO_ALL);
    const connection = await connectSocket(client, portal.id);
    await manager.patch(`/channels/${sharedChannel.id}`, { isClientVisible: false });
    await sendMessage(manager, sharedChannel, 'secret');
    await flushEvents(connection);
    expect(connection.getPayloads('message:new')).toEqual([]);
    expect(connection.getPayloads('access:changed')).toHaveLength(1);
  });

  it('from a send that was waiting for the lock while the channel was hidden', async () => {
    const sharedChannel = await createChannel(project, VISIBLE_TO_ALL);
    const connection = await connectSocket(client, portal.id);
    await server.runQuery('BEGIN');
    await server.runQuery('UPDATE channels SET is_client_visible = false WHERE id = $1', [
      sharedChannel.id,
    ]);
    const send = sendMessage(manager, sharedChannel, 'secret');
    await waitUntil('the send to block on the channel row', async () => {
      const waitingLocks = await server.runQuery(
        'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      return waitingLocks.length > 0;
    });
    await server.runQuery('COMMIT');
    await send;
    await flushEvents(connection);
    expect(connection.getPayloads('message:new')).toEqual([]);
  });
});

describe('a device that was disconnected', () => {
  function fetchChanges(afterRevision: unknown): Promise<Message[]> {
    return member.listAll(`${getMessagesRoute(channel)}?afterRevision=${afterRevision}`);
  }

  it('fetches 250 messages from concurrent senders once and in order, with its clock ten minutes ahead', async () => {
    const connection = await connectSocket(member, portal.id);
    await sendMessage(manager, channel, 'Seen live');
    const { revision } = await connection.waitForEvent('message:new');
    connection.socket.close();

    server.clock.advanceTime({ minutes: -10 });
    const senders = await Promise.all([admin, manager].map((user) => connectSocket(user)));
    await Promise.all(
      senders.flatMap((sender) =>
        Array.from({ length: 125 }, () => emitSend(sender, { body: 'Missed' })),
      ),
    );
    const positions = (await fetchChanges(revision)).map(({ position }) => position);
    expect(positions).toEqual(Array.from({ length: 250 }, (_, index) => index + 2));
  });

  it('fetches the deletion of a message that it holds', async () => {
    const { id } = await sendMessage(manager, channel, 'Wrong channel');
    const { revision } = await sendMessage(manager, channel, 'Last message seen');
    const deleted = await manager.delete(`/messages/${id}`);
    expect(await fetchChanges(revision)).toEqual([deleted]);
  });
});

it('publishes a deletion without the text', async () => {
  const { id } = await sendMessage(manager, channel, 'Wrong channel');
  const connection = await connectSocket(member, portal.id);
  await manager.delete(`/messages/${id}`);
  expect(await connection.waitForEvent('message:deleted')).toMatchObject({ id, body: '' });
});

it("publishes a read marker to its user's other devices", async () => {
  await sendMessage(manager, channel, 'Hello');
  const otherDevice = await connectSocket(member, portal.id);
  const marker = await member.put(`/channels/${channel.id}/read-marker`, { lastReadPosition: 1 });
  expect(await otherDevice.waitForEvent('read:update')).toEqual(marker);
});

it('notifies a person mentioned in a thread, with the ids that open the reply', async () => {
  const connection = await connectSocket(member, portal.id);
  const { id: parentId } = await sendMessage(member, channel, 'Question');
  const fields = { parentId, mentions: [member.id] };
  const reply = await sendMessage(manager, channel, `@${member.displayName} answer`, fields);
  expect(await connection.waitForEvent('notification:new')).toMatchObject({
    kind: 'mention',
    targetType: 'message',
    targetId: reply.id,
    focus: { channelId: channel.id, parentId },
  });
});
