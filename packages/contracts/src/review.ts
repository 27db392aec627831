import { z } from 'zod';
import { idSchema } from './fields';
import { qualificationSchema } from './qualification';
import { subcontractorSchema } from './subcontractor';

/** A pending record, read through one portal that the reviewer manages. */
export const reviewItemSchema = qualificationSchema.extend({
  portalId: idSchema,
  companyName: z.string(),
  workerName: z.string().nullable(),
  /** Whether its type needs `expiresOn`. */
  expires: z.boolean(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

/** A company on one portal where at least one of its `requirements` is expiring. */
export const expiringSubcontractorSchema = subcontractorSchema.pick({
  id: true,
  portalId: true,
  companyName: true,
  requirements: true,
});
export type ExpiringSubcontractor = z.infer<typeof expiringSubcontractorSchema>;

export const homeCountsSchema = z.object({
  pendingRecords: z.number().int(),
  overdueTasks: z.number().int(),
  expiringRequirements: z.number().int(),
});
export type HomeCounts = z.infer<typeof homeCountsSchema>;

/** What waits for the user's decision in one portal. At least one count is above zero. */
export const followUpSchema = z.object({
  portalId: idSchema,
  newHazardCount: z.number().int(),
  /** Completed corrective actions that the user may verify. */
  verifiableActionCount: z.number().int(),
});
export type FollowUp = z.infer<typeof followUpSchema>;
