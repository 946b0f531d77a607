import { test as baseTest, expect } from '@playwright/test';
import { PREVIEW_URL } from '../support/preview-page';
import { createApiControl } from './api-control';
import { AppDriver } from './app-driver';
import { collectConsoleProblems } from './console-messages';
import { DEMO_TIME } from './demo-records';
import { connectToSharedDemo, type Demo } from './demo-servers';

export interface DemoOptions {
  hasLongText: boolean;
}

interface WorkerFixtures extends DemoOptions {
  demo: Demo;
}

/** All tests share a demo server, so none of them may change its records. */
export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  hasLongText: [false, { option: true, scope: 'worker' }],
  colorScheme: 'dark',

  demo: [
    ({ hasLongText }, provide) => provide(connectToSharedDemo(hasLongText)),
    { scope: 'worker' },
  ],

  async app({ page, demo: { server, recordIds } }, provide) {
    await server.anonymous.post('/dev/clock', { now: DEMO_TIME });
    await page.clock.setSystemTime(DEMO_TIME);
    // Metro would reload the page whenever a source file is saved during the run.
    await page.routeWebSocket(
      (url) => url.host === new URL(PREVIEW_URL).host,
      () => {},
    );
    const consoleProblems = collectConsoleProblems(page);

    await provide(
      new AppDriver(page, await createApiControl(page, server.baseUrl), server, recordIds),
    );

    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});
