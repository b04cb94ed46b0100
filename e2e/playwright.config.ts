import {defineConfig} from '@playwright/test';
import {launchOptions} from './support/chromium';

const PHONE_OPTIONS = {
  viewport: {width: 360, height: 740},
  isMobile: true,
  hasTouch: true,
};

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    launchOptions,
    actionTimeout: 30_000,
    navigationTimeout: 60_000,
    locale: 'en-US',
    contextOptions: {reducedMotion: 'reduce'},
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'desktop', use: {viewport: {width: 1366, height: 800}}},
    {name: 'phone', grep: /acceptance \d+/, use: PHONE_OPTIONS},
    // `--grep` also matches a project's name.
    {name: 'phone @extended', grep: /@phone/, use: PHONE_OPTIONS},
  ],
});
