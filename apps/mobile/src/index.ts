export { createApp } from './create-app';
export type * from './shared/device';
export * from './shared/device/common';
