import { Injectable } from '@nestjs/common';
import type { Notification, NotificationTarget } from '@toeboard/contracts';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Actor, Change } from '../change/change';
import { buildBulkInsert } from '../database/bulk-insert';
import { notifications } from '../database/schema';
import { matchIds } from '../database/sql';
import { matchDeliveryEnabled } from './notification-settings.service';

/** Per call. The app collapses this many into one push, and fetches the remainder. */
const MAX_EVENTS_PER_USER = 20;

export interface NotificationInput extends Pick<
  Notification,
  'portalId' | 'kind' | 'targetType' | 'targetId' | 'text'
> {
  /** Must come from `findViewerIds` for the target. */
  userIds: readonly string[];
  focus?: Notification['focus'];
  /** A user receives at most one notification with a given key. */
  deduplicationKey?: string;
}

function publishFeedChange(change: Change, rows: readonly { userId: string }[]): void {
  const userIds = [...new Set(rows.map(({ userId }) => userId))];
  change.publishChanged({ userIds }, 'notification');
}

@Injectable()
export class NotificationService {
  /** Stores and pushes notifications. `actor.userId` is never notified. */
  async createNotifications(
    change: Change,
    actor: Actor,
    inputs: readonly NotificationInput[],
  ): Promise<void> {
    const rows = inputs.flatMap(({ userIds, focus = {}, ...input }) =>
      [...new Set(userIds)]
        .filter((userId) => userId !== actor.userId)
        .map((userId) => ({
          ...input,
          id: randomUUID(),
          orgId: actor.orgId,
          userId,
          focus,
          createdAt: change.timestamp,
          readAt: null,
        })),
    );
    if (rows.length === 0) return;

    const inserted = await change.tx.execute<{ id: string; isPushEnabled: boolean }>(sql`
      ${buildBulkInsert(notifications, rows)} on conflict do nothing
      returning id, ${matchDeliveryEnabled('push')} as "isPushEnabled"`);
    const insertedById = new Map(inserted.rows.map((row) => [row.id, row]));

    const eventCounts = new Map<string, number>();
    const unpushed: Notification[] = [];
    for (const { deduplicationKey: _, ...notification } of rows) {
      const insertedRow = insertedById.get(notification.id);
      if (!insertedRow) continue;
      const eventCount = eventCounts.get(notification.userId) ?? 0;
      if (insertedRow.isPushEnabled && eventCount < MAX_EVENTS_PER_USER) {
        eventCounts.set(notification.userId, eventCount + 1);
        change.publishEvent({ userIds: [notification.userId] }, 'notification:new', notification);
      } else {
        unpushed.push(notification);
      }
    }
    publishFeedChange(change, unpushed);
  }

  /** Replaces the text of the notifications that have `deduplicationKey`, without a new push. */
  async replaceText(
    change: Change,
    {
      targetId,
      deduplicationKey,
      text,
    }: Pick<Required<NotificationInput>, 'targetId' | 'deduplicationKey' | 'text'>,
  ): Promise<void> {
    const rows = await change.tx
      .update(notifications)
      .set({ text })
      .where(
        and(
          eq(notifications.targetId, targetId),
          eq(notifications.deduplicationKey, deduplicationKey),
        ),
      )
      .returning({ userId: notifications.userId });
    publishFeedChange(change, rows);
  }

  /** Deletes every notification about `targetIds`, so that no feed or later e-mail quotes them. */
  async deleteNotifications(
    change: Change,
    targetType: NotificationTarget,
    targetIds: readonly string[],
  ): Promise<void> {
    const rows = await change.tx
      .delete(notifications)
      .where(
        and(eq(notifications.targetType, targetType), matchIds(notifications.targetId, targetIds)),
      )
      .returning({ userId: notifications.userId });
    publishFeedChange(change, rows);
  }
}
