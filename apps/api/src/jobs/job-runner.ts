import {
  Inject,
  Injectable,
  Logger,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import { Clock } from '../common/clock';
import { unwrapQueryError } from '../common/error-body';
import { createPool } from '../database/pool';
import { SETTINGS, type Settings } from '../settings/settings';
import { defineJob, type JobDefinition } from './job';
import { workerLogger } from './worker-logger';

const CONCURRENCY = 4;

/** Runs jobs in this process. Register handlers in `onModuleInit`; they must be idempotent. */
@Injectable()
export class JobRunner implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly periodicJobNames: string[] = [];
  private readonly pool: Pool;
  private runner?: Runner;
  private unsubscribeFromClock?: () => void;

  constructor(
    @Inject(SETTINGS) settings: Settings,
    private readonly clock: Clock,
  ) {
    this.pool = createPool(settings.DATABASE_URL, CONCURRENCY);
  }

  registerHandler<Payload>(
    job: JobDefinition<Payload>,
    handler: (payload: Payload) => Promise<unknown>,
  ): void {
    this.taskList[job.name] = async (payload): Promise<void> => {
      try {
        await handler(payload as Payload);
      } catch (error) {
        throw unwrapQueryError(error);
      }
    };
  }

  /** Runs `handler` about once a minute. It finds what is due by the `Clock`, and may overlap another run. */
  registerPeriodicHandler(name: string, handler: () => Promise<unknown>): void {
    this.registerHandler(defineJob(name), handler);
    this.periodicJobNames.push(name);
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.taskList,
      parsedCronItems: [],
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      logger: workerLogger,
    });
    this.unsubscribeFromClock = this.clock.subscribeToMinutes(() => this.enqueuePeriodicJobs());
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.unsubscribeFromClock?.();
    await this.runner?.stop();
    await this.pool.end();
  }

  private async enqueuePeriodicJobs(): Promise<void> {
    try {
      // `jobKey` merges the requests of several servers. The next minute is the retry.
      for (const name of this.periodicJobNames) {
        await this.runner?.addJob(name, {}, { jobKey: name, maxAttempts: 1 });
      }
    } catch (error) {
      this.logger.error(error);
    }
  }
}
