import { Injectable } from '@nestjs/common';
import {
  searchKindSchema,
  type Page,
  type SearchKind,
  type SearchQuery,
  type SearchResult,
} from '@toeboard/contracts';
import { and, isNull } from 'drizzle-orm';
import type { Grant } from '../access/grant';
import { MessageQueryService } from '../chat/message-query.service';
import { Database } from '../database/database';
import { mapPage } from '../database/keyset';
import { workers } from '../database/schema';
import { matchSearch } from '../database/sql';
import { DocumentListService } from '../document/document-list.service';
import { querySubcontractors } from '../subcontractor/subcontractor-queries';
import { TaskQueryService } from '../task/task-query.service';
import { queryWorkers } from '../worker/worker-queries';

/** Delegates to each feature's own query, which applies its access rule and redaction. */
@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly documentLists: DocumentListService,
    private readonly taskQueries: TaskQueryService,
    private readonly messageQueries: MessageQueryService,
  ) {}

  async searchRecords(callerGrant: Grant, query: SearchQuery): Promise<Page<SearchResult>> {
    const grant = callerGrant.restrictToActivePortals();
    if (query.kind) return this.searchKind(grant, query.kind, query);
    const pages = await Promise.all(
      searchKindSchema.options.map((kind) => this.searchKind(grant, kind, query)),
    );
    return { items: pages.flatMap(({ items }) => items), nextCursor: null };
  }

  private async searchKind(
    grant: Grant,
    kind: SearchKind,
    query: SearchQuery,
  ): Promise<Page<SearchResult>> {
    const { orm } = this.database;
    switch (kind) {
      case 'subcontractor': {
        const page = await querySubcontractors(orm, grant, query);
        return mapPage(page, (record) => ({ kind, record }));
      }
      case 'worker': {
        const condition = and(matchSearch(workers.searchName, query.q), isNull(workers.removedAt));
        const page = await queryWorkers(orm, grant, condition, query);
        return mapPage(page, (record) => ({ kind, record }));
      }
      case 'document': {
        const page = await this.documentLists.listDocuments(grant, query);
        return mapPage(page, (record) => ({ kind, record }));
      }
      case 'task': {
        const page = await this.taskQueries.listTasks(grant, { ...query, filter: 'all' });
        return mapPage(page, (record) => ({ kind, record }));
      }
      case 'message': {
        const page = await this.messageQueries.searchMessages(grant, query);
        return mapPage(page, (record) => ({ kind, record }));
      }
    }
  }
}
