import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';
import { BUNDLE_URL } from './dev/preview/server/pages';

// Other ports than those of `npm run dev`, so that both can run at once.
process.env.PREVIEW_PORT ??= '8190';
process.env.DEV_API_PORT ??= '3100';

const baseURL = `http://127.0.0.1:${process.env.PREVIEW_PORT}`;

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    {
      command: 'node --require tsx/cjs dev/server/e2eMain.ts',
      url: `http://127.0.0.1:${process.env.DEV_API_PORT}/health`,
      reuseExistingServer: !process.env.CI,
      // The default, SIGKILL, would leave the run's database behind.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    {
      command: 'npm run dev:preview',
      url: baseURL + BUNDLE_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 300_000,
    },
  ],
});
