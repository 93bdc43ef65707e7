import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: 'takePictures.js',
  globalSetup: '../../test/browser/support/globalSetup.js',
  outputDir: '../../test-results',
  reporter: 'list',
  timeout: 180_000,
  use: { deviceScaleFactor: 2 },
});
