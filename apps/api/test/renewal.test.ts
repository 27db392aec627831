import { API_PREFIX, type SubmittedRecord } from '@toeboard/contracts';
import { once } from 'node:events';
import { request as startRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  addQualification,
  addSubcontractor,
  addWorker,
  ApiClient,
  buildPdf,
  buildSubmission,
  buildUpload,
  createPortal,
  createProject,
  createQualificationType,
  generateEmail,
  getLinkRoute,
  requestRenewal,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const heights = await createQualificationType(admin);
const insurance = await createQualificationType(admin, { name: 'Liability insurance' });
const induction = await createQualificationType(admin, { name: 'Induction', heldBy: 'worker' });
const policy = await createQualificationType(admin, { name: 'Safety policy', required: false });
const visitor = new ApiClient(server.url);
const FILE = { name: 'certificate.pdf', content: await buildPdf('Certificate') };
const HEIGHTS_RECORD = { typeId: heights.id, issuedOn: '2020-01-01', expiresOn: '2099-12-31' };

/** Adds a company that has no records. */
async function addCompany(targetPortal = portal) {
  const email = generateEmail('office');
  const company = await addSubcontractor(admin, targetPortal, {
    companyName: `Company ${email.slice(7, 15)}`,
    contactEmail: email,
  });
  return { ...company, email, route: `/subcontractors/${company.id}` };
}

async function createLink(targetPortal = portal) {
  const company = await addCompany(targetPortal);
  return { company, link: getLinkRoute(await requestRenewal(server, admin, company)) };
}

function submitRecords(link: string, records: SubmittedRecord[] = [HEIGHTS_RECORD], key?: string) {
  const headers = key ? { 'idempotency-key': key } : undefined;
  return visitor.request('POST', `${link}/submissions`, buildSubmission(FILE, records), headers);
}

function listRecords(company: { route: string }) {
  return admin.listAll(`${company.route}/qualifications`);
}

async function rejectLatestRecord(company: { route: string }) {
  const [{ id }] = await listRecords(company);
  await manager.patch(`/qualifications/${id}`, { state: 'rejected', reason: 'Page 2 is missing' });
}

async function expectUnusableLink(link: string) {
  const response = await visitor.request('GET', link);
  expect(response.status).toBe(404);
  expect(response.body).toEqual((await visitor.request('GET', '/renewal-links/unknown')).body);
  expect((await submitRecords(link)).status).toBe(403);
}

/** Sends only the headers of an upload, and resolves to the status of the response. */
async function sendUploadHeaders(link: string): Promise<number> {
  const upload = startRequest(`${server.url}${API_PREFIX}${link}/submissions`, {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=x', 'content-length': 1_000_000 },
  });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  return response.statusCode;
}

describe('a renewal request', () => {
  it('mails one list of what is rejected, missing and expiring', async () => {
    server.clock.setTime('2027-01-07T09:00:00Z');
    const company = await addCompany();
    await addQualification(admin, company, heights, { expiresOn: '2027-01-17' });
    await addWorker(admin, company, { name: 'Lead Rigger' });
    await addQualification(member, company, insurance, { state: 'pending' });
    await rejectLatestRecord(company);

    const { text } = await requestRenewal(server, manager, company);
    expect(text.match(/^- .*/gm)).toEqual([
      '- Liability insurance – Rejected: Page 2 is missing',
      '- Induction for Lead Rigger – Nothing on file',
      '- Working at Heights – Expires on 17 Jan 2027',
    ]);
  });

  it("appears in the company's history", async () => {
    const { company } = await createLink();
    await server.waitForJobs();
    expect(await member.listAll(`${company.route}/renewal-requests`)).toMatchObject([
      {
        kind: 'manual',
        email: company.email,
        itemLabels: ['Liability insurance', 'Working at Heights'],
        senderName: admin.displayName,
        isSent: true,
        linkState: 'active',
      },
    ]);
  });

  it('is refused when everything is valid or in review', async () => {
    const company = await addCompany();
    await addQualification(admin, company, heights);
    await addQualification(member, company, insurance, { state: 'pending' });
    expect((await manager.request('POST', `${company.route}/renewal-requests`)).status).toBe(409);
  });

  it('is refused without a contact e-mail', async () => {
    const { id } = await addSubcontractor(admin, portal);
    const { body } = await manager.request('POST', `/subcontractors/${id}/renewal-requests`);
    expect(body.message).toBe('Add a contact e-mail for Apex Scaffold first.');
  });

  it('is refused after five in a day', async () => {
    const route = `${(await addCompany()).route}/renewal-requests`;
    const responses = await Promise.all(
      Array.from({ length: 6 }, () => manager.request('POST', route)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 201, 409]);
  });

  it.each([
    ['POST', 'renewal-requests', 'member', 403],
    ['DELETE', 'renewal-links', 'member', 403],
    ['GET', 'renewal-requests', 'client', 404],
    ['GET', 'renewal-items', 'client', 404],
  ] as const)('refuses %s %s to a %s', async (method, path, role, expectedStatus) => {
    const { route } = await addCompany();
    const response = await { member, client }[role].request(method, `${route}/${path}`);
    expect(response.status).toBe(expectedStatus);
  });
});

describe('a submission through a link', () => {
  it('creates pending records that share one file', async () => {
    const { company, link } = await createLink();
    await submitRecords(link, [HEIGHTS_RECORD, { ...HEIGHTS_RECORD, typeId: insurance.id }]);
    const [first, second] = await listRecords(company);
    expect(first).toMatchObject({ state: 'pending', evidence: { fileName: 'certificate.pdf' } });
    expect(second).toMatchObject({ state: 'pending', evidence: first.evidence });
  });

  it('cannot approve itself', async () => {
    const { company, link } = await createLink();
    await submitRecords(link, [{ ...HEIGHTS_RECORD, state: 'approved' }]);
    expect(await listRecords(company)).toMatchObject([{ state: 'pending' }]);
  });

  it("notifies the reviewers of a worker's record", async () => {
    const company = await addCompany();
    const worker = await addWorker(admin, company, { name: 'Lead Rigger' });
    const link = getLinkRoute(await requestRenewal(server, admin, company));
    await submitRecords(link, [{ ...HEIGHTS_RECORD, typeId: induction.id, workerId: worker.id }]);
    expect((await manager.get('/notifications')).items[0].text).toBe(
      `Induction for Lead Rigger (${company.companyName}) is waiting for review.`,
    );
  });

  it('has no second effect when it is repeated, even after a rejection', async () => {
    const { company, link } = await createLink();
    await submitRecords(link, [HEIGHTS_RECORD], 'first');
    await rejectLatestRecord(company);
    expect((await submitRecords(link, [HEIGHTS_RECORD], 'first')).status).toBe(204);
    expect(await listRecords(company)).toHaveLength(1);
  });

  it('is stored once when it is sent twice at once without a key', async () => {
    const { company, link } = await createLink();
    const responses = await Promise.all([submitRecords(link), submitRecords(link)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    expect(await listRecords(company)).toHaveLength(1);
  });

  it('stores nothing when one of its records is invalid', async () => {
    const { company, link } = await createLink();
    const { body } = await submitRecords(link, [
      HEIGHTS_RECORD,
      { typeId: insurance.id, issuedOn: '2020-01-01' },
    ]);
    expect(body.details).toEqual([
      { path: 'records.1.expiresOn', message: 'Enter the expiry date' },
    ]);
    expect(await listRecords(company)).toEqual([]);
  });

  it.each(['not JSON', '[]', JSON.stringify([HEIGHTS_RECORD, HEIGHTS_RECORD])])(
    'is refused for the malformed records field %#',
    async (records) => {
      const { link } = await createLink();
      const upload = buildUpload(FILE, { records });
      expect((await visitor.request('POST', `${link}/submissions`, upload)).status).toBe(400);
    },
  );

  it('is refused for a type that was not requested', async () => {
    const { link } = await createLink();
    expect((await submitRecords(link, [{ ...HEIGHTS_RECORD, typeId: policy.id }])).status).toBe(
      403,
    );
  });

  it("cannot reach another company's worker", async () => {
    const { link } = await createLink();
    const worker = await addWorker(admin, await addCompany(), { name: 'Lead Rigger' });
    const record = { ...HEIGHTS_RECORD, typeId: induction.id, workerId: worker.id };
    expect((await submitRecords(link, [record])).status).toBe(403);
  });

  it('ignores the ids of another company in its body', async () => {
    const { link } = await createLink();
    const other = await addCompany();
    await submitRecords(link, [
      { ...HEIGHTS_RECORD, subcontractorId: other.id, companyId: other.companyId },
    ]);
    expect(await listRecords(other)).toEqual([]);
  });
});

describe('a link', () => {
  it('shows only the names and those requested items that are still outstanding', async () => {
    const { company, link } = await createLink();
    await addQualification(admin, company, insurance);
    await addWorker(admin, company, { name: 'Added Later' });
    expect(await visitor.get(link)).toEqual({
      organizationName: 'Northline Builds',
      companyName: company.companyName,
      items: [expect.objectContaining({ typeName: 'Working at Heights', status: 'missing' })],
    });
  });

  it('gives nothing after 30 days', async () => {
    const { link } = await createLink();
    server.clock.advanceTime({ days: 30 });
    await expectUnusableLink(link);
  });

  it('gives nothing once it is revoked', async () => {
    const { company, link } = await createLink();
    await manager.delete(`${company.route}/renewal-links`);
    await expectUnusableLink(link);
  });

  it('gives nothing when its signature is altered', async () => {
    const { link } = await createLink();
    await expectUnusableLink(link.slice(0, -1) + (link.endsWith('0') ? '1' : '0'));
  });

  it("gives nothing when its id is replaced with that of another company's request", async () => {
    const [own, other] = await Promise.all([createLink(), createLink()]);
    await expectUnusableLink(`${other.link.split('_')[0]}_${own.link.split('_')[1]}`);
  });

  it('gives nothing after the contact e-mail changes, even if it changes back', async () => {
    const { company, link } = await createLink();
    await manager.patch(company.route, { contactEmail: generateEmail() });
    await manager.patch(company.route, { contactEmail: company.email });
    await expectUnusableLink(link);
  });

  it('still works after the phone number changes', async () => {
    const { company, link } = await createLink();
    await manager.patch(company.route, { phone: '+44 20 7946 0101' });
    expect((await visitor.request('GET', link)).status).toBe(200);
  });

  it('gives nothing after its portal is archived, even if it is restored', async () => {
    const depot = await createPortal(admin);
    const { link } = await createLink(depot);
    await admin.patch(`/portals/${depot.id}`, { archived: true });
    await admin.patch(`/portals/${depot.id}`, { archived: false });
    await expectUnusableLink(link);
  });

  it('gives nothing while the Subcontractors module is off', async () => {
    const depot = await createPortal(admin);
    const { link } = await createLink(depot);
    await admin.patch(`/portals/${depot.id}`, { modules: ['tasks'] });
    await expectUnusableLink(link);
  });

  it('gives nothing after the company leaves the portal', async () => {
    const { company, link } = await createLink();
    await manager.delete(company.route);
    await expectUnusableLink(link);
  });

  it('is checked before the upload is received', async () => {
    expect(await sendUploadHeaders('/renewal-links/unknown')).toBe(403);
  });

  it('is rate-limited before the upload is received', async () => {
    const { link } = await createLink();
    await Promise.all(
      Array.from({ length: 100 }, () => visitor.request('POST', `${link}/submissions`)),
    );
    expect(await sendUploadHeaders(link)).toBe(429);
  });
});

describe('a rejection', () => {
  it('is mailed with its reason and a link that accepts a new file', async () => {
    const { company, link } = await createLink();
    await submitRecords(link);
    await rejectLatestRecord(company);
    const mail = await server.inbox.waitForMail(company.email, /^Document rejected/);
    expect(mail.text).toContain(`${company.companyName} was rejected: Page 2 is missing`);
    expect((await submitRecords(getLinkRoute(mail))).status).toBe(204);
  });

  it('states its reason once', async () => {
    const company = await addCompany();
    await addQualification(member, company, insurance, { state: 'pending' });
    await rejectLatestRecord(company);
    const { text } = await server.inbox.waitForMail(company.email, /^Document rejected/);
    expect(text.match(/Page 2 is missing/g)).toHaveLength(1);
  });

  it('is mailed without a link when the company owes nothing', async () => {
    const company = await addCompany();
    await addQualification(admin, company, heights);
    await addQualification(admin, company, insurance);
    await addQualification(member, company, insurance, { state: 'pending' });
    await rejectLatestRecord(company);
    expect((await server.inbox.waitForMail(company.email, /rejected/)).link).toBeUndefined();
  });
});

describe("a contact's outstanding items", () => {
  async function addContact() {
    const company = await addCompany();
    const options = { role: 'subcontractor', subcontractorId: company.id } as const;
    return { company, contact: await addMember(server, admin, portal, options) };
  }

  it("list each of the company's items once across its portals", async () => {
    const { company, contact } = await addContact();
    const depot = await createPortal(admin);
    const onDepot = await addSubcontractor(admin, depot, { companyId: company.companyId });
    const invite = { role: 'subcontractor', subcontractorId: onDepot.id } as const;
    await addMember(server, admin, depot, { ...invite, email: contact.email });
    expect((await contact.get('/me/renewal-items')).items).toMatchObject([
      { typeName: 'Liability insurance' },
      { typeName: 'Working at Heights' },
    ]);
  });

  it('do not include those of another company', async () => {
    const { contact } = await addContact();
    const other = await addCompany();
    expect((await contact.request('GET', `${other.route}/renewal-items`)).status).toBe(404);
  });
});
