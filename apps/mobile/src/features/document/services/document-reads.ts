import type { Document, DocumentQuery } from '@toeboard/contracts';
import { buildDocumentSearchText, splitSearchTerms } from '@toeboard/shared';
import { defineFullList, definePagedList, type PagedList, type Read } from '../../../shared/api';

/** How many of a portal's most recent documents can be listed and searched offline. */
const MAX_OFFLINE_DOCUMENTS = 1000;

export type DocumentFilter = Pick<DocumentQuery, 'q' | 'folder' | 'subcontractorId'>;

/** Applies the server's filters on the device, except for the search inside PDFs. */
export function matchesFilter(document: Document, filter: DocumentFilter): boolean {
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
