import { screen } from '@testing-library/react-native';
import type { PortalRole } from '@toeboard/contracts';
import { formatCardNumber } from '@toeboard/shared';
import { generateId, MemoryServer, paginateRows, pressButton, renderApp } from '../../../../test';
import { addGateRoutes } from '../../../../test/routes/gate';
import { addSubcontractorRoutes } from '../../../../test/routes/subcontractor';
import type { LocalWorker } from '../services/roster-workers';

async function openCompanyOffline() {
  const server = new MemoryServer({ orgRole: 'member' });
  const portal = server.addPortal({ role: 'member', modules: ['subcontractors'] });
  const { subcontractorId, cardId } = addGateRoutes(server, portal);
  addSubcontractorRoutes(server, portal).addSubcontractor({ id: subcontractorId, workerCount: 1 });
  const app = await renderApp(server);
  await app.setOnline(false);
  await app.restart(`subcontractors/${subcontractorId}`);
  return { cardId };
}

describe('offline, a company that was never opened', () => {
  test('previews its workers', async () => {
    await openCompanyOffline();
    expect(screen.getByRole('button', { name: /Lead Rigger/ })).toHaveTextContent(/Compliant/);
  });

  test('lists its workers', async () => {
    await openCompanyOffline();
    await pressButton(/All workers and cards/);
    expect(screen.getByRole('button', { name: /Lead Rigger/ })).toBeOnTheScreen();
  });

  test("shows a worker's card", async () => {
    const { cardId } = await openCompanyOffline();
    await pressButton(/Lead Rigger/);
    expect(screen.getByText(formatCardNumber(cardId))).toBeOnTheScreen();
  });
});

test('offline, a contact reads the card of a worker who was never opened', async () => {
  const server = new MemoryServer({ orgRole: 'member' });
  const subcontractorId = generateId();
  const cardId = generateId();
  const portal = server.addPortal({
    role: 'subcontractor',
    subcontractorId,
    modules: ['subcontractors'],
  });
  const { companyName } = addSubcontractorRoutes(server, portal).addSubcontractor({
    id: subcontractorId,
    workerCount: 1,
  });
  const worker: LocalWorker = {
    id: generateId(),
    portalId: portal.id,
    subcontractorId,
    companyName,
    name: 'Lead Rigger',
    trade: null,
    photo: null,
    cardId,
    removedAt: null,
    requirements: [],
  };
  server.addRoute('GET /subcontractors/:id/workers', ({ query }) => paginateRows([worker], query));
  const app = await renderApp(server);
  await app.setOnline(false);
  await app.restart(`subcontractors/${subcontractorId}/workers`);

  await pressButton(/Lead Rigger/);

  expect(screen.getByText(formatCardNumber(cardId))).toBeOnTheScreen();
});

describe("a company's worker screens", () => {
  function setUpCompany(role: PortalRole) {
    const server = new MemoryServer({ orgRole: 'member' });
    const portal = server.addPortal({ role, modules: ['subcontractors'] });
    const { id } = addSubcontractorRoutes(server, portal).addSubcontractor();
    return { server, companyPath: `subcontractors/${id}` };
  }

  test('warn offline that the form needs a connection', async () => {
    const { server, companyPath } = setUpCompany('manager');
    const app = await renderApp(server, { path: `${companyPath}/worker-form` });
    await app.setOnline(false);
    expect(screen.getByText('Offline – this needs a connection')).toBeOnTheScreen();
    expect(screen.queryByText('Offline – changes will sync')).toBeNull();
  });

  test('refuse a client instead of reporting no workers', async () => {
    const { server, companyPath } = setUpCompany('client');
    await renderApp(server, { path: `${companyPath}/workers` });
    expect(screen.getByText("You can't open this")).toBeOnTheScreen();
  });
});
