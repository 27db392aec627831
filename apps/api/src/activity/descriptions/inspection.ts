import type { Hazard, Inspection } from '@toeboard/contracts';
import { calculateScore, describeScore, HAZARD_KIND_LABELS, joinDetails } from '@toeboard/shared';
import { type AuditedChange, type Description } from './description';

export function describeInspection({ label, after }: AuditedChange<Inspection>): Description {
  const score = calculateScore(after?.passedCount ?? 0, after?.failedCount ?? 0);
  return {
    text: `finished the inspection “${label}”`,
    detail: joinDetails([after?.location, describeScore(score)]),
  };
}

export function describeHazard({ label, before, after }: AuditedChange<Hazard>): Description {
  const subject = `the ${HAZARD_KIND_LABELS[after?.kind ?? 'hazard'].toLowerCase()} “${label}”`;
  if (!before) return { text: `reported ${subject}` };
  if (after?.state === 'closed') return { text: `closed ${subject}`, detail: after.closingNote };
  return { text: `raised an action from ${subject}` };
}
