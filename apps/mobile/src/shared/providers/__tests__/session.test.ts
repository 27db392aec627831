import type { Me } from '@toeboard/contracts';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  advanceTime,
  buildMe,
  buildMembership,
  buildPickedFile,
  createMemoryDevice,
  type MemoryDevice,
} from '../../../../test';
import { NoteServer, addNoteWrite, buildNote } from '../../../../test/notes';
import { useApi, usePortals } from '../../api';
import { useDataDirectory, useDraft, useQueue, useUnsentEntries } from '../../offline';
import { createSession, useSession, useToday } from '../../session';
import { dumpDisk, renderDataHook } from './render-data-hook';

function useDataLayer() {
  const [draft, setDraft] = useDraft('note', '');
  const portals = usePortals().data;
  return {
    ...useSession(),
    api: useApi(),
    dataDirectory: useDataDirectory(),
    queue: useQueue(),
    unsent: useUnsentEntries(),
    portals,
    draft,
    setDraft,
  };
}

const startApp = () => renderDataHook(device, useDataLayer);

let server: NoteServer;
let device: MemoryDevice;
let app: Awaited<ReturnType<typeof startApp>>;

async function runAction(action: (layer: ReturnType<typeof useDataLayer>) => unknown) {
  await act(async () => action(app.result.current));
  await advanceTime();
}

async function restartApp() {
  app.unmount();
  app = await startApp();
}

const signInAs = (user: Me) => runAction(({ signIn }) => signIn(server.createSession(user)));

async function queueWorkOffline() {
  await runAction(async ({ queue, setDraft }) => {
    device.setOnline(false);
    setDraft('Half typed');
    const { fileKey } = await queue.enqueueAttachment(buildPickedFile());
    queue.enqueue(addNoteWrite, buildNote('Queued', { fileKey }));
  });
}

async function expireSessionWithQueuedWork() {
  await queueWorkOffline();
  server.sessions.clear();
  await runAction(() => device.setOnline(true));
}

beforeEach(async () => {
  server = new NoteServer();
  server.addPortal();
  device = createMemoryDevice(server);
  app = await startApp();
  await signInAs(server.me);
});

describe('cold start', () => {
  test('restores the session offline', async () => {
    await runAction(() => device.setOnline(false));
    await restartApp();

    expect(app.result.current).toMatchObject({ status: 'ready', portals: server.portals });
  });

  test('restores a draft', async () => {
    await runAction(({ setDraft }) => setDraft('Half typed'));
    await restartApp();

    expect(app.result.current.draft).toBe('Half typed');
  });

  test('ignores a keychain token left by a previous installation', async () => {
    device.disk.store.clear();
    await restartApp();

    expect(app.result.current.status).toBe('signedOut');
  });

  test('with a locked keychain restores the session on foregrounding', async () => {
    jest.spyOn(device.secrets, 'get').mockRejectedValueOnce(new Error('Keychain is locked'));
    await restartApp();
    expect(app.result.current.status).toBe('signedOut');

    const onAppStateChange = jest.mocked(AppState.addEventListener).mock.lastCall![1];
    await runAction(() => onAppStateChange('active'));

    expect(app.result.current.status).toBe('ready');
  });
});

describe('an expired session', () => {
  beforeEach(expireSessionWithQueuedWork);

  test('wipes the cache', () => {
    expect(app.result.current).toMatchObject({ status: 'signedOut', hasExpired: true });
    expect(device.disk.cache.size).toBe(0);
  });

  test('keeps the queue until the same user signs in', async () => {
    await restartApp();
    await signInAs(server.me);

    expect(server.getNoteTexts()).toEqual(['Queued']);
    expect(server.files).toHaveLength(1);
  });

  test("shows the next user none of the previous user's data", async () => {
    server.stallRequests('GET /portals');
    await signInAs(buildMe({ email: 'site.supervisor@northline.example' }));

    expect(app.result.current).toMatchObject({
      status: 'ready',
      unsent: [],
      draft: '',
      portals: undefined,
    });
  });

  test("sends none of the previous user's work as the next user", async () => {
    await signInAs(buildMe({ email: 'site.supervisor@northline.example' }));
    await advanceTime(60_000);

    expect(server.notes).toEqual([]);
    expect(server.files).toEqual([]);
  });

  test('sends none of its work to another server', async () => {
    await runAction(({ signIn }) => signIn(server.createSession(), 'https://other.example'));
    await advanceTime(60_000);

    expect(server.notes).toEqual([]);
  });
});

describe('sign-out', () => {
  const SERVER_URL_ONLY = JSON.stringify([['v1/server', 'https://toeboard.example']]);

  test('offline leaves only the server URL on the device', async () => {
    await queueWorkOffline();
    await runAction(({ signOut }) => signOut());

    expect(dumpDisk(device)).toBe(SERVER_URL_ONLY);
  });

  test('cancels a running download, which then leaves no file', async () => {
    server.addRoute('GET /exports/tasks', () => 'Task export');
    const resumeRequests = server.stallRequests('GET /exports/tasks');
    const { api, dataDirectory } = app.result.current;
    const download = api
      .download('/exports/tasks', { path: `${dataDirectory}/cache/export` })
      .catch((error: unknown) => error);

    await runAction(({ signOut }) => signOut());
    await runAction(resumeRequests);

    expect(await download).toMatchObject({ code: 'cancelled' });
    expect(dumpDisk(device)).toBe(SERVER_URL_ONLY);
  });

  test('completes an interrupted wipe on the next start', async () => {
    await queueWorkOffline();
    jest.spyOn(device.cache, 'keys').mockReturnValueOnce(new Promise(() => undefined));
    await runAction(({ signOut }) => void signOut());
    expect(device.disk.files.size).toBe(1);

    await restartApp();

    expect(dumpDisk(device)).toBe(SERVER_URL_ONLY);
  });

  test('revokes the session on the server', async () => {
    await runAction(({ signOut }) => signOut());

    expect(server.sessions.size).toBe(0);
  });

  test('in another tab signs this tab out', async () => {
    await runAction(() => device.setOnline(false));
    const otherTab = createSession(createMemoryDevice(server, device.disk));
    await otherTab.restore();

    await runAction(() => otherTab.actions.signOut());

    expect(app.result.current.status).toBe('signedOut');
  });
});

test('session:ended expires the session', async () => {
  await runAction(() => server.emit('session:ended', {}));

  expect(app.result.current).toMatchObject({ status: 'signedOut', hasExpired: true });
});

test("switching organization shows none of the previous organization's data", async () => {
  const otherOrganization = buildMembership({ id: device.newId() });
  server.me.organizations.push(otherOrganization);
  await runAction(({ refresh }) => refresh());
  server.stallRequests('GET /portals');

  await runAction(({ switchOrganization }) => switchOrganization(otherOrganization.id));

  expect(app.result.current).toMatchObject({
    me: { orgId: otherOrganization.id },
    portals: undefined,
  });
});

test("useToday advances offline at midnight in the organization's time zone", async () => {
  server.me.organizations[0]!.timeZone = 'Pacific/Auckland';
  await runAction(({ refresh }) => refresh());
  app.unmount();
  device.setOnline(false);
  jest.setSystemTime(new Date('2027-01-17T23:59:50+13:00'));
  const { result } = await renderDataHook(device, useToday);
  expect(result.current).toBe('2027-01-17');

  await advanceTime(10_000);

  expect(result.current).toBe('2027-01-18');
});
