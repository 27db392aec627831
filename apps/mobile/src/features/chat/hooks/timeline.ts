import type { QueryLike } from '../../../shared/ui';
import type { HistoryState } from './useHistoryLoader';
import type { DisplayedMessage } from './useQueueOverlay';

/** What `MessageList` shows: a channel or a thread. */
export interface Timeline {
  query: QueryLike;
  history: HistoryState;
  /** Oldest first. */
  messages: DisplayedMessage[];
  /** The list opens at this message, or else at its end. */
  initialMessageId?: string;
  firstUnreadId?: string;
  /** Defined while earlier messages exist. */
  loadOlder?(): void;
  /** Defined while later messages exist, as is `showLatest`. */
  loadNewer?(): void;
  showLatest?(): void;
}
