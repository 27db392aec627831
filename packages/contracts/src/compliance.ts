import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, requiredText } from './fields';

/** Worst first, which is also the order of lists. */
export const complianceStatusSchema = z.enum(['missing', 'expired', 'expiring', 'compliant']);
export type ComplianceStatus = z.infer<typeof complianceStatusSchema>;

/** The first and last day of unbroken cover, both included. A null end is unbounded. */
const coverSpanSchema = z.tuple([calendarDateSchema, calendarDateSchema.nullable()]);
export type CoverSpan = z.infer<typeof coverSpanSchema>;

/** A type required of a holder on a portal, with the data to evaluate it on any date. */
export const requirementSchema = z.object({
  typeId: idSchema,
  name: z.string(),
  warnDays: z.number().int(),
  /** What the approved records cover together, earliest first. */
  cover: z.array(coverSpanSchema),
  waivedUntil: calendarDateSchema.optional(),
});
export type Requirement = z.infer<typeof requirementSchema>;

export const MAX_REASON_LENGTH = 500;

/** The body of a suspension, and the form of a rejection or a revocation. */
export const reasonInputSchema = z.object({
  reason: requiredText(MAX_REASON_LENGTH, 'Give a reason'),
});
export type ReasonInput = z.infer<typeof reasonInputSchema>;

/** Clients learn that there is an exception, but not why. */
const exceptionSchema = z.object({ reason: z.string().nullable(), since: instantSchema });

export const suspensionSchema = exceptionSchema;
export type Suspension = z.infer<typeof suspensionSchema>;

export const waiverSchema = exceptionSchema.extend({ typeId: idSchema, until: calendarDateSchema });
export type Waiver = z.infer<typeof waiverSchema>;

export const createWaiverSchema = reasonInputSchema.extend({
  typeId: z.string('Choose a requirement').min(1, 'Choose a requirement').pipe(idSchema),
  until: z.string('Enter the last day').min(1, 'Enter the last day').pipe(calendarDateSchema),
});
export type CreateWaiver = z.infer<typeof createWaiverSchema>;

/** Extends `createWaiverSchema` to reject an `until` before `today`. */
export function buildWaiverSchema(today: string): typeof createWaiverSchema {
  return createWaiverSchema.refine(({ until }) => until >= today, {
    path: ['until'],
    message: 'Choose today or a later day',
  });
}
