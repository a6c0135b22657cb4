import { defineConfig } from '@playwright/test';
import { findChromium } from './tests/e2e/support/chromium';

const WEB_URL = 'http://127.0.0.1:8090';

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: process.env.KUIMORI_SCREENSHOT_DIRECTORY ? 900_000 : 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'npm run -s backend',
      url: 'http://127.0.0.1:8025',
      reuseExistingServer: true,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
    { command: 'tsx tests/e2e/support/serveExport.ts', url: WEB_URL },
  ],
});
