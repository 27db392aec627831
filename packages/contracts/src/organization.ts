import { z } from 'zod';
import { idSchema, instantSchema, optionalText, timeZoneSchema } from './fields';

export const orgRoleSchema = z.enum(['admin', 'member']);
export type OrgRole = z.infer<typeof orgRoleSchema>;

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  createdAt: instantSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

const organizationFields = z.object({
  name: optionalText(80).min(2, 'Enter a name of at least 2 characters'),
  timeZone: timeZoneSchema,
});

export const createOrganizationSchema = organizationFields.extend({ id: idSchema.optional() });
export type CreateOrganization = z.infer<typeof createOrganizationSchema>;

export const updateOrganizationSchema = organizationFields.partial();
export type UpdateOrganization = z.infer<typeof updateOrganizationSchema>;

export const userSchema = z.object({
  id: idSchema,
  authId: z.string(),
  email: z.string(),
  displayName: z.string(),
  orgId: idSchema,
  orgRole: orgRoleSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z.object({ orgRole: orgRoleSchema });
export type UpdateUser = z.infer<typeof updateUserSchema>;

/** Who takes the open tasks of the person being removed. Left out, the remover does. */
export const handOverQuerySchema = z.object({ reassignTo: idSchema.optional() });
export type HandOverQuery = z.infer<typeof handOverQuerySchema>;

export const workloadQuerySchema = z.object({ portalId: idSchema.optional() });
export type WorkloadQuery = z.infer<typeof workloadQuerySchema>;

export const workloadSchema = z.object({ openTasks: z.number().int() });
export type Workload = z.infer<typeof workloadSchema>;
