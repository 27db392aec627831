import { z } from 'zod';

/** Narrowest first: each audience adds readers to the one before it. */
export const audienceSchema = z.enum(['internal', 'company', 'portal', 'everyone']);
export type Audience = z.infer<typeof audienceSchema>;
