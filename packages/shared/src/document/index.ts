export * from './permissions';
export * from './search';
