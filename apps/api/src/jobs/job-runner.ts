import { Inject, Injectable, Logger, type OnApplicationBootstrap } from '@nestjs/common';
import { run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { Clock } from '../common/clock';
import { unwrapQueryError } from '../common/error-body';
import { Heartbeat } from '../common/heartbeat';
import { Database } from '../database/database';
import { createPool } from '../database/pool';
import { SETTINGS, type Settings } from '../settings/settings';
import { defineJob, type JobDefinition } from './job';
import { renewJobLeases, unlockAbandonedJobs } from './job-leases';
import { workerLogger } from './worker-logger';

const CONCURRENCY = 4;

/** Runs jobs in this process. Register handlers in `onModuleInit`; they must be idempotent. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly periodicJobNames: string[] = [];
  private readonly runningJobIds = new Set<string>();
  private readonly pool: Pool;
  /** Undefined once it has stopped, which it does when it cannot record a job's outcome. */
  private runner?: Runner;
  private heartbeat?: Heartbeat;
  private isStopping = false;
  private unsubscribeFromClock?: () => void;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.pool = createPool(settings.DATABASE_URL, CONCURRENCY);
  }

  registerHandler<Payload>(
    job: JobDefinition<Payload>,
    handler: (payload: Payload) => Promise<unknown>,
  ): void {
    this.taskList[job.name] = async (payload, helpers): Promise<void> => {
      this.runningJobIds.add(helpers.job.id);
      try {
        await handler(payload as Payload);
      } catch (error) {
        throw unwrapQueryError(error);
      } finally {
        this.runningJobIds.delete(helpers.job.id);
      }
    };
  }

  /** Runs `handler` about once a minute. It finds what is due by the `Clock`, and may overlap another run. */
  registerPeriodicHandler(name: string, handler: () => Promise<unknown>): void {
    this.registerHandler(defineJob(name), handler);
    this.periodicJobNames.push(name);
  }

  /** Requests a run of the periodic job `name`, outside any transaction. */
  async enqueuePeriodicJob(name: string): Promise<void> {
    // `jobKey` merges the requests of several servers. The next minute is the retry.
    await this.runner?.addJob(name, {}, { jobKey: name, maxAttempts: 1 });
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.startRunner();
    this.heartbeat = new Heartbeat(this.settings, () => this.recoverFromFailures());
    this.unsubscribeFromClock = this.clock.subscribeToMinutes(() => this.enqueuePeriodicJobs());
  }

  /** Starts no more jobs, and resolves when the running ones have finished. */
  async drainJobs(): Promise<void> {
    this.isStopping = true;
    this.unsubscribeFromClock?.();
    // The task in progress may be starting a runner. Later ones renew the remaining leases.
    await this.heartbeat?.waitForTask();
    await this.runner?.stop();
    await this.heartbeat?.stop();
    await this.pool.end();
  }

  private async startRunner(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.taskList,
      parsedCronItems: [],
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      logger: workerLogger,
      // Without batching, a connection lost while recording an outcome is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    this.runner.events.once('stop', () => (this.runner = undefined));
  }

  private async recoverFromFailures(): Promise<void> {
    await renewJobLeases(this.database.orm, [...this.runningJobIds]);
    await unlockAbandonedJobs(this.database.orm, this.settings.FAILOVER_TIMEOUT_MS);
    if (!this.runner && !this.isStopping) await this.startRunner();
  }

  private async enqueuePeriodicJobs(): Promise<void> {
    try {
      for (const name of this.periodicJobNames) await this.enqueuePeriodicJob(name);
    } catch (error) {
      this.logger.error(error);
    }
  }
}
