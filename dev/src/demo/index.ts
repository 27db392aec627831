import { seedChat } from './chat';
import { seedComments } from './comment';
import type { Demo, DemoServer } from './demo';
import { seedDocuments } from './document';
import { seedGateChecks } from './gate';
import { seedInspections } from './inspection';
import { seedOrganization } from './organization';
import { seedRenewals } from './renewal';
import { seedSubcontractors } from './subcontractor';
import { seedTasks } from './task';
import { seedWorkers } from './worker';

export type { Demo };

/** In dependency order. */
const FEATURE_SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedSubcontractors,
  seedWorkers,
  seedGateChecks,
  seedRenewals,
  seedDocuments,
  seedTasks,
  seedInspections,
  seedComments,
  seedChat,
];

/** Creates the demo organization through the HTTP API. */
export async function seedDemo(server: DemoServer): Promise<Demo> {
  const demo = await seedOrganization(server);
  for (const seedFeature of FEATURE_SEEDS) {
    server.clock.resetTime();
    await seedFeature(demo);
  }
  server.clock.resetTime();
  return demo;
}
