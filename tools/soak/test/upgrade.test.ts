import { ApiClient, waitUntil, type TestServer } from '@toeboard/api/testing';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as tar from 'tar';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { assertFilesIntact, assertWritesStored } from '../src/assertions';
import { SimulatedDevice } from '../src/simulated-device';
import { startBundledServer } from './support/bundled-server';
import { FIXTURES_DIRECTORY, MANIFEST_FILE_NAME, type FixtureManifest } from './support/fixture';

function listMigrationHashes(server: TestServer) {
  return server.runQuery('SELECT hash FROM drizzle.__drizzle_migrations ORDER BY id');
}

describe.each(readdirSync(FIXTURES_DIRECTORY))('the data in %s', (archiveName) => {
  const fixtureDirectory = mkdtempSync(path.join(tmpdir(), 'toeboard-fixture-'));
  afterAll(() => rmSync(fixtureDirectory, { recursive: true }));
  tar.extract({
    file: path.join(FIXTURES_DIRECTORY, archiveName),
    cwd: fixtureDirectory,
    sync: true,
  });
  const manifest: FixtureManifest = JSON.parse(
    readFileSync(path.join(fixtureDirectory, MANIFEST_FILE_NAME), 'utf8'),
  );
  let server: TestServer;

  beforeAll(async () => {
    server = await startBundledServer({
      backupDirectory: fixtureDirectory,
      startTime: manifest.createdAt,
    });
    return server.stop;
  });

  it('has the same migrations applied as a new database', async () => {
    const newServer = await startBundledServer();
    onTestFinished(newServer.stop);
    expect(await listMigrationHashes(server)).toEqual(await listMigrationHashes(newServer));
  });

  it.each(Object.entries(manifest.idsByRoute))(
    'is listed by GET %s',
    async (route, expectedIds) => {
      const items = await new ApiClient(server.url, manifest.adminToken).listAll(route);
      expect(items.map(({ id }) => id).sort()).toEqual(expectedIds);
    },
  );

  it('has the content of every file', () => assertFilesIntact(server));

  it("receives every write in its device's queue", async () => {
    const { scenario, storage, expected } = manifest.device;
    const device = new SimulatedDevice(server.url, scenario, storage);
    onTestFinished(() => device.stop());
    await device.start();
    await waitUntil('the queue to drain', () => device.listUnsentEntries().length === 0);
    await assertWritesStored(server, scenario.portalId, [expected]);
  });
});
