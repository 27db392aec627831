import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema } from './fields';
import { createQualificationSchema, getExpiryError } from './qualification';

export const MAX_RECORDS_PER_SUBMISSION = 100;

/** A qualification that a company, or one of its workers, has yet to get approved. */
export const renewalItemSchema = z.object({
  typeId: idSchema,
  typeName: z.string(),
  /** Whether a record of the type needs `expiresOn`. */
  expires: z.boolean(),
  required: z.boolean(),
  workerId: idSchema.nullable(),
  workerName: z.string().nullable(),
  /** In the order of lists. `pending` needs nothing more from the company. */
  status: z.enum(['rejected', 'missing', 'expired', 'expiring', 'pending']),
  /** The last day of the current or latest cover. */
  endsOn: calendarDateSchema.nullable(),
  /** The first day of approved cover that is still in the future. */
  resumesOn: calendarDateSchema.nullable(),
  rejectionReason: z.string().nullable(),
});
export type RenewalItem = z.infer<typeof renewalItemSchema>;

export const outstandingItemsSchema = z.object({
  items: z.array(renewalItemSchema.extend({ subcontractorId: idSchema })),
});
export type OutstandingItems = z.infer<typeof outstandingItemsSchema>;

export const renewalRequestKindSchema = z.enum(['manual', 'automatic', 'rejection']);

/** One e-mail to a company's contact, and the link in it. */
export const renewalRequestSchema = z.object({
  id: idSchema,
  kind: renewalRequestKindSchema,
  email: z.string(),
  itemLabels: z.array(z.string()),
  /** What was rejected and why. Set only for the `rejection` kind. */
  rejectionText: z.string().nullable(),
  senderName: z.string().nullable(),
  /** False until the mail server has accepted the e-mail. */
  isSent: z.boolean(),
  linkState: z.enum(['active', 'expired', 'revoked', 'none']),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  /** The time of the latest submission through the link. */
  submittedAt: instantSchema.nullable(),
});
export type RenewalRequest = z.infer<typeof renewalRequestSchema>;

export const chasingSettingSchema = z.object({ isEnabled: z.boolean() });
export type ChasingSetting = z.infer<typeof chasingSettingSchema>;

/** Everything that the holder of a link may know. */
export const renewalLinkSchema = z.object({
  organizationName: z.string(),
  companyName: z.string(),
  items: z.array(renewalItemSchema),
});
export type RenewalLink = z.infer<typeof renewalLinkSchema>;

const { typeId, workerId, issuedOn, expiresOn, number } = createQualificationSchema.shape;

/** The values that are typed from a certificate. */
export const recordValuesSchema = z.object({ issuedOn, expiresOn, number });
export type RecordValues = z.infer<typeof recordValuesSchema>;

/** A refinement for form values that carry their type's `expires` flag. */
export function validateExpiry(
  values: { issuedOn?: string | null; expiresOn?: string | null; expires: boolean },
  context: z.RefinementCtx,
): void {
  const message = getExpiryError(values, values);
  if (message) context.addIssue({ code: 'custom', path: ['expiresOn'], message });
}

const submittedRecordSchema = recordValuesSchema.extend({ typeId, workerId });
export type SubmittedRecord = z.infer<typeof submittedRecordSchema>;

function parseJsonField(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'records must be a JSON array' });
    return z.NEVER;
  }
}

/** The multipart text field beside `file`, which is the evidence of all the `records`. */
export const renewalSubmissionSchema = z.object({
  records: z
    .string('records must be a JSON array')
    .transform(parseJsonField)
    .pipe(
      z
        .array(submittedRecordSchema)
        .min(1, 'Choose what this file covers')
        .max(
          MAX_RECORDS_PER_SUBMISSION,
          `One file can cover at most ${MAX_RECORDS_PER_SUBMISSION} items`,
        ),
    ),
});
