import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device';
import type { Offline } from '../offline/context';
import type { FetchAhead } from '../offline/fetch-ahead';
import { openQueue, type Queue } from '../offline/queue/queue';
import { FORMAT, copiesIn, homeOf } from '../session/places';
import { createSession, type SessionState } from '../session/session';
import { statusOf, type CurrentSession } from '../session/use-session';
import { openWorkspace, type Workspace } from './workspace';

/** What screens get. It changes as a whole, so none sees one person with another's data. */
export interface Scope {
  session: CurrentSession;
  workspace: Workspace;
  offline: Offline;
}

interface RuntimeOptions {
  device: Device;
  client: QueryClient;
  plans: readonly FetchAhead[];
  onScope(scope: Scope): void;
}

/** Opens and closes the queue, the cache and the socket as the session changes. */
export function startRuntime({ device, client, plans, onScope }: RuntimeOptions): () => void {
  const session = createSession(device);
  let queue = openOwnQueue();
  let { workspace, offline } = enterOrganization();

  function currentHome(): string {
    const { serverUrl, me } = session.state.getState();
    return me ? homeOf(device, serverUrl, me.authId) : `${FORMAT}/nobody`;
  }

  function openOwnQueue(): Queue {
    const isCurrent = (orgId: string): boolean => orgId === session.state.getState().me?.orgId;
    return openQueue({
      device,
      home: currentHome(),
      api: session.api(),
      socketIn: (orgId) =>
        isCurrent(orgId) && session.state.getState().isOnline ? workspace.socket : undefined,
      // A refusal too: it often means that the device's copy is out of date.
      onAnswer({ orgId, changes }) {
        if (isCurrent(orgId)) void workspace.cache.invalidate(changes);
      },
    });
  }

  function enterOrganization(): Omit<Scope, 'session'> {
    const home = currentHome();
    const orgId = session.state.getState().me?.orgId ?? 'none';
    const folder = copiesIn(home, orgId);
    const writer = { ...queue.in(orgId), retry: queue.retry, discard: queue.discard };
    return {
      workspace: openWorkspace({ device, session, client, plans, folder, onConnect: queue.wake }),
      offline: { queue, writer, folder, drafts: `${home}/drafts/${orgId}` },
    };
  }

  function watchNetwork(): () => void {
    return device.network.watch(session.state.getState().serverUrl, (isOnline) => {
      if (isOnline !== session.state.getState().isOnline) session.state.setState({ isOnline });
    });
  }

  function publish(): void {
    const state = session.state.getState();
    const { isLoading, token, ...shown } = state;
    const current = { ...session.actions, ...shown, status: statusOf(state) };
    onScope({ session: current, workspace, offline });
  }

  function follow(now: SessionState, before: SessionState): void {
    if (now.token !== before.token || now.me?.orgId !== before.me?.orgId) {
      workspace.close();
      if (now.token !== before.token) {
        queue.stop();
        queue = openOwnQueue();
      }
      ({ workspace, offline } = enterOrganization());
    }
    if (now.isOnline && !before.isOnline) {
      queue.wake();
      workspace.catchUp();
    }
    if (now.serverUrl !== before.serverUrl) {
      stopNetwork();
      stopNetwork = watchNetwork();
    }
    publish();
  }

  const stopSession = session.state.subscribe(follow);
  const stopTabs = session.followOtherTabs();
  let stopNetwork = watchNetwork();
  publish();
  void session.restore().then(session.actions.refresh);

  return () => {
    [stopSession, stopTabs, stopNetwork, queue.stop, workspace.close].forEach((stop) => stop());
  };
}
