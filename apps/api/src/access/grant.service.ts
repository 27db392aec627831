import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@toeboard/contracts';
import { getToday } from '@toeboard/shared';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Clock } from '../common/clock';
import { UnauthenticatedError } from '../common/errors';
import { Hook } from '../common/hook';
import { hashText } from '../common/tokens';
import { Database, type Executor } from '../database/database';
import { effectiveRoles, organizations, sessions, users } from '../database/schema';
import { Grant, type PortalGrant } from './grant';
import type { Caller } from './caller';

interface GrantRow {
  userId: string;
  displayName: string;
  orgId: string;
  isAdmin: boolean;
  timeZone: string;
  complianceDate: CalendarDate;
  /** Grouped, because most of a user's portals differ only by id. */
  portalGroups: (Omit<PortalGrant, 'portalId'> & { portalIds: string[] })[];
}

const grantColumn = sql<GrantRow | null>`case when ${users.id} is not null then json_build_object(
  'userId', ${users.id},
  'displayName', ${users.displayName},
  'orgId', ${users.orgId},
  'isAdmin', ${users.orgRole} = 'admin',
  'timeZone', ${organizations.timeZone},
  'complianceDate', ${organizations.complianceDate},
  'portalGroups', array(
    select portal_group from (
      select json_agg(portal_id) as "portalIds", role, subcontractor_id as "subcontractorId",
        company_id as "companyId", modules, archived
      from ${effectiveRoles} where user_id = ${users.id}
      group by role, subcontractor_id, company_id, modules, archived
    ) portal_group
  )
) end`;

async function findGrantRow(executor: Executor, userId: string): Promise<GrantRow | null> {
  const [row] = await executor
    .select({ grant: grantColumn })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(eq(users.id, userId), isNull(users.removedAt)));
  return row?.grant ?? null;
}

function buildGrant(row: GrantRow, today: CalendarDate): Grant {
  const { userId, displayName, orgId, isAdmin, timeZone, portalGroups } = row;
  const portals: PortalGrant[] = [];
  for (const { portalIds, role, subcontractorId, companyId, modules, archived } of portalGroups) {
    for (const portalId of portalIds) {
      portals.push({ portalId, role, subcontractorId, companyId, modules, archived });
    }
  }
  return new Grant({ userId, displayName, orgId, isAdmin, timeZone, today, portals });
}

@Injectable()
export class GrantService {
  /**
   * Runs before a grant is returned whenever the organization's `complianceDate` is not `today`,
   * so that no request sees the previous day's statuses.
   */
  readonly onDateChange = new Hook<[orgId: string, today: CalendarDate]>();
  private readonly callerQuery;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    const orgId = sql.placeholder('orgId');
    const isRequestedOrganization = sql`(${orgId}::text is null or ${users.orgId}::text = ${orgId})`;
    this.callerQuery = database.orm
      .select({
        sessionId: sessions.id,
        authId: sessions.authId,
        lastSeenAt: sessions.lastSeenAt,
        grant: grantColumn,
      })
      .from(sessions)
      .leftJoin(
        users,
        and(eq(users.authId, sessions.authId), isNull(users.removedAt), isRequestedOrganization),
      )
      .leftJoin(organizations, eq(organizations.id, users.orgId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('load_caller');
  }

  /** Loads the session of `token` and its grant in `orgId`, in one query. */
  async loadCaller(token: string, orgId: string | undefined): Promise<Caller> {
    const rows = await this.callerQuery.execute({
      tokenHash: hashText(token),
      orgId: orgId?.toLowerCase() ?? null,
    });
    const [row] = rows;
    if (!row) throw new UnauthenticatedError();
    await this.updateLastSeen(row.sessionId, row.lastSeenAt);

    const isOrganizationAmbiguous = rows.length > 1;
    const grant = row.grant && !isOrganizationAmbiguous ? await this.createGrant(row.grant) : null;
    return { sessionId: row.sessionId, authId: row.authId, grant, isOrganizationAmbiguous };
  }

  /** Loads the current grant of `userId` for a job, or null if the user was removed. Call it outside any transaction. */
  async loadGrant(userId: string): Promise<Grant | null> {
    const row = await findGrantRow(this.database.orm, userId);
    return row && this.createGrant(row);
  }

  /** Like `loadGrant`, but skips `onDateChange`, whose handlers open their own transaction. */
  async loadGrantInTransaction(tx: Executor, userId: string): Promise<Grant | null> {
    const row = await findGrantRow(tx, userId);
    return row && buildGrant(row, getToday(row.timeZone, this.clock.now()));
  }

  private async createGrant(row: GrantRow): Promise<Grant> {
    const today = getToday(row.timeZone, this.clock.now());
    if (row.complianceDate !== today) await this.onDateChange.runHandlers(row.orgId, today);
    return buildGrant(row, today);
  }

  private async updateLastSeen(sessionId: string, lastSeenAt: string): Promise<void> {
    const now = this.clock.now();
    if (now.getTime() - Date.parse(lastSeenAt) < millisecondsInHour) return;
    await this.database.orm
      .update(sessions)
      .set({ lastSeenAt: now.toISOString() })
      .where(eq(sessions.id, sessionId));
  }
}
