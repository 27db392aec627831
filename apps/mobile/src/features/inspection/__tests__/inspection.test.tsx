import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PortalRole } from '@toeboard/contracts';
import {
  advanceTime,
  buildPickedFile,
  MemoryServer,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test';
import { addInspectionRoutes } from '../../../../test/routes/inspection';
import { addTaskRoutes } from '../../../../test/routes/task';

const FINISH_ROUTE = 'POST /portals/:id/inspections';
const ACTION_ROUTE = 'POST /inspections/:id/actions';

function setUpServer(role: PortalRole = 'member') {
  const server = new MemoryServer({ orgRole: 'member' });
  const portal = server.addPortal({ role, modules: ['inspections', 'tasks'] });
  addTaskRoutes(server, portal);
  return { server, portal, ...addInspectionRoutes(server) };
}

async function answerChecklist(answers: string[]) {
  await pressControl('radio', /Scaffold/);
  fireEvent.changeText(screen.getByLabelText('Location'), 'Bay 4');
  await pressButton('Start');
  for (const answer of answers) await pressControl('radio', answer);
}

async function startInspection(...answers: string[]) {
  const { server, portal, template } = setUpServer();
  const app = await renderApp(server, { path: `portals/${portal.id}/inspections/new` });
  await answerChecklist(answers);
  return { server, app, template };
}

async function raiseAction(server: MemoryServer) {
  await pressButton('Raise action');
  await pressButton(/^Assign to/);
  await pressControl('radio', new RegExp(server.me.displayName));
  await pressButton('Save action');
}

async function finishInspection() {
  await pressButton('Finish');
  await pressButton('Finish and lock');
}

test('finishing shows only the required items that have no answer', async () => {
  await startInspection('Pass: Toeboards');
  await pressButton('Finish');
  expect(screen.getByText('Answer 1 more item to finish.')).toBeOnTheScreen();
  expect(screen.getByText('Ladders')).toBeOnTheScreen();
  expect(screen.queryByText(/Toeboards|Crew/)).toBeNull();
});

test('an inspection with nothing applicable shows no score', async () => {
  const { app } = await startInspection('N/A: Toeboards', 'N/A: Ladders');
  await app.setOnline(false);
  await finishInspection();
  expect(screen.getByText('No score')).toBeOnTheScreen();
});

test('a failed item offers "Raise action" only after its actions have loaded', async () => {
  const { server, portal } = setUpServer();
  // The prefetched tasks would be the fallback.
  server.stallRequests('GET /tasks');
  const resumeRequests = server.stallRequests('GET /portals/:id/corrective-actions');
  await renderApp(server, { path: `portals/${portal.id}/inspections/new` });
  await answerChecklist(['Fail: Toeboards', 'Pass: Ladders']);
  await finishInspection();
  expect(screen.queryByRole('button', { name: 'Raise action' })).toBeNull();

  resumeRequests();
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Raise action' })).toBeOnTheScreen();
});

test('a failed item does not offer "Raise action" if its actions could not be loaded', async () => {
  const { server, portal } = setUpServer();
  server.failRequests('GET /tasks', 500);
  server.failRequests('GET /portals/:id/corrective-actions', 500);
  await renderApp(server, { path: `portals/${portal.id}/inspections/new` });
  await answerChecklist(['Fail: Toeboards', 'Pass: Ladders']);
  await finishInspection();
  await advanceTime(60_000);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Raise action' })).toBeNull();
});

test('a failed item of an unsent inspection offers "Raise action"', async () => {
  const { server, portal } = setUpServer();
  server.failRequests('GET /tasks', 500);
  const app = await renderApp(server, { path: `portals/${portal.id}/inspections/new` });
  await answerChecklist(['Fail: Toeboards', 'Pass: Ladders']);
  await app.setOnline(false);
  await finishInspection();
  expect(screen.getByRole('button', { name: 'Raise action' })).toBeOnTheScreen();
});

test('a template edit during an inspection loses no answer', async () => {
  const { server, template } = await startInspection('Fail: Toeboards');
  Object.assign(template, { version: 2, sections: [] });
  await act(async () => server.emit('changed', { resource: 'template' }));
  await pressControl('radio', 'Pass: Ladders');
  await finishInspection();
  expect(server.getRequests(FINISH_ROUTE)[0]?.body).toMatchObject({
    templateVersion: 1,
    answers: { toeboards: { value: 'fail' }, ladders: { value: 'pass' } },
  });
});

test('the action of an item that was changed to Pass is not sent', async () => {
  const { server } = await startInspection('Fail: Toeboards', 'Pass: Ladders');
  await raiseAction(server);
  await pressControl('radio', 'Pass: Toeboards');
  await finishInspection();
  expect(server.getRequests(FINISH_ROUTE)).toHaveLength(1);
  expect(server.getRequests(ACTION_ROUTE)).toEqual([]);
});

test('a rejected inspection can be corrected and sent again with its action', async () => {
  const { server } = await startInspection('Fail: Toeboards', 'Pass: Ladders');
  await raiseAction(server);
  const stopFailing = server.failRequests(FINISH_ROUTE, 403);
  await finishInspection();
  stopFailing();
  await pressButton('Correct and finish again');
  await finishInspection();
  expect(server.getRequests(ACTION_ROUTE)).toMatchObject([{ body: { itemKey: 'toeboards' } }]);
});

test('an answer that the device cannot store is reported and not shown', async () => {
  const { app } = await startInspection();
  jest.spyOn(app.device.store, 'set').mockImplementationOnce(() => {
    throw new Error('Quota exceeded');
  });
  await pressControl('radio', 'Pass: Toeboards');
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Pass: Toeboards' })).not.toBeChecked();
});

test('signing out warns about an unfinished inspection', async () => {
  const { app } = await startInspection('Pass: Toeboards');
  await app.restart('profile');
  await pressButton('Sign out');
  expect(screen.getByText(/You have 1 unfinished inspection/)).toBeOnTheScreen();
});

test('someone who completes an action offline is not offered Verify', async () => {
  const { server, app } = await startInspection('Fail: Toeboards', 'Pass: Ladders');
  await app.setOnline(false);
  await raiseAction(server);
  await finishInspection();
  await pressButton(/^Fix: Toeboards/);
  app.device.system.pickResult = [buildPickedFile({ fileName: 'fix.jpg', mimeType: 'image/jpeg' })];
  await pressButton('Add proof');
  await pressButton('Take a photo');
  await pressButton('Mark done');
  expect(screen.getByText('Waiting to be verified')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
});

test("a client's hazard report made offline is sent with its photo on reconnect", async () => {
  const { server, portal } = setUpServer('client');
  const app = await renderApp(server, { path: `portals/${portal.id}` });
  await app.setOnline(false);
  await pressButton('Report a hazard');
  app.device.system.pickResult = [buildPickedFile({ fileName: 'oil.jpg', mimeType: 'image/jpeg' })];
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await pressControl('radio', 'Spill');
  fireEvent.changeText(screen.getByLabelText('What did you see, and where?'), 'Oil at gate 2');
  await pressButton('Send report');
  await app.setOnline(true);
  await advanceTime();
  expect(server.getRequests('POST /portals/:id/hazards')).toMatchObject([
    { body: { kind: 'spill', description: 'Oil at gate 2', photoKey: expect.any(String) } },
  ]);
});

test('the trends screen refuses a client instead of reporting no failures', async () => {
  const { server, portal } = setUpServer('client');
  await renderApp(server, { path: `portals/${portal.id}/inspections/trends` });
  expect(screen.getByText("You can't open this")).toBeOnTheScreen();
});

test('an admin with no checklist can add one from the start screen', async () => {
  const server = new MemoryServer({ orgRole: 'admin' });
  const portal = server.addPortal({ modules: ['inspections'] });
  server.addRoute('GET /inspection-templates', () => ({ items: [], nextCursor: null }));
  await renderApp(server, { path: `portals/${portal.id}/inspections/new` });
  await pressButton('New checklist');
  expect(screen.getByRole('button', { name: 'Save checklist' })).toBeOnTheScreen();
});
