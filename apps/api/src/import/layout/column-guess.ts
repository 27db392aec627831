import type { ImportColumn, ImportField } from '@toeboard/contracts';
import { isRecordField } from '@toeboard/shared';
import type { ImportContext } from '../import-context';
import { profileColumns, type ColumnProfile } from './column-profile';
import { findCustomField, findNamedType, guessType } from './header-targets';
import {
  classifyHeader,
  extractTypeName,
  getTypeKey,
  hasExpiryOrCredentialWord,
  isCredentialKind,
  isRowStandingHeader,
  splitWords,
} from './header-words';
import type { Table } from './table';
import { assignWorkerColumns } from './worker-guess';

/** Marks the date of an event, such as `Last updated`. */
const EVENT_WORD =
  /\b(?:date|on$|at$|created|added|updated|modified|reviewed|approved|submitted|received|checked|verified|contacted|inducted|onboarded|joined|hired|signed|trained|attended|last|since|dob|birth|born|timestamp|column|start|finish|left|leaving|paid|seen)\b/u;
/** Marks a planned activity: `Next audit`, `Review due`. `Audit expiry` is still an expiry date. */
const SCHEDULE_WORD =
  /\b(?:next(?! due)|audits?|reviews?|inspections?|visits?|meetings?|appraisal|follow up|call|payment|invoice|booked|planned|scheduled|target|deadline|completion|handover|mobili[sz]ation)\b/;
/** Marks a period that is not a current qualification's: `Contract end`, `Old expiry`, `Renewal sent`. */
const UNRELATED_PERIOD_WORD =
  /\b(?:contract|project|job|employment|(?:on|off) ?site|days|months|sent|requested|reminder|chased|previous|prev|old)\b/;

/** Whether the `words` of a header describe another date than one of a qualification. */
function isUnrelatedDate(words: string): boolean {
  if (UNRELATED_PERIOD_WORD.test(words)) return true;
  return SCHEDULE_WORD.test(words) && !hasExpiryOrCredentialWord(words);
}

/** Guesses a column's field from its own header and content. */
function guessField(profile: ColumnProfile, { types }: ImportContext): ImportField | null {
  const { header, isMostlyDates } = profile.column;
  const { field } = classifyHeader(header);
  const words = splitWords(header).join(' ');
  const namedType = findNamedType(header, types);
  if (profile.isMostlyYesNo) return null;

  if (field === 'expiresOn' || field === 'issuedOn') {
    return namedType || !isUnrelatedDate(words) ? field : null;
  }
  if (field === 'number') return field;
  if (isMostlyDates) {
    return namedType || !(EVENT_WORD.test(words) || isUnrelatedDate(words)) ? 'expiresOn' : null;
  }
  if (field === 'standing') return profile.hasStandings ? field : null;
  if (field === 'companyName') return profile.isMostlyNumbers ? null : field;
  return field ?? (namedType ? 'expiresOn' : null);
}

function selectColumns(columns: ImportColumn[], field: ImportField): ImportColumn[] {
  return columns.filter((column) => column.field === field);
}

/** Leaves each field that is not a record's on the one column whose header names it best. */
function clearDuplicateFields(columns: ImportColumn[]): void {
  const getRank = ({ header }: ImportColumn): number => classifyHeader(header).rank;
  const usedFields = new Set<ImportField>();
  for (const column of columns.toSorted((a, b) => getRank(a) - getRank(b))) {
    if (!column.field || isRecordField(column.field)) continue;
    if (usedFields.has(column.field)) column.field = null;
    else usedFields.add(column.field);
  }
}

/** A custom field takes the last column with its label, because exports put standard columns first. */
function assignCustomFields(columns: ImportColumn[], { customFields }: ImportContext): void {
  const usedKeys = new Set<string>();
  for (const column of columns.toReversed()) {
    const customKey = findCustomField(column.header, customFields)?.key;
    if (!customKey || usedKeys.has(customKey) || column.field === 'companyName') continue;
    usedKeys.add(customKey);
    Object.assign(column, { field: 'custom', customKey });
  }
}

function getColumnTypeKey({ header }: ImportColumn): string {
  return getTypeKey(extractTypeName(header));
}

/** Gives each expiry column a distinct type, except the one whose type each row names. */
function assignExpiryTypes(columns: ImportColumn[], { types }: ImportContext): void {
  const expiryColumns = selectColumns(columns, 'expiresOn');
  const [typeColumn] = selectColumns(columns, 'typeName');
  const rowTypeExpiry =
    typeColumn &&
    expiryColumns.find((column) =>
      ['', getTypeKey(typeColumn.header).replace(/type(?:of)?|name/, '')].includes(
        getColumnTypeKey(column),
      ),
    );
  if (typeColumn && !rowTypeExpiry) typeColumn.field = null;

  const usedTypes = new Set<string>();
  // `Renewal date` can be the last renewal, so `Expiry date` of the same type takes precedence.
  const getRank = ({ header }: ImportColumn): number => Number(/renewal/i.test(header));
  const typedColumns = expiryColumns
    .filter((column) => column !== rowTypeExpiry)
    .sort((a, b) => getRank(a) - getRank(b));
  for (const column of typedColumns) {
    const type = guessType(column.header, types);
    const typeKey = type.typeId ?? getColumnTypeKey(column);
    Object.assign(column, usedTypes.has(typeKey) ? { field: null } : type);
    usedTypes.add(typeKey);
  }
}

function findExpiryColumn(
  column: ImportColumn,
  expiryColumns: ImportColumn[],
): ImportColumn | undefined {
  const typeName = extractTypeName(column.header);
  const [onlyExpiry] = expiryColumns.length === 1 ? expiryColumns : [];
  if (onlyExpiry && !typeName) return onlyExpiry;
  if (onlyExpiry && !getColumnTypeKey(onlyExpiry) && isCredentialKind(typeName)) return onlyExpiry;
  return expiryColumns.find((expiry) => getColumnTypeKey(expiry) === getTypeKey(typeName));
}

/**
 * Pairs each issue date, number and standing with an expiry column, or else ignores it. A standing
 * that can describe the whole row needs no pair.
 */
function pairRecordColumns(columns: ImportColumn[]): void {
  const expiryColumns = selectColumns(columns, 'expiresOn');
  const usedPairs = new Set<string>();
  for (const column of columns) {
    if (!isRecordField(column.field) || column.field === 'expiresOn') continue;
    const expiry = findExpiryColumn(column, expiryColumns);
    const isRowStanding = column.field === 'standing' && isRowStandingHeader(column.header);
    const namesOneOfSeveralTypes = expiry !== undefined && expiryColumns.length > 1;
    if (isRowStanding && expiryColumns.length > 0 && !namesOneOfSeveralTypes) continue;

    const pair = `${expiry?.index}:${column.field}`;
    const isRowCounter = /^(?:no\.?|nr\.?|#|id|ref)$/i.test(column.header);
    if (!expiry || usedPairs.has(pair) || isRowCounter) {
      column.field = null;
      continue;
    }
    usedPairs.add(pair);
    // With one expiry column the type is implied, so a client has to change it in one place only.
    if (namesOneOfSeveralTypes) {
      Object.assign(column, { typeId: expiry.typeId, typeName: expiry.typeName });
    }
  }
}

/** Returns the columns of `table`, with a mapping that the commit route accepts as it is. */
export function guessColumns(table: Table, context: ImportContext): ImportColumn[] {
  const columns = profileColumns(table).map((profile): ImportColumn => ({
    ...profile.column,
    field: guessField(profile, context),
  }));
  clearDuplicateFields(columns);
  assignCustomFields(columns, context);
  assignExpiryTypes(columns, context);
  assignWorkerColumns(columns, table);
  pairRecordColumns(columns);
  return columns;
}
