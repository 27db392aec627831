export { default } from '@toeboard/eslint-config';
