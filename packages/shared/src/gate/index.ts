export * from './card-code';
export * from './decision';
export * from './search';
