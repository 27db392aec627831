import { nameKey } from '@toeboard/shared';
import { hasExtraCells, type Table } from '../layout/table';
import { isCellStruck, type SheetRow } from '../reading/sheet';
import { abbreviateText, isBlank } from './cell-values';
import type { ResolvedMapping } from './mapping';
import { classifyNameOnlyRows, type NameOnlyKind } from './name-only-rows';
import { isInactiveHeading, isNamePlaceholder, isTotalOrNote } from './row-labels';

interface RowProblem {
  message: string;
  isSkipped: boolean;
}

function skipRow(message: string): RowProblem {
  return { message, isSkipped: true };
}

/** Finds the problems that concern a whole row. */
export class RowValidator {
  private readonly nameIndex: number;
  private readonly nameHeader: string | undefined;
  private readonly nameOnlyKinds: Map<SheetRow, NameOnlyKind>;
  /** The latest repeated header, if its columns differ from the table's. */
  private otherHeader: SheetRow | null = null;
  /** The latest section heading, if it says that its companies are not current. */
  private inactiveHeading: SheetRow | null = null;

  constructor(
    private readonly table: Table,
    indexes: ResolvedMapping['indexes'],
  ) {
    this.nameIndex = indexes.companyName;
    this.nameHeader = table.headers[this.nameIndex]?.toLowerCase();
    this.nameOnlyKinds = classifyNameOnlyRows(table, indexes);
  }

  /** Must be called with the table's rows in order, because a heading applies to the rows under it. */
  findProblem(row: SheetRow): RowProblem | undefined {
    const name = row.cells[this.nameIndex] ?? '';
    if (isBlank(name) || isNamePlaceholder(name)) {
      return skipRow('This row has no company name, so it is skipped.');
    }
    if (name.toLowerCase() === this.nameHeader) {
      this.otherHeader = this.matchesHeaders(row) ? null : row;
      return skipRow('This is another row of headings, so it is skipped.');
    }
    if (isTotalOrNote(name)) {
      return skipRow(
        `${this.quoteName(row)} looks like a total or a note, so this row is skipped.`,
      );
    }

    const kind = this.nameOnlyKinds.get(row);
    if (kind === 'label') {
      this.inactiveHeading = isInactiveHeading(name) ? row : null;
      return skipRow(
        `${this.quoteName(row)} looks like a heading or a note, so this row is skipped. If it is a company, put N/A in another of its cells.`,
      );
    }
    const error = this.findCompanyRowError(row);
    if (error) return skipRow(error);
    if (kind !== 'ambiguous') return undefined;
    const message = `${this.quoteName(row)} has no details or dates, and is imported as a company. If it is a heading or a note, delete the row from the file.`;
    return { message, isSkipped: false };
  }

  private findCompanyRowError(row: SheetRow): string | undefined {
    if (this.otherHeader) {
      return `This row is under the different headings of row ${this.otherHeader.rowNumber}, so it is skipped. Move that table to a sheet of its own.`;
    }
    if (this.inactiveHeading) {
      return `This row is under ${this.quoteName(this.inactiveHeading)}, so it is skipped. To import it, move it above row ${this.inactiveHeading.rowNumber}.`;
    }
    if (isCellStruck(row, this.nameIndex)) {
      return `${this.quoteName(row)} is struck through, so this row is skipped.`;
    }
    if (hasExtraCells(this.table, row)) {
      return 'This row has more cells than there are headings, so it is skipped. Put quotation marks around any cell that contains the separator.';
    }
    return undefined;
  }

  private quoteName({ cells }: SheetRow): string {
    return `“${abbreviateText(cells[this.nameIndex] ?? '')}”`;
  }

  /** A header that was joined from two rows contains the cells of both. */
  private matchesHeaders({ cells }: SheetRow): boolean {
    return cells.every((text, index) =>
      nameKey(this.table.headers[index] ?? '').includes(nameKey(text)),
    );
  }
}
