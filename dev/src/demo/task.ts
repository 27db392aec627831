import type { TestUser } from '@toeboard/api/testing';
import type { CreateTask, Document, Portal, Task, TaskStatus, Team } from '@toeboard/contracts';
import { backdateClock, getRelativeDate, type Demo } from './demo';

interface DemoTask extends CreateTask {
  portal: Portal;
  /** A later status change, and the comment that came with it. */
  progress?: { actor: TestUser; status: TaskStatus; comment?: string };
}

async function buildTasks({ users, portals, apex }: Demo): Promise<DemoTask[]> {
  const { admin, manager, member, advisor, client, contact } = users;
  const { harbor, depot, audit } = portals;
  const siteTeam = await admin.post<Team>('/teams', {
    name: 'Site A',
    memberIds: [member.id, advisor.id],
  });
  const committee = await admin.post<Team>('/teams', {
    name: 'Safety committee',
    memberIds: [admin.id, manager.id, advisor.id],
  });
  const [liftPlan] = await manager.listAll<Document>(
    `/portals/${harbor.id}/documents?q=Crane Lift Plan`,
  );

  return [
    {
      portal: harbor,
      title: 'Replace damaged sling',
      description:
        'The 3 t web sling in bay 4 has a cut across one edge. Quarantine it and record the replacement in the lifting register.',
      assigneeUserId: admin.id,
      dueOn: getRelativeDate(-3),
      priority: 'high',
    },
    {
      portal: depot,
      title: 'Close out noise survey',
      assigneeUserId: admin.id,
      dueOn: getRelativeDate(-1),
      progress: { actor: admin, status: 'blocked', comment: 'The meter is away for calibration.' },
    },
    {
      portal: harbor,
      title: 'Review crane lift plan',
      description: 'Check the radius and the exclusion zone before the girders arrive.',
      assigneeUserId: admin.id,
      dueOn: getRelativeDate(0),
      documentId: liftPlan?.id,
      progress: { actor: admin, status: 'in_progress' },
    },
    {
      portal: harbor,
      title: 'Brief the night crew',
      assigneeUserId: admin.id,
      dueOn: getRelativeDate(6),
      subcontractorId: apex.id,
    },
    {
      portal: harbor,
      title: 'Refit toeboards on the north stair tower',
      description:
        'Two boards are missing at level 3. Keep the walkway below closed until they are back.',
      assigneeUserId: contact.id,
      dueOn: getRelativeDate(1),
      priority: 'high',
      subcontractorId: apex.id,
      progress: {
        actor: contact,
        status: 'in_progress',
        comment: 'Boards are on the morning delivery.',
      },
    },
    {
      portal: harbor,
      title: 'Inspect and tag scaffolds',
      assigneeUserId: contact.id,
      dueOn: getRelativeDate(3),
      repeat: 'weekly',
      subcontractorId: apex.id,
    },
    {
      portal: depot,
      title: 'Check spill kits',
      assigneeTeamId: siteTeam.id,
      dueOn: getRelativeDate(-2),
      repeat: 'weekly',
      progress: { actor: member, status: 'done' },
    },
    {
      portal: harbor,
      title: 'Test quayside rescue equipment',
      assigneeTeamId: siteTeam.id,
      dueOn: getRelativeDate(0),
    },
    {
      portal: harbor,
      title: 'Move the pedestrian barrier at gate 2',
      assigneeUserId: member.id,
      dueOn: getRelativeDate(1),
    },
    {
      portal: harbor,
      title: 'Confirm the date of the evacuation drill',
      assigneeUserId: client.id,
      dueOn: getRelativeDate(9),
    },
    {
      portal: audit,
      title: 'Review near-miss trends',
      assigneeTeamId: committee.id,
      dueOn: getRelativeDate(12),
      repeat: 'monthly',
    },
    {
      portal: depot,
      title: 'Update the site induction slides',
      assigneeUserId: manager.id,
      priority: 'low',
    },
  ];
}

export async function seedTasks(demo: Demo): Promise<void> {
  const { server, users } = demo;
  backdateClock(server, { days: 90 });
  for (const [index, { portal, progress, ...fields }] of (await buildTasks(demo)).entries()) {
    backdateClock(server, { days: 8, hours: -index * 7 });
    const task = await users.manager.post<Task>(`/portals/${portal.id}/tasks`, fields);
    if (!progress) continue;

    const { actor, status, comment } = progress;
    backdateClock(server, { days: 2, minutes: -index * 47 });
    await actor.patch(`/tasks/${task.id}`, { status });
    if (comment) await actor.post(`/tasks/${task.id}/comments`, { body: comment });
  }
}
