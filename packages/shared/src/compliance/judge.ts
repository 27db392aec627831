import {
  complianceStatusSchema,
  type CalendarDate,
  type ComplianceStatus,
  type Requirement,
} from '@toeboard/contracts';
import { addDays, daysBetween } from '../calendar';

/** How one requirement stands on one day. */
export interface Finding {
  typeId: string;
  name: string;
  status: ComplianceStatus;
  /** The last day of the cover that runs now, or that ran last. Null if none, or if it has no end. */
  endsOn: CalendarDate | null;
  /** Days until `endsOn`: 0 on that day, negative after it. */
  daysLeft: number | null;
  /** When cover that has not started yet begins. */
  resumesOn: CalendarDate | null;
  /** Set while a waiver is in force. */
  waivedUntil: CalendarDate | null;
}

export interface Verdict {
  status: ComplianceStatus;
  /** Not suspended, and nothing is missing or expired without a waiver. */
  cleared: boolean;
  suspended: boolean;
  /** One for each requirement, worst first. */
  findings: Finding[];
}

/** A company or worker on a portal, as far as the rule needs. A `Subcontractor` is one. */
export interface Judged {
  requirements: readonly Requirement[];
  suspension?: object | null;
}

export function judgeRequirement(requirement: Requirement, today: CalendarDate): Finding {
  const { typeId, name, warnDays, cover, waivedUntil } = requirement;
  const started = cover.filter(([from]) => from <= today);
  const endsOn = started.at(-1)?.[1] ?? null;
  const daysLeft = endsOn === null ? null : daysBetween(today, endsOn);

  return {
    typeId,
    name,
    status: started.length === 0 ? 'missing' : statusWith(daysLeft, warnDays),
    endsOn,
    daysLeft,
    resumesOn: cover[started.length]?.[0] ?? null,
    waivedUntil: waivedUntil !== undefined && waivedUntil >= today ? waivedUntil : null,
  };
}

/** The status of cover that has started, and has this many days left. */
export function statusWith(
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

/** Whether this finding keeps its holder off site. */
export function blocks({ status, waivedUntil }: Finding): boolean {
  return isUncovered(status) && waivedUntil === null;
}

/** Sorts statuses worst first. */
export function compareStatus(a: ComplianceStatus, b: ComplianceStatus): number {
  return complianceStatusSchema.options.indexOf(a) - complianceStatusSchema.options.indexOf(b);
}

function worstFirst(a: Finding, b: Finding): number {
  return (
    compareStatus(a.status, b.status) ||
    Number(blocks(b)) - Number(blocks(a)) ||
    (a.daysLeft ?? Number.MAX_SAFE_INTEGER) - (b.daysLeft ?? Number.MAX_SAFE_INTEGER)
  );
}

/** The compliance rule. The server stores its answer for today, and the app asks again each day. */
export function judge({ requirements, suspension }: Judged, today: CalendarDate): Verdict {
  const findings = requirements.map((each) => judgeRequirement(each, today)).sort(worstFirst);
  const suspended = Boolean(suspension);
  return {
    status: findings[0]?.status ?? 'compliant',
    cleared: !suspended && !findings.some(blocks),
    suspended,
    findings,
  };
}

/** The next day on which time alone can change a finding's status or end its waiver. */
export function nextChangeOn(
  requirements: readonly Requirement[],
  today: CalendarDate,
): CalendarDate | null {
  const waits = requirements.flatMap((requirement) => {
    const { daysLeft, resumesOn, waivedUntil } = judgeRequirement(requirement, today);
    return [
      ...(daysLeft === null ? [] : [daysLeft - requirement.warnDays, daysLeft + 1]),
      ...(resumesOn === null ? [] : [daysBetween(today, resumesOn)]),
      ...(waivedUntil === null ? [] : [daysBetween(today, waivedUntil) + 1]),
    ].filter((days) => days > 0);
  });
  return waits.length === 0 ? null : addDays(today, Math.min(...waits));
}
