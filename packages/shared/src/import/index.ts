export * from './date-order';
export * from './fields';
export * from './formula-escape';
