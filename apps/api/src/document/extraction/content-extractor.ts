import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import pLimit from 'p-limit';
import { createWorkerPool } from '../../common/worker-pool';
import { SETTINGS, type Settings } from '../../settings/settings';
import type { ExtractionResult, ExtractionTask } from './extraction-task';

const IDLE_TIMEOUT_MS = 30_000;
const MAX_HEAP_MEGABYTES = 512;

/**
 * Parses files in a child process. Unlike a thread, a process contains a crash in native code, can be
 * killed at any point, and returns all of its memory when it exits.
 */
@Injectable()
export class ContentExtractor implements OnApplicationShutdown {
  private readonly pool = createWorkerPool('extraction', {
    runtime: 'child_process',
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  /** Tasks wait here rather than in the pool, so that the wait does not count toward the timeout. */
  private readonly runExclusively = pLimit(1);

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  extractContent(filePath: string, mimeType: string): Promise<ExtractionResult> {
    const timeoutMs = this.settings.EXTRACTION_TIMEOUT_MS;
    const task: ExtractionTask = { filePath, mimeType, textTimeoutMs: timeoutMs / 2 };
    return this.runExclusively(async () => {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        return await this.pool.run(task, { signal });
      } catch (error) {
        if (signal.aborted) return { failure: `Timed out after ${timeoutMs} ms` };
        throw error;
      }
    });
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.destroy();
  }
}
