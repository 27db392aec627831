import { z } from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  APP_SECRET: z.string().min(32, 'expected at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),
  FILES_DIR: z.string(),
  PORT: z.coerce.number().int().min(0).max(65_535),
  HOST: z.string(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  /** Size of each of the two pools, one for single statements and one for transactions. */
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  /** Time limit for reading one document's text and rendering its thumbnail. */
  EXTRACTION_TIMEOUT_MS: z.coerce.number().int().min(1).default(30_000),
  /** A server that sends no heartbeat for this long is considered dead, and its jobs are run again. */
  FAILOVER_TIMEOUT_MS: z.coerce.number().int().min(1000).max(3_600_000).default(20_000),
  /** Comma-separated e-mail addresses and `@domain` entries, or `*` for anyone. */
  ORGANIZATION_CREATORS: z
    .string()
    .default('*')
    .transform((list) => list.split(',').map((entry) => entry.trim().toLowerCase()))
    .pipe(z.array(z.string().regex(/^(\*|\S*@\S+)$/, 'expected *, an address or an @domain'))),
});

export const s3SettingsSchema = z.object({
  S3_ENDPOINT: z
    .string()
    .regex(/^https?:\/\/[\w.-]+(:\d+)?\/?$/, 'expected an http:// or https:// URL with no path'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});
export type S3Settings = z.infer<typeof s3SettingsSchema>;

/** `s3` is present if any of its settings is set. */
export type Settings = z.infer<typeof settingsSchema> & { s3?: S3Settings };

/** Injection token of the parsed `Settings`. */
export const SETTINGS: symbol = Symbol('Settings');

export class SettingsError extends Error {}

/** Parses `environment`, treating empty values as unset. Throws a `SettingsError` naming each bad setting. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(values);
  const hasS3Settings = Object.keys(s3SettingsSchema.shape).some((name) => name in values);
  const s3Result = hasS3Settings ? s3SettingsSchema.safeParse(values) : undefined;
  if (result.success && !s3Result?.error) return { ...result.data, s3: s3Result?.data };

  const issues = [...(result.error?.issues ?? []), ...(s3Result?.error?.issues ?? [])];
  const lines = issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `Setting ${name} is invalid: ${message}` : `Setting ${name} is missing`;
  });
  throw new SettingsError(lines.join('\n'));
}
