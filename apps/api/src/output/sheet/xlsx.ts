import { daysBetween } from '@toeboard/shared';
import escapeXml from 'escape-html';
import { Readable } from 'node:stream';
import { toColumnLetters } from '../../common/column-letters';
import { createZipStream } from '../zip';
import { formatBoolean, type CellValue, type Sheet } from './sheet';
import {
  buildWorkbookParts,
  getStyleIndex,
  MAIN_NAMESPACE,
  WORKSHEET_PATH,
  XML_DECLARATION,
  type Appearance,
} from './xlsx-parts';

const DEFAULT_COLUMN_WIDTH = 18;
const HEADER_HEIGHT_POINTS = 34;
const DATE_SERIAL_EPOCH = '1899-12-30';
/** Excel treats 1900 as a leap year, so programs disagree on the serial of an earlier date. */
const MIN_SERIAL_DATE = '1900-03-01';
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
/** SpreadsheetML reads `_x0041_` as `A`, unless its first underscore is itself escaped. */
const ESCAPE_SEQUENCE_START = /_(?=x[\da-fA-F]{4}_)/g;

function escapeText(text: string): string {
  return escapeXml(
    text.replace(INVALID_XML_CHARACTERS, '').replace(ESCAPE_SEQUENCE_START, '_x005F_'),
  );
}

function renderCell(reference: string, value: CellValue, appearance: Appearance): string {
  if (value === null || value === undefined || value === '') return '';
  if (typeof value === 'boolean') return renderCell(reference, formatBoolean(value), appearance);
  if (typeof value === 'string') {
    return `<c r="${reference}" s="${getStyleIndex(appearance, 'text')}" t="inlineStr"><is><t xml:space="preserve">${escapeText(value)}</t></is></c>`;
  }
  if (typeof value === 'number') {
    return `<c r="${reference}" s="${getStyleIndex(appearance, 'general')}"><v>${value}</v></c>`;
  }
  if (value.date < MIN_SERIAL_DATE) return renderCell(reference, value.date, appearance);
  const serial = daysBetween(DATE_SERIAL_EPOCH, value.date);
  return `<c r="${reference}" s="${getStyleIndex(appearance, 'date')}"><v>${serial}</v></c>`;
}

function renderWorksheetStart<Row>({ columns }: Sheet<Row>): string {
  const widths = columns.map(
    ({ width = DEFAULT_COLUMN_WIDTH }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headerCells = columns.map(({ header }, index) =>
    renderCell(`${toColumnLetters(index)}1`, header, 'header'),
  );
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
    <sheetViews><sheetView workbookViewId="0">
      <pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths.join('')}</cols>
    <sheetData><row r="1" ht="${HEADER_HEIGHT_POINTS}" customHeight="1">${headerCells.join('')}</row>`;
}

async function* generateWorksheet<Row>(sheet: Sheet<Row>): AsyncGenerator<string> {
  const columnNames = sheet.columns.map((_, index) => toColumnLetters(index));
  yield renderWorksheetStart(sheet);

  let rowNumber = 1;
  for await (const rows of sheet.batches) {
    let xml = '';
    for (const row of rows) {
      rowNumber += 1;
      const cells = sheet.columns.map((column, index) =>
        renderCell(
          `${columnNames[index]}${rowNumber}`,
          column.getValue(row),
          column.getTone?.(row) ?? 'plain',
        ),
      );
      xml += `<row r="${rowNumber}">${cells.join('')}</row>`;
    }
    yield xml;
  }
  yield `</sheetData>
    <autoFilter ref="A1:${columnNames.at(-1)}${rowNumber}"/>
    <pageSetup orientation="landscape" fitToHeight="0"/>
  </worksheet>`;
}

/**
 * Streams a workbook as its rows arrive. A writer that first builds the workbook in memory, such as
 * write-excel-file, sends nothing for longer than Android's 10 s read timeout on a large register.
 */
export function createXlsxStream<Row>(sheet: Sheet<Row>): Readable {
  const worksheet = Readable.from(generateWorksheet(sheet), { objectMode: false });
  return createZipStream([
    ...buildWorkbookParts(sheet.name),
    { path: WORKSHEET_PATH, content: worksheet },
  ]);
}
