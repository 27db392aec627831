import {
  generateEmail,
  waitUntil,
  type TestEnvironment,
  type TestUser,
} from '@toeboard/api/testing';
import { IDEMPOTENCY_HEADER } from '@toeboard/contracts';
import { equal } from 'node:assert/strict';
import type { ApiProcess } from './api-process';
import type { FaultProxy } from './fault-proxy';
import type { Random } from './random';
import type { SimulatedDevice } from './simulated-device';

/** Everything here was started by the current run. */
export interface FaultTargets {
  resources: TestEnvironment;
  processes: readonly ApiProcess[];
  proxy: FaultProxy;
  devices: readonly SimulatedDevice[];
  admin: TestUser;
  portalId: string;
}

/** Injects a fault, and resolves once its cause is removed. */
type Fault = (targets: FaultTargets, random: Random) => Promise<unknown> | void;

async function restartProcess(
  { processes }: FaultTargets,
  random: Random,
  signal: 'SIGKILL' | 'SIGTERM',
): Promise<void> {
  const apiProcess = random.pickItem(processes.filter(({ isReady }) => isReady));
  apiProcess.assertRunning();
  const exitCode = await apiProcess.stop(signal);
  if (signal === 'SIGTERM')
    equal(exitCode, 0, `Exit code ${exitCode} after SIGTERM:\n${apiProcess.recentOutput}`);
  // A start fails if its database connections are cut. A process supervisor would repeat it too.
  await apiProcess.start().catch(() => apiProcess.start());
}

async function restartDevices({ devices }: FaultTargets, random: Random): Promise<void> {
  const restartedDevices = devices.slice(random.pickInteger(0, devices.length - 1));
  for (const device of restartedDevices) device.stop();
  await Promise.all(restartedDevices.map((device) => device.start()));
}

/** Sends an invite while the mail server is down, and waits for it to arrive afterwards. */
async function interruptMailServer({ resources, admin, portalId }: FaultTargets): Promise<void> {
  const { inbox, environment, runQuery } = resources;
  const invite = { email: generateEmail(), role: 'client' };
  await inbox.stop();
  await waitUntil('the invite to be accepted by a server', async () => {
    const response = await admin
      .request('POST', `/portals/${portalId}/invites`, invite, {
        [IDEMPOTENCY_HEADER]: invite.email,
      })
      .catch(() => null);
    return response?.status === 201;
  });
  await waitUntil('the invite mail to fail', async () => {
    const failedJobs = await runQuery(
      "SELECT 1 FROM graphile_worker.jobs WHERE task_identifier = 'invite:send' AND last_error IS NOT NULL",
    );
    return failedJobs.length > 0;
  });
  await inbox.start(Number(new URL(environment.SMTP_URL).port));
  await inbox.waitForMail(invite.email);
}

export const FAULTS = {
  'connections dropped': ({ proxy }) => proxy.dropConnections(),
  'responses lost': ({ proxy, devices }) => proxy.loseResponses(devices.length),
  'process killed': (targets, random) => restartProcess(targets, random, 'SIGKILL'),
  'process shut down': (targets, random) => restartProcess(targets, random, 'SIGTERM'),
  'database connections cut': ({ resources }) => resources.terminateConnections(),
  'mail server stopped': interruptMailServer,
  'apps restarted': restartDevices,
} satisfies Record<string, Fault>;
export type FaultName = keyof typeof FAULTS;
