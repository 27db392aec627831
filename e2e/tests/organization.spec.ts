import { createAdmin, createPortal, createProject } from '@toeboard/api/testing';
import { expect, test } from '../support';

test('a signed-in user joins a second organization and switches back', async ({
  server,
  openApp,
}) => {
  const admin = await createAdmin(server);
  await createPortal(admin, { name: 'Harbor Expansion' });
  const otherAdmin = await createAdmin(server, { organizationName: 'Southgate Civil' });
  const otherPortal = await createPortal(otherAdmin, { name: 'Mill Road Depot' });
  const page = await openApp(admin);
  await otherAdmin.post(`/portals/${otherPortal.id}/invites`, {
    email: admin.email,
    role: 'member',
  });
  await page.reload();
  const portalCards = page.getByRole('button', { name: /Client\/Project/ });

  await page.getByRole('button', { name: 'Join' }).click();
  await expect(portalCards).toHaveText([/Mill Road Depot/]);

  await page.getByRole('button', { name: /switch organization/ }).click();
  await page.getByRole('button', { name: 'Northline Builds' }).click();
  await expect(portalCards).toHaveText([/Harbor Expansion/]);
});

test('creating a second organization switches to it', async ({ server, openApp }) => {
  const page = await openApp(await createAdmin(server), { path: '/organization/new' });
  await page.getByRole('textbox', { name: 'Organization name' }).fill('Southgate Civil');
  await page.getByRole('button', { name: 'Create organization' }).click();

  await expect(
    page.getByRole('button', { name: 'Southgate Civil, switch organization' }),
  ).toBeVisible();
});

test('an admin makes another user an admin', async ({ server, openApp }) => {
  const { admin, member } = await createProject(server);
  const page = await openApp(admin, { path: '/organization/people' });
  const row = page.getByRole('button', { name: member.displayName });
  await row.click();
  await page.getByRole('button', { name: 'Make admin' }).click();
  await page
    .getByRole('dialog', { name: /an admin\?/ })
    .getByRole('button', { name: 'Make admin' })
    .click();

  await expect(row).toContainText('Admin');
});

test('an admin removes a user from the organization', async ({ server, openApp }) => {
  const { admin, member } = await createProject(server);
  const page = await openApp(admin, { path: '/organization/people' });
  await page.getByRole('button', { name: member.displayName }).click();
  await page.getByRole('button', { name: 'Remove from organization' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText(member.email)).toBeHidden();
  expect(await member.get('/me')).toMatchObject({ organizations: [] });
});

test("an invite's link leads a user of another organization into the inviting one", async ({
  server,
  openApp,
}) => {
  const { email } = await createAdmin(server, { organizationName: 'Apex Scaffold' });
  const admin = await createAdmin(server);
  const portal = await createPortal(admin);
  await admin.post(`/portals/${portal.id}/invites`, { email, role: 'client' });
  const { link } = await server.inbox.waitForMail(email, /invited/);
  const mailCount = server.inbox.mails.length;

  const page = await openApp(null, { path: link });
  await page.getByRole('button', { name: 'Send code' }).click();
  const { subject } = await server.inbox.waitForMail(email, /sign-in code/, mailCount);
  await page.getByRole('textbox', { name: 'Code' }).fill(subject.slice(0, 6));
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('button', { name: portal.name })).toBeVisible();
});
