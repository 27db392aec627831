import { z } from 'zod';
import { emailSchema, idSchema, instantSchema } from './fields';
import { portalRoleSchema } from './portal';

export const portalMemberSchema = z.object({
  portalId: idSchema,
  userId: idSchema,
  role: portalRoleSchema,
  subcontractorId: idSchema.nullable(),
  companyName: z.string().nullable(),
  displayName: z.string(),
  /** Null for guests, who see names only. */
  email: z.string().nullable(),
  /** An admin is a manager of every portal, and cannot be removed from just one. */
  isAdmin: z.boolean(),
});
export type PortalMember = z.infer<typeof portalMemberSchema>;

export const memberCountSchema = z.object({ memberCount: z.number().int() });
export type MemberCount = z.infer<typeof memberCountSchema>;

export const updateMemberSchema = z
  .object({ role: portalRoleSchema, subcontractorId: idSchema.nullish() })
  .refine(({ role, subcontractorId }) => role !== 'subcontractor' || subcontractorId, {
    path: ['subcontractorId'],
    message: 'Choose the company that this contact belongs to',
  });
export type UpdateMember = z.infer<typeof updateMemberSchema>;

export const createInviteSchema = updateMemberSchema.safeExtend({ email: emailSchema });
export type CreateInvite = z.infer<typeof createInviteSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  email: z.string(),
  role: portalRoleSchema,
  subcontractorId: idSchema.nullable(),
  /** Someone who is already in the organization is added at once, as `accepted`. */
  state: z.enum(['waiting', 'lapsed', 'accepted']),
  sentAt: instantSchema,
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

/** A user of the organization who is not in the portal yet. */
export const invitableUserSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
});
export type InvitableUser = z.infer<typeof invitableUserSchema>;
