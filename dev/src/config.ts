import { getDatabaseUrl } from '@toeboard/api/testing';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY: string = path.resolve(__dirname, '../..');

const BASE_PORT = Number(process.env.DEV_PORT ?? 4000);

export const PORTS = {
  startPage: BASE_PORT,
  gateway: BASE_PORT + 1,
  api: BASE_PORT + 2,
  webMetro: BASE_PORT + 3,
  phoneMetro: BASE_PORT + 4,
};

/** Returns the database that DATABASE_URL names, or `toeboard_dev` if it names only a server. */
export function getDatabaseName(): string {
  const { DATABASE_URL } = process.env;
  return (DATABASE_URL && new URL(DATABASE_URL).pathname.slice(1)) || 'toeboard_dev';
}

/** Returns DEV_HOST, or else this computer's first external IPv4 address. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const external = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.DEV_HOST ?? external?.address ?? 'localhost';
}

export function createApiEnvironment(publicUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: getDatabaseUrl(getDatabaseName()),
    PUBLIC_URL: publicUrl,
    APP_SECRET: 'development-secret-of-32-characters',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Toeboard <no-reply@toeboard.example>',
    FILES_DIR: path.join(ROOT_DIRECTORY, '.data', 'files'),
    PORT: String(PORTS.api),
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
  };
}
