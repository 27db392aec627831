import { LIMITS, type Channel } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createChannel,
  createPortal,
  createProject,
  getMessagesRoute,
  sendMessage,
  uploadPhoto,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const project = await createProject(server);
const { admin, portal, manager, member } = project;

let channel: Channel;
let route: string;

beforeEach(async () => {
  channel = await createChannel(project);
  route = getMessagesRoute(channel);
});

describe('channels', () => {
  it('start as general for everyone and internal for staff when Chat is enabled', async () => {
    const { id } = await createPortal(admin, { modules: ['tasks'] });
    await admin.patch(`/portals/${id}`, { modules: ['chat'] });
    expect(await admin.listAll(`/portals/${id}/channels?limit=1`)).toMatchObject([
      { name: 'general', isClientVisible: true, isSubcontractorVisible: true, lastMessage: null },
      { name: 'internal', isClientVisible: false, isSubcontractorVisible: false },
    ]);
  });

  it('are hidden while Chat is disabled, and return unchanged', async () => {
    const { id } = await createPortal(admin);
    const channels = await admin.listAll(`/portals/${id}/channels`);
    await admin.patch(`/portals/${id}`, { modules: ['tasks'] });
    expect((await admin.request('GET', `/channels/${channels[0].id}`)).status).toBe(404);
    await admin.patch(`/portals/${id}`, { modules: ['chat'] });
    expect(await admin.listAll(`/portals/${id}/channels`)).toEqual(channels);
  });

  it('are staff only by default', () => {
    expect(channel).toMatchObject({ isClientVisible: false, isSubcontractorVisible: false });
  });

  it('cannot be created or edited by a member', async () => {
    const creation = await member.request('POST', `/portals/${portal.id}/channels`, { name: 'x' });
    const edit = await member.request('PATCH', `/channels/${channel.id}`, { name: 'x' });
    expect([creation.status, edit.status]).toEqual([403, 403]);
  });

  it('cannot take the name of another, whatever its case', async () => {
    const response = await manager.request('PATCH', `/channels/${channel.id}`, {
      name: '#General',
    });
    expect(response).toMatchObject({ status: 409, body: { details: [{ path: 'name' }] } });
  });

  it('refuse messages while their portal is archived', async () => {
    const { id } = await createPortal(admin);
    const [general] = await admin.listAll(`/portals/${id}/channels`);
    await admin.patch(`/portals/${id}`, { archived: true });
    const response = await admin.request('POST', getMessagesRoute(general), { body: 'Hello' });
    expect(response.status).toBe(409);
  });
});

describe('sending', () => {
  it.each([
    ['blank', ' \n '],
    ['too long', 'x'.repeat(LIMITS.messageLength + 1)],
  ])('refuses a body that is %s', async (_, body) => {
    const response = await member.request('POST', route, { body });
    expect(response).toMatchObject({ status: 400, body: { details: [{ path: 'body' }] } });
  });

  it('accepts an attachment without text', async () => {
    await sendMessage(member, channel, '', { attachmentKey: await uploadPhoto(member) });
    const [message] = await manager.listAll(route);
    expect((await manager.request('GET', `/files/${message.attachment.fileKey}`)).status).toBe(200);
  });

  it('returns the message as a later read does', async () => {
    const parent = await sendMessage(manager, channel, 'Is the gate fixed?');
    const fields = { parentId: parent.id, attachmentKey: await uploadPhoto(member) };
    const reply = await sendMessage(member, channel, `@${manager.displayName} yes`, fields);
    expect(await manager.get(`/messages/${reply.id}`)).toEqual(reply);
  });

  it('stores concurrent repeats of an id once, and leaves no gap in positions', async () => {
    const id = randomUUID();
    await Promise.all([1, 2, 3, 4].map(() => sendMessage(member, channel, 'First', { id })));
    await sendMessage(member, channel, 'Second');
    expect(await member.listAll(route)).toMatchObject([{ position: 2 }, { id, position: 1 }]);
  });

  it('deduplicates by Idempotency-Key when the message has no id', async () => {
    const headers = { 'idempotency-key': 'send-1' };
    const first = await member.request('POST', route, { body: 'Hello' }, headers);
    const repeat = await member.request('POST', route, { body: 'Hello' }, headers);
    expect(repeat).toMatchObject({ status: 201, body: first.body });
  });

  it('refuses a used id with other content', async () => {
    const { id } = await sendMessage(member, channel, 'Lift at 10:00');
    const response = await member.request('POST', route, { id, body: 'Lift at 11:00' });
    expect(response.status).toBe(409);
  });

  it('pages back from a position', async () => {
    for (const body of ['1', '2', '3', '4']) await sendMessage(member, channel, body);
    const messages = await member.listAll(`${route}?beforePosition=4&limit=2`);
    expect(messages.map(({ body }) => body)).toEqual(['3', '2', '1']);
  });
});

describe('threads', () => {
  it('count and list their replies', async () => {
    const { id: parentId } = await sendMessage(manager, channel, 'Question');
    await sendMessage(member, channel, 'Unrelated');
    for (const body of ['A', 'B']) await sendMessage(member, channel, body, { parentId });
    expect(await member.get(`/messages/${parentId}`)).toMatchObject({ replyCount: 2 });
    expect(await member.listAll(`${route}?parentId=${parentId}`)).toMatchObject([
      { body: 'B', replyNumber: 2 },
      { body: 'A', replyNumber: 1 },
    ]);
  });

  it('refuse a parent from another channel', async () => {
    const parent = await sendMessage(manager, await createChannel(project), 'Question');
    const response = await member.request('POST', route, { body: 'A', parentId: parent.id });
    expect(response.status).toBe(403);
  });

  it('refuse a message that is its own parent', async () => {
    const id = randomUUID();
    expect((await member.request('POST', route, { id, body: 'A', parentId: id })).status).toBe(403);
  });

  it('do not nest', async () => {
    const parent = await sendMessage(manager, channel, 'Question');
    const reply = await sendMessage(member, channel, 'A', { parentId: parent.id });
    const response = await member.request('POST', route, { body: 'B', parentId: reply.id });
    expect(response.status).toBe(400);
  });
});

describe('deleting', () => {
  async function findTablesContaining(text: string): Promise<string[]> {
    const rows = await server.runQuery(
      `SELECT tablename FROM pg_tables WHERE CASE WHEN schemaname IN ('public', 'graphile_worker')
       THEN query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, true, '')::text LIKE $1 END`,
      [`%${text}%`],
    );
    return rows.map(({ tablename }) => tablename);
  }

  it('leaves the text in no table', async () => {
    const buildHeaders = () => ({ 'idempotency-key': randomUUID() });
    const input = { body: `@${manager.displayName} gatecode4471`, mentions: [manager.id] };
    const { body: message } = await member.request('POST', route, input, buildHeaders());
    await manager.request('PATCH', `/channels/${channel.id}`, { name: 'gate' }, buildHeaders());
    expect(await findTablesContaining('gatecode4471')).toContain('messages');

    await member.request('DELETE', `/messages/${message.id}`, undefined, buildHeaders());
    expect(await findTablesContaining('gatecode4471')).toEqual([]);
  });

  it('removes the attachment', async () => {
    const attachmentKey = await uploadPhoto(member);
    const { id } = await sendMessage(member, channel, 'Photo', { attachmentKey });
    await member.delete(`/messages/${id}`);
    expect((await member.request('GET', `/files/${attachmentKey}`)).status).toBe(404);
  });

  it('keeps the replies', async () => {
    const parent = await sendMessage(member, channel, 'Question');
    await sendMessage(manager, channel, 'Answer', { parentId: parent.id });
    await member.delete(`/messages/${parent.id}`);
    expect(await manager.listAll(route)).toMatchObject([
      { body: 'Answer' },
      { body: '', replyCount: 1, deletedAt: expect.any(String) },
    ]);
  });

  it('is not undone by a repeat of the send', async () => {
    const { id } = await sendMessage(member, channel, 'Oops');
    const deleted = await member.delete(`/messages/${id}`);
    expect(await sendMessage(member, channel, 'Oops', { id })).toEqual(deleted);
  });

  it("is refused for another person's message", async () => {
    const { id } = await sendMessage(member, channel, 'Mine');
    expect((await admin.request('DELETE', `/messages/${id}`)).status).toBe(403);
  });

  it.each([
    { hours: 23, minutes: 59, expectedStatus: 200 },
    { hours: 24, minutes: 1, expectedStatus: 409 },
  ])('returns $expectedStatus after $hours h $minutes min', async ({ expectedStatus, ...age }) => {
    const { id } = await sendMessage(member, channel, 'Yesterday');
    server.clock.advanceTime(age);
    expect((await member.request('DELETE', `/messages/${id}`)).status).toBe(expectedStatus);
  });
});

describe('read markers', () => {
  const markRead = (lastReadPosition: number) =>
    member.put(`/channels/${channel.id}/read-marker`, { lastReadPosition });

  it('leave out read, own and deleted messages from the unread count', async () => {
    await markRead((await sendMessage(manager, channel, 'Read')).position);
    await sendMessage(member, channel, 'Own');
    await manager.delete(`/messages/${(await sendMessage(manager, channel, 'Deleted')).id}`);
    const lastMessage = await sendMessage(manager, channel, 'Unread');
    const summary = await member.get(`/channels/${channel.id}`);
    expect(summary).toMatchObject({ unreadCount: 1, lastMessage });
  });

  it('mark the mentions that they pass as read, except those in threads', async () => {
    const mentions = [member.id];
    await member.post('/notifications/read-all');
    const { id: parentId } = await sendMessage(manager, channel, 'Seen', { mentions });
    const reply = await sendMessage(manager, channel, 'In a thread', { mentions, parentId });
    const laterMessage = await sendMessage(manager, channel, 'Not seen', { mentions });
    await markRead(reply.position);
    expect(await member.listAll('/notifications?filter=unread')).toMatchObject([
      { targetId: laterMessage.id },
      { targetId: reply.id },
    ]);
  });

  it('never move back', async () => {
    for (const body of ['1', '2']) await sendMessage(manager, channel, body);
    await markRead(2);
    expect(await markRead(1)).toMatchObject({ lastReadPosition: 2 });
  });

  it('never pass the last message', async () => {
    await sendMessage(manager, channel, 'Only message');
    expect(await markRead(1000)).toMatchObject({ lastReadPosition: 1 });
  });
});

describe('search', () => {
  it('ignores case and accents, and lists the newest first', async () => {
    await sendMessage(member, channel, 'Façade inspection at noon');
    await sendMessage(member, channel, 'Unrelated');
    server.clock.advanceTime({ minutes: 1 });
    await sendMessage(member, await createChannel(project), 'FACADE done');
    const results = await manager.listAll('/messages?q=facade&limit=1');
    expect(results.map(({ body }) => body)).toEqual(['FACADE done', 'Façade inspection at noon']);
  });

  it('matches the name of an attachment', async () => {
    const attachmentKey = await uploadPhoto(member, { name: 'north-gate.jpg' });
    const { id } = await sendMessage(member, channel, '', { attachmentKey });
    const results = await manager.listAll(`/messages?q=north-gate&channelId=${channel.id}`);
    expect(results).toMatchObject([{ id, channelName: channel.name }]);
  });
});
