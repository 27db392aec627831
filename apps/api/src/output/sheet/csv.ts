import { escapeFormula } from '@toeboard/shared';
import { Readable } from 'node:stream';
import { formatBoolean, type CellValue, type Sheet } from './sheet';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

function formatValue(value: CellValue): string {
  if (typeof value === 'string') return escapeFormula(value);
  if (typeof value === 'number') return String(value);
  if (typeof value === 'boolean') return formatBoolean(value);
  return value?.date ?? '';
}

async function* generateCsv<Row>({ columns, batches }: Sheet<Row>): AsyncGenerator<string> {
  const { default: papaparse } = await import('papaparse');
  const headers = columns.map(({ header }) => formatValue(header));
  yield BYTE_ORDER_MARK + papaparse.unparse([headers]) + LINE_END;
  for await (const rows of batches) {
    const lines = rows.map((row) => columns.map((column) => formatValue(column.getValue(row))));
    if (lines.length > 0) yield papaparse.unparse(lines) + LINE_END;
  }
}

export function createCsvStream<Row>(sheet: Sheet<Row>): Readable {
  return Readable.from(generateCsv(sheet), { objectMode: false });
}
