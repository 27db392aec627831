import { describe, expect, it } from 'vitest';
import {
  addQualification,
  addSubcontractor,
  addWorker,
  createAdmin,
  createPortal,
  createQualificationType,
  generateEmail,
  requestRenewal,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();

/** Creates a portal with chasing on, and a company whose one record reaches its 30-day threshold on 29 January 2027. */
async function createScenario() {
  server.clock.setTime('2027-01-07T09:00:00Z');
  const admin = await createAdmin(server);
  const type = await createQualificationType(admin);
  const email = generateEmail('office');

  async function addChasedPortal() {
    const portal = await createPortal(admin, { modules: ['subcontractors'] });
    await admin.put(`/portals/${portal.id}/chasing`, { isEnabled: true });
    return portal;
  }

  /** Executes the daily run of `date`, and returns the reminders that it sends to `recipient`. */
  async function runOn(date: string, recipient = email) {
    const fromIndex = server.inbox.mails.length;
    server.clock.setTime(`${date}T06:00:30Z`);
    await server.runPeriodicJobs();
    return server.inbox.findMails(recipient, /^Renewal reminder/, fromIndex);
  }

  const portal = await addChasedPortal();
  const apex = await addSubcontractor(admin, portal, { contactEmail: email });
  await addQualification(admin, apex, type, { expiresOn: '2027-02-28' });
  return { admin, type, portal, apex, addChasedPortal, runOn };
}

describe('automatic chasing', () => {
  it('mails once at each threshold and a week after the lapse', async () => {
    const { runOn } = await createScenario();
    const mailedDays = [];
    for (const day of ['01-28', '01-29', '01-30', '02-21', '02-28', '03-01', '03-07']) {
      if ((await runOn(`2027-${day}`)).length > 0) mailedDays.push(day);
    }
    expect(mailedDays).toEqual(['01-29', '02-21', '02-28', '03-07']);
  });

  it('sends nothing once it is turned off', async () => {
    const { admin, portal, runOn } = await createScenario();
    await admin.put(`/portals/${portal.id}/chasing`, { isEnabled: false });
    expect(await runOn('2027-01-29')).toEqual([]);
  });

  it('sends nothing from an archived portal', async () => {
    const { admin, portal, runOn } = await createScenario();
    await admin.patch(`/portals/${portal.id}`, { archived: true });
    expect(await runOn('2027-01-29')).toEqual([]);
  });

  it('stops while a submission waits', async () => {
    const { admin, apex, type, runOn } = await createScenario();
    await addQualification(admin, apex, type, { state: 'pending' });
    expect(await runOn('2027-01-29')).toEqual([]);
  });

  it('mails a company on two portals once', async () => {
    const { admin, apex, addChasedPortal, runOn } = await createScenario();
    await addSubcontractor(admin, await addChasedPortal(), { companyId: apex.companyId });
    expect([...(await runOn('2027-01-29')), ...(await runOn('2027-01-30'))]).toHaveLength(1);
  });

  it("postpones another portal's reminder when the company was already mailed that day", async () => {
    const { admin, apex, addChasedPortal, runOn } = await createScenario();
    const depot = await addChasedPortal();
    await addSubcontractor(admin, depot, { companyId: apex.companyId });
    await createQualificationType(admin, { name: 'Yard permit', portalIds: [depot.id] });
    server.clock.setTime('2027-01-29T05:00:00Z');
    await requestRenewal(server, admin, apex);
    expect(await runOn('2027-01-29')).toEqual([]);
    expect(await runOn('2027-01-30')).toMatchObject([
      { text: expect.stringContaining('Yard permit') },
    ]);
  });

  it('mails a new contact address without waiting for the next threshold', async () => {
    const { admin, apex, runOn } = await createScenario();
    await runOn('2027-01-29');
    const contactEmail = generateEmail();
    await admin.patch(`/subcontractors/${apex.id}`, { contactEmail });
    expect(await runOn('2027-01-30', contactEmail)).toHaveLength(1);
  });

  it('stops chasing a missing item 60 days after its first reminder', async () => {
    const { admin, portal, runOn } = await createScenario();
    const contactEmail = generateEmail();
    await addSubcontractor(admin, portal, { companyName: 'Delta Cranes', contactEmail });
    await runOn('2027-01-08', contactEmail);
    expect(await runOn('2027-03-05', contactEmail)).toHaveLength(1);
    expect(await runOn('2027-03-12', contactEmail)).toEqual([]);
  });

  it("chases a worker's record", async () => {
    const { admin, apex, runOn } = await createScenario();
    const type = await createQualificationType(admin, { name: 'Induction', heldBy: 'worker' });
    const worker = await addWorker(admin, apex, { name: 'Lead Rigger' });
    await addQualification(admin, apex, type, { workerId: worker.id, expiresOn: '2027-01-15' });
    const [mail] = await runOn('2027-01-08');
    expect(mail.text).toContain('Induction for Lead Rigger – Expires on 15 Jan 2027');
  });
});
