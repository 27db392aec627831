import { Injectable } from '@nestjs/common';
import type { Onboarding } from '@toeboard/contracts';
import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import { Database } from '../database/database';
import { getSingleRow } from '../database/rows';
import { organizations, qualificationTypes, subcontractors } from '../database/schema';
import { matchExisting, selectScalar } from '../database/sql';

@Injectable()
export class OnboardingService {
  constructor(private readonly database: Database) {}

  /** Steps are derived from the records, so an import or another admin's work counts too. */
  async getOnboarding(callerGrant: Grant): Promise<Onboarding> {
    const grant = callerGrant.restrictToActivePortals();
    const rows = await this.database.orm
      .select({
        isFinished: isNotNull(organizations.onboardedAt).mapWith(Boolean),
        hasRequiredType: matchExisting(
          qualificationTypes,
          eq(qualificationTypes.orgId, grant.orgId),
          eq(qualificationTypes.required, true),
          eq(qualificationTypes.heldBy, 'company'),
        ).mapWith(Boolean),
        subcontractorId: selectScalar<string | null>(sql`
          select ${subcontractors.id} from ${subcontractors}
          where ${matchVisibleSubcontractors(grant)}
          order by ${subcontractors.updatedAt} desc, ${subcontractors.id} limit 1`),
      })
      .from(organizations)
      .where(eq(organizations.id, grant.orgId));
    const portal = grant.portals.find(({ modules }) => modules.includes('subcontractors'));
    return { ...getSingleRow(rows), portalId: portal?.portalId ?? null };
  }
}
