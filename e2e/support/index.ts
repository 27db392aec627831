export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { getRelativeDate, today } from './dates';
export { test } from './fixtures';
export { goOfflineWhenCached } from './offline';
export { expectRowOrder } from './row-order';
