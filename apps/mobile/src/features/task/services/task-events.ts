import { taskStatusSchema, type TaskEvent } from '@toeboard/contracts';
import { describeStatusChange, formatDate } from '@toeboard/shared';

function describeDueDateChange({ oldValue, newValue }: TaskEvent): string {
  if (!newValue) return 'removed the due date';
  if (!oldValue) return `set the due date to ${formatDate(newValue)}`;
  return `moved the due date from ${formatDate(oldValue)} to ${formatDate(newValue)}`;
}

/** Returns the history sentence of `event`, without the actor's name. */
export function describeEvent(event: TaskEvent): string {
  const { field, oldValue, newValue, newLabel } = event;
  switch (field) {
    case 'status':
      return describeStatusChange(taskStatusSchema.parse(newValue), 'this task');
    case 'title':
      return `changed the title from "${oldValue}" to "${newValue}"`;
    case 'description':
      return newValue ? 'edited the description' : 'removed the description';
    case 'assignee':
      return `assigned this task to ${newLabel ?? 'someone else'}`;
    case 'dueOn':
      return describeDueDateChange(event);
    case 'priority':
      return `changed the priority from ${oldValue} to ${newValue}`;
    case 'repeat':
      return newValue ? `made this task repeat ${newValue}` : 'stopped this task repeating';
    case 'subcontractorId':
      return newValue ? `linked ${newLabel ?? 'a subcontractor'}` : 'unlinked the subcontractor';
    case 'documentId':
      return newValue ? `linked ${newLabel ?? 'a document'}` : 'unlinked the document';
    case 'photo':
      return newValue ? 'added a photo' : 'removed a photo';
    case 'reopenReason':
      return `gave the reason "${newValue}"`;
    case 'verifiedAt':
      return 'verified this action';
  }
}
