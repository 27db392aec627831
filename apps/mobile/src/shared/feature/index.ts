export * from './feature';
export * from './Slot';
export type * from './slots';
