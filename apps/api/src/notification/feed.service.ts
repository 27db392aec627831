import { Injectable } from '@nestjs/common';
import {
  MAX_UNREAD_COUNT,
  type MarkAllRead,
  type Notification,
  type NotificationQuery,
  type Page,
  type UnreadCount,
} from '@toeboard/contracts';
import { and, count, eq, getTableColumns, isNull, lte, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import type { UserChange } from '../change/change';
import { Database } from '../database/database';
import { Keyset } from '../database/keyset';
import { getSingleRow } from '../database/rows';
import { notifications } from '../database/schema';
import { NotificationTargets } from './notification-targets';

const FEED_ORDER = new Keyset({ createdAt: notifications.createdAt, id: notifications.id }, 'desc');

const {
  deduplicationKey: _key,
  digestId: _digestId,
  ...notificationColumns
} = getTableColumns(notifications);

@Injectable()
export class FeedService {
  constructor(
    private readonly database: Database,
    private readonly targets: NotificationTargets,
  ) {}

  /** Lists the visible notifications, newest first. `filter` is a condition on `notifications`. */
  async listNotifications(
    grant: Grant,
    query: NotificationQuery,
    filter?: SQL,
  ): Promise<Page<Notification>> {
    const rows = await this.database.orm
      .select(notificationColumns)
      .from(notifications)
      .where(
        and(
          this.targets.matchVisible(grant),
          query.filter === 'unread' ? isNull(notifications.readAt) : undefined,
          filter,
          FEED_ORDER.matchAfterCursor(query),
        ),
      )
      .orderBy(...FEED_ORDER.orderBy)
      .limit(query.limit + 1);
    return FEED_ORDER.toPage(rows, query);
  }

  async countUnread(grant: Grant): Promise<UnreadCount> {
    const { orm } = this.database;
    const unread = orm
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(this.targets.matchVisible(grant), isNull(notifications.readAt)))
      // The ordering makes PostgreSQL scan `notifications_unread_index` instead of the table.
      .orderBy(...FEED_ORDER.orderBy)
      .limit(MAX_UNREAD_COUNT)
      .as('unread');
    return getSingleRow(await orm.select({ unreadCount: count() }).from(unread));
  }

  /** An unknown `notificationId` is ignored: it may have been deleted while the request was queued. */
  markRead(change: UserChange, notificationId: string): Promise<void> {
    return this.markMatchingRead(change, eq(notifications.id, notificationId));
  }

  markAllRead(change: UserChange, { createdUntil = change.timestamp }: MarkAllRead): Promise<void> {
    return this.markMatchingRead(change, lte(notifications.createdAt, createdUntil));
  }

  private async markMatchingRead(change: UserChange, filter: SQL): Promise<void> {
    const { userId } = change.grant;
    await change.tx
      .update(notifications)
      .set({ readAt: change.timestamp })
      .where(and(eq(notifications.userId, userId), isNull(notifications.readAt), filter));
    change.publishChanged({ userIds: [userId] }, 'notification');
  }
}
