import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Page, PageQuery, RenewalRequest } from '@toeboard/contracts';
import { needsSubmission } from '@toeboard/shared';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import {
  matchRenewablePortals,
  matchSubcontractorsWithVisibleRequests,
} from '../access/renewal.access';
import type { Change, UserChange } from '../change/change';
import { Clock } from '../common/clock';
import { ConflictError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import {
  renewalRequests,
  subcontractors,
  users,
  type QualificationRow,
  type RenewalRequestRow,
} from '../database/schema';
import { matchIds } from '../database/sql';
import { PortalService } from '../portal/portal.service';
import { StateChangeService, type DatedActor } from '../qualification/state-change.service';
import { lockSubcontractor } from '../subcontractor/subcontractor-queries';
import { revokeRenewalLinks } from './link-revocation';
import { loadRenewalTargets } from './renewal-items';
import { insertRequests, publishRenewalChange } from './request-writes';

const MAX_MANUAL_REQUESTS_PER_DAY = 5;

const NEWEST_FIRST = new Keyset(
  { createdAt: renewalRequests.createdAt, id: renewalRequests.id },
  'desc',
);

function getLinkState(request: RenewalRequestRow, now: Date): RenewalRequest['linkState'] {
  if (request.isSent && request.items.length === 0) return 'none';
  if (request.revokedAt) return 'revoked';
  return request.expiresAt > now.toISOString() ? 'active' : 'expired';
}

@Injectable()
export class RenewalRequestService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly portalService: PortalService,
    private readonly stateChanges: StateChangeService,
  ) {}

  onModuleInit(): void {
    this.stateChanges.onRejected.addHandler((change, actor, record, text) =>
      this.sendRejection(change, actor, record, text),
    );
    this.portalService.onPortalSaved.addHandler(async (change, portal) => {
      if (portal.archived) await revokeRenewalLinks(change, eq(subcontractors.portalId, portal.id));
    });
  }

  async listRequests(
    grant: Grant,
    subcontractorId: string,
    query: PageQuery,
  ): Promise<Page<RenewalRequest>> {
    const { orm } = this.database;
    requireVisibleRow(
      await orm
        .select({ id: subcontractors.id })
        .from(subcontractors)
        .where(
          and(
            eq(subcontractors.id, subcontractorId),
            matchSubcontractorsWithVisibleRequests(grant),
          ),
        ),
    );
    return this.queryRequests(orm, eq(renewalRequests.subcontractorId, subcontractorId), query);
  }

  async createRequest(change: UserChange, subcontractorId: string): Promise<RenewalRequest> {
    const { tx, grant } = change;
    const { company } = await lockSubcontractor(change, subcontractorId, 'renewal.request');
    const email = company.contactEmail;
    if (!email) throw new ConflictError(`Add a contact e-mail for ${company.name} first.`);
    const target = getSingleRow(
      await loadRenewalTargets(tx, grant, eq(subcontractors.id, subcontractorId)),
    );
    if (!target.items.some(needsSubmission))
      throw new ConflictError(`There is nothing to ask ${company.name} for.`);
    await this.enforceDailyLimit(change, subcontractorId);

    const ids = await insertRequests(change, grant, 'manual', [{ target, email }]);
    const page = await this.queryRequests(tx, matchIds(renewalRequests.id, ids), { limit: 1 });
    return getSingleRow(page.items);
  }

  async revokeLinks(change: UserChange, subcontractorId: string): Promise<void> {
    const { portalId, company } = await lockSubcontractor(
      change,
      subcontractorId,
      'renewal.request',
    );
    const linkCount = await revokeRenewalLinks(change, eq(subcontractors.id, subcontractorId));
    if (linkCount === 0) return;
    change.recordAudit({
      resource: 'renewal',
      resourceId: subcontractorId,
      portalId,
      label: company.name,
      before: { linkCount },
    });
    await publishRenewalChange(change, portalId);
  }

  private async enforceDailyLimit(
    { tx, grant }: UserChange,
    subcontractorId: string,
  ): Promise<void> {
    const requestCount = await tx.$count(
      renewalRequests,
      and(
        eq(renewalRequests.subcontractorId, subcontractorId),
        eq(renewalRequests.kind, 'manual'),
        eq(renewalRequests.requestedOn, grant.today),
      ),
    );
    if (requestCount < MAX_MANUAL_REQUESTS_PER_DAY) return;
    throw new ConflictError(
      `A company can be sent at most ${MAX_MANUAL_REQUESTS_PER_DAY} requests a day. Try again tomorrow.`,
    );
  }

  /** Mails the reason with a new link, through the submission's own portal if that is still active. */
  private async sendRejection(
    change: Change,
    actor: DatedActor,
    record: QualificationRow,
    rejectionText: string,
  ): Promise<void> {
    const targets = await loadRenewalTargets(
      change.tx,
      actor,
      and(eq(subcontractors.companyId, record.companyId), matchRenewablePortals()),
    );
    const target = targets.find(({ portalId }) => portalId === record.sourcePortalId) ?? targets[0];
    const email = target?.contactEmail;
    if (email) await insertRequests(change, actor, 'rejection', [{ target, email, rejectionText }]);
  }

  private async queryRequests(
    executor: Executor,
    condition: SQL,
    query: PageQuery,
  ): Promise<Page<RenewalRequest>> {
    const rows = await executor
      .select({ ...getTableColumns(renewalRequests), senderName: users.displayName })
      .from(renewalRequests)
      .leftJoin(users, eq(users.id, renewalRequests.requestedBy))
      .where(and(condition, NEWEST_FIRST.matchAfterCursor(query)))
      .orderBy(...NEWEST_FIRST.orderBy)
      .limit(query.limit + 1);
    return mapPage(NEWEST_FIRST.toPage(rows, query), (row) => ({
      id: row.id,
      kind: row.kind,
      email: row.email,
      itemLabels: row.items.map(({ label }) => label),
      rejectionText: row.rejectionText,
      senderName: row.senderName,
      isSent: row.isSent,
      linkState: getLinkState(row, this.clock.now()),
      createdAt: row.createdAt,
      expiresAt: row.expiresAt,
      submittedAt: row.submittedAt,
    }));
  }
}
