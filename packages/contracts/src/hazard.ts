import { z } from 'zod';
import { idSchema, instantSchema, requiredText } from './fields';
import { storedFileSchema } from './file';
import { pageQuerySchema } from './page';

export const hazardKindSchema = z.enum(['hazard', 'near_miss', 'spill']);
export type HazardKind = z.infer<typeof hazardKindSchema>;

/** `actioned`: a corrective action was raised. `closed`: a manager decided that none is needed. */
export const hazardStateSchema = z.enum(['new', 'actioned', 'closed']);
export type HazardState = z.infer<typeof hazardStateSchema>;

export const hazardSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  kind: hazardKindSchema,
  description: z.string(),
  photo: storedFileSchema.nullable(),
  state: hazardStateSchema,
  /** Why it was closed. The reporter sees it. */
  closingNote: z.string().nullable(),
  reportedBy: idSchema,
  reporterName: z.string(),
  reportedAt: instantSchema,
});
export type Hazard = z.infer<typeof hazardSchema>;

export const createHazardSchema = z.object({
  id: idSchema.optional(),
  kind: hazardKindSchema,
  description: requiredText(500, 'Say what you saw, and where'),
  photoKey: idSchema.optional(),
  reportedAt: instantSchema.optional(),
});
export type CreateHazard = z.infer<typeof createHazardSchema>;

export const closeHazardSchema = z.object({ closingNote: requiredText(500, 'Give a reason') });
export type CloseHazard = z.infer<typeof closeHazardSchema>;

export const hazardQuerySchema = pageQuerySchema.extend({ state: hazardStateSchema.optional() });
export type HazardQuery = z.infer<typeof hazardQuerySchema>;
