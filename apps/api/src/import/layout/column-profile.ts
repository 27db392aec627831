import type { DateOrder, ImportColumn } from '@toeboard/contracts';
import { abbreviateText, isBlank, parseStanding } from '../parsing/cell-values';
import { parseDateReadings } from '../parsing/dates';
import { hasExtraCells, type Table } from './table';

const SAMPLE_COUNT = 3;
/** The number of leading values that decide what kind of content a column has. */
const INSPECTED_VALUE_COUNT = 200;
/** A cheap test that excludes most text in which the order of day and month cannot matter. */
const NUMERIC_DAY_AND_MONTH = /(?:^|\s)\d\d?\W+\d\d?\W+\d\d/;

/** What a column contains, whatever it is mapped to. */
export interface ColumnProfile {
  column: Omit<ImportColumn, 'field'>;
  isMostlyYesNo: boolean;
  isMostlyNumbers: boolean;
  hasStandings: boolean;
}

function findDateEvidence(
  values: readonly string[],
): Pick<ImportColumn, 'dateOrders' | 'ambiguousDate'> {
  const dateOrders = new Set<DateOrder>();
  let ambiguousDate: ImportColumn['ambiguousDate'] = null;
  for (const text of new Set(values.filter((value) => NUMERIC_DAY_AND_MONTH.test(value)))) {
    const { dmy, mdy } = parseDateReadings(text) ?? {};
    if (dmy && !mdy) dateOrders.add('dmy');
    if (mdy && !dmy) dateOrders.add('mdy');
    if (dmy && mdy && dmy !== mdy) ambiguousDate ??= { text, dmy, mdy };
  }
  return { dateOrders: [...dateOrders], ambiguousDate };
}

export function profileColumns(table: Table): ColumnProfile[] {
  const rows = table.rows.filter((row) => !hasExtraCells(table, row));
  return table.headers.map((header, index) => {
    const values = rows.map(({ cells }) => cells[index] ?? '').filter((text) => !isBlank(text));
    const inspectedValues = values.slice(0, INSPECTED_VALUE_COUNT);
    const isMostly = (predicate: (text: string) => boolean): boolean =>
      values.length > 0 && inspectedValues.filter(predicate).length >= inspectedValues.length / 2;

    return {
      column: {
        index,
        header,
        samples: [...new Set(inspectedValues)].slice(0, SAMPLE_COUNT).map(abbreviateText),
        isMostlyDates: isMostly((text) => parseDateReadings(text) !== null),
        ...findDateEvidence(values),
      },
      isMostlyYesNo: isMostly((text) => /^(?:yes|no|y|n|true|false)$/i.test(text)),
      isMostlyNumbers: isMostly((text) => /^[\d.,]+$/.test(text)),
      hasStandings: inspectedValues.some((text) => 'value' in parseStanding(text)),
    };
  });
}
