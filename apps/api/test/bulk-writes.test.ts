import { sql } from 'drizzle-orm';
import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildBulkInsert } from '../src/database/bulk-insert';
import { buildBulkUpdate } from '../src/database/bulk-update';
import { runConcurrentBatches } from '../src/database/concurrent-batches';
import { Database } from '../src/database/database';
import { setUpServer } from './support/source-server';

const server = await setUpServer();
const database = server.app.get(Database);
const { orm } = database;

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

  it.each(['not-an-id', '0'.repeat(34), `${'0'.repeat(31)}g`])(
    'refuses the malformed id %s',
    (id) => {
      expect(() => buildBulkInsert(samples, [{ id }])).toThrow('is not a UUID');
    },
  );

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

describe('runConcurrentBatches', () => {
  const batches = [1, 2, 3, 4, 5, 6];

  it('keeps four calls in progress', async () => {
    const runningCounts: number[] = [];
    let runningCount = 0;
    await database.runTransaction((tx) =>
      runConcurrentBatches(batches, async () => {
        runningCount += 1;
        runningCounts.push(runningCount);
        await tx.execute(sql`select pg_sleep(0.01)`);
        runningCount -= 1;
      }),
    );
    expect(Math.max(...runningCounts)).toBe(4);
    expect(runningCounts).toHaveLength(batches.length);
  });

  it('finishes the running calls, and starts no other, before it throws', async () => {
    const finishedBatches: number[] = [];
    const result = runConcurrentBatches(batches, async (batch) => {
      if (batch === 4) throw new Error('Batch 4 failed');
      await orm.execute(sql`select`);
      finishedBatches.push(batch);
    });
    await expect(result).rejects.toThrow('Batch 4 failed');
    expect(finishedBatches.sort()).toEqual([1, 2, 3]);
  });

  it('throws the error that aborted the transaction, even if another is reported first', async () => {
    const result = database.runTransaction((tx) =>
      runConcurrentBatches([0, 1], async (divisor) => {
        try {
          await tx.execute(sql`select 1 / ${divisor}::integer`);
        } finally {
          if (divisor === 0) await setTimeout(20);
        }
      }),
    );
    await expect(result).rejects.toMatchObject({ cause: { message: 'division by zero' } });
  });
});
