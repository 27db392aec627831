/** A job type. `Payload` is stored as JSON, so it holds ids and never secrets. */
export interface JobDefinition<Payload> {
  name: string;
  /** Retries use exponential backoff; 25 attempts span about three days. */
  maxAttempts: number;
  /** Lower values run first. */
  priority: number;
  /** Never set. It ties `Payload` to the definition. */
  payloadType?: Payload;
}

export function defineJob<Payload extends object>(
  name: string,
  { maxAttempts = 25, priority = 0 }: { maxAttempts?: number; priority?: number } = {},
): JobDefinition<Payload> {
  return { name, maxAttempts, priority };
}
