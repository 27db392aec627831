import { reservePort, waitUntil } from '@toeboard/api/testing';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const BUNDLE_PATH = path.resolve(__dirname, '../../../apps/api/dist/main.js');
const EXIT_TIMEOUT_MS = 60_000;
const RECENT_OUTPUT_LENGTH = 4000;

/** The production bundle as a child process on loopback. It can be started again after it ends. */
export class ApiProcess {
  /** Standard output and standard error of all its runs. */
  output = '';
  isReady = false;
  port = 0;
  private child?: ChildProcess;

  constructor(private readonly environment: Record<string, string>) {}

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  get recentOutput(): string {
    return this.output.slice(-RECENT_OUTPUT_LENGTH);
  }

  /** Resolves when `/health/ready` answers, and rejects if the process exits first. */
  async start(): Promise<void> {
    this.port ||= await reservePort();
    // Inherits no environment, so that the caller's own settings cannot reach the process.
    const env = { ...this.environment, NODE_ENV: 'production', PORT: String(this.port) } as const;
    const child = spawn(process.execPath, [BUNDLE_PATH], { env });
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.output += text));
    }
    this.child = child;
    await waitUntil(`${this.url} to be ready`, async () => {
      this.assertRunning();
      const response = await fetch(`${this.url}/health/ready`).catch(() => null);
      return response?.ok;
    });
    this.isReady = true;
  }

  /** Resolves to the exit code, or to null if `signal` ended the process. */
  async stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null> {
    this.isReady = false;
    if (this.child && this.isRunning()) {
      this.child.kill(signal);
      await once(this.child, 'exit', { signal: AbortSignal.timeout(EXIT_TIMEOUT_MS) }).catch(() => {
        throw new Error(`${this.url} did not exit within ${EXIT_TIMEOUT_MS} ms of ${signal}`);
      });
    }
    return this.child?.exitCode ?? null;
  }

  assertRunning(): void {
    if (this.isRunning()) return;
    throw new Error(`The API process exited:\n${this.recentOutput}`);
  }

  private isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }
}
