import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { Channel } from '@toeboard/contracts';
import { counted } from '@toeboard/shared';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { makeStyles } from '../../../shared/theme';
import { Button, getErrorMessage, IconButton, Text, VirtualList } from '../../../shared/ui';
import type { Timeline } from '../hooks/timeline';
import type { HistoryState } from '../hooks/useHistoryLoader';
import { useMessageActions } from '../hooks/useMessageActions';
import type { DisplayedMessage } from '../hooks/useQueueOverlay';
import { DayDivider, LabelDivider } from './MessageDividers';
import { MessageItem } from './MessageItem';

/** Within this fraction of a viewport from the end, the list scrolls to each new message. */
const AUTOSCROLL_THRESHOLD = 0.2;

interface PagingButtonProps {
  label: string;
  history: HistoryState;
  onPress(): void;
}

/** Shows the progress of paging, and retries it after a failure. */
function PagingButton({ label, history, onPress }: PagingButtonProps): ReactNode {
  return (
    <View style={useStyles().paging}>
      <Button variant="link" label={label} busy={history.isLoading} onPress={onPress} />
      {history.error ? (
        <Text role="alert" variant="caption" color="muted" align="center">
          {getErrorMessage(history.error)}
        </Text>
      ) : null}
    </View>
  );
}

export interface MessageListRef {
  scrollToLatest(): void;
}

export interface MessageListProps {
  channel: Channel;
  timeline: Timeline;
  highlightedId: string | undefined;
  /** Omitted inside a thread. */
  onOpenThread?(parentId: string): void;
  ref?: Ref<MessageListRef>;
}

export function MessageList({
  channel,
  timeline,
  highlightedId,
  onOpenThread,
  ref,
}: MessageListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<DisplayedMessage>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const showActions = useMessageActions(channel, onOpenThread);
  const { messages, history, firstUnreadId, loadOlder, loadNewer, showLatest } = timeline;
  const initialIndex = messages.findIndex(({ id }) => id === timeline.initialMessageId);

  function scrollToLatest(): void {
    if (showLatest) showLatest();
    else listRef.current?.scrollToEnd({ animated: true });
  }
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement: viewport } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - viewport.height;
    setIsScrolledUp(distanceToEnd > viewport.height * AUTOSCROLL_THRESHOLD);
  }

  function renderMessage({ item, index }: ListRenderItemInfo<DisplayedMessage>): ReactElement {
    const previous = messages[index - 1];
    const isFirstReply = previous?.id === item.parentId;
    return (
      <View>
        {isFirstReply && <LabelDivider label={counted(messages.length - 1, 'reply', 'replies')} />}
        <DayDivider instant={item.createdAt} previousInstant={previous?.createdAt} />
        {item.id === firstUnreadId && <LabelDivider isAccent label="New messages" />}
        <MessageItem
          message={item}
          isHighlighted={item.id === highlightedId}
          onShowActions={showActions}
          onOpenThread={onOpenThread}
        />
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <VirtualList
        ref={listRef}
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={renderMessage}
        initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          // A page of later history is appended too, and must not be scrolled past.
          autoscrollToBottomThreshold: loadNewer ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        onStartReached={history.isLoading ? undefined : loadOlder}
        onStartReachedThreshold={1}
        onEndReached={history.isLoading ? undefined : loadNewer}
        onEndReachedThreshold={1}
        onScroll={handleScroll}
        ListHeaderComponent={
          loadOlder && (
            <PagingButton label="Earlier messages" history={history} onPress={loadOlder} />
          )
        }
        ListFooterComponent={
          loadNewer && <PagingButton label="Later messages" history={history} onPress={loadNewer} />
        }
      />
      {(isScrolledUp || showLatest) && (
        <IconButton
          icon="arrow-down"
          label="Go to the latest message"
          style={styles.latestButton}
          onPress={scrollToLatest}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  container: { flex: 1 },
  paging: { alignItems: 'center', paddingHorizontal: space.lg },
  latestButton: { position: 'absolute', right: space.lg, bottom: space.md },
}));
