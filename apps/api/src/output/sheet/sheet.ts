import type { CalendarDate } from '@toeboard/contracts';
import type { Tone } from '../colors';

/** A boolean is written as `Yes` or `No`. */
export type CellValue = string | number | boolean | { date: CalendarDate } | null | undefined;

export interface SheetColumn<Row> {
  header: string;
  /** In characters. XLSX only, as is `getTone`. */
  width?: number;
  getValue(row: Row): CellValue;
  getTone?(row: Row): Tone | undefined;
}

export interface Sheet<Row> {
  /** The name of the XLSX tab: at most 31 characters, and none of `\ / ? * : [ ]`. */
  name: string;
  columns: readonly SheetColumn<Row>[];
  /** Each batch is serialized synchronously, so it should hold at most a few thousand rows. */
  batches: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;
}

export function toDateValue(date: CalendarDate | null | undefined): CellValue {
  return date ? { date } : null;
}

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}
