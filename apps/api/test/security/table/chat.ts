import type { Fixture } from '../fixture';
import { generateName } from '../fixture/factories';
import { MARKER_PREFIX } from '../support/markers';
import { MANAGERS, PORTAL_USERS, SIGNED_IN, STAFF, type Group } from '../support/people';
import { applyScope, repeatRow, targetId, targetPortal, type AccessRow } from './row';

type ChannelName = 'internalChannel' | 'clientChannel' | 'contactChannel';

function buildReply(fixture: Fixture, name: ChannelName) {
  const { messageId, attachmentKey } = fixture[name];
  return { body: 'Noted', parentId: messageId, attachmentKey, mentions: [fixture.users.member.id] };
}

/** The rows of the routes that are open to all who can see a channel. */
function buildReaderRows(name: ChannelName, allowed: Group): AccessRow[] {
  const getChannel = (fixture: Fixture) => fixture[name];
  const rows: Pick<AccessRow, 'route' | 'buildRequest' | 'isAllowedWhenArchived'>[] = [
    { route: 'GET /channels/:id', buildRequest: targetId(getChannel) },
    { route: 'GET /channels/:id/mentionable', buildRequest: targetId(getChannel) },
    { route: 'GET /channels/:id/messages', buildRequest: targetId(getChannel) },
    {
      route: 'GET /messages/:id',
      buildRequest: (fixture) => ({ params: { id: fixture[name].messageId } }),
    },
    {
      route: 'GET /files/:fileKey',
      buildRequest: (fixture) => ({ params: { fileKey: fixture[name].attachmentKey } }),
    },
    {
      route: 'POST /channels/:id/messages',
      buildRequest: (fixture) => ({
        params: { id: fixture[name].id },
        body: buildReply(fixture, name),
      }),
    },
    {
      route: 'SOCKET message:send',
      buildRequest: (fixture) => ({
        params: { channelId: fixture[name].id },
        body: buildReply(fixture, name),
      }),
    },
    {
      route: 'PUT /channels/:id/read-marker',
      isAllowedWhenArchived: true,
      buildRequest: targetId(getChannel, { lastReadPosition: 1 }),
    },
  ];
  return rows.map((row) => ({ ...row, variant: name, allowed }));
}

const MODULE_ROWS = applyScope('chat', [
  ...buildReaderRows('internalChannel', STAFF),
  ...buildReaderRows('clientChannel', ['client', ...STAFF]),
  ...buildReaderRows('contactChannel', ['contact', 'otherContact', ...STAFF]),
  { route: 'GET /portals/:id/channels', allowed: PORTAL_USERS, buildRequest: targetPortal },
  {
    route: 'GET /channels/:id/messages',
    variant: "another channel's thread",
    allowed: ['client', ...STAFF],
    buildRequest: ({ clientChannel, internalChannel }) => ({
      params: { id: clientChannel.id },
      query: { parentId: internalChannel.messageId },
    }),
  },
  {
    route: 'GET /messages',
    variant: 'in a portal',
    allowed: PORTAL_USERS,
    buildRequest: ({ portal }) => ({ query: { q: MARKER_PREFIX, portalId: portal.id } }),
  },
  {
    route: 'GET /messages',
    variant: 'in a channel',
    allowed: STAFF,
    buildRequest: ({ internalChannel }) => ({
      query: { q: MARKER_PREFIX, channelId: internalChannel.id },
    }),
  },
  {
    route: 'POST /portals/:id/channels',
    allowed: MANAGERS,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal }) => ({ params: { id: portal.id }, body: { name: generateName() } }),
  },
  {
    route: 'PATCH /channels/:id',
    allowed: MANAGERS,
    forbidden: ['client', ...STAFF],
    buildRequest: targetId(({ clientChannel }) => clientChannel, { isClientVisible: true }),
  },
  ...(['client', 'admin'] as const).map((author): AccessRow => ({
    route: 'DELETE /messages/:id',
    variant: `by ${author}`,
    allowed: [author],
    forbidden: ['client', ...STAFF],
    buildRequest: targetId(({ users, clientChannel }) =>
      users[author].post(`/channels/${clientChannel.id}/messages`, { body: 'Typo' }),
    ),
  })),
]);

export const CHAT_ROWS: AccessRow[] = [
  ...MODULE_ROWS,
  ...repeatRow(['GET /channels', 'GET /messages'], {
    allowed: SIGNED_IN,
    buildRequest: () => ({ query: { q: MARKER_PREFIX } }),
  }),
];
