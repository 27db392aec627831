import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@toeboard/contracts';
import {
  addDays,
  formatDate,
  formatRecordLabel,
  getWarningThreshold,
  WARNING_THRESHOLDS,
} from '@toeboard/shared';
import { and, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Change } from '../change/change';
import { groupBy } from '../common/group-by';
import { splitIntoBatches } from '../common/split-into-batches';
import { companies, qualifications, qualificationTypes, workers } from '../database/schema';
import { matchAll, matchAny, matchIds } from '../database/sql';
import { matchHasSuccessor } from '../qualification/successor';
import {
  CompanyNotifier,
  MANAGERS_AND_CONTACTS,
  type CompanyNotification,
} from './company-notifier';

/** Bounds the size of one INSERT, which has a row per record and recipient. */
const BATCH_SIZE = 2000;

interface DueRecord {
  id: string;
  companyId: string;
  companyName: string;
  workerId: string | null;
  workerName: string | null;
  typeName: string;
  expiresOn: CalendarDate;
  isSuperseded: boolean;
}

/** Approved records that have reached a lower threshold on `date` than their `warnedThreshold`. */
function matchDueRecords(date: CalendarDate): SQL {
  const { state, expiresOn, warnedThreshold } = qualifications;
  return matchAll(
    eq(state, 'approved'),
    matchAny(
      ...WARNING_THRESHOLDS.map((threshold) =>
        matchAll(
          lte(expiresOn, addDays(date, threshold)),
          matchAny(isNull(warnedThreshold), gt(warnedThreshold, threshold)),
        ),
      ),
    ),
  );
}

/** Whether a later record of the same holder and type continues this one, or has started by `date`. */
function selectIsSuperseded(date: CalendarDate): SQL<boolean> {
  const { expiresOn } = qualifications;
  return matchHasSuccessor(sql`
    successor.state = 'approved'
    and successor.starts_on <= greatest(${expiresOn} + 1, ${date}::date)
    and (successor.expires_on is null or successor.expires_on > ${expiresOn})`);
}

/** Names the threshold, so that the warnings of one record do not read as duplicates. */
function formatWarningText(record: DueRecord, date: CalendarDate): string {
  const { expiresOn } = record;
  const label = formatRecordLabel(record);
  const formattedDate = formatDate(expiresOn);
  if (expiresOn < date) return `${label} expired on ${formattedDate}.`;
  const prefix = expiresOn === date ? 'Final' : `${getWarningThreshold(expiresOn, date)}-day`;
  return `${prefix} warning: ${label} expires on ${formattedDate}.`;
}

function buildWarning(record: DueRecord, date: CalendarDate): CompanyNotification {
  const { id, companyId, workerId } = record;
  return {
    companyId,
    kind: 'expiry',
    text: formatWarningText(record, date),
    focus: { qualificationId: id, workerId: workerId ?? undefined },
  };
}

async function markAsWarned(
  { tx }: Change,
  records: readonly DueRecord[],
  date: CalendarDate,
): Promise<void> {
  const groups = groupBy(records, ({ expiresOn }) => getWarningThreshold(expiresOn, date));
  for (const [warnedThreshold, group] of groups) {
    const ids = group.map(({ id }) => id);
    await tx
      .update(qualifications)
      .set({ warnedThreshold })
      .where(matchIds(qualifications.id, ids));
  }
}

@Injectable()
export class ExpiryWarningService {
  constructor(private readonly notifier: CompanyNotifier) {}

  /**
   * Raises the warnings due on `date` for the `qualifications` that satisfy `condition`. The caller
   * holds `lockCompliance` or `lockCompanies`, so `warnedThreshold` prevents duplicates.
   */
  async raiseWarnings(
    change: Change,
    orgId: string,
    date: CalendarDate,
    condition: SQL,
  ): Promise<void> {
    const records = await this.findDueRecords(change, date, condition);
    for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
      const warnings = batch
        .filter(({ isSuperseded }) => !isSuperseded)
        .map((record) => buildWarning(record, date));
      // No actor: expiry is nobody's action, so the user who approved the record is warned too.
      await this.notifier.notifyViewers(
        change,
        { orgId, userId: null },
        MANAGERS_AND_CONTACTS,
        warnings,
      );

      // A superseded record stays due until it expires, in case its successor is revoked.
      const settled = batch.filter(
        ({ isSuperseded, expiresOn }) => !isSuperseded || expiresOn < date,
      );
      await markAsWarned(change, settled, date);
    }
  }

  private findDueRecords({ tx }: Change, date: CalendarDate, condition: SQL): Promise<DueRecord[]> {
    return tx
      .select({
        id: qualifications.id,
        companyId: qualifications.companyId,
        companyName: companies.name,
        workerId: qualifications.workerId,
        workerName: workers.name,
        typeName: qualificationTypes.name,
        expiresOn: sql<CalendarDate>`${qualifications.expiresOn}`,
        isSuperseded: selectIsSuperseded(date),
      })
      .from(qualifications)
      .innerJoin(companies, eq(companies.id, qualifications.companyId))
      .innerJoin(qualificationTypes, eq(qualificationTypes.id, qualifications.typeId))
      .leftJoin(workers, eq(workers.id, qualifications.workerId))
      .where(and(condition, isNull(workers.removedAt), matchDueRecords(date)));
  }
}
