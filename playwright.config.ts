import { defineConfig } from '@playwright/test';

import {
  API_COMMAND,
  API_URL,
  findChromium,
  PREVIEW_COMMAND,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';

const deviceScaleFactor = Number(process.env.TURNOUT_SCREENSHOT_SCALE ?? 1);

const serverOptions = {
  env: SERVER_ENVIRONMENT,
  reuseExistingServer: Boolean(process.env.TURNOUT_E2E_REUSE),
  timeout: 180_000,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    // A sheet that slides in can move a row from under the pointer between press and release.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testIgnore: 'e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000, use: { deviceScaleFactor } },
  ],
  webServer: [
    { ...serverOptions, name: 'api', command: API_COMMAND, url: `${API_URL}/health` },
    { ...serverOptions, name: 'preview', command: PREVIEW_COMMAND, url: PREVIEW_URL },
  ],
});
