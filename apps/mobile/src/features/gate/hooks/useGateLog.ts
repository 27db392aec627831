import type { GateCheck, GateCheckQuery } from '@toeboard/contracts';
import { getCheckSearchText, searchKey } from '@toeboard/shared';
import { usePagedList } from '../../../shared/api';
import { useQueuedEntries, type QueueEntry } from '../../../shared/offline';
import type { QueryLike } from '../../../shared/ui';
import { defineGateLog, recordCheckWrite } from '../services/gate-api';

interface LoggedCheck {
  check: GateCheck;
  /** Set while the check exists only in the queue. */
  entry?: QueueEntry;
}

/** A portal's checks, newest first, including the queued ones. */
export function useGateLog(
  portalId: string,
  { q, outcome }: Pick<GateCheckQuery, 'q' | 'outcome'>,
): { log: QueryLike; rows: LoggedCheck[] } {
  const log = usePagedList(defineGateLog(portalId, { q, outcome }), { keepPrevious: true });

  const queuedEntries = useQueuedEntries(recordCheckWrite, log).filter(
    ({ input }) =>
      input.portalId === portalId &&
      (!outcome || input.outcome === outcome) &&
      (!q || getCheckSearchText(input).includes(searchKey(q))) &&
      !log.items.some(({ id }) => id === input.id),
  );
  const rows: LoggedCheck[] = [
    ...queuedEntries.map((entry) => ({ check: entry.input, entry })).reverse(),
    ...log.items.map((check) => ({ check })),
  ];
  return { log, rows };
}
