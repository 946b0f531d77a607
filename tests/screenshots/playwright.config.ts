import path from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import type { DemoOptions } from './fixtures';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export default defineConfig<object, DemoOptions>({
  ...baseConfig,
  testDir: '.',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/screenshots'),
  globalSetup: './demo-servers.ts',
  fullyParallel: true,
  workers: '100%',
  projects: [
    { name: 'phone', testMatch: 'phone.spec.ts' },
    {
      name: 'narrow',
      testMatch: 'narrow.spec.ts',
      use: { viewport: { width: 320, height: 568 } },
    },
    { name: 'long-text', testMatch: 'long-text.spec.ts', use: { hasLongText: true } },
  ],
});
