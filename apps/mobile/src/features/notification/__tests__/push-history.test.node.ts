import { MAX_PENDING_PUSHES, type Notification } from '@toeboard/contracts';
import { EMPTY_PUSH_HISTORY, recordPushes, selectUnpushed } from '../services/push-history';

function buildNotification(epochSeconds: number) {
  return {
    id: `id-${epochSeconds}`,
    createdAt: new Date(epochSeconds * 1000).toISOString(),
  } as Notification;
}

const fullResponse = Array.from({ length: MAX_PENDING_PUSHES }, (_, index) =>
  buildNotification(1000 + index),
);

test('a notification that commits after a newer one is still pushed', () => {
  const history = recordPushes(EMPTY_PUSH_HISTORY, [buildNotification(20)]);

  expect(selectUnpushed(history, [buildNotification(20), buildNotification(10)])).toEqual([
    buildNotification(10),
  ]);
});

test('an entry evicted from the history is not pushed again', () => {
  const history = recordPushes(EMPTY_PUSH_HISTORY, fullResponse);

  expect(selectUnpushed(history, fullResponse)).toEqual([]);
});

test('a notification older than a full response is not pushed later', () => {
  const history = recordPushes(EMPTY_PUSH_HISTORY, fullResponse);

  expect(selectUnpushed(history, [buildNotification(999)])).toEqual([]);
});
