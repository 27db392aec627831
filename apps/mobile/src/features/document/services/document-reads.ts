import type {
  Document,
  DocumentFolder,
  DocumentQuery,
  DocumentVersion,
  ReadRequest,
  VersionHistoryEntry,
} from '@toeboard/contracts';
import { buildDocumentSearchText, splitSearchTerms } from '@toeboard/shared';
import {
  defineFullList,
  definePagedList,
  defineRead,
  type PagedList,
  type Read,
} from '../../../shared/api';
import type { Prefetcher } from '../../../shared/offline';

/** How many of a portal's most recent documents can be listed and searched offline. */
const MAX_OFFLINE_DOCUMENTS = 600;

type DocumentFilter = Pick<DocumentQuery, 'q' | 'folder' | 'subcontractorId'>;
export type DocumentWithFile = Document & { latestVersion: DocumentVersion };

/** False for the user's own documents whose first upload is unfinished or was cancelled. */
export function hasFile(document: Document): document is DocumentWithFile {
  return document.latestVersion !== null;
}

/** Applies the server's filters on the device, except for the search inside PDFs. */
function matchesFilter(document: Document, filter: DocumentFilter): boolean {
  const { q = '', folder, subcontractorId } = filter;
  if (folder && document.folder !== folder) return false;
  if (subcontractorId && document.subcontractorId !== subcontractorId) return false;
  const searchText = buildDocumentSearchText(document, document.latestVersion?.fileName);
  return splitSearchTerms(q).every((term) => searchText.includes(term));
}

export function defineOfflineDocuments(portalId: string): Read<Document[]> {
  return defineFullList('document', `/portals/${portalId}/documents`, {
    maxRows: MAX_OFFLINE_DOCUMENTS,
  });
}

export function defineDocumentPages(portalId: string, filter: DocumentFilter): PagedList<Document> {
  return definePagedList('document', `/portals/${portalId}/documents`, {
    params: filter,
    fallback: async (cache) => {
      const documents = await cache.get(defineOfflineDocuments(portalId));
      return documents?.filter((document) => matchesFilter(document, filter));
    },
  });
}

export function defineDocumentRead(documentId: string): Read<Document> {
  return defineRead('document', `/documents/${documentId}`, {
    fallback: async (cache) => {
      const documents = await cache.getAcrossPortals(defineOfflineDocuments);
      return documents.find(({ id }) => id === documentId);
    },
  });
}

export function defineFolderList(portalId: string): Read<DocumentFolder[]> {
  return defineFullList('document', `/portals/${portalId}/document-folders`);
}

export function defineVersionPages(documentId: string): PagedList<VersionHistoryEntry> {
  return definePagedList('document', `/documents/${documentId}/versions`);
}

export function defineBinPages(portalId: string): PagedList<DocumentWithFile> {
  return definePagedList('document', `/portals/${portalId}/bin`);
}

export function defineReadRequest(documentId: string): Read<ReadRequest> {
  return defineRead(['document', 'team', 'member'], `/documents/${documentId}/read-request`);
}

export const documentsToReadList = defineFullList<DocumentWithFile>(
  ['document', 'team'],
  '/me/documents-to-read',
);

export const prefetchDocuments: Prefetcher = async ({ portals, prefetchRead }) => {
  for (const { id } of portals.filter(({ modules }) => modules.includes('documents'))) {
    await prefetchRead(defineOfflineDocuments(id));
    await prefetchRead(defineFolderList(id));
  }
};
