import { z } from 'zod';
import {
  complianceStatusSchema,
  requirementSchema,
  suspensionSchema,
  waiverSchema,
} from './compliance';
import { customValuesSchema } from './custom-field';
import { emailSchema, idSchema, instantSchema, optionalText, requiredText } from './fields';
import { LIMITS } from './limits';
import { searchPageQuerySchema } from './page';

/** A company on one portal. Clients get no contact details, custom values or worker count. */
export const subcontractorSchema = z.object({
  id: idSchema,
  portalId: idSchema,
  companyId: idSchema,
  companyName: z.string(),
  trade: z.string().nullable(),
  contactEmail: z.string().nullable(),
  phone: z.string().nullable(),
  customValues: customValuesSchema,
  complianceStatus: complianceStatusSchema,
  /** The status with waivers and suspension applied. */
  cleared: z.boolean(),
  requirements: z.array(requirementSchema),
  waivers: z.array(waiverSchema),
  suspension: suspensionSchema.nullable(),
  workerCount: z.number().int().nullable(),
  updatedAt: instantSchema,
});
export type Subcontractor = z.infer<typeof subcontractorSchema>;

const EXTENSION = /(?:x|ext\.?|extension|#):? ?(\d{1,8})$/i;

/** A phone number as a dialler takes it, with a pause before any extension. Null if it is not one. */
export function dialString(phone: string): string | null {
  const extension = EXTENSION.exec(phone);
  const main = phone.slice(0, extension?.index);
  const dialled = main.replace(/^(\(?\+.*)\(0\)/, '$1').replace(/[\s().,/–-]/g, '');
  if (!/^\+?\d{6,17}$/.test(dialled)) return null;
  return extension ? `${dialled},${extension[1]}` : dialled;
}

/** Text that may be left out. A blank is stored as null. */
function blankOr(filled: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string('Enter some text')
    .nullable()
    .overwrite((text) => text?.trim() || null)
    .pipe(filled.nullable());
}

const phoneSchema = optionalText(60).refine(
  (phone) => dialString(phone) !== null,
  'Enter a phone number such as +44 20 7946 0958',
);

const subcontractorFields = z.object({
  companyName: requiredText(LIMITS.companyNameLength, 'Enter the company name'),
  trade: blankOr(optionalText(LIMITS.titleLength)).optional(),
  contactEmail: blankOr(emailSchema).optional(),
  phone: blankOr(phoneSchema).optional(),
  customValues: customValuesSchema.optional(),
});

export const createSubcontractorSchema = subcontractorFields.extend({
  id: idSchema.optional(),
  /** Confirms that this is a company the organization already knows. */
  companyId: idSchema.optional(),
});
export type CreateSubcontractor = z.infer<typeof createSubcontractorSchema>;

/** `customValues` changes only the keys that it holds. */
export const updateSubcontractorSchema = subcontractorFields.partial();
export type UpdateSubcontractor = z.infer<typeof updateSubcontractorSchema>;

export const subcontractorQuerySchema = searchPageQuerySchema.extend({
  status: complianceStatusSchema.optional(),
  cleared: z.stringbool().optional(),
});
export type SubcontractorQuery = z.infer<typeof subcontractorQuerySchema>;

/** A company that a manager may confirm and add to a portal. */
export const knownCompanySchema = z.object({
  id: idSchema,
  name: z.string(),
  trade: z.string().nullable(),
  /** Set when it is on that portal already. */
  subcontractorId: idSchema.nullable(),
});
export type KnownCompany = z.infer<typeof knownCompanySchema>;
