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
import { pageQuerySchema, searchPageQuerySchema } from './page';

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

const EXTENSION_PATTERN = /(?:x|ext\.?|extension|#):? ?(\d{1,8})$/i;

/** Converts `phone` for a `tel:` URL, with a pause before any extension. Returns null if it is invalid. */
export function toDialString(phone: string): string | null {
  const extension = EXTENSION_PATTERN.exec(phone);
  const main = phone.slice(0, extension?.index);
  const dialString = main.replace(/^(\(?\+.*)\(0\)/, '$1').replace(/[\s().,/–-]/g, '');
  if (!/^\+?\d{6,17}$/.test(dialString)) return null;
  return extension ? `${dialString},${extension[1]}` : dialString;
}

/** Parses blank text as null, and any other text with `schema`. */
function allowBlank(schema: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string('Enter some text')
    .nullable()
    .overwrite((text) => text?.trim() || null)
    .pipe(schema.nullable());
}

const phoneSchema = optionalText(60).refine(
  (phone) => toDialString(phone) !== null,
  'Enter a phone number such as +44 20 7946 0958',
);

const subcontractorFields = z.object({
  companyName: requiredText(LIMITS.companyNameLength, 'Enter the company name'),
  trade: allowBlank(optionalText(LIMITS.titleLength)).optional(),
  contactEmail: allowBlank(emailSchema).optional(),
  phone: allowBlank(phoneSchema).optional(),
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

export const knownCompanyQuerySchema = pageQuerySchema.extend({
  q: subcontractorFields.shape.companyName,
});
export type KnownCompanyQuery = z.infer<typeof knownCompanyQuerySchema>;

/** The error code of a create that names a known company without confirming its `companyId`. */
export const KNOWN_COMPANY_CODE = 'known_company';
