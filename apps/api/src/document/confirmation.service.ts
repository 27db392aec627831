import { Injectable } from '@nestjs/common';
import type { Document, Page, PageQuery } from '@toeboard/contracts';
import { MANAGERS } from '@toeboard/shared';
import { eq, not } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import { findViewerIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import { InvalidFieldError } from '../common/errors';
import { documentConfirmations, documents, notifications } from '../database/schema';
import { matchAll } from '../database/sql';
import { NotificationService } from '../notification/notification.service';
import { DocumentListService } from './document-list.service';
import { getAuditSubject, lockDocument } from './document-rows';
import { matchReadConfirmed, matchReadRequested } from './document-select';
import { DocumentService } from './document.service';

/** The reader's side of document control. */
@Injectable()
export class ConfirmationService {
  constructor(
    private readonly documentService: DocumentService,
    private readonly lists: DocumentListService,
    private readonly notificationService: NotificationService,
  ) {}

  listDocumentsToRead(grant: Grant, query: PageQuery): Promise<Page<Document>> {
    const awaitsConfirmation = matchAll(
      matchVisibleDocuments(grant),
      matchReadRequested(documents.id, grant.userId),
      not(matchReadConfirmed(grant.userId)),
    );
    return this.lists.listMatchingDocuments(grant, awaitsConfirmation, query);
  }

  /** Records that the user has read `version`. A repeat keeps the time of the first confirmation. */
  async confirmRead(change: UserChange, docId: string, version: number): Promise<Document> {
    const { grant, tx } = change;
    const document = await lockDocument(change, docId);
    const { portalId } = grant.requireWritablePortal(document.portalId);
    if (version > document.currentVersion) {
      throw new InvalidFieldError('version', `This document has no version ${version}.`);
    }

    const insertedRows = await tx
      .insert(documentConfirmations)
      .values({ docId, version, userId: grant.userId, confirmedAt: change.timestamp })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length > 0) {
      change.recordAudit({
        ...getAuditSubject(document),
        before: { confirmedVersion: null },
        after: { confirmedVersion: version },
      });
      const managerIds = await findViewerIds(tx, portalId, { roles: MANAGERS });
      change.publishChanged(
        { portalId, userIds: [grant.userId, ...managerIds] },
        'document',
        docId,
      );
    }
    if (version === document.currentVersion) {
      const isOwnReadRequest = matchAll(
        eq(notifications.userId, grant.userId),
        eq(notifications.targetId, docId),
        eq(notifications.kind, 'assignment'),
      );
      await this.notificationService.markAsRead(change, isOwnReadRequest);
    }
    return this.documentService.getDocument(grant, docId, tx);
  }
}
