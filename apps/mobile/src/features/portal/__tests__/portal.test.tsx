import { fireEvent, screen } from '@testing-library/react-native';
import type { CreatePortal, Portal, PortalMember } from '@toeboard/contracts';
import {
  advanceTime,
  generateId,
  MemoryServer,
  paginateRows,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test';

function getModuleSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

describe('portal list', () => {
  test('the empty state offers no "Create portal" to a non-admin', async () => {
    await renderApp(new MemoryServer({ orgRole: 'member' }));

    expect(screen.getByText('No portals yet')).toBeOnTheScreen();
    expect(screen.queryByText('Create portal')).toBeNull();
  });

  test('a client reports a hazard without opening their portal', async () => {
    const server = new MemoryServer({ orgRole: 'member' });
    server.addPortal({ role: 'client', modules: ['documents'] });
    await renderApp(server);
    await pressButton('Report a hazard');

    expect(screen.getByRole('button', { name: 'Send report' })).toBeOnTheScreen();
  });

  test.each([
    [/2 new hazard reports/, 'Hazard reports'],
    [/1 corrective action to verify/, 'Corrective actions'],
  ])('the follow-up %s opens its list', async (rowName, expectedHeading) => {
    const server = new MemoryServer();
    const followUp = {
      portalId: server.addPortal().id,
      newHazardCount: 2,
      verifiableActionCount: 1,
    };
    server.addRoute('GET /follow-ups', ({ query }) => paginateRows([followUp], query));
    await renderApp(server);
    await pressButton(rowName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('follow-ups that fail to load can be retried', async () => {
    const server = new MemoryServer();
    const followUp = {
      portalId: server.addPortal().id,
      newHazardCount: 2,
      verifiableActionCount: 0,
    };
    server.addRoute('GET /follow-ups', ({ query }) => paginateRows([followUp], query));
    const removeFault = server.failRequests('GET /follow-ups', 500);
    await renderApp(server);
    await screen.findByText('This did not load');

    removeFault();
    await pressButton('Retry');

    expect(await screen.findByText('2 new hazard reports')).toBeOnTheScreen();
  });

  test('a card shows its counts', async () => {
    const server = new MemoryServer();
    const { counts } = server.addPortal();
    Object.assign(counts, { openTasks: 12, expiringQualifications: 5 });
    Object.assign(counts, { compliant: 31, expiring: 5, expired: 2, missing: 1, cleared: 36 });
    await renderApp(server);

    expect(screen.getByRole('button', { name: /Harbor Expansion/ })).toHaveTextContent(
      /12 open tasks.*5 expiring.*36 of 39 cleared/,
    );
  });
});

test("Portal home shows the server's member count", async () => {
  const server = new MemoryServer();
  const portal = server.addPortal();
  server.addRoute('GET /portals/:id/members/count', () => ({ memberCount: 2400 }));
  await renderApp(server, { path: `portals/${portal.id}` });

  expect(screen.getByText('Client/Project · 2,400 members')).toBeOnTheScreen();
});

describe('portal builder', () => {
  const path = 'portal-builder';

  test('is closed to a non-admin who follows its link', async () => {
    await renderApp(new MemoryServer({ orgRole: 'member' }), { path });

    expect(screen.getByText('Only an admin can open this')).toBeOnTheScreen();
  });

  test('offers Tasks when Inspections is enabled without it', async () => {
    const server = new MemoryServer();
    const portal = server.addPortal({ modules: ['inspections'] });
    await renderApp(server, { path: `${path}?portalId=${portal.id}` });

    await pressButton('Turn on Tasks');
    expect(getModuleSwitch('Tasks')).toBeChecked();
  });

  test('the Audit/Compliance type turns Inspections on', async () => {
    await renderApp(new MemoryServer(), { path });
    expect(getModuleSwitch('Inspections')).not.toBeChecked();

    await pressControl('radio', 'Audit/Compliance');
    expect(getModuleSwitch('Inspections')).toBeChecked();
  });

  test('a preset does not overwrite modules that the user chose', async () => {
    await renderApp(new MemoryServer(), { path });
    await pressControl('switch', 'Documents');
    await pressControl('radio', 'Audit/Compliance');

    expect(getModuleSwitch('Documents')).not.toBeChecked();
  });

  test('saves a choice field with one option per non-blank line', async () => {
    const server = new MemoryServer();
    server.addRoute('POST /portals', () => server.addPortal());
    await renderApp(server, { path });
    fireEvent.changeText(screen.getByLabelText('Portal name'), 'Mill Road Depot');
    await pressButton('Add field');
    fireEvent.changeText(screen.getByLabelText('Label'), 'Zone');
    await pressControl('radio', 'Choice');
    fireEvent.changeText(screen.getByLabelText('Choices'), 'North\n\n South ');
    await pressButton('Done');
    await pressButton('Save portal');

    const [request] = server.getRequests<CreatePortal>('POST /portals');
    expect(request?.body.customFields).toContainEqual({
      label: 'Zone',
      kind: 'choice',
      required: false,
      options: ['North', 'South'],
    });
  });

  test('rejects a duplicate field label', async () => {
    await renderApp(new MemoryServer(), { path });
    await pressButton('Add field');
    fireEvent.changeText(screen.getByLabelText('Label'), 'contract NUMBER');
    await pressButton('Done');

    expect(screen.getByText('Another field has this label')).toBeOnTheScreen();
  });

  test('a renamed field keeps its key', async () => {
    const server = new MemoryServer();
    const portal = server.addPortal({
      customFields: [{ key: 'crew', label: 'Crew', kind: 'number', required: false, options: [] }],
    });
    server.addRoute('PATCH /portals/:id', () => portal);
    await renderApp(server, { path: `${path}?portalId=${portal.id}` });
    await pressButton(/^Crew/);
    fireEvent.changeText(screen.getByLabelText('Label'), 'Crew size');
    await pressButton('Done');
    await pressButton('Save portal');

    const [request] = server.getRequests<CreatePortal>('PATCH /portals/:id');
    expect(request?.body.customFields).toMatchObject([{ key: 'crew', label: 'Crew size' }]);
  });

  test("a rename does not revert another admin's change", async () => {
    const server = new MemoryServer();
    const portal = server.addPortal({
      customFields: [{ options: [], required: false, kind: 'number', label: 'Crew', key: 'crew' }],
    });
    server.addRoute('PATCH /portals/:id', () => portal);
    await renderApp(server, { path: `${path}?portalId=${portal.id}` });
    portal.modules = ['tasks'];
    server.emit('changed', { resource: 'portal' });
    await advanceTime();
    fireEvent.changeText(screen.getByLabelText('Portal name'), 'Mill Road Depot');
    await pressButton('Save portal');

    const [request] = server.getRequests('PATCH /portals/:id');
    expect(request?.body).toEqual({ name: 'Mill Road Depot' });
  });

  test('asks before discarding input', async () => {
    await renderApp(new MemoryServer(), { path });
    fireEvent.changeText(screen.getByLabelText('Portal name'), 'Mill Road Depot');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Portal name')).toHaveDisplayValue('Mill Road Depot');
  });
});

describe('members', () => {
  async function renderMembers(role: Portal['role']) {
    const server = new MemoryServer({ orgRole: 'member' });
    const portal = server.addPortal({ role });
    const buildMember = (displayName: string): PortalMember => ({
      portalId: portal.id,
      userId: generateId(),
      displayName,
      role: 'member',
      email: null,
      subcontractorId: null,
      companyName: null,
      isAdmin: false,
    });
    const supervisor = buildMember('Site Supervisor');
    const engineer = buildMember('Site Engineer');
    server.addRoute('GET /portals/:id/members', ({ query }) =>
      paginateRows([supervisor, engineer], query),
    );
    await renderApp(server, { path: `portals/${portal.id}/members` });
    return { server, supervisor, engineer };
  }

  test('a non-manager gets no management actions', async () => {
    await renderMembers('member');

    expect(screen.getByText('Site Supervisor')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite someone|Site Supervisor/ })).toBeNull();
  });

  test("an invite takes a colleague's address from a suggestion", async () => {
    const { server } = await renderMembers('manager');
    const colleague = {
      id: generateId(),
      displayName: 'Lift Planner',
      email: 'lifts@northline.example',
    };
    server.addRoute('GET /portals/:id/invitable-users', ({ query }) =>
      paginateRows([colleague], query),
    );
    await pressButton('Invite someone');
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'plan');
    await advanceTime();
    await pressButton(/Lift Planner/);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(colleague.email);
  });

  test('a removal reassigns open tasks to the chosen member', async () => {
    const { server, supervisor, engineer } = await renderMembers('manager');
    server.addRoute('GET /users/:id/workload', () => ({ openTasks: 3 }));
    server.addRoute('DELETE /portals/:id/members/:userId', () => undefined);
    await pressButton(/Site Supervisor/);
    await pressButton('Remove from portal');
    await pressButton(/Who takes their 3 open tasks/);
    await pressControl('radio', /Site Engineer/);
    await pressButton('Remove');

    expect(server.getRequests('DELETE /portals/:id/members/:userId')).toMatchObject([
      { params: { userId: supervisor.userId }, query: { reassignTo: engineer.userId } },
    ]);
  });
});

test('a screen that throws while rendering keeps its Back button', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const server = new MemoryServer();
  const portal = server.addPortal();
  // A null row makes the members screen throw.
  server.addRoute('GET /portals/:id/members', () => ({ items: [null], nextCursor: null }));
  await renderApp(server, { path: `portals/${portal.id}/members` });
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Portals' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
