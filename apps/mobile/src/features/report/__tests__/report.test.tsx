import { fireEvent, screen } from '@testing-library/react-native';
import type { ActivityEntry, Portal, Requirement } from '@toeboard/contracts';
import {
  advanceTime,
  generateId,
  MemoryServer,
  paginateRows,
  pressButton,
  renderApp,
} from '../../../../test';
import { addSubcontractorRoutes, getRelativeDate } from '../../../../test/routes/subcontractor';
import { buildCompanyMatrix } from '../services/matrix-reads';

/** Apex Scaffold's one record expires today. Delta Cranes has none. */
function createScenario(portalFields: Partial<Portal> = {}, extraTypeNames: string[] = []) {
  const server = new MemoryServer({ orgRole: 'member' });
  const portal = server.addPortal({ modules: ['subcontractors'], ...portalFields });
  const { addSubcontractor, addRecord } = addSubcontractorRoutes(server, portal);
  const apex = addSubcontractor();
  const delta = addSubcontractor({ companyName: 'Delta Cranes' });
  const record = addRecord(apex, { number: 'WH-20417', expiresOn: getRelativeDate(0) });

  const missing: Requirement = {
    typeId: record.typeId,
    name: record.typeName,
    warnDays: 30,
    cover: [],
  };
  const extraRequirements = extraTypeNames.map((name) => ({
    ...missing,
    typeId: generateId(),
    name,
  }));
  const matrix = buildCompanyMatrix(
    [
      { ...apex, requirements: [{ ...missing, cover: [[record.startsOn, record.expiresOn]] }] },
      { ...delta, requirements: [missing, ...extraRequirements] },
    ],
    getRelativeDate(0),
  );
  server.addRoute('GET /matrix', () => matrix);
  return { server, portal, apex, record, addRecord, path: `portals/${portal.id}/matrix` };
}

describe('the matrix', () => {
  test('"Not cleared" hides the companies that are cleared', async () => {
    const { server, path } = createScenario();
    await renderApp(server, { path });
    await pressButton('Not cleared 1');
    expect(screen.getByText(/Apex Scaffold|Delta Cranes/)).toHaveTextContent('Delta Cranes');
  });

  test('the chart filters to the companies that it counts', async () => {
    const { server, path } = createScenario();
    await renderApp(server, { path });
    fireEvent.press(await screen.findByText('1 expiry'));
    await advanceTime();
    expect(screen.getByText(/Apex Scaffold|Delta Cranes/)).toHaveTextContent('Apex Scaffold');
  });

  test('a cell opens its record', async () => {
    const { server, path } = createScenario();
    await renderApp(server, { path });
    await pressButton(/Apex Scaffold, Working at Heights/);
    expect(await screen.findByText('WH-20417')).toBeOnTheScreen();
  });

  test('a distant column renders once it is scrolled near', async () => {
    const typeNames = Array.from({ length: 20 }, (_, index) => `Type ${index + 10}`);
    const { server, path } = createScenario({}, typeNames);
    await renderApp(server, { path });
    expect(screen.queryByText('Type 29')).toBeNull();
    fireEvent.scroll(screen.getByTestId('matrix-columns'), {
      nativeEvent: { contentOffset: { x: 2700 } },
    });
    expect(await screen.findByText('Type 29')).toBeOnTheScreen();
  });

  test('"As of" rejects a future date', async () => {
    const { server, path } = createScenario();
    await renderApp(server, { path });
    await pressButton('As of today');
    fireEvent.changeText(screen.getByLabelText('Date'), getRelativeDate(1));
    await pressButton('Show that day');
    expect(screen.getByText('Choose today or an earlier day')).toBeOnTheScreen();
  });

  test('offline, cells follow the date', async () => {
    const { server, path } = createScenario();
    const app = await renderApp(server, { path });
    await advanceTime(5000);
    await app.setOnline(false);
    jest.setSystemTime(new Date(getRelativeDate(1)));
    await advanceTime(2000);
    expect(screen.getByLabelText(/Apex Scaffold, Working at Heights: Expired/)).toBeOnTheScreen();
  });

  test('a client is not offered the training matrix', async () => {
    const { server, path } = createScenario({ role: 'client' });
    await renderApp(server, { path });
    await pressButton('Export');
    expect(screen.getByRole('radio', { name: /matrix/ })).toHaveTextContent(/Compliance matrix/);
  });
});

test("a company's timeline states a gap in its cover", async () => {
  const { server, apex, addRecord } = createScenario();
  addRecord(apex, { issuedOn: getRelativeDate(-300), expiresOn: getRelativeDate(-111) });
  await renderApp(server, { path: `subcontractors/${apex.id}` });
  expect(await screen.findByText(/^No cover from .* \(10 days\)$/)).toBeOnTheScreen();
});

test('an approval in the activity log opens its record', async () => {
  const { server, portal, apex, record } = createScenario();
  const entry: ActivityEntry = {
    id: 1,
    at: new Date().toISOString(),
    category: 'compliance',
    portalId: null,
    actorName: 'Safety Lead',
    text: 'approved Working at Heights for Apex Scaffold',
    detail: null,
    target: { type: 'subcontractor', id: apex.id, qualificationId: record.id },
  };
  server.addRoute('GET /activity', ({ query }) => paginateRows([entry], query));
  await renderApp(server, { path: `portals/${portal.id}/activity` });
  await pressButton(/Safety Lead approved Working at Heights/);
  expect(await screen.findByText('WH-20417')).toBeOnTheScreen();
});
