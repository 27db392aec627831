import { joinDetails } from '@toeboard/shared';
import { useRef, type ReactNode } from 'react';
import { usePortal } from '../../../shared/api';
import { EmptyState, Notice, QueryView, Screen } from '../../../shared/ui';
import { formatAudience } from '../services/channel-audience';
import { MessageComposer } from './MessageComposer';
import { MessageList, type MessageListProps, type MessageListRef } from './MessageList';

interface ConversationProps extends MessageListProps {
  /** The thread's first message, or null for the channel. */
  parentId: string | null;
  actions?: ReactNode;
  /** Shown above the composer. */
  notice?: ReactNode;
}

/** The screen layout that a channel and a thread share. */
export function Conversation({ parentId, actions, notice, ...list }: ConversationProps): ReactNode {
  const listRef = useRef<MessageListRef>(null);
  const { channel, timeline } = list;
  const portal = usePortal(channel.portalId).data;
  const channelTitle = `# ${channel.name}`;
  // The audience comes first, so that a long name cannot truncate it.
  const subtitleParts = [formatAudience(channel), parentId ? channelTitle : portal?.name];
  const isEmpty = timeline.messages.length === 0 && !timeline.loadOlder;

  const composer = portal?.archived ? (
    <Notice tone="warning" icon="archive" message="Archived and read-only" />
  ) : (
    <MessageComposer
      channel={channel}
      parentId={parentId}
      onSent={() => listRef.current?.scrollToLatest()}
    />
  );

  return (
    <Screen
      title={parentId ? 'Thread' : channelTitle}
      subtitle={joinDetails(subtitleParts)}
      actions={actions}
      footer={
        <>
          {notice}
          {composer}
        </>
      }
    >
      {isEmpty ? (
        <QueryView query={timeline.query}>
          {() => (
            <EmptyState
              icon="message-circle"
              title="No messages yet"
              message="Write the first one below. Type @ to notify someone."
            />
          )}
        </QueryView>
      ) : (
        // The list reads its initial scroll position only when it mounts.
        <MessageList {...list} key={timeline.initialMessageId} ref={listRef} />
      )}
    </Screen>
  );
}
