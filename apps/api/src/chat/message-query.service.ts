import { Injectable } from '@nestjs/common';
import type {
  Message,
  MessagePage,
  MessageQuery,
  MessageSearchQuery,
  MessageSearchResult,
  Page,
} from '@toeboard/contracts';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { matchVisibleChannels, matchVisibleMessages } from '../access/chat.access';
import type { Grant } from '../access/grant';
import { defineGrantQuery, type QueryContext } from '../access/grant-query';
import { NotVisibleError } from '../common/errors';
import { Database, type Executor } from '../database/database';
import { getPageValues, Keyset, type PageValues } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { channels, messages } from '../database/schema';
import { selectJson } from '../database/select-json';
import { matchIds, matchSearch } from '../database/sql';
import { messageColumns } from './message-columns';

const HISTORY_ORDER = new Keyset({ position: messages.position }, 'desc');
const CHANGE_ORDER = new Keyset({ revision: messages.revision });
const SEARCH_ORDER = new Keyset({ createdAt: messages.createdAt, id: messages.id }, 'desc');

type MessageFilter = Pick<MessageQuery, 'afterRevision' | 'beforePosition' | 'parentId'> & {
  channelId: string;
};

/** One statement, so that the channel's revision and its messages come from the same snapshot. */
const findChannelMessages = defineGrantQuery(
  ({ executor, grant, placeholders }: QueryContext<MessageFilter & PageValues>) => {
    const { channelId, afterRevision, beforePosition, parentId, rowLimit } = placeholders;
    const order = afterRevision ? CHANGE_ORDER : HISTORY_ORDER;
    const page = executor
      .select({ message: selectJson(messageColumns) })
      .from(messages)
      .where(
        and(
          eq(messages.channelId, channelId),
          parentId && eq(messages.parentId, parentId),
          beforePosition && lt(messages.position, beforePosition),
          afterRevision && gt(messages.revision, afterRevision),
          order.matchAfterCursor(placeholders),
        ),
      )
      .orderBy(...order.orderBy)
      .limit(rowLimit);
    return executor
      .select({ revision: channels.revision, rows: sql<Message[]>`to_json(array${page})` })
      .from(channels)
      .where(and(eq(channels.id, channelId), matchVisibleChannels(grant)));
  },
);

@Injectable()
export class MessageQueryService {
  constructor(private readonly database: Database) {}

  async listMessages(grant: Grant, channelId: string, query: MessageQuery): Promise<MessagePage> {
    const { afterRevision, beforePosition, parentId } = query;
    const isCatchUp = afterRevision !== undefined;
    const filter = { channelId, afterRevision, beforePosition, parentId };
    const { revision, rows } = requireVisibleRow(
      await findChannelMessages(this.database.orm, grant, { ...filter, ...getPageValues(query) }),
    );
    const page = isCatchUp ? CHANGE_ORDER.toPage(rows, query) : HISTORY_ORDER.toPage(rows, query);
    return { ...page, revision };
  }

  async getMessage(
    grant: Grant,
    messageId: string,
    executor: Executor = this.database.orm,
  ): Promise<Message> {
    return requireVisibleRow(
      await executor
        .select(messageColumns)
        .from(messages)
        .where(and(eq(messages.id, messageId), matchVisibleMessages(grant))),
    );
  }

  /** Newest first. Archived portals are searched only when `portalId` or `channelId` names one. */
  async searchMessages(
    grant: Grant,
    query: MessageSearchQuery,
  ): Promise<Page<MessageSearchResult>> {
    const rows = await this.database.orm
      .select({ ...messageColumns, portalId: channels.portalId, channelName: channels.name })
      .from(messages)
      .innerJoin(channels, eq(channels.id, messages.channelId))
      .where(
        and(
          matchIds(messages.channelId, await this.findSearchedChannelIds(grant, query)),
          isNull(messages.deletedAt),
          matchSearch(messages.searchText, query.q),
          SEARCH_ORDER.matchAfterCursor(query),
        ),
      )
      .orderBy(...SEARCH_ORDER.orderBy)
      .limit(query.limit + 1);
    return SEARCH_ORDER.toPage(rows, query);
  }

  /** Literal ids let the planner estimate the size of these channels, and choose an index by it. */
  private async findSearchedChannelIds(
    grant: Grant,
    { portalId, channelId }: MessageSearchQuery,
  ): Promise<string[]> {
    if (portalId) grant.requirePortal(portalId, 'chat');
    const viewer = portalId || channelId ? grant : grant.restrictToActivePortals();
    const rows = await this.database.orm
      .select({ id: channels.id })
      .from(channels)
      .where(
        and(
          matchVisibleChannels(viewer),
          portalId ? eq(channels.portalId, portalId) : undefined,
          channelId ? eq(channels.id, channelId) : undefined,
        ),
      );
    if (channelId && rows.length === 0) throw new NotVisibleError();
    return rows.map(({ id }) => id);
  }
}
