import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  DocumentVersion,
  Page,
  PageQuery,
  StoredFile,
  VersionHistoryEntry,
} from '@toeboard/contracts';
import { buildDocumentSearchText, canAddVersion, isStaff } from '@toeboard/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import { matchVisibleUsers } from '../access/member.access';
import type { Actor, Change, UserChange } from '../change/change';
import { ForbiddenError } from '../common/errors';
import { Hook } from '../common/hook';
import { Database, type Executor } from '../database/database';
import { Keyset } from '../database/keyset';
import { getSingleRow } from '../database/rows';
import { documents, documentVersions, files, users, type DocumentRow } from '../database/schema';
import { matchExisting } from '../database/sql';
import { FileService } from '../storage/file.service';
import type { Upload } from '../storage/upload';
import {
  getVisibleDocument,
  insertDocument,
  lockDocument,
  saveDocument,
  type NewDocument,
} from './document-rows';
import { versionColumns } from './document-select';

const VERSION_ORDER = new Keyset({ version: documentVersions.version }, 'desc');

function matchVisibleVersions(grant: Grant): SQL {
  const isParent = eq(documents.id, documentVersions.docId);
  return matchExisting(documents, isParent, matchVisibleDocuments(grant));
}

@Injectable()
export class VersionService implements OnModuleInit {
  /** Runs inside the change that added a version. `document.currentVersion` is that version. */
  readonly onVersionAdded = new Hook<
    [change: Change, actor: Actor, document: DocumentRow, file: StoredFile]
  >();

  constructor(
    private readonly database: Database,
    private readonly fileService: FileService,
  ) {}

  onModuleInit(): void {
    for (const column of [documentVersions.fileKey, documentVersions.thumbnailKey]) {
      this.fileService.registerReference({ column, matchVisible: matchVisibleVersions });
    }
  }

  async listVersions(
    grant: Grant,
    documentId: string,
    query: PageQuery,
  ): Promise<Page<VersionHistoryEntry>> {
    const { portalId } = await getVisibleDocument(this.database.orm, grant, documentId);
    const isNameVisible = isStaff(grant.requirePortal(portalId).role)
      ? undefined
      : matchVisibleUsers(grant.restrictToPortal(portalId));
    const rows = await this.database.orm
      .select({ ...versionColumns, uploaderName: users.displayName })
      .from(documentVersions)
      .innerJoin(files, eq(files.fileKey, documentVersions.fileKey))
      .leftJoin(users, and(eq(users.id, files.uploadedBy), isNameVisible))
      .where(and(eq(documentVersions.docId, documentId), VERSION_ORDER.matchAfterCursor(query)))
      .orderBy(...VERSION_ORDER.orderBy)
      .limit(query.limit + 1);
    return VERSION_ORDER.toPage(rows, query);
  }

  /** Loads a version that exists. It checks no access. */
  async getVersion(executor: Executor, docId: string, version: number): Promise<DocumentVersion> {
    return getSingleRow(
      await executor
        .select(versionColumns)
        .from(documentVersions)
        .innerJoin(files, eq(files.fileKey, documentVersions.fileKey))
        .where(and(eq(documentVersions.docId, docId), eq(documentVersions.version, version))),
    );
  }

  async uploadVersion(
    change: UserChange,
    documentId: string,
    upload: Upload,
  ): Promise<DocumentVersion> {
    const { grant } = change;
    // The row lock gives simultaneous uploads consecutive version numbers.
    const document = await lockDocument(change, documentId);
    if (!canAddVersion(grant.requireWritablePortal(document.portalId), document, grant.userId)) {
      throw new ForbiddenError();
    }
    const file = await this.fileService.storeUpload(change, grant, upload);
    return this.addVersion(change, grant, document, file);
  }

  /** Creates a document whose first version is `file`, stored in the same change. It checks no access. */
  async createDocumentWithFile(
    change: Change,
    actor: Actor,
    fields: NewDocument,
    file: StoredFile,
  ): Promise<DocumentVersion> {
    return this.addVersion(change, actor, await insertDocument(change, actor, fields), file);
  }

  /** Adds `file`, stored in the same change, to a locked `document`. It checks no access. */
  async addVersion(
    change: Change,
    actor: Actor,
    document: DocumentRow,
    file: StoredFile,
  ): Promise<DocumentVersion> {
    const version = document.currentVersion + 1;
    await change.tx
      .insert(documentVersions)
      .values({ docId: document.id, version, fileKey: file.fileKey });
    const saved = await saveDocument(change, actor, document, {
      currentVersion: version,
      searchText: buildDocumentSearchText(document, file.fileName),
    });
    await this.onVersionAdded.runHandlers(change, actor, saved, file);
    return this.getVersion(change.tx, document.id, version);
  }
}
