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

/** Addresses the creator and the assignees. Clients and contacts are not told each other's names. */
export function buildStatusNotifications(
  actor: Grant,
  task: TaskRow,
  viewers: readonly TaskViewer[],
): NotificationInput[] {
  const actorRole = actor.requirePortal(task.portalId).role;
  const description = describeStatusChange(task.status, `"${task.title}"`);
  return viewers
    .filter(({ userId, isAssignee }) => isAssignee || userId === task.createdBy)
    .map((viewer) => {
      const canSeeActor = isStaff(actorRole) || isStaff(viewer.role) || viewer.role === actorRole;
      const text = `${canSeeActor ? actor.displayName : 'Someone'} ${description}`;
      return buildNotification(task, 'status', [viewer], text);
    });
}
