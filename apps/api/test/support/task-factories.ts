import type {
  CreateTask,
  Notification,
  Portal,
  Task,
  TaskDetail,
  TaskEvent,
  Team,
} from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './factories';

/** Creates a task that is assigned to `creator`, unless `fields` names an assignee. */
export function createTask(
  creator: TestUser,
  portal: Portal,
  fields: Partial<CreateTask> = {},
): Promise<TaskDetail> {
  return creator.post(`/portals/${portal.id}/tasks`, {
    title: 'Check spill kits',
    assigneeUserId: fields.assigneeTeamId ? null : creator.id,
    ...fields,
  });
}

export function createTeam(
  admin: TestUser,
  members: TestUser[],
  name: string = randomUUID(),
): Promise<Team> {
  return admin.post('/teams', { name, memberIds: members.map(({ id }) => id) });
}

export function listTaskEvents(user: TestUser, task: Task): Promise<TaskEvent[]> {
  return user.listAll(`/tasks/${task.id}/events`);
}

export async function listTaskTitles(user: TestUser, query = ''): Promise<string[]> {
  return (await user.listAll<Task>(`/tasks?limit=2&${query}`)).map(({ title }) => title);
}

export async function listTaskNotificationTexts(
  user: TestUser,
  task: Task,
  kind: Notification['kind'],
): Promise<string[]> {
  const notifications = await user.listAll<Notification>('/notifications');
  return notifications
    .filter((notification) => notification.targetId === task.id && notification.kind === kind)
    .map(({ text }) => text);
}
