import { createTestEnvironment, waitUntil } from '@toeboard/api/testing';
import { sumBy } from '@toeboard/shared';
import { setTimeout } from 'node:timers/promises';
import { ApiProcess } from './api-process';
import { assertFilesIntact, assertWritesStored } from './assertions';
import { FaultProxy } from './fault-proxy';
import { FAULTS, type FaultName, type FaultTargets } from './faults';
import { Random } from './random';
import { createScenario } from './scenario';
import { SimulatedDevice } from './simulated-device';
import { Workload } from './workload';

const FAULTS_PER_ROUND = 4;
const CONVERGENCE_TIMEOUT_MS = 45_000;
const CONVERGENCE_POLL_INTERVAL_MS = 250;
const SERVER_SETTINGS = { LOG_LEVEL: 'warn', FAILOVER_TIMEOUT_MS: '3000' };

interface SoakOptions {
  /** Determines the writes and the faults, but not how the processes interleave them. */
  seed: number;
  deviceCount: number;
  writeCount: number;
  roundCount: number;
  onProgress?(message: string): void;
}

interface SoakReport {
  /** Includes the uploads. */
  writeCount: number;
  uploadCount: number;
  notificationCount: number;
  lostResponseCount: number;
  faultCounts: Partial<Record<FaultName, number>>;
}

/** Picks distinct faults, those not yet in `faultCounts` first. */
function pickFaults(random: Random, faultCounts: SoakReport['faultCounts']): FaultName[] {
  const picked: FaultName[] = [];
  while (picked.length < FAULTS_PER_ROUND) {
    const candidates = (Object.keys(FAULTS) as FaultName[]).filter(
      (name) => !picked.includes(name),
    );
    const unused = candidates.filter((name) => !faultCounts[name]);
    picked.push(random.pickItem(unused.length > 0 ? unused : candidates));
  }
  return picked;
}

function countUnsentWrites({ devices, processes }: FaultTargets): number {
  for (const apiProcess of processes) if (apiProcess.isReady) apiProcess.assertRunning();
  return sumBy(devices, (device) => device.listUnsentEntries().length);
}

/** Times out only if no write at all is acknowledged. */
async function waitForUnsentCount(targets: FaultTargets, maxCount: number): Promise<void> {
  while (countUnsentWrites(targets) > maxCount) {
    const count = countUnsentWrites(targets);
    await waitUntil(`one of ${count} writes to be sent`, () => countUnsentWrites(targets) < count);
  }
}

/** Injects each fault at a random point while the queues drain. */
async function drainWithFaults(
  targets: FaultTargets,
  names: FaultName[],
  random: Random,
): Promise<void> {
  const injections = names.map(async (name, index) => {
    // One fault hits the last writes, where no later event can make up for a lost one.
    const maxCount = index === 0 ? targets.devices.length : countUnsentWrites(targets);
    const faultRandom = new Random(random.pickInteger(0, 2 ** 30));
    await waitForUnsentCount(targets, faultRandom.pickInteger(0, maxCount));
    await FAULTS[name](targets, faultRandom);
  });
  // Settles them all, so that no fault starts a process after a failed run has cleaned up.
  for (const result of await Promise.allSettled(injections)) {
    if (result.status === 'rejected') throw result.reason;
  }
  await waitForUnsentCount(targets, 0);
}

async function waitForConvergence(device: SimulatedDevice): Promise<void> {
  const deadline = performance.now() + CONVERGENCE_TIMEOUT_MS;
  while (true) {
    const staleRoutes = await device.findStaleRoutes().catch((error: unknown) => [String(error)]);
    if (staleRoutes.length === 0) return;
    if (performance.now() > deadline) {
      throw new Error(`Cached data differs from a fresh fetch: ${staleRoutes.join(', ')}`);
    }
    await setTimeout(CONVERGENCE_POLL_INTERVAL_MS);
  }
}

async function runRounds(
  targets: FaultTargets,
  workloads: Workload[],
  options: SoakOptions,
): Promise<SoakReport['faultCounts']> {
  const random = new Random(options.seed);
  const { roundCount, writeCount, deviceCount } = options;
  const faultCounts: SoakReport['faultCounts'] = {};
  for (let round = 1; round <= roundCount; round++) {
    const faultNames = pickFaults(random, faultCounts);
    for (const name of faultNames) faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    options.onProgress?.(`Round ${round} of ${roundCount}: ${faultNames.join(', ')}`);

    const targetCount = Math.ceil((writeCount * round) / roundCount / deviceCount);
    await Promise.all(workloads.map((workload) => workload.enqueueRandomWrites(targetCount)));
    await drainWithFaults(targets, faultNames, random);
    for (const device of targets.devices) await waitForConvergence(device);
  }
  return faultCounts;
}

/** Runs devices against two API processes under faults. Rejects if any invariant is violated. */
export async function runSoak(options: SoakOptions): Promise<SoakReport> {
  const resources = await createTestEnvironment();
  const environment = { ...resources.environment, ...SERVER_SETTINGS };
  const processes = [new ApiProcess(environment), new ApiProcess(environment)];
  const proxy = new FaultProxy(processes);
  const devices: SimulatedDevice[] = [];
  try {
    await proxy.start(Number(environment.PORT));
    await Promise.all(processes.map((apiProcess) => apiProcess.start()));
    const { scenario, admin, users } = await createScenario(resources, options.deviceCount);
    const workloads: Workload[] = [];
    for (const user of users) {
      const device = new SimulatedDevice(resources.url, scenario);
      devices.push(device);
      await device.start(user.token);
      workloads.push(new Workload(device, user.id, new Random(options.seed + devices.length)));
    }

    const { portalId } = scenario;
    const targets = { resources, processes, proxy, devices, admin, portalId };
    const faultCounts = await runRounds(targets, workloads, options);
    const states = workloads.map(({ expected }) => expected);
    await assertWritesStored(resources, portalId, states);
    await assertFilesIntact(resources);
    return {
      writeCount: sumBy(workloads, ({ writeCount }) => writeCount),
      uploadCount: sumBy(states, ({ files }) => files.length),
      notificationCount: sumBy(states, ({ notifications }) => notifications.length),
      lostResponseCount: proxy.lostResponseCount,
      faultCounts,
    };
  } catch (error) {
    for (const { url, recentOutput } of processes) console.error(`Log of ${url}:\n${recentOutput}`);
    throw error;
  } finally {
    for (const device of devices) device.stop();
    proxy.stop();
    await Promise.all(processes.map((apiProcess) => apiProcess.stop('SIGKILL')));
    await resources.destroyEnvironment();
  }
}
