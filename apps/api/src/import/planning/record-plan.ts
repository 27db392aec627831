import type { ImportProblem, QualificationState } from '@toeboard/contracts';
import { nameKey, RECORD_STATUS_LABELS } from '@toeboard/shared';
import type { ParsedRecord } from '../parsing/record-parser';
import type { StoredRecord } from './stored-companies';

type RecordFields = Omit<StoredRecord, 'id'>;

/** A record of the file, with its type and worker resolved. */
export type ImportedRecord = ParsedRecord & RecordFields & { workerName: string | null };

export interface RecordPlan {
  newRecords: ImportedRecord[];
  revocations: { recordId: string; source: ImportedRecord }[];
  problems: ImportProblem[];
}

/** A record in the state that it will have after the import. Only a stored one has an `id`. */
type KnownRecord = RecordFields & { id?: string };

function getIdentityKey({ typeId, workerId, expiresOn }: RecordFields): string {
  return `${typeId}/${workerId}/${expiresOn}`;
}

function isEqualOrUnknown(a: string | null, b: string | null): boolean {
  return a === null || b === null || a === b || nameKey(a) === nameKey(b);
}

function describeConflict(record: ImportedRecord, state: QualificationState): ImportProblem {
  const label = state === 'approved' ? state : RECORD_STATUS_LABELS[state].toLowerCase();
  const message = `This ${record.typeName} record is already ${label}, and stays so.`;
  return { row: record.row, column: record.column, message };
}

/**
 * Compares one company's `records` with its `storedRows`. Two records are the same if they have one
 * holder, type and expiry date, and neither their numbers nor their issue dates contradict.
 */
export function planRecords(
  records: readonly ImportedRecord[],
  storedRows: readonly StoredRecord[],
): RecordPlan {
  const plan: RecordPlan = { newRecords: [], revocations: [], problems: [] };
  const knownByKey = new Map<string, KnownRecord[]>();
  const getKnownRecords = (record: RecordFields): KnownRecord[] => {
    const key = getIdentityKey(record);
    const knownRecords = knownByKey.get(key) ?? [];
    knownByKey.set(key, knownRecords);
    return knownRecords;
  };
  for (const storedRow of storedRows) getKnownRecords(storedRow).push({ ...storedRow });

  // Approved records go last, so that a file which also lists one as suspended never approves it.
  const approvedLast = records.toSorted(
    (a, b) => Number(a.state === 'approved') - Number(b.state === 'approved'),
  );
  for (const record of approvedLast) {
    const knownRecords = getKnownRecords(record);
    const matches = knownRecords.filter(
      ({ number, issuedOn }) =>
        isEqualOrUnknown(number, record.number) && isEqualOrUnknown(issuedOn, record.issuedOn),
    );
    if (matches.some(({ state }) => state === record.state)) continue;

    const match = matches.find(({ state }) => state === 'approved') ?? matches[0];
    if (!match) {
      knownRecords.push(record);
      plan.newRecords.push(record);
    } else if (match.id && match.state === 'approved' && record.state === 'revoked') {
      match.state = 'revoked';
      plan.revocations.push({ recordId: match.id, source: record });
    } else {
      plan.problems.push(describeConflict(record, match.state));
    }
  }
  return plan;
}
