import { portalRoleSchema, type PortalModule } from '@toeboard/contracts';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Grant } from '../src/access/grant';
import { defineGrantQuery, type QueryContext } from '../src/access/grant-query';
import { STAFF_SEE_ALL } from '../src/access/role-conditions';
import type { Viewer } from '../src/access/viewer';
import { Database, type Executor } from '../src/database/database';
import { defineQuery, type Placeholders } from '../src/database/prepared-query';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const database = server.app.get(Database);

describe('defineQuery', () => {
  function defineEcho() {
    const builds: object[] = [];
    const runEcho = defineQuery(
      (executor, placeholders: Placeholders<{ value?: string; q?: string }>) => {
        builds.push(placeholders);
        const echo = sql<string>`${placeholders.value ?? placeholders.q ?? 'omitted'}::text`;
        return executor.select({ echo }).from(sql`(select) as echo_source`);
      },
    );
    return { runEcho, builds };
  }

  it('builds once, and binds the values of each call', async () => {
    const { runEcho, builds } = defineEcho();
    expect(await runEcho(database.orm, { value: 'first' })).toEqual([{ echo: 'first' }]);
    expect(await runEcho(database.orm, { value: '' })).toEqual([{ echo: '' }]);
    expect(builds).toHaveLength(1);
  });

  it('builds another statement when a value is omitted', async () => {
    const { runEcho } = defineEcho();
    await runEcho(database.orm, { value: 'first' });
    expect(await runEcho(database.orm, { value: undefined })).toEqual([{ echo: 'omitted' }]);
  });

  it('keeps no plan for a search', async () => {
    const { rows } = await database.runTransaction(async (tx) => {
      await defineEcho().runEcho(tx, { q: 'scaffold' });
      return tx.execute(sql`select from pg_prepared_statements where statement ~ 'echo_source'`);
    });
    expect(rows).toEqual([]);
  });
});

describe('defineGrantQuery', () => {
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  const moduleLists: PortalModule[][] = [['tasks'], ['chat'], ['chat', 'tasks']];
  const anyId = fc.constantFrom(...ids);
  const anyPortal = fc
    .record({
      portalId: anyId,
      role: fc.constantFrom(...portalRoleSchema.options),
      modules: fc.constantFrom(...moduleLists),
      subcontractorId: anyId,
      companyId: anyId,
      archived: fc.constant(false),
    })
    .map((portal) =>
      portal.role === 'subcontractor'
        ? portal
        : { ...portal, subcontractorId: null, companyId: null },
    );
  const anyGrant = fc
    .record({
      userId: anyId,
      portals: fc.uniqueArray(anyPortal, { selector: ({ portalId }) => portalId, maxLength: 3 }),
    })
    .map(
      (fields) =>
        new Grant({
          ...fields,
          orgId: randomUUID(),
          displayName: '',
          isAdmin: false,
          timeZone: 'UTC',
          today: '2027-01-17',
        }),
    );

  /** Selects from every combination of `ids` in four columns. */
  function selectVisibleRows(executor: Executor, viewer: Viewer) {
    const allIds = sql`unnest(${sql.param(ids)}::uuid[])`;
    const isVisible = viewer.matchRoles(sql`portal`, 'tasks', {
      ...STAFF_SEE_ALL,
      client: eq(sql`assignee`, viewer.userId),
      subcontractor: ({ subcontractorId, companyId }) =>
        sql`(subcontractor, company) = (${subcontractorId}, ${companyId})`,
    });
    return executor
      .select({ row: sql`(portal, assignee, subcontractor, company)` })
      .from(sql`${allIds} portal, ${allIds} assignee, ${allIds} subcontractor, ${allIds} company`)
      .where(isVisible)
      .orderBy(sql`1`);
  }

  it('gives each grant its own rows, whichever grants used the statement before', async () => {
    const findRows = defineGrantQuery(({ executor, grant }: QueryContext<object>) =>
      selectVisibleRows(executor, grant),
    );
    const property = fc.asyncProperty(anyGrant, async (grant) => {
      const expected = await selectVisibleRows(database.orm, grant);
      expect(await findRows(database.orm, grant, {})).toEqual(expected);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
