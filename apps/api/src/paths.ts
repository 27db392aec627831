import path from 'node:path';

// `__dirname` is apps/api/src in tests and apps/api/dist in the bundle.
export const MIGRATIONS_DIRECTORY: string = path.resolve(__dirname, '../migrations');
/** The entries of child processes. Node cannot run them from source, so tests build them too. */
export const WORKERS_DIRECTORY: string = path.resolve(__dirname, '../dist/workers');
export const WEB_APP_DIRECTORY: string = path.resolve(__dirname, '../../web/dist');
