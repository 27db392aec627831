import { MAX_IMPORT_LIST_LENGTH, type ImportSummary } from '@toeboard/contracts';
import type { ParsedSheet } from '../sheet.worker';
import { getOutcome, type CompanyPlan } from './company-plan';

export const EMPTY_SUMMARY: Readonly<ImportSummary> = {
  created: 0,
  updated: 0,
  unchanged: 0,
  known: 0,
  rowsSkipped: 0,
  workersCreated: 0,
  recordsCreated: 0,
  recordsRevoked: 0,
  newTypes: [],
  problemCount: 0,
  problems: [],
};

/** Returns the summary of `sheet` before any of its companies is counted. */
export function createSummary(sheet: ParsedSheet): ImportSummary {
  const { rowsSkipped, problemCount, problems } = sheet;
  const newTypes = sheet.newTypes.map(({ name }) => ({ name, companyCount: 0 }));
  return { ...EMPTY_SUMMARY, rowsSkipped, problemCount, problems, newTypes };
}

/** Adds one batch of `plans` to `summary`, in place. */
export function addToSummary(summary: ImportSummary, plans: readonly CompanyPlan[]): void {
  for (const plan of plans) {
    const outcome = getOutcome(plan);
    if (outcome === 'new' || outcome === 'known') summary.created += 1;
    if (outcome === 'known') summary.known += 1;
    if (outcome === 'changed') summary.updated += 1;
    if (outcome === 'unchanged') summary.unchanged += 1;
    summary.workersCreated += plan.newWorkers.length;
    summary.recordsCreated += plan.newRecords.length;
    summary.recordsRevoked += plan.revocations.length;
  }
  for (const type of summary.newTypes) {
    type.companyCount += plans.filter(({ newRecords }) =>
      newRecords.some(({ typeName }) => typeName === type.name),
    ).length;
  }

  const problems = plans.flatMap((plan) => plan.problems);
  summary.problemCount += problems.length;
  summary.problems = [...summary.problems, ...problems]
    .sort((a, b) => a.row - b.row)
    .slice(0, MAX_IMPORT_LIST_LENGTH);
}
