import type { Me } from '@toeboard/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '../api/client';
import type { Device } from '../device/device';
import { trySetValue } from '../device/store-helpers';
import { parseJson } from '../parse-json';
import {
  STORAGE_VERSION,
  ensureUserDirectory,
  getDataDirectory,
  unlinkUserDirectory,
  wipeDirectory,
} from './storage';

const TOKEN_KEY = 'session-token';
const SERVER_KEY = `${STORAGE_VERSION}/server`;
const ME_KEY = `${STORAGE_VERSION}/me`;

const SIGNED_OUT = { token: null, me: null, userDirectory: `${STORAGE_VERSION}/anonymous` };

export interface SessionState {
  isLoading: boolean;
  serverUrl: string;
  token: string | null;
  me: Me | null;
  /** Key prefix and file directory of the user's queue, drafts and cache. */
  userDirectory: string;
  isOnline: boolean;
  /** True when the server ended the last session, as opposed to the user signing out. */
  hasExpired: boolean;
}

export interface SessionActions {
  /** Throws while signed in: a token is never sent to a server that did not issue it. */
  setServerUrl(serverUrl: string): void;
  /** Rejects when the server is unreachable. The same `token` can then be retried. */
  signIn(token: string, serverUrl?: string): Promise<void>;
  /** Wipes the user's cache, queue, drafts and files with no warning. Screens use `useSignOut`. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, and then wipes the device as `signOut` does. */
  deleteAccount(): Promise<void>;
  switchOrganization(orgId: string): void;
  /** Refetches `/me`, and keeps the previous value on failure. */
  refresh(): Promise<void>;
}

export interface Session {
  state: StoreApi<SessionState>;
  actions: SessionActions;
  /** Returns a client bound to the current token and organization. */
  getApi(): Api;
  /** Loads the stored session without sending a request. */
  restore(): Promise<void>;
  /** Applies sign-ins and sign-outs of other browser tabs. Returns the unsubscribe function. */
  subscribeToOtherTabs(): () => void;
  /** Ends the session if `token` is current. Wipes server data and keeps the queue and drafts. */
  expire(token: string | null): void;
}

export function createSession(device: Device): Session {
  const { store, secrets } = device;
  const loadServerUrl = (): string => store.get(SERVER_KEY) ?? device.defaultServerUrl;
  const state = createStore<SessionState>(() => ({
    ...SIGNED_OUT,
    isLoading: true,
    serverUrl: loadServerUrl(),
    isOnline: true,
    hasExpired: false,
  }));
  // Responses can arrive out of order, and an older one must not replace a newer one.
  let lastRefreshSequence = 0;
  let appliedRefreshSequence = 0;

  function getApi(): Api {
    const { serverUrl, token, me } = state.getState();
    const onUnauthorized = (): void => expire(token);
    return createApi({ device, serverUrl, token, orgId: me?.orgId, onUnauthorized });
  }

  function setMe(me: Me): void {
    if (JSON.stringify(me) === JSON.stringify(state.getState().me)) return;
    state.setState({ me });
    trySetValue(store, ME_KEY, JSON.stringify(me));
  }

  async function restore(): Promise<void> {
    const initialToken = state.getState().token;
    // A locked keychain rejects. Nothing is wiped, so a later call can still restore the session.
    const token = await secrets.get(TOKEN_KEY).catch(() => null);
    if (state.getState().token !== initialToken) return restore();
    const me = parseJson<Me>(store.get(ME_KEY));
    const serverUrl = loadServerUrl();
    // The iOS keychain survives a reinstall, so a token without `me` is not a session.
    if (!token || !me) return state.setState({ ...SIGNED_OUT, isLoading: false, serverUrl });
    // Each browser tab keeps its own current organization.
    if (token === initialToken) return;
    const userDirectory = ensureUserDirectory(device, serverUrl, me.authId);
    state.setState({ isLoading: false, serverUrl, token, me, userDirectory, hasExpired: false });
  }

  async function clearSession(directoryToWipe: string, hasExpired: boolean): Promise<void> {
    store.remove(ME_KEY);
    state.setState({ ...SIGNED_OUT, hasExpired });
    await Promise.all([secrets.remove(TOKEN_KEY), wipeDirectory(device, directoryToWipe)]);
  }

  async function endSession(directoryToWipe: string, hasExpired: boolean): Promise<void> {
    if (state.getState().me) await clearSession(directoryToWipe, hasExpired);
  }

  function expire(expiredToken: string | null): void {
    const { token, userDirectory } = state.getState();
    if (expiredToken === token) void endSession(getDataDirectory(userDirectory), true);
  }

  const actions: SessionActions = {
    setServerUrl(serverUrl) {
      if (state.getState().token) {
        throw new Error(`Cannot set serverUrl to ${serverUrl} while a session is active`);
      }
      store.set(SERVER_KEY, serverUrl);
      state.setState({ serverUrl });
    },

    async signIn(token, serverUrl = state.getState().serverUrl) {
      const me = await createApi({ device, serverUrl, token }).get<Me>('/me');
      await endSession(getDataDirectory(state.getState().userDirectory), false);
      // A crash during sign-in must not pair this token with a previous user's stored `me`.
      store.remove(ME_KEY);
      await secrets.set(TOKEN_KEY, token);
      // Before ME_KEY: other tabs react to that key, and would each create a directory.
      const userDirectory = ensureUserDirectory(device, serverUrl, me.authId);
      store.set(SERVER_KEY, serverUrl);
      store.set(ME_KEY, JSON.stringify(me));
      state.setState({ isLoading: false, serverUrl, token, me, userDirectory, hasExpired: false });
    },

    async signOut() {
      const { serverUrl, me, userDirectory } = state.getState();
      if (!me) return;
      // Offline, the session stays in the user's device list, where it can be revoked.
      getApi()
        .post('/auth/sign-out')
        .catch(() => undefined);
      unlinkUserDirectory(store, serverUrl, me.authId);
      await endSession(userDirectory, false);
    },

    async deleteAccount() {
      const { serverUrl, me, userDirectory } = state.getState();
      if (!me) return;
      await getApi().delete('/me');
      // `session:ended` can arrive before the response, and `expire` keeps the queue and drafts.
      unlinkUserDirectory(store, serverUrl, me.authId);
      await clearSession(userDirectory, false);
    },

    switchOrganization(orgId) {
      const { me } = state.getState();
      const organization = me?.organizations.find(({ id }) => id === orgId);
      if (!me || !organization) return;
      setMe({ ...me, orgId, id: organization.userId, orgRole: organization.orgRole });
      void actions.refresh();
    },

    async refresh() {
      const { token, me: previousMe, userDirectory } = state.getState();
      if (!previousMe) return;
      const sequence = ++lastRefreshSequence;
      const me = await getApi()
        .get<Me>('/me')
        .catch(() => null);
      if (!me || sequence < appliedRefreshSequence) return;
      const current = state.getState();
      if (current.token !== token || current.me?.orgId !== previousMe.orgId) return;
      appliedRefreshSequence = sequence;
      setMe(me);

      const orgIds = me.organizations.map(({ id }) => id);
      for (const { id } of previousMe.organizations) {
        if (!orgIds.includes(id)) await wipeDirectory(device, getDataDirectory(userDirectory, id));
      }
    },
  };

  return {
    state,
    actions,
    getApi,
    restore,
    expire,
    subscribeToOtherTabs: () =>
      store.onExternalChange((key) => {
        if (key === ME_KEY) void restore();
      }),
  };
}
