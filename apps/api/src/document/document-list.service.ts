import { Injectable } from '@nestjs/common';
import type { Document, DocumentFolder, DocumentQuery, Page, PageQuery } from '@toeboard/contracts';
import { splitSearchTerms } from '@toeboard/shared';
import { and, count, eq, ne, not, sql, type SQL } from 'drizzle-orm';
import { matchVisibleDocuments } from '../access/document.access';
import type { Grant } from '../access/grant';
import { matchVisibleSubcontractors } from '../access/subcontractor.access';
import type { IdOperand, Viewer } from '../access/viewer';
import { Database } from '../database/database';
import { Keyset } from '../database/keyset';
import { documentPages, documents, subcontractors } from '../database/schema';
import { matchAll, matchExisting, matchIds, matchSearch } from '../database/sql';
import { loadDocuments } from './document-select';
import { buildPrefixQuery, buildSnippet, splitWords } from './page-text';

interface DocumentHit {
  /** False for a document that matched only by its content. */
  isNameMatch: boolean;
  updatedAt: string;
  id: string;
}

/** Words on at least this many pages are common enough to turn up early in a scan by recency. */
const COMMON_PAGE_COUNT = 1000;

const RECENCY_COLUMNS = { updatedAt: documents.updatedAt, id: documents.id };
const RECENCY_ORDER = new Keyset(RECENCY_COLUMNS, 'desc');
const FOLDER_ORDER = new Keyset({ name: documents.folder });

/** Search results are two lists in sequence, so their cursor starts with the list that it is in. */
function createSearchOrder(isNameMatch: boolean): Keyset<keyof DocumentHit> {
  return new Keyset({ isNameMatch: sql`${isNameMatch}::boolean`, ...RECENCY_COLUMNS }, 'desc');
}

function matchPageWords(words: readonly string[]): SQL {
  return sql`${documentPages.words} @@ ${buildPrefixQuery(words)}::tsquery`;
}

/** A hidden subcontractor matches nothing, so the filter cannot reveal a link that the list omits. */
function matchSubcontractor(viewer: Viewer, subcontractorId: IdOperand): SQL {
  return matchAll(
    eq(documents.subcontractorId, subcontractorId),
    matchExisting(
      subcontractors,
      eq(subcontractors.id, subcontractorId),
      matchVisibleSubcontractors(viewer),
    ),
  );
}

@Injectable()
export class DocumentListService {
  constructor(private readonly database: Database) {}

  /** Lists or searches the documents of every portal in `grant`, most recently updated first. */
  listDocuments(grant: Grant, query: DocumentQuery): Promise<Page<Document>> {
    const { q, folder, subcontractorId } = query;
    const condition = matchAll(
      matchVisibleDocuments(grant),
      folder ? eq(documents.folder, folder) : undefined,
      subcontractorId ? matchSubcontractor(grant, subcontractorId) : undefined,
    );
    return q
      ? this.searchDocuments(grant, condition, q, query)
      : this.listMatchingDocuments(grant, condition, query);
  }

  /** `condition` must include a visibility rule. */
  async listMatchingDocuments(
    grant: Grant,
    condition: SQL,
    query: PageQuery,
  ): Promise<Page<Document>> {
    const isOnPage = matchAll(condition, RECENCY_ORDER.matchAfterCursor(query));
    const page = RECENCY_ORDER.toPage(await this.findRecent(isOnPage, query.limit + 1), query);
    const ids = page.items.map(({ id }) => id);
    return { ...page, items: await loadDocuments(this.database.orm, grant, ids) };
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

  /** Returns matches by title, tag or file name, followed by matches inside PDFs. */
  private async searchDocuments(
    grant: Grant,
    condition: SQL,
    searchText: string,
    query: PageQuery,
  ): Promise<Page<Document>> {
    const words = splitWords(searchText);
    const matchesName = matchAll(
      ...splitSearchTerms(searchText).map((term) => matchSearch(documents.searchText, term)),
    );

    const hits: DocumentHit[] = [];
    const appendHits = async (isNameMatch: boolean, matchesQuery: SQL): Promise<void> => {
      const isAfterCursor = createSearchOrder(isNameMatch).matchAfterCursor(query);
      const remainingCount = query.limit + 1 - hits.length;
      const isHit = matchAll(condition, matchesQuery, isAfterCursor);
      const rows = await this.findRecent(isHit, remainingCount);
      hits.push(...rows.map((row) => ({ ...row, isNameMatch })));
    };
    await appendHits(true, matchesName);
    if (hits.length <= query.limit && words.length > 0) {
      await appendHits(
        false,
        matchAll(not(matchesName), await this.buildContentCondition(grant, words)),
      );
    }

    const { items, nextCursor } = createSearchOrder(true).toPage(hits, query);
    const ids = items.map(({ id }) => id);
    const contentHitIds = items.filter(({ isNameMatch }) => !isNameMatch).map(({ id }) => id);
    const [found, contentMatches] = await Promise.all([
      loadDocuments(this.database.orm, grant, ids),
      this.findContentMatches(contentHitIds, words),
    ]);
    return {
      items: found.map((item) => ({ ...item, contentMatch: contentMatches.get(item.id) })),
      nextCursor,
    };
  }

  /**
   * Returns the condition that a document has `words` on one page. PostgreSQL assumes that any prefix
   * matches 2% of rows, so for rare words it would scan every document instead of using the index.
   */
  private async buildContentCondition(grant: Grant, words: readonly string[]): Promise<SQL> {
    const portalIds = grant.portals.map(({ portalId }) => portalId);
    // MATERIALIZED keeps the LIMIT from influencing the plan.
    const { rows } = await this.database.orm.execute<{ id: string }>(sql`
      with matches as materialized (
        select ${documentPages.docId} as id from ${documentPages}
        where ${matchAll(matchIds(documentPages.portalId, portalIds), matchPageWords(words))}
      )
      select id from matches limit ${COMMON_PAGE_COUNT}`);
    const ids = rows.map(({ id }) => id);
    return ids.length < COMMON_PAGE_COUNT
      ? matchIds(documents.id, ids)
      : matchExisting(documentPages, eq(documentPages.docId, documents.id), matchPageWords(words));
  }

  private findRecent(condition: SQL, limit: number): Promise<Omit<DocumentHit, 'isNameMatch'>[]> {
    return this.database.orm
      .select(RECENCY_COLUMNS)
      .from(documents)
      .where(condition)
      .orderBy(...RECENCY_ORDER.orderBy)
      .limit(limit);
  }

  /** Returns, by document id, the first page that has all of `words`. */
  private async findContentMatches(
    documentIds: readonly string[],
    words: readonly string[],
  ): Promise<Map<string, Document['contentMatch']>> {
    const [firstWord] = words;
    if (!firstWord || documentIds.length === 0) return new Map();
    const firstPage = this.database.orm
      .select({ pageNumber: documentPages.pageNumber, text: documentPages.text })
      .from(documentPages)
      .where(and(eq(documentPages.docId, documents.id), matchPageWords(words)))
      .orderBy(documentPages.pageNumber)
      .limit(1)
      .as('first_page');
    const pages = await this.database.orm
      .select({ id: documents.id, pageNumber: firstPage.pageNumber, text: firstPage.text })
      .from(documents)
      .crossJoinLateral(firstPage)
      .where(matchIds(documents.id, documentIds));
    return new Map(
      pages.map(({ id, pageNumber, text }) => [
        id,
        { pageNumber, snippet: buildSnippet(text, firstWord) },
      ]),
    );
  }
}
