export * from './answers';
export * from './labels';
export * from './score';
