import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

const BUILT_PREVIEW_URL = 'http://127.0.0.1:8090';

// PREVIEW_URL selects a running preview, such as the one of `npm run dev`, and skips the build.
const { PREVIEW_URL } = process.env;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Each worker runs a server and several pages. The default ignores a container's CPU limit.
  workers: process.env.CI ? 1 : undefined,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL ?? BUILT_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.shots.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : { command: 'tsx e2e/support/serve-preview.ts', url: BUILT_PREVIEW_URL, timeout: 600_000 },
});
