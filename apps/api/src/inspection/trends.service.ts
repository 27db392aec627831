import { Injectable } from '@nestjs/common';
import type { InspectionTrends } from '@toeboard/contracts';
import { addDays, calculateScore, sumBy } from '@toeboard/shared';
import { and, count, eq, isNull, sql, sum, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { matchVisibleInspections } from '../access/inspection.access';
import { matchVisibleTasks } from '../access/task.access';
import { Database } from '../database/database';
import { correctiveActions, inspections, tasks, templateVersions } from '../database/schema';
import { matchAll } from '../database/sql';

const WEEK_COUNT = 12;
const FREQUENT_FAILURE_COUNT = 5;
/** The lower bound of each age range, in days. */
const ACTION_AGE_THRESHOLDS = [0, 8, 15, 31];

/** Calendar days from the instant in `column` to today, in the organization's time zone. */
function selectAgeDays({ today, timeZone }: Grant, column: SQLWrapper): SQL<number> {
  return sql`(${today}::date - (${column} at time zone ${timeZone})::date)`;
}

function matchRecentInspections(grant: Grant): SQL {
  const firstDate = addDays(grant.today, 1 - WEEK_COUNT * 7);
  return matchAll(
    matchVisibleInspections(grant),
    sql`${inspections.finishedAt} >= (${firstDate}::timestamp at time zone ${grant.timeZone})`,
  );
}

/** Every figure covers only the inspections and tasks that the viewer may see. */
@Injectable()
export class TrendsService {
  constructor(private readonly database: Database) {}

  async getTrends(callerGrant: Grant, portalId: string): Promise<InspectionTrends> {
    const grant = callerGrant.restrictToPortal(portalId, 'inspections');
    const [weeks, frequentFailures, actionCounts] = await Promise.all([
      this.getWeeklyScores(grant),
      this.findFrequentFailures(grant),
      this.countActions(grant, portalId),
    ]);
    return { weeks, frequentFailures, ...actionCounts };
  }

  private async getWeeklyScores(grant: Grant): Promise<InspectionTrends['weeks']> {
    const rows = await this.database.orm
      .select({
        weeksAgo: sql<number>`${selectAgeDays(grant, inspections.finishedAt)} / 7`.as('weeks_ago'),
        passedCount: sum(inspections.passedCount).mapWith(Number),
        failedCount: sum(inspections.failedCount).mapWith(Number),
      })
      .from(inspections)
      .where(matchRecentInspections(grant))
      .groupBy(({ weeksAgo }) => weeksAgo);
    return Array.from({ length: WEEK_COUNT }, (_, weeksAgo) => {
      const row = rows.find((candidate) => candidate.weeksAgo === weeksAgo);
      const score = calculateScore(row?.passedCount ?? 0, row?.failedCount ?? 0);
      return { ...score, endsOn: addDays(grant.today, -7 * weeksAgo) };
    }).reverse();
  }

  /** An item is counted across versions by its key, and named as in the latest one that it failed in. */
  private async findFrequentFailures(grant: Grant): Promise<InspectionTrends['frequentFailures']> {
    type Row = InspectionTrends['frequentFailures'][number];
    const { rows } = await this.database.orm.execute<Row>(sql`
      select label, ${templateVersions.name} as "templateName", failure_count as "failureCount"
      from (
        select ${inspections.templateId}, max(${inspections.templateVersion}) as version,
          (array_agg(item.value order by ${inspections.templateVersion} desc))[1] as label,
          count(*)::int as failure_count
        from ${inspections}, jsonb_each_text(${inspections.failedItems}) as item
        where ${matchRecentInspections(grant)}
        group by ${inspections.templateId}, item.key
      ) as failures
      join ${templateVersions} using (template_id, version)
      order by failure_count desc, label
      limit ${FREQUENT_FAILURE_COUNT}`);
    return rows;
  }

  private async countActions(
    grant: Grant,
    portalId: string,
  ): Promise<Pick<InspectionTrends, 'openActionsByAge' | 'unverifiedActionCount'>> {
    const ageDays = selectAgeDays(grant, tasks.createdAt);
    const thresholds = sql.param(ACTION_AGE_THRESHOLDS);
    const rows = await this.database.orm
      .select({
        ageIndex: sql<number>`width_bucket(${ageDays}, ${thresholds}::int[]) - 1`.as('age_index'),
        openCount: sql<number>`(count(*) filter (where ${tasks.closedAt} is null))::int`,
        doneCount: count(tasks.completedAt),
      })
      .from(correctiveActions)
      .innerJoin(tasks, eq(tasks.id, correctiveActions.taskId))
      .where(
        and(
          eq(correctiveActions.portalId, portalId),
          isNull(correctiveActions.verifiedAt),
          matchVisibleTasks(grant),
        ),
      )
      .groupBy(({ ageIndex }) => ageIndex);
    return {
      openActionsByAge: ACTION_AGE_THRESHOLDS.map((minAgeDays, index) => ({
        minAgeDays,
        count: rows.find(({ ageIndex }) => ageIndex === index)?.openCount ?? 0,
      })),
      unverifiedActionCount: sumBy(rows, ({ doneCount }) => doneCount),
    };
  }
}
