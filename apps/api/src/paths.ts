import path from 'node:path';

// `__dirname` is apps/api/src in tests and apps/api/dist in the bundle.
export const MIGRATIONS_DIRECTORY: string = path.resolve(__dirname, '../migrations');
export const WEB_APP_DIRECTORY: string = path.resolve(__dirname, '../../web/dist');
