import {
  addQualification,
  addSubcontractor,
  addWorker,
  buildUpload,
  createAdmin,
  createInspection,
  createPortal,
  createQualificationType,
  createTemplate,
  requestRenewal,
  uploadDocument,
  type TestServer,
} from '@toeboard/api/testing';
import type { Channel } from '@toeboard/contracts';
import { addDays, dateIn } from '@toeboard/shared';
import type { PathParams } from './screens';

/** Ends every name. Its first word is wider than a 320 px row, and the rest must wrap. */
const NAME_SUFFIX = 'Hochseehafenerweiterungsarbeitsgemeinschaft North and South';

function buildLongName(prefix: string): string {
  return `${prefix} ${NAME_SUFFIX}`;
}

/** Creates an organization with a long-named record of each kind that a screen shows. */
export async function createScreenRecords(server: TestServer) {
  const admin = await createAdmin(server, {
    displayName: buildLongName('Admin'),
    organizationName: buildLongName('Organization'),
  });
  const portal = await createPortal(admin, { name: buildLongName('Portal') });
  const portalRoute = `/portals/${portal.id}`;
  const nextWeek = addDays(dateIn('UTC', server.clock.now()), 7);

  const type = await createQualificationType(admin, { name: buildLongName('Type') });
  const subcontractor = await addSubcontractor(admin, portal, {
    companyName: buildLongName('Company'),
    trade: 'Scaffolding',
    contactEmail: 'health.safety.and.environment@hochseehafenerweiterung.example',
  });
  const worker = await addWorker(admin, subcontractor, { name: buildLongName('Worker') });
  await addQualification(admin, subcontractor, type, { expiresOn: nextWeek });
  const renewalMail = await requestRenewal(server, admin, subcontractor);
  const optionalType = await createQualificationType(admin, {
    name: buildLongName('Optional'),
    required: false,
  });
  const submission = await addQualification(admin, subcontractor, optionalType, {
    state: 'pending',
  });

  const document = await uploadDocument(admin, portal, { title: buildLongName('Document') });
  await admin.post('/teams', { name: buildLongName('Team'), memberIds: [admin.id] });
  const task = await admin.post(`${portalRoute}/tasks`, {
    title: buildLongName('Task'),
    assigneeUserId: admin.id,
    subcontractorId: subcontractor.id,
    dueOn: nextWeek,
  });
  const channel = await admin.post<Channel>(`${portalRoute}/channels`, {
    name: 'north-and-south-quay-lifting-operations',
  });
  const message = await admin.post(`/channels/${channel.id}/messages`, {
    body: buildLongName('Message'),
  });
  const spreadsheet = await admin.post(
    `${portalRoute}/imports`,
    buildUpload({ name: 'register.csv', content: `Company\n${buildLongName('Imported')}\n` }),
  );

  const template = await createTemplate(admin, 2, buildLongName('Checklist'));
  const inspection = await createInspection(admin, portal, template, [
    'pass',
    { value: 'fail', note: buildLongName('Finding') },
  ]);
  const hazard = await admin.post(`${portalRoute}/hazards`, {
    kind: 'hazard',
    description: buildLongName('Hazard'),
  });

  const pathParams: PathParams = {
    channelId: channel.id,
    documentId: document.id,
    hazardId: hazard.id,
    importId: spreadsheet.id,
    inspectionId: inspection.id,
    parentId: message.id,
    portalId: portal.id,
    qualificationId: submission.id,
    subcontractorId: subcontractor.id,
    taskId: task.id,
    token: renewalMail.link?.split('/').at(-1),
    workerId: worker.id,
  };
  return { admin, pathParams };
}
