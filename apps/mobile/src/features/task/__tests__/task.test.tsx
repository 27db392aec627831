import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PortalRole } from '@toeboard/contracts';
import {
  advanceTime,
  buildPickedFile,
  generateId,
  MemoryServer,
  paginateRows,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test';
import { addCommentRoutes } from '../../../../test/routes/comment';
import { addSubcontractorRoutes } from '../../../../test/routes/subcontractor';
import { addTaskRoutes } from '../../../../test/routes/task';

function setUpServer(role: PortalRole = 'member') {
  const server = new MemoryServer({ orgRole: 'member' });
  const portal = server.addPortal({ role });
  addCommentRoutes(server);
  return { server, portal, ...addTaskRoutes(server, portal) };
}

describe('the task list', () => {
  test('opens offline after a cold start, though it was never visited', async () => {
    const { server, addTask } = setUpServer();
    addTask();
    addTask({ title: "Someone else's task", assigneeUserId: generateId() });
    const app = await renderApp(server);
    await app.setOnline(false);
    await app.restart('tasks');
    expect(screen.getByText('Check spill kits')).toBeOnTheScreen();
    expect(screen.queryByText("Someone else's task")).toBeNull();
  });

  test('counts a task as overdue from midnight while offline', async () => {
    jest.setSystemTime(new Date('2027-01-17T23:59:00Z'));
    const { server, addTask } = setUpServer();
    addTask({ dueOn: '2027-01-17' });
    const app = await renderApp(server, { path: 'tasks' });
    await app.setOnline(false);
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    await advanceTime(120_000);
    expect(screen.getByRole('button', { name: 'Overdue 1' })).toBeOnTheScreen();
  });

  test('leads from an empty Mine to the tasks of others', async () => {
    const { server, addTask } = setUpServer();
    addTask({ assigneeUserId: generateId() });
    await renderApp(server, { path: 'tasks' });
    await pressButton('Show all tasks');
    expect(screen.getByText('Check spill kits')).toBeOnTheScreen();
  });

  test("shows another user's new task live", async () => {
    const { server, addTask } = setUpServer();
    await renderApp(server, { path: 'tasks' });
    await act(async () => server.emit('changed', { resource: 'task', id: addTask().id }));
    expect(await screen.findByText('Check spill kits')).toBeOnTheScreen();
  });

  test('lets a manager undo a one-tap completion', async () => {
    const { server, addTask } = setUpServer('manager');
    addTask();
    await renderApp(server, { path: 'tasks' });
    await pressButton('Mark done: Check spill kits');
    await pressButton('Undo');
    expect(server.getRequests('PATCH /tasks/:id').map(({ body }) => body)).toEqual([
      { status: 'done' },
      { status: 'open' },
    ]);
  });
});

describe('task detail', () => {
  test('does not call a comment staff-only before the members have loaded', async () => {
    const { server, addTask } = setUpServer();
    server.stallRequests('GET /portals/:id/members');
    await renderApp(server, { path: `tasks/${addTask({ subcontractorId: generateId() }).id}` });
    expect(screen.getByText('Visible to everyone who can open this task')).toBeOnTheScreen();
  });

  test('offers an unassigned contact no action', async () => {
    const { server, addTask } = setUpServer('subcontractor');
    await renderApp(server, { path: `tasks/${addTask({ assigneeUserId: generateId() }).id}` });
    expect(screen.getByRole('heading', { name: 'Check spill kits' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mark done|Edit task|Add photo/ })).toBeNull();
  });

  test('shows a new status before the server answers', async () => {
    const { server, addTask } = setUpServer();
    server.stallRequests('PATCH /tasks/:id');
    await renderApp(server, { path: `tasks/${addTask().id}` });
    await pressButton('Start');
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  test('shows "Not sent" and the real status when a queued "done" is rejected', async () => {
    const { server, addTask } = setUpServer();
    const task = addTask();
    const app = await renderApp(server, { path: `tasks/${task.id}` });
    await app.setOnline(false);
    await pressButton('Mark done');
    task.status = 'cancelled';
    server.failRequests('PATCH /tasks/:id', 409, 'This task was cancelled.');
    await app.setOnline(true);
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('the task form', () => {
  test('sends a task created offline before its photo and its status', async () => {
    const { server, tasks } = setUpServer();
    const app = await renderApp(server, { path: 'tasks' });
    await app.setOnline(false);
    await pressButton('New task');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Replace sling');
    await pressButton(/^Assign to/);
    await pressControl('radio', /Safety lead/);
    await pressButton('Create task');
    await pressButton('View');
    app.device.system.pickResult = [buildPickedFile()];
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await pressButton('Mark done');
    await app.restart();
    await app.setOnline(true);

    expect(tasks).toMatchObject([{ title: 'Replace sling' }]);
    expect(server.getRequests('PATCH /tasks/:id').map(({ body }) => body)).toEqual([
      { addPhotoKeys: server.files.map(({ fileKey }) => fileKey) },
      { status: 'done' },
    ]);
  });

  test('guards against a reload once it has unsaved input', async () => {
    const { device } = await renderApp(setUpServer().server, { path: 'task-form' });
    expect(device.system.unloadGuardCount).toBe(0);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Replace sling');
    await advanceTime();
    expect(device.system.unloadGuardCount).toBe(1);
  });

  test('sends only the edited field when another user changes the task meanwhile', async () => {
    const { server, addTask } = setUpServer();
    const task = addTask();
    await renderApp(server, { path: `task-form?taskId=${task.id}` });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Restock spill kits');
    task.priority = 'high';
    await act(async () => server.emit('changed', { resource: 'task', id: task.id }));
    await advanceTime();
    await pressButton('Save task');
    expect(server.getRequests('PATCH /tasks/:id').map(({ body }) => body)).toEqual([
      { title: 'Restock spill kits' },
    ]);
  });

  test('names the team members who lack access', async () => {
    const { server, portal, teams } = setUpServer();
    const nonMember = { id: generateId(), displayName: 'Depot Foreman' };
    teams.push({
      id: generateId(),
      orgId: portal.orgId,
      name: 'Site A',
      memberIds: [nonMember.id],
      members: [nonMember],
    });
    await renderApp(server, { path: 'task-form' });
    await pressButton(/^Assign to/);
    await pressControl('radio', /Site A/);
    expect(screen.getByText(/Depot Foreman cannot see this task/)).toBeOnTheScreen();
  });

  test("links the chosen contact's company", async () => {
    const { server, addMember } = setUpServer();
    addMember({
      role: 'subcontractor',
      displayName: 'Scaffold Foreman',
      companyName: 'Apex',
      subcontractorId: generateId(),
    });
    await renderApp(server, { path: 'task-form' });
    await pressButton(/^Assign to/);
    await pressControl('radio', /Scaffold Foreman/);
    expect(screen.getByRole('button', { name: 'Subcontractor: Apex' })).toBeOnTheScreen();
  });
});

test("editing a team's members sends only the member list", async () => {
  const server = new MemoryServer();
  const members = ['Rigger', 'Banksman'].map((displayName) => ({ id: generateId(), displayName }));
  const memberIds = members.map(({ id }) => id);
  const team = { id: generateId(), name: 'Site A', memberIds, members };
  server.addRoute('GET /users', ({ query }) => paginateRows(members, query));
  server.addRoute('GET /teams/:id', () => team);
  server.addRoute('PATCH /teams/:id', () => team);
  await renderApp(server, { path: `team-form?teamId=${team.id}` });
  await pressButton(/^Members/);
  await pressControl('checkbox', /Banksman/);
  await pressButton('Done');
  await pressButton('Save team');
  expect(server.getRequests('PATCH /teams/:id').map(({ body }) => body)).toEqual([
    { memberIds: memberIds.slice(0, 1) },
  ]);
});

test("a subcontractor's screen lists only its open tasks", async () => {
  const server = new MemoryServer({ orgRole: 'member' });
  const portal = server.addPortal({ role: 'member', modules: ['subcontractors', 'tasks'] });
  const { addTask } = addTaskRoutes(server, portal);
  const { id: subcontractorId } = addSubcontractorRoutes(server, portal).addSubcontractor();
  addTask({ title: 'Refit toeboards', subcontractorId });
  addTask({ title: 'Replace sling', subcontractorId, status: 'done' });
  addTask({ title: 'Review budget' });
  await renderApp(server, { path: `subcontractors/${subcontractorId}` });
  expect(screen.getByText('Refit toeboards')).toBeOnTheScreen();
  expect(screen.queryByText(/Replace sling|Review budget/)).toBeNull();
});
