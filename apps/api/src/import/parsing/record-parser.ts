import {
  createQualificationSchema,
  createQualificationTypeSchema,
  getExpiryError,
  type Qualification,
  type QualificationState,
  type QualificationType,
} from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { randomUUID } from 'node:crypto';
import { InvalidFieldError } from '../../common/errors';
import type { ImportContext } from '../import-context';
import type { SheetRow } from '../reading/sheet';
import type { CellReader } from './cell-reader';
import {
  abbreviateText,
  createTextParser,
  isNo,
  isYes,
  memoizeParser,
  parseDate,
  parseStanding,
  type CellParser,
} from './cell-values';
import type { RecordColumns, ResolvedMapping } from './mapping';

/** More distinct names than this mean that the `typeName` column holds something else. */
const MAX_NEW_TYPES = 200;

/** Of two standings for one record, the one that is later in this list applies. */
const STATE_PRECEDENCE: QualificationState[] = ['approved', 'pending', 'rejected', 'revoked'];
/** Excludes the `No (suspended)` of exports, which describes a portal's decision and not a record. */
const REVOCATION_WORD =
  /(?<!^No \()\b(?:suspended|revoked|cancell?ed|(?:de)?barred|blacklisted|terminated|do not use)\b/i;
const APPROVAL_HEADER = /^(?:is |still )?(?:active|approved|current|valid|verified)\W*$/i;

export type ParsedType = Pick<QualificationType, 'id' | 'name' | 'expires' | 'heldBy'>;

export interface ParsedRecord extends Pick<
  Qualification,
  'typeName' | 'number' | 'issuedOn' | 'expiresOn' | 'state'
> {
  /** Where to report a conflict with a stored record. */
  row: number;
  column: string;
  /** `nameKey` of the worker who holds it, or null if the company does. */
  workerKey: string | null;
}

/** A record whose `type` is registered only if the row's standings are valid too. */
interface Candidate {
  type: ParsedType;
  record: ParsedRecord;
}

const parseNumberCell = createTextParser(createQualificationSchema.shape.number);

/** True for a note such as `Suspended in May`, `Yes` under `Suspended?`, and `No` under `Active?`. */
function contradictsApproval(header: string, text: string): boolean {
  if (isNo(text)) return APPROVAL_HEADER.test(header);
  return REVOCATION_WORD.test(isYes(text) ? header : text);
}

/** Reads qualifications from rows. A record with any invalid cell is reported and omitted. */
export class RecordParser {
  /** The unknown types that have at least one valid record. */
  readonly newTypes: ParsedType[] = [];
  private readonly typesByKey: Map<string, ParsedType>;
  private readonly parseDateCell: CellParser<string>;
  private readonly parseStandingCell = memoizeParser(parseStanding);
  private readonly parseTypeCell = memoizeParser(
    createTextParser(createQualificationTypeSchema.shape.name),
  );

  constructor(
    private readonly reader: CellReader,
    private readonly mapping: ResolvedMapping,
    private readonly context: ImportContext,
  ) {
    this.typesByKey = new Map(context.types.map((type) => [nameKey(type.name), type]));
    this.parseDateCell = memoizeParser((text) => parseDate(text, mapping.dateOrder));
  }

  parseRecords(row: SheetRow, workerKey: string | null): ParsedRecord[] {
    const { recordColumns, rowStandingIndexes } = this.mapping;
    let candidates = recordColumns.flatMap((columns) => {
      const candidate = this.parseCandidate(row, columns, workerKey);
      return candidate ? this.applyStanding(row, columns.indexes.standing, [candidate]) : [];
    });
    for (const index of rowStandingIndexes) candidates = this.applyStanding(row, index, candidates);

    for (const { type } of candidates) this.registerType(type);
    const records = candidates.map(({ record }) => record);
    if (records.some(({ state }) => state === 'approved')) this.reportIgnoredRevocations(row);
    return records;
  }

  private parseCandidate(
    row: SheetRow,
    columns: RecordColumns,
    workerKey: string | null,
  ): Candidate | null {
    const { reader, mapping } = this;
    const { indexes } = columns;
    const typeIndex = columns.typeName ? undefined : mapping.indexes.typeName;
    // A standing alone is not a record: it can describe a company that has no certificate.
    const filledIndex = [indexes.expiresOn, indexes.issuedOn, indexes.number, typeIndex].find(
      (index) => reader.hasValue(row, index),
    );
    if (filledIndex === undefined) return null;

    const previousProblemCount = reader.problemCount;
    const typeName = columns.typeName ?? reader.readCell(row, typeIndex, this.parseTypeCell);
    const number = reader.readCell(row, indexes.number, parseNumberCell) ?? null;
    const issuedOn = reader.readCell(row, indexes.issuedOn, this.parseDateCell) ?? null;
    const expiresOn = reader.readCell(row, indexes.expiresOn, this.parseDateCell) ?? null;
    if (reader.problemCount > previousProblemCount) return null;

    const rejectRecord = (index: number | undefined, message: string): null => {
      reader.reportProblem(row, index ?? filledIndex, message);
      return null;
    };
    if (!typeName) return rejectRecord(typeIndex, 'Enter the type of this record.');
    const type = this.typesByKey.get(nameKey(typeName)) ?? {
      id: randomUUID(),
      name: typeName,
      expires: true,
      heldBy: workerKey ? 'worker' : 'company',
    };
    if (type.heldBy === 'worker' && !workerKey) {
      const message = `${type.name} is held by workers. Enter the worker’s name.`;
      return rejectRecord(mapping.indexes.workerName, message);
    }
    const expiryError = getExpiryError({ issuedOn, expiresOn }, type);
    if (expiryError) return rejectRecord(indexes.expiresOn, `${expiryError}.`);

    const record: ParsedRecord = {
      row: row.rowNumber,
      column: reader.getHeader(filledIndex),
      typeName: type.name,
      workerKey: type.heldBy === 'worker' ? workerKey : null,
      number,
      issuedOn,
      expiresOn,
      state: 'approved',
    };
    return { type, record };
  }

  /** Returns `candidates` with the standing in column `index`, or none of them if it is invalid. */
  private applyStanding(
    row: SheetRow,
    index: number | undefined,
    candidates: Candidate[],
  ): Candidate[] {
    const { reader, context } = this;
    if (candidates.length === 0 || !reader.hasValue(row, index)) return candidates;
    const standing = reader.readCell(row, index, this.parseStandingCell);
    if (!standing) return [];

    if (standing === 'expired') {
      const hasExpiredRecord = candidates.some(
        ({ record }) => record.expiresOn !== null && record.expiresOn < context.today,
      );
      if (hasExpiredRecord) return candidates;
      const message = 'This says expired, but the expiry date has not passed. Correct one of them.';
      reader.reportProblem(row, index, message);
      return [];
    }

    for (const { record } of candidates) {
      if (STATE_PRECEDENCE.indexOf(standing) < STATE_PRECEDENCE.indexOf(record.state)) continue;
      record.state = standing;
      record.column = reader.getHeader(index);
    }
    return candidates;
  }

  private reportIgnoredRevocations(row: SheetRow): void {
    const { reader, mapping } = this;
    for (const index of mapping.ignoredIndexes) {
      const text = row.cells[index] ?? '';
      if (!contradictsApproval(reader.getHeader(index), text)) continue;
      const message = `“${abbreviateText(text)}” is not imported, so this row’s records still count. If they should not, give the row the standing Suspended.`;
      reader.reportProblem(row, index, message);
    }
  }

  private registerType(type: ParsedType): void {
    const typeKey = nameKey(type.name);
    if (this.typesByKey.has(typeKey)) return;
    if (this.newTypes.length === MAX_NEW_TYPES) {
      throw new InvalidFieldError(
        'columns',
        `This would create over ${MAX_NEW_TYPES} qualification types. Check which column holds the type.`,
      );
    }
    this.typesByKey.set(typeKey, type);
    this.newTypes.push(type);
  }
}
