export * from './mention-query';
export * from './mention-text';
