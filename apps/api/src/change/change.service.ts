import { Injectable } from '@nestjs/common';
import { LIMITS } from '@toeboard/contracts';
import { millisecondsInMinute } from 'date-fns/constants';
import type { Caller } from '../access/caller';
import type { Grant } from '../access/grant';
import { Clock } from '../common/clock';
import { Database, type Executor } from '../database/database';
import { RateLimiter, type RateLimit } from '../rate-limit/rate-limiter';
import { Publisher, type SocketEvent } from '../realtime/publisher';
import { Change, UserChange } from './change';

const WRITE_LIMIT: RateLimit = {
  name: 'write',
  maxHits: LIMITS.writesPerMinute,
  windowMs: millisecondsInMinute,
  message: `You can make at most ${LIMITS.writesPerMinute} changes a minute. Try again shortly.`,
};

/** Opens changes. Authenticated HTTP writes get theirs from `ChangeInterceptor`. */
@Injectable()
export class ChangeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly publisher: Publisher,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Counts one write against the limit that HTTP and Socket.IO share. */
  enforceWriteLimit({ authId }: Caller): Promise<void> {
    return this.rateLimiter.recordHit(WRITE_LIMIT, authId);
  }

  runChange<Result>(work: (change: Change) => Promise<Result>): Promise<Result> {
    return this.commitAndPublish((tx) => new Change(tx, this.clock.now()), work);
  }

  runUserChange<Result>(
    grant: Grant,
    work: (change: UserChange) => Promise<Result>,
  ): Promise<Result> {
    return this.commitAndPublish((tx) => new UserChange(tx, this.clock.now(), grant), work);
  }

  private async commitAndPublish<Kind extends Change, Result>(
    createChange: (tx: Executor) => Kind,
    work: (change: Kind) => Promise<Result>,
  ): Promise<Result> {
    let events: readonly SocketEvent[] = [];
    const runWork = async (tx: Executor): Promise<Result> => {
      const change = createChange(tx);
      try {
        const result = await work(change);
        await change.flushAuditEntries();
        events = change.events;
        return result;
      } catch (error) {
        // A failed COMMIT does not reach this block: it may have succeeded, so nothing is undone.
        await Promise.allSettled(change.rollbackHandlers.map((handler) => handler()));
        throw error;
      }
    };

    try {
      const result = await this.database.runTransaction(runWork);
      events.forEach((event) => this.publisher.emitEvent(event));
      return result;
    } catch (error) {
      // `events` is empty unless COMMIT itself failed, which leaves the outcome unknown.
      this.publisher.reconnectRecipients(events);
      throw error;
    }
  }
}
