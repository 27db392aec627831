import {
  createAdmin,
  createPortal,
  createProject,
  generateEmail,
  signIn,
} from '@toeboard/api/testing';
import { expect, expectAccessible, test } from '../support';

test('acceptance check 2: Portal home has tabs only for the enabled modules', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createAdmin(server));
  await page.getByRole('button', { name: 'Create portal', exact: true }).click();
  await page.getByRole('textbox', { name: 'Portal name' }).fill('Harbor Expansion');
  await page.getByRole('switch', { name: 'Documents' }).uncheck();
  await page.getByRole('switch', { name: 'Chat' }).uncheck();
  await page.getByRole('button', { name: 'Save portal' }).click();

  await expect(page.getByRole('heading', { name: 'Harbor Expansion' })).toBeVisible();
  const tabs = page.getByRole('tablist', { name: 'Portal modules' }).getByRole('tab');
  await expect(tabs).toHaveText(['Subcontractors', 'Tasks']);
});

test('acceptance check 9: other portals are absent for a client', async ({ server, openApp }) => {
  const { admin, client } = await createProject(server);
  const otherPortal = await createPortal(admin, { name: 'Mill Road Depot' });
  const page = await openApp(client);
  await expect(page.getByRole('button', { name: /Client\/Project/ })).toHaveText([
    /Harbor Expansion/,
  ]);

  await page.goto(`/portals/${otherPortal.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
});

test('archiving hides a portal from a member until it is restored', async ({ server, openApp }) => {
  const { admin, member, portal } = await createProject(server);
  const memberPage = await openApp(member);
  const page = await openApp(admin, { path: `/portals/${portal.id}` });
  await page.getByRole('button', { name: 'Portal menu' }).click();
  await page.getByRole('button', { name: 'Archive portal' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(memberPage.getByText('No portals yet')).toBeVisible();

  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(memberPage.getByRole('button', { name: portal.name })).toBeVisible();
});

test('an invited user joins with the role that the manager chose', async ({ server, openApp }) => {
  const { manager, portal } = await createProject(server);
  const email = generateEmail();
  const page = await openApp(manager, { path: `/portals/${portal.id}/members` });
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('radio', { name: /^Client/ }).check();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send invite' }).click();
  await server.inbox.waitForMail(email, /invited/);

  const invitee = await signIn(server, email);
  expect(await invitee.get(`/portals/${portal.id}`)).toMatchObject({ role: 'client' });
});

test("removing a member closes the portal on the member's screen", async ({ server, openApp }) => {
  const { manager, member, portal } = await createProject(server);
  const memberPage = await openApp(member, { path: `/portals/${portal.id}` });
  await expect(memberPage.getByRole('heading', { name: portal.name })).toBeVisible();
  const page = await openApp(manager, { path: `/portals/${portal.id}/members` });
  await page.getByRole('button', { name: member.displayName }).click();
  await page.getByRole('button', { name: 'Remove from portal' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(memberPage.getByText('No longer available')).toBeVisible();
});

test('a failed submit scrolls to an error that is outside the viewport', async ({
  server,
  openApp,
}) => {
  const admin = await createAdmin(server);
  const page = await openApp(admin, {
    path: '/portal-builder',
    viewport: { width: 320, height: 568 },
  });
  await page.getByRole('textbox', { name: 'Portal name' }).fill('Harbor Expansion');
  await page.getByRole('radio', { name: 'Custom' }).check();
  await page.getByRole('button', { name: 'Save portal' }).click();

  await expect(page.getByText('Turn on at least one module')).toBeInViewport();
});
