import { Inject, Injectable } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool, PoolClient } from 'pg';
import { SETTINGS, type Settings } from '../settings/settings';
import { createPool } from './pool';

/** Runs queries: either `Database.orm` or a transaction. */
export type Executor = NodePgDatabase;

function createExecutor(client: Pool | PoolClient): Executor {
  return drizzle({ client, casing: 'snake_case' });
}

@Injectable()
export class Database {
  /** Runs single statements outside any transaction. */
  readonly orm: Executor;
  private readonly statementPool: Pool;
  /** Separate from `statementPool`, so that writes waiting on a lock cannot starve reads. */
  private readonly transactionPool: Pool;
  /** Each executor caches column names, so it is reused for the life of its connection. */
  private readonly executorsByClient = new WeakMap<PoolClient, Executor>();

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.statementPool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
    this.transactionPool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
    this.orm = createExecutor(this.statementPool);
  }

  /** Drizzle's own `transaction` leaks the client when BEGIN fails, and hides the error when ROLLBACK does. */
  async runTransaction<Result>(work: (tx: Executor) => Promise<Result>): Promise<Result> {
    const client = await this.transactionPool.connect();
    const tx = this.executorsByClient.get(client) ?? createExecutor(client);
    this.executorsByClient.set(client, tx);
    let rollbackError: Error | undefined;
    try {
      await client.query('BEGIN');
      const result = await work(tx);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((cause: Error) => (rollbackError = cause));
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  /** Resolves when the running statements and transactions have finished. */
  async closePools(): Promise<void> {
    await Promise.all([this.statementPool.end(), this.transactionPool.end()]);
  }
}
