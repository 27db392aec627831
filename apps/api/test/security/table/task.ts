import { createTask } from '../../support';
import type { Fixture } from '../fixture';
import { getRelativeDate } from '../fixture/factories';
import { MANAGERS, PORTAL_USERS, SIGNED_IN, STAFF, type Group } from '../support/people';
import { applyScope, repeatRow, targetId, type AccessRow } from './row';

/** The two ways to assign a task. A request may use only one of them. */
export const ASSIGNEE_FIELDS = ['assigneeUserId', 'assigneeTeamId'] as const;

/** Builds a task that references one record of each kind. */
export function buildTaskBody(fixture: Fixture, assigneeField: (typeof ASSIGNEE_FIELDS)[number]) {
  const assigneeIds = {
    assigneeUserId: fixture.users.member.id,
    assigneeTeamId: fixture.unmarkedTeam.id,
  };
  return {
    title: 'Check spill kits',
    dueOn: getRelativeDate(7),
    [assigneeField]: assigneeIds[assigneeField],
    subcontractorId: fixture.subcontractor.id,
    documentId: fixture.internalDocument.id,
    photoKeys: [fixture.company.hazardPhotoKey],
  };
}

function createContactTask({ users, portal, subcontractor }: Fixture) {
  return createTask(users.manager, portal, {
    assigneeUserId: users.contact.id,
    subcontractorId: subcontractor.id,
  });
}

function createLinkedTask({ users, portal, subcontractor }: Fixture) {
  return createTask(users.manager, portal, {
    assigneeUserId: users.member.id,
    subcontractorId: subcontractor.id,
  });
}

function createClientTask({ users, portal }: Fixture) {
  return createTask(users.manager, portal, { assigneeUserId: users.client.id });
}

/** The rows of the routes that are open to all who can see a task. */
function buildReaderRows(
  variant: string,
  allowed: Group,
  getTask: (fixture: Fixture) => { id: string },
): AccessRow[] {
  return [
    ...repeatRow(
      [
        'GET /tasks/:id',
        'GET /tasks/:id/events',
        'GET /tasks/:id/comments',
        'GET /tasks/:id/mentionable',
      ],
      {
        variant,
        allowed,
        buildRequest: targetId(getTask),
      },
    ),
    {
      route: 'POST /tasks/:id/comments',
      variant,
      allowed,
      buildRequest: (fixture) => ({
        params: { id: getTask(fixture).id },
        body: { body: 'Noted', mentions: [fixture.users.member.id] },
      }),
    },
  ];
}

const MODULE_ROWS = applyScope('tasks', [
  ...buildReaderRows("a team's", STAFF, ({ internalTask }) => internalTask),
  ...buildReaderRows("a client's", ['client', ...STAFF], ({ clientTask }) => clientTask),
  ...buildReaderRows("a company's", ['contact', ...STAFF], ({ company }) => company.task),
  ...repeatRow(['GET /tasks/:id', 'GET /tasks/:id/comments'], {
    variant: 'created by the removed manager',
    allowed: STAFF,
    buildRequest: targetId(({ formerManager }) => formerManager.task),
  }),
  {
    route: 'GET /tasks',
    variant: 'by company',
    allowed: PORTAL_USERS,
    buildRequest: ({ portal, otherSubcontractor }) => ({
      query: { portalId: portal.id, subcontractorId: otherSubcontractor.id },
    }),
  },
  {
    route: 'GET /files/:fileKey',
    variant: "a task's photo",
    allowed: ['contact', ...STAFF],
    buildRequest: ({ company }) => ({ params: { fileKey: company.taskPhotoKey } }),
  },
  ...ASSIGNEE_FIELDS.flatMap((assigneeField): AccessRow[] => [
    {
      route: 'POST /portals/:id/tasks',
      variant: assigneeField,
      allowed: STAFF,
      forbidden: PORTAL_USERS,
      buildRequest: (fixture) => ({
        params: { id: fixture.portal.id },
        body: buildTaskBody(fixture, assigneeField),
      }),
    },
    {
      route: 'PATCH /tasks/:id',
      variant: `a member's own, ${assigneeField}`,
      allowed: STAFF,
      async buildRequest(fixture) {
        const { id } = await createTask(fixture.users.member, fixture.portal);
        const { photoKeys, ...fields } = buildTaskBody(fixture, assigneeField);
        return {
          params: { id },
          body: { ...fields, addPhotoKeys: photoKeys, removePhotoKeys: photoKeys },
        };
      },
    },
  ]),
  {
    route: 'PATCH /tasks/:id',
    variant: 'status, assigned to a contact',
    allowed: ['contact', ...MANAGERS],
    forbidden: STAFF,
    buildRequest: targetId(createContactTask, { status: 'done' }),
  },
  {
    route: 'PATCH /tasks/:id',
    variant: 'title, assigned to a contact',
    allowed: MANAGERS,
    forbidden: ['contact', ...STAFF],
    buildRequest: targetId(createContactTask, { title: 'Renamed' }),
  },
  {
    route: 'PATCH /tasks/:id',
    variant: 'status, only linked to a company',
    allowed: STAFF,
    forbidden: ['contact'],
    buildRequest: targetId(createLinkedTask, { status: 'done' }),
  },
  {
    route: 'PATCH /tasks/:id',
    variant: 'status, assigned to a client',
    allowed: ['client', ...MANAGERS],
    forbidden: STAFF,
    buildRequest: targetId(createClientTask, { status: 'done' }),
  },
  {
    route: 'PATCH /comments/:id',
    allowed: ['contact'],
    forbidden: STAFF,
    buildRequest: ({ company, users }) => ({
      params: { id: company.comment.id },
      body: { body: 'Edited', mentions: [users.member.id] },
    }),
  },
  {
    route: 'PATCH /comments/:id',
    variant: 'by the removed manager',
    allowed: [],
    forbidden: STAFF,
    buildRequest: targetId(({ formerManager }) => formerManager.comment, { body: 'Edited' }),
  },
  {
    route: 'PATCH /comments/:id',
    variant: "the admin's",
    allowed: ['admin'],
    forbidden: STAFF,
    buildRequest: targetId(
      ({ users, internalTask }) =>
        users.admin.post(`/tasks/${internalTask.id}/comments`, { body: 'Noted' }),
      { body: 'Edited' },
    ),
  },
]);

export const TASK_ROWS: AccessRow[] = [...MODULE_ROWS, { route: 'GET /tasks', allowed: SIGNED_IN }];
