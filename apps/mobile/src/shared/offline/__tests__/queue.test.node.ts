import { ORGANIZATION_HEADER } from '@toeboard/contracts';
import { createMemoryDevice, type MemoryDevice } from '../../../../test/device/memory-device';
import { buildPickedFile, generateId } from '../../../../test/factories';
import { NoteServer, addNoteWrite, buildNote, openStoredQueue } from '../../../../test/notes';
import { createSession } from '../../session/session';

const MAX_BACKOFF_MS = 30_000;
const HOUR_MS = 3_600_000;

let server: NoteServer;
let device: MemoryDevice;
let queue: Awaited<ReturnType<typeof openStoredQueue>>;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const advancePastBackoff = () => jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
const getStates = () => queue.getEntries().map(({ state }) => state);

async function restartQueue() {
  queue.stop();
  queue = await openStoredQueue(device);
  await flushPromises();
}

async function addRejectedNote(text: string) {
  const removeFault = server.failRequests('POST /notes', 409, 'This task was cancelled.');
  const entry = queue.addNote(text);
  await flushPromises();
  removeFault();
  return entry;
}

async function addNoteWithPhoto(text: string) {
  const { fileKey } = await queue.enqueueAttachment(buildPickedFile());
  return queue.addNote(text, { fileKey });
}

beforeEach(async () => {
  server = new NoteServer();
  device = createMemoryDevice(server);
  await createSession(device).actions.signIn(server.createSession());
  queue = await openStoredQueue(device);
});

afterEach(() => queue.stop());

describe('delivery', () => {
  test('sends writes queued offline in order after a restart', async () => {
    device.setOnline(false);
    ['a', 'b', 'c'].forEach((text) => queue.addNote(text));
    await flushPromises();
    device.setOnline(true);

    await restartQueue();

    expect(server.getNoteTexts()).toEqual(['a', 'b', 'c']);
  });

  test('applies a write once when its response is lost and the app restarts', async () => {
    const removeFault = server.dropResponses('POST /notes');
    queue.addNote('a');
    await flushPromises();
    removeFault();

    await restartQueue();

    expect(server.getRequests('POST /notes')).toHaveLength(2);
    expect(server.getNoteTexts()).toEqual(['a']);
  });

  test('keeps the order when the clock is set back', async () => {
    queue.addNote('a');
    jest.setSystemTime(Date.now() - HOUR_MS);
    queue.addNote('b');
    await flushPromises();

    expect(server.getNoteTexts()).toEqual(['a', 'b']);
  });

  test('sends a write to the organization in which it was queued', async () => {
    const otherOrgId = generateId();
    queue.createWriter(otherOrgId).enqueue(addNoteWrite, buildNote('a'));
    await flushPromises();

    expect(server.getRequests('POST /notes')[0]?.headers[ORGANIZATION_HEADER]).toBe(otherOrgId);
  });

  test.each([408, 429, 500, 503])(
    'drops nothing during an hour of %i responses',
    async (status) => {
      const removeFault = server.failRequests('POST /notes', status);
      queue.addNote('a');
      queue.addNote('b');
      await jest.advanceTimersByTimeAsync(HOUR_MS);
      removeFault();
      await advancePastBackoff();

      expect(server.getNoteTexts()).toEqual(['a', 'b']);
    },
  );

  test.each([200, 401, 403])("ignores a captive portal's %i page", async (status) => {
    jest.spyOn(device, 'http').mockResolvedValueOnce({ status, body: '<html>Wi-Fi login</html>' });
    queue.addNote('a');
    await advancePastBackoff();

    expect(server.getNoteTexts()).toEqual(['a']);
  });

  test('pauses on 401 with the write still pending', async () => {
    server.failRequests('POST /notes', 401);
    queue.addNote('a');
    await advancePastBackoff();

    expect(server.getRequests('POST /notes')).toHaveLength(1);
    expect(getStates()).toEqual(['pending']);
  });

  test('discarding a sent entry keeps its dependants', async () => {
    const parent = queue.addNote('parent');
    queue.addNote('child', { parentId: parent.input.id });
    server.addRoute('POST /notes', () => void server.stallRequests('POST /notes'));
    await flushPromises();
    expect(getStates()).toEqual(['sent', 'pending']);

    queue.discard(parent.id);

    expect(getStates()).toEqual(['pending']);
  });

  test('stores at most 100 sent entries', async () => {
    for (let index = 0; index < 105; index++) queue.addNote(String(index));
    await flushPromises();

    expect(getStates()).toEqual(Array(100).fill('sent'));
  });
});

describe('rejection', () => {
  test("keeps the server's reason across a restart", async () => {
    await addRejectedNote('a');
    await restartQueue();

    expect(queue.getEntries()).toMatchObject([
      { state: 'rejected', reason: 'This task was cancelled.' },
    ]);
  });

  test('blocks only the direct and transitive dependants', async () => {
    const parent = await addRejectedNote('parent');
    const child = queue.addNote('child', { parentId: parent.input.id });
    queue.addNote('grandchild', { parentId: child.input.id });
    queue.addNote('unrelated');
    await advancePastBackoff();

    expect(server.getNoteTexts()).toEqual(['unrelated']);
  });

  test('retrying a dependant resends its rejected dependency first', async () => {
    const parent = await addRejectedNote('parent');
    const child = queue.addNote('child', { parentId: parent.input.id });

    queue.retry(child.id);
    await flushPromises();

    expect(server.getNoteTexts()).toEqual(['parent', 'child']);
  });

  test('discarding an entry discards its dependants unsent', async () => {
    const parent = await addRejectedNote('parent');
    queue.addNote('child', { parentId: parent.input.id });

    queue.discard(parent.id);
    await flushPromises();

    expect(queue.getEntries()).toEqual([]);
    expect(server.notes).toEqual([]);
  });
});

describe('uploads', () => {
  test('a slow upload does not delay an unrelated write', async () => {
    server.stallRequests('POST /files');
    await queue.enqueueAttachment(buildPickedFile());
    queue.addNote('a');
    await flushPromises();

    expect(server.getNoteTexts()).toEqual(['a']);
  });

  test('a write waits for the file that it references', async () => {
    const releaseUpload = server.stallRequests('POST /files');
    await addNoteWithPhoto('a');
    await flushPromises();
    expect(server.notes).toEqual([]);

    releaseUpload();
    await flushPromises();
    expect(server.getNoteTexts()).toEqual(['a']);
  });

  test('deletes the local file once it is uploaded', async () => {
    await addNoteWithPhoto('a');
    await flushPromises();

    expect(server.files).toHaveLength(1);
    expect(device.disk.files.size).toBe(0);
  });

  test('discarding a write aborts the upload of its attachment', async () => {
    const releaseUpload = server.stallRequests('POST /files');
    const entry = await addNoteWithPhoto('a');
    await flushPromises();

    queue.discard(entry.id);
    releaseUpload();
    await flushPromises();

    expect(server.files).toEqual([]);
    expect(device.disk.files.size).toBe(0);
  });

  test('rejects an upload whose local file is missing', async () => {
    device.setOnline(false);
    await queue.enqueueAttachment(buildPickedFile());
    device.disk.files.clear();
    await advancePastBackoff();

    expect(queue.getEntries()).toMatchObject([{ reason: 'The file is no longer on this device.' }]);
  });
});

describe('full storage', () => {
  test('enqueue throws and publishes no entry', () => {
    device.disk.isFull = true;

    expect(() => queue.addNote('a')).toThrow(/Free some space/);
    expect(queue.getEntries()).toEqual([]);
  });

  test('queued writes still drain', async () => {
    queue.addNote('a');
    queue.addNote('b');
    device.disk.isFull = true;
    await flushPromises();

    expect(server.getNoteTexts()).toEqual(['a', 'b']);
  });
});

describe('two tabs', () => {
  test('send interleaved writes with one request each', async () => {
    const otherQueue = await openStoredQueue(createMemoryDevice(server, device.disk));
    queue.addNote('a');
    otherQueue.addNote('b');
    queue.addNote('c');
    otherQueue.addNote('d');
    await flushPromises();

    expect(server.getNoteTexts().sort()).toEqual(['a', 'b', 'c', 'd']);
    expect(server.getRequests('POST /notes')).toHaveLength(4);
  });

  test('the remaining tab sends the write of a tab that closed mid-request', async () => {
    const releaseRequests = server.stallRequests('POST /notes');
    await openStoredQueue(createMemoryDevice(server, device.disk));
    queue.addNote('a');
    await flushPromises();

    queue.stop();
    releaseRequests();
    await flushPromises();

    expect(server.getNoteTexts()).toEqual(['a']);
  });
});
