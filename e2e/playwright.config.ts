import {defineConfig} from '@playwright/test';

import {launchOptions} from './chromium';

const PORT = 5180;

export default defineConfig({
  fullyParallel: true,
  outputDir: '../build/e2e',
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    baseURL: `http://localhost:${PORT}`,
    launchOptions,
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'flows', testDir: 'flows'},
    {name: 'screenshots', testDir: 'screenshots'},
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
