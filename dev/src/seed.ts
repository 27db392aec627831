import { signIn, TestClock, type MailInbox } from '@toeboard/api/testing';
import type { Me } from '@toeboard/contracts';
import { seedDemo } from './demo';
import { DEMO_LOGINS } from './demo/logins';

/** Migrates the database, and seeds the demo unless its admin already has an organization. */
export async function seedDemoOnce(
  environment: Record<string, string>,
  inbox: MailInbox,
): Promise<void> {
  // Imported here, because the bundle does not exist before `buildApi`.
  const { createServer, parseSettings } = await import('@toeboard/api');
  const clock = new TestClock();
  const app = await createServer(parseSettings(environment), clock);
  await app.listen(0, '127.0.0.1');
  const server = { url: await app.getUrl(), inbox, clock };

  try {
    const session = await signIn(server, DEMO_LOGINS.admin.email);
    const { organizations } = await session.get<Me>('/me');
    await session.post('/auth/sign-out');
    if (organizations.length > 0) return;
    console.log('Creating the demo organization…');
    await seedDemo(server);
  } finally {
    await app.close();
    inbox.mails.length = 0;
  }
}
