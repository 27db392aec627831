import type { ChannelSummary } from '@toeboard/contracts';
import { sumBy } from '@toeboard/shared';
import { useRead, type ReadResult } from '../../../shared/api';
import { channelList, defineChannelRead } from '../services/chat-reads';

/** Reads the channel from the live list. A channel of an archived portal is fetched on its own. */
export function useChannel(channelId: string): ReadResult<ChannelSummary> {
  const list = useRead(channelList);
  const listedChannel = list.data?.find(({ id }) => id === channelId);
  const isUnlisted = !listedChannel && !list.isPending;
  const unlistedChannel = useRead(isUnlisted ? defineChannelRead(channelId) : null);
  return isUnlisted ? unlistedChannel : { ...list, data: listedChannel };
}

export function useUnreadCount(): number {
  const channels = useRead(channelList).data ?? [];
  return sumBy(channels, ({ unreadCount }) => unreadCount);
}
