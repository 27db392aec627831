import { Injectable } from '@nestjs/common';
import type {
  ExpiringSubcontractor,
  FollowUp,
  HomeCounts,
  Page,
  PageQuery,
  ReviewItem,
} from '@toeboard/contracts';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import {
  matchNewHazards,
  matchReviewQueue,
  matchTrackedPortals,
  matchVerifiableActions,
} from '../access/review.access';
import { Database } from '../database/database';
import { Keyset, mapPage } from '../database/keyset';
import { getSingleRow } from '../database/rows';
import {
  companies,
  correctiveActions,
  hazards,
  qualifications,
  qualificationTypes,
  subcontractors,
  subcontractorTallies,
  workers,
} from '../database/schema';
import { matchIds } from '../database/sql';
import { queryQualifications } from '../qualification/qualification-queries';
import { countOverdueTasks } from '../task/task-counts';

const OLDEST_FIRST = new Keyset({ createdAt: qualifications.createdAt, id: qualifications.id });

const SOONEST_FIRST = new Keyset({
  firstExpiryOn: subcontractors.firstExpiryOn,
  sortName: subcontractors.sortName,
  id: subcontractors.id,
});

/** What needs a staff user's attention across their active portals. */
@Injectable()
export class WorklistService {
  constructor(private readonly database: Database) {}

  async listPendingRecords(grant: Grant, query: PageQuery): Promise<Page<ReviewItem>> {
    const { orm } = this.database;
    const { items, nextCursor } = await queryQualifications(orm, grant, {
      ...query,
      condition: matchReviewQueue(grant),
      order: OLDEST_FIRST,
    });
    const ids = items.map(({ id }) => id);
    const contexts = await orm
      .select({
        id: qualifications.id,
        portalId: subcontractors.portalId,
        companyName: companies.name,
        workerName: workers.name,
        expires: qualificationTypes.expires,
      })
      .from(qualifications)
      .innerJoin(subcontractors, matchReviewQueue(grant))
      .innerJoin(companies, eq(companies.id, qualifications.companyId))
      .innerJoin(qualificationTypes, eq(qualificationTypes.id, qualifications.typeId))
      .leftJoin(workers, eq(workers.id, qualifications.workerId))
      .where(matchIds(qualifications.id, ids));

    const contextsById = new Map(contexts.map((context) => [context.id, context]));
    // A record that was reviewed between the two queries has no context.
    const pendingItems = items.flatMap((record) => {
      const context = contextsById.get(record.id);
      return context ? { ...record, ...context } : [];
    });
    return { items: pendingItems, nextCursor };
  }

  async listExpiringSubcontractors(
    grant: Grant,
    query: PageQuery,
  ): Promise<Page<ExpiringSubcontractor>> {
    const rows = await this.database.orm
      .select({
        id: subcontractors.id,
        portalId: subcontractors.portalId,
        companyName: companies.name,
        requirements: subcontractors.requirements,
        firstExpiryOn: sql<string>`${subcontractors.firstExpiryOn}`,
        sortName: subcontractors.sortName,
      })
      .from(subcontractors)
      .innerJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(
        and(
          eq(subcontractors.orgId, grant.orgId),
          isNotNull(subcontractors.firstExpiryOn),
          matchTrackedPortals(grant, subcontractors.portalId),
          SOONEST_FIRST.matchAfterCursor(query),
        ),
      )
      .orderBy(...SOONEST_FIRST.orderBy)
      .limit(query.limit + 1);
    return mapPage(
      SOONEST_FIRST.toPage(rows, query),
      ({ firstExpiryOn: _firstExpiryOn, sortName: _sortName, ...subcontractor }) => subcontractor,
    );
  }

  async listFollowUps(grant: Grant, query: PageQuery): Promise<Page<FollowUp>> {
    const { orm } = this.database;
    const actions = orm
      .select({ portalId: correctiveActions.portalId, isHazard: sql`false`.as('is_hazard') })
      .from(correctiveActions)
      .where(matchVerifiableActions(grant));
    const items = orm
      .select({ portalId: hazards.portalId, isHazard: sql`true`.as('is_hazard') })
      .from(hazards)
      .where(matchNewHazards(grant))
      .unionAll(actions)
      .as('items');

    const order = new Keyset({ portalId: items.portalId });
    const rows = await orm
      .select({
        portalId: items.portalId,
        newHazardCount: sql<number>`(count(*) filter (where ${items.isHazard}))::int`,
        verifiableActionCount: sql<number>`(count(*) filter (where not ${items.isHazard}))::int`,
      })
      .from(items)
      .where(order.matchAfterCursor(query))
      .groupBy(items.portalId)
      .orderBy(...order.orderBy)
      .limit(query.limit + 1);
    return order.toPage(rows, query);
  }

  async getHomeCounts(grant: Grant): Promise<HomeCounts> {
    const { orm } = this.database;
    const [pendingRows, overdueTasks, expiringRows] = await Promise.all([
      orm
        .select({ total: count() })
        .from(qualifications)
        .innerJoin(subcontractors, matchReviewQueue(grant)),
      countOverdueTasks(orm, grant.restrictToActivePortals()),
      orm
        .select({
          total: sql<number>`coalesce(sum(${subcontractorTallies.expiringCount}), 0)::int`,
        })
        .from(subcontractorTallies)
        .where(matchTrackedPortals(grant, subcontractorTallies.portalId)),
    ]);
    return {
      pendingRecords: getSingleRow(pendingRows).total,
      overdueTasks,
      expiringRequirements: getSingleRow(expiringRows).total,
    };
  }
}
