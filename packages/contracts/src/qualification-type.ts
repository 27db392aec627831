import { z } from 'zod';
import { idSchema, requiredText } from './fields';
import { LIMITS } from './limits';

export const holderSchema = z.enum(['company', 'worker']);
export type Holder = z.infer<typeof holderSchema>;

export const tradeSchema = z.object({ id: idSchema, name: z.string() });
export type Trade = z.infer<typeof tradeSchema>;

export const updateTradeSchema = z.object({
  name: requiredText(LIMITS.titleLength, 'Enter the trade'),
});
export type UpdateTrade = z.infer<typeof updateTradeSchema>;

export const createTradeSchema = updateTradeSchema.extend({ id: idSchema.optional() });
export type CreateTrade = z.infer<typeof createTradeSchema>;

export const qualificationTypeSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  required: z.boolean(),
  warnDays: z.number().int(),
  /** Whether its records must have an expiry date. */
  expires: z.boolean(),
  heldBy: holderSchema,
  /** The trades that require it. Empty means all. */
  tradeIds: z.array(idSchema),
  /** The portals that require it. Empty means all. */
  portalIds: z.array(idSchema),
});
export type QualificationType = z.infer<typeof qualificationTypeSchema>;

const WARN_DAYS_ERROR = 'Enter a whole number of days from 0 to 3,650';

const idSetSchema = z
  .array(idSchema)
  .max(LIMITS.pageRows, `Choose at most ${LIMITS.pageRows}`)
  .overwrite((ids) => [...new Set(ids)]);

const typeFields = z.object({
  name: requiredText(LIMITS.titleLength, 'Enter a name'),
  required: z.boolean(),
  warnDays: z.int(WARN_DAYS_ERROR).min(0, WARN_DAYS_ERROR).max(3650, WARN_DAYS_ERROR),
  expires: z.boolean(),
  heldBy: holderSchema,
  tradeIds: idSetSchema,
  portalIds: idSetSchema,
});

export const createQualificationTypeSchema = typeFields.extend({
  id: idSchema.optional(),
  warnDays: typeFields.shape.warnDays.default(30),
  expires: z.boolean().default(true),
  heldBy: holderSchema.default('company'),
  tradeIds: idSetSchema.default([]),
  portalIds: idSetSchema.default([]),
});
export type CreateQualificationType = z.infer<typeof createQualificationTypeSchema>;

export const updateQualificationTypeSchema = typeFields.partial();
export type UpdateQualificationType = z.infer<typeof updateQualificationTypeSchema>;
