import { Logger } from '@nestjs/common';
import { Logger as WorkerLogger } from 'graphile-worker';

const logger = new Logger('Jobs');

/** Forwards graphile-worker's errors and warnings, without the metadata that holds job payloads. */
export const workerLogger: WorkerLogger = new WorkerLogger(() => (level: string, message) => {
  if (level === 'error') logger.error(message);
  if (level === 'warning') logger.warn(message);
});
