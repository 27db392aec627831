import type { Task } from '@toeboard/contracts';
import { useEnqueueAttachments } from '../../../shared/files';
import { useQueue } from '../../../shared/offline';
import { useMe } from '../../../shared/session';
import { toTaskFields, type TaskFormValues } from '../services/task-form';
import { useAssignees } from './useAssignees';
import { useDerivedFields } from './useDerivedFields';

/** Returns a function that enqueues a form's photos and builds the task that the server will return. */
export function useBuildTask(portalId: string): (values: TaskFormValues) => Promise<Task> {
  const me = useMe();
  const queue = useQueue();
  const assignees = useAssignees(portalId);
  const deriveFields = useDerivedFields(portalId);
  const enqueueAttachments = useEnqueueAttachments();

  return async (values) => {
    const fields = toTaskFields(values, assignees);
    const derived = await deriveFields(fields);
    const photos = await enqueueAttachments(values.photos);
    return {
      ...fields,
      id: queue.newId(),
      portalId,
      status: 'open',
      assigneeName: derived.assigneeName ?? null,
      isAssignedToMyTeam: derived.isAssignedToMyTeam ?? false,
      companyName: derived.companyName ?? null,
      documentTitle: derived.documentTitle ?? null,
      photos: photos.map((photo) => ({ ...photo, addedBy: me.id })),
      createdBy: me.id,
      creatorName: me.displayName,
      createdAt: new Date().toISOString(),
      completedAt: null,
      closedAt: null,
      correctiveAction: null,
    };
  };
}
