import type {
  CalendarDate,
  GateOutcome,
  Requirement,
  Roster,
  RosterWorker,
} from '@toeboard/contracts';
import { dateIn } from '../calendar';
import {
  evaluateCompliance,
  formatFullReason,
  isBlocking,
  NO_REQUIREMENTS,
  type Evaluation,
  type RequirementResult,
} from '../compliance';
import { parseCardCode } from './card-code';
import { findRosterEntry, type RosterEntry } from './search';

const MAX_ROSTER_AGE_MS = 24 * 3_600_000;
/** How far a device's clock may lag the server's, or step backwards, before it is distrusted. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

export const GATE_OUTCOME_LABELS: Record<GateOutcome, string> = {
  cleared: 'Cleared',
  not_cleared: 'Not cleared',
  cannot_confirm: 'Cannot confirm',
};

export type GateRequest = { method: 'card'; code: string } | { method: 'name'; workerId: string };

/** A device's copy of a roster, and the state of its clock. */
export interface GateContext {
  roster: Roster;
  /** The server's time when it built `roster`. */
  generatedAt: string;
  timeZone: string;
  /** The device's time, in epoch milliseconds. */
  now: number;
  /** Whether the device's clock has moved backwards since it fetched `roster`. */
  hasClockRolledBack: boolean;
}

export interface EvaluatedEntry extends RosterEntry {
  workerEvaluation: Evaluation;
  companyEvaluation: Evaluation;
}

export interface GateDecision {
  outcome: GateOutcome;
  /** Whole sentences, most important first. Never empty. */
  reasons: string[];
  /** Null if the card or worker is not on the roster. */
  entry: EvaluatedEntry | null;
}

/** Returns why the copy cannot clear anyone, or null if it can. */
export function getRosterProblem({
  generatedAt,
  now,
  hasClockRolledBack,
}: GateContext): string | null {
  const ageMs = now - Date.parse(generatedAt);
  if (hasClockRolledBack || ageMs < -CLOCK_TOLERANCE_MS) {
    return "This device's clock is behind or was set back. Correct it, then go online.";
  }
  if (ageMs <= MAX_ROSTER_AGE_MS) return null;
  return 'The data on this device is more than 24 hours old. Go online to update it.';
}

function findEntry(roster: Roster, request: GateRequest): RosterEntry | undefined {
  if (request.method === 'name')
    return findRosterEntry(roster, ({ id }) => id === request.workerId);
  const cardId = parseCardCode(request.code);
  if (!cardId) return undefined;
  return findRosterEntry(
    roster,
    (worker) => worker.cardId === cardId || worker.withdrawnCardIds.includes(cardId),
  );
}

export function getRosterRequirements(
  { covers }: RosterWorker,
  types: Roster['types'],
): Requirement[] {
  return types.flatMap((type, index) =>
    covers[index] === null ? [] : [{ ...type, cover: covers[index] ?? [] }],
  );
}

function evaluateWorker(
  worker: RosterWorker,
  types: Roster['types'],
  today: CalendarDate,
): Evaluation {
  return evaluateCompliance({ requirements: getRosterRequirements(worker, types) }, today);
}

function formatResults(
  { company, workerEvaluation, companyEvaluation }: EvaluatedEntry,
  predicate: (result: RequirementResult) => boolean,
): string[] {
  return [
    ...workerEvaluation.results.filter(predicate).map(formatFullReason),
    ...companyEvaluation.results
      .filter(predicate)
      .map((result) => `${company.name}: ${formatFullReason(result)}`),
  ];
}

function listBlockingReasons(entry: EvaluatedEntry, request: GateRequest): string[] {
  const { worker, company } = entry;
  if (worker.removedAt) return [`This worker was removed from ${company.name}.`];
  const isCardWithdrawn =
    request.method === 'card' && parseCardCode(request.code) !== worker.cardId;
  return [
    ...(isCardWithdrawn ? ['This card was withdrawn.'] : []),
    ...(company.suspension ? [`${company.name} is suspended: ${company.suspension.reason}`] : []),
    ...formatResults(entry, isBlocking),
  ];
}

/** Lists what expires soon or is waived, so that the worker can be told. */
function listClearedReasons(entry: EvaluatedEntry): string[] {
  const warnings = formatResults(entry, ({ status }) => status !== 'compliant');
  if (warnings.length > 0) return warnings;
  const requirementCount =
    entry.workerEvaluation.results.length + entry.companyEvaluation.results.length;
  return [
    requirementCount === 0 ? `${NO_REQUIREMENTS}.` : 'Every required qualification is valid.',
  ];
}

/** The gate rule: the compliance rule for the worker and for the company, on a copy that can be trusted. */
export function decideGateCheck(request: GateRequest, context: GateContext): GateDecision {
  const { roster, generatedAt, timeZone, now } = context;
  const found = findEntry(roster, request);
  if (!found) {
    const reason = `This ${request.method === 'card' ? 'card' : 'worker'} is not known on this portal.`;
    return { outcome: 'not_cleared', reasons: [reason], entry: null };
  }

  const today = dateIn(timeZone, new Date(Math.max(now, Date.parse(generatedAt))));
  const entry = {
    ...found,
    workerEvaluation: evaluateWorker(found.worker, roster.types, today),
    companyEvaluation: evaluateCompliance(found.company, today),
  };
  const reasons = listBlockingReasons(entry, request);
  if (reasons.length > 0) return { outcome: 'not_cleared', reasons, entry };

  const rosterProblem = getRosterProblem(context);
  if (rosterProblem) return { outcome: 'cannot_confirm', reasons: [rosterProblem], entry };
  return { outcome: 'cleared', reasons: listClearedReasons(entry), entry };
}
