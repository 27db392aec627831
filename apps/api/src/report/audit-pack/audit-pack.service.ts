import { Injectable } from '@nestjs/common';
import { holderSchema, REPORT_MIME_TYPES, type AsOfQuery } from '@toeboard/contracts';
import { evaluateSubject, formatDate, formatReportFileName, MatrixBuilder } from '@toeboard/shared';
import type { Grant } from '../../access/grant';
import { canSeeAuditAppendix } from '../../access/report.access';
import { Clock } from '../../common/clock';
import { InvalidFieldError } from '../../common/errors';
import { splitIntoBatches } from '../../common/split-into-batches';
import { Database } from '../../database/database';
import { files } from '../../database/schema';
import { matchIds } from '../../database/sql';
import type { Download } from '../../http/send-download';
import { PdfRenderer } from '../../output/pdf/pdf-renderer';
import { createXlsxStream } from '../../output/sheet/xlsx';
import { createZipStream, type ZipEntry } from '../../output/zip';
import { FileStore } from '../../storage/file-store';
import { getSubcontractor } from '../../subcontractor/subcontractor-queries';
import { loadReportScope } from '../report-scope';
import { buildMatrixSheet } from '../sheets/matrix-sheet';
import { buildRegisterSheet } from '../sheets/register-sheet';
import { iterateHolders } from '../snapshot/holders';
import type { RegisterRow } from '../snapshot/register';
import { loadSnapshot, REPORT_BATCH_SIZE, type Snapshot } from '../snapshot/snapshot';
import { EvidenceIndex } from './evidence-index';
import {
  buildAppendixDocument,
  buildReportDocument,
  type AuditPackRequest,
  type HoldersByKind,
} from './report-document';

const EVIDENCE_PATH_WIDTH = 70;

@Injectable()
export class AuditPackService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly fileStore: FileStore,
    private readonly pdfRenderer: PdfRenderer,
  ) {}

  async createPortalPack(grant: Grant, portalId: string, query: AsOfQuery): Promise<Download> {
    // A report that is titled with the portal would misdescribe a contact's view of one company.
    const { subcontractorId } = grant.requirePortal(portalId);
    if (subcontractorId) return this.createCompanyPack(grant, subcontractorId, query);

    const { orm } = this.database;
    const scope = await loadReportScope(orm, grant, portalId, 'subcontractors');
    const snapshot = await loadSnapshot(orm, scope.grant, query);
    return this.createDownload({ scope, snapshot, createdAt: this.clock.now() });
  }

  async createCompanyPack(
    grant: Grant,
    subcontractorId: string,
    query: AsOfQuery,
  ): Promise<Download> {
    const { orm } = this.database;
    const { portalId } = await getSubcontractor(orm, grant, subcontractorId);
    const scope = await loadReportScope(orm, grant, portalId, 'subcontractors');
    const snapshot = await loadSnapshot(orm, scope.grant, { ...query, subcontractorId });
    const companyName = snapshot.subcontractors[0]?.companyName;
    if (!companyName) {
      const message = `This company was not on ${scope.name} on ${formatDate(snapshot.date)}.`;
      throw new InvalidFieldError('asOf', message);
    }
    return this.createDownload({ scope, snapshot, companyName, createdAt: this.clock.now() });
  }

  private createDownload(request: AuditPackRequest): Download {
    return {
      fileName: formatReportFileName({
        subject: request.companyName ?? request.scope.name,
        title: 'Audit pack',
        date: request.snapshot.date,
        extension: 'zip',
      }),
      mimeType: REPORT_MIME_TYPES.zip,
      content: createZipStream(this.generateEntries(request)),
    };
  }

  private async *generateEntries(request: AuditPackRequest): AsyncGenerator<ZipEntry> {
    const { scope, snapshot } = request;
    // One load feeds the matrices and the report, so that they always agree.
    const holders: HoldersByKind = { company: [], worker: [] };
    for (const kind of holderSchema.options) {
      const builder = new MatrixBuilder(kind, snapshot.date);
      for await (const subject of iterateHolders(snapshot, kind)) {
        builder.addSubject(subject);
        holders[kind].push({ ...subject, ...evaluateSubject(subject, snapshot.date) });
      }
      if (holders[kind].length === 0) continue;
      const sheet = buildMatrixSheet(scope, builder.buildMatrix());
      yield { path: `${sheet.name}.xlsx`, content: createXlsxStream(sheet) };
    }

    // The report renders while the other entries are sent, so that the download does not stall.
    const report = this.pdfRenderer.renderPdf(buildReportDocument(request, holders.company));
    // Without a handler, a rejection before the `await` below would end the process.
    report.catch(() => undefined);
    yield* this.generateRegisterAndEvidence(snapshot);
    yield { path: 'Report.pdf', content: await report };

    const appendix = canSeeAuditAppendix(scope.grant) && buildAppendixDocument(request, holders);
    if (!appendix) return;
    yield {
      path: 'Confidential appendix.pdf',
      content: await this.pdfRenderer.renderPdf(appendix),
    };
  }

  /** Writing the register collects the files, so the pack holds exactly those that it names. */
  private async *generateRegisterAndEvidence(snapshot: Snapshot): AsyncGenerator<ZipEntry> {
    const evidence = new EvidenceIndex();
    const register = buildRegisterSheet(snapshot);
    const pathColumn = {
      header: 'Evidence file',
      width: EVIDENCE_PATH_WIDTH,
      getValue: (row: RegisterRow) => evidence.addEvidence(row),
    };
    const content = createXlsxStream({ ...register, columns: [...register.columns, pathColumn] });
    yield { path: 'Register.xlsx', content };

    for (const fileKeys of splitIntoBatches(
      [...evidence.pathsByFileKey.keys()],
      REPORT_BATCH_SIZE,
    )) {
      const rows = await this.database.orm
        .select({ fileKey: files.fileKey, storageKey: files.storageKey })
        .from(files)
        .where(matchIds(files.fileKey, fileKeys));
      for (const { fileKey, storageKey } of rows) {
        const path = evidence.pathsByFileKey.get(fileKey);
        if (path) yield { path, content: await this.fileStore.openStream(storageKey) };
      }
    }
  }
}
