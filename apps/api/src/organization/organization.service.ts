import { Inject, Injectable } from '@nestjs/common';
import type { CreateOrganization, Organization, UpdateOrganization } from '@toeboard/contracts';
import { dateIn } from '@toeboard/shared';
import { eq } from 'drizzle-orm';
import type { Caller } from '../access/caller';
import { canCreateOrganization } from '../access/organization.access';
import { getIdentity } from '../auth/identity';
import type { Change, UserChange } from '../change/change';
import { publishToOrganization } from '../change/publish';
import { ForbiddenError, NotVisibleError } from '../common/errors';
import { getSingleRow } from '../database/rows';
import { organizationColumns, organizations } from '../database/schema';
import { MembershipService } from '../member/membership.service';
import { SETTINGS, type Settings } from '../settings/settings';

@Injectable()
export class OrganizationService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly memberships: MembershipService,
  ) {}

  async createOrganization(
    change: Change,
    caller: Caller,
    input: CreateOrganization,
  ): Promise<Organization> {
    const identity = await getIdentity(change.tx, caller);
    if (!canCreateOrganization(this.settings, identity.email)) {
      throw new ForbiddenError('You cannot create an organization here. Ask for an invite.');
    }
    const complianceDate = dateIn(input.timeZone, change.now);
    const organization = getSingleRow(
      await change.tx
        .insert(organizations)
        .values({ ...input, complianceDate, createdAt: change.timestamp })
        .returning(organizationColumns),
    );
    const orgId = organization.id;
    const userId = await this.memberships.addUser(change, identity, orgId, 'admin');
    change.recordAuditAs(
      { orgId, userId },
      { resource: 'organization', resourceId: orgId, label: input.name, after: organization },
    );
    return organization;
  }

  /** A new `timeZone` needs no recalculation here: `GrantService.onDateChange` follows the local date. */
  async updateOrganization(
    change: UserChange,
    orgId: string,
    patch: UpdateOrganization,
  ): Promise<Organization> {
    if (orgId !== change.grant.orgId) throw new NotVisibleError();
    const before = await this.lockOrganization(change);
    const after = { ...before, ...patch };
    await change.tx
      .update(organizations)
      .set({ name: after.name, timeZone: after.timeZone })
      .where(eq(organizations.id, orgId));

    change.recordAudit({
      resource: 'organization',
      resourceId: orgId,
      label: after.name,
      before,
      after,
    });
    await publishToOrganization(change, orgId, 'organization', orgId);
    return after;
  }

  /** Serializes changes to the organization and to its set of admins. */
  async lockOrganization({ tx, grant }: UserChange): Promise<Organization> {
    return getSingleRow(
      await tx
        .select(organizationColumns)
        .from(organizations)
        .where(eq(organizations.id, grant.orgId))
        .for('no key update'),
    );
  }
}
