import { Injectable } from '@nestjs/common';
import type {
  HandOverQuery,
  MemberCount,
  Page,
  PortalMember,
  PortalRole,
  SearchPageQuery,
  UpdateMember,
} from '@toeboard/contracts';
import { isStaff } from '@toeboard/shared';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchActiveMembers, matchListedMembers } from '../access/member.access';
import type { UserChange } from '../change/change';
import { ConflictError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { companies, portalMembers, subcontractors, users } from '../database/schema';
import { matchAll, matchSearch } from '../database/sql';
import { MembershipService } from './membership.service';

const MEMBER_ORDER = new Keyset({ searchName: users.searchName, userId: users.id });

interface MemberKey {
  portalId: string;
  userId: string;
}

function matchMembership({ portalId, userId }: MemberKey): SQL {
  return matchAll(eq(portalMembers.portalId, portalId), eq(portalMembers.userId, userId));
}

@Injectable()
export class MemberService {
  constructor(
    private readonly database: Database,
    private readonly memberships: MembershipService,
  ) {}

  /** Lists the members that `grant` may see. `filter` is a condition on `effectiveRoles` or `users`. */
  async listMembers(
    grant: Grant,
    portalId: string,
    query: SearchPageQuery,
    { filter, executor = this.database.orm }: { filter?: SQL; executor?: Executor } = {},
  ): Promise<Page<PortalMember>> {
    const portal = grant.requirePortal(portalId);
    // An admin is a manager, whatever membership they had before their promotion.
    const isOwnMembership = and(
      eq(portalMembers.portalId, portalId),
      eq(portalMembers.userId, users.id),
      eq(users.orgRole, 'member'),
    );
    const rows = await executor
      .select({
        userId: users.id,
        role: sql<PortalRole>`coalesce(${portalMembers.role}, 'manager')`,
        subcontractorId: portalMembers.subcontractorId,
        companyName: companies.name,
        displayName: users.displayName,
        searchName: users.searchName,
        email: users.email,
        orgRole: users.orgRole,
      })
      .from(users)
      .leftJoin(portalMembers, isOwnMembership)
      .leftJoin(subcontractors, eq(subcontractors.id, portalMembers.subcontractorId))
      .leftJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(
        and(
          filter
            ? matchActiveMembers(grant, portalId, filter)
            : matchListedMembers(grant, portalId),
          matchSearch(users.searchName, query.q),
          MEMBER_ORDER.matchAfterCursor(query),
        ),
      )
      .orderBy(...MEMBER_ORDER.orderBy)
      .limit(query.limit + 1);

    return mapPage(MEMBER_ORDER.toPage(rows, query), ({ searchName: _, orgRole, ...row }) => ({
      ...row,
      portalId,
      companyName: portal.modules.includes('subcontractors') ? row.companyName : null,
      email: isStaff(portal.role) ? row.email : null,
      isAdmin: orgRole === 'admin',
    }));
  }

  async countMembers(grant: Grant, portalId: string): Promise<MemberCount> {
    const memberCount = await this.database.orm.$count(users, matchListedMembers(grant, portalId));
    return { memberCount };
  }

  async updateMember(
    change: UserChange,
    key: MemberKey,
    input: UpdateMember,
  ): Promise<PortalMember> {
    const member = await this.getManagedMember(change, key);
    const assignment = await this.memberships.resolveRole(change, key.portalId, input);
    await change.tx.update(portalMembers).set(assignment).where(matchMembership(key));
    await this.completeChange(change, member, assignment);
    return this.getMember(change, key);
  }

  async removeMember(change: UserChange, key: MemberKey, query: HandOverQuery): Promise<void> {
    const member = await this.getManagedMember(change, key);
    await change.tx.delete(portalMembers).where(matchMembership(key));
    await this.completeChange(change, member, null, query.reassignTo);
  }

  private async getMember({ grant, tx }: UserChange, key: MemberKey): Promise<PortalMember> {
    const options = { filter: eq(users.id, key.userId), executor: tx };
    const page = await this.listMembers(grant, key.portalId, { limit: 1 }, options);
    return requireVisibleRow(page.items);
  }

  private async getManagedMember(change: UserChange, key: MemberKey): Promise<PortalMember> {
    change.grant.requirePermission(key.portalId, 'member.manage');
    const member = await this.getMember(change, key);
    if (member.isAdmin) throw new ConflictError('An admin is a manager of every portal.');
    return member;
  }

  /** `after` is null for a removal. */
  private async completeChange(
    change: UserChange,
    member: PortalMember,
    after: UpdateMember | null,
    reassignTo?: string,
  ): Promise<void> {
    const { portalId, userId, displayName, role, subcontractorId } = member;
    change.recordAudit({
      resource: 'member',
      resourceId: userId,
      portalId,
      label: displayName,
      before: { role, subcontractorId },
      after,
    });
    await this.memberships.applyAccessChange(change, { userId, reassignTo });
    await this.memberships.publishMemberChange(change, portalId);
  }
}
