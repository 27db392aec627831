import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device';
import type { OfflineScope } from '../offline/context';
import { createDraftRecordStore } from '../offline/draft-records';
import type { Prefetcher } from '../offline/prefetch';
import { openQueue, type Queue } from '../offline/queue/queue';
import { createSession, type SessionState } from '../session/session';
import { getDataDirectory, resumePendingWipes } from '../session/storage';
import { getSessionStatus, type CurrentSession } from '../session/useSession';
import { openWorkspace, type Workspace } from './workspace';

/** The context values. They change atomically, so no screen pairs a user with another's data. */
export interface Scope {
  session: CurrentSession;
  workspace: Workspace;
  offline: OfflineScope;
}

interface RuntimeOptions {
  device: Device;
  client: QueryClient;
  prefetchers: readonly Prefetcher[];
  onScopeChange(scope: Scope): void;
}

interface Runtime {
  /** Call when the app returns to the foreground. */
  resume(): void;
  stop(): void;
}

/** Opens and closes the queue, the cache and the socket as the session changes. */
export function startRuntime(options: RuntimeOptions): Runtime {
  const { device, client, prefetchers, onScopeChange } = options;
  const session = createSession(device);
  let queue = openUserQueue();
  let { workspace, offline } = openOrganization();

  function openUserQueue(): Queue {
    const isCurrent = (orgId: string): boolean => orgId === session.state.getState().me?.orgId;
    return openQueue({
      device,
      userDirectory: session.state.getState().userDirectory,
      api: session.getApi(),
      getSocket: (orgId) =>
        isCurrent(orgId) && session.state.getState().isOnline ? workspace.socket : undefined,
      // Rejections invalidate too: they often mean that the cached data is stale.
      onSettled({ orgId, invalidates }) {
        if (isCurrent(orgId)) void workspace.cache.invalidate(invalidates);
      },
    });
  }

  function openOrganization(): Omit<Scope, 'session'> {
    const { userDirectory, me } = session.state.getState();
    const orgId = me?.orgId ?? 'none';
    const dataDirectory = getDataDirectory(userDirectory, orgId);
    const { retry, discard, flush } = queue;
    const writer = { ...queue.createWriter(orgId), retry, discard, flush };
    return {
      workspace: openWorkspace({
        device,
        session,
        client,
        prefetchers,
        dataDirectory,
        onConnect: flush,
      }),
      offline: {
        queue,
        writer,
        dataDirectory,
        draftKeyPrefix: `${userDirectory}/drafts/${orgId}`,
        draftRecords: createDraftRecordStore(device.store, `${userDirectory}/records`),
      },
    };
  }

  function subscribeToNetwork(): () => void {
    return device.network.watch(session.state.getState().serverUrl, (isOnline) => {
      if (isOnline !== session.state.getState().isOnline) session.state.setState({ isOnline });
    });
  }

  function publishScope(): void {
    const state = session.state.getState();
    const { serverUrl, me, isOnline, hasExpired } = state;
    const status = getSessionStatus(state);
    onScopeChange({
      session: { ...session.actions, serverUrl, me, isOnline, hasExpired, status },
      workspace,
      offline,
    });
  }

  function handleSessionChange(current: SessionState, previous: SessionState): void {
    const hasTokenChanged = current.token !== previous.token;
    if (hasTokenChanged || current.me?.orgId !== previous.me?.orgId) {
      workspace.close();
      if (hasTokenChanged) {
        queue.stop();
        queue = openUserQueue();
      }
      ({ workspace, offline } = openOrganization());
    }
    if (current.isOnline && !previous.isOnline) {
      queue.flush();
      workspace.refetchAll();
    }
    if (current.serverUrl !== previous.serverUrl) {
      unsubscribeFromNetwork();
      unsubscribeFromNetwork = subscribeToNetwork();
    }
    publishScope();
  }

  const unsubscribeFromSession = session.state.subscribe(handleSessionChange);
  const unsubscribeFromTabs = session.subscribeToOtherTabs();
  let unsubscribeFromNetwork = subscribeToNetwork();
  publishScope();
  void resumePendingWipes(device);
  void session.restore().then(session.actions.refresh);

  return {
    resume() {
      // The keychain may have been locked when the system started the app in the background.
      if (!session.state.getState().token) void session.restore();
      queue.flush();
    },
    stop() {
      unsubscribeFromSession();
      unsubscribeFromTabs();
      unsubscribeFromNetwork();
      queue.stop();
      workspace.close();
    },
  };
}
