import { z } from 'zod';

export const API_PREFIX = '/api/v1';
export const ORGANIZATION_HEADER = 'x-organization-id';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const errorBodySchema = z.object({
  statusCode: z.number().int(),
  code: z.string(),
  message: z.string(),
  details: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
export type FieldProblem = NonNullable<ErrorBody['details']>[number];
