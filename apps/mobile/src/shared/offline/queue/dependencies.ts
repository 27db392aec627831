// `entries` is always in queue order, and an entry depends only on earlier ones. One pass
// therefore finds a transitive closure.
import { attachmentWrite, isUnsent, type Lane, type QueueEntry, type WriteRequest } from './entry';

/** Returns the ids of the unsent entries that create a record or file that `request` references. */
export function findDependencyIds(request: WriteRequest, entries: readonly QueueEntry[]): string[] {
  const requestJson = JSON.stringify([request.route, request.body]);
  const isReferenced = (id: unknown): boolean => typeof id === 'string' && requestJson.includes(id);
  return entries
    .filter(isUnsent)
    .filter(
      ({ id, body, file }) =>
        request.dependsOn?.includes(id) ||
        isReferenced(file?.fileKey) ||
        (body && 'id' in body && isReferenced(body.id)),
    )
    .map(({ id }) => id);
}

/** Returns the unsent entries that depend on any of `ids`, directly or transitively. */
export function findDependants(
  ids: readonly string[],
  entries: readonly QueueEntry[],
): QueueEntry[] {
  const visitedIds = new Set(ids);
  const dependants: QueueEntry[] = [];
  for (const entry of entries.filter(isUnsent)) {
    if (!entry.dependsOn.some((id) => visitedIds.has(id))) continue;
    visitedIds.add(entry.id);
    dependants.push(entry);
  }
  return dependants;
}

/** Returns the rejected entries among entry `id` and its transitive dependencies, oldest first. */
export function findRejections(id: string, entries: readonly QueueEntry[]): QueueEntry[] {
  const requiredIds = new Set([id]);
  for (const entry of [...entries].reverse()) {
    if (requiredIds.has(entry.id)) entry.dependsOn.forEach((other) => requiredIds.add(other));
  }
  return entries.filter((entry) => entry.state === 'rejected' && requiredIds.has(entry.id));
}

/** Returns entry `id`, its dependants, and the attachments that only they use. Newest first. */
export function findEntriesToDiscard(id: string, entries: readonly QueueEntry[]): QueueEntry[] {
  const unsent = entries.filter(isUnsent);
  // The dependants of a sent entry are valid without it.
  if (!unsent.some((entry) => entry.id === id)) return entries.filter((entry) => entry.id === id);
  const discardedIds = new Set([id, ...findDependants([id], unsent).map((entry) => entry.id)]);
  const isOrphanedAttachment = (entry: QueueEntry): boolean => {
    if (entry.kind !== attachmentWrite.kind) return false;
    const dependants = unsent.filter(({ dependsOn }) => dependsOn.includes(entry.id));
    return dependants.length > 0 && dependants.every((other) => discardedIds.has(other.id));
  };
  return unsent
    .filter((entry) => discardedIds.has(entry.id) || isOrphanedAttachment(entry))
    .reverse();
}

/** Returns the rejected entries and their dependants. None is sent until a retry. */
export function findBlockedEntries(entries: readonly QueueEntry[]): Set<QueueEntry> {
  const rejected = entries.filter(({ state }) => state === 'rejected');
  const rejectedIds = rejected.map(({ id }) => id);
  return new Set([...rejected, ...findDependants(rejectedIds, entries)]);
}

/** Returns the entry that `lane` should send now. Blocked entries are skipped. */
export function findNextEntry(lane: Lane, entries: readonly QueueEntry[]): QueueEntry | undefined {
  const blocked = findBlockedEntries(entries);
  const pending = entries.filter((entry) => entry.state === 'pending' && !blocked.has(entry));
  const pendingIds = new Set(pending.map(({ id }) => id));
  const isReady = ({ dependsOn }: QueueEntry): boolean =>
    !dependsOn.some((id) => pendingIds.has(id));

  const firstWrite = pending.find(({ file }) => !file);
  if (lane === 'writes') return firstWrite && isReady(firstWrite) ? firstWrite : undefined;
  // An upload that blocks the writes lane has priority over earlier, unrelated uploads.
  const uploads = pending.filter((entry) => entry.file && isReady(entry));
  return uploads.find(({ id }) => firstWrite?.dependsOn.includes(id)) ?? uploads[0];
}
