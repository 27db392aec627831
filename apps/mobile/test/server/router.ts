import {
  API_PREFIX,
  IDEMPOTENCY_HEADER,
  ORGANIZATION_HEADER,
  type FieldProblem,
  type Me,
  type StoredFile,
} from '@toeboard/contracts';
import { match } from 'path-to-regexp';
import type { HttpRequest, HttpResponse } from '../../src/shared/device';
import { HttpError } from './responses';

/** Such as `PATCH /tasks/:id`. The socket event `message:send` is `SOCKET /message/send`. */
type RoutePattern = `${HttpRequest['method'] | 'SOCKET'} /${string}`;

export type RawRequest = Omit<HttpRequest, 'method'> & { method: string; file?: StoredFile };

interface ParsedRequest<Body = unknown> {
  params: Record<string, string>;
  query: Record<string, string>;
  /** The JSON body, or the text fields of an upload. */
  body: Body;
  file?: StoredFile;
  headers: Record<string, string>;
  /** The caller, in the requested organization. Undefined on a public route. */
  me: Me;
}

interface Route {
  pattern: RoutePattern;
  isPublic: boolean;
  handler(request: ParsedRequest): unknown;
}

type Fault = (respond: () => HttpResponse, signal: AbortSignal) => Promise<HttpResponse>;

/** Returns the path parameters, or undefined if `requestLine` does not match `pattern`. */
function matchRoute(pattern: RoutePattern, requestLine: string) {
  const result = match<Record<string, string>>(pattern)(requestLine);
  return result ? result.params : undefined;
}

/** Dispatches requests in memory, once per idempotency key, with fault injection. */
export abstract class Router {
  private readonly routes: Route[] = [];
  private readonly faults = new Set<{ pattern: RoutePattern; fault: Fault }>();
  private readonly responsesByKey = new Map<string, HttpResponse>();
  private readonly requestLog: { requestLine: string; request: ParsedRequest }[] = [];

  protected abstract authenticate(token: string, orgId: string | undefined): Me | undefined;

  /** A later route takes precedence over an earlier one. */
  addRoute<Body>(
    pattern: RoutePattern,
    handler: (request: ParsedRequest<Body>) => unknown,
    { isPublic = false } = {},
  ) {
    this.routes.unshift({ pattern, isPublic, handler });
  }

  /** Returns every received request that matches `pattern`, including repeated and failed ones. */
  getRequests<Body>(pattern: RoutePattern) {
    return this.requestLog.flatMap(({ requestLine, request }) => {
      const params = matchRoute(pattern, requestLine);
      return params ? [{ ...request, params } as ParsedRequest<Body>] : [];
    });
  }

  /** Responds with an error until the returned function is called. */
  failRequests(
    pattern: RoutePattern,
    statusCode: number,
    message = 'Rejected',
    details?: FieldProblem[],
  ) {
    return this.injectFault(pattern, () =>
      Promise.reject(new HttpError(statusCode, message, details)),
    );
  }

  /** Runs the handler but loses its response, until the returned function is called. */
  dropResponses(pattern: RoutePattern) {
    return this.injectFault(pattern, async (respond) => {
      respond();
      throw new Error(`Response to ${pattern} was dropped`);
    });
  }

  /** Blocks requests until the returned function is called, then handles them. */
  stallRequests(pattern: RoutePattern) {
    const resolvers: (() => void)[] = [];
    const removeFault = this.injectFault(pattern, async (respond, signal) => {
      await new Promise<void>((resolve, reject) => {
        resolvers.push(resolve);
        signal.addEventListener('abort', () => reject(new Error(`${pattern} was aborted`)));
      });
      return respond();
    });
    return () => {
      removeFault();
      resolvers.forEach((resolve) => resolve());
    };
  }

  async handleRequest({
    method,
    url,
    headers,
    body,
    file,
    signal,
  }: RawRequest): Promise<HttpResponse> {
    const { pathname, searchParams } = new URL(url);
    const requestLine = `${method} ${pathname.replace(API_PREFIX, '')}`;
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    const request = {
      params: {},
      query: Object.fromEntries(searchParams),
      body: body && JSON.parse(body),
      file,
      headers,
      me: this.authenticate(token, headers[ORGANIZATION_HEADER]) as Me,
    };
    this.requestLog.push({ requestLine, request });

    const respond = () => this.dispatchRequest(requestLine, request);
    const injected = [...this.faults].find(({ pattern }) => matchRoute(pattern, requestLine));
    try {
      return injected ? await injected.fault(respond, signal) : respond();
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { status: error.body.statusCode, body: JSON.stringify(error.body) };
    }
  }

  private dispatchRequest(requestLine: string, request: ParsedRequest): HttpResponse {
    const route = this.routes.find(({ pattern }) => matchRoute(pattern, requestLine));
    if (!route?.isPublic && !request.me) throw new HttpError(401, 'Sign in again.');
    // Not 404, which the app treats as lost access.
    if (!route) throw new HttpError(501, `MemoryServer has no route for ${requestLine}`);

    const idempotencyKey = request.headers[IDEMPOTENCY_HEADER];
    const storedResponse = idempotencyKey && this.responsesByKey.get(idempotencyKey);
    if (storedResponse) return storedResponse;
    const params = matchRoute(route.pattern, requestLine) ?? {};
    const response = {
      status: 200,
      body: JSON.stringify(route.handler({ ...request, params })) ?? '',
    };
    if (idempotencyKey) this.responsesByKey.set(idempotencyKey, response);
    return response;
  }

  private injectFault(pattern: RoutePattern, fault: Fault) {
    const injected = { pattern, fault };
    this.faults.add(injected);
    return () => void this.faults.delete(injected);
  }
}
