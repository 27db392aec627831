import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ApiError, TooLargeError } from '../common/errors';
import { createWorkerPool } from '../common/worker-pool';
import type { TaskInput, TaskName, TaskOutput, TaskResult } from './sheet.worker';

/** Long enough for a user to check the columns and the preview. */
const IDLE_TIMEOUT_MS = 120_000;
const MAX_HEAP_MEGABYTES = 512;
/** An idle thread never collects its garbage, so one whose heap has grown past this is replaced. */
const MAX_IDLE_HEAP_BYTES = 72 * 2 ** 20;

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Reads and parses spreadsheets in worker threads, so that other requests stay responsive. */
@Injectable()
export class SheetPool implements OnApplicationShutdown {
  private readonly pool = createWorkerPool('sheet', {
    maxThreads: 2,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  async runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskOutput<Name>> {
    let result: TaskResult<TaskOutput<Name>>;
    try {
      result = await this.pool.run({ name, input });
    } catch (error) {
      if (!isOutOfMemory(error)) throw error;
      throw new TooLargeError('This file has too many cells. Split it into smaller files.');
    }
    if (result.heapBytes > MAX_IDLE_HEAP_BYTES) await this.pool.recycleWorkers();
    if ('output' in result) return result.output;
    const { statusCode, code, message, details } = result.error;
    throw new ApiError(statusCode, code, message, details);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
