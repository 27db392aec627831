import { Injectable } from '@nestjs/common';
import type { Notification, NotificationTarget } from '@toeboard/contracts';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Actor, Change } from '../change/change';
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

type InsertedRow = Omit<Notification, 'orgId' | 'createdAt' | 'readAt'> & { isPushed: boolean };

/**
 * Inserts a row for each input and recipient. Returns the rows to push, and at least one of each
 * user's others. PostgreSQL does the fan-out, because a daily run can make 100,000 rows.
 */
async function insertNotifications(
  change: Change,
  actor: Actor,
  inputs: readonly NotificationInput[],
): Promise<InsertedRow[]> {
  const { rows } = await change.tx.execute<InsertedRow>(sql`
    with inserted as (
      insert into ${notifications}
        (org_id, created_at, user_id, portal_id, kind, target_type, target_id, focus, text, deduplication_key)
      select ${actor.orgId}, ${change.timestamp}, recipient.id, "portalId", kind, "targetType", "targetId",
        coalesce(focus, '{}'), text, "deduplicationKey"
      from json_to_recordset(${JSON.stringify(inputs)}::json) as input(
        "userIds" uuid[], "portalId" uuid, kind notification_kind, "targetType" text, "targetId" uuid,
        focus jsonb, text text, "deduplicationKey" text)
      cross join lateral (select distinct unnest("userIds")) as recipient(id)
      where recipient.id is distinct from ${actor.userId}
      on conflict do nothing
      returning *, ${matchDeliveryEnabled('push')} as is_push_enabled
    ), numbered as (
      select *, row_number() over (partition by user_id, is_push_enabled) as event_number from inserted
    )
    select id, user_id as "userId", portal_id as "portalId", kind, target_type as "targetType",
      target_id as "targetId", focus, text,
      is_push_enabled and event_number <= ${MAX_EVENTS_PER_USER} as "isPushed"
    from numbered where event_number <= ${MAX_EVENTS_PER_USER + 1}`);
  return rows;
}

@Injectable()
export class NotificationService {
  /** Stores and pushes notifications. `actor.userId` is never notified. */
  async createNotifications(
    change: Change,
    actor: Actor,
    inputs: readonly NotificationInput[],
  ): Promise<void> {
    if (inputs.every(({ userIds }) => userIds.every((id) => id === actor.userId))) return;

    const unpushed: Notification[] = [];
    for (const { isPushed, ...fields } of await insertNotifications(change, actor, inputs)) {
      const notification = {
        ...fields,
        orgId: actor.orgId,
        createdAt: change.timestamp,
        readAt: null,
      };
      if (isPushed)
        change.publishEvent({ userIds: [fields.userId] }, 'notification:new', notification);
      else unpushed.push(notification);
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

  /** Marks the `notifications` that satisfy `condition` as read, once their subject needs no more attention. */
  async markAsRead(change: Change, condition: SQL): Promise<void> {
    const rows = await change.tx
      .update(notifications)
      .set({ readAt: change.timestamp })
      .where(and(condition, isNull(notifications.readAt)))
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
