import type {
  CreateGateCheck,
  GateCheck,
  Matrix,
  ReviewItem,
  RosterResponse,
  Worker,
} from '@toeboard/contracts';
import { decideGateCheck, formatCardCode } from '@toeboard/shared';
import { randomUUID } from 'node:crypto';
import { assert, describe, expect, it, onTestFinished } from 'vitest';
import {
  addCompanyWithContact,
  addQualification,
  addSubcontractor,
  addWorker,
  ApiClient,
  buildSubmission,
  createPortal,
  createProject,
  createQualificationType,
  generateEmail,
  getLinkRoute,
  importFile,
  requestRenewal,
} from './support';
import { setUpServer } from './support/source-server';
import { connectSocket } from './support/test-socket';

const server = await setUpServer();
const { admin, portal, manager, member, client } = await createProject(server);
const { subcontractor: apex, contact } = await addCompanyWithContact(server, manager, portal);
const induction = await createQualificationType(admin, {
  name: 'Site induction',
  heldBy: 'worker',
});
const depot = await createPortal(admin, { name: 'Depot' });
const depotCompany = await addSubcontractor(admin, depot, { companyName: 'Alder Trackworks' });
const guests = { client, contact };
const rosterRoute = `/portals/${portal.id}/gate-roster`;
const logRoute = `/portals/${portal.id}/gate-checks`;

async function addInductedWorker(subcontractor = apex) {
  const worker = await addWorker(admin, subcontractor, { name: `Scaffolder ${randomUUID()}` });
  const record = await addQualification(admin, subcontractor, induction, { workerId: worker.id });
  return { worker, record, route: `/subcontractors/${subcontractor.id}/workers/${worker.id}` };
}

/** Fetches the roster and applies the gate rule, as a device does. Returns the outcome and its first reason. */
async function scanCard({ cardId }: Worker) {
  const { roster, generatedAt } = await member.get<RosterResponse>(rosterRoute);
  assert(roster && cardId);
  const { outcome, reasons } = decideGateCheck(
    { method: 'card', code: formatCardCode(cardId) },
    {
      roster,
      generatedAt,
      timeZone: 'UTC',
      now: Date.parse(generatedAt),
      hasClockRolledBack: false,
    },
  );
  return [outcome, reasons[0]];
}

function buildCheck(fields: Partial<CreateGateCheck> = {}): CreateGateCheck {
  return {
    workerId: null,
    method: 'card',
    outcome: 'not_cleared',
    reasons: ['This card is not known on this portal.'],
    checkedAt: '2026-01-07T07:00:00.000Z',
    rosterGeneratedAt: '2026-01-07T06:00:00.000Z',
    wasOffline: true,
    ...fields,
  };
}

describe('a check against the roster', () => {
  const CLEARED = ['cleared', 'Every required qualification is valid.'];

  it('clears a qualified worker', async () => {
    const { worker } = await addInductedWorker();
    expect(await scanCard(worker)).toEqual(CLEARED);
  });

  it('refuses a worker whose record was revoked', async () => {
    const { worker, record } = await addInductedWorker();
    await manager.patch(`/qualifications/${record.id}`, {
      state: 'revoked',
      reason: 'Wrong site.',
    });
    expect(await scanCard(worker)).toEqual([
      'not_cleared',
      'Site induction has no approved record.',
    ]);
  });

  it('refuses a withdrawn card', async () => {
    const { worker, route } = await addInductedWorker();
    await contact.delete(`${route}/card`);
    expect(await scanCard(worker)).toEqual(['not_cleared', 'This card was withdrawn.']);
  });

  it('accepts only the new card after a reissue', async () => {
    const { worker, route } = await addInductedWorker();
    const reissued = await contact.post<Worker>(`${route}/card`);
    expect(await scanCard(worker)).toEqual(['not_cleared', 'This card was withdrawn.']);
    expect(await scanCard(reissued)).toEqual(CLEARED);
  });

  it('refuses a removed worker', async () => {
    const { worker, route } = await addInductedWorker();
    await manager.delete(route);
    expect(await scanCard(worker)).toEqual([
      'not_cleared',
      'This worker was removed from Apex Scaffold.',
    ]);
  });

  it("refuses another portal's card", async () => {
    const { worker } = await addInductedWorker(depotCompany);
    expect(await scanCard(worker)).toEqual([
      'not_cleared',
      'This card is not known on this portal.',
    ]);
  });

  it('refuses a worker of a suspended company', async () => {
    const company = await addSubcontractor(manager, portal, { companyName: 'Delta Cranes' });
    const { worker } = await addInductedWorker(company);
    await manager.post(`/subcontractors/${company.id}/suspension`, { reason: 'Unsafe lift.' });
    expect(await scanCard(worker)).toEqual([
      'not_cleared',
      'Delta Cranes is suspended: Unsafe lift.',
    ]);
  });

  it('clears a chased worker once the record sent by link is approved', async () => {
    const company = await addSubcontractor(manager, portal, {
      companyName: 'Ironside Steel',
      contactEmail: generateEmail('office'),
    });
    const worker = await addWorker(manager, company, { name: 'Steel Erector' });
    const linkRoute = getLinkRoute(await requestRenewal(server, manager, company));
    const record = {
      typeId: induction.id,
      workerId: worker.id,
      issuedOn: '2020-01-01',
      expiresOn: '2099-12-31',
    };
    const submission = buildSubmission({ name: 'induction.txt', content: 'Inducted' }, [record]);
    await new ApiClient(server.url).post(`${linkRoute}/submissions`, submission);
    expect(await scanCard(worker)).toContain('not_cleared');

    const [item] = await manager.listAll<ReviewItem>('/review-queue');
    await manager.patch(`/qualifications/${item?.id}`, { state: 'approved' });
    expect(await scanCard(worker)).toEqual(CLEARED);
  });

  it('agrees with the training matrix on a qualified worker of an uninsured company', async () => {
    const { worker } = await addInductedWorker();
    const insurance = await createQualificationType(admin, { name: 'Insurance' });
    onTestFinished(() => admin.delete(`/qualification-types/${insurance.id}`));
    const { rows } = await manager.get<Matrix>(`/matrix?holder=worker&portalId=${portal.id}`);
    expect(rows.find(({ workerId }) => workerId === worker.id)).toMatchObject({
      status: 'compliant',
      cleared: false,
    });
    expect(await scanCard(worker)).toEqual([
      'not_cleared',
      'Apex Scaffold: Insurance has no approved record.',
    ]);
  });

  it('clears an imported worker', async () => {
    const content =
      'Company,Worker,Qualification,Expiry date\nOsprey Access,Rope Technician,Site induction,2099-01-01';
    await importFile(admin, portal, { name: 'crew.csv', content });
    const [company] = await member.listAll(`/portals/${portal.id}/subcontractors?q=Osprey`);
    const [worker] = await member.listAll(`/subcontractors/${company.id}/workers`);
    expect(await scanCard(worker)).toEqual(CLEARED);
  });
});

describe('the roster', () => {
  it('is omitted while its version is unchanged', async () => {
    const { version } = await member.get<RosterResponse>(rosterRoute);
    expect(await member.get(`${rosterRoute}?knownVersion=${version}`)).toMatchObject({
      version,
      roster: null,
    });
  });

  it('is sent again after a change', async () => {
    const { route } = await addInductedWorker();
    const { version } = await member.get<RosterResponse>(rosterRoute);
    await contact.delete(`${route}/card`);
    expect((await member.get(`${rosterRoute}?knownVersion=${version}`)).roster).not.toBeNull();
  });

  it('stays separate for concurrent requests to two portals', async () => {
    await addInductedWorker(depotCompany);
    const portalIds = [portal.id, depot.id, portal.id, depot.id, portal.id, depot.id];
    const responses = await Promise.all(
      portalIds.map((id) => admin.get<RosterResponse>(`/portals/${id}/gate-roster`)),
    );
    const hasDepotCompany = responses.map(({ roster }) =>
      roster?.companies.some(({ subcontractorId }) => subcontractorId === depotCompany.id),
    );
    expect(hasDepotCompany).toEqual(portalIds.map((id) => id === depot.id));
  });

  it('is invalidated on open devices when a card is withdrawn', async () => {
    const { route } = await addInductedWorker();
    const socket = await connectSocket(member, portal.id);
    await contact.delete(`${route}/card`);
    expect(await socket.waitForEvent('changed', { resource: 'worker' })).toEqual({
      resource: 'worker',
    });
  });
});

describe('access to the gate', () => {
  it.each(['client', 'contact'] as const)('is refused to a %s', async (role) => {
    const responses = await Promise.all([
      guests[role].request('GET', rosterRoute),
      guests[role].request('GET', logRoute),
      guests[role].request('POST', logRoute, buildCheck()),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 403]);
  });

  it("is refused to another portal's staff", async () => {
    expect((await manager.request('GET', `/portals/${depot.id}/gate-roster`)).status).toBe(404);
  });
});

describe('the gate log', () => {
  it('keeps the time and the name of a check as they were', async () => {
    const { worker, route } = await addInductedWorker();
    const check = buildCheck({ workerId: worker.id, outcome: 'cleared', reasons: [] });
    await member.post(logRoute, check);
    await contact.patch(route, { name: 'Renamed Scaffolder' });
    expect(await manager.listAll(`${logRoute}?q=${worker.name}`)).toMatchObject([
      {
        ...check,
        workerName: worker.name,
        companyName: 'Apex Scaffold',
        checkerName: member.displayName,
      },
    ]);
  });

  it('filters by outcome, newest first', async () => {
    const { worker } = await addInductedWorker();
    const times = ['2026-01-07T09:00:00.000Z', '2026-01-07T08:00:00.000Z'];
    await member.post(logRoute, buildCheck());
    for (const checkedAt of times) {
      await member.post(
        logRoute,
        buildCheck({ workerId: worker.id, outcome: 'cannot_confirm', checkedAt }),
      );
    }
    const checks = await member.listAll<GateCheck>(`${logRoute}?outcome=cannot_confirm&limit=1`);
    expect(checks.map(({ checkedAt }) => checkedAt)).toEqual(times);
  });

  it('dates a check no earlier than the roster that it used', async () => {
    const check = await member.post<GateCheck>(
      logRoute,
      buildCheck({ checkedAt: '2001-01-01T00:00:00Z' }),
    );
    expect(check.checkedAt).toBe(check.rosterGeneratedAt);
  });

  it('refuses a cleared unknown card', async () => {
    expect(
      (await member.request('POST', logRoute, buildCheck({ outcome: 'cleared' }))).status,
    ).toBe(400);
  });

  it("refuses another portal's worker", async () => {
    const { worker } = await addInductedWorker(depotCompany);
    expect(
      (await admin.request('POST', logRoute, buildCheck({ workerId: worker.id }))).status,
    ).toBe(403);
  });
});
