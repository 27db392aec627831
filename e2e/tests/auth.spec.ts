import { createAdmin, generateEmail, requestSignIn } from '@toeboard/api/testing';
import { expect, expectAccessible, test } from '../support';

test('acceptance check 1: a new user signs in and creates an organization', async ({
  server,
  openApp,
}) => {
  const email = generateEmail();
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send code' }).click();
  const { subject } = await server.inbox.waitForMail(email);
  await page.getByRole('textbox', { name: 'Code' }).fill(subject.slice(0, 6));
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Safety Lead');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Organization name' }).fill('Northline Builds');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create organization' }).click();

  await expect(page.getByText('No portals yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create portal', exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a link still signs in after another browser has loaded it', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const { link } = await requestSignIn(server, admin.email);
  const scannerPage = await openApp(null, { path: link });
  await expect(scannerPage.getByRole('button', { name: 'Continue in the app' })).toBeVisible();
  await expectAccessible(scannerPage);

  const page = await openApp(null, { path: link });
  await page.getByRole('button', { name: 'Continue in the browser' }).click();

  await expect(page.getByRole('heading', { name: 'Portals', exact: true })).toBeVisible();
});

test('signing out another device revokes its session', async ({ server, openApp }) => {
  const admin = await createAdmin(server);
  const page = await openApp(admin, { path: '/profile/devices' });
  await page.getByRole('button', { name: /^Sign out / }).click();
  await page.getByRole('button', { name: 'Sign out device' }).click();

  await expect(page.getByRole('status')).toContainText('signed out');
  expect((await admin.request('GET', '/me')).status).toBe(401);
});

test('signing out returns to sign-in and clears the route', async ({ server, openApp }) => {
  const page = await openApp(await createAdmin(server));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(page).toHaveURL('/');
});
