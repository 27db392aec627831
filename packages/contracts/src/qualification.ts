import { z } from 'zod';

export const qualificationStateSchema = z.enum(['pending', 'approved', 'rejected', 'revoked']);
export type QualificationState = z.infer<typeof qualificationStateSchema>;

export const holderSchema = z.enum(['company', 'worker']);
export type Holder = z.infer<typeof holderSchema>;
