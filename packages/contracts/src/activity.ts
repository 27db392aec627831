import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { searchPageQuerySchema } from './page';

export const activityCategorySchema = z.enum([
  'compliance',
  'documents',
  'tasks',
  'discussion',
  'inspections',
  'people',
  'settings',
]);
export type ActivityCategory = z.infer<typeof activityCategorySchema>;

export const activityEntrySchema = z.object({
  id: z.number().int(),
  at: instantSchema,
  category: activityCategorySchema,
  /** Null for a change to the organization, or to a company on all of its portals. */
  portalId: idSchema.nullable(),
  /** The subject of the sentence that `text` completes. */
  actorName: z.string(),
  /** Such as `approved Trade licence for Apex Scaffold`. */
  text: z.string(),
  /** A reason, or the values that changed. */
  detail: z.string().nullable(),
  /** What the entry is about, if that has a screen. */
  target: z
    .object({
      type: z.enum(['subcontractor', 'task', 'document']),
      id: idSchema,
      qualificationId: idSchema.optional(),
      workerId: idSchema.optional(),
    })
    .nullable(),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

/** `q` searches the names of items and of people. */
export const activityQuerySchema = searchPageQuerySchema.extend({
  /** An admin may omit it, to list the whole organization. */
  portalId: idSchema.optional(),
  category: activityCategorySchema.optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;
