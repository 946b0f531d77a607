import { expect } from '@playwright/test';
import { createCapturer } from './capture';
import { test } from './fixtures';
import { listUncapturedRouteFiles } from './route-coverage';
import { SCREENS } from './screens';

test('route coverage', () => {
  expect(listUncapturedRouteFiles()).toEqual([]);
});

for (const screen of SCREENS) {
  test(screen.name, async ({ app, page }) => {
    const { captureState, captureLoaded, captureFieldErrors } = createCapturer(app, screen, [
      'dark',
      'light',
    ]);

    // The states without data come first, while the phone has no cached response.
    if (screen.query) await app.api.setMode('pending');
    await app.launch(screen.login, screen.path);
    if (screen.query) {
      await expect.soft(page.getByRole('progressbar').first()).toBeVisible();
      await captureState('loading');
      await app.refetchWith('error');
      await expect
        .soft(page.getByText("Couldn't load this").filter({ visible: true }).first())
        .toBeVisible();
      await captureState('error');
      await app.refetchWith('unreachable');
      await captureState('offline-uncached');
      if (screen.query === 'record') {
        await app.refetchWith('forbidden');
        await captureState('not-permitted');
      }
      await app.refetchWith('normal');
    }

    await captureLoaded();
    if (screen.query) {
      await app.refetchWith('unreachable');
      await captureState('offline');
      await app.refetchWith('normal');
    }
    for (const [sheetName, steps] of Object.entries(screen.sheets ?? {})) {
      await app.openSheet(steps);
      await captureState(`sheet-${sheetName}`);
      await app.closeSheet();
    }
    await captureFieldErrors();

    if (screen.emptyLogin) {
      await app.launch(screen.emptyLogin, screen.path);
      await app.waitUntilLoaded();
      await captureState('empty');
    }
  });
}
