import { Injectable } from '@nestjs/common';
import type { ActivityEntry, ActivityQuery, Page, Resource } from '@toeboard/contracts';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { matchVisibleEntries } from '../access/activity.access';
import type { Grant, PortalGrant } from '../access/grant';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import { ForbiddenError } from '../common/errors';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { auditEntries, inviteAddresses, subcontractors, users } from '../database/schema';
import { matchAll, matchAny, matchSearch, selectScalar } from '../database/sql';
import { toActivityEntry } from './activity-entry';
import { ACTIVITY_KINDS } from './activity-kinds';

const NEWEST_FIRST = new Keyset({ at: auditEntries.at, id: auditEntries.id }, 'desc');
const RESOURCES = Object.keys(ACTIVITY_KINDS) as Resource[];

/** An invite's label is its address, which is stored outside the log so that it can be erased. */
const ENTRY_LABEL = sql<string>`case when ${auditEntries.resource} = 'invite'
  then coalesce((
    select ${inviteAddresses.email} from ${inviteAddresses}
    where ${inviteAddresses.inviteId} = ${auditEntries.resourceId}), 'a deleted account')
  else ${auditEntries.label} end`;

function matchItemOrActorName(orgId: string, searchText: string): SQL {
  const isMatchingUser = matchAll(
    eq(users.orgId, orgId),
    matchSearch(users.searchName, searchText),
  );
  return matchAny(
    sql`strpos(lower(${ENTRY_LABEL}), lower(${searchText})) > 0`,
    sql`${auditEntries.actorId} in (select ${users.id} from ${users} where ${isMatchingUser})`,
  );
}

/** An import's own entry summarizes the others of its transaction, which share its actor and instant. */
function matchOutsideImports(orgId: string, portal: PortalGrant | undefined): SQL {
  const { at, actorId, resource } = auditEntries;
  const imports = sql`
    select ${at}, ${actorId} from ${auditEntries}
    where ${matchVisibleEntries(orgId, portal, 'import')}`;
  return matchAny(eq(resource, 'import'), sql`((${at}, ${actorId}) in (${imports})) is not true`);
}

/** Selects the ids of one page by merging an index-ordered scan of each resource. */
function selectPageIds(orgId: string, portal: PortalGrant | undefined, query: ActivityQuery): SQL {
  const { q, category, limit } = query;
  const scans = RESOURCES.filter(
    (resource) => !category || ACTIVITY_KINDS[resource].category === category,
  ).map((resource) => {
    const isSummarized = !q && ACTIVITY_KINDS[resource].category === 'compliance';
    const condition = matchAll(
      matchVisibleEntries(orgId, portal, resource),
      q ? matchItemOrActorName(orgId, q) : undefined,
      isSummarized ? matchOutsideImports(orgId, portal) : undefined,
      NEWEST_FIRST.matchAfterCursor(query),
    );
    return sql`(
      select ${auditEntries.id}, ${auditEntries.at} from ${auditEntries} where ${condition}
      order by at desc, id desc limit ${limit + 1})`;
  });
  return sql`
    select id from (${sql.join(scans, sql` union all `)}) as candidates
    order by at desc, id desc limit ${limit + 1}`;
}

@Injectable()
export class ActivityService {
  constructor(private readonly database: Database) {}

  async listActivity(callerGrant: Grant, query: ActivityQuery): Promise<Page<ActivityEntry>> {
    const { portalId } = query;
    if (!portalId && !callerGrant.isAdmin) {
      throw new ForbiddenError('Only admins can see the activity of the whole organization.');
    }
    const portal = portalId ? callerGrant.requirePermission(portalId, 'activity.read') : undefined;
    const grant = portalId ? callerGrant.restrictToPortal(portalId) : callerGrant;

    const rows = await this.database.orm
      .select({
        ...getTableColumns(auditEntries),
        label: ENTRY_LABEL,
        actorName: users.displayName,
        subcontractorId: selectScalar<string | null>(sql`
          select ${subcontractors.id} from ${subcontractors}
          where ${subcontractors.companyId} = ${auditEntries.companyId}
            and ${matchVisibleSubcontractors(grant)}
          limit 1`),
      })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.actorId))
      .where(sql`${auditEntries.id} in (${selectPageIds(grant.orgId, portal, query)})`)
      .orderBy(...NEWEST_FIRST.orderBy);
    return mapPage(NEWEST_FIRST.toPage(rows, query), toActivityEntry);
  }
}
