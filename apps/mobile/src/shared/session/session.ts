import type { Me } from '@toeboard/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseJson } from '../api/api-error';
import { createApi, type Api } from '../api/client';
import type { Device } from '../device/device';
import { FORMAT, copiesIn, homeOf, wipe } from './places';

const TOKEN_KEY = 'session-token';
const SERVER_KEY = `${FORMAT}/server`;
const ME_KEY = `${FORMAT}/me`;

export interface SessionState {
  isLoading: boolean;
  serverUrl: string;
  token: string | null;
  me: Me | null;
  isOnline: boolean;
  /** The server ended the last session; the person did not sign out. */
  hasExpired: boolean;
}

export interface SessionActions {
  /** Only while signed out: a token is never sent to a server that did not issue it. */
  setServerUrl(serverUrl: string): void;
  /** Rejects when the server cannot be reached. The same token can then be tried again. */
  signIn(token: string, serverUrl?: string): Promise<void>;
  /** Wipes the person's cache, queue, drafts and files. It works offline. */
  signOut(): Promise<void>;
  switchOrganization(orgId: string): void;
  /** Fetches `/me` again, and keeps the last one if that fails. */
  refresh(): Promise<void>;
}

export interface Session {
  state: StoreApi<SessionState>;
  actions: SessionActions;
  /** Calls as whoever is signed in at this moment. */
  api(): Api;
  restore(): Promise<void>;
  /** Follows sign-ins and sign-outs in other tabs, until the returned function is called. */
  followOtherTabs(): () => void;
  /** Ends the session that has this token, and keeps the person's unsent work. */
  expire(token: string | null): void;
}

export function createSession(device: Device): Session {
  const { store, secrets } = device;
  const savedServerUrl = (): string => store.get(SERVER_KEY) ?? device.defaultServerUrl;
  const state = createStore<SessionState>(() => ({
    isLoading: true,
    serverUrl: savedServerUrl(),
    token: null,
    me: null,
    isOnline: true,
    hasExpired: false,
  }));
  // Answers can overtake each other, and an older one must not replace a newer.
  let latestRefresh = 0;
  let appliedRefresh = 0;

  function api(): Api {
    const { serverUrl, token, me } = state.getState();
    const onUnauthorized = (): void => expire(token);
    return createApi({ device, serverUrl, token, orgId: me?.orgId, onUnauthorized });
  }

  function setMe(me: Me): void {
    if (JSON.stringify(me) === JSON.stringify(state.getState().me)) return;
    state.setState({ me });
    store.set(ME_KEY, JSON.stringify(me));
  }

  async function restore(): Promise<void> {
    // A locked keychain is no reason to wipe anything.
    const token = await secrets.get(TOKEN_KEY).catch(() => null);
    // The iOS keychain outlives a reinstall, so a token alone is not a session.
    const me = (token && parseJson<Me>(store.get(ME_KEY))) || null;
    if (me && token === state.getState().token) return;
    state.setState({ isLoading: false, serverUrl: savedServerUrl(), token: me && token, me });
  }

  async function end(placeIn: (home: string) => string, hasExpired: boolean): Promise<void> {
    const { serverUrl, me } = state.getState();
    if (!me) return;
    const place = placeIn(homeOf(device, serverUrl, me.authId));
    store.remove(ME_KEY);
    state.setState({ token: null, me: null, hasExpired });
    await Promise.all([secrets.remove(TOKEN_KEY), wipe(device, place)]);
  }

  function expire(token: string | null): void {
    if (token === state.getState().token) void end(copiesIn, true);
  }

  const actions: SessionActions = {
    setServerUrl(serverUrl) {
      if (state.getState().token) throw new Error('Sign out before changing the server');
      store.set(SERVER_KEY, serverUrl);
      state.setState({ serverUrl });
    },

    async signIn(token, serverUrl = state.getState().serverUrl) {
      const me = await createApi({ device, serverUrl, token }).get<Me>('/me');
      await end(copiesIn, false);
      await secrets.set(TOKEN_KEY, token);
      store.set(SERVER_KEY, serverUrl);
      store.set(ME_KEY, JSON.stringify(me));
      state.setState({ isLoading: false, serverUrl, token, me, hasExpired: false });
    },

    async signOut() {
      // With no signal the session stays in the person's list of devices, where they can revoke it.
      api()
        .post('/auth/sign-out')
        .catch(() => undefined);
      await end((home) => home, false);
    },

    switchOrganization(orgId) {
      const { me } = state.getState();
      const organization = me?.organizations.find(({ id }) => id === orgId);
      if (!me || !organization) return;
      setMe({ ...me, orgId, id: organization.userId, orgRole: organization.orgRole });
      void actions.refresh();
    },

    async refresh() {
      const { serverUrl, token, me: before } = state.getState();
      if (!before) return;
      const turn = ++latestRefresh;
      const me = await api()
        .get<Me>('/me')
        .catch(() => null);
      if (!me || turn < appliedRefresh) return;
      const now = state.getState();
      if (now.token !== token || now.me?.orgId !== before.orgId) return;
      appliedRefresh = turn;
      setMe(me);
      const home = homeOf(device, serverUrl, me.authId);
      const left = before.organizations.filter(
        ({ id }) => !me.organizations.some((kept) => kept.id === id),
      );
      await Promise.all(left.map(({ id }) => wipe(device, copiesIn(home, id))));
    },
  };

  return {
    state,
    actions,
    api,
    restore,
    expire,
    followOtherTabs: () =>
      store.onOutsideChange((key) => {
        if (key === ME_KEY) void restore();
      }),
  };
}
