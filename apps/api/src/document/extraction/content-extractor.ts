import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import path from 'node:path';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import { WORKERS_DIRECTORY } from '../../paths';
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
  private readonly logger = new Logger(ContentExtractor.name);
  private readonly pool = new Tinypool({
    filename: path.join(WORKERS_DIRECTORY, 'extraction.js'),
    runtime: 'child_process',
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  /** Tasks wait here rather than in the pool, so that the wait does not count toward the timeout. */
  private readonly runExclusively = pLimit(1);

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    // Emitted when the process dies outside a task. Unhandled, it would end the server.
    this.pool.on('error', (error) => this.logger.error(error));
  }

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
