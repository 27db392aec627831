import { attachment, isUnsent, type QueueEntry, type Write } from './entry';

export type Lane = 'writes' | 'uploads';

/** The unsent entries that create a record or a file which this write names. */
export function neededBy(write: Write, entries: readonly QueueEntry[]): string[] {
  const text = JSON.stringify([write.route, write.body]);
  const isNamed = (id: unknown): boolean => typeof id === 'string' && text.includes(id);
  return entries
    .filter(isUnsent)
    .filter(
      ({ id, body, file }) =>
        write.after?.includes(id) ||
        isNamed(file?.fileKey) ||
        (body && 'id' in body && isNamed(body.id)),
    )
    .map(({ id }) => id);
}

/** Everything that waits for one of these entries, directly or through others. */
export function dependantsOf(ids: readonly string[], entries: readonly QueueEntry[]): QueueEntry[] {
  const reached = new Set(ids);
  // An entry waits only for earlier ones, so one pass in order finds them all.
  return entries.filter(
    (entry) =>
      isUnsent(entry) && entry.after.some((id) => reached.has(id)) && reached.add(entry.id),
  );
}

/** An entry, its dependants, and the attachments that nothing else would use. Latest first. */
export function discardedWith(id: string, entries: readonly QueueEntry[]): QueueEntry[] {
  const unsent = entries.filter(isUnsent);
  const going = new Set([id, ...dependantsOf([id], unsent).map((entry) => entry.id)]);
  const isOrphan = (entry: QueueEntry): boolean => {
    const users = unsent.filter(({ after }) => after.includes(entry.id));
    return users.length > 0 && users.every((user) => going.has(user.id));
  };
  return unsent
    .filter((entry) => going.has(entry.id) || (entry.kind === attachment.kind && isOrphan(entry)))
    .reverse();
}

/** The refused entry that keeps this one from being sent: itself, or one that it waits for. */
export function refusalOf(id: string, entries: readonly QueueEntry[]): QueueEntry | undefined {
  return entries.find(
    (entry) =>
      entry.state === 'refused' &&
      (entry.id === id || dependantsOf([entry.id], entries).some((held) => held.id === id)),
  );
}

/** What a lane should send now. Refused entries and their dependants stand aside. */
export function nextIn(lane: Lane, entries: readonly QueueEntry[]): QueueEntry | undefined {
  const refused = entries.filter(({ state }) => state === 'refused').map(({ id }) => id);
  const held = new Set(dependantsOf(refused, entries));
  const waiting = entries.filter((entry) => entry.state === 'pending' && !held.has(entry));
  const waitingIds = new Set(waiting.map(({ id }) => id));
  const isReady = ({ after }: QueueEntry): boolean => !after.some((id) => waitingIds.has(id));

  const write = waiting.find(({ file }) => !file);
  if (lane === 'writes') return write && isReady(write) ? write : undefined;
  // The photo that holds up every later write goes ahead of a stack of large documents.
  const uploads = waiting.filter((entry) => entry.file && isReady(entry));
  return uploads.find(({ id }) => write?.after.includes(id)) ?? uploads[0];
}
