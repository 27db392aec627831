import { z } from 'zod';
import { idSchema } from './fields';

/** What deleting the caller's account would do to one of their organizations. */
export const deletionEffectSchema = z.object({
  orgId: idSchema,
  organizationName: z.string(),
  /**
   * - `leave`: another admin remains.
   * - `close`: the caller is the only user.
   * - `blocked`: the caller is the only admin of other users, which prevents the deletion.
   */
  outcome: z.enum(['leave', 'close', 'blocked']),
});
export type DeletionEffect = z.infer<typeof deletionEffectSchema>;
