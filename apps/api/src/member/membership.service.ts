import { Injectable } from '@nestjs/common';
import type { OrgRole, PortalRole, UpdateMember } from '@toeboard/contracts';
import { searchKey } from '@toeboard/shared';
import { and, eq, gt } from 'drizzle-orm';
import type { Actor, Change, UserChange } from '../change/change';
import { publishToPortal } from '../change/publish';
import { Hook } from '../common/hook';
import { getSingleRow } from '../database/rows';
import {
  invites,
  portalMembers,
  users,
  type IdentityRow,
  type InviteRow,
} from '../database/schema';
import { requireVisibleSubcontractor } from '../subcontractor/subcontractor-queries';

export interface AccessChange {
  userId: string;
  /** Who takes the open tasks that `userId` can no longer see. Unvalidated; defaults to the actor. */
  reassignTo?: string;
}

interface RoleAssignment {
  role: PortalRole;
  subcontractorId: string | null;
}

/** Grants and withdraws membership, for sign-in, invites and the management routes alike. */
@Injectable()
export class MembershipService {
  /** Runs inside the change, after a user was removed or given another role. */
  readonly onAccessChange = new Hook<[change: UserChange, accessChange: AccessChange]>();

  /** Returns the id of the identity's user in `orgId`, creating or restoring it. `orgRole` applies to a new user only. */
  async addUser(
    change: Change,
    identity: IdentityRow,
    orgId: string,
    orgRole: OrgRole,
  ): Promise<string> {
    const { id: authId, email, displayName } = identity;
    const profile = { email, displayName, searchName: searchKey(displayName), removedAt: null };
    const user = getSingleRow(
      await change.tx
        .insert(users)
        .values({ ...profile, authId, orgId, orgRole, createdAt: change.timestamp })
        .onConflictDoUpdate({ target: [users.authId, users.orgId], set: profile })
        .returning({ id: users.id }),
    );
    return user.id;
  }

  async acceptInvites(change: Change, identity: IdentityRow): Promise<void> {
    const waitingInvites = await change.tx
      .select()
      .from(invites)
      .where(and(eq(invites.email, identity.email), gt(invites.expiresAt, change.timestamp)))
      .orderBy(invites.sentAt, invites.id)
      .for('update');
    for (const invite of waitingInvites) {
      const userId = await this.addUser(change, identity, invite.orgId, 'member');
      const user = { id: userId, displayName: identity.displayName };
      await this.redeemInvite(change, { orgId: invite.orgId, userId }, invite, user);
    }
  }

  /** Replaces `invite` with a portal membership of `user`. */
  async redeemInvite(
    change: Change,
    actor: Actor,
    invite: InviteRow,
    user: { id: string; displayName: string },
  ): Promise<void> {
    const { orgId, portalId, role, subcontractorId } = invite;
    await change.tx.delete(invites).where(eq(invites.id, invite.id));
    await change.tx
      .insert(portalMembers)
      .values({ orgId, portalId, role, subcontractorId, userId: user.id })
      .onConflictDoNothing();

    change.recordAuditAs(actor, {
      resource: 'member',
      resourceId: user.id,
      portalId,
      label: user.displayName,
      after: { role, subcontractorId },
    });
    change.publishEvent({ userIds: [user.id] }, 'access:changed', {});
    await this.publishMemberChange(change, portalId);
  }

  /** Checks the company of a contact role, and drops it for any other role. */
  async resolveRole(
    change: UserChange,
    portalId: string,
    { role, subcontractorId }: UpdateMember,
  ): Promise<RoleAssignment> {
    if (role !== 'subcontractor' || !subcontractorId) return { role, subcontractorId: null };
    await requireVisibleSubcontractor(change, portalId, subcontractorId);
    return { role, subcontractorId };
  }

  /** Lets other features react, and tells the user's devices to purge what they may no longer see. */
  async applyAccessChange(change: UserChange, accessChange: AccessChange): Promise<void> {
    await this.onAccessChange.runHandlers(change, accessChange);
    change.publishEvent({ userIds: [accessChange.userId] }, 'access:changed', {});
  }

  /** The event carries no id, because guests may not see every member. */
  async publishMemberChange(change: Change, portalId: string): Promise<void> {
    await publishToPortal(change, { portalId }, 'member');
  }
}
