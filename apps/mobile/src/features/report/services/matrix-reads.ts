import type { CalendarDate, Matrix, MatrixQuery, Subcontractor } from '@toeboard/contracts';
import { MatrixBuilder } from '@toeboard/shared';
import { defineRead, type Read } from '../../../shared/api';

export function defineMatrixRead(query: MatrixQuery): Read<Matrix> {
  return defineRead(['subcontractor', 'worker'], '/matrix', { params: query });
}

export function buildCompanyMatrix(
  subcontractors: readonly Subcontractor[],
  date: CalendarDate,
): Matrix {
  const builder = new MatrixBuilder('company', date);
  for (const subcontractor of subcontractors) {
    const subcontractorId = subcontractor.id;
    builder.addSubject({ ...subcontractor, subcontractorId, workerId: null, workerName: null });
  }
  return builder.buildMatrix();
}
