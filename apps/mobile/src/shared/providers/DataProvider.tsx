import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { use, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { ApiContext } from '../api/context';
import { createQueryClient } from '../api/read-cache';
import { useDevice } from '../device';
import { FeaturesContext } from '../feature';
import { OfflineContext } from '../offline/context';
import { RealtimeContext } from '../realtime/useRealtime';
import { SessionContext } from '../session/useSession';
import { startRuntime, type Scope } from './runtime';

/** Provides the session, the API client, the cache, the queue and the socket. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const features = use(FeaturesContext);
  const [client] = useState(createQueryClient);
  const [scope, setScope] = useState<Scope>();

  useLayoutEffect(() => {
    const prefetchers = features.flatMap(({ prefetch }) => prefetch ?? []);
    const runtime = startRuntime({ device, client, prefetchers, onScopeChange: setScope });
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') runtime.resume();
    });
    return () => {
      subscription.remove();
      runtime.stop();
    };
  }, [device, client, features]);

  if (!scope) return null;
  return (
    <QueryClientProvider client={client}>
      <SessionContext value={scope.session}>
        <ApiContext value={scope.workspace}>
          <RealtimeContext value={scope.workspace}>
            <OfflineContext value={scope.offline}>{children}</OfflineContext>
          </RealtimeContext>
        </ApiContext>
      </SessionContext>
    </QueryClientProvider>
  );
}
