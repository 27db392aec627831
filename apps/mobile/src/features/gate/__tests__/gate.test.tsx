import { act, fireEvent, screen } from '@testing-library/react-native';
import type { CreateGateCheck } from '@toeboard/contracts';
import { formatCardCode } from '@toeboard/shared';
import { advanceTime, MemoryServer, pressButton, renderApp } from '../../../../test';
import { addGateRoutes } from '../../../../test/routes/gate';

async function openGate() {
  const server = new MemoryServer({ orgRole: 'member' });
  const gate = addGateRoutes(server, server.addPortal({ role: 'member' }));
  const app = await renderApp(server, { path: gate.path });

  async function scanCard() {
    await act(async () =>
      fireEvent(screen.getByTestId('scanner'), 'code', formatCardCode(gate.cardId)),
    );
  }

  function listSentChecks() {
    return server
      .getRequests<CreateGateCheck>('POST /portals/:id/gate-checks')
      .map(({ body }) => body);
  }

  return { ...gate, server, app, scanCard, listSentChecks };
}

async function shiftClock(hours: number) {
  jest.setSystemTime(Date.now() + hours * 3_600_000);
  await advanceTime(5000);
}

test('a check made offline is sent after reconnecting', async () => {
  const { app, worker, scanCard, listSentChecks } = await openGate();
  await app.setOnline(false);
  await scanCard();
  await app.setOnline(true);
  await advanceTime();
  expect(listSentChecks()).toMatchObject([
    { workerId: worker.id, outcome: 'cleared', wasOffline: true },
  ]);
});

test('a result on screen changes when the card is withdrawn', async () => {
  const { scanCard, withdrawCard, listSentChecks } = await openGate();
  await scanCard();
  await act(async () => withdrawCard());
  expect(await screen.findByText('This card was withdrawn.')).toBeOnTheScreen();
  await advanceTime();
  expect(listSentChecks().map(({ outcome }) => outcome)).toEqual(['cleared', 'not_cleared']);
});

test('a failed update does not renew the copy', async () => {
  const { server, scanCard } = await openGate();
  server.dropResponses('GET /portals/:id/gate-roster');
  await shiftClock(25);
  await act(async () => server.emit('changed', { resource: 'worker' }));
  await advanceTime();
  await scanCard();
  expect(screen.getByText('Cannot confirm')).toBeOnTheScreen();
});

test('setting the clock back does not revive a stale copy, even after a restart', async () => {
  const { app, path, scanCard } = await openGate();
  await app.setOnline(false);
  await shiftClock(30);
  await shiftClock(-29);
  await app.restart(path);
  await scanCard();
  expect(screen.getByText(/clock is behind or was set back/)).toBeOnTheScreen();
});

test('an update restores trust in a corrected clock', async () => {
  const { app, scanCard } = await openGate();
  await shiftClock(-1);
  await app.user.press(screen.getByRole('button', { name: 'Update' }));
  await advanceTime();
  await scanCard();
  expect(screen.getByText('Cleared')).toBeOnTheScreen();
});

test('a result does not stay on screen', async () => {
  const { scanCard } = await openGate();
  await scanCard();
  await shiftClock(1);
  expect(screen.queryByText('Cleared')).not.toBeOnTheScreen();
});

test('Back on a result returns to the scanner', async () => {
  const { app, scanCard } = await openGate();
  await scanCard();
  await app.user.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByTestId('scanner')).toBeOnTheScreen();
});

test('a card that is still in view is not checked twice', async () => {
  const { app, scanCard, listSentChecks } = await openGate();
  await scanCard();
  await app.user.press(screen.getByRole('button', { name: 'Scan next' }));
  await scanCard();
  await advanceTime();
  expect(listSentChecks()).toHaveLength(1);
});

test('a denied camera falls back to the name search', async () => {
  const { app } = await openGate();
  await act(async () => fireEvent(screen.getByTestId('scanner'), 'denied'));
  await app.user.press(await screen.findByRole('button', { name: /Lead Rigger/ }));
  expect(screen.getByText('Cleared')).toBeOnTheScreen();
});

test('offline, a log with only unsent checks says that the rest is missing', async () => {
  const { app, scanCard } = await openGate();
  await app.setOnline(false);
  await scanCard();
  await pressButton('Scan next');
  await pressButton('Gate log');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText('Not on this device yet')).toBeOnTheScreen();
});
