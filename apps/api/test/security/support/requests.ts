import { randomUUID } from 'node:crypto';
import type { ErrorBody } from '@toeboard/contracts';
import type { ApiClient } from '../../support';
import { openSocket } from '../../support/test-socket';
import { extractBodyText, extractJsonText } from './response-text';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export interface RouteRequest {
  /** Path parameters. A socket event sends them in its payload, with `body`. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

export interface RouteResponse {
  status: number;
  /** The body and any download's file name, from `extractBodyText`. */
  text: string;
}

export function isReadRoute(route: string): boolean {
  return route.startsWith('GET ');
}

/** Returns `request` with an id that does not exist in place of each id of its path and query. */
export function buildMissingRequest({ body, ...target }: RouteRequest): RouteRequest {
  return { ...JSON.parse(JSON.stringify(target).replace(UUID_PATTERN, () => randomUUID())), body };
}

async function emitEvent(client: ApiClient, name: string, payload: object): Promise<RouteResponse> {
  try {
    const { socket } = await openSocket(client);
    const reply = await socket.emitWithAck(name, payload);
    socket.close();
    return { status: reply.ok ? 200 : reply.error.statusCode, text: extractJsonText(reply) };
  } catch (error) {
    const { data: handshakeError } = error as { data?: ErrorBody };
    if (!handshakeError) throw error;
    return { status: handshakeError.statusCode, text: extractJsonText(handshakeError) };
  }
}

export async function sendRequest(
  client: ApiClient,
  route: string,
  { params = {}, query, body }: RouteRequest,
): Promise<RouteResponse> {
  const [method = '', template = ''] = route.split(' ');
  if (method === 'SOCKET') return emitEvent(client, template, { ...params, ...body });

  const path = template.replace(/:(\w+)/g, (_, name: string) => {
    if (!params[name]) throw new Error(`The request for ${route} has no params.${name}`);
    return params[name];
  });
  // The health routes are outside the API prefix that `ApiClient` adds.
  const prefix = path.startsWith('/health/') ? '/../..' : '';
  const search = new URLSearchParams(isReadRoute(route) ? { limit: '200', ...query } : query);
  const response = await client.request(method, `${prefix}${path}?${search}`, body);
  const disposition = response.headers.get('content-disposition') ?? '';
  return { status: response.status, text: disposition + (await extractBodyText(response.body)) };
}
