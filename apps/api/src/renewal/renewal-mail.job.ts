import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ChangeService } from '../change/change.service';
import { Clock } from '../common/clock';
import { createSignedToken } from '../common/tokens';
import { Database } from '../database/database';
import { renewalRequests } from '../database/schema';
import { JobRunner } from '../jobs/job-runner';
import { MailGateway } from '../mail/mail-gateway';
import { SETTINGS, type Settings } from '../settings/settings';
import { LINK_TOKEN_PURPOSE, loadLink } from './renewal-link';
import { buildRenewalMail } from './renewal-mail';
import { publishRenewalChange, SEND_REMINDER_JOB, SEND_REQUEST_JOB } from './request-writes';

@Injectable()
export class RenewalMailJob implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly changes: ChangeService,
    private readonly clock: Clock,
    private readonly jobs: JobRunner,
    private readonly mailGateway: MailGateway,
  ) {}

  onModuleInit(): void {
    for (const job of [SEND_REQUEST_JOB, SEND_REMINDER_JOB])
      this.jobs.registerHandler(job, ({ requestId }) => this.sendRequest(requestId));
  }

  /** Loads the link again, because it or its items may have changed while the job waited. */
  private async sendRequest(requestId: string): Promise<void> {
    const link = await loadLink(this.database.orm, requestId, this.clock.now());
    if (!link || link.request.isSent) return;
    const token = createSignedToken(this.settings.APP_SECRET, LINK_TOKEN_PURPOSE, requestId);
    const mail = buildRenewalMail(link, `${this.settings.PUBLIC_URL}/renew/${token}`);
    if (mail) await this.mailGateway.sendMail(mail);

    await this.changes.runChange(async (change) => {
      await change.tx
        .update(renewalRequests)
        .set(mail ? { isSent: true } : { revokedAt: change.timestamp })
        .where(eq(renewalRequests.id, requestId));
      await publishRenewalChange(change, link.portalId);
    });
  }
}
