import { z } from 'zod';
import { emailSchema, idSchema, instantSchema, optionalText } from './fields';

export const requestCodeSchema = z.object({ email: emailSchema });
export type RequestCode = z.infer<typeof requestCodeSchema>;

const deviceName = optionalText(120).optional();

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the six-digit code')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
  deviceName,
});
export type VerifyCode = z.infer<typeof verifyCodeSchema>;

/** The mailed link is `PUBLIC_URL/sign-in/link?token=…`; only posting its token spends it. */
export const verifyLinkSchema = z.object({ token: z.string().min(1).max(200), deviceName });
export type VerifyLink = z.infer<typeof verifyLinkSchema>;

export const signedInSchema = z.object({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: instantSchema,
  lastSeenAt: instantSchema,
  isCurrent: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;
