import { z } from 'zod';
import { customFieldListSchema, customFieldSchema } from './custom-field';
import { idSchema, requiredText } from './fields';
import { LIMITS } from './limits';
import { pageQuerySchema } from './page';

export const portalTypeSchema = z.enum(
  ['client_project', 'subcontractor_tracking', 'document_control', 'audit_compliance', 'custom'],
  'Choose a type',
);
export type PortalType = z.infer<typeof portalTypeSchema>;

export const portalModuleSchema = z.enum([
  'subcontractors',
  'documents',
  'tasks',
  'chat',
  'inspections',
]);
export type PortalModule = z.infer<typeof portalModuleSchema>;

export const portalRoleSchema = z.enum(
  ['manager', 'member', 'client', 'subcontractor'],
  'Choose a role',
);
export type PortalRole = z.infer<typeof portalRoleSchema>;

const count = z.number().int();

/** Each figure counts only what the viewer may see. */
const portalCountsSchema = z.object({
  openTasks: count,
  expiringQualifications: count,
  compliant: count,
  expiring: count,
  expired: count,
  missing: count,
  cleared: count,
});
export type PortalCounts = z.infer<typeof portalCountsSchema>;

export const portalSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  typeLabel: portalTypeSchema,
  modules: z.array(portalModuleSchema),
  color: z.string(),
  customFields: z.array(customFieldSchema),
  archived: z.boolean(),
  /** The viewer's role here. An admin is a manager everywhere. */
  role: portalRoleSchema,
  /** The viewer's own company, for a subcontractor contact. */
  subcontractorId: idSchema.nullable(),
  counts: portalCountsSchema,
});
export type Portal = z.infer<typeof portalSchema>;

const portalFields = z.object({
  name: requiredText(LIMITS.titleLength, 'Enter a name'),
  typeLabel: portalTypeSchema,
  modules: z
    .array(portalModuleSchema, 'Turn on at least one module')
    .min(1, 'Turn on at least one module')
    .overwrite((chosen) => portalModuleSchema.options.filter((module) => chosen.includes(module))),
  color: z.string('Choose a colour').regex(/^#[0-9a-f]{6}$/i, 'Give the colour as #RRGGBB'),
  customFields: customFieldListSchema.optional(),
});

export const createPortalSchema = portalFields.extend({ id: idSchema.optional() });
export type CreatePortal = z.infer<typeof createPortalSchema>;

export const updatePortalSchema = portalFields.extend({ archived: z.boolean() }).partial();
export type UpdatePortal = z.infer<typeof updatePortalSchema>;

export const portalQuerySchema = pageQuerySchema.extend({ archived: z.stringbool().optional() });
export type PortalQuery = z.infer<typeof portalQuerySchema>;
