import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { RateLimitError } from '../common/errors';
import { Database } from '../database/database';
import { getSingleRow } from '../database/rows';
import { rateLimitCounters } from '../database/schema';
import { JobRunner } from '../jobs/job-runner';

export interface RateLimit {
  name: string;
  maxHits: number;
  windowMs: number;
  /** Shown to the user when the limit is exceeded. */
  message: string;
}

/** Fixed-window counters in PostgreSQL, shared by all servers and unaffected by rollbacks. */
@Injectable()
export class RateLimiter implements OnModuleInit {
  private readonly incrementQuery;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
  ) {
    const { key, hitCount, resetsAt } = rateLimitCounters;
    const isExpired = sql`${resetsAt} <= ${sql.placeholder('now')}`;
    this.incrementQuery = database.orm
      .insert(rateLimitCounters)
      .values({ key: sql.placeholder('key'), hitCount: 1, resetsAt: sql.placeholder('resetsAt') })
      .onConflictDoUpdate({
        target: key,
        set: {
          hitCount: sql`case when ${isExpired} then 1 else ${hitCount} + 1 end`,
          resetsAt: sql`case when ${isExpired} then excluded.resets_at else ${resetsAt} end`,
        },
      })
      .returning({ hitCount, resetsAt })
      .prepare('increment_rate_limit');
  }

  onModuleInit(): void {
    this.jobs.registerPeriodicHandler('rate-limit:purge', () =>
      this.database.orm
        .delete(rateLimitCounters)
        .where(lte(rateLimitCounters.resetsAt, this.clock.now().toISOString())),
    );
  }

  /** Counts one hit for `subject`, and throws `RateLimitError` once `limit.maxHits` is exceeded. */
  async recordHit(limit: RateLimit, subject: string): Promise<void> {
    const now = this.clock.now();
    const counter = getSingleRow(
      await this.incrementQuery.execute({
        key: `${limit.name}:${subject}`,
        now: now.toISOString(),
        resetsAt: new Date(now.getTime() + limit.windowMs).toISOString(),
      }),
    );
    if (counter.hitCount <= limit.maxHits) return;
    const retryAfterSeconds = Math.ceil((Date.parse(counter.resetsAt) - now.getTime()) / 1000);
    throw new RateLimitError(limit.message, retryAfterSeconds);
  }

  async resetCounter(limit: RateLimit, subject: string): Promise<void> {
    await this.database.orm
      .delete(rateLimitCounters)
      .where(eq(rateLimitCounters.key, `${limit.name}:${subject}`));
  }
}
