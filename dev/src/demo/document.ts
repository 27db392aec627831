import { buildPdf, uploadDocument, uploadVersion, type FileContent } from '@toeboard/api/testing';
import { backdateClock, type Demo } from './demo';
import { buildLiftPlanPages, DEMO_DOCUMENTS } from './document-data';

async function buildLiftPlan(revision: string, radiusMetres: number): Promise<FileContent> {
  const content = await buildPdf(...buildLiftPlanPages(radiusMetres));
  return { name: `lift-plan-rev-${revision}.pdf`, content };
}

/** A document with three versions, a read request and a discussion. */
async function seedLiftPlan({ server, users, portals, apex }: Demo): Promise<void> {
  const { admin, manager, member, advisor, contact } = users;
  const fields = {
    title: 'Crane Lift Plan',
    folder: 'Lifting',
    tags: ['lifting', 'bay 4'],
    subcontractorId: apex.id,
  };
  backdateClock(server, { days: 21 });
  const plan = await uploadDocument(manager, portals.harbor, fields, await buildLiftPlan('a', 14));
  const route = `/documents/${plan.id}`;
  backdateClock(server, { days: 9 });
  await uploadVersion(manager, plan, await buildLiftPlan('b', 16));
  await member.post(`${route}/confirmations`, { version: 2 });

  backdateClock(server, { hours: 6 });
  await admin.post(`${route}/comments`, {
    body: `@${manager.displayName} check the radius on page 1`,
  });
  backdateClock(server, { hours: 3 });
  await uploadVersion(manager, plan, await buildLiftPlan('c', 18));
  await manager.post(`${route}/comments`, { body: 'Radius corrected to 18 m in this version.' });
  await manager.put(`${route}/read-request`, {
    userIds: [admin.id, member.id, advisor.id, contact.id],
  });
  backdateClock(server, { hours: 1 });
  for (const reader of [admin, advisor])
    await reader.post(`${route}/confirmations`, { version: 3 });
}

export async function seedDocuments(demo: Demo): Promise<void> {
  const { server, users, portals } = demo;
  for (const { portal, uploader, ageDays, fields, pages } of DEMO_DOCUMENTS) {
    const name = `${fields.title.toLowerCase().replace(/\W+/g, '-')}.pdf`;
    backdateClock(server, { days: ageDays });
    await uploadDocument(users[uploader], portals[portal], fields, {
      name,
      content: await buildPdf(...pages),
    });
  }

  backdateClock(server, { days: 7 });
  await uploadDocument(
    users.member,
    portals.harbor,
    { title: 'Lifting Gear Register', folder: 'Lifting' },
    { name: 'gear-register.csv', content: 'Item,Limit (t)\nRound sling,12\nSpreader beam,25\n' },
  );
  const oldPermit = await uploadDocument(
    users.member,
    portals.harbor,
    { title: 'Hot Work Permit: Berth 1', folder: 'Permits' },
    { name: 'permit-berth-1.pdf', content: await buildPdf('Hot work permit\nCancelled.') },
  );
  await users.member.delete(`/documents/${oldPermit.id}`);
  await seedLiftPlan(demo);
}
