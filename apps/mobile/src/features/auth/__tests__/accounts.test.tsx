import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  buildMe,
  createMemoryDevice,
  MemoryServer,
  paginateRows,
  pressButton,
  renderApp,
} from '../../../../test';
import { addAuthRoutes } from '../../../../test/routes/auth';

function createServer(...options: ConstructorParameters<typeof MemoryServer>) {
  const server = new MemoryServer(...options);
  addAuthRoutes(server);
  return server;
}

async function submitField(label: string, text: string, buttonName: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton(buttonName);
}

const requestCode = () => submitField('E-mail', 'safety.lead@northline.example', 'Send code');
const submitCode = () => submitField('Code', '123456', 'Sign in');

describe('sign-in by code', () => {
  test('an invalid e-mail address shows a field error and sends no request', async () => {
    const server = createServer();
    await renderApp(server, { isSignedIn: false });
    await submitField('E-mail', 'northline.example', 'Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(server.getRequests('POST /auth/request')).toEqual([]);
  });

  test('Retry resends the request after the server was unreachable', async () => {
    const app = await renderApp(createServer(), { isSignedIn: false });
    await app.setOnline(false);
    await requestCode();
    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();

    await app.setOnline(true);
    await pressButton('Retry');
    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  });

  test('a rejected code shows its error and stays in the field', async () => {
    const server = createServer();
    const message = 'This code is wrong or has expired.';
    server.failRequests('POST /auth/verify', 400, 'Invalid input', [{ path: 'code', message }]);
    await renderApp(server, { isSignedIn: false });
    await requestCode();
    await submitCode();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
  });

  test('a retry after /me fails does not submit the single-use code again', async () => {
    const server = createServer();
    const restoreResponses = server.dropResponses('GET /me');
    await renderApp(server, { isSignedIn: false });
    await requestCode();
    await submitCode();
    restoreResponses();
    await pressButton('Retry');

    expect(screen.getByText('No portals yet')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/verify')).toHaveLength(1);
  });

  test('a deep link opens after sign-in', async () => {
    const server = createServer();
    const portal = server.addPortal();
    await renderApp(server, { isSignedIn: false, path: `portals/${portal.id}` });
    await requestCode();
    await submitCode();

    expect(screen.getByRole('heading', { name: portal.name })).toBeOnTheScreen();
  });
});

describe('sign-in after an expired session', () => {
  async function expireSessionOnTaskForm() {
    const server = createServer();
    server.addPortal();
    await renderApp(server, { path: 'task-form?title=Quoted%20message' });
    await act(async () => server.emit('session:ended', {}));
    return server;
  }

  test('returns the same user to the open screen', async () => {
    await expireSessionOnTaskForm();
    await requestCode();
    await submitCode();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Quoted message');
  });

  test('starts another user on the Portals tab', async () => {
    const server = await expireSessionOnTaskForm();
    const token = server.createSession(buildMe({ email: 'site.supervisor@northline.example' }));
    server.addRoute('POST /auth/verify', () => ({ token }), { isPublic: true });
    await requestCode();
    await submitCode();

    expect(screen.getByRole('heading', { name: 'Portals' })).toBeOnTheScreen();
  });
});

describe('server address', () => {
  test('a changed address survives a restart', async () => {
    const app = await renderApp(createServer(), { isSignedIn: false });
    await pressButton('Change server');
    await submitField('Server address', 'hse.northline.example', 'Use this server');
    await app.restart();

    expect(screen.getByText(/hse\.northline\.example/)).toBeOnTheScreen();
  });

  test('a build with no default address asks for it before the e-mail', async () => {
    const server = createServer();
    const device = Object.assign(createMemoryDevice(server), { defaultServerUrl: '' });
    await renderApp(server, { isSignedIn: false, device });

    expect(screen.getByRole('button', { name: 'Enter server address' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('E-mail')).toBeNull();
  });
});

describe('sign-in by link', () => {
  test('the token is sent only when the user continues', async () => {
    const server = createServer();
    await renderApp(server, { isSignedIn: false, path: 'sign-in/link?token=abc' });
    expect(server.getRequests('POST /auth/verify-link')).toEqual([]);

    await pressButton('Continue in the app');
    expect(screen.getByText('No portals yet')).toBeOnTheScreen();
  });

  test('a used link leads to sign-in by code', async () => {
    const server = createServer();
    server.failRequests('POST /auth/verify-link', 400, 'This link has been used or has expired.');
    await renderApp(server, { isSignedIn: false, path: 'sign-in/link?token=abc' });
    await pressButton('Continue in the app');
    expect(screen.getByText('This link has been used or has expired.')).toBeOnTheScreen();

    await pressButton('Sign in with a new code');
    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('a link to another server shows a warning', async () => {
    const path = 'sign-in/link?token=abc&server=https%3A%2F%2Fother.example';
    await renderApp(createServer(), { path });

    expect(screen.getByText(/This server is new to this device/)).toBeOnTheScreen();
  });
});

describe('a user with no organization', () => {
  test('is told to get an invite when the server restricts creation', async () => {
    await renderApp(createServer({ organizations: [], canCreateOrganization: false }));

    expect(screen.getByRole('heading', { name: 'You need an invite' })).toBeOnTheScreen();
  });

  test('is told which address to have invited', async () => {
    const server = createServer({ organizations: [], canCreateOrganization: false });
    await renderApp(server);

    expect(screen.getByText(`invite ${server.me.email}.`, { exact: false })).toBeOnTheScreen();
  });

  test('sees an invite that arrives while the screen is open', async () => {
    const server = createServer({ organizations: [] });
    const invites: object[] = [];
    server.addRoute('GET /me/invites', ({ query }) => paginateRows(invites, query));
    await renderApp(server);
    invites.push({ orgId: 'org', organizationName: 'Northline Builds' });
    await advanceTime(11_000);

    expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  test('hides the admin rows from a non-admin', async () => {
    await renderApp(createServer({ orgRole: 'member' }), { path: 'profile' });

    expect(screen.getByRole('button', { name: 'Devices' })).toBeOnTheScreen();
    expect(screen.queryByText('Organization settings')).toBeNull();
  });

  test('the theme survives a restart', async () => {
    const app = await renderApp(createServer(), { path: 'profile' });
    await app.user.press(screen.getByRole('radio', { name: 'Light' }));
    await app.restart();

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });
});

test('a user who is removed from their organization is told so', async () => {
  const server = createServer();
  await renderApp(server);
  server.me.organizations = [];
  await act(async () => server.emit('access:changed', {}));

  expect(
    await screen.findByText('You are no longer a member of Northline Builds'),
  ).toBeOnTheScreen();
});
