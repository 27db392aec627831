import { useMemo } from 'react';
import { useUnsentEntries, type QueueEntry } from '../offline';
import { findBlockedEntries } from '../offline/queue/dependencies';
import { attachmentWrite } from '../offline/queue/entry';

interface UnsentChanges {
  /** Rejected entries and the entries that they block. */
  failed: QueueEntry[];
  pending: QueueEntry[];
  totalCount: number;
}

/** Unsent entries as users count them: an attachment is part of the write that references it. */
export function useUnsentChanges(): UnsentChanges {
  const entries = useUnsentEntries();
  return useMemo(() => {
    const dependencyIds = new Set(entries.flatMap(({ dependsOn }) => dependsOn));
    const changes = entries.filter(
      ({ id, kind }) => kind !== attachmentWrite.kind || !dependencyIds.has(id),
    );
    const blocked = findBlockedEntries(entries);
    return {
      failed: changes.filter((entry) => blocked.has(entry)),
      pending: changes.filter((entry) => !blocked.has(entry)),
      totalCount: changes.length,
    };
  }, [entries]);
}
