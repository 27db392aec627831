import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { ApiContext } from '../api/context';
import { createQueryClient } from '../api/read-cache';
import { useDevice } from '../device';
import { FeaturesContext } from '../feature';
import { OfflineContext } from '../offline/context';
import { LiveContext } from '../realtime/use-live';
import { SessionContext } from '../session/use-session';
import { startRuntime, type Scope } from './runtime';

/** Gives screens the session, the server's data, the queue and the socket. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const features = use(FeaturesContext);
  const [client] = useState(createQueryClient);
  const [scope, setScope] = useState<Scope>();
  const queue = scope?.offline.queue;

  useLayoutEffect(() => {
    const plans = features.flatMap(({ fetchAhead }) => fetchAhead ?? []);
    return startRuntime({ device, client, plans, onScope: setScope });
  }, [device, client, features]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') queue?.wake();
    });
    return () => subscription.remove();
  }, [queue]);

  if (!scope) return null;
  return (
    <QueryClientProvider client={client}>
      <SessionContext value={scope.session}>
        <ApiContext value={scope.workspace}>
          <LiveContext value={scope.workspace}>
            <OfflineContext value={scope.offline}>{children}</OfflineContext>
          </LiveContext>
        </ApiContext>
      </SessionContext>
    </QueryClientProvider>
  );
}
