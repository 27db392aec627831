import { backdateClock, type Demo } from './demo';

interface DemoThread {
  resource: 'documents' | 'tasks';
  /** The title of an item in the Harbor portal. */
  title: string;
  comments: { author: keyof Demo['users']; ageMinutes: number; body: string }[];
}

const THREADS: DemoThread[] = [
  {
    resource: 'documents',
    title: 'Site Safety Plan',
    comments: [
      {
        author: 'contact',
        ageMinutes: 1710,
        body: '@Project Manager has the muster point moved since the barrier went up?',
      },
      {
        author: 'manager',
        ageMinutes: 1635,
        body: '@Apex Office yes, it is now beside gate 2. Please brief your crew before they start.',
      },
    ],
  },
  {
    resource: 'documents',
    title: 'Crane Lift Plan',
    comments: [
      { author: 'admin', ageMinutes: 175, body: '@Site Supervisor check page 3' },
      {
        author: 'member',
        ageMinutes: 158,
        body: 'Checked. The exclusion zone matches what is taped out on the quay.',
      },
      {
        author: 'client',
        ageMinutes: 140,
        body: '@Safety Lead will berth 3 stay open during the lift?',
      },
      {
        author: 'manager',
        ageMinutes: 95,
        body: '@Client Representative it will. Only the quay road closes.',
      },
    ],
  },
  {
    resource: 'tasks',
    title: 'Replace damaged sling',
    comments: [
      { author: 'member', ageMinutes: 1490, body: 'Tagged out and locked in the rigging store.' },
      {
        author: 'advisor',
        ageMinutes: 38,
        body: '@Safety Lead the replacement has arrived with its certificate. Can you sign it into the register?',
      },
    ],
  },
];

async function findItemId(
  { users, portals }: Demo,
  { resource, title }: DemoThread,
): Promise<string> {
  const portalId = portals.harbor.id;
  const route =
    resource === 'tasks'
      ? `/tasks?portalId=${portalId}&filter=all`
      : `/portals/${portalId}/documents?q=${title}`;
  const items = await users.admin.listAll<{ id: string; title: string }>(route);
  const item = items.find((candidate) => candidate.title === title);
  if (!item) throw new Error(`GET ${route} returned no item with title "${title}"`);
  return item.id;
}

/** Adds threads with mentions, and marks notifications older than two days as read. */
export async function seedComments(demo: Demo): Promise<void> {
  const { server, users } = demo;
  for (const thread of THREADS) {
    const route = `/${thread.resource}/${await findItemId(demo, thread)}/comments`;
    for (const { author, ageMinutes, body } of thread.comments) {
      backdateClock(server, { minutes: ageMinutes });
      await users[author].post(route, { body });
    }
  }

  backdateClock(server, { days: 2 });
  for (const user of Object.values(users)) await user.post('/notifications/read-all');
}
