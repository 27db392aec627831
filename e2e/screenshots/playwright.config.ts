import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../test-results',
  timeout: 900_000,
  use: { deviceScaleFactor: 1.5 },
});
