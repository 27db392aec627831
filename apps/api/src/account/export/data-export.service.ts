import { Injectable } from '@nestjs/common';
import { REPORT_MIME_TYPES, type Page } from '@toeboard/contracts';
import { formatReportFileName } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import type { Readable } from 'node:stream';
import type { Grant } from '../../access/grant';
import { iteratePages } from '../../common/iterate-pages';
import { Database } from '../../database/database';
import { Keyset } from '../../database/keyset';
import { files, type FileRow } from '../../database/schema';
import type { Download } from '../../http/send-download';
import { getOrganizationName } from '../../organization/organization-queries';
import { createCsvStream } from '../../output/sheet/csv';
import { createZipStream, ZipPathAllocator, type ZipEntry } from '../../output/zip';
import { ReportService } from '../../report/report.service';
import { FileStore } from '../../storage/file-store';
import { EXPORTED_TABLES, matchExportedFiles } from './exported-tables';
import { buildTableSheet, EXPORT_BATCH_SIZE } from './table-sheet';

const FILE_ORDER = new Keyset({ fileKey: files.fileKey });

const README = `This archive holds your organization's data from Toeboard.

spreadsheets/  Subcontractors, qualifications and tasks of the active portals, ready to read.
data/          Every record, those of archived portals included, as one CSV file for each table.
               Columns that end in Id or By refer to the id column of another table.
               Times are in UTC. Lists and nested values are JSON.
               Text that a spreadsheet would run as a formula has an apostrophe put before it.
files/         Every document version, photo and attachment, as files/<fileKey>/<file name>.
               data/files.csv gives the full name and the SHA-256 checksum of each.
`;

@Injectable()
export class DataExportService {
  constructor(
    private readonly database: Database,
    private readonly fileStore: FileStore,
    private readonly reports: ReportService,
  ) {}

  async exportOrganization(grant: Grant): Promise<Download> {
    const name = await getOrganizationName(this.database.orm, grant.orgId);
    return {
      fileName: formatReportFileName({
        subject: name,
        title: 'All data',
        date: grant.today,
        extension: 'zip',
      }),
      mimeType: REPORT_MIME_TYPES.zip,
      content: createZipStream(this.generateEntries(grant)),
    };
  }

  private async *generateEntries(grant: Grant): AsyncGenerator<ZipEntry> {
    yield { path: 'README.txt', content: README };
    yield* this.generateSpreadsheets(grant);
    for (const table of EXPORTED_TABLES) {
      const sheet = buildTableSheet(this.database.orm, table, grant.orgId);
      yield { path: `data/${sheet.name}.csv`, content: createCsvStream(sheet) };
    }
    // Last, so that a row that was added during the export still has its file.
    yield* this.generateFiles(grant.orgId);
  }

  private async *generateSpreadsheets(grant: Grant): AsyncGenerator<ZipEntry> {
    const query = { format: 'xlsx' } as const;
    const subcontractors = await this.reports.exportSubcontractors(grant, query);
    yield { path: 'spreadsheets/Subcontractors.xlsx', content: subcontractors.content };
    const qualifications = await this.reports.exportQualifications(grant, query);
    yield { path: 'spreadsheets/Qualifications.xlsx', content: qualifications.content };
    const tasks = await this.reports.exportTasks(grant, query);
    yield { path: 'spreadsheets/Tasks.xlsx', content: tasks.content };
  }

  private async *generateFiles(orgId: string): AsyncGenerator<ZipEntry> {
    const paths = new ZipPathAllocator();
    for await (const batch of iteratePages((cursor) => this.listFiles(orgId, cursor))) {
      for (const file of batch) {
        const content = await this.openFile(file);
        if (content)
          yield { path: paths.allocatePath(['files', file.fileKey], file.fileName), content };
      }
    }
  }

  private async listFiles(orgId: string, cursor: string | undefined): Promise<Page<FileRow>> {
    const query = { cursor, limit: EXPORT_BATCH_SIZE };
    const rows = await this.database.orm
      .select()
      .from(files)
      .where(and(matchExportedFiles(orgId), FILE_ORDER.matchAfterCursor(query)))
      .orderBy(...FILE_ORDER.orderBy)
      .limit(query.limit + 1);
    return FILE_ORDER.toPage(rows, query);
  }

  /** Returns null if the file was deleted after it was listed. Any other failure aborts the export. */
  private async openFile({ fileKey, storageKey }: FileRow): Promise<Readable | null> {
    try {
      return await this.fileStore.openStream(storageKey);
    } catch (error) {
      const rowCount = await this.database.orm.$count(files, eq(files.fileKey, fileKey));
      if (rowCount > 0) throw error;
      return null;
    }
  }
}
