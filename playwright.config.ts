import { defineConfig } from '@playwright/test';
import { CHROMIUM_OPTIONS, PREVIEW_PORT, PREVIEW_URL } from './tests/support/preview-page';

export default defineConfig({
  testDir: 'tests/e2e',
  testMatch: '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: CHROMIUM_OPTIONS,
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `tsx dev/serve-preview-build.ts ${PREVIEW_PORT}`,
        cwd: __dirname,
        url: PREVIEW_URL,
        timeout: 600_000,
      },
});
