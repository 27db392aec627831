import { LIMITS } from '@toeboard/contracts';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createServer, parseSettings } from '../../src/server';
import { ApiClient, createAdmin, generateEmail, requestSignIn, type ApiResponse } from '../support';
import { setUpServer } from '../support/source-server';

// Documentation addresses (RFC 5737). They appear only in headers.
const SITE_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '198.51.100.9';

const server = await setUpServer();

/** Starts another server on the same database, which trusts one proxy. */
async function startProxiedServer(): Promise<string> {
  const settings = parseSettings({ ...server.environment, TRUSTED_PROXY_COUNT: '1' });
  const app = await createServer(settings, server.clock);
  await app.listen(0, server.environment.HOST);
  afterAll(() => app.close());
  return app.getUrl();
}

const proxiedUrl = await startProxiedServer();

beforeEach(() => server.runQuery('DELETE FROM rate_limit_counters').then(() => undefined));

/** Sends `requestCount` requests at once, alternating between the servers. Returns the count of each status. */
async function sendToBothServers(
  requestCount: number,
  sendRequest: (url: string, index: number) => Promise<ApiResponse>,
): Promise<Record<number, number>> {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      sendRequest(index % 2 ? proxiedUrl : server.url, index),
    ),
  );
  const statusCounts: Record<number, number> = {};
  for (const { status } of responses) statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  return statusCounts;
}

function verifyCode(url: string, email: string, code: string): Promise<ApiResponse> {
  return new ApiClient(url).request('POST', '/auth/verify', { email, code });
}

function buildWrongCode(code: string, index: number): string {
  return String((Number(code) + index + 1) % 1_000_000).padStart(6, '0');
}

/** Raises every counter that the test has started to `hitCount`, in place of that many requests. */
async function setHitCounts(hitCount: number): Promise<void> {
  await server.runQuery('UPDATE rate_limit_counters SET hit_count = $1', [hitCount]);
}

describe('sign-in codes that are guessed in parallel on two servers', () => {
  it('get ten attempts for one address', async () => {
    const email = generateEmail();
    const { code } = await requestSignIn(server, email);
    const statusCounts = await sendToBothServers(60, (url, index) =>
      verifyCode(url, email, buildWrongCode(code, index)),
    );
    expect(statusCounts).toEqual({ 400: 10, 429: 50 });
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts, the right code gets %i', async (attemptCount, expectedStatus) => {
    const email = generateEmail();
    const { code } = await requestSignIn(server, email);
    await sendToBothServers(attemptCount, (url, index) =>
      verifyCode(url, email, buildWrongCode(code, index)),
    );
    expect((await verifyCode(server.url, email, code)).status).toBe(expectedStatus);
  });

  it('give one session for one code', async () => {
    const email = generateEmail();
    const { code } = await requestSignIn(server, email);
    expect(await sendToBothServers(4, (url) => verifyCode(url, email, code))).toEqual({
      200: 1,
      400: 3,
    });
  });
});

describe('two servers share the limit on', () => {
  it('codes for one address, however it is spelled', async () => {
    const email = generateEmail();
    const statusCounts = await sendToBothServers(12, (url, index) =>
      new ApiClient(url).request('POST', '/auth/request', {
        email: index % 3 ? email : ` ${email.toUpperCase()}`,
      }),
    );
    expect(statusCounts).toEqual({ 204: 5, 429: 7 });
  });

  it("one person's writes", async () => {
    const { token } = await createAdmin(server);
    await setHitCounts(LIMITS.writesPerMinute - 5);
    const statusCounts = await sendToBothServers(12, (url) =>
      new ApiClient(url, token).request('POST', '/me/push-token', { token: 'device' }),
    );
    expect(statusCounts).toEqual({ 204: 5, 429: 7 });
  });
});

describe.each([
  {
    name: 'sign-in',
    method: 'POST',
    route: '/auth/verify-link',
    body: { token: 'x' },
    usualStatus: 400,
  },
  {
    name: 'public link',
    method: 'GET',
    route: '/renewal-links/x',
    body: undefined,
    usualStatus: 404,
  },
])('the $name limit of a network address', ({ method, route, body, usualStatus }) => {
  async function getStatus(url: string, forwardedFor: string): Promise<number> {
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await new ApiClient(url).request(method, route, body, headers)).status;
  }

  async function exhaustLimit(url: string, forwardedFor: string): Promise<void> {
    expect(await getStatus(url, forwardedFor)).toBe(usualStatus);
    await setHitCounts(1_000_000);
  }

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await exhaustLimit(server.url, SITE_ADDRESS);
    expect(await getStatus(server.url, OTHER_ADDRESS)).toBe(429);
  });

  it("ignores forged entries before the trusted proxy's own", async () => {
    await exhaustLimit(proxiedUrl, SITE_ADDRESS);
    expect(await getStatus(proxiedUrl, `${OTHER_ADDRESS}, ${SITE_ADDRESS}`)).toBe(429);
  });

  it('does not affect another address behind the same proxy', async () => {
    await exhaustLimit(proxiedUrl, SITE_ADDRESS);
    expect(await getStatus(proxiedUrl, OTHER_ADDRESS)).toBe(usualStatus);
  });

  it('cannot be used up by someone who forges that address', async () => {
    await exhaustLimit(proxiedUrl, `${SITE_ADDRESS}, ${OTHER_ADDRESS}`);
    expect(await getStatus(proxiedUrl, SITE_ADDRESS)).toBe(usualStatus);
  });

  it('holds on the other server', async () => {
    await exhaustLimit(server.url, SITE_ADDRESS);
    expect(await getStatus(proxiedUrl, server.environment.HOST)).toBe(429);
  });
});
