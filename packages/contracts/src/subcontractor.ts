import { z } from 'zod';

/** Worst first, which is also the order of lists. */
export const complianceStatusSchema = z.enum(['missing', 'expired', 'expiring', 'compliant']);
export type ComplianceStatus = z.infer<typeof complianceStatusSchema>;
