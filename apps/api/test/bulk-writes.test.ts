import { sql } from 'drizzle-orm';
import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { forEachConcurrently } from '../src/common/for-each-concurrently';
import { buildBulkInsert } from '../src/database/bulk-insert';
import { buildBulkUpdate } from '../src/database/bulk-update';
import { Database } from '../src/database/database';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const { orm } = server.app.get(Database);

const samples = pgTable('samples', {
  id: uuid().notNull(),
  position: integer().generatedAlwaysAsIdentity(),
  label: text(),
  isActive: boolean().default(true),
  details: jsonb(),
  tags: text().array(),
});
await orm.execute(sql`
  create table samples (
    id uuid not null, position integer generated always as identity,
    label text, is_active boolean default true, details jsonb, tags text[])`);

function selectSamples() {
  return orm.select().from(samples).orderBy(samples.position);
}

beforeEach(async () => {
  await orm.delete(samples);
});

describe('buildBulkInsert', () => {
  const syntaxText = fc.string({
    unit: fc.constantFrom('"', "'", '\\', '{', '}', ',', ' ', '\n', 'NULL', 'é', '🦺'),
    maxLength: 4,
  });
  const row = fc.record(
    {
      id: fc.uuid(),
      label: fc.option(syntaxText),
      isActive: fc.boolean(),
      details: fc.option(fc.array(syntaxText)),
      tags: fc.option(fc.array(syntaxText)),
    },
    { noNullPrototype: true },
  );

  it('stores any values unchanged and in order', async () => {
    const property = fc.asyncProperty(
      fc.array(row, { minLength: 1, maxLength: 4 }),
      async (rows) => {
        await orm.delete(samples);
        await orm.execute(buildBulkInsert(samples, rows));
        expect(await selectSamples()).toMatchObject(rows);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('stores each of several identical rows', async () => {
    const row = { id: randomUUID(), label: 'same' };
    await orm.execute(buildBulkInsert(samples, [row, row, row]));
    expect(await selectSamples()).toMatchObject([row, row, row]);
  });

  it('leaves a column that no row sets to its default', async () => {
    await orm.execute(buildBulkInsert(samples, [{ id: randomUUID() }]));
    expect(await selectSamples()).toMatchObject([{ isActive: true }]);
  });
});

describe('buildBulkUpdate', () => {
  it('sets only the named columns of the given rows', async () => {
    const rows = ['a', 'b', 'c'].map((label) => ({ id: randomUUID(), label, isActive: true }));
    await orm.execute(buildBulkInsert(samples, rows));
    const updates = [
      { id: rows[0].id, label: 'first', isActive: false },
      { id: rows[2].id, label: null, isActive: false },
    ];
    await orm.execute(buildBulkUpdate(samples, ['label'], updates));
    expect(await selectSamples()).toMatchObject([
      { label: 'first', isActive: true },
      { label: 'b', isActive: true },
      { label: null, isActive: true },
    ]);
  });
});

describe('forEachConcurrently', () => {
  async function* generateNumbers(count: number) {
    for (let number = 1; number <= count; number += 1) yield number;
  }

  it('keeps `concurrency` calls in progress', async () => {
    const runningCounts: number[] = [];
    let runningCount = 0;
    await forEachConcurrently(generateNumbers(5), 2, async () => {
      runningCount += 1;
      runningCounts.push(runningCount);
      await orm.execute(sql`select`);
      runningCount -= 1;
    });
    expect(runningCounts).toEqual([1, 2, 2, 2, 2]);
  });

  it('finishes the running calls, and starts no other, before it throws the first error', async () => {
    const finishedNumbers: number[] = [];
    const result = forEachConcurrently(generateNumbers(5), 2, async (number) => {
      if (number === 1) await orm.execute(sql`select`);
      finishedNumbers.push(number);
      throw new Error(`Call ${number} failed`);
    });
    await expect(result).rejects.toThrow('Call 2 failed');
    expect(finishedNumbers).toEqual([2, 1]);
  });
});
