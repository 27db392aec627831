import { Injectable } from '@nestjs/common';
import type {
  CreateInvite,
  InvitableUser,
  Invite,
  Page,
  PageQuery,
  SearchPageQuery,
} from '@toeboard/contracts';
import { MANAGERS } from '@toeboard/shared';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchInvitableUsers, matchVisibleInvites } from '../access/member.access';
import { findViewerIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import { publishToPortal } from '../change/publish';
import { Clock } from '../common/clock';
import { ConflictError } from '../common/errors';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { inviteAddresses, invites, users, type InviteRow, type UserRow } from '../database/schema';
import { matchSearch } from '../database/sql';
import { RateLimiter, type RateLimit } from '../rate-limit/rate-limiter';
import { SEND_INVITE_JOB } from './invite-mail.job';
import { MembershipService } from './membership.service';

const INVITE_LIFETIME_MS = 30 * millisecondsInDay;
const INVITE_ORDER = new Keyset({ email: invites.email });
const USER_ORDER = new Keyset({ email: users.email });

const INVITES_PER_SENDER: RateLimit = {
  name: 'invite-sender',
  maxHits: 500,
  windowMs: millisecondsInHour,
  message: 'You can send at most 500 invites an hour. Try again later.',
};

const INVITES_PER_RECIPIENT: RateLimit = {
  name: 'invite-recipient',
  maxHits: 5,
  windowMs: millisecondsInHour,
  message: 'This person was invited 5 times in the last hour. Try again later.',
};

function enqueueInviteMail(
  change: UserChange,
  { id, portalId, invitedBy }: InviteRow,
): Promise<void> {
  return change.enqueueJob(SEND_INVITE_JOB, { inviteId: id, portalId, invitedBy });
}

/** The audit log is append-only, so it must not hold an address. See `inviteAddresses`. */
function omitEmail({ email: _email, ...invite }: InviteRow): Omit<InviteRow, 'email'> {
  return invite;
}

@Injectable()
export class InviteService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rateLimiter: RateLimiter,
    private readonly memberships: MembershipService,
  ) {}

  async listInvites(grant: Grant, portalId: string, query: PageQuery): Promise<Page<Invite>> {
    const isVisible = matchVisibleInvites(grant.restrictToPortal(portalId));
    const rows = await this.database.orm
      .select()
      .from(invites)
      .where(and(isVisible, INVITE_ORDER.matchAfterCursor(query)))
      .orderBy(...INVITE_ORDER.orderBy)
      .limit(query.limit + 1);
    return mapPage(INVITE_ORDER.toPage(rows, query), (row) => this.toInvite(row));
  }

  async listInvitableUsers(
    grant: Grant,
    portalId: string,
    query: SearchPageQuery,
  ): Promise<Page<InvitableUser>> {
    const rows = await this.database.orm
      .select({ id: users.id, displayName: users.displayName, email: users.email })
      .from(users)
      .where(
        and(
          matchInvitableUsers(grant, portalId),
          or(matchSearch(users.searchName, query.q), matchSearch(users.email, query.q)),
          USER_ORDER.matchAfterCursor(query),
        ),
      )
      .orderBy(...USER_ORDER.orderBy)
      .limit(query.limit + 1);
    return USER_ORDER.toPage(rows, query);
  }

  /** Replaces any earlier invite of the address. A user of the organization is added at once. */
  async createInvite(change: UserChange, portalId: string, input: CreateInvite): Promise<Invite> {
    const { tx, grant } = change;
    grant.requirePermission(portalId, 'member.manage');
    const assignment = await this.memberships.resolveRole(change, portalId, input);
    const existingUser = await this.findInvitableUser(change, portalId, input.email);
    const values = {
      ...assignment,
      ...(await this.prepareDelivery(change, portalId, input.email)),
    };
    const invite = getSingleRow(
      await tx
        .insert(invites)
        .values({ ...values, orgId: grant.orgId, portalId, email: input.email })
        .onConflictDoUpdate({ target: [invites.portalId, invites.email], set: values })
        .returning(),
    );
    await tx
      .insert(inviteAddresses)
      .values({ inviteId: invite.id, orgId: invite.orgId, email: invite.email })
      .onConflictDoNothing();
    await enqueueInviteMail(change, invite);

    if (existingUser) {
      await this.memberships.redeemInvite(change, grant, invite, existingUser);
      return { ...this.toInvite(invite), state: 'accepted' };
    }
    await this.completeChange(change, invite, { after: invite });
    return this.toInvite(invite);
  }

  async resendInvite(change: UserChange, inviteId: string): Promise<Invite> {
    const before = await this.lockInvite(change, inviteId);
    const delivery = await this.prepareDelivery(change, before.portalId, before.email);
    await change.tx.update(invites).set(delivery).where(eq(invites.id, inviteId));
    const after = { ...before, ...delivery };
    await enqueueInviteMail(change, after);
    await this.completeChange(change, before, { before, after });
    return this.toInvite(after);
  }

  async revokeInvite(change: UserChange, inviteId: string): Promise<void> {
    const before = await this.lockInvite(change, inviteId);
    await change.tx.delete(invites).where(eq(invites.id, inviteId));
    await this.completeChange(change, before, { before });
  }

  /** Returns the organization's user with `email`, if any. Throws 409 if that user is already in the portal. */
  private async findInvitableUser(
    { tx, grant }: UserChange,
    portalId: string,
    email: string,
  ): Promise<UserRow | undefined> {
    const [user] = await tx
      .select()
      .from(users)
      .where(and(eq(users.orgId, grant.orgId), eq(users.email, email), isNull(users.removedAt)))
      .for('share');
    if (user && (await findViewerIds(tx, portalId)).includes(user.id)) {
      const message = 'This person is already in the portal.';
      throw new ConflictError(message, 'already_member', 'email');
    }
    return user;
  }

  /** Applies the rate limits, and returns the invite's delivery columns. */
  private async prepareDelivery(
    change: UserChange,
    portalId: string,
    email: string,
  ): Promise<Pick<InviteRow, 'invitedBy' | 'sentAt' | 'expiresAt'>> {
    const invitedBy = change.grant.userId;
    await this.rateLimiter.recordHit(INVITES_PER_SENDER, invitedBy);
    await this.rateLimiter.recordHit(INVITES_PER_RECIPIENT, `${portalId}:${email}`);
    const expiresAt = new Date(change.now.getTime() + INVITE_LIFETIME_MS).toISOString();
    return { invitedBy, sentAt: change.timestamp, expiresAt };
  }

  private async lockInvite({ tx, grant }: UserChange, inviteId: string): Promise<InviteRow> {
    const invite = requireVisibleRow(
      await tx
        .select()
        .from(invites)
        .where(and(eq(invites.id, inviteId), matchVisibleInvites(grant)))
        .for('update'),
    );
    grant.requirePermission(invite.portalId, 'member.manage');
    return invite;
  }

  private async completeChange(
    change: UserChange,
    { id, portalId }: InviteRow,
    { before, after }: { before?: InviteRow; after?: InviteRow },
  ): Promise<void> {
    change.recordAudit({
      resource: 'invite',
      resourceId: id,
      portalId,
      label: '',
      before: before && omitEmail(before),
      after: after && omitEmail(after),
    });
    await publishToPortal(change, { portalId, roles: MANAGERS }, 'invite', id);
  }

  private toInvite({ orgId: _orgId, invitedBy: _invitedBy, ...invite }: InviteRow): Invite {
    const isLapsed = Date.parse(invite.expiresAt) <= this.clock.now().getTime();
    return { ...invite, state: isLapsed ? 'lapsed' : 'waiting' };
  }
}
