import type { Onboarding } from '@toeboard/contracts';
import { expect, test } from 'vitest';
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

function getOnboarding(admin: TestUser): Promise<Onboarding> {
  return admin.get('/onboarding');
}

async function createCompany() {
  const admin = await createAdmin(server);
  const portal = await createPortal(admin);
  return { admin, portal, company: await addSubcontractor(admin, portal) };
}

test('a new organization has done no step, whatever others have done', async () => {
  await createQualificationType((await createCompany()).admin);
  expect(await getOnboarding(await createAdmin(server))).toEqual({
    isFinished: false,
    hasRequiredType: false,
    portalId: null,
    subcontractorId: null,
  });
});

test('a company that is green only because nothing is required does not finish it', async () => {
  const { admin, portal, company } = await createCompany();
  expect(await getOnboarding(admin)).toEqual({
    isFinished: false,
    hasRequiredType: false,
    portalId: portal.id,
    subcontractorId: company.id,
  });
});

test('a portal without the Subcontractors module does not count', async () => {
  const { admin, portal } = await createCompany();
  await admin.patch(`/portals/${portal.id}`, { modules: ['tasks'] });
  expect(await getOnboarding(admin)).toMatchObject({ portalId: null, subcontractorId: null });
});

test('meeting one of two requirements does not finish it', async () => {
  const { admin, company } = await createCompany();
  await createQualificationType(admin, { name: 'Liability insurance' });
  await addQualification(admin, company, await createQualificationType(admin));
  expect(await getOnboarding(admin)).toMatchObject({ hasRequiredType: true, isFinished: false });
});

test('it stays finished after the first green badge is lost', async () => {
  const { admin, company } = await createCompany();
  const record = await addQualification(admin, company, await createQualificationType(admin));
  await admin.patch(`/qualifications/${record.id}`, { state: 'revoked', reason: 'Cancelled' });
  expect((await getOnboarding(admin)).isFinished).toBe(true);
});

test('an admin can dismiss it', async () => {
  const admin = await createAdmin(server);
  await admin.post('/onboarding/dismiss');
  expect((await getOnboarding(admin)).isFinished).toBe(true);
});

test('a manager cannot dismiss it', async () => {
  const { admin, portal } = await createCompany();
  const manager = await addMember(server, admin, portal, { role: 'manager' });
  expect((await manager.request('POST', '/onboarding/dismiss')).status).toBe(403);
});
