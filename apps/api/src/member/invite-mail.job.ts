import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { PortalRole } from '@toeboard/contracts';
import { ROLE_LABELS } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database';
import {
  effectiveRoles,
  inviteAddresses,
  invites,
  organizations,
  portals,
  users,
} from '../database/schema';
import { defineJob } from '../jobs/job';
import { JobRunner } from '../jobs/job-runner';
import { MailGateway } from '../mail/mail-gateway';
import { SETTINGS, type Settings } from '../settings/settings';

interface InvitePayload {
  inviteId: string;
  portalId: string;
  invitedBy: string;
}

export const SEND_INVITE_JOB = defineJob<InvitePayload>('invite:send');

@Injectable()
export class InviteMailJob implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly jobs: JobRunner,
    private readonly mailGateway: MailGateway,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_INVITE_JOB, (payload) => this.sendInvite(payload));
  }

  private async sendInvite(payload: InvitePayload): Promise<void> {
    const [address] = await this.database.orm
      .select()
      .from(inviteAddresses)
      .where(eq(inviteAddresses.inviteId, payload.inviteId));
    if (!address) return;
    const role = await this.findCurrentRole(payload.portalId, address.email);
    const [names] = await this.database.orm
      .select({ portal: portals.name, organization: organizations.name, sender: users.displayName })
      .from(portals)
      .innerJoin(organizations, eq(organizations.id, portals.orgId))
      .innerJoin(users, eq(users.id, payload.invitedBy))
      .where(and(eq(portals.id, payload.portalId), eq(portals.archived, false)));
    if (!role || !names) return;

    const linkParams = new URLSearchParams({ org: address.orgId, email: address.email });
    await this.mailGateway.sendMail({
      to: address.email,
      subject: 'You are invited to a portal on Toeboard',
      heading: `Join ${names.portal}`,
      paragraphs: [
        `${names.sender} of ${names.organization} has invited you to ${names.portal} as a ${ROLE_LABELS[role].toLowerCase()}.`,
        `Sign in with ${address.email} to open it. You need no password.`,
      ],
      action: { label: 'Open Toeboard', url: `${this.settings.PUBLIC_URL}/?${linkParams}` },
      footnote: 'An invite lapses after 30 days.',
    });
  }

  /** Returns the role of the waiting invite or of the resulting membership; undefined once either is revoked. */
  private async findCurrentRole(portalId: string, email: string): Promise<PortalRole | undefined> {
    const { orm } = this.database;
    const membership = orm
      .select({ role: effectiveRoles.role })
      .from(effectiveRoles)
      .innerJoin(users, eq(users.id, effectiveRoles.userId))
      .where(and(eq(effectiveRoles.portalId, portalId), eq(users.email, email)));
    const [row] = await orm
      .select({ role: invites.role })
      .from(invites)
      .where(and(eq(invites.portalId, portalId), eq(invites.email, email)))
      .unionAll(membership);
    return row?.role;
  }
}
