import { z } from 'zod';
import { idSchema } from './fields';

/** An organization's progress towards its first compliant company. */
export const onboardingSchema = z.object({
  /** Never reverts to false. */
  isFinished: z.boolean(),
  /** Whether any qualification type is required of companies. */
  hasRequiredType: z.boolean(),
  /** An active portal with the Subcontractors module. */
  portalId: idSchema.nullable(),
  /** A subcontractor on such a portal. */
  subcontractorId: idSchema.nullable(),
});
export type Onboarding = z.infer<typeof onboardingSchema>;
