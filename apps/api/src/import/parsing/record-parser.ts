import {
  createQualificationSchema,
  createQualificationTypeSchema,
  getExpiryError,
  type Qualification,
  type QualificationType,
} from '@toeboard/contracts';
import { nameKey } from '@toeboard/shared';
import { randomUUID } from 'node:crypto';
import { InvalidFieldError } from '../../common/errors';
import type { ImportContext } from '../import-context';
import type { SheetRow } from '../reading/sheet';
import type { CellReader } from './cell-reader';
import {
  createTextParser,
  memoizeParser,
  parseDate,
  parseStanding,
  type CellParser,
} from './cell-values';
import type { RecordColumns, ResolvedMapping } from './mapping';

/** More distinct names than this mean that the `typeName` column holds something else. */
const MAX_NEW_TYPES = 200;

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

const parseNumberCell = createTextParser(createQualificationSchema.shape.number);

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

  parseRecord(
    row: SheetRow,
    columns: RecordColumns,
    workerKey: string | null,
  ): ParsedRecord | null {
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
    const standing = reader.readCell(row, indexes.standing, this.parseStandingCell) ?? 'approved';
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
    if (standing === 'expired' && (expiresOn === null || expiresOn >= this.context.today)) {
      const message = 'This says expired, but the expiry date has not passed. Correct one of them.';
      return rejectRecord(indexes.standing, message);
    }

    this.registerType(type);
    return {
      row: row.rowNumber,
      column: reader.getHeader(indexes.standing ?? filledIndex),
      typeName: type.name,
      workerKey: type.heldBy === 'worker' ? workerKey : null,
      number,
      issuedOn,
      expiresOn,
      state: standing === 'expired' ? 'approved' : standing,
    };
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
