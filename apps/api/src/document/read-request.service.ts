import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { DocumentReader, ReadRequest, SetReadRequest } from '@toeboard/contracts';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { findViewerIds } from '../access/recipients';
import { matchVisibleTeams } from '../access/team.access';
import type { Actor, Change, UserChange } from '../change/change';
import { ConflictError, InvalidFieldError, NotVisibleError } from '../common/errors';
import { buildBulkInsert } from '../database/bulk-insert';
import { Database, type Executor } from '../database/database';
import {
  documentConfirmations,
  documentReadRequests,
  teams,
  users,
  type DocumentRow,
} from '../database/schema';
import { matchIds } from '../database/sql';
import { NotificationService } from '../notification/notification.service';
import {
  findDocumentViewerIds,
  getAuditSubject,
  getVisibleDocument,
  lockDocument,
} from './document-rows';
import { matchReadRequested } from './document-select';
import { VersionService } from './version.service';

async function loadSubjects(executor: Executor, docId: string): Promise<SetReadRequest> {
  const rows = await executor
    .select()
    .from(documentReadRequests)
    .where(eq(documentReadRequests.docId, docId));
  return {
    userIds: rows.flatMap(({ userId }) => userId ?? []),
    teamIds: rows.flatMap(({ teamId }) => teamId ?? []),
  };
}

async function loadReaders(executor: Executor, document: DocumentRow): Promise<DocumentReader[]> {
  const rows = await executor
    .selectDistinctOn([users.displayName, users.id], {
      userId: users.id,
      displayName: users.displayName,
      confirmedVersion: documentConfirmations.version,
      confirmedAt: documentConfirmations.confirmedAt,
    })
    .from(users)
    .leftJoin(
      documentConfirmations,
      and(eq(documentConfirmations.docId, document.id), eq(documentConfirmations.userId, users.id)),
    )
    .where(
      and(
        eq(users.orgId, document.orgId),
        isNull(users.removedAt),
        matchReadRequested(document.id, users.id),
      ),
    )
    .orderBy(users.displayName, users.id, desc(documentConfirmations.version));
  if (rows.length === 0) return [];

  const viewerIds = new Set(await findDocumentViewerIds(executor, document));
  return rows.map((row) => ({
    ...row,
    confirmedAt: row.confirmedVersion === document.currentVersion ? row.confirmedAt : null,
    hasAccess: viewerIds.has(row.userId),
  }));
}

function findAddedIds(ids: readonly string[], previousIds: readonly string[]): string[] {
  return ids.filter((id) => !previousIds.includes(id));
}

/** Throws unless each team is visible to the caller and each user can open `document`. */
async function validateSubjects(
  { tx, grant }: UserChange,
  document: DocumentRow,
  { userIds, teamIds }: SetReadRequest,
): Promise<void> {
  const teamCount = await tx.$count(
    teams,
    and(matchIds(teams.id, teamIds), matchVisibleTeams(grant)),
  );
  const memberIds = await findViewerIds(tx, document.portalId, { userIds });
  if (teamCount < teamIds.length || memberIds.length < userIds.length) throw new NotVisibleError();

  const viewerIds = await findDocumentViewerIds(tx, document, userIds);
  if (viewerIds.length < userIds.length) {
    throw new InvalidFieldError('userIds', 'Choose only people who can see this document.');
  }
}

/** The manager's side of document control. */
@Injectable()
export class ReadRequestService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly versions: VersionService,
    private readonly notifications: NotificationService,
  ) {}

  onModuleInit(): void {
    this.versions.onVersionAdded.addHandler(async (change, actor, document) => {
      if (document.currentVersion > 1) await this.notifyReaders(change, actor, document);
    });
  }

  async getReadRequest(
    grant: Grant,
    documentId: string,
    executor: Executor = this.database.orm,
  ): Promise<ReadRequest> {
    const document = await getVisibleDocument(executor, grant, documentId);
    grant.requirePermission(document.portalId, 'documentControl.read');
    return {
      version: document.currentVersion,
      ...(await loadSubjects(executor, documentId)),
      readers: await loadReaders(executor, document),
    };
  }

  /** Replaces the people and teams who must confirm. Existing confirmations are kept. */
  async setReadRequest(
    change: UserChange,
    docId: string,
    input: SetReadRequest,
  ): Promise<ReadRequest> {
    const { grant, tx } = change;
    const document = await lockDocument(change, docId);
    const { portalId } = grant.requirePermission(document.portalId, 'document.manage');
    if (document.currentVersion === 0) throw new ConflictError('This document has no file yet.');

    const before = await loadSubjects(tx, docId);
    const after = { userIds: [...new Set(input.userIds)], teamIds: [...new Set(input.teamIds)] };
    await validateSubjects(change, document, {
      userIds: findAddedIds(after.userIds, before.userIds),
      teamIds: findAddedIds(after.teamIds, before.teamIds),
    });

    const rows = [
      ...after.userIds.map((userId) => ({ orgId: grant.orgId, docId, userId })),
      ...after.teamIds.map((teamId) => ({ orgId: grant.orgId, docId, teamId })),
    ];
    await tx.delete(documentReadRequests).where(eq(documentReadRequests.docId, docId));
    if (rows.length > 0) await tx.execute(buildBulkInsert(documentReadRequests, rows));
    change.recordAudit({ ...getAuditSubject(document), before, after });
    await this.notifyReaders(change, grant, document);
    const userIds = await findDocumentViewerIds(tx, document);
    change.publishChanged({ portalId, userIds }, 'document', docId);
    return this.getReadRequest(grant, docId, tx);
  }

  async remindReaders(change: UserChange, documentId: string): Promise<void> {
    const { grant } = change;
    const document = await lockDocument(change, documentId);
    grant.requirePermission(document.portalId, 'document.manage');
    await this.notifyReaders(change, grant, document, grant.today);
  }

  /** Notifies each reader who has not confirmed: once per version, and once per `reminderDate`. */
  private async notifyReaders(
    change: Change,
    actor: Actor,
    document: DocumentRow,
    reminderDate: string = '',
  ): Promise<void> {
    const { id, portalId, title, currentVersion } = document;
    const readers = await loadReaders(change.tx, document);
    const pendingReaders = readers.filter(
      ({ hasAccess, confirmedAt }) => hasAccess && !confirmedAt,
    );
    await this.notifications.createNotifications(change, actor, [
      {
        portalId,
        userIds: pendingReaders.map(({ userId }) => userId),
        kind: 'assignment',
        targetType: 'document',
        targetId: id,
        text: `Please read and confirm version ${currentVersion} of "${title}".`,
        deduplicationKey: `read-request:${id}:${currentVersion}:${reminderDate}`,
      },
    ]);
  }
}
