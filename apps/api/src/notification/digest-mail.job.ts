import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { counted } from '@toeboard/shared';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { GrantService } from '../access/grant.service';
import type { Change } from '../change/change';
import { ChangeService } from '../change/change.service';
import { Database } from '../database/database';
import { getSingleRow } from '../database/rows';
import { notifications, organizations, users } from '../database/schema';
import { matchIds } from '../database/sql';
import { defineJob } from '../jobs/job';
import { JobRunner } from '../jobs/job-runner';
import { MailGateway } from '../mail/mail-gateway';
import { SETTINGS, type Settings } from '../settings/settings';
import { FeedService } from './feed.service';
import { matchDeliveryEnabled } from './notification-settings.service';

const DIGEST_DELAY_MINUTES = 10;
const MAX_DIGEST_ITEMS = 20;

interface DigestPayload {
  userId: string;
  digestId: string;
}

// A large run must not delay sign-in codes and invites, which have a lower `priority` value.
const SEND_DIGEST_JOB = defineJob<DigestPayload>('notification:send-digest', { priority: 10 });

/** E-mails each user the notifications that stay unread. */
@Injectable()
export class DigestMailJob implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly changes: ChangeService,
    private readonly grants: GrantService,
    private readonly jobs: JobRunner,
    private readonly mailGateway: MailGateway,
    private readonly feed: FeedService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerPeriodicHandler('notification:enqueue-digests', () =>
      this.changes.runChange((change) => this.enqueueDigests(change)),
    );
    this.jobs.registerHandler(SEND_DIGEST_JOB, (payload) => this.sendDigest(payload));
  }

  /**
   * Once a user's oldest unclaimed notification is due, claims all of them and enqueues one e-mail.
   * A user therefore gets at most one every DIGEST_DELAY_MINUTES.
   */
  private async enqueueDigests(change: Change): Promise<void> {
    const { tx } = change;
    // Serializes servers, so that two runs cannot split one user's rows into two e-mails.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${SEND_DIGEST_JOB.name}))`);

    const digestId = randomUUID();
    const dueAt = subMinutes(change.now, DIGEST_DELAY_MINUTES).toISOString();
    const isUnclaimed = and(isNull(notifications.readAt), isNull(notifications.digestId));
    const dueUsers = await tx
      .selectDistinct({ userId: notifications.userId })
      .from(notifications)
      .where(and(isUnclaimed, lte(notifications.createdAt, dueAt), matchDeliveryEnabled('email')));

    // Due rows with e-mail disabled are claimed too, so that enabling it later sends no backlog.
    const isOfDueUser = matchIds(
      notifications.userId,
      dueUsers.map(({ userId }) => userId),
    );
    await tx
      .update(notifications)
      .set({ digestId })
      .where(and(isUnclaimed, or(lte(notifications.createdAt, dueAt), isOfDueUser)));
    const payloads = dueUsers.map(({ userId }) => ({ userId, digestId }));
    await change.enqueueJobs(SEND_DIGEST_JOB, payloads);
  }

  private async sendDigest({ userId, digestId }: DigestPayload): Promise<void> {
    const grant = await this.grants.loadGrant(userId);
    if (!grant) return;
    const { items, nextCursor } = await this.feed.listNotifications(
      grant,
      { filter: 'unread', limit: MAX_DIGEST_ITEMS },
      and(eq(notifications.digestId, digestId), matchDeliveryEnabled('email')),
    );
    if (items.length === 0) return;

    const { email, organizationName } = getSingleRow(
      await this.database.orm
        .select({ email: users.email, organizationName: organizations.name })
        .from(users)
        .innerJoin(organizations, eq(organizations.id, users.orgId))
        .where(eq(users.id, userId)),
    );
    const countText = counted(items.length, 'unread notification');
    const heading = nextCursor ? `More than ${countText}` : countText;
    await this.mailGateway.sendMail({
      to: email,
      subject: `${heading} on Toeboard`,
      heading,
      paragraphs: [`Here is the latest from ${organizationName}.`],
      listItems: items.map(({ text }) => text),
      action: {
        label: 'Open notifications',
        url: `${this.settings.PUBLIC_URL}/notifications?org=${grant.orgId}`,
      },
      footnote: 'To choose which e-mails you get, open Profile, then Notification settings.',
    });
  }
}
