import { describe, expect, it, vi } from 'vitest';
import { SocketAuthService } from '../src/realtime/socket-auth.service';
import { ApiClient, createAdmin, generateEmail, requestSignIn, signIn } from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();
const anonymous = new ApiClient(server.url);

function verifyCode(email: string, code: string) {
  return anonymous.request('POST', '/auth/verify', { email, code });
}

function verifyLink(link: string) {
  const token = new URL(link).searchParams.get('token');
  return anonymous.request('POST', '/auth/verify-link', { token });
}

async function startSignIn(email = generateEmail()) {
  const { code, link } = await requestSignIn(server, email);
  return { email, code, link, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function exhaustCode(email = generateEmail()) {
  const challenge = await startSignIn(email);
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, challenge.wrongCode)));
  return challenge;
}

describe('sign-in code', () => {
  it('treats an address as one identity whatever its case and padding', async () => {
    const { email, code } = await startSignIn();
    const { body } = await verifyCode(`  ${email.toUpperCase()} `, code);
    expect(await new ApiClient(server.url, body.token).get('/me')).toMatchObject({
      email,
      orgId: null,
    });
  });

  it('reports a wrong code on its field', async () => {
    const { email, wrongCode } = await startSignIn();
    const { body } = await verifyCode(email, wrongCode);
    expect(body).toMatchObject({ statusCode: 400, details: [{ path: 'code' }] });
  });

  it('works once, also when sent twice at the same time', async () => {
    const { email, code } = await startSignIn();
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('expires after ten minutes', async () => {
    const { email, code } = await startSignIn();
    server.clock.advanceTime({ minutes: 10 });
    expect((await verifyCode(email, code)).status).toBe(400);
  });

  it('ends after five wrong attempts', async () => {
    const { email, code } = await exhaustCode();
    expect((await verifyCode(email, code)).status).toBe(400);
  });

  it('counts wrong attempts across codes, and leaves the link usable', async () => {
    const { email } = await exhaustCode();
    await exhaustCode(email);
    const { code, link } = await startSignIn(email);
    expect((await verifyCode(email, code)).status).toBe(429);
    expect((await verifyLink(link)).status).toBe(200);
  });

  it('limits requests per address', async () => {
    const email = generateEmail();
    for (let count = 0; count < 5; count++) await anonymous.post('/auth/request', { email });
    const response = await anonymous.request('POST', '/auth/request', { email });
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('answers alike for known and unknown addresses', async () => {
    const { email } = await createAdmin(server);
    const known = await anonymous.request('POST', '/auth/request', { email });
    const unknown = await anonymous.request('POST', '/auth/request', { email: generateEmail() });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it('lets a crew of 100 sign in from one network address', async () => {
    const sessions = await Promise.all(Array.from({ length: 100 }, () => signIn(server)));
    expect(new Set(sessions.map(({ token }) => token)).size).toBe(100);
  });
});

describe('sign-in link', () => {
  it('is not consumed by loading it', async () => {
    const { link } = await startSignIn();
    await (await fetch(link)).arrayBuffer();
    expect((await verifyLink(link)).status).toBe(200);
  });

  it('ends the code when it is used', async () => {
    const { email, code, link } = await startSignIn();
    await verifyLink(link);
    expect((await verifyCode(email, code)).status).toBe(400);
  });

  it('works once', async () => {
    const { link } = await startSignIn();
    await verifyLink(link);
    expect((await verifyLink(link)).status).toBe(400);
  });

  it('expires after ten minutes', async () => {
    const { link } = await startSignIn();
    server.clock.advanceTime({ minutes: 10 });
    expect((await verifyLink(link)).status).toBe(400);
  });

  it('is refused when altered', async () => {
    const { link } = await startSignIn();
    expect((await verifyLink(`${link}0`)).status).toBe(400);
  });
});

describe('sessions', () => {
  it('are stored hashed', async () => {
    const { token } = await signIn(server);
    expect(JSON.stringify(await server.runQuery('SELECT * FROM sessions'))).not.toContain(token);
  });

  it('can be revoked from another device', async () => {
    const email = generateEmail();
    const lostPhone = await signIn(server, email);
    const laptop = await signIn(server, email);
    const otherSession = (await laptop.listAll('/me/sessions')).find(({ isCurrent }) => !isCurrent);

    await laptop.delete(`/me/sessions/${otherSession.id}`);

    expect((await lostPhone.request('GET', '/me')).status).toBe(401);
    expect(await laptop.listAll('/me/sessions')).toHaveLength(1);
  });

  it('cannot be revoked by another person', async () => {
    const [session] = await (await signIn(server)).listAll('/me/sessions');
    const otherUser = await signIn(server);
    expect((await otherUser.request('DELETE', `/me/sessions/${session.id}`)).status).toBe(403);
  });

  it('close their sockets at sign-out', async () => {
    const admin = await createAdmin(server);
    const { socket, waitForEvent } = await connectSocket(admin);
    await admin.post('/auth/sign-out');
    await waitForEvent('session:ended');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('close a socket whose handshake overlaps the sign-out', async () => {
    const admin = await createAdmin(server);
    const socketAuth = server.app.get(SocketAuthService);
    const loadSession = socketAuth.loadSession.bind(socketAuth);
    vi.spyOn(socketAuth, 'loadSession').mockImplementationOnce(async (socket) => {
      const session = await loadSession(socket);
      await admin.post('/auth/sign-out');
      return session;
    });

    const { socket } = await connectSocket(admin);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('are required for a socket handshake', async () => {
    const connection = connectSocket(new ApiClient(server.url, 'unknown-token'));
    await expect(connection).rejects.toMatchObject({ data: { statusCode: 401 } });
  });

  it('each have their own push token', async () => {
    const email = generateEmail();
    const phone = await signIn(server, email);
    const tablet = await signIn(server, email);
    await phone.post('/me/push-token', { token: 'phone-1' });
    expect((await phone.get('/me')).pushToken).toBe('phone-1');
    expect((await tablet.get('/me')).pushToken).toBeNull();
  });
});
