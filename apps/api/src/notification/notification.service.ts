import { Injectable } from '@nestjs/common';
import type { Notification } from '@toeboard/contracts';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Actor, Change } from '../change/change';
import { buildBulkInsert } from '../database/bulk-insert';
import { notifications } from '../database/schema';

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

    const inserted = await change.tx.execute<{ id: string }>(
      sql`${buildBulkInsert(notifications, rows)} on conflict do nothing returning id`,
    );
    const insertedIds = new Set(inserted.rows.map(({ id }) => id));
    for (const { deduplicationKey: _, ...notification } of rows) {
      if (!insertedIds.has(notification.id)) continue;
      change.publishEvent({ userIds: [notification.userId] }, 'notification:new', notification);
    }
  }
}
