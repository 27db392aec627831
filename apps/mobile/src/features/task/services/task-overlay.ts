import type { Task } from '@toeboard/contracts';
import type { QueueEntry } from '../../../shared/offline';
import type { TaskUpdate } from './task-writes';

/** A task with the user's queued changes applied. */
export interface LocalTask extends Task {
  /** Its pending and rejected queue entries, oldest first. */
  unsentEntries?: QueueEntry[];
}

function applyUpdate(task: LocalTask, { patch, derived, addedPhotos = [] }: TaskUpdate): LocalTask {
  const { removePhotoKeys = [], reopenReason: _, ...fields } = patch;
  // `task` may already contain the added photos, if it was fetched while the write was in flight.
  const replacedKeys = [...removePhotoKeys, ...addedPhotos.map(({ fileKey }) => fileKey)];
  const otherPhotos = task.photos.filter(({ fileKey }) => !replacedKeys.includes(fileKey));
  return { ...task, ...fields, ...derived, photos: [...otherPhotos, ...addedPhotos] };
}

function attachEntry(task: LocalTask, entry: QueueEntry): LocalTask {
  if (entry.state === 'sent') return task;
  return { ...task, unsentEntries: [...(task.unsentEntries ?? []), entry] };
}

/** Applies queue entries to `tasks`, and adds the tasks that only the entries contain. A rejected update changes no field. */
export function overlayTasks(
  tasks: readonly Task[],
  creations: readonly QueueEntry<Task>[],
  updates: readonly QueueEntry<TaskUpdate>[],
): LocalTask[] {
  const tasksById = new Map<string, LocalTask>(tasks.map((task) => [task.id, task]));
  for (const entry of creations) {
    const task = tasksById.get(entry.input.id) ?? entry.input;
    tasksById.set(task.id, attachEntry(task, entry));
  }
  for (const entry of updates) {
    const task = tasksById.get(entry.input.task.id) ?? entry.input.task;
    const updated = entry.state === 'rejected' ? task : applyUpdate(task, entry.input);
    tasksById.set(task.id, attachEntry(updated, entry));
  }
  return [...tasksById.values()];
}
