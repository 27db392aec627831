import { eq, sql } from 'drizzle-orm';
import { matchVisibleChannels } from '../access/chat.access';
import { candidateViewer } from '../access/recipients';
import type { Executor } from '../database/database';
import { defineQuery, type Placeholders } from '../database/prepared-query';
import { channels, effectiveRoles, type MessageRow } from '../database/schema';

type NewMessage = Pick<
  MessageRow,
  'id' | 'channelId' | 'authorId' | 'body' | 'searchText' | 'createdAt'
>;

export interface AppendResult {
  portalId: string;
  channelName: string;
  /** The users who may read the channel now. */
  viewerIds: string[];
  position: number;
  revision: number;
}

const runAppend = defineQuery((tx, message: Placeholders<NewMessage>) => {
  // Its alias shadows the table, so that the visibility rule reads the locked row. The statement's
  // snapshot would miss a visibility change that committed during the wait for the lock.
  const lockedChannel = tx
    .$with('channels')
    .as(tx.select().from(channels).where(eq(channels.id, message.channelId)).for('no key update'));
  const viewers = tx.$with('viewers', {}).as(sql`
    select ${effectiveRoles.userId} from ${effectiveRoles}, channels
    where ${matchVisibleChannels(candidateViewer)} and not ${effectiveRoles.archived}
      and ${effectiveRoles.portalId} = (select portal_id from channels)`);
  const inserted = tx.$with('inserted', {}).as(sql`
    insert into messages
      (id, channel_id, position, revision, author_id, body, search_text, created_at)
    select ${message.id}, id, last_position + 1, revision + 1, user_id,
      ${message.body}, ${message.searchText}, ${message.createdAt}
    from channels, viewers where user_id = ${message.authorId}
    on conflict (id) do nothing
    returning channel_id, position, revision`);
  const updated = tx.$with('updated', {}).as(sql`
    update channels set last_position = inserted.position, revision = inserted.revision
    from inserted where id = inserted.channel_id
    returning channels.*`);

  return tx
    .with(lockedChannel, viewers, inserted, updated)
    .select({
      portalId: sql<string>`portal_id`,
      channelName: sql<string>`name`,
      viewerIds: sql<string[]>`(select json_agg(user_id) from viewers)`,
      position: sql<number>`last_position`,
      revision: sql<number>`revision`,
    })
    .from(sql`updated`);
});

/**
 * Locks the channel, checks access, inserts the message at the next position and finds its
 * recipients, in one round trip. Returns undefined, and changes nothing, if `message.id` exists or
 * the author may not write to the channel.
 */
export async function appendMessage(
  tx: Executor,
  message: NewMessage,
): Promise<AppendResult | undefined> {
  const [result] = await runAppend(tx, message);
  return result;
}
