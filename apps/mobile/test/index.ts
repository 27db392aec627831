export { createMemoryDevice, type MemoryDevice } from './device/memory-device';
export * from './factories';
export { pressButton, pressControl } from './press';
export { advanceTime, renderApp } from './render-app';
export { MemoryServer, SERVER_URL } from './server/memory-server';
export { HttpError, paginateRows, requireRow } from './server/responses';
