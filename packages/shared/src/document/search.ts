import type { Document } from '@toeboard/contracts';
import { searchKey } from '../text';

/** Builds the normalized text in which each search term must occur as a substring. */
export function buildDocumentSearchText(
  { title, tags }: Pick<Document, 'title' | 'tags'>,
  fileName: string = '',
): string {
  return searchKey([title, ...tags, fileName].join(' '));
}

export function splitSearchTerms(query: string): string[] {
  return searchKey(query).split(' ').filter(Boolean);
}
