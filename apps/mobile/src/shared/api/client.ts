import { API_PREFIX, IDEMPOTENCY_HEADER, ORGANIZATION_HEADER } from '@toeboard/contracts';
import type { DeviceFiles, Transfer } from '../device/files';
import type { HttpRequest, HttpResponse, HttpTransport } from '../device/transport';
import { ApiError, parseResponse } from './api-error';

/** Timeout of a JSON request, and of a file transfer that makes no progress. */
export const TIMEOUT_MS = 15_000;
/** The system reports an upload as complete while its last bytes still wait in a buffer. */
const LAST_BYTES_TIMEOUT_MS = 120_000;

const DOWNLOAD_CANCELLED = {
  statusCode: 499,
  code: 'cancelled',
  message: 'The download was cancelled.',
};

/** Query parameters. Null, undefined and empty values are omitted. */
export type Params = Record<string, string | number | boolean | null | undefined>;

interface TransferOptions {
  /** Source or destination path in `device.files`. */
  path: string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

interface UploadOptions extends TransferOptions {
  mimeType: string;
  fields: Record<string, string>;
}

export interface ApiOptions {
  device: { http: HttpTransport; files: Pick<DeviceFiles, 'upload' | 'download'>; newId(): string };
  serverUrl: string;
  token?: string | null;
  orgId?: string | null;
  signal?: AbortSignal;
  /** Aborts every download, in addition to its own signal. */
  downloadSignal?: AbortSignal;
  /** Generates idempotency keys. A retry overrides it to reuse the earlier keys. */
  newId?(): string;
  onUnauthorized?(): void;
}

/** Routes are relative to API_PREFIX. Every failure is an ApiError. */
export interface Api {
  get<Body>(route: string, params?: Params): Promise<Body>;
  post<Body = void>(route: string, body?: unknown): Promise<Body>;
  put<Body = void>(route: string, body?: unknown): Promise<Body>;
  patch<Body = void>(route: string, body?: unknown): Promise<Body>;
  delete<Body = void>(route: string, params?: Params): Promise<Body>;
  upload<Body>(route: string, options: UploadOptions): Promise<Body>;
  download(route: string, options: TransferOptions & { params?: Params }): Promise<void>;
  /** An id for a new record. Inside `useWrite`, a retry of the same input gets the same one. */
  newId(): string;
  withOptions(overrides: Partial<ApiOptions>): Api;
}

export function appendQuery(route: string, params: Params = {}): string {
  const pairs = Object.keys(params)
    .sort()
    .map((name) => [name, String(params[name] ?? '')])
    .filter(([, value]) => value !== '');
  return pairs.length > 0 ? `${route}?${new URLSearchParams(pairs).toString()}` : route;
}

export function createApi(options: ApiOptions): Api {
  const { device, serverUrl, token, orgId, newId = () => device.newId() } = options;
  const buildUrl = (route: string): string => serverUrl + API_PREFIX + route;
  const buildHeaders = (method: HttpRequest['method']): Record<string, string> => ({
    ...(token && { authorization: `Bearer ${token}` }),
    ...(orgId && { [ORGANIZATION_HEADER]: orgId }),
    ...(method !== 'GET' && { [IDEMPOTENCY_HEADER]: newId() }),
  });

  /** Aborts the request after TIMEOUT_MS, unless `resetTimeout` restarts the timer. */
  async function sendWithTimeout<Body>(
    signals: readonly (AbortSignal | undefined)[],
    start: (signal: AbortSignal, resetTimeout: (ms: number) => void) => Promise<HttpResponse>,
  ): Promise<Body> {
    if (signals.some((signal) => signal?.aborted)) throw new ApiError();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, TIMEOUT_MS);
    for (const signal of signals) signal?.addEventListener('abort', abort);
    try {
      const response = await start(controller.signal, (ms) => {
        clearTimeout(timer);
        timer = setTimeout(abort, ms);
      });
      return parseResponse<Body>(response);
    } catch (error) {
      if (!(error instanceof ApiError)) throw new ApiError();
      if (error.statusCode === 401) options.onUnauthorized?.();
      throw error;
    } finally {
      clearTimeout(timer);
      for (const signal of signals) signal?.removeEventListener('abort', abort);
    }
  }

  function sendJson<Body>(
    method: HttpRequest['method'],
    route: string,
    body?: unknown,
  ): Promise<Body> {
    const headers = buildHeaders(method);
    if (body !== undefined) headers['content-type'] = 'application/json';
    return sendWithTimeout([options.signal], (signal) =>
      device.http({ method, url: buildUrl(route), headers, body: JSON.stringify(body), signal }),
    );
  }

  function transferFile<Body>(
    method: HttpRequest['method'],
    route: string,
    { path, signal: callerSignal = options.signal, onProgress }: TransferOptions,
    start: (transfer: Transfer) => Promise<HttpResponse>,
  ): Promise<Body> {
    const signals = method === 'GET' ? [callerSignal, options.downloadSignal] : [callerSignal];
    return sendWithTimeout(signals, (signal, resetTimeout) =>
      start({
        url: buildUrl(route),
        headers: buildHeaders(method),
        path,
        signal,
        onProgress(fraction) {
          resetTimeout(fraction < 1 ? TIMEOUT_MS : LAST_BYTES_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      }),
    );
  }

  const downloadFile: Api['download'] = async (route, { params, ...rest }) => {
    try {
      await transferFile('GET', appendQuery(route, params), rest, (request) =>
        device.files.download(request),
      );
    } catch (error) {
      throw options.downloadSignal?.aborted ? new ApiError(DOWNLOAD_CANCELLED) : error;
    }
  };

  return {
    get: (route, params) => sendJson('GET', appendQuery(route, params)),
    post: (route, body) => sendJson('POST', route, body),
    put: (route, body) => sendJson('PUT', route, body),
    patch: (route, body) => sendJson('PATCH', route, body),
    delete: (route, params) => sendJson('DELETE', appendQuery(route, params)),
    upload: (route, { mimeType, fields, ...rest }) =>
      transferFile('POST', route, rest, (request) =>
        device.files.upload({ ...request, mimeType, fields }),
      ),
    download: downloadFile,
    newId,
    withOptions: (overrides) => createApi({ ...options, ...overrides }),
  };
}
