import { z } from 'zod';
import { messageSearchQuerySchema, messageSearchResultSchema } from './chat';
import { documentSchema } from './document';
import { pageQuerySchema } from './page';
import { subcontractorSchema } from './subcontractor';
import { taskSchema } from './task';
import { workerSchema } from './worker';

/** In the order of the results. */
export const searchKindSchema = z.enum(['subcontractor', 'worker', 'document', 'task', 'message']);
export type SearchKind = z.infer<typeof searchKindSchema>;

/** Without `kind`, `limit` applies to each kind, and there is no next page. */
export const searchQuerySchema = pageQuerySchema
  .extend({ q: messageSearchQuerySchema.shape.q, kind: searchKindSchema.optional() })
  .refine(({ kind, cursor }) => kind || !cursor, {
    path: ['cursor'],
    message: 'cursor requires kind',
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResultSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('subcontractor'), record: subcontractorSchema }),
  z.object({ kind: z.literal('worker'), record: workerSchema }),
  z.object({ kind: z.literal('document'), record: documentSchema }),
  z.object({ kind: z.literal('task'), record: taskSchema }),
  z.object({ kind: z.literal('message'), record: messageSearchResultSchema }),
]);
export type SearchResult = z.infer<typeof searchResultSchema>;
