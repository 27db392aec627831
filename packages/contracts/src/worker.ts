import { z } from 'zod';
import { requirementSchema } from './compliance';
import { idSchema, instantSchema, requiredText } from './fields';
import { storedFileSchema } from './file';
import { LIMITS } from './limits';
import { searchPageQuerySchema } from './page';
import { createSubcontractorSchema } from './subcontractor';

/** A worker belongs to a company. `subcontractorId` is that company on the portal it is read through. */
export const workerSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  subcontractorId: idSchema,
  companyId: idSchema,
  companyName: z.string(),
  name: z.string(),
  trade: z.string().nullable(),
  photo: storedFileSchema.nullable(),
  /** Null while the card is withdrawn. */
  cardId: idSchema.nullable(),
  /** When the card was issued or withdrawn. */
  cardChangedAt: instantSchema,
  removedAt: instantSchema.nullable(),
  /** What this portal requires of the worker. The company's own requirements are not included. */
  requirements: z.array(requirementSchema),
});
export type Worker = z.infer<typeof workerSchema>;

const workerFields = z.object({
  name: requiredText(LIMITS.titleLength, "Enter the worker's name"),
  trade: createSubcontractorSchema.shape.trade,
  /** An uploaded image. The server stores a cropped copy under another key. */
  photoKey: idSchema.nullish(),
});

export const createWorkerSchema = workerFields.extend({ id: idSchema.optional() });
export type CreateWorker = z.infer<typeof createWorkerSchema>;

export const updateWorkerSchema = workerFields.partial();
export type UpdateWorker = z.infer<typeof updateWorkerSchema>;

export const workerQuerySchema = searchPageQuerySchema.extend({
  removed: z.stringbool().default(false),
});
export type WorkerQuery = z.infer<typeof workerQuerySchema>;

export const MAX_CARDS_PER_FILE = 200;

/** One worker's card, or those of MAX_CARDS_PER_FILE workers from `offset` in name order. */
export const cardSheetQuerySchema = z.object({
  workerId: idSchema.optional(),
  offset: z.coerce.number().int().min(0).default(0),
});
export type CardSheetQuery = z.infer<typeof cardSheetQuerySchema>;
