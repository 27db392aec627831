export * from './deletion';
export * from './search';
