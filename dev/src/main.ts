import { MailInbox, waitUntil } from '@toeboard/api/testing';
import { parseArgs } from 'node:util';
import { buildApi, watchApi } from './api-process';
import { createApiEnvironment, getLanAddress, PORTS } from './config';
import { ensureDatabase } from './database';
import { startGateway } from './gateway';
import { startPhoneMetro, startWebMetro } from './metro';
import { seedDemoOnce } from './seed';
import { serveStartPage } from './start-page';

async function waitForUrl(url: string): Promise<void> {
  await waitUntil(`${url} to respond`, async () => (await fetch(url, { method: 'HEAD' })).ok);
}

async function main(): Promise<void> {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const appUrl = `http://${phone ? getLanAddress() : 'localhost'}:${PORTS.gateway}`;
  await ensureDatabase();

  const inbox = new MailInbox();
  const environment = createApiEnvironment(appUrl, await inbox.start());
  await startGateway(phone ? '0.0.0.0' : '127.0.0.1');
  await buildApi();
  await seedDemoOnce(environment, inbox);
  watchApi(environment);
  startWebMetro();
  await Promise.all([waitForUrl(`${appUrl}/health/ready`), waitForUrl(appUrl)]);
  await serveStartPage({ url: appUrl, inbox });

  console.log(`
Toeboard is running. Open this address and pick a role:

  http://localhost:${PORTS.startPage}

That page also has the mail inbox. The app is at ${appUrl}, and the API at ${appUrl}/api/v1
`);
  if (phone) startPhoneMetro(appUrl);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
