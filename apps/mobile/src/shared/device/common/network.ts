import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkState } from '../transport';

export function recheckNetwork(): void {
  void NetInfo.refresh();
}

/** Online means that our own server answers: a site's network may reach it and nothing else. */
export const serverReachability: NetworkState = {
  watch(serverUrl, listener) {
    let isWatching = true;
    let last: boolean | undefined;
    const report = (isOnline: boolean): void => {
      if (!isWatching || isOnline === last) return;
      last = isOnline;
      listener(isOnline);
    };

    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health/live`,
      reachabilityMethod: 'HEAD',
      useNativeReachability: false,
      reachabilityShortTimeout: 3_000,
      reachabilityLongTimeout: 30_000,
      // Android's events carry its own verdict on the internet even so, and netinfo corrects that
      // only when the probe's result changes. Reporting each answer keeps us from sticking offline.
      reachabilityTest: async (response) => {
        report(response.ok);
        return response.ok;
      },
    });
    const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      report(isConnected !== false && (isInternetReachable ?? last ?? true));
    });
    // iOS sends no network events to an app in the background.
    const waking = AppState.addEventListener('change', (state) => {
      if (state === 'active') recheckNetwork();
    });

    return () => {
      isWatching = false;
      unsubscribe();
      waking.remove();
    };
  },
};
