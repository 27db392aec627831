import type { Page } from '@playwright/test';
import { createAdmin, createPortal } from '@toeboard/api/testing';
import { portalModuleSchema } from '@toeboard/contracts';
import { screenPaths, tabPaths } from '../../apps/mobile/src/navigation/routes';
import { expect, expectAccessible, test } from '../support';
import { openPath, waitForContent } from '../support/navigation';
import { findHorizontalOverflow } from '../support/overflow';
import { createScreenRecords } from '../support/screen-records';

const SMALL_PHONE = { width: 320, height: 640 };
const DESKTOP = { width: 1280, height: 800 };

const PATH_PATTERNS: Record<string, string> = {
  ...tabPaths,
  ...screenPaths,
  ...Object.fromEntries(
    portalModuleSchema.options.map((tab) => [tab, `${screenPaths.PortalHome}?tab=${tab}`]),
  ),
};

/** For each key of PATH_PATTERNS, a text that shows once the screen has loaded its records. */
const EXPECTED_TEXTS: Record<string, string | RegExp> = {
  Portals: 'Your portals',
  Tasks: /^Task Hoch/,
  Chat: /Message Hoch/,
  Notifications: 'Notifications',
  Profile: 'Devices',

  subcontractors: /^Company Hoch/,
  documents: /^Document Hoch/,
  tasks: /^Task Hoch/,
  chat: /Message Hoch/,
  inspections: /^Checklist Hoch/,

  ArchivedPortals: 'Archived portals',
  Channel: /^Message Hoch/,
  CorrectiveActions: 'Corrective actions',
  Devices: 'Where you are signed in',
  DocumentBin: 'Document bin',
  DocumentReaders: 'Read confirmations',
  DocumentViewer: 'notes.txt',
  Downloads: 'Downloads',
  ExpiringList: /^Company Hoch/,
  GateCheck: 'Gate check',
  GateLog: 'Gate log',
  HazardDetail: /^Hazard Hoch/,
  HazardForm: 'Report a hazard',
  Hazards: /^Hazard Hoch/,
  Import: 'Bring your register as it is',
  ImportDetail: 'Preview import',
  Inspection: /^Finding Hoch/,
  InspectionTrends: 'Trends',
  MessageSearch: 'Find a message',
  NewOrganization: 'New organization',
  NotificationSettings: 'Notification settings',
  OrganizationActivity: /Admin Hoch/,
  OrganizationMatrix: /^Company Hoch/,
  OrganizationPeople: /^Admin Hoch/,
  OrganizationSettings: 'Organization settings',
  PortalActivity: /Admin Hoch/,
  PortalBuilder: 'New portal',
  PortalHome: /^Company Hoch/,
  PortalMatrix: /^Type Hoch/,
  PortalMembers: 'Members',
  QualificationForm: 'Add qualification',
  QualificationTypeForm: 'New type',
  QualificationTypes: /^Type Hoch/,
  RenewalLink: '1 document to send',
  ReviewQueue: /^Optional Hoch/,
  ReviewRecord: 'Approve',
  Search: 'Find anything',
  SignInLink: 'This link is incomplete',
  StartInspection: /^Checklist Hoch/,
  SubcontractorDetail: 'days left',
  SubcontractorForm: 'New subcontractor',
  TaskDetail: /^Task Hoch/,
  TaskForm: 'New task',
  TeamForm: 'New team',
  Teams: /^Team Hoch/,
  TemplateForm: 'New checklist',
  Templates: /^Checklist Hoch/,
  Thread: /^Message Hoch/,
  Trades: 'Trades',
  UnsentWork: 'Unsent work',
  WorkerDetail: /^Worker Hoch/,
  WorkerForm: 'New worker',
  Workers: /^Worker Hoch/,
};

test('every screen, tab and portal tab has an expected text', () => {
  expect(Object.keys(EXPECTED_TEXTS).sort()).toEqual(Object.keys(PATH_PATTERNS).sort());
});

for (const [viewport, colorScheme] of [
  [SMALL_PHONE, 'dark'],
  [DESKTOP, 'light'],
] as const) {
  test(`every screen is accessible and fits ${viewport.width} px in the ${colorScheme} theme`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const { admin, pathParams } = await createScreenRecords(server);
    const page = await openApp(admin, { viewport, colorScheme });

    for (const [name, expectedText] of Object.entries(EXPECTED_TEXTS)) {
      await test.step(name, async () => {
        const path = PATH_PATTERNS[name].replace(/:(\w+)/g, (_match, key) => pathParams[key]);
        await openPath(page, `/${path}`);
        await waitForContent(page, expectedText);
        await expectAccessible(page);
        expect.soft(await findHorizontalOverflow(page), `overflow on ${name}`).toEqual([]);
      });
    }
  });
}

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
