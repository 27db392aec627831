import { FUTURE_DATE_ERROR, type CalendarDate } from '@toeboard/contracts';
import { searchKey } from '@toeboard/shared';
import type { Grant } from '../../access/grant';
import { InvalidFieldError } from '../../common/errors';
import type { Executor } from '../../database/database';
import type { ComplianceSource, SubcontractorState } from './compliance-source';
import { CurrentSource } from './current-source';
import { HistoricalSource } from './historical-source';

/** Bounds memory, and the time for which the records of one batch of companies block the event loop. */
export const REPORT_BATCH_SIZE = 100;

/** The subcontractors that a report covers, as they were on `date`. */
export interface Snapshot {
  executor: Executor;
  grant: Grant;
  date: CalendarDate;
  source: ComplianceSource;
  /** By company name. */
  subcontractors: SubcontractorState[];
}

export async function loadSnapshot(
  executor: Executor,
  grant: Grant,
  { asOf: date = grant.today, subcontractorId }: { asOf?: CalendarDate; subcontractorId?: string },
): Promise<Snapshot> {
  if (date > grant.today) throw new InvalidFieldError('asOf', FUTURE_DATE_ERROR);
  const source =
    date === grant.today
      ? new CurrentSource(executor, grant)
      : new HistoricalSource(executor, grant, date);
  const subcontractors = (await source.loadSubcontractors(subcontractorId))
    .map((state) => ({ state, sortKey: `${searchKey(state.companyName)}\n${state.portalId}` }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ state }) => state);
  return { executor, grant, date, source, subcontractors };
}
