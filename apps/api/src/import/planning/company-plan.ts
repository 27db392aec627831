import type { CustomField, CustomValues, ImportProblem, PreviewCompany } from '@toeboard/contracts';
import {
  counted,
  formatDate,
  nameKey,
  RECORD_STATUS_LABELS,
  SHEET_HEADERS,
} from '@toeboard/shared';
import { createRowId } from '../../database/row-id';
import { pickChangedFields } from '../../database/rows';
import type { WorkerRow } from '../../database/schema';
import type { ParsedCompany } from '../parsing/table-parser';
import { planRecords, type ImportedRecord, type RecordPlan } from './record-plan';
import type { StoredCompany } from './stored-companies';

/** A preview shows the dates of this many of a company's new records, and counts the others. */
const MAX_DESCRIBED_RECORDS = 4;

/** The writes that bring one company into line with the file. */
export interface CompanyPlan extends RecordPlan {
  source: ParsedCompany;
  stored: StoredCompany | undefined;
  changedDetails: ParsedCompany['details'];
  changedValues: CustomValues;
  newWorkers: Pick<WorkerRow, 'id' | 'name' | 'trade'>[];
}

/** A difference in letter case or spacing is not a change. */
function pickChangedDetails(
  { details }: ParsedCompany,
  { company }: StoredCompany,
): ParsedCompany['details'] {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) => nameKey(value) !== nameKey(company[field as keyof typeof details] ?? ''),
    ),
  );
}

export function planCompany(
  source: ParsedCompany,
  stored: StoredCompany | undefined,
  typeIdsByName: ReadonlyMap<string, string>,
): CompanyPlan {
  const workersByKey = new Map(stored?.workers.map((worker) => [nameKey(worker.name), worker]));
  const newWorkers: CompanyPlan['newWorkers'] = [];
  const workerProblems: ImportProblem[] = [];
  for (const { key: workerKey, row, column, name, trade } of source.workers) {
    const storedWorker = workersByKey.get(workerKey);
    if (!storedWorker) {
      const id = createRowId();
      workersByKey.set(workerKey, { id, name, removedAt: null });
      newWorkers.push({ id, name, trade });
    } else if (storedWorker.removedAt) {
      // An outdated file must not undo a removal.
      const message = `${name} was removed from this company, so their records are left out. Restore the worker, then import again.`;
      workerProblems.push({ row, column, message });
    }
  }

  const records = source.records.flatMap((record): ImportedRecord | [] => {
    const typeId = typeIdsByName.get(record.typeName);
    if (!typeId) throw new Error(`typeIdsByName has no entry for "${record.typeName}"`);
    const worker = record.workerKey ? workersByKey.get(record.workerKey) : undefined;
    if (worker?.removedAt) return [];
    return { typeId, workerId: worker?.id ?? null, workerName: worker?.name ?? null, ...record };
  });
  const { newRecords, revocations, problems } = planRecords(records, stored?.records ?? []);
  const storedValues = stored?.subcontractor?.customValues ?? {};
  return {
    source,
    stored,
    changedDetails: stored ? pickChangedDetails(source, stored) : source.details,
    changedValues: pickChangedFields(storedValues, source.customValues) as CustomValues,
    newWorkers,
    newRecords,
    revocations,
    problems: [...workerProblems, ...problems],
  };
}

export function hasEntries(collection: object): boolean {
  return Object.keys(collection).length > 0;
}

export function getOutcome(plan: CompanyPlan): PreviewCompany['outcome'] {
  if (!plan.stored) return 'new';
  if (!plan.stored.subcontractor) return 'known';
  const { changedDetails, changedValues, newWorkers, newRecords, revocations } = plan;
  const changes = [changedDetails, changedValues, newWorkers, newRecords, revocations];
  return changes.some(hasEntries) ? 'changed' : 'unchanged';
}

function describeRecord({ typeName, workerName, expiresOn, state }: ImportedRecord): string {
  const holder = workerName ? ` for ${workerName}` : '';
  const expiry = expiresOn ? ` to ${formatDate(expiresOn)}` : '';
  const standing = state === 'approved' ? '' : ` (${RECORD_STATUS_LABELS[state].toLowerCase()})`;
  return typeName + holder + expiry + standing;
}

/** Names only the file's values: the stored ones may come from a portal that the user cannot see. */
export function describeChanges(plan: CompanyPlan, customFields: readonly CustomField[]): string[] {
  const { changedDetails, changedValues, newWorkers } = plan;
  const records = [...plan.revocations.map(({ source }) => source), ...plan.newRecords];
  const omittedCount = records.length - MAX_DESCRIBED_RECORDS;
  return [
    ...records.slice(0, MAX_DESCRIBED_RECORDS).map(describeRecord),
    ...(omittedCount > 0 ? [counted(omittedCount, 'more record')] : []),
    ...(newWorkers.length > 0 ? [counted(newWorkers.length, 'new worker')] : []),
    ...Object.entries(changedDetails).map(
      ([field, value]) => `${SHEET_HEADERS[field as keyof typeof changedDetails]}: ${value}`,
    ),
    ...customFields.filter(({ key }) => key in changedValues).map(({ label }) => `Sets ${label}`),
  ];
}
