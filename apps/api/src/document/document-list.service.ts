import { Injectable } from '@nestjs/common';
import type { Document, DocumentFolder, DocumentQuery, Page, PageQuery } from '@toeboard/contracts';
import { and, count, eq, ne, sql, type SQL } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import { Database } from '../database/database';
import { getPageValues, Keyset, toItemPage } from '../database/keyset';
import { defineQuery, type Placeholders } from '../database/prepared-query';
import { getSingleRow } from '../database/rows';
import { documentPages, documents } from '../database/schema';
import {
  findDocumentHits,
  matchPageWords,
  RECENCY_ORDER,
  type ContentFilter,
  type DocumentHit,
  type HitValues,
} from './document-hits';
import { loadDocuments } from './document-select';
import { buildPrefixQuery, buildSnippet, splitWords } from './page-text';

/** Words on at least this many pages are common enough to turn up early in a scan by recency. */
const COMMON_PAGE_COUNT = 1000;
const RECENT_DOCUMENT_COUNT = 150;

const FOLDER_ORDER = new Keyset({ name: documents.folder });

/** Finds the documents of up to `COMMON_PAGE_COUNT` pages that match the `tsquery` in `q`. */
const findMatchingPages = defineQuery(
  (executor, { q, portalIds }: Placeholders<{ q: string; portalIds: string[] }>) =>
    // MATERIALIZED keeps the LIMIT from influencing the plan.
    executor.select({ documentIds: sql<string[]>`coalesce(json_agg(id), '[]')` }).from(sql`(
      with matches as materialized (
        select ${documentPages.docId} as id from ${documentPages}
        where ${documentPages.portalId} = any(${portalIds}::uuid[]) and ${matchPageWords(q)}
      )
      select id from matches limit ${COMMON_PAGE_COUNT}) pages`),
);

/** Finds each document's first page that matches the `tsquery` in `q`. */
const findFirstPages = defineQuery(
  (executor, { q, documentIds }: Placeholders<{ q: string; documentIds: string[] }>) => {
    const firstPage = executor
      .select({ pageNumber: documentPages.pageNumber, text: documentPages.text })
      .from(documentPages)
      .where(and(eq(documentPages.docId, sql`id`), matchPageWords(q)))
      .orderBy(documentPages.pageNumber)
      .limit(1)
      .as('first_page');
    return executor
      .select({ id: sql<string>`id`, pageNumber: firstPage.pageNumber, text: firstPage.text })
      .from(sql`unnest(${documentIds}::uuid[]) id`)
      .crossJoinLateral(firstPage);
  },
);

@Injectable()
export class DocumentListService {
  constructor(private readonly database: Database) {}

  /**
   * Lists the documents of every portal in `grant`, most recently updated first. A search returns
   * matches by title, tag or file name, followed by matches inside PDFs.
   */
  async listDocuments(grant: Grant, query: DocumentQuery): Promise<Page<Document>> {
    const { orm } = this.database;
    const { q, folder, subcontractorId, limit } = query;
    const values = {
      q: q || undefined,
      folder: folder || undefined,
      subcontractorId,
      ...getPageValues(query),
    };
    const nameHits = await findDocumentHits(orm, grant, values);
    const words = q && nameHits.length <= limit ? splitWords(q) : [];
    if (words.length === 0) return this.loadPage(grant, toItemPage(nameHits, query));

    const rowLimit = values.rowLimit - nameHits.length;
    const contentHits = await this.findContentHits(
      grant,
      { ...values, rowLimit },
      buildPrefixQuery(words),
    );
    const [page, contentMatches] = await Promise.all([
      this.loadPage(grant, toItemPage([...nameHits, ...contentHits], query)),
      this.findContentMatches(
        contentHits.map(({ item }) => item),
        words,
      ),
    ]);
    for (const document of page.items) document.contentMatch = contentMatches.get(document.id);
    return page;
  }

  /** `condition` must include a visibility rule. */
  async listMatchingDocuments(
    grant: Grant,
    condition: SQL,
    query: PageQuery,
  ): Promise<Page<Document>> {
    const hits = await this.database.orm
      .select({ item: documents.id, sortValues: RECENCY_ORDER.sortValues })
      .from(documents)
      .where(and(condition, RECENCY_ORDER.matchAfterCursor(query)))
      .orderBy(...RECENCY_ORDER.orderBy)
      .limit(query.limit + 1);
    return this.loadPage(grant, toItemPage(hits, query));
  }

  async listFolders(grant: Grant, query: PageQuery): Promise<Page<DocumentFolder>> {
    const rows = await this.database.orm
      .select({ name: documents.folder, documentCount: count() })
      .from(documents)
      .where(
        and(
          matchVisibleDocuments(grant),
          ne(documents.folder, ''),
          ne(documents.currentVersion, 0),
          FOLDER_ORDER.matchAfterCursor(query),
        ),
      )
      .groupBy(documents.folder)
      .orderBy(...FOLDER_ORDER.orderBy)
      .limit(query.limit + 1);
    return FOLDER_ORDER.toPage(rows, query);
  }

  private async loadPage(
    grant: Grant,
    { items: ids, nextCursor }: Page<string>,
  ): Promise<Page<Document>> {
    return { items: await loadDocuments(this.database.orm, grant, ids), nextCursor };
  }

  private async findContentHits(
    grant: Grant,
    values: HitValues,
    contentQuery: string,
  ): Promise<DocumentHit[]> {
    const { orm } = this.database;
    // A very common word fills the page from the newest documents, while the index would list all its
    // pages. Only one portal's documents can be read in that order.
    if (grant.portals.length === 1) {
      const hits = await findDocumentHits(orm, grant, {
        ...values,
        contentQuery,
        recentCount: RECENT_DOCUMENT_COUNT,
      });
      if (hits.length === values.rowLimit) return hits;
    }
    const filter = await this.buildContentFilter(grant, contentQuery);
    return findDocumentHits(orm, grant, { ...values, ...filter });
  }

  /**
   * Chooses how to find the documents with a page that matches `q`. PostgreSQL assumes that any prefix
   * matches 2% of rows, so for rare words it would scan every document instead of using the index.
   */
  private async buildContentFilter(grant: Grant, q: string): Promise<ContentFilter> {
    const portalIds = grant.portals.map(({ portalId }) => portalId);
    const { documentIds } = getSingleRow(
      await findMatchingPages(this.database.orm, { q, portalIds }),
    );
    return documentIds.length < COMMON_PAGE_COUNT
      ? { contentIds: documentIds }
      : { contentQuery: q };
  }

  /** Returns, by document id, the first page that has all of `words`. */
  private async findContentMatches(
    documentIds: string[],
    words: readonly string[],
  ): Promise<Map<string, Document['contentMatch']>> {
    const [firstWord] = words;
    if (!firstWord || documentIds.length === 0) return new Map();
    const pages = await findFirstPages(this.database.orm, {
      q: buildPrefixQuery(words),
      documentIds,
    });
    return new Map(
      pages.map(({ id, pageNumber, text }) => [
        id,
        { pageNumber, snippet: buildSnippet(text, firstWord) },
      ]),
    );
  }
}
