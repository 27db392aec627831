import type { TaskEvent, TaskEventField } from '@toeboard/contracts';
import type { UserChange } from '../change/change';
import { buildBulkInsert } from '../database/bulk-insert';
import { taskEvents, type TaskRow } from '../database/schema';

export type FieldChange = Pick<TaskEvent, 'field' | 'oldValue' | 'newValue'>;

interface TaskUpdate {
  task: Pick<TaskRow, 'id' | 'portalId' | 'title'>;
  fieldChanges: readonly FieldChange[];
}

type TrackedValues = Record<
  Exclude<TaskEventField, 'photo' | 'reopenReason' | 'verifiedAt'>,
  string | null
>;

/** Returns the values that the history and the audit log track, in the order of their events. */
export function getTrackedValues(task: TaskRow): TrackedValues {
  const {
    title,
    description,
    assigneeId,
    dueOn,
    priority,
    repeat,
    subcontractorId,
    documentId,
    status,
  } = task;
  return {
    title,
    description,
    assignee: assigneeId,
    dueOn,
    priority,
    repeat,
    subcontractorId,
    documentId,
    status,
  };
}

export function findFieldChanges(before: TaskRow, after: TaskRow): FieldChange[] {
  const oldValues = getTrackedValues(before);
  const newValues = getTrackedValues(after);
  return (Object.keys(oldValues) as (keyof TrackedValues)[])
    .map((field) => ({ field, oldValue: oldValues[field], newValue: newValues[field] }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

/** Writes one event per changed field and one audit entry per task. There must be at least one change. */
export async function recordTaskUpdates(
  change: UserChange,
  updates: readonly TaskUpdate[],
): Promise<void> {
  for (const { task, fieldChanges } of updates) {
    change.recordAudit({
      resource: 'task',
      resourceId: task.id,
      portalId: task.portalId,
      label: task.title,
      before: Object.fromEntries(fieldChanges.map(({ field, oldValue }) => [field, oldValue])),
      after: Object.fromEntries(fieldChanges.map(({ field, newValue }) => [field, newValue])),
    });
  }
  const attribution = { actorId: change.grant.userId, at: change.timestamp };
  const events = updates.flatMap(({ task, fieldChanges }) =>
    fieldChanges.map((fieldChange) => ({ ...fieldChange, ...attribution, taskId: task.id })),
  );
  await change.tx.execute(buildBulkInsert(taskEvents, events));
}
