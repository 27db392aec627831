export * from './device';
export type * from './files';
export type * from './push';
export type * from './storage';
export type * from './transport';
export * from './views';
