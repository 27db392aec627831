import type { ImportLayout, SheetSelection } from '@toeboard/contracts';
import { analyzeDateOrder } from '@toeboard/shared';
import { InvalidFieldError } from '../../common/errors';
import type { ImportContext } from '../import-context';
import { enforceRowLimit, type Sheet } from '../reading/sheet';
import { guessColumns } from './column-guess';
import { classifyHeader } from './header-words';
import { buildTable } from './table';

export function getSheet(sheets: readonly Sheet[], sheetIndex: number): Sheet {
  const sheet = sheets[sheetIndex];
  if (!sheet) throw new InvalidFieldError('sheetIndex', 'This file has no such sheet.');
  return sheet;
}

function listsCompanies(sheet: Sheet): boolean {
  const { headers, rows } = buildTable(sheet.rows);
  return rows.length > 0 && headers.some((text) => classifyHeader(text).field === 'companyName');
}

/** Selects the first visible sheet that lists companies, which skips a cover or instructions sheet. */
export function selectDefaultSheet(sheets: readonly Sheet[]): SheetSelection {
  const visibleSheets = sheets.filter(({ isHidden }) => !isHidden);
  const sheet = visibleSheets.find(listsCompanies) ?? visibleSheets[0];
  return { sheetIndex: sheet ? sheets.indexOf(sheet) : 0 };
}

export function detectLayout(
  sheets: readonly Sheet[],
  { sheetIndex, headerRow }: SheetSelection,
  context: ImportContext,
): ImportLayout {
  const table = buildTable(getSheet(sheets, sheetIndex).rows, headerRow);
  enforceRowLimit(table.rows.length);
  if (headerRow !== undefined && table.rows.length === 0) {
    throw new InvalidFieldError('headerRow', `This sheet has nothing below row ${headerRow}.`);
  }
  const columns = guessColumns(table, context);
  const { dependsOnOrder, detectedOrder } = analyzeDateOrder(columns, context.customFields);
  return {
    sheetNames: sheets.map(({ name, isHidden }) => (isHidden ? `${name} (hidden)` : name)),
    sheetIndex,
    headerRow: table.headerRow,
    rowCount: table.rows.length,
    needsDateOrder: dependsOnOrder && !detectedOrder,
    columns,
  };
}
