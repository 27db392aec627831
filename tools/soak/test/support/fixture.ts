import path from 'node:path';
import type { DeviceStorage } from '../../src/node-device';
import type { Scenario } from '../../src/scenario';
import type { ExpectedState } from '../../src/workload';

/** Holds one archive per release, of a backup and the manifest below. */
export const FIXTURES_DIRECTORY = path.resolve(__dirname, '../../fixtures');
export const MANIFEST_FILE_NAME = 'manifest.json';

export interface FixtureManifest {
  createdAt: string;
  /** A session of the demo organization's admin. It exists only in the fixture's database. */
  adminToken: string;
  /** The ids that each list route returned to that admin. */
  idsByRoute: Record<string, string[]>;
  /** A device with unsent writes, and the state that the server has once they are sent. */
  device: { scenario: Scenario; storage: DeviceStorage; expected: ExpectedState };
}
