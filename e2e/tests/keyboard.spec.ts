import type { Page } from '@playwright/test';
import { createAdmin, createPortal, createProject, createTemplate } from '@toeboard/api/testing';
import { expect, expectAccessible, test } from '../support';
import { openPath } from '../support/navigation';

const MAX_TAB_COUNT = 12;

async function pressTabUntilFocused(page: Page, label: string): Promise<void> {
  const visitedLabels = [];
  while (visitedLabels.length < MAX_TAB_COUNT && visitedLabels.at(-1) !== label) {
    await page.keyboard.press('Tab');
    visitedLabels.push(await page.evaluate(() => document.activeElement?.ariaLabel));
  }
  expect(visitedLabels).toContain(label);
}

test.describe('a checklist started by keyboard', () => {
  const itemCount = 20;
  let page: Page;

  test.beforeEach(async ({ server, openApp }) => {
    const admin = await createAdmin(server);
    const portal = await createPortal(admin);
    await createTemplate(admin, itemCount, 'Quay walk');
    page = await openApp(admin, { path: `/portals/${portal.id}/inspections/new` });
    await page.getByRole('radio', { name: /Quay walk/ }).press('Space');
    await page.getByRole('textbox', { name: 'Location' }).fill('North quay');
    await page.keyboard.press('Enter');
  });

  test('is traversed in order by Tab while its rows are recycled', async () => {
    for (let number = 1; number < itemCount; number++) {
      const nextControl = page.getByRole('button', {
        name: `Note: Check ${number + 1}`,
        exact: true,
      });
      await nextControl.waitFor();
      await page.getByRole('radio', { name: `N/A: Check ${number}`, exact: true }).press('Tab');
      await expect(nextControl).toBeFocused();
    }
  });

  test('is answered and finished with Tab, Space and Enter', async () => {
    for (let number = 1; number <= itemCount; number++) {
      const label = `Pass: Check ${number}`;
      await page.getByRole('radio', { name: label, exact: true }).waitFor();
      await pressTabUntilFocused(page, label);
      await page.keyboard.press('Space');
    }
    await pressTabUntilFocused(page, 'Finish');
    await page.keyboard.press('Enter');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Finish/ })
      .press('Enter');
    await expect(page.getByText('100%')).toBeVisible();
  });

  test("moves focus to a note's field, and back to its button", async () => {
    const noteButton = page.getByRole('button', { name: 'Note: Check 1', exact: true });
    await noteButton.press('Enter');
    await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(noteButton).toBeFocused();
  });
});

// A long list recycles the completed task's row, and a short one removes it.
for (const taskCount of [3, 30]) {
  test(`"Mark done" in a list of ${taskCount} moves focus to the next task`, async ({
    server,
    openApp,
  }) => {
    const admin = await createAdmin(server);
    const portal = await createPortal(admin);
    for (let number = 1; number <= taskCount; number++) {
      await admin.post(`/portals/${portal.id}/tasks`, {
        title: `Task ${number}`,
        dueOn: `${2100 + number}-01-01`,
        assigneeUserId: admin.id,
      });
    }
    const page = await openApp(admin, { path: '/tasks' });

    await page.getByRole('button', { name: 'Mark done: Task 2', exact: true }).press('Enter');

    await expect(
      page.getByRole('button', { name: 'Mark done: Task 3', exact: true }),
    ).toBeFocused();
  });
}

test.describe('a task opened by keyboard', () => {
  let page: Page;

  test.beforeEach(async ({ server, openApp }) => {
    const { portal, manager } = await createProject(server);
    await manager.post(`/portals/${portal.id}/tasks`, {
      title: 'Check spill kits',
      assigneeUserId: manager.id,
    });
    page = await openApp(manager, { path: '/tasks' });
    await page.getByRole('button', { name: /^Check spill kits/ }).press('Enter');
  });

  test('returns focus to its row after Back', async () => {
    await page.getByRole('button', { name: 'Back' }).press('Enter');
    await expect(page.getByRole('button', { name: /^Check spill kits/ })).toBeFocused();
  });

  test('takes a comment with a mention without leaving the text box', async () => {
    await page.getByRole('textbox', { name: 'Comment' }).pressSequentially('Over to @S');
    await expect(page.getByRole('button', { name: /^Mention / })).toHaveCount(2);
    await expectAccessible(page);
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');
    await page.keyboard.press('Control+Enter');
    await expect(page.getByText('@Site Supervisor', { exact: true })).toBeVisible();
  });
});

test.describe('a sheet opened by keyboard', () => {
  let page: Page;

  test.beforeEach(async ({ server, openApp }) => {
    const admin = await createAdmin(server);
    const portal = await createPortal(admin);
    page = await openApp(admin);
    await openPath(page, `/portals/${portal.id}`);
    await page.getByRole('button', { name: 'Portal menu' }).press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
  });

  test('wraps focus from its last button to its first', async () => {
    const buttons = page.getByRole('dialog').getByRole('button');
    await buttons.last().press('Tab');
    await expect(buttons.first()).toBeFocused();
  });

  test('closes on Escape and returns visible focus to its opener', async () => {
    await page.keyboard.press('Escape');
    const opener = page.getByRole('button', { name: 'Portal menu' });
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(opener).toBeFocused();
    await expect(opener).toHaveCSS('outline-style', 'auto');
  });
});
