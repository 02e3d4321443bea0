import { defineConfig } from '@playwright/test';
import { launchOptions, phoneContext } from './support/chromium.js';

const sized = (width, height) => ({
  name: `screens-${width}`,
  testDir: 'screens',
  use: {
    viewport: { width, height },
    contextOptions: { reducedMotion: 'reduce' },
  },
});

export default defineConfig({
  globalSetup: './support/built-preview.js',
  outputDir: '../build/e2e',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A busy machine can miss a passing toast. The report still lists a test that needed its retry.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...phoneContext,
    launchOptions,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    sized(390, 844),
    sized(320, 640),
  ],
});
