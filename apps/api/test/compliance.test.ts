import type { Subcontractor } from '@toeboard/contracts';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  addQualification,
  addSubcontractor,
  createAdmin,
  createPortal,
  createQualificationType,
  type TestUser,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();

/** Creates an organization on 7 January 2027, with one required type and one company without records. */
async function createScenario(timeZone = 'UTC') {
  server.clock.setTime('2027-01-07T09:00:00Z');
  const admin = await createAdmin(server, { timeZone });
  const portal = await createPortal(admin, { modules: ['subcontractors'] });
  const type = await createQualificationType(admin);
  const apex = await addSubcontractor(admin, portal, { trade: 'Scaffolding' });
  const route = `/subcontractors/${apex.id}`;
  return {
    admin,
    portal,
    type,
    apex,
    route,
    addRecord: (expiresOn: string, issuedOn = '2026-01-01') =>
      addQualification(admin, apex, type, { issuedOn, expiresOn }),
    getStatus: async () => (await admin.get<Subcontractor>(route)).complianceStatus,
  };
}

async function listWarnings(user: TestUser): Promise<string[]> {
  const notifications = await user.listAll('/notifications');
  return notifications.filter(({ kind }) => kind === 'expiry').map(({ text }) => text);
}

async function countWarningsAt(user: TestUser, time: string): Promise<number> {
  server.clock.setTime(time);
  await server.runPeriodicJobs();
  return (await listWarnings(user)).length;
}

describe('the stored status', () => {
  it("follows one approval on each of the company's portals", async () => {
    const { admin, apex, addRecord } = await createScenario();
    const onDepot = await addSubcontractor(admin, await createPortal(admin), {
      companyId: apex.companyId,
    });
    await addRecord('2028-01-01');
    expect((await admin.get(`/subcontractors/${onDepot.id}`)).complianceStatus).toBe('compliant');
  });

  it('follows a revocation', async () => {
    const { admin, addRecord, getStatus } = await createScenario();
    const { id } = await addRecord('2028-01-01');
    await admin.patch(`/qualifications/${id}`, { state: 'revoked', reason: 'Forged' });
    expect(await getStatus()).toBe('missing');
  });

  it('follows an earlier expiry date that a reviewer gives a record with no issue date', async () => {
    const { admin, apex, type, getStatus } = await createScenario();
    const { id } = await addQualification(admin, apex, type, {
      state: 'pending',
      issuedOn: '2027-01-07',
    });
    // As an import stores it: `starts_on` is the day of entry.
    await server.runQuery('UPDATE qualifications SET issued_on = null WHERE id = $1', [id]);
    await admin.patch(`/qualifications/${id}`, { state: 'approved', expiresOn: '2026-12-31' });
    expect(await getStatus()).toBe('expired');
  });

  it('follows a type that is narrowed to another portal', async () => {
    const { admin, type, getStatus } = await createScenario();
    const depot = await createPortal(admin);
    await admin.patch(`/qualification-types/${type.id}`, { portalIds: [depot.id] });
    expect(await getStatus()).toBe('compliant');
  });

  it('includes every one of several concurrent approvals', async () => {
    const { admin, apex, type, getStatus } = await createScenario();
    const otherTypes = await Promise.all(
      ['A', 'B', 'C'].map((name) => createQualificationType(admin, { name })),
    );
    await Promise.all(
      [type, ...otherTypes].map((requiredType) => addQualification(admin, apex, requiredType)),
    );
    expect(await getStatus()).toBe('compliant');
  });

  it.each([
    ['Pacific/Auckland', '2027-01-17T10:59:00Z'],
    ['America/Los_Angeles', '2027-01-18T07:59:00Z'],
  ])('expires at midnight in %s, before any daily run', async (timeZone, lastMinute) => {
    const { addRecord, getStatus } = await createScenario(timeZone);
    await addRecord('2027-01-17');
    server.clock.setTime(lastMinute);
    expect(await getStatus()).toBe('expiring');
    server.clock.advanceTime({ minutes: 1 });
    expect(await getStatus()).toBe('expired');
  });

  it('follows a zone change that moves the date backwards', async () => {
    const { admin, portal, addRecord, getStatus } = await createScenario();
    await addRecord('2027-01-06');
    await admin.patch(`/organizations/${portal.orgId}`, { timeZone: 'Pacific/Honolulu' });
    expect(await getStatus()).toBe('expiring');
  });

  it("moves the portal's counts with the date", async () => {
    const { admin, portal, addRecord } = await createScenario();
    await addRecord('2027-03-01');
    server.clock.setTime('2027-01-30T00:00:00Z');
    expect((await admin.get(`/portals/${portal.id}`)).counts).toMatchObject({
      compliant: 0,
      expiring: 1,
      expiringQualifications: 1,
      cleared: 1,
    });
  });
});

describe('types and trades', () => {
  async function createElectricalScenario() {
    const scenario = await createScenario();
    const electrical = await scenario.admin.post('/trades', { name: 'Electrical' });
    await scenario.admin.patch(`/qualification-types/${scenario.type.id}`, {
      tradeIds: [electrical.id],
    });
    return { ...scenario, electrical };
  }

  it("require every trade's types until the company's trade is listed", async () => {
    const { admin, getStatus } = await createElectricalScenario();
    expect(await getStatus()).toBe('missing');
    await admin.post('/trades', { name: 'scaffolding' });
    expect(await getStatus()).toBe('compliant');
  });

  it('apply when a company changes its trade', async () => {
    const { admin, route } = await createElectricalScenario();
    await admin.post('/trades', { name: 'Roofing' });
    const { complianceStatus } = await admin.patch(route, { trade: 'Roofing' });
    expect(complianceStatus).toBe('compliant');
  });

  it('rename the trade of its companies too', async () => {
    const { admin, route } = await createElectricalScenario();
    const { id } = await admin.post('/trades', { name: 'Scaffolding' });
    await admin.patch(`/trades/${id}`, { name: 'Access' });
    expect(await admin.get(route)).toMatchObject({
      trade: 'Access',
      complianceStatus: 'compliant',
    });
  });

  it('refuse to delete a trade that a type names', async () => {
    const { admin, electrical } = await createElectricalScenario();
    expect((await admin.request('DELETE', `/trades/${electrical.id}`)).status).toBe(409);
  });

  it('refuse to delete a type that has records', async () => {
    const { admin, type, addRecord } = await createScenario();
    await addRecord('2028-01-01');
    expect((await admin.request('DELETE', `/qualification-types/${type.id}`)).status).toBe(409);
  });

  it('refuse to make a type expire while an approved record has no expiry date', async () => {
    const { admin, apex } = await createScenario();
    const policy = await createQualificationType(admin, { name: 'Safety policy', expires: false });
    await addQualification(admin, apex, policy, { expiresOn: null });
    expect(
      (await admin.request('PATCH', `/qualification-types/${policy.id}`, { expires: true })).status,
    ).toBe(409);
  });

  it('do not reveal other portals to a guest', async () => {
    const { admin, portal, type } = await createScenario();
    const depot = await createPortal(admin);
    await admin.patch(`/qualification-types/${type.id}`, { portalIds: [portal.id, depot.id] });
    const client = await addMember(server, admin, portal, { role: 'client' });
    expect(await client.listAll('/qualification-types')).toMatchObject([
      { portalIds: [portal.id] },
    ]);
  });
});

describe('clearance', () => {
  const waiver = { until: '2027-01-10', reason: 'Course is booked' };

  it('holds through the last day of a waiver, and leaves the status unchanged', async () => {
    const { admin, type, route } = await createScenario();
    await admin.post(`${route}/waivers`, { ...waiver, typeId: type.id });
    server.clock.setTime('2027-01-10T23:59:00Z');
    expect(await admin.get(route)).toMatchObject({ complianceStatus: 'missing', cleared: true });
    server.clock.advanceTime({ minutes: 1 });
    expect((await admin.get(route)).cleared).toBe(false);
  });

  it('rejects a waiver that ends in the past', async () => {
    const { admin, type, route } = await createScenario();
    const { body } = await admin.request('POST', `${route}/waivers`, {
      ...waiver,
      typeId: type.id,
      until: '2027-01-06',
    });
    expect(body.details).toMatchObject([{ path: 'until' }]);
  });

  it('is withdrawn for the duration of a suspension', async () => {
    const { admin, route, addRecord } = await createScenario();
    await addRecord('2028-01-01');
    expect(await admin.post(`${route}/suspension`, { reason: 'Unsafe lift' })).toMatchObject({
      complianceStatus: 'compliant',
      cleared: false,
    });
    expect((await admin.delete(`${route}/suspension`)).cleared).toBe(true);
  });

  it('is audited with the values before and after', async () => {
    const { admin, apex, type, route } = await createScenario();
    await admin.post(`${route}/waivers`, { ...waiver, typeId: type.id });
    await admin.delete(`${route}/waivers/${type.id}`);
    await admin.post(`${route}/suspension`, { reason: 'Unsafe lift' });
    const entries = await server.runQuery(
      'SELECT * FROM audit_entries WHERE resource_id = $1 ORDER BY id',
      [apex.id],
    );
    expect(entries).toMatchObject([
      { resource: 'subcontractor', before: null, after: { companyId: apex.companyId } },
      { resource: 'waiver', before: null, after: waiver },
      { resource: 'waiver', before: waiver, after: null },
      { before: { suspension: null }, after: { suspension: { reason: 'Unsafe lift' } } },
    ]);
  });
});

describe('expiry warnings', () => {
  it('are raised once for each company of a run that has several batches', async () => {
    const { admin, portal, type } = await createScenario();
    await server.runQuery(
      `with new_companies as (
        insert into companies (org_id, name, name_key, search_name)
        select $1, number, number, number from generate_series(1, 260) as number returning *
      ), new_subcontractors as (
        insert into subcontractors (org_id, portal_id, company_id, sort_name, updated_at)
        select org_id, $2, id, name, now() from new_companies
      )
      insert into qualifications
        (org_id, company_id, source_portal_id, type_id, starts_on, expires_on, state, created_at)
      select org_id, id, $2, $3, '2026-01-01', '2027-02-07', 'approved', '2026-01-01' from new_companies`,
      [portal.orgId, portal.id, type.id],
    );
    expect(await countWarningsAt(admin, '2027-01-08T06:00:00Z')).toBe(260);
    expect(await countWarningsAt(admin, '2027-01-09T06:00:00Z')).toBe(260);
  });

  it('go on approval to the approver and the contact, but not to a member', async () => {
    const { admin, portal, apex, addRecord } = await createScenario();
    const member = await addMember(server, admin, portal, { role: 'member' });
    const contact = await addMember(server, admin, portal, {
      role: 'subcontractor',
      subcontractorId: apex.id,
    });
    await addRecord('2027-01-17');
    const expected = [
      '30-day warning: Working at Heights for Apex Scaffold expires on 17 Jan 2027.',
    ];
    expect(await Promise.all([admin, contact, member].map(listWarnings))).toEqual([
      expected,
      expected,
      [],
    ]);
  });

  it('are raised once at 30 days, at 7 days and on the expiry day', async () => {
    const { admin, addRecord } = await createScenario();
    await addRecord('2027-03-01');
    const counts = [];
    for (const date of ['01-29', '01-30', '01-31', '02-22', '02-22', '03-01', '03-02']) {
      counts.push(await countWarningsAt(admin, `2027-${date}T06:00:00Z`));
    }
    expect(counts).toEqual([0, 1, 1, 2, 2, 3, 3]);
  });

  it('name their threshold', async () => {
    const { admin, addRecord } = await createScenario();
    await addRecord('2027-01-17');
    await countWarningsAt(admin, '2027-01-10T06:00:00Z');
    await countWarningsAt(admin, '2027-01-17T06:00:00Z');
    const prefixes = (await listWarnings(admin)).map((text) => text.split(':')[0]);
    expect(prefixes.sort()).toEqual(['30-day warning', '7-day warning', 'Final warning']);
  });

  it.each([
    ['Pacific/Auckland', '2027-03-01', '2027-01-29T16:59:00Z', '2027-01-29T17:00:00Z'],
    // The clocks change during the night before these two runs.
    ['Pacific/Auckland', '2027-05-04', '2027-04-03T17:59:00Z', '2027-04-03T18:00:00Z'],
    ['America/Los_Angeles', '2027-04-13', '2027-03-14T12:59:00Z', '2027-03-14T13:00:00Z'],
  ])(
    'wait for 06:00 in %s for a record that expires on %s',
    async (timeZone, expiresOn, minuteBefore, runTime) => {
      const { admin, addRecord } = await createScenario(timeZone);
      await addRecord(expiresOn);
      expect(await countWarningsAt(admin, minuteBefore)).toBe(0);
      expect(await countWarningsAt(admin, runTime)).toBe(1);
    },
  );

  it('cover only the most urgent threshold after missed runs', async () => {
    const { admin, addRecord } = await createScenario();
    await addRecord('2027-03-01');
    server.clock.setTime('2027-03-04T15:00:00Z');
    await server.runPeriodicJobs();
    expect(await listWarnings(admin)).toEqual([
      'Working at Heights for Apex Scaffold expired on 01 Mar 2027.',
    ]);
  });

  it.each([
    ['2027-03-02', 0],
    ['2027-03-03', 1],
  ])(
    'for a record through 1 March, renewed from %s, number %i',
    async (renewedOn, expectedCount) => {
      const { admin, addRecord } = await createScenario();
      await addRecord('2027-03-01');
      await addRecord('2028-03-01', renewedOn);
      expect(await countWarningsAt(admin, '2027-02-25T06:00:00Z')).toBe(expectedCount);
    },
  );

  it('resume when the renewal is revoked', async () => {
    const { admin, addRecord } = await createScenario();
    const renewal = await addRecord('2028-01-17', '2027-01-18');
    await addRecord('2027-01-17');
    await admin.patch(`/qualifications/${renewal.id}`, { state: 'revoked', reason: 'Forged' });
    expect(await countWarningsAt(admin, '2027-01-08T06:00:00Z')).toBe(1);
  });

  it.each([
    ['2026-01-17', '2027-01-17', 1],
    ['2028-01-17', '2026-01-17', 0],
  ])(
    'for an expiry date corrected from %s to %s number %i',
    async (typedDate, expiresOn, expectedCount) => {
      const { admin, apex, type } = await createScenario();
      const { id } = await addQualification(admin, apex, type, {
        state: 'pending',
        expiresOn: typedDate,
      });
      await admin.patch(`/qualifications/${id}`, { state: 'approved', expiresOn });
      expect(await listWarnings(admin)).toHaveLength(expectedCount);
    },
  );

  it("reach a manager of two of the company's portals once", async () => {
    const { admin, portal, apex, addRecord } = await createScenario();
    const depot = await createPortal(admin);
    await addSubcontractor(admin, depot, { companyId: apex.companyId });
    const manager = await addMember(server, admin, portal, { role: 'manager' });
    await admin.post(`/portals/${depot.id}/invites`, { email: manager.email, role: 'manager' });
    await addRecord('2027-01-17');
    expect(await listWarnings(manager)).toHaveLength(1);
  });

  it('are not repeated once they have been read and purged', async () => {
    const { admin, addRecord } = await createScenario();
    await addRecord('2027-01-07');
    await admin.post('/notifications/read-all');
    await countWarningsAt(admin, '2027-06-01T06:00:00Z');
    expect(await countWarningsAt(admin, '2027-06-02T06:00:00Z')).toBe(0);
  });

  it('skip a record that was entered after it expired', async () => {
    const { admin, addRecord } = await createScenario();
    await addRecord('2027-01-06');
    expect(await countWarningsAt(admin, '2027-01-08T06:00:00Z')).toBe(0);
  });
});
