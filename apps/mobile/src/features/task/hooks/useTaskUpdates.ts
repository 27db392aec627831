import type { TaskStatus } from '@toeboard/contracts';
import { isTaskOpen } from '@toeboard/shared';
import { useEnqueueAttachments, type Attachment } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import { useToast } from '../../../shared/ui';
import type { LocalTask } from '../services/task-overlay';
import { updateTaskWrite, type TaskUpdate } from '../services/task-writes';

interface TaskUpdates {
  /** Throws if the device's storage is full. */
  enqueueUpdate(update: Omit<TaskUpdate, 'task'>): void;
  addPhotos(files: readonly Attachment[]): Promise<void>;
  /** Returns false, after showing the error, if the change could not be queued. */
  setStatus(status: TaskStatus): boolean;
}

export function useTaskUpdates({ unsentEntries: _, ...task }: LocalTask): TaskUpdates {
  const me = useMe();
  const enqueueAttachments = useEnqueueAttachments();
  const queue = useQueue();
  const toast = useToast();

  function enqueueUpdate(update: Omit<TaskUpdate, 'task'>): void {
    queue.enqueue(updateTaskWrite, { ...update, task });
  }

  async function addPhotos(files: readonly Attachment[]): Promise<void> {
    const storedFiles = await enqueueAttachments(files);
    const addedPhotos = storedFiles.map((file) => ({ ...file, addedBy: me.id }));
    enqueueUpdate({ patch: {}, addedPhotos });
  }

  function setStatus(status: TaskStatus): boolean {
    const closedAt = isTaskOpen({ status }) ? null : new Date().toISOString();
    const completedAt = status === 'done' ? closedAt : null;
    const correctiveAction = task.correctiveAction && {
      ...task.correctiveAction,
      completedBy: status === 'done' ? me.id : null,
    };
    try {
      enqueueUpdate({ patch: { status }, derived: { closedAt, completedAt, correctiveAction } });
      return true;
    } catch (error) {
      toast.error(error);
      return false;
    }
  }

  return { enqueueUpdate, addPhotos, setStatus };
}
