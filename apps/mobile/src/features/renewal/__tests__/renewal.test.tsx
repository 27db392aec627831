import { fireEvent, screen } from '@testing-library/react-native';
import type { Qualification, RenewalItem } from '@toeboard/contracts';
import {
  buildPickedFile,
  generateId,
  MemoryServer,
  paginateRows,
  pressButton,
  renderApp,
} from '../../../../test';
import { addSubcontractorRoutes, getRelativeDate } from '../../../../test/routes/subcontractor';

const SUBMISSION_ROUTE = 'POST /renewal-links/:token/submissions';

function buildItem(typeName: string): RenewalItem {
  return {
    typeId: generateId(),
    typeName,
    expires: true,
    required: true,
    workerId: null,
    workerName: null,
    status: 'missing',
    endsOn: null,
    resumesOn: null,
    rejectionReason: null,
  };
}

describe('the link page', () => {
  /** Opens a link with two items, signed out, and fills in the form for the first. */
  async function fillInSubmission() {
    const server = new MemoryServer();
    const items = [buildItem('Working at Heights'), buildItem('Liability insurance')];
    const link = { organizationName: 'Northline Builds', companyName: 'Apex Scaffold', items };
    server.addRoute('GET /renewal-links/:token', () => link, { isPublic: true });
    server.addRoute(SUBMISSION_ROUTE, () => undefined, { isPublic: true });
    const app = await renderApp(server, { path: 'renew/token', isSignedIn: false });
    app.device.system.pickResult = [buildPickedFile()];

    await pressButton('Upload a document');
    await pressButton('Photo or PDF: Add file');
    await pressButton('Choose a file');
    await screen.findByRole('button', { name: /^Remove / });
    await fireEvent.changeText(screen.getByLabelText('Issue date'), '2027-01-01');
    await fireEvent.changeText(screen.getByLabelText('Expiry date'), '2027-12-31');
    return { server, items };
  }

  test('a page that fails to load with a server error can be retried', async () => {
    const server = new MemoryServer();
    const link = { organizationName: 'Northline Builds', companyName: 'Apex Scaffold', items: [] };
    server.addRoute('GET /renewal-links/:token', () => link, { isPublic: true });
    const removeFault = server.failRequests('GET /renewal-links/:token', 500);
    await renderApp(server, { path: 'renew/token', isSignedIn: false });
    await screen.findByRole('alert');

    removeFault();
    await pressButton('Retry');
    expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
  });

  test('one file is sent for several items, with the dates copied', async () => {
    const { server, items } = await fillInSubmission();
    await pressButton('Add Liability insurance');
    await pressButton('Send for review');

    const requests = server.getRequests<{ records: string }>(SUBMISSION_ROUTE);
    expect(requests.map(({ body }) => JSON.parse(body.records))).toMatchObject([
      items.map(({ typeId }) => ({ typeId, issuedOn: '2027-01-01', expiresOn: '2027-12-31' })),
    ]);
  });

  test('a retry after a lost response repeats the idempotency key', async () => {
    const { server } = await fillInSubmission();
    server.dropResponses(SUBMISSION_ROUTE);
    await pressButton('Send for review');
    await pressButton('Retry');

    const keys = server
      .getRequests(SUBMISSION_ROUTE)
      .map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});

describe('the review queue', () => {
  /** Opens the first of two pending records from the home tab. */
  async function openFirstRecord() {
    const server = new MemoryServer();
    const portal = server.addPortal();
    const { addSubcontractor, addRecord } = addSubcontractorRoutes(server, portal);
    const records: Qualification[] = ['Apex Scaffold', 'Delta Cranes'].map((companyName) =>
      Object.assign(addRecord(addSubcontractor({ companyName }), { state: 'pending' }), {
        companyName,
        portalId: portal.id,
        workerName: null,
        expires: true,
      }),
    );
    const listPending = () => records.filter(({ state }) => state === 'pending');
    server.addRoute('GET /review-queue', ({ query }) => paginateRows(listPending(), query));
    server.addRoute('GET /home-counts', () => ({
      pendingRecords: listPending().length,
      overdueTasks: 0,
      expiringRequirements: 0,
    }));
    const app = await renderApp(server);
    await pressButton('2 To review');
    await pressButton(/Apex Scaffold/);
    return { server, app };
  }

  test("a record's sheet leads to its correction, also beyond the queue's first page", async () => {
    const server = new MemoryServer();
    const portal = server.addPortal();
    const { addSubcontractor, addRecord } = addSubcontractorRoutes(server, portal);
    const addPendingRecord = (companyName: string) => ({
      ...addRecord(addSubcontractor({ companyName }), { state: 'pending' }),
      companyName,
      portalId: portal.id,
    });
    const [first, second] = [addPendingRecord('Apex Scaffold'), addPendingRecord('Delta Cranes')];
    server.addRoute('GET /review-queue', ({ query }) =>
      paginateRows([first, second], { ...query, limit: '1' }),
    );
    await renderApp(server, {
      path: `subcontractors/${second.subcontractorId}?qualificationId=${second.id}`,
    });

    await pressButton('Correct the dates or number');

    expect(await screen.findByLabelText('Expiry date')).toBeOnTheScreen();
  });

  test('an approval saves the corrected date', async () => {
    const { server } = await openFirstRecord();
    await fireEvent.changeText(screen.getByLabelText('Expiry date'), getRelativeDate(200));
    await pressButton('Approve');
    expect(server.getRequests('PATCH /qualifications/:id')).toMatchObject([
      { body: { state: 'approved', expiresOn: getRelativeDate(200) } },
    ]);
  });

  test('a double tap does not approve the next record', async () => {
    const { server, app } = await openFirstRecord();
    // `pressButton` would advance the clock past the approval delay.
    await app.user.press(await screen.findByRole('button', { name: 'Approve' }));
    await screen.findByText(/^Delta Cranes/);
    await app.user.press(await screen.findByRole('button', { name: 'Approve' }));
    expect(server.getRequests('PATCH /qualifications/:id')).toHaveLength(1);
  });

  test('a rejection opens the next record', async () => {
    await openFirstRecord();
    await pressButton('Reject');
    await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Page 2 is missing');
    await pressButton('Reject record');
    expect(await screen.findByText(/^Delta Cranes/)).toBeOnTheScreen();
  });

  test('a refused approval stays on its record and says why', async () => {
    const { server } = await openFirstRecord();
    const message = 'This record has already been rejected.';
    server.failRequests('PATCH /qualifications/:id', 409, message);
    await pressButton('Approve');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText(/^Apex Scaffold/)).toBeOnTheScreen();
  });
});

test("a contact's home opens the form for what their company owes", async () => {
  const server = new MemoryServer({ orgRole: 'member' });
  const subcontractorId = generateId();
  const portal = server.addPortal({ role: 'subcontractor', subcontractorId });
  addSubcontractorRoutes(server, portal).addSubcontractor({ id: subcontractorId });
  const item = { ...buildItem('Working at Heights'), subcontractorId };
  server.addRoute('GET /me/renewal-items', () => ({ items: [item] }));
  await renderApp(server);
  await pressButton(/Working at Heights/);
  expect(await screen.findByRole('button', { name: 'Send for review' })).toBeOnTheScreen();
});

test("a request to a company with no contact e-mail saves its invited contact's address", async () => {
  const server = new MemoryServer();
  const apex = addSubcontractorRoutes(server, server.addPortal()).addSubcontractor({
    contactEmail: null,
  });
  const email = 'office@apex.example';
  const contact = { userId: generateId(), role: 'subcontractor', subcontractorId: apex.id, email };
  const requestRoute = 'POST /subcontractors/:id/renewal-requests';
  server.addRoute('GET /portals/:id/members', ({ query }) => paginateRows([contact], query));
  server.addRoute('GET /subcontractors/:id/renewal-items', () => ({
    items: [buildItem('Working at Heights')],
  }));
  server.addRoute(requestRoute, () => ({ email: apex.contactEmail }));
  await renderApp(server, { path: `subcontractors/${apex.id}` });

  await pressButton('Request renewal');
  await pressButton('Save and continue');
  await pressButton('Send request');
  expect(await screen.findByText(`Request sent to ${email}`)).toBeOnTheScreen();
});
