import type { Message } from '@toeboard/contracts';
import fc from 'fast-check';
import { MemoryChannel } from '../../../../test/routes/chat-channel';
import { catchUpLog, type PageFetcher } from '../services/catch-up';
import { applyMessageEvent } from '../services/channel-summary';
import {
  EMPTY_LOG,
  mergeEvent,
  mergePage,
  selectRange,
  truncateLog,
  type MessageLog,
} from '../services/message-log';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const USER_ID = 'own-user';
/** Small, so that short runs span several pages. */
const PAGE_SIZE = 3;

beforeEach(() => jest.useRealTimers());

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(
      'send',
      'reply',
      'delete',
      'repeatEvent',
      'requestPage',
      'catchUp',
      'respond',
      'truncate',
    ),
    index: fc.nat(),
    isEventDropped: fc.boolean(),
  }),
  { minLength: 20, maxLength: 120, size: 'max' },
);

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Makes the change on the server, and returns its event. Returns undefined if it has no target. */
function changeChannel(channel: MemoryChannel, action: string, index: number): Message | undefined {
  const authorId = index % 3 === 0 ? USER_ID : 'other-user';
  if (action === 'send') return channel.addMessage({ authorId });
  const target = pickItem(channel.messages, index);
  if (action === 'reply' && target)
    return channel.addMessage({ authorId, parentId: target.parentId ?? target.id });
  if (action === 'delete' && target && !target.deletedAt) return channel.deleteMessage(target.id);
  return undefined;
}

function catchUpNow(channel: MemoryChannel, log: MessageLog): Promise<MessageLog> {
  return catchUpLog(
    async (query) => channel.getPage(query),
    async () => log,
  );
}

/** A device whose responses are computed when requested, and delivered later in any order. */
class SimulatedDevice {
  log = EMPTY_LOG;
  private readonly pendingResponses: (() => void)[] = [];
  private readonly requests: Promise<unknown>[] = [];
  private isDelaying = true;

  constructor(private readonly channel: MemoryChannel) {}

  private readonly fetchPage: PageFetcher = async (query) => {
    const page = this.channel.getPage({ ...query, limit: PAGE_SIZE });
    if (this.isDelaying) await new Promise<void>((resolve) => this.pendingResponses.push(resolve));
    return page;
  };

  requestPage(beforePosition: number | undefined): void {
    const request = this.fetchPage({ beforePosition });
    this.requests.push(request.then((page) => (this.log = mergePage(this.log, page))));
  }

  requestCatchUp(): void {
    const request = catchUpLog(this.fetchPage, async () => this.log);
    this.requests.push(request.then((log) => (this.log = log)));
  }

  async deliverResponse(index: number): Promise<void> {
    this.pendingResponses.splice(index % this.pendingResponses.length, 1)[0]?.();
    await new Promise(setImmediate);
  }

  async deliverAllResponses(): Promise<void> {
    this.isDelaying = false;
    while (this.pendingResponses.length > 0) await this.deliverResponse(0);
    await Promise.all(this.requests);
  }
}

test('after random sends, deletes, drops and repeats, one catch-up equals a fresh fetch', async () => {
  const property = fc.asyncProperty(stepsArbitrary, fc.boolean(), async (steps, canTruncate) => {
    const channel = new MemoryChannel('portal');
    const device = new SimulatedDevice(channel);
    const events: Message[] = [];

    for (const { action, index, isEventDropped } of steps) {
      const event =
        action === 'repeatEvent' ? pickItem(events, index) : changeChannel(channel, action, index);
      if (event) events.push(event);
      if (event && !isEventDropped) device.log = mergeEvent(device.log, event);
      if (action === 'requestPage') device.requestPage(pickItem(channel.messages, index)?.position);
      if (action === 'catchUp') device.requestCatchUp();
      if (action === 'respond') await device.deliverResponse(index);
      if (action === 'truncate' && canTruncate) device.log = truncateLog(device.log, PAGE_SIZE);
    }
    await device.deliverAllResponses();
    device.requestCatchUp();
    await device.deliverAllResponses();

    const { messages, revision } = device.log;
    expect(revision).toBe(channel.revision);
    expect(messages).toEqual(messages.map(({ id }) => channel.getMessage(id)));
    expect(messages.slice(-PAGE_SIZE)).toEqual(channel.messages.slice(-PAGE_SIZE));
    if (!canTruncate) expect(messages).toEqual(channel.messages);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a channel summary with events and repeats applied equals a fresh fetch', () => {
  const property = fc.property(stepsArbitrary, (steps) => {
    const channel = new MemoryChannel('portal');
    channel.lastReadPosition = channel.addMessage().position;
    let summary = channel.getSummary(USER_ID);
    const events: Message[] = [];

    for (const { action, index } of steps) {
      const event = changeChannel(channel, action, index) ?? pickItem(events, index);
      if (!event) continue;
      events.push(event);
      summary = applyMessageEvent(summary, event, USER_ID);
    }
    expect(summary).toEqual(channel.getSummary(USER_ID));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('250 missed messages are added once and in order, whatever their timestamps', async () => {
  const channel = new MemoryChannel('portal');
  const log = mergeEvent(EMPTY_LOG, channel.addMessage({ createdAt: '2027-01-08T10:10:00.000Z' }));
  for (let count = 0; count < 250; count++)
    channel.addMessage({ createdAt: '2027-01-08T10:00:00.000Z' });
  expect((await catchUpNow(channel, log)).messages).toEqual(channel.messages);
});

test('a log that is over 1,000 revisions behind restarts from the latest page', async () => {
  const channel = new MemoryChannel('portal');
  const log = mergeEvent(EMPTY_LOG, channel.addMessage());
  for (let count = 0; count < 1001; count++) channel.addMessage();
  expect((await catchUpNow(channel, log)).messages).toEqual(channel.messages.slice(-50));
});

test('a range never spans a gap in positions', () => {
  const channel = new MemoryChannel('portal');
  for (let count = 0; count < 5; count++) channel.addMessage();
  const messages = channel.messages.filter(({ position }) => position !== 3);
  expect(selectRange(messages, 2)).toEqual(messages.slice(0, 2));
  expect(selectRange(messages, undefined)).toEqual(messages.slice(2));
});
