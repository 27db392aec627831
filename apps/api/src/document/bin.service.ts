import { Injectable, type OnModuleInit } from '@nestjs/common';
import { BIN_RETENTION_DAYS, type Document, type Page, type PageQuery } from '@toeboard/contracts';
import { subHours } from 'date-fns/subHours';
import { and, eq, isNull, lte, not } from 'drizzle-orm';
import { matchBinnedDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import type { Change, UserChange } from '../change/change';
import { ChangeService } from '../change/change.service';
import { documentPages, documents, documentVersions, qualifications } from '../database/schema';
import { matchAny, matchExisting, matchIds } from '../database/sql';
import { JobRunner } from '../jobs/job-runner';
import { NotificationService } from '../notification/notification.service';
import { FileCleanupService, UNATTACHED_RETENTION_DAYS } from '../storage/file-cleanup.service';
import { DocumentListService } from './document-list.service';
import { lockDocument, saveDocument } from './document-rows';
import { DocumentService } from './document.service';

const PURGE_BATCH_SIZE = 500;

function getCutoff({ now }: Change, dayCount: number): string {
  return subHours(now, dayCount * 24).toISOString();
}

@Injectable()
export class BinService implements OnModuleInit {
  constructor(
    private readonly documentService: DocumentService,
    private readonly lists: DocumentListService,
    private readonly fileCleanup: FileCleanupService,
    private readonly notifications: NotificationService,
    private readonly changes: ChangeService,
    private readonly jobs: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerPeriodicHandler('document:purge', () =>
      this.changes.runChange((change) => this.purgeDocuments(change)),
    );
  }

  listBin(grant: Grant, portalId: string, query: PageQuery): Promise<Page<Document>> {
    grant.requirePermission(portalId, 'documentControl.read', 'documents');
    const portalGrant = grant.restrictToPortal(portalId);
    return this.lists.listMatchingDocuments(portalGrant, matchBinnedDocuments(portalGrant), query);
  }

  async restoreDocument(change: UserChange, documentId: string): Promise<Document> {
    const { grant, tx } = change;
    const document = await lockDocument(change, documentId, matchBinnedDocuments);
    grant.requireWritablePortal(document.portalId);
    await saveDocument(change, grant, document, { deletedAt: null });
    return this.documentService.getDocument(grant, documentId, tx);
  }

  /** Purges documents whose time in the bin is over, and those whose first file never arrived. */
  private async purgeDocuments(change: Change): Promise<void> {
    const { tx } = change;
    const isExpired = and(
      lte(documents.deletedAt, getCutoff(change, BIN_RETENTION_DAYS)),
      isNull(documents.purgedAt),
    );
    const isAbandoned = and(
      eq(documents.currentVersion, 0),
      lte(documents.updatedAt, getCutoff(change, UNATTACHED_RETENTION_DAYS)),
    );
    const dueRows = await tx
      .select({ id: documents.id })
      .from(documents)
      .where(matchAny(isExpired, isAbandoned))
      .limit(PURGE_BATCH_SIZE)
      .for('update', { skipLocked: true });
    const ids = dueRows.map(({ id }) => id);
    if (ids.length === 0) return;

    await this.deleteUnusedVersions(change, ids);
    await this.notifications.deleteNotifications(change, 'document', ids);
    await tx.delete(documentPages).where(matchIds(documentPages.docId, ids));
    const hasVersions = matchExisting(documentVersions, eq(documentVersions.docId, documents.id));
    await tx.delete(documents).where(and(matchIds(documents.id, ids), not(hasVersions)));
    await tx
      .update(documents)
      .set({ purgedAt: change.timestamp })
      .where(matchIds(documents.id, ids));
  }

  /** Deletes the versions that no qualification relies on, with their files. */
  private async deleteUnusedVersions(change: Change, documentIds: string[]): Promise<void> {
    const isEvidence = matchExisting(
      qualifications,
      eq(qualifications.evidenceDocId, documentVersions.docId),
      eq(qualifications.evidenceVersion, documentVersions.version),
    );
    const deletedVersions = await change.tx
      .delete(documentVersions)
      .where(and(matchIds(documentVersions.docId, documentIds), not(isEvidence)))
      .returning();
    const fileKeys = deletedVersions.flatMap(({ fileKey, thumbnailKey }) =>
      thumbnailKey ? [fileKey, thumbnailKey] : [fileKey],
    );
    await this.fileCleanup.releaseFiles(change, fileKeys);
  }
}
