import { Logger } from '@nestjs/common';
import type { Settings } from '../settings/settings';
import { unwrapQueryError } from './error-body';

/** A server can miss two consecutive heartbeats before the others consider it dead. */
const HEARTBEATS_PER_TIMEOUT = 4;

/** Runs `task` several times per FAILOVER_TIMEOUT_MS, one run at a time, and logs its failures. */
export class Heartbeat {
  private readonly interval: NodeJS.Timeout;
  private activeTask: Promise<void> | undefined;

  constructor(settings: Settings, task: () => Promise<void>) {
    this.interval = setInterval(() => {
      this.activeTask ??= task()
        .catch((error: unknown) => Logger.error(unwrapQueryError(error), Heartbeat.name))
        .finally(() => (this.activeTask = undefined));
    }, settings.FAILOVER_TIMEOUT_MS / HEARTBEATS_PER_TIMEOUT);
  }

  async waitForTask(): Promise<void> {
    await this.activeTask;
  }

  stop(): Promise<void> {
    clearInterval(this.interval);
    return this.waitForTask();
  }
}
