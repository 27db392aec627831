import type { SheetRow } from './sheet';

const MERGED_RANGE = /<mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;

/** The first column of a merged range. */
export interface MergedRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

export function toColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Returns the ranges in a worksheet's `xml` that span several rows. */
export function findMergedRanges(xml: string): MergedRange[] {
  return Array.from(xml.matchAll(MERGED_RANGE), ([, letters = '', firstRow, lastRow]) => ({
    columnIndex: toColumnNumber(letters) - 1,
    firstRowNumber: Number(firstRow),
    lastRowNumber: Number(lastRow),
  })).filter((range) => range.lastRowNumber > range.firstRowNumber);
}

/** A merged cell has its value only in its first row. Copies it to the other rows of its range. */
export function fillMergedCells(rows: readonly SheetRow[], ranges: readonly MergedRange[]): void {
  const cellsByRowNumber = new Map(rows.map(({ rowNumber, cells }) => [rowNumber, cells]));
  for (const { columnIndex, firstRowNumber, lastRowNumber } of ranges) {
    const text = cellsByRowNumber.get(firstRowNumber)?.[columnIndex];
    if (!text) continue;
    for (let rowNumber = firstRowNumber + 1; rowNumber <= lastRowNumber; rowNumber += 1) {
      const cells = cellsByRowNumber.get(rowNumber);
      if (!cells || cells[columnIndex]) break;
      cells[columnIndex] = text;
    }
  }
}
