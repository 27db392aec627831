import type { ChannelSummary, Page, PageQuery } from '@toeboard/contracts';
import {
  and,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  isNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { matchVisibleChannels } from '../access/chat.access';
import type { Grant } from '../access/grant';
import { defineGrantQuery, type QueryContext } from '../access/grant-query';
import type { MentionTarget } from '../access/mention.access';
import { findViewerIds } from '../access/recipients';
import type { UserChange } from '../change/change';
import type { Executor } from '../database/database';
import { getPageValues, Keyset, mapPage, type PageValues } from '../database/keyset';
import { requireVisibleRow } from '../database/rows';
import { channels, messages, readMarkers, type ChannelRow } from '../database/schema';
import { matchAll } from '../database/sql';
import { messageColumns } from './message-columns';

const sortName = sql<string>`lower(${channels.name})`;
const CHANNEL_ORDER = new Keyset({ portalId: channels.portalId, sortName });

const lastReadPosition = sql<number>`coalesce(${readMarkers.lastReadPosition}, 0)`;

function countAfterMarker(condition: SQL): SQL {
  const isAfterMarker = matchAll(
    eq(messages.channelId, channels.id),
    gt(messages.position, lastReadPosition),
  );
  return sql`(select count(*)::int from ${messages} where ${isAfterMarker} and ${condition})`;
}

/** Positions have no gaps, so the unread messages themselves are never scanned. */
function selectUnreadCount(userId: SQLWrapper): SQL<number> {
  const deletedCount = countAfterMarker(isNotNull(messages.deletedAt));
  const ownCount = countAfterMarker(
    matchAll(eq(messages.authorId, userId), isNull(messages.deletedAt)),
  );
  return sql`${channels.lastPosition} - ${lastReadPosition} - ${deletedCount} - ${ownCount}`;
}

const findChannelSummaries = defineGrantQuery(
  ({ executor, grant, placeholders }: QueryContext<{ id?: string } & PageValues>) =>
    executor
      .select({
        ...getTableColumns(channels),
        sortName,
        lastReadPosition,
        unreadCount: selectUnreadCount(grant.userId),
        lastMessage: messageColumns,
      })
      .from(channels)
      .leftJoin(
        readMarkers,
        and(eq(readMarkers.userId, grant.userId), eq(readMarkers.channelId, channels.id)),
      )
      .leftJoin(
        messages,
        and(eq(messages.channelId, channels.id), eq(messages.position, channels.lastPosition)),
      )
      .where(
        and(
          matchVisibleChannels(grant),
          placeholders.id && eq(channels.id, placeholders.id),
          CHANNEL_ORDER.matchAfterCursor(placeholders),
        ),
      )
      .orderBy(...CHANNEL_ORDER.orderBy)
      .limit(placeholders.rowLimit),
);

const findChannel = defineGrantQuery(
  ({ executor, grant, placeholders }: QueryContext<{ id: string }>) =>
    executor
      .select()
      .from(channels)
      .where(and(eq(channels.id, placeholders.id), matchVisibleChannels(grant))),
);

/** Lists the channels that `grant` may read, or only the one with `id`. */
export async function queryChannels(
  executor: Executor,
  grant: Grant,
  query: PageQuery,
  id?: string,
): Promise<Page<ChannelSummary>> {
  const rows = await findChannelSummaries(executor, grant, { id, ...getPageValues(query) });
  return mapPage(CHANNEL_ORDER.toPage(rows, query), (row) => {
    const { sortName: _, lastPosition, lastMessage, ...channel } = row;
    return { ...channel, lastMessage: lastPosition > 0 ? lastMessage : null };
  });
}

export async function getVisibleChannel(
  executor: Executor,
  grant: Grant,
  channelId: string,
): Promise<ChannelRow> {
  return requireVisibleRow(await findChannel(executor, grant, { id: channelId }));
}

/** Locks a visible channel until `change` ends, which blocks sends to it. */
export async function lockChannel(
  { tx, grant }: UserChange,
  channelId: string,
): Promise<ChannelRow> {
  return requireVisibleRow(
    await tx
      .select()
      .from(channels)
      .where(and(eq(channels.id, channelId), matchVisibleChannels(grant)))
      .for('no key update'),
  );
}

export function getChannelTarget(portalId: string, channelId: string): MentionTarget {
  return { portalId, row: { table: channels, id: channelId, rule: matchVisibleChannels } };
}

export function findChannelViewerIds(
  executor: Executor,
  { id, portalId }: ChannelRow,
): Promise<string[]> {
  const { row } = getChannelTarget(portalId, id);
  return findViewerIds(executor, portalId, { row });
}
