import type { Score } from '@toeboard/contracts';
import { findItemsWithResult, type AnsweredChecklist } from './answers';

const MIN_GOOD_SCORE = 90;
const MIN_FAIR_SCORE = 75;

/** Rounding never hides a failure: 299 of 300 is 99, not 100. */
export function calculateScore(passedCount: number, failedCount: number): Score {
  const applicableCount = passedCount + failedCount;
  if (applicableCount === 0) return { passedCount, failedCount, score: null };
  const percentage = Math.round((100 * passedCount) / applicableCount);
  return { passedCount, failedCount, score: Math.min(percentage, failedCount > 0 ? 99 : 100) };
}

export function scoreChecklist(checklist: AnsweredChecklist): Score {
  return calculateScore(
    findItemsWithResult(checklist, 'pass').length,
    findItemsWithResult(checklist, 'fail').length,
  );
}

export function formatScore({ score }: Score): string {
  return score === null ? 'No score' : `${score}%`;
}

export function describeScore({ passedCount, failedCount, score }: Score): string {
  if (score === null) return 'No check was applicable';
  return `${passedCount} of ${passedCount + failedCount} passed`;
}

export function getScoreTone({ score }: Score): 'neutral' | 'success' | 'warning' | 'danger' {
  if (score === null) return 'neutral';
  if (score >= MIN_GOOD_SCORE) return 'success';
  return score >= MIN_FAIR_SCORE ? 'warning' : 'danger';
}
