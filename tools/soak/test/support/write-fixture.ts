// Writes the current version's fixture. Once that version is released, its fixture never changes.
import { waitUntil, type TestServer, type TestUser } from '@toeboard/api/testing';
import { seedDemo } from '@toeboard/dev';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as tar from 'tar';
import { version } from '../../../../package.json';
import { Random } from '../../src/random';
import { createScenario } from '../../src/scenario';
import { SimulatedDevice } from '../../src/simulated-device';
import { Workload } from '../../src/workload';
import { createBackup } from './backup';
import { startBundledServer } from './bundled-server';
import { FIXTURES_DIRECTORY, MANIFEST_FILE_NAME, type FixtureManifest } from './fixture';

async function buildDeviceFixture(server: TestServer): Promise<FixtureManifest['device']> {
  const { scenario, users } = await createScenario(server, 1);
  const device = new SimulatedDevice(server.url, scenario);
  await device.start(users[0].token);
  const workload = new Workload(device, users[0].id, new Random(1));
  await workload.enqueueEachNonExpiringWrite();
  await waitUntil('the queue to drain', () => device.listUnsentEntries().length === 0);

  device.scope.offline.queue.stop();
  await workload.enqueueEachNonExpiringWrite();
  device.stop();
  return { scenario, storage: device.storage, expected: workload.expected };
}

async function listIdsByRoute(admin: TestUser, portalId: string) {
  const portalLists = ['subcontractors', 'documents', 'channels'];
  const routes = ['/portals', '/qualification-types', '/teams', '/tasks'];
  const idsByRoute: FixtureManifest['idsByRoute'] = {};
  for (const route of [...routes, ...portalLists.map((name) => `/portals/${portalId}/${name}`)]) {
    idsByRoute[route] = (await admin.listAll(route)).map(({ id }) => id).sort();
  }
  return idsByRoute;
}

async function writeFixture(): Promise<void> {
  const archivePath = path.join(FIXTURES_DIRECTORY, `${version}.tar.gz`);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'toeboard-fixture-'));
  // The demo's dates are relative to the real date.
  const server = await startBundledServer({ startTime: new Date().toISOString() });
  try {
    const { users, portals } = await seedDemo(server);
    const manifest: FixtureManifest = {
      adminToken: users.admin.token,
      idsByRoute: await listIdsByRoute(users.admin, portals.harbor.id),
      device: await buildDeviceFixture(server),
      createdAt: server.clock.now().toISOString(),
    };
    await server.waitForJobs();
    await createBackup(server.environment, outputDirectory);
    await writeFile(
      path.join(outputDirectory, MANIFEST_FILE_NAME),
      JSON.stringify(manifest, null, 2),
    );
    await mkdir(FIXTURES_DIRECTORY, { recursive: true });
    await tar.create({ file: archivePath, cwd: outputDirectory, gzip: true, portable: true }, [
      '.',
    ]);
    console.log(`Wrote ${archivePath}`);
  } finally {
    await server.stop();
    await rm(outputDirectory, { recursive: true });
  }
}

// The app's cache timers would keep the process alive for minutes.
void writeFixture().then(() => process.exit(0));
