import { LIMITS } from '@toeboard/contracts';
import { unescapeFormula } from '@toeboard/shared';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { InvalidFieldError } from '../../common/errors';
import { countRecognizedFields, findHeaderRow } from '../layout/header-row';
import { buildTable } from '../layout/table';
import { enforceColumnLimit, enforceRowLimit, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
/** The number of leading characters in which the delimiter and the header are detected. */
const SAMPLE_LENGTH = 16 * 1024;
/** An Excel sheet's rows, and its final line end. It bounds the work that empty rows can cause. */
const MAX_ROW_NUMBER = 2 ** 20 + 1;

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function normalizeCell(cell: string): string {
  const text = cell.trim();
  // `="007"` is how other programs preserve leading zeros for Excel.
  return text.startsWith('="') && text.endsWith('"') ? text.slice(2, -1) : unescapeFormula(text);
}

/** One file can mix line ends, and Papa Parse accepts only one kind. */
function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** People type `a, "b, c"`, but Papa Parse recognizes a quote only directly after the delimiter. */
function removeQuotePadding(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** Calls `visit` with each non-empty row, whose cells are not yet normalized. */
function visitRows(
  text: string,
  delimiter: string,
  visit: (row: SheetRow, hasUnbalancedQuote: boolean) => void,
): void {
  let rowNumber = 0;
  Papa.parse<string[]>(removeQuotePadding(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays a refusal.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER) enforceRowLimit(rowNumber);
      if (cells.some(hasText)) visit({ rowNumber, cells }, errors.length > 0);
    },
  });
}

function normalizeRow({ rowNumber, cells }: SheetRow): SheetRow {
  return { rowNumber, cells: cells.slice(0, LIMITS.importColumns).map(normalizeCell) };
}

function parseSample(text: string, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  visitRows(text.slice(0, SAMPLE_LENGTH), delimiter, (row) => rows.push(normalizeRow(row)));
  return rows;
}

/**
 * Prefers the delimiter that yields a recognizable header. Papa Parse's own guess relies on equal
 * cell counts in the first rows, which a title above the header defeats.
 */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parseSample(text, delimiter);
    const header = findHeaderRow(rows) ?? rows[0];
    const cellCount = header?.cells.length ?? 0;
    return {
      delimiter,
      fieldCount: header ? countRecognizedFields(header) : 0,
      splitsHeader: cellCount > 1,
      raggedRowCount: rows.filter(({ cells }) => cells.length !== cellCount).length,
    };
  });
  const [best] = candidates.sort(
    (a, b) =>
      b.fieldCount - a.fieldCount ||
      Number(b.splitsHeader) - Number(a.splitsHeader) ||
      a.raggedRowCount - b.raggedRowCount,
  );
  return best?.delimiter ?? ',';
}

/**
 * Runs before decoding, because encoding detection takes seconds on a large file. Rows and columns
 * depend only on ASCII bytes, which UTF-16 merely pads with NUL.
 */
function enforceLimits(content: Buffer): void {
  const text = normalizeLineEnds(content.toString('latin1').replaceAll('\0', ''));
  const delimiter = detectDelimiter(text);
  const { headerRow } = buildTable(parseSample(text, delimiter));
  let rowCount = 0;
  visitRows(text, delimiter, ({ rowNumber, cells }) => {
    if (rowNumber > headerRow) rowCount += 1;
    enforceRowLimit(rowCount);
    enforceColumnLimit(cells.findLastIndex(hasText) + 1);
  });
}

/** Reads CSV or TSV `content`. Throws 413 past a limit, and 400 if it is malformed. */
export function readDelimitedText(content: Buffer, name: string): Sheet {
  enforceLimits(content);
  const text = normalizeLineEnds(iconv.decode(content, chardet.detect(content) ?? 'utf8'));
  if (text.includes('\0')) {
    throw new InvalidFieldError(
      'file',
      'This file has binary data in its text. Save it again, as .xlsx or as CSV.',
    );
  }

  const delimiter = detectDelimiter(text);
  const rows: SheetRow[] = [];
  visitRows(text, delimiter, (row, hasUnbalancedQuote) => {
    if (hasUnbalancedQuote) {
      throw new InvalidFieldError(
        'file',
        `Row ${row.rowNumber} has a stray quotation mark ("), so its cells cannot be told apart. Remove it and try again.`,
      );
    }
    rows.push(normalizeRow(row));
  });
  return { name, rows, hasDecimalPoint: delimiter === ',' };
}
