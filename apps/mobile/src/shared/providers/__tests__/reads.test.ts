import { act } from '@testing-library/react-native';
import { useState } from 'react';
import { advanceTime, createMemoryDevice, type MemoryDevice } from '../../../../test';
import { NoteServer, addNoteWrite, buildNote, type Note } from '../../../../test/notes';
import {
  definePagedList,
  defineRead,
  useCache,
  usePagedList,
  usePortals,
  useRead,
  useWrite,
} from '../../api';
import { useQueue, useQueuedEntries } from '../../offline';
import { createSession } from '../../session';
import { dumpDisk, noteList, renderDataHook } from './render-data-hook';

const note = buildNote('Original text');
const noteRead = defineRead<Note>('comment', `/notes/${note.id}`, {
  fallback: async (cache) => (await cache.get(noteList))?.find(({ id }) => id === note.id),
});
const notePages = definePagedList<Note>('comment', '/notes', {
  fallback: async (cache) => (await cache.get(noteList)) ?? [],
});

let server: NoteServer;
let device: MemoryDevice;

const useNote = () => useRead(noteRead);
const useNotePages = () => usePagedList(notePages);

/** Runs the app once with `useHook` mounted, which fills the disk cache. */
async function warmCache(useHook: () => unknown = () => null) {
  (await renderDataHook(device, useHook)).unmount();
}

async function setOnline(isOnline: boolean) {
  await act(async () => device.setOnline(isOnline));
  await advanceTime();
}

beforeEach(async () => {
  server = new NoteServer();
  server.addPortal();
  server.notes = [note];
  device = createMemoryDevice(server);
  await createSession(device).actions.signIn(server.createSession());
});

test('a refetch that fails while the socket stays connected is repeated', async () => {
  const readWithoutFallback = defineRead<Note>('comment', `/notes/${note.id}`);
  const { result } = await renderDataHook(device, () => useRead(readWithoutFallback));
  server.notes = [{ ...note, text: 'Edited text' }];
  const stopFailing = server.failRequests('GET /notes/:id', 503);
  await act(async () => server.emit('changed', { resource: 'comment' }));
  await advanceTime();
  stopFailing();

  await advanceTime(10_000);

  expect(result.current.data?.text).toBe('Edited text');
});

describe('offline', () => {
  test('a cold start shows a prefetched record that was never opened', async () => {
    await warmCache();
    device.setOnline(false);

    const { result } = await renderDataHook(device, useNote);

    expect(result.current).toMatchObject({ data: note, error: null });
  });

  test('a list that was never cached is an error, not an empty list', async () => {
    device.setOnline(false);

    const { result } = await renderDataHook(device, useNotePages);

    expect(result.current.error?.isUnreachable).toBe(true);
  });

  test('paging past the cached pages continues from the prefetched list', async () => {
    server.notes = Array.from({ length: 120 }, (_, index) => buildNote(String(index)));
    const { result } = await renderDataHook(device, useNotePages);
    await setOnline(false);

    await act(() => result.current.fetchNextPage());
    await advanceTime();

    expect(result.current.items).toEqual(server.notes);
  });
});

describe('a stalled request', () => {
  test('times out after 15 s and keeps the cached data', async () => {
    await warmCache(useNote);
    server.stallRequests('GET /*path');
    const { result } = await renderDataHook(device, useNote);
    const onSettled = jest.fn();
    void result.current.refetch().then(onSettled);

    await advanceTime(14_000);
    expect(onSettled).not.toHaveBeenCalled();
    await advanceTime(1_000);

    expect(onSettled).toHaveBeenCalled();
    expect(result.current).toMatchObject({ data: note, error: null });
  });

  test('shows the fallback before the timeout', async () => {
    await warmCache();
    server.stallRequests('GET /notes/:id');

    const { result } = await renderDataHook(device, () =>
      useRead(noteRead, { tracksRefetch: true }),
    );

    expect(result.current).toMatchObject({ data: note, isFetching: true });
  });
});

describe('a record of a list that is in memory', () => {
  const listedNoteRead = defineRead<Note>('comment', `/notes/${note.id}`, {
    listRoute: /^\/notes$/,
  });

  function useListAndNote() {
    const [isOpen, setIsOpen] = useState(false);
    usePagedList(isOpen ? null : notePages);
    return { ...useRead(isOpen ? listedNoteRead : null), openNote: () => setIsOpen(true) };
  }

  test('has data in its first render', async () => {
    const { result } = await renderDataHook(device, useListAndNote);

    act(() => result.current.openNote());

    expect(result.current.data).toEqual(note);
  });

  test('is still fetched', async () => {
    const { result } = await renderDataHook(device, useListAndNote);
    server.notes = [{ ...note, text: 'Edited text' }];

    act(() => result.current.openNote());
    await advanceTime();

    expect(result.current.data?.text).toBe('Edited text');
  });

  test('is hidden after a 404, although the list still contains it', async () => {
    const { result } = await renderDataHook(device, useListAndNote);
    server.failRequests('GET /notes/:id', 404);

    act(() => result.current.openNote());
    await advanceTime();
    await act(() => result.current.refetch());

    expect(result.current).toMatchObject({ data: undefined, error: { statusCode: 404 } });
  });

  test('is not taken from a list that a change has invalidated', async () => {
    const { result } = await renderDataHook(device, useListAndNote);
    server.stallRequests('GET /*path');
    await act(async () => server.emit('changed', { resource: 'comment' }));
    await advanceTime();

    act(() => result.current.openNote());

    expect(result.current.data).toBeUndefined();
  });
});

describe('live updates', () => {
  test('a refetch causes no render until its response arrives', async () => {
    const useNoteAndPages = jest.fn(() => [useNote(), useNotePages()]);
    await renderDataHook(device, useNoteAndPages);
    server.stallRequests('GET /*path');
    useNoteAndPages.mockClear();

    await act(async () => server.emit('changed', { resource: 'comment' }));
    await advanceTime(1000);

    expect(useNoteAndPages).not.toHaveBeenCalled();
  });

  test('a changed event refetches an open read', async () => {
    const { result } = await renderDataHook(device, useNote);

    server.notes = [{ ...note, text: 'Edited' }];
    server.emit('changed', { resource: 'comment' });
    await advanceTime();

    expect(result.current.data?.text).toBe('Edited');
  });

  test('a reconnect fetches changes that were missed', async () => {
    const { result } = await renderDataHook(device, useNote);
    await setOnline(false);
    server.notes = [{ ...note, text: 'Edited' }];

    await setOnline(true);

    expect(result.current.data?.text).toBe('Edited');
  });

  test('cache.refetch fetches a read whose data is still fresh', async () => {
    const { result } = await renderDataHook(device, useCache);
    server.notes = [];

    expect(await result.current.refetch(noteList)).toEqual([]);
  });

  test('a room join that fails with 503 is retried', async () => {
    const removeFault = server.failRequests('SOCKET /portal/join', 503);
    await renderDataHook(device, useNote);
    const failedJoinCount = server.getRequests('SOCKET /portal/join').length;

    removeFault();
    await advanceTime(20_000);

    expect(server.getRequests('SOCKET /portal/join')).toHaveLength(failedJoinCount + 1);
  });
});

describe('lost access', () => {
  test('a 404 hides the cached record and its fallback', async () => {
    await warmCache(useNote);
    server.failRequests('GET /notes/:id', 404);

    const { result } = await renderDataHook(device, useNote);

    expect(result.current).toMatchObject({ data: undefined, error: { statusCode: 404 } });
  });

  test('a 404 also refreshes the prefetched list that contains the record', async () => {
    const { result } = await renderDataHook(device, useNote);
    server.notes = [];

    await act(() => result.current.refetch());
    await advanceTime();

    expect(dumpDisk(device)).not.toContain(note.text);
  });

  test('a response that was in flight during a purge is not persisted', async () => {
    const { result } = await renderDataHook(device, useNote);
    const releaseRequest = server.stallRequests('GET /notes/:id');
    void result.current.refetch();
    await advanceTime();
    server.addRoute('GET /notes', () => ({ items: [], nextCursor: null }));
    server.emit('access:changed', {});

    releaseRequest();
    server.stallRequests('GET /notes/:id');
    await advanceTime();

    expect(dumpDisk(device)).not.toContain(note.text);
  });

  test('access:changed purges records from disk', async () => {
    await warmCache(useNote);
    await renderDataHook(device, usePortals);
    expect(dumpDisk(device)).toContain(note.text);

    server.notes = [];
    server.emit('access:changed', {});
    await advanceTime();

    expect(dumpDisk(device)).not.toContain(note.text);
  });

  test('a portal lost while the app was closed is purged on the next start', async () => {
    await warmCache(useNote);
    server.portals = [];
    server.notes = [];

    await renderDataHook(device, usePortals);

    expect(dumpDisk(device)).not.toMatch(/Original text|Harbor Expansion/);
  });

  test('removal from the organization wipes its data', async () => {
    await warmCache(useNote);
    server.me.organizations = [];

    await renderDataHook(device, () => null);

    expect(device.disk.cache.size).toBe(0);
  });
});

describe('writes', () => {
  test('an acknowledged entry stays in the overlay until the read is refetched', async () => {
    const { result } = await renderDataHook(device, function useOverlay() {
      return { queue: useQueue(), entries: useQueuedEntries(addNoteWrite, useRead(noteList)) };
    });
    const releaseRefetch = server.stallRequests('GET /notes');

    await act(async () => result.current.queue.enqueue(addNoteWrite, buildNote('New')));
    await advanceTime();
    expect(result.current.entries).toMatchObject([{ state: 'sent' }]);

    releaseRefetch();
    await advanceTime();
    expect(result.current.entries).toEqual([]);
  });

  test('useWrite creates one record when retried after a lost response', async () => {
    const { result } = await renderDataHook(device, function useCreateNote() {
      return useWrite((api, text: string) => api.post('/notes', { id: api.newId(), text }), []);
    });
    const removeFault = server.dropResponses('POST /notes');
    result.current.mutate('New');
    await advanceTime();
    removeFault();

    result.current.mutate('New');
    await advanceTime();

    expect(result.current.isSuccess).toBe(true);
    expect(server.getNoteTexts()).toEqual([note.text, 'New']);
  });
});
