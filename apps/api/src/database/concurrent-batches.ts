import { DatabaseError } from 'pg';
import { unwrapQueryError } from '../common/error-body';

/** Enough for PostgreSQL to always have a statement queued while Node prepares another. */
const CONCURRENCY = 4;
/** The SQLSTATE of every statement that follows a failed one in a transaction. */
const IN_FAILED_TRANSACTION = '25P02';

function isRootCause(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return !(cause instanceof DatabaseError && cause.code === IN_FAILED_TRANSACTION);
}

/**
 * Calls `work` for several of `batches` at a time. They share a transaction, and must not share a row.
 * After a failure it starts no more calls, waits for the running ones, and throws the original error.
 */
export async function runConcurrentBatches<Batch>(
  batches: AsyncIterable<Batch> | Iterable<Batch>,
  work: (batch: Batch) => Promise<void>,
): Promise<void> {
  async function* generateBatches(): AsyncGenerator<Batch> {
    yield* batches;
  }
  const sharedBatches = generateBatches();
  const errors: unknown[] = [];
  async function consumeBatches(): Promise<void> {
    try {
      // Leaving the loop closes the generator for the other consumers too.
      for await (const batch of sharedBatches) await work(batch);
    } catch (error) {
      errors.push(error);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, consumeBatches));
  if (errors.length > 0) throw errors.find(isRootCause) ?? errors[0];
}
