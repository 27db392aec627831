import { Logger } from '@nestjs/common';
import path from 'node:path';
import { Tinypool, type Options } from 'tinypool';
import { WORKERS_DIRECTORY } from '../paths';

const logger = new Logger('WorkerPool');

/** Creates a pool for the webpack entry `entryName`. Its workers start on first use and exit when idle. */
export function createWorkerPool(entryName: string, options: Options): Tinypool {
  const filename = path.join(WORKERS_DIRECTORY, `${entryName}.js`);
  const pool = new Tinypool({ ...options, filename, minThreads: 0 });
  // Emitted when a worker dies outside a task. Unhandled, it would end the server.
  pool.on('error', (error) => logger.error(error));
  return pool;
}
