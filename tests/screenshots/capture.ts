import path from 'node:path';
import { expect, test } from '@playwright/test';
import type { AppDriver, Theme } from './app-driver';
import type { ScreenDefinition } from './screens/screen-definition';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_FULL_LENGTH_HEIGHT = 3000;

/** Runs in the browser. The height that the focused screen's scroll view has out of view. */
function measureOverflowHeight(): number {
  const overflowHeights = [...document.querySelectorAll('div')]
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}

/** Writes `<project>/<screen>--<state>--<theme>.png` for each of `themes`. */
export function createCapturer(app: AppDriver, screen: ScreenDefinition, themes: Theme[]) {
  const { page } = app;
  const directory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  const themeOrder = [...themes];

  async function captureState(state: string): Promise<void> {
    await app.waitForIdle();
    for (const [index, theme] of themeOrder.entries()) {
      if (index > 0) await app.setTheme(theme);
      await page.screenshot({
        path: path.join(directory, `${screen.name}--${state}--${theme}.png`),
        animations: 'disabled',
      });
    }
    // The next state starts in the theme that is now active, which saves a render.
    themeOrder.reverse();
  }

  async function captureFullLength(state: string): Promise<void> {
    const viewport = page.viewportSize();
    const overflowHeight = await page.evaluate(measureOverflowHeight);
    if (!viewport || overflowHeight === 0) return;
    const height = Math.min(viewport.height + overflowHeight, MAX_FULL_LENGTH_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await captureState(`${state}-full`);
    await page.setViewportSize(viewport);
    await app.waitForIdle();
  }

  async function captureLoaded(): Promise<void> {
    await app.runSteps(screen.steps);
    await app.waitUntilLoaded();
    await captureState('loaded');
    await captureFullLength('loaded');
  }

  async function captureFieldErrors(): Promise<void> {
    if (!screen.fieldErrorSteps) return;
    await app.runSteps(screen.fieldErrorSteps);
    await expect(page.getByRole('alert').first()).toBeVisible();
    await captureState('field-errors');
  }

  return { captureState, captureLoaded, captureFieldErrors };
}
