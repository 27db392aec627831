import { screen } from '@testing-library/react-native';
import { advanceTime, buildPickedFile, createMemoryDevice, renderApp } from '../../../../test';
import { NoteServer, openStoredQueue } from '../../../../test/notes';
import { createSession } from '../../../shared/session';

const OFFLINE_MESSAGE = 'Offline – changes will sync';
const REJECTION_REASON = 'You no longer have access to this portal.';

type TestQueue = Awaited<ReturnType<typeof openStoredQueue>>;

let server: NoteServer;

beforeEach(() => {
  server = new NoteServer();
});

/** Starts the app at `path` with work that an earlier run queued offline. */
async function renderWithQueue(
  path: string,
  enqueueWork = async (queue: TestQueue): Promise<unknown> => queue.addNote('Sling is frayed'),
) {
  const device = createMemoryDevice(server);
  await createSession(device).actions.signIn(server.createSession());
  const queue = await openStoredQueue(device);
  queue.stop();
  await enqueueWork(queue);
  return renderApp(server, { device, path });
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

test('shows the banner while offline and hides it on reconnect', async () => {
  const app = await renderApp(server, { path: 'unsent' });

  await app.setOnline(false);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await app.setOnline(true);
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('the banner leads to a rejected change when no portal is left', async () => {
  server.failRequests('POST /notes', 403, REJECTION_REASON);
  const { user } = await renderWithQueue('');

  await user.press(await findButton("1 change couldn't be sent"));

  expect(await screen.findByText('Not sent')).toBeVisible();
  expect(screen.getByText(REJECTION_REASON)).toBeVisible();
  expect(screen.getByText('Sling is frayed')).toBeVisible();
});

test('a user removed from their only organization can still read a rejected change', async () => {
  server.failRequests('POST /notes', 403, REJECTION_REASON);
  server.me.organizations = [];
  const { user } = await renderWithQueue('');

  await user.press(await findButton("1 change couldn't be sent"));

  expect(await screen.findByText('Sling is frayed')).toBeOnTheScreen();
});

test('Retry resends a rejected change', async () => {
  const removeFault = server.failRequests('POST /notes', 409);
  const { user } = await renderWithQueue('unsent');
  removeFault();

  await user.press(await findButton('Retry'));

  await screen.findByText('Everything is sent');
  expect(server.getNoteTexts()).toEqual(['Sling is frayed']);
});

test('Discard warns about dependent changes and removes them too', async () => {
  server.failRequests('POST /notes', 403);
  const { user } = await renderWithQueue('unsent', async (queue) => {
    const parent = queue.addNote('Parent');
    queue.addNote('Reply', { parentId: parent.input.id });
  });

  await user.press(screen.getAllByRole('button', { name: 'Discard' })[0]!);
  await screen.findByText(/nor will 1 change waiting for it/);
  await user.press(await findButton('Discard change'));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test("a change shows its attachment's upload progress", async () => {
  server.stallRequests('POST /files');
  await renderWithQueue('unsent', async (queue) => {
    const { fileKey } = await queue.enqueueAttachment(buildPickedFile());
    queue.addNote('With photo', { fileKey });
  });

  expect(screen.getByRole('progressbar', { name: 'Add note' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('the banner reports server errors while online', async () => {
  server.failRequests('POST /notes', 503);
  await renderWithQueue('unsent');

  expect(screen.getByText('Still trying to send your changes')).toBeVisible();
});

test('a reconnect clears the retry banner while the change is being sent', async () => {
  const removeFault = server.failRequests('POST /notes', 503);
  const app = await renderWithQueue('unsent');
  await app.setOnline(false);
  removeFault();
  server.stallRequests('POST /notes');

  await app.setOnline(true);

  expect(screen.queryByText('Still trying to send your changes')).toBeNull();
});

test('cancelling the sign-out warning keeps unsent work', async () => {
  server.failRequests('POST /notes', 403);
  const { user, restart } = await renderWithQueue('profile');

  await user.press(await findButton('Sign out'));
  await user.press(await findButton('Stay signed in'));
  await advanceTime();
  await restart('unsent');

  expect(screen.getByText('Sling is frayed')).toBeOnTheScreen();
});

test('confirming the sign-out warning wipes unsent work', async () => {
  server.failRequests('POST /notes', 403);
  const { user, device } = await renderWithQueue('profile');

  await user.press(await findButton('Sign out'));
  await user.press(await findButton('Discard and sign out'));
  await advanceTime();

  expect([...device.disk.store.values()].join()).not.toContain('Sling is frayed');
});

test('the queue keeps sending while a crashed screen is shown', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const portal = server.addPortal();
  // A null row makes the members screen throw.
  server.addRoute('GET /portals/:id/members', () => ({ items: [null], nextCursor: null }));
  const removeFault = server.failRequests('POST /notes', 500);
  await renderWithQueue(`portals/${portal.id}/members`);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  removeFault();
  await advanceTime(30_000);

  expect(server.notes).toMatchObject([{ text: 'Sling is frayed' }]);
  consoleError.mockRestore();
});
