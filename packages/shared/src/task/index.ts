export * from './corrective-action';
export * from './labels';
export * from './permissions';
export * from './repeat';
export * from './search';
export * from './status';
