import { buildInspectionBody, createInspection, uploadPhoto } from '../../support';
import type { Fixture } from '../fixture';
import { createAction, reportHazard } from '../fixture/factories';
import { MANAGERS, PORTAL_USERS, STAFF, type Group } from '../support/people';
import { applyScope, repeatRow, targetId, targetPortal, type AccessRow } from './row';
import { ASSIGNEE_FIELDS, buildTaskBody } from './task';

const READERS: Group = ['contact', ...STAFF];

function createHazard({ users, portal }: Fixture) {
  return reportHazard(users.contact, portal);
}

async function createCompletedAction({ users, company, subcontractor }: Fixture) {
  const { manager, contact } = users;
  const { id } = await createAction(manager, company.inspection, {
    assigneeUserId: contact.id,
    subcontractorId: subcontractor.id,
  });
  return contact.patch(`/tasks/${id}`, {
    status: 'done',
    addPhotoKeys: [await uploadPhoto(contact)],
  });
}

const MODULE_ROWS = applyScope('inspections', [
  ...repeatRow(['GET /portals/:id/inspections', 'GET /portals/:id/inspection-trends'], {
    allowed: PORTAL_USERS,
    buildRequest: targetPortal,
  }),
  {
    route: 'GET /portals/:id/inspections',
    variant: 'by company',
    allowed: PORTAL_USERS,
    buildRequest: ({ portal, otherSubcontractor }) => ({
      params: { id: portal.id },
      query: { subcontractorId: otherSubcontractor.id },
    }),
  },
  ...repeatRow(['GET /inspections/:id', 'GET /inspections/:id/report'], {
    allowed: READERS,
    buildRequest: targetId(({ company }) => company.inspection),
  }),
  {
    route: 'GET /inspections/:id',
    variant: "another company's",
    allowed: ['otherContact', ...STAFF],
    buildRequest: targetId(({ otherCompany }) => otherCompany.inspection),
  },
  {
    route: 'GET /files/:fileKey',
    variant: "an inspection's photo",
    allowed: READERS,
    buildRequest: ({ company }) => ({ params: { fileKey: company.inspectionPhotoKey } }),
  },
  {
    route: 'POST /portals/:id/inspections',
    allowed: STAFF,
    forbidden: PORTAL_USERS,
    buildRequest: ({ portal, template, subcontractor, company }) => ({
      params: { id: portal.id },
      body: buildInspectionBody(
        template,
        [{ value: 'pass', photoKeys: [company.hazardPhotoKey] }],
        { subcontractorId: subcontractor.id },
      ),
    }),
  },
  {
    route: 'POST /inspections/:id/report',
    allowed: STAFF,
    forbidden: READERS,
    buildRequest: targetId(
      ({ users, portal, template, subcontractor }) =>
        createInspection(users.member, portal, template, ['pass'], {
          subcontractorId: subcontractor.id,
        }),
      { audience: 'internal' },
    ),
  },
  ...ASSIGNEE_FIELDS.map((assigneeField): AccessRow => ({
    route: 'POST /inspections/:id/actions',
    variant: assigneeField,
    allowed: STAFF,
    forbidden: READERS,
    buildRequest: (fixture) => ({
      params: { id: fixture.company.inspection.id },
      body: { ...buildTaskBody(fixture, assigneeField), itemKey: 'item-1' },
    }),
  })),
  {
    route: 'POST /tasks/:id/verify',
    scope: 'tasks',
    allowed: MANAGERS,
    forbidden: READERS,
    buildRequest: targetId(createCompletedAction, {}),
  },
]);

const HAZARD_ROWS = applyScope('portal', [
  ...repeatRow(['GET /portals/:id/hazards', 'GET /portals/:id/corrective-actions'], {
    allowed: PORTAL_USERS,
    buildRequest: targetPortal,
  }),
  {
    route: 'GET /portals/:id/corrective-actions',
    variant: 'by inspection',
    allowed: PORTAL_USERS,
    buildRequest: ({ portal, company }) => ({
      params: { id: portal.id },
      query: { inspectionId: company.inspection.id },
    }),
  },
  {
    route: 'GET /portals/:id/corrective-actions',
    variant: 'by hazard',
    allowed: PORTAL_USERS,
    buildRequest: ({ portal, company }) => ({
      params: { id: portal.id },
      query: { hazardId: company.hazard.id },
    }),
  },
  {
    route: 'GET /hazards/:id',
    allowed: READERS,
    buildRequest: targetId(({ company }) => company.hazard),
  },
  {
    route: 'GET /files/:fileKey',
    variant: "a hazard's photo",
    allowed: ['otherContact', ...STAFF],
    buildRequest: ({ otherCompany }) => ({ params: { fileKey: otherCompany.hazardPhotoKey } }),
  },
  {
    route: 'POST /portals/:id/hazards',
    allowed: PORTAL_USERS,
    buildRequest: targetId(({ portal }) => portal, { kind: 'hazard', description: 'Open trench' }),
  },
  {
    route: 'POST /portals/:id/hazards',
    variant: "with a company's photo",
    allowed: READERS,
    buildRequest: ({ portal, company }) => ({
      params: { id: portal.id },
      body: { kind: 'hazard', description: 'Open trench', photoKey: company.hazardPhotoKey },
    }),
  },
  {
    route: 'POST /hazards/:id/close',
    allowed: MANAGERS,
    forbidden: READERS,
    buildRequest: targetId(createHazard, { closingNote: 'Cleaned up' }),
  },
  ...ASSIGNEE_FIELDS.map((assigneeField): AccessRow => ({
    route: 'POST /hazards/:id/actions',
    variant: assigneeField,
    allowed: MANAGERS,
    forbidden: READERS,
    buildRequest: async (fixture) => ({
      params: { id: (await createHazard(fixture)).id },
      body: buildTaskBody(fixture, assigneeField),
    }),
  })),
]);

export const INSPECTION_ROWS: AccessRow[] = [...MODULE_ROWS, ...HAZARD_ROWS];
