import { LIMITS } from '@toeboard/contracts';
import { unescapeFormula } from '@toeboard/shared';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { InvalidFieldError } from '../../common/errors';
import { countRecognizedFields, findHeaderRow, MAX_HEADER_INDEX } from '../layout/header-row';
import { buildTable } from '../layout/table';
import {
  enforceColumnLimit,
  enforceRowLimit,
  getColumnCount,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
/** The last row of an Excel sheet. It bounds the work that empty rows can cause. */
const MAX_ROW_NUMBER = 2 ** 20;

interface ParsedText {
  rows: SheetRow[];
  /** The first row with an unbalanced quotation mark. */
  malformedRowNumber?: number;
}

function normalizeCell(cell: string): string {
  // `="007"` is how other programs preserve leading zeros for Excel.
  return unescapeFormula(cell.trim().replace(/^="(.*)"$/, '$1'));
}

function parseRows(text: string, delimiter: string): ParsedText {
  const parsed: ParsedText = { rows: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(removeQuotePadding(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays a refusal.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) parsed.malformedRowNumber ??= rowNumber;
      const cells = data.map(normalizeCell);
      if (cells.some(Boolean)) parsed.rows.push({ rowNumber, cells });
      if (rowNumber > MAX_ROW_NUMBER) enforceRowLimit(rowNumber);
      enforceRowLimit(parsed.rows.length - (MAX_HEADER_INDEX + 1));
    },
  });
  return parsed;
}

/** People type `a, "b, c"`, but Papa Parse recognizes a quote only directly after the delimiter. */
function removeQuotePadding(text: string, delimiter: string): string {
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/**
 * Prefers the delimiter that yields a recognizable header. Papa Parse's own guess relies on equal
 * cell counts in the first rows, which a title above the header defeats.
 */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    }).data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(normalizeCell) }));
    const header = findHeaderRow(rows) ?? rows[0];
    const cellCount = header?.cells.length ?? 0;
    return {
      delimiter,
      fieldCount: header ? countRecognizedFields(header) : 0,
      splitsHeader: cellCount > 1,
      alignedRowCount: rows.filter(({ cells }) => cells.length === cellCount).length,
    };
  });
  const [best] = candidates.sort(
    (a, b) =>
      b.fieldCount - a.fieldCount ||
      Number(b.splitsHeader) - Number(a.splitsHeader) ||
      b.alignedRowCount - a.alignedRowCount,
  );
  return best?.delimiter ?? ',';
}

function parseText(rawText: string): ParsedText & { delimiter: string } {
  // One file can mix line ends, and Papa Parse accepts only one kind.
  const text = rawText.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(text);
  const parsed = parseRows(text, delimiter);
  enforceColumnLimit(getColumnCount(parsed.rows));
  enforceRowLimit(buildTable(parsed.rows).rows.length);
  return { ...parsed, delimiter };
}

/** Reads CSV or TSV `content`. Throws 413 past a limit, and 400 if it is malformed. */
export function readDelimitedText(content: Buffer, name: string): Sheet {
  // Encoding detection takes seconds on a large file. The limits depend only on ASCII delimiters,
  // so they are enforced on the raw bytes first.
  parseText(content.toString('latin1').replaceAll('\0', ''));

  const text = iconv.decode(content, chardet.detect(content) ?? 'utf8');
  if (text.includes('\0')) {
    throw new InvalidFieldError('file', 'This is not a text file. Save it as .xlsx or as CSV.');
  }
  const { rows, delimiter, malformedRowNumber } = parseText(text);
  if (malformedRowNumber) {
    throw new InvalidFieldError(
      'file',
      `Row ${malformedRowNumber} has a stray quotation mark ("), so its cells cannot be told apart. Remove it and try again.`,
    );
  }
  for (const { cells } of rows) cells.splice(LIMITS.importColumns);
  return { name, rows, hasDecimalPoint: delimiter === ',' };
}
