import { test as baseTest, expect } from '@playwright/test';
import { startDevServer, type DevServer } from '../support/dev-server';
import { PREVIEW_URL } from '../support/preview-page';
import { createApiControl } from './api-control';
import { AppDriver } from './app-driver';
import { collectConsoleProblems } from './console-messages';
import { DEMO_TIME, findRecordIds, type RecordIds } from './demo-records';
import { writeLongText } from './long-text';

export interface DemoOptions {
  hasLongText: boolean;
}

interface WorkerFixtures extends DemoOptions {
  demo: { server: DevServer; recordIds: RecordIds };
}

/** The tests of one worker process share a demo server, so none of them may change its records. */
export const test = baseTest.extend<{ app: AppDriver }, WorkerFixtures>({
  hasLongText: [false, { option: true, scope: 'worker' }],
  colorScheme: 'dark',

  demo: [
    async ({ hasLongText }, provide) => {
      const server = await startDevServer({ hasDemoData: true, env: { START_TIME: DEMO_TIME } });
      try {
        const recordIds = await findRecordIds(server);
        if (hasLongText) await writeLongText(server, recordIds);
        await provide({ server, recordIds });
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker', timeout: 120_000 },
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
