import path from 'node:path';
import { toColumnIndex } from '../../common/column-letters';
import type { XlsxArchive, XmlAttributes } from './xlsx-archive';

// Reads what `readXlsxFile` omits from a workbook (ECMA-376).

interface CellAddress {
  columnIndex: number;
  rowNumber: number;
}

export interface SheetFormat {
  isHidden: boolean;
  hiddenRowNumbers: number[];
  /** The cells with strikethrough on all or part of their text. */
  struckCells: CellAddress[];
  mergedRanges: { start: CellAddress; end: CellAddress }[];
  /** Formula errors, which `readXlsxFile` drops, and ISO dates, which it shifts by the server's zone. */
  literalCells: (CellAddress & { text: string })[];
}

interface WorkbookFormat {
  /** The `date1904` attribute as it is written. */
  date1904: string | undefined;
  /** In the workbook's order. */
  sheets: SheetFormat[];
}

/** The indexes of the cell styles and the shared strings that have strikethrough. */
interface StruckIndexes {
  styles: Set<number>;
  sharedStrings: Set<number>;
}

const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';
/** The markup that `readSheetFormat` reports. Searching for it takes a fraction of the time of parsing. */
const SHEET_FORMAT_MARKUP = /hidden\s*=\s*["'][1t]|mergeCell|strike|\st\s*=\s*["'][ed]["']/;

function isTrue(xmlBoolean: string | undefined): boolean {
  return xmlBoolean === '1' || xmlBoolean === 'true';
}

function isStrikeEnabled({ val = 'true' }: XmlAttributes): boolean {
  return isTrue(val);
}

/** Parses a `reference` such as `B7`. */
function parseCellAddress(reference = ''): CellAddress {
  const [, letters = '', digits] = /([A-Z]+)(\d+)/.exec(reference) ?? [];
  return { columnIndex: toColumnIndex(letters), rowNumber: Number(digits) };
}

async function findStruckStyles(archive: XlsxArchive): Promise<Set<number>> {
  const struckFonts = new Set<number>();
  const struckStyles = new Set<number>();
  let fontIndex = -1;
  // Null before `cellXfs`. The `xf` elements that precede it are not the ones that cells refer to.
  let styleIndex: number | null = null;
  await archive.parsePart('xl/styles.xml', {
    font: () => (fontIndex += 1),
    strike(getAttributes) {
      if (isStrikeEnabled(getAttributes())) struckFonts.add(fontIndex);
    },
    cellXfs: () => (styleIndex = -1),
    xf(getAttributes) {
      if (styleIndex === null) return;
      styleIndex += 1;
      if (struckFonts.has(Number(getAttributes().fontId))) struckStyles.add(styleIndex);
    },
  });
  return struckStyles;
}

async function findStruckSharedStrings(archive: XlsxArchive): Promise<Set<number>> {
  const struckStrings = new Set<number>();
  if (!(await archive.hasMatchInPart(SHARED_STRINGS_PATH, /strike/))) return struckStrings;
  let stringIndex = -1;
  await archive.parsePart(SHARED_STRINGS_PATH, {
    si: () => (stringIndex += 1),
    strike(getAttributes) {
      if (isStrikeEnabled(getAttributes())) struckStrings.add(stringIndex);
    },
  });
  return struckStrings;
}

async function readSheetFormat(
  archive: XlsxArchive,
  partPath: string,
  struck: StruckIndexes,
): Promise<Omit<SheetFormat, 'isHidden'>> {
  const hiddenRowNumbers: number[] = [];
  const struckCells: CellAddress[] = [];
  const mergedRanges: SheetFormat['mergedRanges'] = [];
  const literalCells: SheetFormat['literalCells'] = [];
  const format = { hiddenRowNumbers, struckCells, mergedRanges, literalCells };
  const hasStruckIndexes = struck.styles.size + struck.sharedStrings.size > 0;
  const hasFormat =
    hasStruckIndexes || (await archive.hasMatchInPart(partPath, SHEET_FORMAT_MARKUP));
  if (!hasFormat) return format;

  let cell: XmlAttributes = {};
  await archive.parsePart(
    partPath,
    {
      row(getAttributes) {
        const row = getAttributes();
        if (isTrue(row.hidden)) hiddenRowNumbers.push(Number(row.r));
      },
      c(getAttributes) {
        cell = getAttributes();
        if (struck.styles.has(Number(cell.s))) struckCells.push(parseCellAddress(cell.r));
      },
      strike(getAttributes) {
        if (isStrikeEnabled(getAttributes())) struckCells.push(parseCellAddress(cell.r));
      },
      mergeCell(getAttributes) {
        const [start, end] = getAttributes().ref?.split(':') ?? [];
        mergedRanges.push({ start: parseCellAddress(start), end: parseCellAddress(end) });
      },
    },
    (text) => {
      const isLiteral = (cell.t === 'e' || cell.t === 'd') && /^(?:#|\d{4}-)/.test(text);
      if (isLiteral) literalCells.push({ ...parseCellAddress(cell.r), text });
      // The text of a cell of type `s` is the index of a shared string.
      const isStruck = cell.t === 's' && struck.sharedStrings.has(parseInt(text));
      if (isStruck) struckCells.push(parseCellAddress(cell.r));
    },
  );
  return format;
}

/** Returns the path of each part that the workbook refers to, by relationship id. */
async function readPartPaths(archive: XlsxArchive): Promise<Map<string | undefined, string>> {
  const pathsById = new Map<string | undefined, string>();
  await archive.parsePart('xl/_rels/workbook.xml.rels', {
    Relationship(getAttributes) {
      const { Id, Target = '' } = getAttributes();
      pathsById.set(Id, path.posix.resolve('/xl', Target).slice(1));
    },
  });
  return pathsById;
}

export async function readWorkbookFormat(archive: XlsxArchive): Promise<WorkbookFormat> {
  const format: WorkbookFormat = { date1904: undefined, sheets: [] };
  const sheetElements: XmlAttributes[] = [];
  await archive.parsePart('xl/workbook.xml', {
    workbookPr: (getAttributes) => (format.date1904 ??= getAttributes().date1904),
    sheet: (getAttributes) => sheetElements.push(getAttributes()),
  });

  const pathsById = await readPartPaths(archive);
  const struck = {
    styles: await findStruckStyles(archive),
    sharedStrings: await findStruckSharedStrings(archive),
  };
  for (const { 'r:id': id, state = 'visible' } of sheetElements) {
    const sheetFormat = await readSheetFormat(archive, pathsById.get(id) ?? '', struck);
    format.sheets.push({ ...sheetFormat, isHidden: state !== 'visible' });
  }
  return format;
}
