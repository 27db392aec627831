import { addSubcontractor, buildUpload, createPortal, type TestUser } from '@toeboard/api/testing';
import type { Demo } from '@toeboard/dev';
import type { PathParams } from '../support/screens';

const REGISTER_CSV = `Company,Trade,E-mail,Liability insurance expiry
Apex Scaffold,Scaffolding,office@apexscaffold.example,30/09/2030
Marlow Piling,Piling,office@marlowpiling.example,14/03/2030
Norfield Glazing,Glazing,office at norfield,next spring
`;

/** Returns the id of the first record of the list at `route` that has each of `fields`. */
async function findId(user: TestUser, route: string, fields: object = {}): Promise<string> {
  const records = await user.listAll<{ id: string } & Record<string, unknown>>(route);
  const record = records.find((candidate) =>
    Object.entries(fields).every(([key, value]) => candidate[key] === value),
  );
  if (!record) throw new Error(`No record of ${route} has ${JSON.stringify(fields)}`);
  return record.id;
}

/** Returns the ids of the demo's fullest records, and starts an import. */
export async function createDemoParams(demo: Demo): Promise<PathParams> {
  const { server, portals, apex } = demo;
  const { admin, contact } = demo.users;
  const harborRoute = `/portals/${portals.harbor.id}`;
  const auditRoute = `/portals/${portals.audit.id}`;
  const channelId = await findId(admin, `${harborRoute}/channels`, { name: 'general' });
  const renewalMail = await server.inbox.waitForMail(contact.email, /^Renewal request/);
  const spreadsheet = await admin.post(
    `${harborRoute}/imports`,
    buildUpload({ name: 'register.csv', content: REGISTER_CSV }),
  );
  return {
    channelId,
    documentId: await findId(admin, `${harborRoute}/documents`, { title: 'Crane Lift Plan' }),
    hazardId: await findId(admin, `${auditRoute}/hazards`),
    importId: spreadsheet.id,
    inspectionId: await findId(admin, `${auditRoute}/inspections`),
    parentId: await findId(admin, `/channels/${channelId}/messages`, { replyCount: 2 }),
    portalId: portals.harbor.id,
    qualificationId: await findId(admin, '/review-queue'),
    subcontractorId: apex.id,
    taskId: await findId(admin, `/tasks?portalId=${portals.harbor.id}`, {
      subcontractorId: apex.id,
    }),
    token: renewalMail.link?.split('/').at(-1),
    workerId: await findId(admin, `/subcontractors/${apex.id}/workers`),
  };
}

/** Creates an empty portal, and a company without records on a second portal. */
export async function createEmptyParams(admin: TestUser): Promise<PathParams> {
  const portal = await createPortal(admin);
  const secondPortal = await createPortal(admin, { name: 'Eastgate Rail Depot' });
  const subcontractor = await addSubcontractor(admin, secondPortal);
  return {
    channelId: await findId(admin, `/portals/${portal.id}/channels`),
    portalId: portal.id,
    subcontractorId: subcontractor.id,
  };
}
