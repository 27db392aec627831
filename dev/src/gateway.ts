import { waitUntil } from '@toeboard/api/testing';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { PORTS } from './config';

const API_PATH = /^\/(api|health|socket\.io)\//;

/** Serves the API and Metro from one origin, as production does. */
export async function startGateway(host: string): Promise<void> {
  const proxy = createProxyMiddleware({
    router: ({ url = '' }) =>
      API_PATH.test(url) ? `http://127.0.0.1:${PORTS.api}` : `http://localhost:${PORTS.webMetro}`,
  });
  const server = createServer(proxy).on('upgrade', proxy.upgrade);
  await once(server.listen(PORTS.gateway, host), 'listening');
}

/** Polls `path` on the gateway until the process behind it answers, and returns the response body. */
export function fetchWhenReady(path: string): Promise<string> {
  const url = `http://127.0.0.1:${PORTS.gateway}${path}`;
  return waitUntil(`${url} to respond`, async () => {
    const response = await fetch(url);
    const body = await response.text();
    return response.ok ? body : undefined;
  });
}
