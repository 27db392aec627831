import type { Document } from '@toeboard/contracts';
import { useRead, type ReadResult } from '../../../shared/api';
import { defineDocumentRead } from '../services/document-reads';
import { useDownloads } from './useDownloads';

/** Reads a document. A downloaded one opens from its saved record when the cache has nothing newer. */
export function useDocument(documentId: string): ReadResult<Document> {
  const read = useRead(defineDocumentRead(documentId));
  const [download] = useDownloads(documentId);
  if (!download || read.error?.isInaccessible) return read;
  const isReadCurrent = read.data && read.data.updatedAt >= download.document.updatedAt;
  return isReadCurrent ? read : { ...read, data: download.document, error: null, isPending: false };
}
