import type { Holder, Matrix, MatrixCell, MatrixRow } from '@toeboard/contracts';
import {
  getUndatedCellLabel,
  isCellWaived,
  MATRIX_TITLES,
  NOT_REQUIRED_LABEL,
  SHEET_HEADERS,
} from '@toeboard/shared';
import { splitIntoBatches } from '../../common/split-into-batches';
import type { Tone } from '../../output/colors';
import {
  toDateValue,
  type CellValue,
  type Sheet,
  type SheetColumn,
} from '../../output/sheet/sheet';
import type { ReportScope } from '../report-scope';
import { REPORT_BATCH_SIZE } from '../snapshot/snapshot';
import { STATUS_TONES } from '../status-display';
import { buildPortalColumns, buildStatusColumns, NAME_WIDTH } from './columns';

const COMPANY_COLUMN: SheetColumn<MatrixRow> = {
  header: SHEET_HEADERS.companyName,
  width: NAME_WIDTH,
  getValue: (row) => row.companyName,
};

const HOLDER_COLUMNS: Record<Holder, SheetColumn<MatrixRow>[]> = {
  company: [COMPANY_COLUMN, { header: SHEET_HEADERS.trade, getValue: (row) => row.trade }],
  worker: [
    { header: SHEET_HEADERS.workerName, width: NAME_WIDTH, getValue: (row) => row.workerName },
    COMPANY_COLUMN,
    { header: SHEET_HEADERS.workerTrade, getValue: (row) => row.trade },
  ],
};

function getCellValue(cell: MatrixCell | null | undefined): CellValue {
  if (!cell) return NOT_REQUIRED_LABEL;
  return toDateValue(cell.endsOn) ?? getUndatedCellLabel(cell);
}

function getCellTone(cell: MatrixCell | null | undefined): Tone | undefined {
  if (!cell) return undefined;
  return isCellWaived(cell) ? 'info' : STATUS_TONES[cell.status];
}

export function buildMatrixSheet(scope: ReportScope, matrix: Matrix): Sheet<MatrixRow> {
  const typeColumns = matrix.columns.map(({ name }, index): SheetColumn<MatrixRow> => ({
    header: name,
    getValue: ({ cells }) => getCellValue(cells[index]),
    getTone: ({ cells }) => getCellTone(cells[index]),
  }));
  return {
    name: MATRIX_TITLES[matrix.holder],
    columns: [
      ...HOLDER_COLUMNS[matrix.holder],
      ...buildPortalColumns(scope),
      ...buildStatusColumns((row: MatrixRow) => row),
      ...typeColumns,
    ],
    batches: splitIntoBatches(matrix.rows, REPORT_BATCH_SIZE),
  };
}
