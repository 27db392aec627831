import { recheckNetwork, serverReachability, type NetworkState } from '@toeboard/mobile';

export const network: NetworkState = {
  watch(serverUrl, listener) {
    const stop = serverReachability.watch(serverUrl, listener);
    // In Chromium netinfo listens only to `navigator.connection`, which can miss both of these.
    addEventListener('online', recheckNetwork);
    addEventListener('offline', recheckNetwork);
    return () => {
      removeEventListener('online', recheckNetwork);
      removeEventListener('offline', recheckNetwork);
      stop();
    };
  },
};
