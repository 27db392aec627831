import { Injectable } from '@nestjs/common';
import {
  LIMITS,
  REPORT_MIME_TYPES,
  type CalendarDate,
  type ExportQuery,
  type Matrix,
  type MatrixExportQuery,
  type MatrixQuery,
  type QualificationExportQuery,
  type SheetFormat,
} from '@toeboard/contracts';
import { formatReportFileName } from '@toeboard/shared';
import type { Grant } from '../access/grant';
import { restrictToReportScope } from '../access/report.access';
import { iteratePages } from '../common/iterate-pages';
import { Database } from '../database/database';
import type { Download } from '../http/send-download';
import { createCsvStream } from '../output/sheet/csv';
import type { Sheet } from '../output/sheet/sheet';
import { createXlsxStream } from '../output/sheet/xlsx';
import { TaskQueryService } from '../task/task-query.service';
import { loadReportScope, type ReportScope } from './report-scope';
import { buildMatrixSheet } from './sheets/matrix-sheet';
import { buildRegisterSheet } from './sheets/register-sheet';
import { buildSubcontractorSheet } from './sheets/subcontractor-sheet';
import { buildTaskSheet } from './sheets/task-sheet';
import { loadMatrix } from './snapshot/holders';
import { loadSnapshot } from './snapshot/snapshot';

function createDownload<Row>(
  scope: ReportScope,
  sheet: Sheet<Row>,
  { format, asOf = scope.grant.today }: { format: SheetFormat; asOf?: CalendarDate },
): Download {
  return {
    fileName: formatReportFileName({
      subject: scope.name,
      title: sheet.name,
      date: asOf,
      extension: format,
    }),
    mimeType: REPORT_MIME_TYPES[format],
    content: format === 'csv' ? createCsvStream(sheet) : createXlsxStream(sheet),
  };
}

@Injectable()
export class ReportService {
  constructor(
    private readonly database: Database,
    private readonly taskQueries: TaskQueryService,
  ) {}

  async getMatrix(callerGrant: Grant, query: MatrixQuery): Promise<Matrix> {
    const grant = restrictToReportScope(callerGrant, query.portalId, 'subcontractors');
    return loadMatrix(await loadSnapshot(this.database.orm, grant, query), query.holder);
  }

  async exportMatrix(grant: Grant, query: MatrixExportQuery): Promise<Download> {
    const scope = await loadReportScope(this.database.orm, grant, query.portalId, 'subcontractors');
    const matrix = await this.getMatrix(grant, query);
    return createDownload(scope, buildMatrixSheet(scope, matrix), query);
  }

  async exportSubcontractors(grant: Grant, query: ExportQuery): Promise<Download> {
    const { orm } = this.database;
    const scope = await loadReportScope(orm, grant, query.portalId, 'subcontractors');
    return createDownload(scope, buildSubcontractorSheet(orm, scope), query);
  }

  async exportQualifications(grant: Grant, query: QualificationExportQuery): Promise<Download> {
    const { orm } = this.database;
    const scope = await loadReportScope(orm, grant, query.portalId, 'subcontractors');
    const snapshot = await loadSnapshot(orm, scope.grant, query);
    return createDownload(scope, buildRegisterSheet(snapshot), query);
  }

  async exportTasks(grant: Grant, query: ExportQuery): Promise<Download> {
    const { portalId } = query;
    const scope = await loadReportScope(this.database.orm, grant, portalId, 'tasks');
    const pages = iteratePages((cursor) =>
      this.taskQueries.listTasks(grant, {
        filter: 'all',
        portalId,
        limit: LIMITS.pageRows,
        cursor,
      }),
    );
    return createDownload(scope, buildTaskSheet(scope, pages), query);
  }
}
