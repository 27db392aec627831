import type { NotificationKind } from '@toeboard/contracts';
import { describeStatusChange, formatDate, isStaff } from '@toeboard/shared';
import type { Grant } from '../access/grant';
import type { TaskRow } from '../database/schema';
import type { NotificationInput } from '../notification/notification.service';
import type { TaskViewer } from './task-viewers';

function buildNotification(
  task: TaskRow,
  kind: NotificationKind,
  recipients: readonly TaskViewer[],
  text: string,
): NotificationInput {
  const userIds = recipients.map(({ userId }) => userId);
  return { portalId: task.portalId, targetType: 'task', targetId: task.id, kind, userIds, text };
}

function buildAssigneeNotification(
  task: TaskRow,
  viewers: readonly TaskViewer[],
  summary: string,
): NotificationInput {
  const assignees = viewers.filter(({ isAssignee }) => isAssignee);
  const text = task.dueOn ? `${summary}, due ${formatDate(task.dueOn)}` : summary;
  return buildNotification(task, 'assignment', assignees, text);
}

export function buildAssignmentNotification(
  actor: Grant,
  task: TaskRow,
  viewers: readonly TaskViewer[],
): NotificationInput {
  const assignee = task.assigneeTeamId ? 'your team' : 'you';
  const summary = `${actor.displayName} assigned "${task.title}" to ${assignee}`;
  return buildAssigneeNotification(task, viewers, summary);
}

export function buildRepeatNotification(
  task: TaskRow,
  viewers: readonly TaskViewer[],
): NotificationInput {
  return buildAssigneeNotification(task, viewers, `"${task.title}" repeats`);
}

function isParticipant(task: TaskRow, { userId, isAssignee }: TaskViewer): boolean {
  return isAssignee || userId === task.createdBy;
}

export function buildVerifiedNotification(
  actor: Grant,
  task: TaskRow,
  viewers: readonly TaskViewer[],
): NotificationInput {
  const recipients = viewers.filter((viewer) => isParticipant(task, viewer));
  const text = `${actor.displayName} verified "${task.title}"`;
  return buildNotification(task, 'status', recipients, text);
}

/**
 * Addresses the creator and the assignees, and with `needsVerification` the managers too. Clients
 * and contacts are not told each other's names.
 */
export function buildStatusNotifications(
  actor: Grant,
  task: TaskRow,
  viewers: readonly TaskViewer[],
  { needsVerification }: { needsVerification: boolean },
): NotificationInput[] {
  const actorRole = actor.requirePortal(task.portalId).role;
  const description = describeStatusChange(task.status, `"${task.title}"`);
  const suffix = needsVerification ? ', ready to verify' : '';
  return viewers
    .filter(
      (viewer) => isParticipant(task, viewer) || (needsVerification && viewer.role === 'manager'),
    )
    .map((viewer) => {
      const canSeeActor = isStaff(actorRole) || isStaff(viewer.role) || viewer.role === actorRole;
      const text = `${canSeeActor ? actor.displayName : 'Someone'} ${description}${suffix}`;
      return buildNotification(task, 'status', [viewer], text);
    });
}
