import { MailInbox } from '@toeboard/api/testing';
import { parseArgs } from 'node:util';
import { buildApi, watchApi } from './api-process';
import { exitWithChildren } from './child-processes';
import { createApiEnvironment, getLanAddress, PORTS } from './config';
import { ensureDatabase } from './database';
import { fetchWhenReady, startGateway } from './gateway';
import { startPhoneMetro, startWebMetro } from './metro';
import { seedDemoOnce } from './seed';
import { serveStartPage } from './start-page';

async function startSeededApi(
  environment: Record<string, string>,
  inbox: MailInbox,
): Promise<void> {
  await buildApi();
  await seedDemoOnce(environment, inbox);
  watchApi(environment);
  await fetchWhenReady('/health/ready');
}

async function main(): Promise<void> {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const appUrl = `http://${phone ? getLanAddress() : 'localhost'}:${PORTS.gateway}`;
  await ensureDatabase();

  const inbox = new MailInbox();
  const environment = createApiEnvironment(appUrl, await inbox.start());
  await startGateway(phone ? '0.0.0.0' : '127.0.0.1');
  console.log('Building the server and the app. The first run takes a minute or two…');
  await Promise.all([startWebMetro(), startSeededApi(environment, inbox)]);
  await serveStartPage({ url: appUrl, inbox });

  console.log(`
Toeboard is running. Open this address and pick a role:

  http://localhost:${PORTS.startPage}

That page also has the mail inbox. The app is at ${appUrl}, and the API at ${appUrl}/api/v1
`);
  if (phone) startPhoneMetro(appUrl);
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => exitWithChildren(0));

main().catch((error: Error) => {
  console.error(error.message);
  return exitWithChildren(1);
});
