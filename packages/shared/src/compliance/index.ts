export * from './cover';
export * from './evaluation';
export * from './reasons';
export * from './record';
export * from './requirements';
export * from './warnings';
