import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { ConflictError } from '../common/errors';
import { Database } from '../database/database';
import { idempotencyReceipts } from '../database/schema';
import { JobRunner } from '../jobs/job-runner';
import type { Change } from './change';

const RETENTION_DAYS = 365;

export interface IdempotentRequest {
  /** The id of the caller's identity, or of the public link. */
  authId: string;
  key: string;
  requestHash: string;
}

@Injectable()
export class ReceiptService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerPeriodicHandler('receipt:purge', () => this.purgeReceipts());
  }

  /** Violates the primary key, and so rolls `change` back, if the key was already used. */
  async storeReceipt(change: Change, request: IdempotentRequest, response: unknown): Promise<void> {
    await change.tx
      .insert(idempotencyReceipts)
      .values({ ...request, response, createdAt: change.timestamp });
  }

  /** Throws 409 if the key was used for a different request. */
  async findReceipt(request: IdempotentRequest): Promise<{ response: unknown } | undefined> {
    const { authId, key } = idempotencyReceipts;
    const [receipt] = await this.database.orm
      .select()
      .from(idempotencyReceipts)
      .where(and(eq(authId, request.authId), eq(key, request.key)));
    if (receipt && receipt.requestHash !== request.requestHash) {
      const message = `Idempotency-Key ${request.key} was already used for a different request`;
      throw new ConflictError(message, 'idempotency_key_reused');
    }
    return receipt;
  }

  private async purgeReceipts(): Promise<void> {
    const cutoff = subDays(this.clock.now(), RETENTION_DAYS).toISOString();
    await this.database.orm
      .delete(idempotencyReceipts)
      .where(lt(idempotencyReceipts.createdAt, cutoff));
  }
}
