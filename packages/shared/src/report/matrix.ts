import type {
  CalendarDate,
  Holder,
  Matrix,
  MatrixCell,
  MatrixColumn,
  MatrixRow,
} from '@toeboard/contracts';
import {
  compareEvaluations,
  COMPLIANCE_LABELS,
  evaluateCompliance,
  isUncovered,
  type ComplianceSubject,
  type Evaluation,
} from '../compliance';
import { searchKey } from '../text';

export const NOT_REQUIRED_LABEL = 'Not required';

export type MatrixSubject = ComplianceSubject &
  Omit<MatrixRow, 'status' | 'cleared' | 'suspended' | 'cells'> & {
    /** Set for a worker. */
    isCompanyCleared?: boolean;
  };

interface EvaluatedRow {
  fields: Omit<MatrixRow, 'cells'>;
  sortName: string;
  /** By `ColumnEntry.cellIndex`. */
  cells: MatrixCell[];
}

interface ColumnEntry {
  column: MatrixColumn;
  /** The order in which the types were first seen. */
  cellIndex: number;
  rowCount: number;
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareRows(a: EvaluatedRow, b: EvaluatedRow): number {
  return compareEvaluations(a.fields, b.fields) || compareText(a.sortName, b.sortName);
}

/** A phone shows one or two columns, so those that apply to the most rows come first. */
function compareColumns(a: ColumnEntry, b: ColumnEntry): number {
  return b.rowCount - a.rowCount || compareText(searchKey(a.column.name), searchKey(b.column.name));
}

/** Like the gate, clears a worker only if their company is also cleared. */
export function evaluateSubject(subject: MatrixSubject, date: CalendarDate): Evaluation {
  const evaluation = evaluateCompliance(subject, date);
  return subject.isCompanyCleared === false ? { ...evaluation, cleared: false } : evaluation;
}

/** Whether the company's own qualifications are all that keeps a worker from being cleared. */
export function isBlockedByCompany({
  status,
  cleared,
  suspended,
}: Omit<Evaluation, 'results'>): boolean {
  return !cleared && !suspended && !isUncovered(status);
}

/** Evaluates holders on `date`, one at a time, so that a caller can load them in batches. */
export class MatrixBuilder {
  private readonly columnsByTypeId = new Map<string, ColumnEntry>();
  private readonly rows: EvaluatedRow[] = [];

  constructor(
    private readonly holder: Holder,
    private readonly date: CalendarDate,
  ) {}

  addSubject(subject: MatrixSubject): void {
    const { subcontractorId, portalId, companyName, workerId, workerName, trade } = subject;
    const { results, ...outcome } = evaluateSubject(subject, this.date);
    const cells: MatrixCell[] = [];
    for (const { typeId, name, status, endsOn, waivedUntil } of results) {
      const entry = this.columnsByTypeId.get(typeId) ?? this.addColumn({ typeId, name });
      entry.rowCount += 1;
      cells[entry.cellIndex] = waivedUntil ? { status, endsOn, waivedUntil } : { status, endsOn };
    }
    this.rows.push({
      fields: { subcontractorId, portalId, companyName, workerId, workerName, trade, ...outcome },
      sortName: `${searchKey(companyName)}\n${searchKey(workerName ?? '')}`,
      cells,
    });
  }

  buildMatrix(): Matrix {
    const entries = [...this.columnsByTypeId.values()].sort(compareColumns);
    const columns = entries.map(({ column }) => column);
    const rows = this.rows.sort(compareRows).map(({ fields, cells }) => ({
      cells: entries.map(({ cellIndex }) => cells[cellIndex] ?? null),
      ...fields,
    }));
    return { date: this.date, holder: this.holder, columns, rows };
  }

  private addColumn(column: MatrixColumn): ColumnEntry {
    const entry = { column, cellIndex: this.columnsByTypeId.size, rowCount: 0 };
    this.columnsByTypeId.set(column.typeId, entry);
    return entry;
  }
}

/** Whether a waiver is what keeps `cell` from blocking its holder. */
export function isCellWaived({ status, waivedUntil }: MatrixCell): boolean {
  return waivedUntil !== undefined && isUncovered(status);
}

/** Returns the text of a cell whose `endsOn` is null. */
export function getUndatedCellLabel(cell: MatrixCell): string {
  if (isCellWaived(cell)) return 'Waived';
  return cell.status === 'missing' ? COMPLIANCE_LABELS.missing : 'No expiry';
}
