import type { CustomField, DateOrder, ImportColumn } from '@toeboard/contracts';

export interface DateOrderAnalysis {
  /** Whether a column that is mapped to a date has a cell whose reading depends on the order. */
  dependsOnOrder: boolean;
  /** The order that the sheet's dates prove. Null if they prove neither or both. */
  detectedOrder: DateOrder | null;
  hasMixedOrders: boolean;
  ambiguousDate: ImportColumn['ambiguousDate'];
}

function isMappedToDate(column: ImportColumn, customFields: readonly CustomField[]): boolean {
  if (column.field === 'custom') {
    return customFields.some(({ key, kind }) => key === column.customKey && kind === 'date');
  }
  return column.field === 'issuedOn' || column.field === 'expiresOn';
}

/** One order holds for a sheet, so an ignored column of dates also counts as evidence. */
export function analyzeDateOrder(
  columns: readonly ImportColumn[],
  customFields: readonly CustomField[],
): DateOrderAnalysis {
  const mappedColumns = columns.filter((column) => isMappedToDate(column, customFields));
  const dateColumns = [...mappedColumns, ...columns.filter((column) => column.isMostlyDates)];
  const provenOrders = [...new Set(dateColumns.flatMap((column) => column.dateOrders))];
  const hasMixedOrders = provenOrders.length > 1;
  const ambiguousDate = mappedColumns.find((column) => column.ambiguousDate)?.ambiguousDate ?? null;
  return {
    dependsOnOrder:
      ambiguousDate !== null || mappedColumns.some((column) => column.dateOrders.length > 0),
    detectedOrder: hasMixedOrders ? null : (provenOrders[0] ?? null),
    hasMixedOrders,
    ambiguousDate,
  };
}
