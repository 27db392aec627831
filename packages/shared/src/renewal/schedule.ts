import type { CalendarDate, RenewalItem } from '@toeboard/contracts';
import { daysBetween } from '../calendar';
import { getWarningThreshold } from '../compliance';
import { needsSubmission } from './items';

export const CHASING_PERIOD_DAYS = 60;
export const LINK_LIFETIME_DAYS = 30;
const REMINDER_INTERVAL_DAYS = 7;

/** When a company was asked for one item. */
export interface ItemHistory {
  /** The start of the chasing period of an item that has never had cover. */
  firstRequestedOn: CalendarDate;
  lastRequestedOn: CalendarDate;
}

/** Returns the days since the latest reminder date of cover that ends on `endsOn`, or null if none applies. */
function getDaysSinceReminderDate(endsOn: CalendarDate, today: CalendarDate): number | null {
  const daysLapsed = daysBetween(endsOn, today);
  if (daysLapsed > CHASING_PERIOD_DAYS) return null;
  if (daysLapsed > 0) return daysLapsed % REMINDER_INTERVAL_DAYS;
  const threshold = getWarningThreshold(endsOn, today);
  return threshold === null ? null : threshold + daysLapsed;
}

/** Whether a reminder date has passed since `item` was last requested, so that a missed day is made up once. */
export function isReminderDue(
  item: Pick<RenewalItem, 'status' | 'required' | 'endsOn'>,
  history: ItemHistory | undefined,
  today: CalendarDate,
): boolean {
  if (!item.required || !needsSubmission(item)) return false;
  const endsOn = item.endsOn ?? history?.firstRequestedOn ?? today;
  const daysSinceReminderDate = getDaysSinceReminderDate(endsOn, today);
  if (daysSinceReminderDate === null) return false;
  return !history || daysBetween(history.lastRequestedOn, today) > daysSinceReminderDate;
}
