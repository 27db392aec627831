import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { RelayReceiver } from '../src/realtime/relay-receiver';

const HEARTBEAT_TIMEOUT_MS = 20_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Creates a receiver that has had one heartbeat of its peer, at `initialIndex`. */
function createReceiver(initialIndex = 0) {
  const delivered: string[] = [];
  const onLoss = vi.fn();
  const receiver = new RelayReceiver<string>({
    heartbeatTimeoutMs: HEARTBEAT_TIMEOUT_MS,
    onEvent: (event) => delivered.push(event),
    onNewPeer: vi.fn(),
    onLoss,
  });
  function receiveBatch(firstIndex: number, events: string[], { isFinal = false } = {}) {
    receiver.receiveBatch({ serverId: 'peer', firstIndex, events, isFinal });
  }
  receiveBatch(initialIndex, []);
  return { delivered, onLoss, receiveBatch };
}

it('delivers reordered batches in their original order', () => {
  const { delivered, receiveBatch } = createReceiver();
  receiveBatch(2, ['c']);
  receiveBatch(0, ['a', 'b']);
  expect(delivered).toEqual(['a', 'b', 'c']);
});

it('delivers a duplicated batch once', () => {
  const { delivered, receiveBatch } = createReceiver();
  receiveBatch(0, ['a']);
  receiveBatch(0, ['a']);
  expect(delivered).toEqual(['a']);
});

it('reports no loss for a gap that is filled', () => {
  const { onLoss, receiveBatch } = createReceiver();
  receiveBatch(1, ['b']);
  receiveBatch(0, ['a']);
  vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  expect(onLoss).not.toHaveBeenCalled();
});

it('reports a loss that only a heartbeat reveals', () => {
  const { onLoss, receiveBatch } = createReceiver();
  receiveBatch(3, []);
  vi.advanceTimersToNextTimer();
  expect(onLoss).toHaveBeenCalledExactlyOnceWith('3 events of another server were not received');
});

it('resumes delivery after a loss', () => {
  const { delivered, receiveBatch } = createReceiver();
  receiveBatch(3, []);
  vi.advanceTimersToNextTimer();
  receiveBatch(3, ['d']);
  expect(delivered).toEqual(['d']);
});

it('reports a loss at once for a peer that is first heard mid-stream', () => {
  expect(createReceiver(7).onLoss).toHaveBeenCalledOnce();
});

it('delivers the later events of a peer that is first heard mid-stream', () => {
  const { delivered, receiveBatch } = createReceiver(7);
  receiveBatch(7, ['h']);
  expect(delivered).toEqual(['h']);
});

it('reports a loss when heartbeats stop', () => {
  const { onLoss } = createReceiver();
  vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);
  expect(onLoss).toHaveBeenCalledOnce();
});

it('reports no loss while heartbeats arrive', () => {
  const { onLoss, receiveBatch } = createReceiver();
  for (let count = 0; count < 3; count++) {
    receiveBatch(0, []);
    vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  }
  expect(onLoss).not.toHaveBeenCalled();
});

it('reports no loss after a final batch', () => {
  const { onLoss, receiveBatch } = createReceiver();
  receiveBatch(0, ['a'], { isFinal: true });
  vi.runAllTimers();
  expect(onLoss).not.toHaveBeenCalled();
});
