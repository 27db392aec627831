import type { DocumentQuery } from '@toeboard/contracts';
import { splitSearchTerms } from '@toeboard/shared';
import { eq, like, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import { defineGrantQuery, type QueryContext } from '../access/grant-query';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import type { Viewer } from '../access/viewer';
import type { Executor } from '../database/database';
import { Keyset, type PageValues } from '../database/keyset';
import { documentPages, documents, subcontractors } from '../database/schema';
import { bindValue, matchAll, matchExisting, toSearchPattern } from '../database/sql';

export interface DocumentHit {
  /** The document's id. */
  item: string;
  sortValues: string;
}

/** With either field, a search finds the documents that match by content and not by name. */
export interface ContentFilter {
  /** The documents that have a matching page. */
  contentIds?: string[];
  /** A `tsquery` to test the pages of each document against. */
  contentQuery?: string;
}

export type HitValues = Pick<DocumentQuery, 'q' | 'folder' | 'subcontractorId'> &
  ContentFilter &
  PageValues & {
    /** Considers only this many of the most recent documents. */
    recentCount?: number;
  };

const RECENCY_COLUMNS = { updatedAt: documents.updatedAt, id: documents.id };
export const RECENCY_ORDER = new Keyset(RECENCY_COLUMNS, 'desc');

/** Search results are two lists in sequence, so their cursor starts with the list that it is in. */
function createSearchOrder(isNameMatch: boolean): Keyset<string> {
  return new Keyset<string>(
    { isNameMatch: sql`${isNameMatch}::boolean`, ...RECENCY_COLUMNS },
    'desc',
  );
}

export function matchPageWords(tsquery: SQLWrapper): SQL {
  return sql`${documentPages.words} @@ ${tsquery}::tsquery`;
}

/** A hidden subcontractor matches nothing, so the filter cannot reveal a link that the list omits. */
function matchSubcontractor(viewer: Viewer, subcontractorId: SQLWrapper): SQL {
  return matchAll(
    eq(documents.subcontractorId, subcontractorId),
    matchExisting(
      subcontractors,
      eq(subcontractors.id, subcontractorId),
      matchVisibleSubcontractors(viewer),
    ),
  );
}

/** Unlike EXISTS, a scalar subquery cannot become a join that reads every matching page first. */
function matchAnyPage(tsquery: SQLWrapper): SQL {
  const isMatch = matchAll(eq(documentPages.docId, documents.id), matchPageWords(tsquery));
  return sql`(select true from ${documentPages} where ${isMatch} limit 1)`;
}

function matchRecent(viewer: Viewer, count: SQLWrapper): SQL {
  return sql`${documents.id} = any(array(
    select ${documents.id} from ${documents} where ${matchVisibleDocuments(viewer)}
    order by ${sql.join(RECENCY_ORDER.orderBy, sql`, `)} limit ${count}))`;
}

const findHits = defineGrantQuery(
  ({ executor, grant, placeholders, variant }: QueryContext<HitValues, { termCount: number }>) => {
    const { q, folder, subcontractorId, contentIds, contentQuery, recentCount, rowLimit } =
      placeholders;
    const matchTerm = (_: unknown, index: number): SQL | undefined =>
      q &&
      like(
        documents.searchText,
        bindValue(q, (text) => toSearchPattern(splitSearchTerms(text)[index] ?? '')),
      );
    const matchesName = matchAll(...Array.from({ length: variant.termCount }, matchTerm));
    const isNameMatch = !contentIds && !contentQuery;
    const order = q ? createSearchOrder(isNameMatch) : RECENCY_ORDER;
    return executor
      .select({ item: documents.id, sortValues: order.sortValues })
      .from(documents)
      .where(
        matchAll(
          matchVisibleDocuments(grant),
          folder && eq(documents.folder, folder),
          subcontractorId && matchSubcontractor(grant, subcontractorId),
          isNameMatch ? matchesName : not(matchesName),
          contentIds && sql`${documents.id} = any(${contentIds}::uuid[])`,
          contentQuery && matchAnyPage(contentQuery),
          recentCount && matchRecent(grant, recentCount),
          order.matchAfterCursor(placeholders),
        ),
      )
      .orderBy(...RECENCY_ORDER.orderBy)
      .limit(rowLimit);
  },
);

/** Finds the visible documents that match `values`, most recently updated first. */
export function findDocumentHits(
  executor: Executor,
  grant: Grant,
  values: HitValues,
): Promise<DocumentHit[]> {
  return findHits(executor, grant, values, { termCount: splitSearchTerms(values.q ?? '').length });
}
