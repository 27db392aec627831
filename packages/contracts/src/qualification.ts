import { z } from 'zod';
import { MAX_REASON_LENGTH } from './compliance';
import { calendarDateSchema, idSchema, instantSchema, optionalText } from './fields';
import { storedFileSchema } from './file';
import { pageQuerySchema } from './page';

export const qualificationStateSchema = z.enum(['pending', 'approved', 'rejected', 'revoked']);
export type QualificationState = z.infer<typeof qualificationStateSchema>;

export const qualificationSchema = z.object({
  id: idSchema,
  /** A record belongs to a company. This is the company on the portal that it is read through. */
  subcontractorId: idSchema,
  companyId: idSchema,
  workerId: idSchema.nullable(),
  typeId: idSchema,
  typeName: z.string(),
  warnDays: z.number().int(),
  number: z.string().nullable(),
  /** Null when an imported sheet did not give it. */
  issuedOn: calendarDateSchema.nullable(),
  /** The first day that counts: `issuedOn`, or else the day the record was entered. */
  startsOn: calendarDateSchema,
  expiresOn: calendarDateSchema.nullable(),
  /** Null for clients, as are `evidence` and `reason`. */
  evidenceDocId: idSchema.nullable(),
  /** The version that was submitted for review. Later versions do not change it. */
  evidence: storedFileSchema.extend({ version: z.number().int() }).nullable(),
  state: qualificationStateSchema,
  /** Why it was rejected or revoked. */
  reason: z.string().nullable(),
  reviewedBy: idSchema.nullable(),
  reviewedAt: instantSchema.nullable(),
  /** Null for guests, as are `reviewedBy` and `submitterName`. */
  reviewerName: z.string().nullable(),
  submitterName: z.string().nullable(),
  createdAt: instantSchema,
});
export type Qualification = z.infer<typeof qualificationSchema>;

interface RecordDates {
  issuedOn?: string | null;
  expiresOn?: string | null;
}

/** Returns the validation message for `expiresOn`, if it is invalid. */
export function getExpiryError(
  dates: RecordDates,
  type?: { expires: boolean },
): string | undefined {
  const { issuedOn, expiresOn } = dates;
  if (!expiresOn) return type?.expires ? 'Enter the expiry date' : undefined;
  if (issuedOn && expiresOn < issuedOn) return 'The expiry date cannot be before the issue date';
  return undefined;
}

const qualificationFields = z.object({
  id: idSchema.optional(),
  typeId: z.string('Choose a type').min(1, 'Choose a type').pipe(idSchema),
  workerId: idSchema.nullish(),
  issuedOn: z
    .string('Enter the issue date')
    .min(1, 'Enter the issue date')
    .pipe(calendarDateSchema),
  expiresOn: calendarDateSchema.nullish(),
  number: optionalText(120).nullish(),
  evidenceDocId: idSchema.nullish(),
  state: qualificationStateSchema.extract(['pending', 'approved']).default('pending'),
});

/** Builds the schema of a new record. `expiresOn` is required for those of `types` that expire. */
export function buildQualificationSchema(
  types: readonly { id: string; expires: boolean }[],
): typeof qualificationFields {
  return qualificationFields.superRefine((record, context) => {
    const type = types.find(({ id }) => id === record.typeId);
    const message = getExpiryError(record, type);
    if (message) context.addIssue({ code: 'custom', path: ['expiresOn'], message });
  });
}

export const createQualificationSchema = buildQualificationSchema([]);
export type CreateQualification = z.infer<typeof createQualificationSchema>;

/** A decision. While a record is pending, its reviewer may also correct what was typed. */
export const updateQualificationSchema = qualificationFields
  .pick({ issuedOn: true, expiresOn: true, number: true, evidenceDocId: true })
  .extend({ state: qualificationStateSchema, reason: optionalText(MAX_REASON_LENGTH).nullable() })
  .partial()
  .refine(({ state, reason }) => reason || (state !== 'rejected' && state !== 'revoked'), {
    path: ['reason'],
    message: 'Give a reason',
  });
export type UpdateQualification = z.infer<typeof updateQualificationSchema>;

/** Lists the company's own records, or with `workerId` that worker's. */
export const qualificationQuerySchema = pageQuerySchema.extend({ workerId: idSchema.optional() });
export type QualificationQuery = z.infer<typeof qualificationQuerySchema>;
