import { Logger } from '@nestjs/common';
import { Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection has to prepare its statements again, so a short pause does not close one. */
const IDLE_TIMEOUT_MS = 300_000;
/** Bounds the prepared statements that accumulate on a connection. */
const MAX_LIFETIME_SECONDS = 1800;

const SESSION_OPTIONS = [
  // Stale statistics after a bulk change inflate cost estimates, and JIT compilation then takes longer than the query.
  '-c jit=off',
  // The default of 4 suits spinning disks, and makes the planner scan a whole table to join a few rows.
  '-c random_page_cost=1.1',
  // PostgreSQL frees the locks of a host that lost power after a minute, instead of two hours.
  '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3',
];

const logger = new Logger('Database');

function logConnectionError(error: Error): void {
  logger.warn(`Database connection lost: ${error.message}`);
}

/** Creates a pool of at most `size` connections that survives the loss of any of them. */
export function createPool(connectionString: string, size: number): Pool {
  const pool = new Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Lets a transaction send a statement while its previous one is still running.
    pipeline: true,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    maxLifetimeSeconds: MAX_LIFETIME_SECONDS,
    options: SESSION_OPTIONS.join(' '),
  });
  // An unhandled `error` event ends the process. The pool emits it only for idle clients.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
