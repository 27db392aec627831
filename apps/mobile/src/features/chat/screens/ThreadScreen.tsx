import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/feature';
import { QueryScreen } from '../../../shared/ui';
import { Conversation } from '../components/Conversation';
import { useChannel } from '../hooks/useChannels';
import { useThreadTimeline } from '../hooks/useThreadTimeline';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { channelId, parentId, messageId } = route.params;
  const timeline = useThreadTimeline(channelId, parentId, messageId);
  return (
    <QueryScreen query={useChannel(channelId)} title="Thread">
      {(channel) => (
        <QueryScreen query={timeline.query} title="Thread">
          {() => (
            <Conversation
              key={parentId}
              channel={channel}
              parentId={parentId}
              timeline={timeline}
              highlightedId={messageId}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
