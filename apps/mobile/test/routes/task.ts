import {
  createTaskSchema,
  taskQuerySchema,
  updateTaskSchema,
  type Portal,
  type PortalMember,
  type Task,
  type Team,
} from '@toeboard/contracts';
import { isTaskOpen } from '@toeboard/shared';
import { generateId } from '../factories';
import type { MemoryServer } from '../server/memory-server';
import { paginateRows, requireRow } from '../server/responses';

/** Serves tasks, and the teams and members to whom they can be assigned. */
export function addTaskRoutes(server: MemoryServer, portal: Portal) {
  const userId = String(server.me.id);
  const tasks: Task[] = [];
  const teams: Team[] = [];
  const members: PortalMember[] = [];

  /** Defaults to an open task that another user assigned to `server.me`. */
  function addTask(overrides: Partial<Task> = {}): Task {
    const task: Task = {
      id: generateId(),
      portalId: portal.id,
      title: 'Check spill kits',
      description: '',
      status: 'open',
      priority: 'normal',
      dueOn: null,
      repeat: null,
      assigneeUserId: userId,
      assigneeTeamId: null,
      assigneeName: server.me.displayName,
      isAssignedToMyTeam: false,
      subcontractorId: null,
      companyName: null,
      documentId: null,
      documentTitle: null,
      photos: [],
      createdBy: generateId(),
      creatorName: 'Project Manager',
      createdAt: new Date().toISOString(),
      completedAt: null,
      closedAt: null,
      correctiveAction: null,
      ...overrides,
    };
    tasks.push(task);
    return task;
  }

  function addMember(overrides: Partial<PortalMember>): PortalMember {
    const member: PortalMember = {
      portalId: portal.id,
      userId: generateId(),
      role: 'member',
      subcontractorId: null,
      companyName: null,
      displayName: 'Site Supervisor',
      email: null,
      isAdmin: false,
      ...overrides,
    };
    members.push(member);
    return member;
  }

  const findTask = (taskId: unknown) => requireRow(tasks.find(({ id }) => id === taskId));

  addMember({ userId, role: portal.role, displayName: server.me.displayName });
  server.addRoute('GET /portals/:id/members', ({ query }) => paginateRows(members, query));
  server.addRoute('GET /teams', ({ query }) => paginateRows(teams, query));
  server.addRoute('GET /tasks', ({ query }) => {
    const { state } = taskQuerySchema.parse(query);
    return paginateRows(
      tasks.filter((task) => !state || isTaskOpen(task) === (state === 'open')),
      query,
    );
  });
  server.addRoute('GET /tasks/:id', ({ params }) => findTask(params.id));
  server.addRoute('GET /tasks/:id/events', ({ query }) => paginateRows([], query));
  server.addRoute('POST /portals/:id/tasks', ({ body }) => addTask(createTaskSchema.parse(body)));
  server.addRoute('PATCH /tasks/:id', ({ params, body }) =>
    Object.assign(findTask(params.id), updateTaskSchema.parse(body)),
  );

  return { tasks, teams, addTask, addMember };
}
