export * from './cover-gaps';
export * from './expiry-forecast';
export * from './matrix';
export * from './titles';
