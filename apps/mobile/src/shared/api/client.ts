import { API_PREFIX, IDEMPOTENCY_HEADER, ORGANIZATION_HEADER } from '@toeboard/contracts';
import type { DeviceFiles, Transfer } from '../device/files';
import type { HttpRequest, HttpResponse, HttpTransport } from '../device/transport';
import { ApiError, bodyOf } from './api-error';

/** How long a call may go with no answer, and a transfer with no progress. */
export const TIMEOUT_MS = 15_000;
/** The system reports an upload as complete while its last bytes still wait in a buffer. */
const LAST_BYTES_TIMEOUT_MS = 120_000;

/** Empty values are left out of the address. */
export type Params = Record<string, string | number | boolean | null | undefined>;

interface TransferOptions {
  /** Where the file is, or goes, among the device's files. */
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
  /** Where idempotency keys come from. A retry hands in the ones that it used before. */
  newId?(): string;
  onUnauthorized?(): void;
}

/** Routes are written as in the API's docs, from `/`. Every failure is an ApiError. */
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
  with(changes: Partial<ApiOptions>): Api;
}

export function withParams(route: string, params: Params = {}): string {
  const filled = Object.keys(params)
    .sort()
    .map((name) => [name, String(params[name] ?? '')])
    .filter(([, value]) => value !== '');
  return filled.length > 0 ? `${route}?${new URLSearchParams(filled).toString()}` : route;
}

export function createApi(options: ApiOptions): Api {
  const { device, serverUrl, token, orgId, newId = () => device.newId() } = options;
  const urlOf = (route: string): string => serverUrl + API_PREFIX + route;
  const headersFor = (method: HttpRequest['method']): Record<string, string> => ({
    ...(token && { authorization: `Bearer ${token}` }),
    ...(orgId && { [ORGANIZATION_HEADER]: orgId }),
    ...(method !== 'GET' && { [IDEMPOTENCY_HEADER]: newId() }),
  });

  /** Gives up after a silence. `wait` starts the silence again. */
  async function exchange<Body>(
    cancel: AbortSignal | undefined,
    start: (signal: AbortSignal, wait: (ms: number) => void) => Promise<HttpResponse>,
  ): Promise<Body> {
    if (cancel?.aborted) throw new ApiError();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, TIMEOUT_MS);
    cancel?.addEventListener('abort', abort);
    try {
      const response = await start(controller.signal, (ms) => {
        clearTimeout(timer);
        timer = setTimeout(abort, ms);
      });
      return bodyOf<Body>(response);
    } catch (error) {
      if (!(error instanceof ApiError)) throw new ApiError();
      if (error.statusCode === 401) options.onUnauthorized?.();
      throw error;
    } finally {
      clearTimeout(timer);
      cancel?.removeEventListener('abort', abort);
    }
  }

  function call<Body>(method: HttpRequest['method'], route: string, body?: unknown): Promise<Body> {
    const headers = headersFor(method);
    if (body !== undefined) headers['content-type'] = 'application/json';
    return exchange(options.signal, (signal) =>
      device.http({ method, url: urlOf(route), headers, body: JSON.stringify(body), signal }),
    );
  }

  function transfer<Body>(
    method: HttpRequest['method'],
    route: string,
    { path, signal: cancel = options.signal, onProgress }: TransferOptions,
    start: (transfer: Transfer) => Promise<HttpResponse>,
  ): Promise<Body> {
    return exchange(cancel, (signal, wait) =>
      start({
        url: urlOf(route),
        headers: headersFor(method),
        path,
        signal,
        onProgress(fraction) {
          wait(fraction < 1 ? TIMEOUT_MS : LAST_BYTES_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      }),
    );
  }

  return {
    get: (route, params) => call('GET', withParams(route, params)),
    post: (route, body) => call('POST', route, body),
    put: (route, body) => call('PUT', route, body),
    patch: (route, body) => call('PATCH', route, body),
    delete: (route, params) => call('DELETE', withParams(route, params)),
    upload: (route, { mimeType, fields, ...rest }) =>
      transfer('POST', route, rest, (sent) => device.files.upload({ ...sent, mimeType, fields })),
    download: (route, { params, ...rest }) =>
      transfer('GET', withParams(route, params), rest, (asked) => device.files.download(asked)),
    newId,
    with: (changes) => createApi({ ...options, ...changes }),
  };
}
