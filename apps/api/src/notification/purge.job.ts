import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { inArray, lte } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { notifications } from '../database/schema';
import { JobRunner } from '../jobs/job-runner';

const RETENTION_DAYS = 90;
/** Bounds one DELETE. The next minute's run continues a backlog. */
const BATCH_SIZE = 5000;

/** Deletes notifications RETENTION_DAYS after they were read. Unread ones are kept. */
@Injectable()
export class NotificationPurgeJob implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerPeriodicHandler('notification:purge', () => this.purgeNotifications());
  }

  private async purgeNotifications(): Promise<void> {
    const { orm } = this.database;
    const cutoff = subHours(this.clock.now(), RETENTION_DAYS * 24).toISOString();
    const expiredIds = orm
      .select({ id: notifications.id })
      .from(notifications)
      .where(lte(notifications.readAt, cutoff))
      .orderBy(notifications.readAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    await orm.delete(notifications).where(inArray(notifications.id, expiredIds));
  }
}
