import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { WorkerOptions } from '../support/fixtures';

export default defineConfig<object, WorkerOptions>(baseConfig, {
  testDir: '.',
  outputDir: '../test-results',
  timeout: 900_000,
  // The demo's dates are relative to the real date.
  use: { deviceScaleFactor: 1.5, serverStartTime: new Date().toISOString() },
});
