import { expect, it } from 'vitest';
import type { z } from 'zod';
import { createMessageSchema } from '../chat';
import { customFieldListSchema } from '../custom-field';
import { createDocumentSchema } from '../document';
import { updateOrganizationSchema } from '../organization';
import { pageQuerySchema } from '../page';
import { createSubcontractorSchema } from '../subcontractor';
import { updateTaskSchema } from '../task';

function buildNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Name ${index}`);
}

it.each<[number, string, z.ZodType, (count: number) => unknown]>([
  [
    80,
    'characters in an organization name',
    updateOrganizationSchema,
    (count) => ({ name: 'x'.repeat(count) }),
  ],
  [
    200,
    'characters in a company name',
    createSubcontractorSchema,
    (count) => ({ companyName: 'x'.repeat(count) }),
  ],
  [120, 'characters in a task title', updateTaskSchema, (count) => ({ title: 'x'.repeat(count) })],
  [
    120,
    'characters in a document title',
    createDocumentSchema,
    (count) => ({ title: 'x'.repeat(count) }),
  ],
  [4000, 'emoji in a message', createMessageSchema, (count) => ({ body: '🦺'.repeat(count) })],
  [20, 'tags', createDocumentSchema, (count) => ({ title: 'Plan', tags: buildNames(count) })],
  [
    50,
    'custom fields',
    customFieldListSchema,
    (count) => buildNames(count).map((label) => ({ label, kind: 'text' })),
  ],
  [200, 'rows in a page', pageQuerySchema, (limit) => ({ limit })],
])('accepts %i %s, and names that limit for one more', (limit, _, schema, buildInput) => {
  expect(schema.safeParse(buildInput(limit)).success).toBe(true);
  expect(schema.safeParse(buildInput(limit + 1)).error?.issues).toMatchObject([
    { message: expect.stringContaining(`at most ${limit.toLocaleString('en')} `) },
  ]);
});
