import type { DocumentFields } from '@toeboard/contracts';
import { buildDocumentSearchText } from '@toeboard/shared';
import { and, eq } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import { findViewerIds } from '../access/recipients';
import type { VisibilityRule } from '../access/viewer';
import type { Actor, AuditEntry, Change, UserChange } from '../change/change';
import type { Executor } from '../database/database';
import { getSingleRow, requireVisibleRow } from '../database/rows';
import { documents, subcontractors, type DocumentRow } from '../database/schema';

export interface NewDocument extends DocumentFields {
  id?: string;
  portalId: string;
  isEvidence: boolean;
}

/** Returns the users who can open `document`, or only those among `userIds`. */
export function findDocumentViewerIds(
  executor: Executor,
  { id, portalId }: Pick<DocumentRow, 'id' | 'portalId'>,
  userIds?: readonly string[],
): Promise<string[]> {
  const row = { table: documents, id, rule: matchVisibleDocuments };
  return findViewerIds(executor, portalId, { row, userIds });
}

export async function getVisibleDocument(
  executor: Executor,
  grant: Grant,
  documentId: string,
): Promise<DocumentRow> {
  return requireVisibleRow(
    await executor
      .select()
      .from(documents)
      .where(and(eq(documents.id, documentId), matchVisibleDocuments(grant))),
  );
}

/** Loads and locks a document that `rule` shows to the user, or throws `NotVisibleError`. */
export async function lockDocument(
  { tx, grant }: UserChange,
  documentId: string,
  rule: VisibilityRule = matchVisibleDocuments,
): Promise<DocumentRow> {
  return requireVisibleRow(
    await tx
      .select()
      .from(documents)
      .where(and(eq(documents.id, documentId), rule(grant)))
      .for('no key update'),
  );
}

export function getAuditSubject({ id, portalId, title }: DocumentRow): AuditEntry {
  return { resource: 'document', resourceId: id, portalId, label: title };
}

function toAuditState(document: DocumentRow | null): object | null {
  if (!document) return null;
  const { title, folder, tags, audience, subcontractorId, currentVersion, deletedAt } = document;
  return { title, folder, tags, audience, subcontractorId, currentVersion, deletedAt };
}

async function findCompanyId(executor: Executor, document: DocumentRow): Promise<string | null> {
  if (!document.subcontractorId) return null;
  const rows = await executor
    .select({ companyId: subcontractors.companyId })
    .from(subcontractors)
    .where(eq(subcontractors.id, document.subcontractorId));
  return getSingleRow(rows).companyId;
}

async function auditDocument(
  change: Change,
  actor: Actor,
  before: DocumentRow | null,
  after: DocumentRow,
): Promise<void> {
  change.recordAuditAs(actor, {
    ...getAuditSubject(after),
    companyId: await findCompanyId(change.tx, after),
    before: toAuditState(before),
    after: after.deletedAt ? null : toAuditState(after),
  });
}

/** Inserts and audits a document that has no file yet. It checks no access. */
export async function insertDocument(
  change: Change,
  actor: Actor,
  fields: NewDocument,
): Promise<DocumentRow> {
  const document = getSingleRow(
    await change.tx
      .insert(documents)
      .values({
        ...fields,
        orgId: actor.orgId,
        searchText: buildDocumentSearchText(fields),
        createdBy: actor.userId,
        updatedAt: change.timestamp,
      })
      .returning(),
  );
  await auditDocument(change, actor, null, document);
  return document;
}

/** Updates and audits a locked document, and publishes to its viewers from before and after. */
export async function saveDocument(
  change: Change,
  actor: Actor,
  before: DocumentRow,
  patch: Partial<DocumentRow>,
): Promise<DocumentRow> {
  const previousViewerIds = await findDocumentViewerIds(change.tx, before);
  const after = getSingleRow(
    await change.tx
      .update(documents)
      .set({ ...patch, updatedAt: change.timestamp })
      .where(eq(documents.id, before.id))
      .returning(),
  );
  await auditDocument(change, actor, before, after);
  const viewerIds = await findDocumentViewerIds(change.tx, after);
  const userIds = [...new Set([...previousViewerIds, ...viewerIds])];
  change.publishChanged({ portalId: after.portalId, userIds }, 'document', after.id);
  return after;
}
