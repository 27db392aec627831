import type {
  ColumnMapping,
  CustomField,
  ImportColumn,
  ImportField,
  QualificationType,
} from '@toeboard/contracts';
import { isRecordField, SHEET_HEADERS } from '@toeboard/shared';
import type { Option } from '../../../shared/ui';

/** What a column is imported as. */
export type ColumnTarget = Omit<ColumnMapping, 'index'>;

export interface TargetOption extends Option {
  target: Partial<ColumnTarget>;
}

export interface TargetContext {
  columns: readonly ImportColumn[];
  types: readonly QualificationType[];
  customFields: readonly CustomField[];
}

const IGNORED_LABEL = 'Not imported';
const ROW_TYPE_LABEL = 'Type named in each row';
const ALL_TYPES_LABEL = 'Every type in the row';
export const NEW_TYPE_OPTION: TargetOption = {
  value: 'new',
  label: 'A new type…',
  section: 'From this file',
  target: {},
};

const FIELD_SECTIONS: Record<string, Exclude<ImportField, 'custom'>[]> = {
  Company: ['companyName', 'trade', 'contactEmail', 'phone'],
  Certificate: ['expiresOn', 'issuedOn', 'typeName', 'number', 'standing'],
  Worker: ['workerName', 'workerLastName', 'workerTrade'],
};

const FIELD_DETAILS: Partial<Record<ImportField, string>> = {
  typeName: 'For a sheet with one row per certificate',
  standing: 'Active, suspended or revoked',
  workerName: 'The person who holds the row’s certificates',
  workerLastName: 'If the name is split over two columns',
};

export function getFieldOptionValue({ field, customKey }: ColumnTarget): string {
  return field === 'custom' ? `custom:${customKey}` : (field ?? 'ignored');
}

export function getTypeOptionValue({ typeId, typeName }: Partial<ColumnTarget>): string {
  return typeId ?? (typeName ? `name:${typeName}` : 'row');
}

export function listFieldOptions({ customFields }: TargetContext): TargetOption[] {
  const options = [
    { label: IGNORED_LABEL, target: { field: null } },
    ...Object.entries(FIELD_SECTIONS).flatMap(([section, fields]) =>
      fields.map((field) => ({
        section,
        label: SHEET_HEADERS[field],
        detail: FIELD_DETAILS[field],
        target: { field },
      })),
    ),
    ...customFields.map(({ key, label }) => ({
      section: 'Custom fields',
      label,
      target: { field: 'custom' as const, customKey: key },
    })),
  ];
  return options.map((option) => ({ ...option, value: getFieldOptionValue(option.target) }));
}

export function listTypeOptions(
  { columns, types }: TargetContext,
  field: ImportField,
): TargetOption[] {
  const { section } = NEW_TYPE_OPTION;
  const newTypeNames = new Set(columns.flatMap(({ typeName }) => typeName ?? []));
  const rowTypeOptions = columns
    .filter((column) => column.field === 'typeName')
    .map(({ header }) => ({ section, label: ROW_TYPE_LABEL, detail: header, target: {} }));
  const options = [
    ...(field === 'standing' ? [{ section, label: ALL_TYPES_LABEL, target: {} }] : rowTypeOptions),
    ...[...newTypeNames].map((typeName) => ({ section, label: typeName, target: { typeName } })),
    ...types.map(({ id, name }) => ({
      section: 'Your types',
      label: name,
      target: { typeId: id },
    })),
  ];
  return [
    NEW_TYPE_OPTION,
    ...options.map((option) => ({ ...option, value: getTypeOptionValue(option.target) })),
  ];
}

export function formatTarget(
  { field, typeId, typeName, customKey }: ColumnTarget,
  { types, customFields }: TargetContext,
): string {
  if (!field) return IGNORED_LABEL;
  if (field === 'custom') {
    return customFields.find(({ key }) => key === customKey)?.label ?? 'Custom field';
  }
  const existingName = types.find(({ id }) => id === typeId)?.name;
  const typeLabel = existingName ?? (typeName && `${typeName} (new type)`);
  return typeLabel ? `${SHEET_HEADERS[field]} · ${typeLabel}` : SHEET_HEADERS[field];
}

/**
 * The server's guess omits the type of record columns when there is only one expiry column. A standing
 * stays without one, and so applies to the whole row.
 */
export function fillImpliedTypes(columns: ImportColumn[]): ImportColumn[] {
  const [expiry, ...otherExpiries] = columns.filter(({ field }) => field === 'expiresOn');
  if (!expiry || otherExpiries.length > 0) return columns;
  const { typeId, typeName } = expiry;
  return columns.map((column) =>
    isRecordField(column.field) && column.field !== 'standing'
      ? { ...column, typeId, typeName }
      : column,
  );
}

/**
 * Sets `edited` to `target`. The column that had that target is then ignored, and the columns that
 * are paired with an expiry column follow it to another type.
 */
export function applyTarget(
  columns: readonly ImportColumn[],
  edited: ImportColumn,
  { field = null, typeId, typeName, customKey }: Partial<ColumnTarget>,
): ImportColumn[] {
  const target = { field, typeId, typeName, customKey };
  const changesExpiryType = edited.field === 'expiresOn' && field === 'expiresOn';
  return columns.map((column) => {
    if (column.index === edited.index) return { ...column, ...target };
    const isPaired =
      isRecordField(column.field) && getTypeOptionValue(column) === getTypeOptionValue(edited);
    if (changesExpiryType && isPaired) return { ...column, typeId, typeName };
    const hasSameTarget =
      getFieldOptionValue(column) === getFieldOptionValue(target) &&
      getTypeOptionValue(column) === getTypeOptionValue(target);
    const isRowStanding = field === 'standing' && !typeId && !typeName;
    return hasSameTarget && !isRowStanding ? { ...column, field: null } : column;
  });
}
