/* eslint-disable @typescript-eslint/no-explicit-any -- Tests assert on response bodies without typing them. */
import { API_PREFIX, ORGANIZATION_HEADER } from '@toeboard/contracts';

export interface ApiResponse<Body = any> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else the raw bytes. */
  body: Body;
}

export interface FileContent {
  name: string;
  content: Uint8Array | string;
}

/** Builds a multipart body, which `request` and `post` accept in place of JSON. */
export function buildUpload(file: FileContent, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(file.content)]), file.name);
  return form;
}

/** Calls the API over HTTP. `request` and `getStatus` accept any response; the others throw unless it is 2xx. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
    readonly orgId?: string,
  ) {}

  async request<Body = any>(
    method: string,
    route: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.serverUrl + API_PREFIX + route, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(this.orgId && { [ORGANIZATION_HEADER]: this.orgId }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonResponse = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJsonResponse ? JSON.parse(bytes.toString()) : (bytes as Body),
    };
  }

  async getStatus(method: string, route: string, body?: unknown): Promise<number> {
    return (await this.request(method, route, body)).status;
  }

  get<Body = any>(route: string): Promise<Body> {
    return this.requestBody('GET', route);
  }

  post<Body = any>(route: string, body?: unknown): Promise<Body> {
    return this.requestBody('POST', route, body);
  }

  put<Body = any>(route: string, body?: unknown): Promise<Body> {
    return this.requestBody('PUT', route, body);
  }

  patch<Body = any>(route: string, body: unknown): Promise<Body> {
    return this.requestBody('PATCH', route, body);
  }

  delete<Body = any>(route: string): Promise<Body> {
    return this.requestBody('DELETE', route);
  }

  /** Returns the items of every page of a list. */
  async listAll<Item = any>(route: string): Promise<Item[]> {
    const separator = route.includes('?') ? '&' : '?';
    let page = await this.get(route);
    const items: Item[] = [...page.items];
    while (page.nextCursor) {
      page = await this.get(`${route}${separator}cursor=${page.nextCursor}`);
      items.push(...page.items);
    }
    return items;
  }

  private async requestBody<Body>(method: string, route: string, body?: unknown): Promise<Body> {
    const response = await this.request<Body>(method, route, body);
    if (response.status < 300) return response.body;
    throw new Error(
      `${method} ${route} returned ${response.status}: ${JSON.stringify(response.body)}`,
    );
  }
}
