import type { ServerEvents } from '@toeboard/contracts';
import { addWorker, createChannel, createTask, signIn, uploadDocument } from '../../support';
import type { Fixture } from '../fixture';
import { generateName, reportHazard } from '../fixture/factories';
import { SIGNED_IN, STAFF, type Group } from '../support/people';

interface EventRow {
  cause: string;
  recipients: Group;
  triggerEvent(fixture: Fixture): Promise<unknown>;
}

function postMessage({ users }: Fixture, channel: { id: string }) {
  const mentions = SIGNED_IN.map((person) => users[person].id);
  return users.manager.post(`/channels/${channel.id}/messages`, { body: 'Gate moved', mentions });
}

/** Who receives each event that the server emits. The type requires an entry for every event. */
export const EVENT_TABLE: Record<keyof ServerEvents, EventRow[]> = {
  'message:new': [
    {
      cause: 'an internal message',
      recipients: STAFF,
      triggerEvent: (fixture) => postMessage(fixture, fixture.internalChannel),
    },
    {
      cause: 'a message for clients',
      recipients: ['client', ...STAFF],
      triggerEvent: (fixture) => postMessage(fixture, fixture.clientChannel),
    },
    {
      cause: 'a message for contacts',
      recipients: ['contact', 'otherContact', ...STAFF],
      triggerEvent: (fixture) => postMessage(fixture, fixture.contactChannel),
    },
  ],
  'message:deleted': [
    {
      cause: 'deleting an internal message',
      recipients: STAFF,
      async triggerEvent(fixture) {
        const { id } = await postMessage(fixture, fixture.internalChannel);
        await fixture.users.manager.delete(`/messages/${id}`);
      },
    },
  ],
  'read:update': [
    {
      cause: 'a client reads a channel',
      recipients: ['client'],
      triggerEvent: ({ users, clientChannel }) =>
        users.client.put(`/channels/${clientChannel.id}/read-marker`, { lastReadPosition: 1 }),
    },
  ],
  'notification:new': [
    {
      cause: 'the manager mentions everyone',
      recipients: ['client', 'member', 'admin'],
      triggerEvent: (fixture) => postMessage(fixture, fixture.clientChannel),
    },
    {
      cause: 'assigning a team that spans portals',
      recipients: ['member'],
      triggerEvent: ({ users, portal, team }) =>
        createTask(users.manager, portal, { assigneeTeamId: team.id }),
    },
  ],
  changed: [
    {
      cause: 'a staff task',
      recipients: STAFF,
      triggerEvent: ({ users, portal }) => createTask(users.member, portal),
    },
    {
      cause: "a contact's upload",
      recipients: ['contact', ...STAFF],
      triggerEvent: ({ users, portal }) => uploadDocument(users.contact, portal),
    },
    {
      cause: "a client's hazard report",
      recipients: ['client', ...STAFF],
      triggerEvent: ({ users, portal }) => reportHazard(users.client, portal),
    },
    {
      cause: 'a new worker on two portals',
      recipients: ['contact', 'otherPortalMember', ...STAFF],
      triggerEvent: ({ users, subcontractor }) =>
        addWorker(users.contact, subcontractor, { name: generateName() }),
    },
  ],
  'access:changed': [
    {
      cause: 'hiding a channel from clients',
      recipients: ['client'],
      async triggerEvent({ users: { manager }, portal }) {
        const { id } = await createChannel({ manager, portal }, { isClientVisible: true });
        await manager.patch(`/channels/${id}`, { isClientVisible: false });
      },
    },
  ],
  'session:ended': [
    {
      cause: 'a sign-out on another device',
      recipients: [],
      triggerEvent: async ({ server, users }) =>
        (await signIn(server, users.member.email)).post('/auth/sign-out'),
    },
  ],
};
