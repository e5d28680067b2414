import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'test/flows',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
});
