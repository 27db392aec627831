import { describe, expect, it } from 'vitest';
import {
  addCompanyWithContact,
  addMember,
  addQualification,
  addSubcontractor,
  createAdmin,
  createPortal,
  createProject,
  createQualificationType,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const depot = await createPortal(admin, { name: 'Depot' });
const depotManager = await addMember(server, admin, depot, { role: 'manager' });
const heights = await createQualificationType(admin);
const { subcontractor: apex, contact } = await addCompanyWithContact(server, manager, portal);
const listRoute = `/portals/${portal.id}/subcontractors`;

it('lists a suspended company before the cleared ones, across pages', async () => {
  const quay = await createPortal(admin, { name: 'Quay' });
  const cleared = await addSubcontractor(admin, quay, { companyName: 'Alder Trackworks' });
  const suspended = await addSubcontractor(admin, quay, { companyName: 'Redfern Haulage' });
  const missing = await addSubcontractor(admin, quay, { companyName: 'Westmere Drainage' });
  await addQualification(admin, cleared, heights);
  await addQualification(admin, suspended, heights);
  await admin.post(`/subcontractors/${suspended.id}/suspension`, { reason: 'Unsafe lift' });

  const rows = await admin.listAll(`/portals/${quay.id}/subcontractors?limit=1`);
  expect(rows).toMatchObject([{ id: missing.id }, { id: suspended.id }, { id: cleared.id }]);
});

describe('a known company', () => {
  it('is not linked by its name alone', async () => {
    const input = { companyName: '  APEX   scaffold ' };
    const response = await depotManager.request(
      'POST',
      `/portals/${depot.id}/subcontractors`,
      input,
    );
    expect(response.body).toMatchObject({ statusCode: 409, code: 'known_company' });
  });

  it('brings its details and records once it is confirmed', async () => {
    const companyName = 'Delta Cranes';
    const original = await addSubcontractor(manager, portal, { companyName, trade: 'Lifting' });
    await addQualification(manager, original, heights);
    const input = { companyName, companyId: original.companyId, trade: 'Other' };
    expect(await addSubcontractor(depotManager, depot, input)).toMatchObject({
      trade: 'Lifting',
      complianceStatus: 'compliant',
    });
  });

  it('is found from another portal only by its full name', async () => {
    const route = `/portals/${depot.id}/known-companies?q=`;
    expect(await depotManager.listAll(`${route}apex`)).toEqual([]);
    expect(await depotManager.listAll(`${route}apex scaffold`)).toMatchObject([
      { id: apex.companyId, subcontractorId: null },
    ]);
  });

  it('cannot be added to one portal twice', async () => {
    await expect(addSubcontractor(manager, portal, { companyId: apex.companyId })).rejects.toThrow(
      'already on this portal',
    );
  });

  it('cannot be confirmed from another organization', async () => {
    const otherAdmin = await createAdmin(server);
    const otherPortal = await createPortal(otherAdmin);
    await expect(
      addSubcontractor(otherAdmin, otherPortal, { companyId: apex.companyId }),
    ).rejects.toThrow('returned 403');
  });

  it("notifies its other portals' managers of a new contact e-mail", async () => {
    const companyName = 'Kestrel Electrical';
    const { id, companyId } = await addSubcontractor(manager, portal, { companyName });
    const onDepot = await addSubcontractor(admin, depot, { companyName, companyId });
    await manager.patch(`/subcontractors/${id}`, { contactEmail: 'office@kestrel.example' });
    expect(await depotManager.listAll('/notifications')).toMatchObject([
      { targetId: onDepot.id, text: expect.stringContaining('office@kestrel.example') },
    ]);
  });
});

describe('the list', async () => {
  const bridge = await createPortal(admin, { name: 'Bridge' });
  await addQualification(
    admin,
    await addSubcontractor(admin, bridge, { companyName: 'Alder' }),
    heights,
  );
  for (const companyName of ['Zinc 100%', 'béton Frères'])
    await addSubcontractor(admin, bridge, { companyName });

  it.each([
    ['limit=1', ['béton Frères', 'Zinc 100%', 'Alder']],
    ['q=FRERE', ['béton Frères']],
    ['q=%25', ['Zinc 100%']],
    ['status=compliant', ['Alder']],
    ['cleared=false', ['béton Frères', 'Zinc 100%']],
  ])('returns the matches of ?%s by status and then name', async (query, expectedNames) => {
    const items = await admin.listAll(`/portals/${bridge.id}/subcontractors?${query}`);
    expect(items.map(({ companyName }) => companyName)).toEqual(expectedNames);
  });

  it("agrees with the portal's counts", async () => {
    const { counts } = await admin.get(`/portals/${bridge.id}`);
    expect(counts).toMatchObject({ compliant: 1, expiring: 0, expired: 0, missing: 2, cleared: 1 });
  });
});

describe('custom values', async () => {
  const yard = await createPortal(admin, {
    customFields: [
      { key: 'crew', label: 'Crew size', kind: 'number', required: true, options: [] },
      { key: 'inducted', label: 'Inducted', kind: 'yes-no', required: true, options: [] },
    ],
  });
  const { id } = await addSubcontractor(admin, yard, {
    companyName: 'Granite Formwork',
    customValues: { crew: 0, inducted: false },
  });

  it('must be filled when required', async () => {
    const input = { companyName: 'Halden', customValues: { crew: 4 } };
    const { body } = await admin.request('POST', `/portals/${yard.id}/subcontractors`, input);
    expect(body.details).toEqual([
      { path: 'customValues.inducted', message: 'Inducted is required' },
    ]);
  });

  it('change only for the keys in a patch', async () => {
    const updated = await admin.patch(`/subcontractors/${id}`, { customValues: { crew: 6 } });
    expect(updated.customValues).toEqual({ crew: 6, inducted: false });
  });

  it.each([{ crew: 'six' }, { crew: null }, { unknown: 1 }])('reject %j', async (customValues) => {
    expect((await admin.request('PATCH', `/subcontractors/${id}`, { customValues })).status).toBe(
      400,
    );
  });
});

describe('roles', async () => {
  const rival = await addSubcontractor(manager, portal, {
    companyName: 'Rival Roofing',
    contactEmail: 'office@rival.example',
    phone: '020 7946 0958',
  });

  it('show a contact only their own company', async () => {
    expect(await contact.listAll(listRoute)).toMatchObject([{ id: apex.id }]);
    expect((await contact.request('GET', `/subcontractors/${rival.id}`)).status).toBe(404);
  });

  it('count only their own company for a contact', async () => {
    expect((await contact.get(`/portals/${portal.id}`)).counts).toMatchObject({
      missing: 1,
      compliant: 0,
    });
  });

  it('hide contact details and reasons from a client', async () => {
    await manager.post(`/subcontractors/${rival.id}/suspension`, { reason: 'Unsafe lift' });
    expect(await client.get(`/subcontractors/${rival.id}`)).toMatchObject({
      contactEmail: null,
      phone: null,
      suspension: { reason: null },
    });
  });

  it.each([
    ['contact', { phone: '020 7946 0101' }, 200],
    ['contact', { trade: 'Cleaning' }, 403],
    ['contact', { companyName: 'Apex' }, 403],
    ['member', { phone: '020 7946 0101' }, 403],
    ['client', { phone: '020 7946 0101' }, 403],
    ['manager', { companyName: 'rival roofing' }, 409],
  ] as const)('answer a %s who patches %j with %i', async (role, patch, expectedStatus) => {
    const user = { contact, member, client, manager }[role];
    expect((await user.request('PATCH', `/subcontractors/${apex.id}`, patch)).status).toBe(
      expectedStatus,
    );
  });
});

describe.each(['member', 'client', 'contact'] as const)('a %s', (role) => {
  const user = { member, client, contact }[role];
  const reason = 'Agreed on site';

  it.each([
    [
      'waive a requirement',
      `/subcontractors/${apex.id}/waivers`,
      { typeId: heights.id, until: '2099-01-01', reason },
    ],
    ['suspend a company', `/subcontractors/${apex.id}/suspension`, { reason }],
    ['add a company', listRoute, { companyName: 'Uninvited Ltd' }],
    ['add a type', '/qualification-types', { name: 'First aid', required: false }],
  ])('cannot %s', async (_, route, body) => {
    expect((await user.request('POST', route, body)).status).toBe(403);
  });
});

describe('removing a subcontractor', () => {
  it('frees the name of a company that has no records', async () => {
    const { id, companyId } = await addSubcontractor(manager, portal, { companyName: 'Typo Ltd' });
    await manager.delete(`/subcontractors/${id}`);
    const recreated = await addSubcontractor(manager, portal, { companyName: 'Typo Ltd' });
    expect(recreated.companyId).not.toBe(companyId);
  });

  it("retains the company's records", async () => {
    const companyName = 'Ironside Steel';
    const removed = await addSubcontractor(manager, portal, { companyName });
    await addQualification(manager, removed, heights);
    await manager.delete(`/subcontractors/${removed.id}`);
    const restored = await addSubcontractor(manager, portal, {
      companyName,
      companyId: removed.companyId,
    });
    expect(restored.complianceStatus).toBe('compliant');
  });

  it("restores the portal's counts", async () => {
    const { counts } = await manager.get(`/portals/${portal.id}`);
    const { id } = await addSubcontractor(manager, portal, { companyName: 'Wrong Portal Ltd' });
    await manager.delete(`/subcontractors/${id}`);
    expect((await manager.get(`/portals/${portal.id}`)).counts).toEqual(counts);
  });

  it('is refused while it has a contact', async () => {
    const { body } = await manager.request('DELETE', `/subcontractors/${apex.id}`);
    expect(body).toMatchObject({ statusCode: 409, code: 'in_use' });
  });
});
