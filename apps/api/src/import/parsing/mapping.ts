import type {
  CustomField,
  DateOrder,
  ImportColumn,
  ImportField,
  ImportMapping,
} from '@toeboard/contracts';
import { analyzeDateOrder, isRecordField, nameKey, type RecordField } from '@toeboard/shared';
import { InvalidFieldError, NotVisibleError } from '../../common/errors';
import type { ImportContext } from '../import-context';
import { findCustomField, guessType } from '../layout/header-targets';
import { extractTypeName, getTypeKey } from '../layout/header-words';

type ColumnIndexes<Field extends ImportField> = Partial<Record<Field, number>>;

/** The columns that yield one record per row. */
export interface RecordColumns {
  /** Null if the `typeName` column names the type in each row. */
  typeName: string | null;
  indexes: ColumnIndexes<RecordField>;
}

/** A validated mapping, with every default applied. */
export interface ResolvedMapping {
  indexes: ColumnIndexes<ImportField> & { companyName: number };
  customColumns: { index: number; field: CustomField }[];
  recordColumns: RecordColumns[];
  /** The standing columns that apply to every record of a row. */
  rowStandingIndexes: number[];
  ignoredIndexes: number[];
  dateOrder: DateOrder | null;
}

function createMappingError(message: string): InvalidFieldError {
  return new InvalidFieldError('columns', message);
}

/** Replaces the guess in `columns` with `mapping`. A column that `mapping` omits is ignored. */
function applyMapping(
  columns: readonly ImportColumn[],
  mapping: ImportMapping,
  { customFields }: ImportContext,
): ImportColumn[] {
  const entriesByIndex = new Map(mapping.columns.map((entry) => [entry.index, entry]));
  const hasUnknownIndex = mapping.columns.some(({ index }) => index >= columns.length);
  if (hasUnknownIndex || entriesByIndex.size < mapping.columns.length) {
    throw createMappingError(`Each index must be unique and less than ${columns.length}`);
  }
  return columns.map((column) => {
    const { field = null, typeId, typeName, customKey } = entriesByIndex.get(column.index) ?? {};
    const defaultKey =
      field === 'custom' ? findCustomField(column.header, customFields)?.key : undefined;
    return { ...column, field, typeId, typeName, customKey: customKey ?? defaultKey };
  });
}

function requireDistinctTargets(columns: readonly ImportColumn[]): void {
  const columnsByTarget = new Map<string, ImportColumn>();
  for (const column of columns) {
    const target = column.field === 'custom' ? `custom:${column.customKey}` : `${column.field}`;
    const duplicate = columnsByTarget.get(target);
    if (duplicate) {
      throw createMappingError(
        `“${duplicate.header}” and “${column.header}” are set to the same thing. Change one of them.`,
      );
    }
    columnsByTarget.set(target, column);
  }
}

function toIndexes(columns: readonly ImportColumn[]): ColumnIndexes<ImportField> {
  requireDistinctTargets(columns);
  return Object.fromEntries(columns.map(({ field, index }) => [field, index]));
}

/** Returns the name of the type that a record's `column` belongs to, or null if each row names it. */
function resolveTypeName(
  column: ImportColumn,
  columns: readonly ImportColumn[],
  context: ImportContext,
): string | null {
  if (column.typeId) {
    const type = context.types.find(({ id }) => id === column.typeId);
    if (!type) throw new NotVisibleError();
    return type.name;
  }
  if (column.typeName) return column.typeName;

  const [expiry, ...otherExpiries] = columns.filter(({ field }) => field === 'expiresOn');
  if (expiry && expiry !== column && otherExpiries.length === 0) {
    return resolveTypeName(expiry, columns, context);
  }
  if (columns.some(({ field }) => field === 'typeName')) return null;
  return resolveTypeName({ ...column, ...guessType(column.header, context.types) }, [], context);
}

/** Whether `column` is a standing that neither its mapping nor its header ties to one of several types. */
function isRowStanding(column: ImportColumn, columns: readonly ImportColumn[]): boolean {
  if (column.field !== 'standing' || column.typeId || column.typeName) return false;
  const typeKey = getTypeKey(extractTypeName(column.header));
  const expiryTypeKeys = columns
    .filter(({ field }) => field === 'expiresOn')
    .map(({ header }) => getTypeKey(extractTypeName(header)));
  return typeKey === '' || expiryTypeKeys.length === 1 || !expiryTypeKeys.includes(typeKey);
}

function groupRecordColumns(
  columns: readonly ImportColumn[],
  context: ImportContext,
): RecordColumns[] {
  const groups = new Map<string, { typeName: string | null; members: ImportColumn[] }>();
  for (const column of columns.filter(({ field }) => isRecordField(field))) {
    const typeName = resolveTypeName(column, columns, context);
    const typeKey = nameKey(typeName ?? '');
    groups.set(typeKey, { typeName, members: [...(groups.get(typeKey)?.members ?? []), column] });
  }

  const typeColumn = columns.find(({ field }) => field === 'typeName');
  if (typeColumn && !groups.has('')) {
    throw createMappingError(
      `“${typeColumn.header}” names a type in each row, so it needs a column for that type’s expiry date.`,
    );
  }

  return [...groups].map(([typeKey, { typeName, members }]) => {
    const indexes = toIndexes(members);
    const expires = context.types.find(({ name }) => nameKey(name) === typeKey)?.expires ?? true;
    if (typeName && expires && indexes.expiresOn === undefined) {
      throw createMappingError(
        `“${members[0]?.header}” belongs to ${typeName}, which also needs a column for its expiry date.`,
      );
    }
    return { typeName, indexes };
  });
}

function resolveDateOrder(
  columns: readonly ImportColumn[],
  { customFields }: ImportContext,
): DateOrder | null {
  const analysis = analyzeDateOrder(columns, customFields);
  if (!analysis.dependsOnOrder || analysis.detectedOrder) return analysis.detectedOrder;
  const cause = analysis.hasMixedOrders
    ? 'Some dates in this file have the day first and others the month.'
    : `“${analysis.ambiguousDate?.text}” could have the day or the month first.`;
  throw new InvalidFieldError('dateOrder', `${cause} Choose the date order.`);
}

/** Validates `mapping` against a sheet's columns. Throws 400 if the sheet cannot be imported with it. */
export function resolveMapping(
  sheetColumns: readonly ImportColumn[],
  mapping: ImportMapping,
  context: ImportContext,
): ResolvedMapping {
  const columns = applyMapping(sheetColumns, mapping, context);
  const { companyName, ...indexes } = toIndexes(
    columns.filter(({ field }) => field && !isRecordField(field)),
  );
  if (companyName === undefined) {
    throw createMappingError('Choose the column that holds the company names.');
  }

  const customColumns = columns
    .filter(({ field }) => field === 'custom')
    .map(({ index, header, customKey }) => {
      const field = context.customFields.find(({ key }) => key === customKey);
      if (!field) throw createMappingError(`This portal has no custom field for “${header}”.`);
      return { index, field };
    });
  const rowStandings = columns.filter((column) => isRowStanding(column, columns));
  const otherColumns = columns.filter((column) => !rowStandings.includes(column));
  return {
    indexes: { ...indexes, companyName },
    customColumns,
    recordColumns: groupRecordColumns(otherColumns, context),
    rowStandingIndexes: rowStandings.map(({ index }) => index),
    ignoredIndexes: columns.filter(({ field }) => !field).map(({ index }) => index),
    dateOrder: mapping.dateOrder ?? resolveDateOrder(columns, context),
  };
}
