import { MAX_IMPORT_LIST_LENGTH, type ImportProblem } from '@toeboard/contracts';
import { isCellStruck, type SheetRow } from '../reading/sheet';
import { abbreviateText, isBlank, type CellParser } from './cell-values';

const FORMULA_ERROR = /^#(?:REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|CALC!|ERROR!)$/;

/** Returns the error of a cell that is invalid for every field. */
function findCellError(row: SheetRow, index: number): { error: string } | undefined {
  if (isCellStruck(row, index)) return { error: 'is struck through, so it is not imported.' };
  if (FORMULA_ERROR.test(row.cells[index] ?? ''))
    return { error: 'is a formula error. Correct it in the file.' };
  return undefined;
}

/** Parses the cells of one table, and collects their problems. An undefined index is an unmapped field. */
export class CellReader {
  readonly problems: ImportProblem[] = [];
  problemCount = 0;

  constructor(private readonly headers: readonly string[]) {}

  getHeader(index: number): string {
    return this.headers[index] ?? '';
  }

  hasValue(row: SheetRow, index: number | undefined): index is number {
    return index !== undefined && !isBlank(row.cells[index] ?? '');
  }

  /** Returns undefined for a blank cell, and for an invalid or struck one, which it reports. */
  readCell<Value>(
    row: SheetRow,
    index: number | undefined,
    parse: CellParser<Value>,
  ): Value | undefined {
    if (!this.hasValue(row, index)) return undefined;
    const text = row.cells[index] ?? '';
    const result = findCellError(row, index) ?? parse(text);
    if ('value' in result) return result.value;
    this.reportProblem(row, index, `“${abbreviateText(text)}” ${result.error}`);
    return undefined;
  }

  reportProblem({ rowNumber }: Pick<SheetRow, 'rowNumber'>, index: number, message: string): void {
    this.problemCount += 1;
    if (this.problems.length === MAX_IMPORT_LIST_LENGTH) return;
    this.problems.push({ row: rowNumber, column: this.getHeader(index), message });
  }
}
