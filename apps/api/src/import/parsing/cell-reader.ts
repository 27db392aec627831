import { MAX_IMPORT_LIST_LENGTH, type ImportProblem } from '@toeboard/contracts';
import type { SheetRow } from '../reading/sheet';
import { abbreviateText, isBlank, type CellParser } from './cell-values';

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

  /** Returns undefined for a blank cell, and for an invalid one, which it reports. */
  readCell<Value>(
    row: SheetRow,
    index: number | undefined,
    parse: CellParser<Value>,
  ): Value | undefined {
    if (!this.hasValue(row, index)) return undefined;
    const text = row.cells[index] ?? '';
    const result = parse(text);
    if ('value' in result) return result.value;
    this.reportProblem(row, index, `“${abbreviateText(text)}” ${result.error}`);
    return undefined;
  }

  reportProblem({ rowNumber }: SheetRow, index: number, message: string): void {
    this.problemCount += 1;
    if (this.problems.length === MAX_IMPORT_LIST_LENGTH) return;
    this.problems.push({ row: rowNumber, column: this.getHeader(index), message });
  }
}
