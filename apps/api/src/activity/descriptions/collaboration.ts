import type { Channel, CorrectiveAction, Document, Task } from '@toeboard/contracts';
import { describeStatusChange, formatDate, joinDetails } from '@toeboard/shared';
import {
  describeEdit,
  formatValueChanges,
  hasChanged,
  type AuditedChange,
  type Description,
} from './description';

/** Besides the document's own fields, an entry can record a read request or a confirmation. */
type DocumentAuditFields = Document & {
  deletedAt: string | null;
  userIds: string[];
  confirmedVersion: number | null;
};

export function describeTask(
  change: AuditedChange<Task & CorrectiveAction & { assignee: string; photo: string }>,
): Description {
  const { label, before, after } = change;
  const subject = `the task “${label}”`;
  const dueDate = after?.dueOn && `Due ${formatDate(after.dueOn)}`;
  if (!before) return { text: `created ${subject}`, detail: dueDate };
  if (after?.verifiedAt) return { text: `verified ${subject}` };
  if (after?.reopenReason) return { text: `reopened ${subject}`, detail: after.reopenReason };
  if (after?.status && Object.keys(after).length === 1) {
    return { text: describeStatusChange(after.status, subject) };
  }
  return {
    ...describeEdit(change, subject, {
      title: 'title',
      description: 'description',
      assignee: 'assignee',
      dueOn: 'due date',
      priority: 'priority',
      repeat: 'repeat rule',
      subcontractorId: 'linked company',
      documentId: 'linked document',
      status: 'status',
      photo: 'photos',
    }),
    detail: joinDetails([formatValueChanges(change, ['title']), dueDate]),
  };
}

export function describeDocument(change: AuditedChange<DocumentAuditFields>): Description {
  const { label, before, after } = change;
  const subject = `the document “${label}”`;
  if (!before) return { text: `added ${subject}` };
  if (!after) {
    return { text: before.deletedAt ? `permanently deleted ${subject}` : `deleted ${subject}` };
  }
  if (before.deletedAt) return { text: `restored ${subject}` };
  if (after.confirmedVersion) {
    return { text: `confirmed reading version ${after.confirmedVersion} of ${subject}` };
  }
  if (after.userIds) return { text: `changed who must read ${subject}` };
  if (hasChanged(change, 'currentVersion')) {
    return { text: `uploaded version ${after.currentVersion} of ${subject}` };
  }
  return {
    ...describeEdit(change, subject, {
      title: 'title',
      folder: 'folder',
      tags: 'tags',
      audience: 'audience',
      subcontractorId: 'linked company',
    }),
    detail: formatValueChanges(change, ['title', 'folder']),
  };
}

export function describeComment({
  label,
  before,
  after,
}: AuditedChange<{ targetType: string }>): Description {
  const verb = before ? 'edited a comment' : 'commented';
  return { text: `${verb} on the ${after?.targetType} “${label}”` };
}

export function describeChannel(change: AuditedChange<Channel>): Description {
  const subject = `the channel #${change.label}`;
  if (!change.before) return { text: `created ${subject}` };
  if (!change.after) return { text: `deleted ${subject}` };
  return {
    ...describeEdit(change, subject, {
      name: 'name',
      isClientVisible: 'client access',
      isSubcontractorVisible: 'subcontractor access',
    }),
    detail: formatValueChanges(change, ['name']),
  };
}

/** Only a deletion is audited, and never with the message's text. */
export function describeMessage({ label }: AuditedChange): Description {
  return { text: `deleted a message in ${label}` };
}
