import type { Document } from '@toeboard/contracts';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { defineGrantQuery, type QueryContext } from '../access/grant-query';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import type { Executor } from '../database/database';
import {
  companies,
  documentConfirmations,
  documentReadRequests,
  documents,
  documentVersions,
  files,
  storedFileColumns,
  subcontractors,
  teamMembers,
} from '../database/schema';
import { selectJson } from '../database/select-json';
import { matchAny, matchExisting } from '../database/sql';

/** Selects a `DocumentVersion` from `documentVersions` joined with `files`. */
export const versionColumns = {
  ...storedFileColumns,
  docId: documentVersions.docId,
  version: documentVersions.version,
  thumbnailKey: documentVersions.thumbnailKey,
  sha256: files.sha256,
  uploadedBy: files.uploadedBy,
  uploadedAt: files.uploadedAt,
};

/** `userId` was asked to read the document, by name or as a current member of a team. */
export function matchReadRequested(
  documentId: string | SQLWrapper,
  userId: string | SQLWrapper,
): SQL {
  return matchExisting(
    documentReadRequests,
    eq(documentReadRequests.docId, documentId),
    matchAny(
      eq(documentReadRequests.userId, userId),
      matchExisting(
        teamMembers,
        eq(teamMembers.teamId, documentReadRequests.teamId),
        eq(teamMembers.userId, userId),
      ),
    ),
  );
}

/** A condition on `documents`: `userId` confirmed the current version. */
export function matchReadConfirmed(userId: string | SQLWrapper): SQL {
  return matchExisting(
    documentConfirmations,
    eq(documentConfirmations.docId, documents.id),
    eq(documentConfirmations.userId, userId),
    eq(documentConfirmations.version, documents.currentVersion),
  );
}

const findDocuments = defineGrantQuery(
  ({ executor, grant, placeholders }: QueryContext<{ documentIds: readonly string[] }>) =>
    executor
      .select({
        document: selectJson({
          id: documents.id,
          portalId: documents.portalId,
          folder: documents.folder,
          title: documents.title,
          tags: documents.tags,
          subcontractorId: subcontractors.id,
          companyName: companies.name,
          audience: documents.audience,
          isEvidence: documents.isEvidence,
          currentVersion: documents.currentVersion,
          latestVersion: sql<Document['latestVersion']>`
            case when ${documents.currentVersion} > 0 then ${selectJson(versionColumns)} end`,
          readState: sql<Document['readState']>`case
        when not ${matchReadRequested(documents.id, grant.userId)} then null
        when ${matchReadConfirmed(grant.userId)} then 'confirmed'
        else 'requested' end`,
          createdBy: documents.createdBy,
          updatedAt: documents.updatedAt,
          deletedAt: documents.deletedAt,
        }),
      })
      .from(documents)
      .leftJoin(
        documentVersions,
        and(
          eq(documentVersions.docId, documents.id),
          eq(documentVersions.version, documents.currentVersion),
        ),
      )
      .leftJoin(files, eq(files.fileKey, documentVersions.fileKey))
      .leftJoin(
        subcontractors,
        and(eq(subcontractors.id, documents.subcontractorId), matchVisibleSubcontractors(grant)),
      )
      .leftJoin(companies, eq(companies.id, subcontractors.companyId))
      .where(sql`${documents.id} = any(${placeholders.documentIds}::uuid[])`),
);

/**
 * Loads documents as `grant` sees them, in the order of `documentIds`. The caller has already checked
 * that they are visible.
 */
export async function loadDocuments(
  executor: Executor,
  grant: Grant,
  documentIds: readonly string[],
): Promise<Document[]> {
  if (documentIds.length === 0) return [];
  const rows = await findDocuments(executor, grant, { documentIds });
  const documentsById = new Map(rows.map(({ document }) => [document.id, document]));
  return documentIds.flatMap((id) => documentsById.get(id) ?? []);
}
