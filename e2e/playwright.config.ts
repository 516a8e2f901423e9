import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  testDir: './tests',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: '../backend/testing/global-setup.ts',
  use: { launchOptions: launchOptions(), screenshot: 'only-on-failure', actionTimeout: 20_000 },
});
