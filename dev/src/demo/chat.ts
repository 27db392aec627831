import { buildPdf, buildUpload, type TestUser } from '@toeboard/api/testing';
import type { Channel, CreateMessage, Message, Portal } from '@toeboard/contracts';
import { backdateClock, type Demo } from './demo';

const MINUTES_PER_DAY = 24 * 60;

type MessageSender = (
  author: TestUser,
  minutesAgo: number,
  body: string,
  fields?: Partial<CreateMessage>,
) => Promise<Message>;

/** Creates the channel unless it exists. Each message is marked read for its author. */
async function createSender(
  { server, users }: Demo,
  portal: Portal,
  fields: Partial<Channel>,
): Promise<MessageSender> {
  backdateClock(server, { days: 30 });
  const route = `/portals/${portal.id}/channels`;
  const channels = await users.manager.listAll<Channel>(route);
  const { id } =
    channels.find(({ name }) => name === fields.name) ??
    (await users.manager.post<Channel>(route, fields));

  return async (author, minutesAgo, body, messageFields) => {
    backdateClock(server, { minutes: minutesAgo });
    const message = await author.post<Message>(`/channels/${id}/messages`, {
      body,
      ...messageFields,
    });
    await author.put(`/channels/${id}/read-marker`, { lastReadPosition: message.position });
    return message;
  };
}

async function seedGeneralChannel(demo: Demo): Promise<void> {
  const { admin, manager, member, client, contact } = demo.users;
  const sendMessage = await createSender(demo, demo.portals.harbor, { name: 'general' });
  await sendMessage(
    admin,
    6 * MINUTES_PER_DAY,
    'Site inductions run at 07:00 every weekday in the welfare cabin. No induction, no entry.',
  );
  await sendMessage(
    manager,
    3 * MINUTES_PER_DAY,
    'The muster point has moved to the south car park while the north quay is piled.',
  );
  const { id: parentId } = await sendMessage(
    client,
    MINUTES_PER_DAY + 90,
    `@${manager.displayName} two of our engineers would like to walk the quay next week. What do they need?`,
  );
  await sendMessage(
    manager,
    MINUTES_PER_DAY + 70,
    'Safety boots and photo ID. We supply hard hats and life jackets.',
    { parentId },
  );
  await sendMessage(client, MINUTES_PER_DAY + 55, 'Thank you, I will let them know.', { parentId });
  await sendMessage(contact, 140, 'The scaffold at bay 4 is handed over and tagged.');
  await sendMessage(
    member,
    35,
    'Concrete wagons are using the north gate today. Please walk in by the south gate.',
  );
}

async function seedSiteTeamChannel(demo: Demo): Promise<void> {
  const { admin, manager, member, advisor } = demo.users;
  const sendMessage = await createSender(demo, demo.portals.harbor, { name: 'site-team' });
  await sendMessage(
    member,
    MINUTES_PER_DAY + 20,
    'The girders for bay 4 are in the yard. The crane is booked for tomorrow.',
  );
  const { id: parentId } = await sendMessage(
    admin,
    95,
    `Wind is forecast above 38 km/h later on. @${member.displayName} can we bring the lift forward?`,
  );
  await sendMessage(member, 88, 'The crane crew can be rigged two hours early.', { parentId });
  await sendMessage(advisor, 84, 'I will take anemometer readings at the jib before each pick.', {
    parentId,
  });
  await sendMessage(admin, 80, 'Agreed. Stop the lift at 35 km/h.', { parentId });

  const content = await buildPdf(
    'Lift plan: bay 4 girders\nRevision C\nLoad 11.2 t at 18 m radius.\nStop lifting at a wind speed of 35 km/h.',
  );
  const { fileKey } = await member.post(
    '/files',
    buildUpload({ name: 'lift-plan-rev-c.pdf', content }),
  );
  await sendMessage(member, 62, 'Revised plan attached.', { attachmentKey: fileKey });
  await sendMessage(
    manager,
    18,
    `@${admin.displayName} the exclusion zone is set at bay 4. Ready for your check.`,
  );
}

async function seedOtherChannels(demo: Demo): Promise<void> {
  const { admin, manager, advisor, contact } = demo.users;
  const { harbor, audit } = demo.portals;

  const sendInternal = await createSender(demo, harbor, { name: 'internal' });
  await sendInternal(
    advisor,
    2 * MINUTES_PER_DAY + 30,
    'Second near miss with reversing plant this month. I suggest a one-way route through the yard.',
  );
  await sendInternal(
    admin,
    2 * MINUTES_PER_DAY,
    'Agreed. Draw it up and we will brief it on Monday.',
  );

  const sendScaffolding = await createSender(demo, harbor, {
    name: 'scaffolding',
    isSubcontractorVisible: true,
  });
  await sendScaffolding(
    manager,
    300,
    `@${contact.displayName} a toeboard is missing on the second lift, east side.`,
  );
  await sendScaffolding(contact, 240, 'Replaced, and the scaffold is re-inspected.');

  const sendAudit = await createSender(demo, audit, { name: 'general' });
  await sendAudit(
    advisor,
    4 * MINUTES_PER_DAY,
    "This quarter's audits cover work at height and temporary works.",
  );
}

export async function seedChat(demo: Demo): Promise<void> {
  await seedGeneralChannel(demo);
  await seedSiteTeamChannel(demo);
  await seedOtherChannels(demo);
}
