import { addDays, dateIn } from '@toeboard/shared';
import { describe, expect, it } from 'vitest';
import {
  addQualification,
  addSubcontractor,
  addWorker,
  createPortal,
  createProject,
  createQualificationType,
} from './support';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const today = dateIn('UTC', server.clock.now());

// `manager` is only on Harbor. Apex is on Harbor and Depot, Delta on Depot, and Orchard on an archived portal.
const { admin, portal: harbor, manager, member, client } = await createProject(server);
const depot = await createPortal(admin, { name: 'Mill Road Depot' });
const archived = await createPortal(admin, { name: 'Old Quay' });
const heights = await createQualificationType(admin);
const insurance = await createQualificationType(admin, { name: 'Liability insurance' });
const induction = await createQualificationType(admin, { name: 'Induction', heldBy: 'worker' });
const apex = await addSubcontractor(admin, harbor);
const apexOnDepot = await addSubcontractor(admin, depot, { companyId: apex.companyId });
const delta = await addSubcontractor(admin, depot, { companyName: 'Delta Cranes' });
const orchard = await addSubcontractor(admin, archived, { companyName: 'Orchard Demolition' });

for (const subcontractor of [apexOnDepot, delta, orchard])
  await addQualification(admin, subcontractor, heights, { state: 'pending' });
const rigger = await addWorker(admin, apex, { name: 'Lead Rigger' });
const removedWorker = await addWorker(admin, apex, { name: 'Former Rigger' });
for (const { id } of [rigger, removedWorker])
  await addQualification(admin, apex, induction, { state: 'pending', workerId: id });
await admin.delete(`/subcontractors/${apex.id}/workers/${removedWorker.id}`);

await addQualification(admin, apex, heights, { expiresOn: addDays(today, 10) });
await addQualification(admin, apex, insurance, { expiresOn: addDays(today, 20) });
await addQualification(admin, delta, insurance, { expiresOn: addDays(today, 5) });
await addQualification(admin, orchard, insurance, { expiresOn: addDays(today, 5) });

for (const { id } of [harbor, depot, archived]) {
  for (const dueOn of [addDays(today, -1), addDays(today, 1)])
    await admin.post(`/portals/${id}/tasks`, { title: 'Tag', assigneeUserId: admin.id, dueOn });
}
await admin.patch(`/portals/${archived.id}`, { archived: true });

describe('the review queue', () => {
  it('lists each pending record of active portals and current workers once, oldest first', async () => {
    expect(await admin.listAll('/review-queue?limit=2')).toMatchObject([
      { companyName: 'Apex Scaffold', portalId: depot.id },
      { companyName: 'Delta Cranes', portalId: depot.id },
      { workerName: 'Lead Rigger', portalId: harbor.id },
    ]);
  });

  it("shows a manager only their own portals' companies, through those portals", async () => {
    expect(await manager.listAll('/review-queue')).toMatchObject([
      { typeName: 'Working at Heights', subcontractorId: apex.id, portalId: harbor.id },
      { typeName: 'Induction', subcontractorId: apex.id, portalId: harbor.id },
    ]);
  });

  it.each(['member', 'client'] as const)('is empty for a %s', async (role) => {
    expect(await { member, client }[role].listAll('/review-queue')).toEqual([]);
  });
});

describe('the expiring list', () => {
  it('puts the soonest first, and includes a company whose own status is worse', async () => {
    const rows = await admin.listAll('/expiring-subcontractors?limit=1');
    expect(rows.map(({ companyName }) => companyName)).toEqual([
      'Delta Cranes',
      'Apex Scaffold',
      'Apex Scaffold',
    ]);
  });

  it("holds only the user's own portals", async () => {
    expect(await member.listAll('/expiring-subcontractors')).toMatchObject([{ id: apex.id }]);
  });
});

describe('the home counts', () => {
  it.each([
    ['admin', { pendingRecords: 3, overdueTasks: 2, expiringRequirements: 5 }],
    ['manager', { pendingRecords: 2, overdueTasks: 1, expiringRequirements: 2 }],
    ['member', { pendingRecords: 0, overdueTasks: 1, expiringRequirements: 2 }],
    ['client', { pendingRecords: 0, overdueTasks: 0, expiringRequirements: 0 }],
  ] as const)('match the lists of the %s', async (role, expected) => {
    expect(await { admin, manager, member, client }[role].get('/home-counts')).toEqual(expected);
  });
});
