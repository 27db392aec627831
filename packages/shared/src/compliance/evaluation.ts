import {
  complianceStatusSchema,
  type CalendarDate,
  type ComplianceStatus,
  type Requirement,
} from '@toeboard/contracts';
import { addDays, daysBetween } from '../calendar';

/** The result of evaluating one requirement on one date. */
export interface RequirementResult {
  typeId: string;
  name: string;
  status: ComplianceStatus;
  /** The end of the latest span that has started. Null if there is none, or if it is unbounded. */
  endsOn: CalendarDate | null;
  /** Days until `endsOn`: 0 on that day, negative after it. */
  daysLeft: number | null;
  /** The start of the first span that is still in the future. */
  resumesOn: CalendarDate | null;
  /** Set while a waiver is in force. */
  waivedUntil: CalendarDate | null;
}

export interface Evaluation {
  status: ComplianceStatus;
  /** Not suspended, and nothing is missing or expired without a waiver. */
  cleared: boolean;
  suspended: boolean;
  /** One for each requirement, worst first. */
  results: RequirementResult[];
}

/** The input of the rule: a company or a worker on one portal. `Subcontractor` satisfies it. */
export interface ComplianceSubject {
  requirements: readonly Requirement[];
  suspension?: object | null;
}

export function evaluateRequirement(
  requirement: Requirement,
  today: CalendarDate,
): RequirementResult {
  const { typeId, name, warnDays, cover, waivedUntil } = requirement;
  const startedSpans = cover.filter(([from]) => from <= today);
  const endsOn = startedSpans.at(-1)?.[1] ?? null;
  const daysLeft = endsOn === null ? null : daysBetween(today, endsOn);

  return {
    typeId,
    name,
    status: startedSpans.length === 0 ? 'missing' : getExpiryStatus(daysLeft, warnDays),
    endsOn,
    daysLeft,
    resumesOn: cover[startedSpans.length]?.[0] ?? null,
    waivedUntil: waivedUntil !== undefined && waivedUntil >= today ? waivedUntil : null,
  };
}

/** Returns the status of a span that has started. `daysLeft` is null for an unbounded span. */
export function getExpiryStatus(
  daysLeft: number | null,
  warnDays: number,
): Exclude<ComplianceStatus, 'missing'> {
  if (daysLeft === null || daysLeft > warnDays) return 'compliant';
  return daysLeft < 0 ? 'expired' : 'expiring';
}

/** Missing or expired. */
export function isUncovered(status: ComplianceStatus): boolean {
  return status === 'missing' || status === 'expired';
}

/** Whether the result makes `cleared` false. */
export function isBlocking({ status, waivedUntil }: RequirementResult): boolean {
  return isUncovered(status) && waivedUntil === null;
}

/** Sorts statuses worst first. */
export function compareStatuses(a: ComplianceStatus, b: ComplianceStatus): number {
  return complianceStatusSchema.options.indexOf(a) - complianceStatusSchema.options.indexOf(b);
}

type SortFields = Pick<Evaluation, 'status' | 'cleared'>;

/** Sorts holders that are not cleared first, then by worst status. */
export function compareEvaluations(a: SortFields, b: SortFields): number {
  return Number(a.cleared) - Number(b.cleared) || compareStatuses(a.status, b.status);
}

function compareResults(a: RequirementResult, b: RequirementResult): number {
  return (
    compareStatuses(a.status, b.status) ||
    Number(isBlocking(b)) - Number(isBlocking(a)) ||
    (a.daysLeft ?? Number.MAX_SAFE_INTEGER) - (b.daysLeft ?? Number.MAX_SAFE_INTEGER)
  );
}

/** The compliance rule. The server stores its result, and the app re-evaluates it when the date changes. */
export function evaluateCompliance(
  { requirements, suspension }: ComplianceSubject,
  today: CalendarDate,
): Evaluation {
  const results = requirements
    .map((requirement) => evaluateRequirement(requirement, today))
    .sort(compareResults);
  const suspended = Boolean(suspension);
  return {
    status: results[0]?.status ?? 'compliant',
    cleared: !suspended && !results.some(isBlocking),
    suspended,
    results,
  };
}

/** Returns the first date after `today` on which a status can change or a waiver ends. */
export function getNextChangeDate(
  requirements: readonly Requirement[],
  today: CalendarDate,
): CalendarDate | null {
  const dayOffsets = requirements.flatMap((requirement) => {
    const { daysLeft, resumesOn, waivedUntil } = evaluateRequirement(requirement, today);
    return [
      ...(daysLeft === null ? [] : [daysLeft - requirement.warnDays, daysLeft + 1]),
      ...(resumesOn === null ? [] : [daysBetween(today, resumesOn)]),
      ...(waivedUntil === null ? [] : [daysBetween(today, waivedUntil) + 1]),
    ].filter((days) => days > 0);
  });
  return dayOffsets.length === 0 ? null : addDays(today, Math.min(...dayOffsets));
}
