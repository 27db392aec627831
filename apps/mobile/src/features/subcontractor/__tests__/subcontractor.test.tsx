import { fireEvent, screen } from '@testing-library/react-native';
import type { Portal } from '@toeboard/contracts';
import { advanceTime, MemoryServer, pressButton, renderApp } from '../../../../test';
import { addSubcontractorRoutes, getRelativeDate } from '../../../../test/routes/subcontractor';

async function addValidQualification() {
  await pressButton('Add qualification');
  await fillField('Issue date', getRelativeDate(0));
  await fillField('Expiry date', getRelativeDate(365));
  await pressButton('Save qualification');
}

function createScenario(portalFields: Partial<Portal> = {}) {
  const server = new MemoryServer({ orgRole: 'member' });
  const portal = server.addPortal({ modules: ['subcontractors'], ...portalFields });
  const routes = addSubcontractorRoutes(server, portal);
  const apex = routes.addSubcontractor();
  return {
    ...routes,
    server,
    apex,
    listPath: `portals/${portal.id}`,
    path: `subcontractors/${apex.id}`,
  };
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('offline', () => {
  test('a company that was never opened shows its records after a cold start', async () => {
    const { server, apex, addRecord, path } = createScenario();
    addRecord(apex, { number: 'WH-20417' });
    const app = await renderApp(server);
    await advanceTime(5000);
    await app.setOnline(false);
    await app.restart(path);
    expect(await screen.findByText(/WH-20417/)).toBeOnTheScreen();
  });

  test('badges and counts follow the date', async () => {
    const { server, apex, addRecord, listPath } = createScenario();
    addRecord(apex, { expiresOn: getRelativeDate(0) });
    const app = await renderApp(server, { path: listPath });
    await advanceTime(5000);
    await app.setOnline(false);
    jest.setSystemTime(new Date(getRelativeDate(1)));
    await advanceTime(2000);
    expect(screen.getByText('Working at Heights expired yesterday')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Expired')).toBeOnTheScreen();
  });

  test('a queued record clears the company only once it is sent', async () => {
    const { server, path } = createScenario();
    const app = await renderApp(server, { path });
    await advanceTime(5000);
    await app.setOnline(false);
    await addValidQualification();
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Not cleared')).toBeOnTheScreen();

    await app.setOnline(true);
    expect(await screen.findByText('Cleared to work')).toBeOnTheScreen();
  });

  test('a queued record is listed when the stored records are not cached', async () => {
    const { server, path } = createScenario();
    server.failRequests('GET /portals/:id/qualifications', 500);
    server.failRequests('GET /subcontractors/:id/qualifications', 500);
    const app = await renderApp(server, { path });
    await advanceTime(5000);
    await app.setOnline(false);
    await addValidQualification();
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});

test('a portal without companies has no search box', async () => {
  const server = new MemoryServer();
  const portal = server.addPortal({ modules: ['subcontractors'] });
  addSubcontractorRoutes(server, portal);
  await renderApp(server, { path: `portals/${portal.id}` });
  await screen.findByText('No subcontractors yet');
  expect(screen.queryByLabelText('Search by name')).toBeNull();
});

test.each(['subcontractor-form', 'import', 'activity'])(
  "a link to a portal's %s screen is refused to a member",
  async (screenPath) => {
    const { server, listPath } = createScenario({ role: 'member' });
    await renderApp(server, { path: `${listPath}/${screenPath}` });
    expect(await screen.findByText("You can't open this")).toBeOnTheScreen();
  },
);

test('a link to the worker form is refused to a client', async () => {
  const { server, path } = createScenario({ role: 'client' });
  await renderApp(server, { path: `${path}/worker-form` });
  expect(await screen.findByText("You can't open this")).toBeOnTheScreen();
});

test('a guest is not told that nothing is expiring', async () => {
  const { server } = createScenario({ role: 'client' });
  await renderApp(server, { path: 'expiring' });
  expect(await screen.findByText("You can't open this")).toBeOnTheScreen();
});

test('a section that fails to load can be retried', async () => {
  const { server, apex, addRecord, path } = createScenario();
  addRecord(apex, { number: 'WH-20417' });
  server.failRequests('GET /portals/:id/qualifications', 500);
  const removeFault = server.failRequests('GET /subcontractors/:id/qualifications', 500);
  await renderApp(server, { path });
  await screen.findByText('This did not load');

  removeFault();
  await pressButton('Retry');
  expect(await screen.findByText(/WH-20417/)).toBeOnTheScreen();
});

test('search narrows the list by name', async () => {
  const { server, addSubcontractor, listPath } = createScenario();
  addSubcontractor({ companyName: 'Delta Cranes' });
  await renderApp(server, { path: listPath });
  await fillField('Search by name', 'delta');
  await advanceTime();
  await advanceTime();
  expect(screen.getByText('Delta Cranes')).toBeOnTheScreen();
  expect(screen.queryByText('Apex Scaffold')).toBeNull();
});

test('an edit sends only the changed fields', async () => {
  const { server, path } = createScenario({
    customFields: [
      { key: 'crew', label: 'Crew size', kind: 'number', required: false, options: [] },
    ],
  });
  await renderApp(server, { path });
  await pressButton('Edit company');
  await fillField('Crew size', '0');
  await pressButton('Save changes');
  expect(server.getRequests('PATCH /subcontractors/:id')[0]?.body).toEqual({
    customValues: { crew: 0 },
  });
});

test('a rejection shows its reason on the record', async () => {
  const { server, apex, addRecord, path } = createScenario();
  const { id } = addRecord(apex, { state: 'pending' });
  await renderApp(server, { path: `${path}?qualificationId=${id}` });
  await pressButton('Reject');
  await fillField('Reason', 'Blurred scan');
  await pressButton('Reject record');
  await advanceTime();
  expect(await screen.findByRole('button', { name: /Blurred scan/ })).toBeOnTheScreen();
});

test('a member is offered no decision on a pending record', async () => {
  const { server, apex, addRecord, path } = createScenario({ role: 'member' });
  const { id } = addRecord(apex, { state: 'pending' });
  await renderApp(server, { path: `${path}?qualificationId=${id}` });
  await screen.findByText('No evidence was attached.');
  expect(screen.queryByText('Approve')).toBeNull();
});

test('a waiver clears a company whose requirement is missing', async () => {
  const { server, path } = createScenario();
  await renderApp(server, { path });
  await pressButton('Company actions');
  await pressButton(/Waive a requirement/);
  await fillField('Last day', getRelativeDate(7));
  await fillField('Reason', 'Course is booked');
  await pressButton('Waive requirement');
  expect(await screen.findByText('Cleared to work')).toBeOnTheScreen();
});

test('a suspension withdraws the clearance of a compliant company', async () => {
  const { server, apex, addRecord, path } = createScenario();
  addRecord(apex);
  await renderApp(server, { path });
  await pressButton('Company actions');
  await pressButton(/Suspend/);
  await fillField('Reason', 'Unsafe lift');
  await pressButton('Suspend company');
  expect(await screen.findByText('Not cleared')).toBeOnTheScreen();
});

test("a company's menu invites its contact with nothing to type", async () => {
  const { server, addSubcontractor } = createScenario();
  const email = 'office@delta.example';
  const { id } = addSubcontractor({ companyName: 'Delta Cranes', contactEmail: email });
  server.addRoute('POST /portals/:id/invites', () => ({ state: 'accepted' }));
  await renderApp(server, { path: `subcontractors/${id}` });
  await pressButton('Company actions');
  await pressButton(/Invite a contact/);
  await pressButton('Send invite');
  expect(server.getRequests('POST /portals/:id/invites')).toMatchObject([
    { body: { email, role: 'subcontractor', subcontractorId: id } },
  ]);
});
