export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { test } from './fixtures';
export { goOfflineWhenCached } from './offline';
