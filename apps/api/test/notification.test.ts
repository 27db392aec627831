import { MAX_UNREAD_COUNT, type Notification } from '@toeboard/contracts';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ChangeService } from '../src/change/change.service';
import {
  NotificationService,
  type NotificationInput,
} from '../src/notification/notification.service';
import { createServer, parseSettings } from '../src/server';
import {
  addMember,
  createAdmin,
  createPortal,
  signIn,
  uploadDocument,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();
const admin = await createAdmin(server);

/** Creates a portal with a document, and a client whose feed is empty. */
async function setUpRecipient({
  author = admin,
  email,
}: { author?: TestUser; email?: string } = {}) {
  const portal = await createPortal(author);
  const [user, document] = await Promise.all([
    addMember(server, author, portal, { role: 'client', email }),
    uploadDocument(author, portal),
  ]);
  const mentionUser = (body = 'Check page 3') =>
    author.post(`/documents/${document.id}/comments`, { body, mentions: [user.id] });
  return { portal, user, document, mentionUser };
}
type Recipient = Awaited<ReturnType<typeof setUpRecipient>>;

async function getUnreadCount(user: TestUser): Promise<number> {
  return (await user.get('/notifications/unread-count')).unreadCount;
}

function disableMentions(user: TestUser, method: 'push' | 'email') {
  return user.patch('/me/notification-settings', { method, kind: 'mention', isEnabled: false });
}

async function runJobsAfter(minutes: number) {
  server.clock.advanceTime({ minutes });
  await server.runPeriodicJobs();
}

function findDigests(user: TestUser) {
  return server.inbox.findMails(user.email, /unread notification/);
}

describe('feed', () => {
  test('pages through notifications, newest first', async () => {
    const { user, mentionUser } = await setUpRecipient();
    const comments = [await mentionUser(), await mentionUser(), await mentionUser()];

    const feed = await user.listAll<Notification>('/notifications?limit=2');

    expect(feed.map(({ focus }) => focus.commentId)).toEqual(
      comments.map(({ id }) => id).reverse(),
    );
  });

  test('only its recipient can mark a notification as read', async () => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();
    const [{ id }] = await user.listAll('/notifications');

    await admin.post(`/notifications/${id}/read`);
    expect(await getUnreadCount(user)).toBe(1);

    await user.post(`/notifications/${id}/read`);
    expect(await getUnreadCount(user)).toBe(0);
  });

  test('marking all as read needs no request body', async () => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();

    await user.post('/notifications/read-all');

    expect(await user.listAll('/notifications?filter=unread')).toEqual([]);
  });

  test('marking all as read leaves items created after createdUntil', async () => {
    const { user, mentionUser } = await setUpRecipient();
    const { createdAt } = await mentionUser();
    server.clock.advanceTime({ minutes: 1 });
    await mentionUser();

    await user.post('/notifications/read-all', { createdUntil: createdAt });

    expect(await getUnreadCount(user)).toBe(1);
  });

  test.each<[string, (recipient: Recipient) => Promise<unknown>]>([
    [
      'the audience narrows',
      ({ document }) => admin.patch(`/documents/${document.id}`, { audience: 'internal' }),
    ],
    ['the document is deleted', ({ document }) => admin.delete(`/documents/${document.id}`)],
    [
      'the module is disabled',
      ({ portal }) => admin.patch(`/portals/${portal.id}`, { modules: ['tasks'] }),
    ],
    [
      'the portal is archived',
      ({ portal }) => admin.patch(`/portals/${portal.id}`, { archived: true }),
    ],
    [
      'the member is removed',
      ({ portal, user }) => admin.delete(`/portals/${portal.id}/members/${user.id}`),
    ],
  ])('the feed, count, push and e-mail omit an item after %s', async (_, revokeAccess) => {
    const recipient = await setUpRecipient();
    const { user, mentionUser } = recipient;
    await mentionUser();

    await revokeAccess(recipient);
    await runJobsAfter(10);

    expect(await user.listAll('/notifications')).toEqual([]);
    expect(await getUnreadCount(user)).toBe(0);
    expect(await user.listAll('/me/pushes')).toEqual([]);
    expect(findDigests(user)).toEqual([]);
  });
});

describe('push', () => {
  test('a push token belongs to one session', async () => {
    const { user } = await setUpRecipient();
    const otherSession = await signIn(server, user.email);

    await user.post('/me/push-token', { token: 'device-1' });

    expect((await user.get('/me')).pushToken).toBe('device-1');
    expect((await otherSession.get('/me')).pushToken).toBeNull();
  });

  test('a disabled kind reaches the feed without a push', async () => {
    const { user, mentionUser } = await setUpRecipient();
    await disableMentions(user, 'push');
    const socket = await connectSocket(user);

    await mentionUser();
    await socket.waitForEvent('changed', { resource: 'notification' });

    expect(socket.getPayloads('notification:new')).toEqual([]);
    expect(await user.listAll('/me/pushes')).toEqual([]);
    expect(await getUnreadCount(user)).toBe(1);
  });

  test("missed pushes include the caller's other organizations", async () => {
    const { user } = await setUpRecipient();
    const other = await setUpRecipient({ author: await createAdmin(server), email: user.email });

    await other.mentionUser();

    expect(await user.listAll('/me/pushes')).toMatchObject([{ orgId: other.portal.orgId }]);
  });

  test('a new session gets no pushes from before its sign-in', async () => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();

    const newSession = await signIn(server, user.email);

    expect(await newSession.listAll('/me/pushes')).toEqual([]);
  });
});

describe('e-mail digest', () => {
  test('is not sent before ten minutes', async () => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();

    await runJobsAfter(8);

    expect(findDigests(user)).toEqual([]);
  });

  test('lists everything unread in one e-mail, which is not repeated', async () => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser('Check the radius');
    await runJobsAfter(5);
    await mentionUser('Check the slings');

    await runJobsAfter(5);
    await runJobsAfter(30);

    expect(findDigests(user)).toMatchObject([
      { text: expect.stringMatching(/Check the slings\n.*Check the radius/) },
    ]);
  });

  test.each<[string, (user: TestUser) => Promise<unknown>]>([
    ['read', (user) => user.post('/notifications/read-all', {})],
    ['of a disabled kind', (user) => disableMentions(user, 'email')],
  ])('omits a notification that is %s', async (_, suppressMail) => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();
    await suppressMail(user);

    await runJobsAfter(10);

    expect(findDigests(user)).toEqual([]);
  });

  test('is sent once when two servers run the job concurrently', async () => {
    const secondServer = await createServer(parseSettings(server.environment), server.clock);
    onTestFinished(() => secondServer.close());
    await secondServer.listen(0, '127.0.0.1');
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();
    server.clock.advanceTime({ minutes: 10 });

    await server.runQuery(
      `SELECT graphile_worker.add_job('notification:enqueue-digests') FROM generate_series(1, 8)`,
    );
    await server.waitForJobs();

    expect(findDigests(user)).toHaveLength(1);
  });
});

describe('a change that creates 500 notifications for one user', () => {
  function createBulkNotifications({ portal, user, document }: Recipient) {
    const input: NotificationInput = {
      kind: 'expiry',
      portalId: portal.id,
      targetType: 'document',
      targetId: document.id,
      userIds: [user.id],
      text: 'Insurance expires today',
    };
    const actor = { orgId: portal.orgId, userId: null };
    const inputs = Array.from({ length: 500 }, () => input);
    return server.app
      .get(ChangeService)
      .runChange((change) =>
        server.app.get(NotificationService).createNotifications(change, actor, inputs),
      );
  }

  test('emits a bounded number of socket events', async () => {
    const recipient = await setUpRecipient();
    const socket = await connectSocket(recipient.user);

    await createBulkNotifications(recipient);
    await socket.waitForEvent('changed', { resource: 'notification' });

    expect(socket.getPayloads('notification:new')).toHaveLength(20);
  });

  test('caps the unread count', async () => {
    const recipient = await setUpRecipient();

    await createBulkNotifications(recipient);

    expect(await getUnreadCount(recipient.user)).toBe(MAX_UNREAD_COUNT);
  });
});

describe('retention', () => {
  const MINUTES_PER_DAY = 24 * 60;

  test.each([
    [89, 1],
    [90, 0],
  ])('%i days after a notification was read, the feed has %i', async (dayCount, expectedCount) => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();
    server.clock.advanceTime({ days: 10 });
    await user.post('/notifications/read-all');

    await runJobsAfter(dayCount * MINUTES_PER_DAY);

    expect(await user.listAll('/notifications')).toHaveLength(expectedCount);
  });

  test('an unread notification is kept', async () => {
    const { user, mentionUser } = await setUpRecipient();
    await mentionUser();

    await runJobsAfter(1000 * MINUTES_PER_DAY);

    expect(await getUnreadCount(user)).toBe(1);
  });

  test('editing a comment does not repeat a purged mention', async () => {
    const { user, mentionUser } = await setUpRecipient();
    const { id } = await mentionUser();
    await user.post('/notifications/read-all');
    await runJobsAfter(90 * MINUTES_PER_DAY);

    await admin.patch(`/comments/${id}`, { body: 'Check page 4', mentions: [user.id] });

    expect(await user.listAll('/notifications')).toEqual([]);
  });
});
