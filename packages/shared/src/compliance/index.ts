export * from './cover';
export * from './judge';
export * from './reasons';
export * from './record';
export * from './requirements';
export * from './warnings';
