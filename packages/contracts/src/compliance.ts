import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, requiredText } from './fields';

/** Worst first, which is also the order of lists. */
export const complianceStatusSchema = z.enum(['missing', 'expired', 'expiring', 'compliant']);
export type ComplianceStatus = z.infer<typeof complianceStatusSchema>;

/** The first and last day of unbroken cover, both included. A null end never comes. */
const coverSpanSchema = z.tuple([calendarDateSchema, calendarDateSchema.nullable()]);
export type CoverSpan = z.infer<typeof coverSpanSchema>;

/** A type that someone owes on a portal, with all that is needed to judge it on any day. */
export const requirementSchema = z.object({
  typeId: idSchema,
  name: z.string(),
  warnDays: z.number().int(),
  /** What the approved records cover together, earliest first. */
  cover: z.array(coverSpanSchema),
  waivedUntil: calendarDateSchema.optional(),
});
export type Requirement = z.infer<typeof requirementSchema>;

export const REASON_LENGTH = 500;

/** The body of a suspension, and the form of a rejection or a revocation. */
export const giveReasonSchema = z.object({ reason: requiredText(REASON_LENGTH, 'Give a reason') });
export type GiveReason = z.infer<typeof giveReasonSchema>;

/** Clients learn that there is an exception, but not why. */
const exceptionSchema = z.object({ reason: z.string().nullable(), since: instantSchema });

export const suspensionSchema = exceptionSchema;

export const waiverSchema = exceptionSchema.extend({ typeId: idSchema, until: calendarDateSchema });
export type Waiver = z.infer<typeof waiverSchema>;

export const createWaiverSchema = giveReasonSchema.extend({
  typeId: z.string('Choose a requirement').min(1, 'Choose a requirement').pipe(idSchema),
  until: z.string('Enter the last day').min(1, 'Enter the last day').pipe(calendarDateSchema),
});
export type CreateWaiver = z.infer<typeof createWaiverSchema>;

/** A waiver's rules that depend on the day. */
export function waiverSchemaOn(today: string): typeof createWaiverSchema {
  return createWaiverSchema.refine(({ until }) => until >= today, {
    path: ['until'],
    message: 'Choose today or a later day',
  });
}
