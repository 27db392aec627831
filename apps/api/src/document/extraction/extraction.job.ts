import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { FILE_TYPES, type StoredFile } from '@toeboard/contracts';
import { eq, isNull, type SQL } from 'drizzle-orm';
import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Change } from '../../change/change';
import { ChangeService } from '../../change/change.service';
import { buildBulkInsert } from '../../database/bulk-insert';
import { Database } from '../../database/database';
import {
  documentPages,
  documents,
  documentVersions,
  files,
  type DocumentRow,
} from '../../database/schema';
import { matchAll } from '../../database/sql';
import { defineJob } from '../../jobs/job';
import { JobRunner } from '../../jobs/job-runner';
import { FileStore } from '../../storage/file-store';
import { FileService } from '../../storage/file.service';
import { TemporaryFiles } from '../../storage/temporary-files';
import { findDocumentViewerIds } from '../document-rows';
import { VersionService } from '../version.service';
import { ContentExtractor } from './content-extractor';
import type { ExtractedContent } from './extraction-task';

interface VersionKey {
  docId: string;
  version: number;
}

/** Its priority lets mail overtake a backlog of uploads. */
const EXTRACTION_JOB = defineJob<VersionKey>('document:extract', { maxAttempts: 5, priority: 10 });

/** The thumbnail and the pages are saved together, so a thumbnail marks a finished job. */
function matchUnprocessedVersion({ docId, version }: VersionKey): SQL {
  return matchAll(
    eq(documentVersions.docId, docId),
    eq(documentVersions.version, version),
    isNull(documentVersions.thumbnailKey),
  );
}

/** Gives each PDF or image version its thumbnail, and indexes the text of a current PDF. */
@Injectable()
export class ExtractionJob implements OnModuleInit {
  private readonly logger = new Logger(ExtractionJob.name);

  constructor(
    private readonly database: Database,
    private readonly changes: ChangeService,
    private readonly jobs: JobRunner,
    private readonly versions: VersionService,
    private readonly extractor: ContentExtractor,
    private readonly fileService: FileService,
    private readonly store: FileStore,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(EXTRACTION_JOB, (key) => this.processVersion(key));
    this.versions.onVersionAdded.addHandler((change, _actor, document, file) =>
      this.scheduleExtraction(change, document, file),
    );
  }

  private async scheduleExtraction(
    change: Change,
    { id: docId, currentVersion: version }: DocumentRow,
    { mimeType }: StoredFile,
  ): Promise<void> {
    await change.tx.delete(documentPages).where(eq(documentPages.docId, docId));
    if (mimeType === FILE_TYPES.pdf || mimeType.startsWith('image/')) {
      await change.enqueueJob(EXTRACTION_JOB, { docId, version });
    }
  }

  private async processVersion(key: VersionKey): Promise<void> {
    const [file] = await this.database.orm
      .select({ storageKey: files.storageKey, mimeType: files.mimeType })
      .from(documentVersions)
      .innerJoin(files, eq(files.fileKey, documentVersions.fileKey))
      .where(matchUnprocessedVersion(key));
    if (!file) return;

    const result = await this.temporaryFiles.usePath(async (filePath) => {
      await pipeline(await this.store.openStream(file.storageKey), createWriteStream(filePath));
      return this.extractor.extractContent(filePath, file.mimeType);
    });
    if ('failure' in result) {
      this.logger.warn(
        `Skipped version ${key.version} of document ${key.docId}: ${result.failure}`,
      );
      return;
    }
    await this.changes.runChange((change) => this.saveContent(change, key, result));
  }

  private async saveContent(
    change: Change,
    key: VersionKey,
    { thumbnailBase64, pages }: ExtractedContent,
  ): Promise<void> {
    const { tx } = change;
    const [row] = await tx
      .select({ document: documents })
      .from(documents)
      .innerJoin(documentVersions, eq(documentVersions.docId, documents.id))
      .where(matchUnprocessedVersion(key))
      .for('no key update');
    if (!row) return;
    const { id: docId, orgId, portalId, currentVersion } = row.document;

    const thumbnail = await this.fileService.storeStream(
      change,
      { orgId, userId: null },
      'thumbnail.jpg',
      Readable.from(Buffer.from(thumbnailBase64, 'base64')),
    );
    await tx
      .update(documentVersions)
      .set({ thumbnailKey: thumbnail.fileKey })
      .where(matchUnprocessedVersion(key));
    if (currentVersion === key.version && pages.length > 0) {
      const pageRows = pages.map((page) => ({ ...page, portalId, docId }));
      await tx.execute(buildBulkInsert(documentPages, pageRows));
    }
    const userIds = await findDocumentViewerIds(tx, row.document);
    change.publishChanged({ portalId, userIds }, 'document', docId);
  }
}
