import type { Notification } from '@toeboard/contracts';
import { useApi } from '../../../shared/api';
import { useQueue, type QueuedWrite } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import { useToast } from '../../../shared/ui';
import { markAllReadWrite, markReadWrite } from '../services/notification-api';

interface MarkReadActions {
  markRead(notification: Notification): void;
  /** Marks `newest` and everything older. */
  markAllRead(newest: Notification): void;
}

export function useMarkRead(): MarkReadActions {
  const me = useMe();
  const api = useApi();
  const queue = useQueue();
  const toast = useToast();

  function enqueueWrite<Input>(write: QueuedWrite<Input>, input: Input): void {
    try {
      queue.enqueue(write, input);
    } catch (error) {
      toast.error(error);
    }
  }

  return {
    markRead({ id, orgId, readAt }) {
      if (readAt) return;
      if (orgId === me.orgId) return enqueueWrite(markReadWrite, { id });
      // `queue` writes only to the current organization. After a failure the item stays unread.
      const { route } = markReadWrite.buildRequest({ id });
      api
        .withOptions({ orgId })
        .post(route)
        .catch(() => undefined);
    },
    markAllRead: ({ createdAt }) => enqueueWrite(markAllReadWrite, { createdUntil: createdAt }),
  };
}
