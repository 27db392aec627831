export * from './items';
export * from './schedule';
