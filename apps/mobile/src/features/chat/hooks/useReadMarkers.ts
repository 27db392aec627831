import { useIsFocused } from '@react-navigation/native';
import type { ChannelSummary } from '@toeboard/contracts';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { ApiError, useApi, useCache } from '../../../shared/api';
import { useDevice } from '../../../shared/device';
import { listKeySuffixes, trySetValue } from '../../../shared/device/store-helpers';
import { useDataDirectory } from '../../../shared/offline';
import { applyReadPosition } from '../services/channel-summary';
import { channelList } from '../services/chat-reads';

/** Keeps a reader of a busy channel far below the write limit. */
const FLUSH_INTERVAL_MS = 1000;

/** Unsent markers are stored outside the write queue, because they are not unsent work to show. */
function useMarkerKeyPrefix(): string {
  return `${useDataDirectory()}/chat/read-markers/`;
}

/** Returns a function that sends the stored markers. One that fails stays stored for the next call. */
export function useFlushReadMarkers(): () => Promise<void> {
  const api = useApi();
  const { store } = useDevice();
  const keyPrefix = useMarkerKeyPrefix();

  return async () => {
    for (const channelId of listKeySuffixes(store, keyPrefix)) {
      const key = keyPrefix + channelId;
      const position = store.get(key);
      if (!position) continue;
      try {
        await api.put(`/channels/${channelId}/read-marker`, { lastReadPosition: Number(position) });
      } catch (error) {
        if (!(error instanceof ApiError && error.isInaccessible)) return;
      }
      if (store.get(key) === position) store.remove(key);
    }
  };
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** Moves the read marker to `position` while the calling screen is visible. */
export function useMarkRead({ id, lastReadPosition }: ChannelSummary, position: number): void {
  const cache = useCache();
  const { store } = useDevice();
  const keyPrefix = useMarkerKeyPrefix();
  const flushMarkers = useThrottledCallback(useFlushReadMarkers(), FLUSH_INTERVAL_MS);
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isVisible = useIsFocused() && !isInBackground;

  const saveMarker = useEffectEvent(() => {
    trySetValue(store, keyPrefix + id, String(position));
    cache.update(channelList, (channels) =>
      channels.map((channel) =>
        channel.id === id ? applyReadPosition(channel, position) : channel,
      ),
    );
    void flushMarkers();
  });

  useEffect(() => {
    if (isVisible && position > lastReadPosition) saveMarker();
  }, [isVisible, position, lastReadPosition]);
  useEffect(() => () => void flushMarkers.flush(), [flushMarkers]);
}
