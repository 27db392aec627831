import { errorBodySchema } from '@toeboard/contracts';
import { z } from 'zod';

export const UNREACHABLE = "Can't reach the server";

const refusalSchema = errorBodySchema
  .pick({ message: true, details: true })
  .extend({ status: z.number().min(400) });

/** The server's answer, when that is what the error is. */
export function refusalOf(error: unknown): z.infer<typeof refusalSchema> | undefined {
  return refusalSchema.safeParse(error).data;
}

/** Words for a person. Only a refusal's own message is ever shown. */
export function errorText(error: unknown): string {
  const refusal = refusalOf(error);
  if (!refusal) return UNREACHABLE;
  return refusal.status < 500 ? refusal.message : 'The server had a problem. Try again.';
}
