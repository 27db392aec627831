import type { Client, ClientOptions } from 'minio';
import http, { type ClientRequest, type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import type { Readable } from 'node:stream';
import type { S3Settings } from '../settings/settings';
import type { ByteRange, FileStore } from './file-store';

/** The S3 minimum. The client holds a whole part in memory, and its default part is 64 MB. */
const PART_SIZE_BYTES = 5 * 1024 * 1024;
/** An upload holds a database transaction until the store answers. */
const IDLE_TIMEOUT_MS = 30_000;

/** The client has no timeout. This one ends at the response, which a slow download reads slowly. */
function createTransport(useSSL: boolean, timeoutMs: number): ClientOptions['transport'] {
  function sendRequest(
    options: RequestOptions,
    onResponse: (response: IncomingMessage) => void,
  ): ClientRequest {
    const request = (useSSL ? https : http).request({ ...options, timeout: timeoutMs }, onResponse);
    return request
      .once('response', () => request.setTimeout(0))
      .once('timeout', () => request.destroy(new Error(`S3 request was idle for ${timeoutMs} ms`)));
  }
  return { request: sendRequest as typeof http.request };
}

/** Stores file contents in an existing bucket of an S3-compatible server. */
export class S3FileStore implements FileStore {
  private constructor(
    private readonly client: Client,
    private readonly bucket: string,
  ) {}

  /** Loads the client library here, so that a server without S3 settings never does. */
  static async createStore(
    settings: S3Settings,
    timeoutMs: number = IDLE_TIMEOUT_MS,
  ): Promise<S3FileStore> {
    const minio = await import('minio');
    const { hostname, port, protocol } = new URL(settings.S3_ENDPOINT);
    const useSSL = protocol === 'https:';
    const client = new minio.Client({
      endPoint: hostname,
      port: port ? Number(port) : undefined,
      useSSL,
      transport: createTransport(useSSL, timeoutMs),
      region: settings.S3_REGION,
      accessKey: settings.S3_ACCESS_KEY_ID,
      secretKey: settings.S3_SECRET_ACCESS_KEY,
      partSize: PART_SIZE_BYTES,
    });
    return new S3FileStore(client, settings.S3_BUCKET);
  }

  async putFile(key: string, sourcePath: string): Promise<void> {
    await this.client.fPutObject(this.bucket, key, sourcePath);
  }

  openStream(key: string, range?: ByteRange): Promise<Readable> {
    if (!range) return this.client.getObject(this.bucket, key);
    const length = range.end - range.start + 1;
    return this.client.getPartialObject(this.bucket, key, range.start, length);
  }

  deleteFile(key: string): Promise<void> {
    return this.client.removeObject(this.bucket, key);
  }
}
