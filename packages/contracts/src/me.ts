import { z } from 'zod';
import { idSchema, requiredText } from './fields';
import { organizationSchema, orgRoleSchema, userSchema } from './organization';

/** The User's own fields are null until the person belongs to an organization. */
export const meSchema = userSchema.extend({
  id: idSchema.nullable(),
  orgId: idSchema.nullable(),
  orgRole: orgRoleSchema.nullable(),
  pushToken: z.string().nullable(),
  /** False while `displayName` is only a guess from the e-mail address. */
  hasName: z.boolean(),
  canCreateOrganization: z.boolean(),
  organizations: z.array(organizationSchema.extend({ userId: idSchema, orgRole: orgRoleSchema })),
});
export type Me = z.infer<typeof meSchema>;

export const updateMeSchema = z.object({ displayName: requiredText(80, 'Enter your name') });
export type UpdateMe = z.infer<typeof updateMeSchema>;

export const pushTokenSchema = z.object({ token: requiredText(400, 'Give the push token') });
export type PushToken = z.infer<typeof pushTokenSchema>;

/** An organization that invited the person after they signed in. */
export const waitingInviteSchema = z.object({ orgId: idSchema, organizationName: z.string() });
export type WaitingInvite = z.infer<typeof waitingInviteSchema>;
