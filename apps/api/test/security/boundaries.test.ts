import { portalModuleSchema } from '@toeboard/contracts';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { addMember, ApiClient } from '../support';
import { setUpServer } from '../support/source-server';
import { createFixture } from './fixture';
import { listIdFields } from './support/app-routes';
import { listRequestIdFields, replaceId } from './support/id-fields';
import type { Scope } from './support/markers';
import { OTHER_PORTAL_USERS, type Person } from './support/people';
import { isReadRoute, sendRequest, type RouteRequest } from './support/requests';
import { getHiddenStatus, getOutcome } from './support/run-row';
import { ACCESS_TABLE } from './table';
import { buildRequest, getRowName, type AccessRow } from './table/row';

interface Call extends AccessRow {
  name: string;
  request: RouteRequest;
  /** The least privileged person for whom `request` succeeds. */
  person: Person;
}

/** Fields in which an unknown id is dropped, so that a write that was queued offline still succeeds. */
const LENIENT_FIELDS = ['mentions', 'removePhotoKeys'];
/** Query fields that narrow a list. An unknown id in one matches nothing. */
const FILTER_FIELDS = ['subcontractorId', 'workerId', 'parentId', 'inspectionId', 'hazardId'];

const server = await setUpServer();
const fixture = await createFixture(server);
const { users, portal, markers } = fixture;

// routes.test.ts proves that these requests are valid. Here they are refused, so all tests share them.
const calls: Call[] = [];
for (const row of ACCESS_TABLE) {
  const [person] = row.allowed;
  if (person)
    calls.push({
      ...row,
      person,
      name: getRowName(row),
      request: await buildRequest(row, fixture),
    });
}
const portalCalls = calls.filter(({ scope }) => scope);

/** Sends `selectedCalls`, and describes each one whose outcome is not the expected one. */
async function findUnexpectedOutcomes(
  selectedCalls: Call[],
  getClient: (call: Call) => ApiClient,
  getExpected: (call: Call) => 'success' | number = ({ route }) => getHiddenStatus(route),
): Promise<string[]> {
  const descriptions = await Promise.all(
    selectedCalls.map(async (call) => {
      const outcome = getOutcome(await sendRequest(getClient(call), call.route, call.request));
      return outcome === getExpected(call) ? [] : `${call.name}: ${outcome}`;
    }),
  );
  return descriptions.flat();
}

/** Sends the reads among `selectedCalls`, and describes each marker of `scopes` in their responses. */
async function findShownMarkers(
  selectedCalls: Call[],
  client: ApiClient,
  scopes: readonly Scope[],
): Promise<string[]> {
  const descriptions = await Promise.all(
    selectedCalls
      .filter(({ route }) => isReadRoute(route))
      .map(async ({ name, route, request }) =>
        markers
          .findMarkers((await sendRequest(client, route, request)).text)
          .filter(({ scope }) => scope && scopes.includes(scope))
          .map(({ description }) => `${name}: ${description}`),
      ),
  );
  return descriptions.flat();
}

describe('an id in a body, a query or a nested path', () => {
  const references = calls.flatMap((call) =>
    listRequestIdFields(call.request)
      .filter((field) => field !== 'id' && field !== 'fileKey')
      .map((field) => ({ ...call, field })),
  );

  it('has a row for each field in the OpenAPI document', async () => {
    const coveredFields = references.map(({ route, field }) => `${route} ${field}`);
    // `id` in a body names the record to create.
    const fields = (await listIdFields(users.nobody)).filter((field) => !field.endsWith(' id'));
    expect(fields).toContain('POST /portals/:id/tasks photoKeys');
    expect(fields.filter((field) => !coveredFields.includes(field))).toEqual([]);
  });

  it.each(references.map((reference) => [reference.name, reference.field, reference] as const))(
    'is treated as missing when it is hidden: %s %s',
    async (_, field, { route, request, person }) => {
      const isFilter = FILTER_FIELDS.includes(field) && field in (request.query ?? {});
      const sendId = (id: string) =>
        sendRequest(users[person], route, replaceId(request, field, id));
      const missingResponse = await sendId(randomUUID());
      if (!isFilter && !LENIENT_FIELDS.includes(field))
        expect(missingResponse.status).toBe(getHiddenStatus(route));

      expect(fixture.otherOrganizationIds).toHaveProperty(field);
      const foreignIds = OTHER_PORTAL_USERS.includes(person)
        ? [fixture.otherOrganizationIds]
        : [fixture.otherOrganizationIds, fixture.otherPortalIds];
      for (const hiddenId of foreignIds.flatMap((ids) => ids[field] ?? [])) {
        const response = await sendId(hiddenId);
        const text = LENIENT_FIELDS.includes(field)
          ? expect.not.stringContaining(hiddenId)
          : missingResponse.text;
        expect(response).toEqual({ status: missingResponse.status, text });
      }
    },
  );
});

describe('a request that names the organization', () => {
  it("is refused for another organization's admin", async () => {
    const client = new ApiClient(server.url, users.otherAdmin.token, portal.orgId);
    expect(await findUnexpectedOutcomes(portalCalls, () => client)).toEqual([]);
  });

  it('is refused for an admin who was removed from it', async () => {
    const formerAdmin = await addMember(server, users.admin, portal, { role: 'manager' });
    await users.admin.patch(`/users/${formerAdmin.id}`, { orgRole: 'admin' });
    await users.admin.delete(`/users/${formerAdmin.id}`);
    const organizationCalls = calls.filter(({ allowed }) => !allowed.includes('removed'));
    expect(await findUnexpectedOutcomes(organizationCalls, () => formerAdmin)).toEqual([]);
  });
});

describe.each(portalModuleSchema.options)('with the module %s turned off', (module) => {
  const moduleCalls = calls.filter(({ scope }) => scope === module);

  beforeAll(async () => {
    const route = `/portals/${portal.id}`;
    await users.admin.patch(route, { modules: portal.modules.filter((name) => name !== module) });
    return () => users.admin.patch(route, { modules: portal.modules });
  });

  it('its routes are hidden from the people who could use them', async () => {
    expect(await findUnexpectedOutcomes(moduleCalls, ({ person }) => users[person])).toEqual([]);
  });

  it('its routes are hidden from the admin', async () => {
    expect(await findUnexpectedOutcomes(moduleCalls, () => users.admin)).toEqual([]);
  });

  it('no other route shows its data', async () => {
    // These PDFs only repeat the exports and the worker list, and are slow to render.
    const otherCalls = calls.filter(
      ({ scope, route }) => scope !== module && !/audit-pack|worker-cards/.test(route),
    );
    expect(await findShownMarkers(otherCalls, users.manager, [module])).toEqual([]);
  });
});

describe('an archived portal', () => {
  const scopes = ['portal', ...portal.modules] as const;
  const adminCalls = portalCalls.filter(({ allowed }) => allowed.includes('admin'));
  const isReadOnly = (call: Call) => isReadRoute(call.route) || call.isAllowedWhenArchived;

  beforeAll(async () => {
    await users.admin.patch(`/portals/${portal.id}`, { archived: true });
    return () => users.admin.patch(`/portals/${portal.id}`, { archived: false });
  });

  it('is hidden from everyone but admins', async () => {
    const nonAdminCalls = portalCalls.filter(({ person }) => person !== 'admin');
    expect(await findUnexpectedOutcomes(nonAdminCalls, ({ person }) => users[person])).toEqual([]);
  });

  it.each(['manager', 'contact'] as const)('is in no list of the %s', async (person) => {
    const unscopedCalls = calls.filter(({ scope }) => !scope);
    expect(await findShownMarkers(unscopedCalls, users[person], scopes)).toEqual([]);
  });

  it('can be read by an admin', async () => {
    expect(
      await findUnexpectedOutcomes(
        adminCalls.filter(isReadOnly),
        () => users.admin,
        () => 'success',
      ),
    ).toEqual([]);
  });

  it("refuses an admin's writes with 409", async () => {
    const writes = adminCalls.filter((call) => !isReadOnly(call));
    expect(
      await findUnexpectedOutcomes(
        writes,
        () => users.admin,
        () => 409,
      ),
    ).toEqual([]);
  });

  it("is left out of an admin's feed and lists across portals", async () => {
    const listCalls = calls.filter(({ scope, allowed }) => !scope && allowed.includes('removed'));
    // The company of `contact` stays visible through the other portal.
    const shownMarkers = await findShownMarkers(listCalls, users.admin, [
      'documents',
      'tasks',
      'chat',
      'inspections',
    ]);
    expect(shownMarkers).toEqual([]);
  });

  it('sends its people no e-mail about unread notifications or expiring records', async () => {
    const fromIndex = server.inbox.mails.length;
    server.clock.advanceTime({ days: 5 });
    await server.runPeriodicJobs();
    const recipients = server.inbox.mails.slice(fromIndex).map(({ to }) => to);
    // Only the other portal's users get a digest.
    const otherPortalAddresses = [users.otherPortalMember.email, users.admin.email];
    expect(recipients).toContain(users.otherPortalMember.email);
    expect(recipients.filter((address) => !otherPortalAddresses.includes(address))).toEqual([]);
  });
});
