import { Injectable } from '@nestjs/common';
import type { CreateGateCheck, GateCheck, GateCheckQuery, Page } from '@toeboard/contracts';
import { getCheckSearchText, STAFF } from '@toeboard/shared';
import { clamp } from 'date-fns/clamp';
import { and, eq } from 'drizzle-orm';
import { requireGateAccess } from '../access/gate.access';
import type { Grant } from '../access/grant';
import { matchVisibleWorkers } from '../access/worker.access';
import type { UserChange } from '../change/change';
import { publishToPortal } from '../change/publish';
import { InvalidFieldError } from '../common/errors';
import { Database } from '../database/database';
import { Keyset } from '../database/keyset';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { companies, gateChecks, users, workers } from '../database/schema';
import { matchSearch } from '../database/sql';

const LOG_ORDER = new Keyset({ checkedAt: gateChecks.checkedAt, id: gateChecks.id }, 'desc');

const gateCheckColumns = {
  id: gateChecks.id,
  workerId: gateChecks.workerId,
  workerName: gateChecks.workerName,
  companyName: gateChecks.companyName,
  method: gateChecks.method,
  outcome: gateChecks.outcome,
  reasons: gateChecks.reasons,
  wasOffline: gateChecks.wasOffline,
  rosterGeneratedAt: gateChecks.rosterGeneratedAt,
  checkedAt: gateChecks.checkedAt,
};

@Injectable()
export class GateCheckService {
  constructor(private readonly database: Database) {}

  async listChecks(
    grant: Grant,
    portalId: string,
    query: GateCheckQuery,
  ): Promise<Page<GateCheck>> {
    requireGateAccess(grant, portalId);
    const rows = await this.database.orm
      .select({ ...gateCheckColumns, checkerName: users.displayName })
      .from(gateChecks)
      .innerJoin(users, eq(users.id, gateChecks.checkedBy))
      .where(
        and(
          eq(gateChecks.portalId, portalId),
          query.outcome && eq(gateChecks.outcome, query.outcome),
          matchSearch(gateChecks.searchText, query.q),
          LOG_ORDER.matchAfterCursor(query),
        ),
      )
      .orderBy(...LOG_ORDER.orderBy)
      .limit(query.limit + 1);
    return LOG_ORDER.toPage(rows, query);
  }

  async createCheck(
    change: UserChange,
    portalId: string,
    input: CreateGateCheck,
  ): Promise<GateCheck> {
    const { tx, grant } = change;
    grant.requirePermission(portalId, 'gate.check', 'subcontractors');
    if (!input.workerId && input.outcome !== 'not_cleared') {
      throw new InvalidFieldError('outcome', 'outcome must be not_cleared when workerId is null');
    }
    const names = input.workerId ? await this.getNames(change, portalId, input.workerId) : null;
    // The device's clock can be wrong, but the check happened between these two server times.
    const checkedAt = clamp(input.checkedAt, { start: input.rosterGeneratedAt, end: change.now });
    const check = getSingleRow(
      await tx
        .insert(gateChecks)
        .values({
          ...input,
          ...names,
          portalId,
          searchText: names ? getCheckSearchText(names) : '',
          checkedBy: grant.userId,
          checkedAt: checkedAt.toISOString(),
        })
        .returning(gateCheckColumns),
    );
    await publishToPortal(change, { portalId, roles: STAFF }, 'gateCheck', check.id);
    return { ...check, checkerName: grant.displayName };
  }

  private async getNames(
    { tx, grant }: UserChange,
    portalId: string,
    workerId: string,
  ): Promise<{ workerName: string; companyName: string }> {
    return requireVisibleRow(
      await tx
        .select({ workerName: workers.name, companyName: companies.name })
        .from(workers)
        .innerJoin(companies, eq(companies.id, workers.companyId))
        .where(
          and(eq(workers.id, workerId), matchVisibleWorkers(grant.restrictToPortal(portalId))),
        ),
    );
  }
}
