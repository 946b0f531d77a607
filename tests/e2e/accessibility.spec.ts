import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { AppDriver } from '../screenshots/app-driver';
import { startDemo } from '../screenshots/demo-servers';
import { test as screenTest } from '../screenshots/fixtures';
import { SCREENS } from '../screenshots/screens';

// The browser tests have no global setup that would start a shared demo server.
const test = screenTest.extend({
  demo: [
    async ({ hasLongText }, provide) => {
      const demo = await startDemo(hasLongText);
      await provide(demo);
      await demo.server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

test.describe.configure({ timeout: 600_000 });

function createAxe(page: Page): AxeBuilder {
  // The default mode opens a blank page for each run, which only cross-origin frames need.
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function listSeriousFindings(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** A theme changes only colours, so the second theme needs only the colour rules. */
async function expectNoFindings(app: AppDriver, name: string): Promise<void> {
  expect.soft(await listSeriousFindings(createAxe(app.page)), `${name}, dark`).toEqual([]);
  await app.setTheme('light');
  const colorAxe = createAxe(app.page).withRules(['color-contrast', 'link-in-text-block']);
  expect.soft(await listSeriousFindings(colorAxe), `${name}, light`).toEqual([]);
  await app.setTheme('dark');
}

for (const login of new Set(SCREENS.map((screen) => screen.login))) {
  test(`the screens of ${login ?? 'a signed-out user'} have no serious axe findings`, async ({
    app,
  }) => {
    let needsLaunch = true;
    for (const screen of SCREENS.filter((candidate) => candidate.login === login)) {
      await (needsLaunch ? app.launch(login, screen.path) : app.navigateTo(screen.path));
      // Steps can leave a sheet open or a write queued, which navigation does not clear.
      needsLaunch = screen.steps !== undefined;
      await app.runSteps(screen.steps);
      await app.waitUntilLoaded();
      await expectNoFindings(app, screen.name);

      for (const [sheetName, steps] of Object.entries(screen.sheets ?? {})) {
        await app.openSheet(steps);
        await expectNoFindings(app, `${screen.name}, sheet ${sheetName}`);
        await app.closeSheet();
      }
    }
  });
}
