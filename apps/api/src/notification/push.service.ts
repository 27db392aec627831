import { Injectable } from '@nestjs/common';
import { MAX_PENDING_PUSHES, type Notification, type Page } from '@toeboard/contracts';
import { and, eq, gte } from 'drizzle-orm';
import type { Caller } from '../access/caller';
import { GrantService } from '../access/grant.service';
import { Database } from '../database/database';
import { notifications, sessions, users } from '../database/schema';
import { FeedService } from './feed.service';
import { matchDeliveryEnabled } from './notification-settings.service';

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly grants: GrantService,
    private readonly feed: FeedService,
  ) {}

  /**
   * Lists what a device may have missed: the newest unread notifications with push enabled, from
   * all of the caller's organizations, created since the session began.
   */
  async listPendingPushes({ sessionId }: Caller): Promise<Page<Notification>> {
    const memberships = await this.database.orm
      .select({ userId: users.id, signedInAt: sessions.createdAt })
      .from(sessions)
      .innerJoin(users, eq(users.authId, sessions.authId))
      .where(eq(sessions.id, sessionId));

    const items: Notification[] = [];
    for (const { userId, signedInAt } of memberships) {
      const grant = await this.grants.loadGrant(userId);
      if (!grant) continue;
      const page = await this.feed.listNotifications(
        grant,
        { filter: 'unread', limit: MAX_PENDING_PUSHES },
        and(gte(notifications.createdAt, signedInAt), matchDeliveryEnabled('push')),
      );
      items.push(...page.items);
    }
    items.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    return { items: items.slice(0, MAX_PENDING_PUSHES), nextCursor: null };
  }
}
