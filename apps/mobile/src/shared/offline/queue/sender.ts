import { ApiError } from '../../api/api-error';
import type { Api } from '../../api/client';
import type { DeviceFiles } from '../../device/files';
import type { LiveSocket } from '../../device/transport';
import { deliver } from './deliver';
import type { QueueEntry } from './entry';
import type { EntryStore } from './entry-store';
import { nextIn, type Lane } from './order';

const RECEIPTS_KEPT = 100;
const FILE_LOST = 'The file is no longer on this device.';

/** From about a second up to half a minute, spread so that a crew's phones do not retry as one. */
function defaultBackoffMs(failures: number): number {
  return Math.min(30_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);
}

export interface SenderOptions {
  device: {
    files: Pick<DeviceFiles, 'uriOf' | 'remove'>;
    exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  };
  /** The place of one person on one server. */
  home: string;
  api: Api;
  socketIn?(orgId: string): LiveSocket | undefined;
  backoffMs?(failures: number): number;
}

export interface Sender {
  /** Sends what is ready, unless it is waiting out a failure. */
  nudge(): void;
  /** Sends what is ready now. */
  wake(): void;
  stop(): void;
}

/** Sends one lane's entries, one at a time. */
export function createSender(lane: Lane, store: EntryStore, options: SenderOptions): Sender {
  const { device, home, api, socketIn, backoffMs = defaultBackoffMs } = options;
  let phase: 'idle' | 'sending' | 'resting' | 'stopped' = 'idle';
  let failures = 0;
  let rest: ReturnType<typeof setTimeout> | undefined;
  let underWay: { id: string; controller: AbortController } | undefined;
  const isStopped = (): boolean => phase === 'stopped';

  function settle(id: string, outcome: Partial<QueueEntry>): void {
    // It may have been discarded, or wiped by a sign-out, while it was on its way.
    const entry = store.reload().find((stored) => stored.id === id);
    if (entry) store.put({ ...entry, ...outcome });
  }

  async function acknowledge({ id, file }: QueueEntry): Promise<void> {
    try {
      settle(id, { state: 'sent', sentAt: Date.now(), body: undefined, message: undefined });
    } catch {
      // A full store has no room for the receipt, and draining is what frees it.
      store.remove(id);
    }
    const receipts = store.state.getState().entries.filter(({ state }) => state === 'sent');
    receipts.sort((a, b) => (b.sentAt ?? 0) - (a.sentAt ?? 0));
    for (const old of receipts.slice(RECEIPTS_KEPT)) store.remove(old.id);
    if (file) await device.files.remove(file.path);
  }

  async function send(entry: QueueEntry): Promise<void> {
    const { id, orgId, file } = entry;
    const controller = new AbortController();
    underWay = { id, controller };
    try {
      await deliver(entry, {
        api,
        socket: socketIn?.(orgId),
        signal: controller.signal,
        onProgress: (fraction) => store.state.setState({ progress: { [id]: fraction } }),
      });
    } catch (error) {
      if (controller.signal.aborted) return;
      if (!(error instanceof ApiError)) throw error;
      if (error.statusCode === 401) return stop();
      const isLost = file && !(await device.files.uriOf(file.path));
      if (error.isPassing && !isLost) throw error;
      const reason = isLost ? FILE_LOST : (error.details[0]?.message ?? error.message);
      return settle(id, { state: 'refused', reason });
    } finally {
      underWay = undefined;
      if (file) store.state.setState({ progress: {} });
    }
    await acknowledge(entry);
  }

  async function drain(): Promise<void> {
    while (!isStopped()) {
      const entry = nextIn(lane, store.reload());
      if (!entry) return;
      await send(entry);
      failures = 0;
      store.state.setState({ isStalled: false });
    }
  }

  async function run(): Promise<void> {
    phase = 'sending';
    try {
      await device.exclusively(`${home}/${lane}`, drain);
      if (isStopped()) return;
      phase = 'idle';
      nudge();
    } catch {
      if (isStopped()) return;
      phase = 'resting';
      rest = setTimeout(resume, backoffMs(++failures));
      store.state.setState({ isStalled: true });
    }
  }

  function nudge(): void {
    const { entries } = store.state.getState();
    if (!entries.some(({ id }) => id === underWay?.id)) underWay?.controller.abort();
    if (phase === 'idle' && nextIn(lane, entries)) void run();
  }

  function resume(): void {
    clearTimeout(rest);
    if (phase === 'resting') phase = 'idle';
    nudge();
  }

  function stop(): void {
    phase = 'stopped';
    clearTimeout(rest);
    underWay?.controller.abort();
  }

  return {
    nudge,
    stop,
    wake() {
      failures = 0;
      resume();
    },
  };
}
