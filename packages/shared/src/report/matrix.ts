import type {
  CalendarDate,
  Holder,
  Matrix,
  MatrixCell,
  MatrixColumn,
  MatrixRow,
} from '@toeboard/contracts';
import {
  compareStatuses,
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
  cellsByTypeId: Map<string, MatrixCell>;
}

function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareRows(a: EvaluatedRow, b: EvaluatedRow): number {
  return (
    Number(a.fields.cleared) - Number(b.fields.cleared) ||
    compareStatuses(a.fields.status, b.fields.status) ||
    compareText(a.sortName, b.sortName)
  );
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
  private readonly typeNamesById = new Map<string, string>();
  private readonly rows: EvaluatedRow[] = [];

  constructor(
    private readonly holder: Holder,
    private readonly date: CalendarDate,
  ) {}

  addSubject(subject: MatrixSubject): void {
    const { subcontractorId, portalId, companyName, workerId, workerName, trade } = subject;
    const { results, ...outcome } = evaluateSubject(subject, this.date);
    const cellsByTypeId = new Map<string, MatrixCell>();
    for (const { typeId, name, status, endsOn, waivedUntil } of results) {
      this.typeNamesById.set(typeId, name);
      cellsByTypeId.set(typeId, waivedUntil ? { status, endsOn, waivedUntil } : { status, endsOn });
    }
    this.rows.push({
      fields: { subcontractorId, portalId, companyName, workerId, workerName, trade, ...outcome },
      sortName: `${searchKey(companyName)}\n${searchKey(workerName ?? '')}`,
      cellsByTypeId,
    });
  }

  buildMatrix(): Matrix {
    const columns = this.buildColumns();
    const rows = this.rows.sort(compareRows).map(({ fields, cellsByTypeId }) => ({
      ...fields,
      cells: columns.map(({ typeId }) => cellsByTypeId.get(typeId) ?? null),
    }));
    return { date: this.date, holder: this.holder, columns, rows };
  }

  /** A phone shows one or two columns, so those that apply to the most rows come first. */
  private buildColumns(): MatrixColumn[] {
    return [...this.typeNamesById]
      .map(([typeId, name]) => ({
        column: { typeId, name },
        sortName: searchKey(name),
        rowCount: this.rows.filter(({ cellsByTypeId }) => cellsByTypeId.has(typeId)).length,
      }))
      .sort((a, b) => b.rowCount - a.rowCount || compareText(a.sortName, b.sortName))
      .map(({ column }) => column);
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
