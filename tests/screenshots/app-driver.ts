import { expect, type Locator, type Page } from '@playwright/test';
import type { ServerConnection } from '../support/dev-server';
import { openPreview, setOnline } from '../support/preview-page';
import type { ApiControl, ApiMode } from './api-control';
import { createDemoAccount, type RecordIds } from './demo-records';
import type { Step } from './screens/screen-definition';

export type Theme = 'dark' | 'light';

const STABLE_FRAME_COUNT = 4;

/** Runs in the browser. Resolves after `frameCount` consecutive frames with no DOM change. */
async function waitForStableDom(frameCount: number): Promise<void> {
  await document.fonts.ready;
  let remainingFrameCount = frameCount;
  const observer = new MutationObserver(() => (remainingFrameCount = frameCount));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (remainingFrameCount-- > 0) await new Promise(requestAnimationFrame);
  observer.disconnect();
}

/** Operates the preview. Each method resolves once requests and animations have finished. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly api: ApiControl,
    private readonly server: ServerConnection,
    private readonly recordIds: RecordIds,
  ) {}

  /** Loads the page on a phone with no stored data but the session of `login`. */
  async launch(login: string | null, path: string): Promise<void> {
    const account = login ? await createDemoAccount(this.server, login) : undefined;
    await openPreview(this.page, this.server, {
      session: account?.session,
      path: this.resolvePath(path),
      theme: 'system',
    });
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
    await this.waitForIdle();
  }

  /** Changes the route as the browser's Back button does, with no page load. */
  async navigateTo(path: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, this.resolvePath(path));
    await this.waitForIdle();
  }

  /** Changes how the API answers, and makes the app refetch as it does after a reconnection. */
  async refetchWith(mode: ApiMode): Promise<void> {
    await this.api.setMode(mode);
    await setOnline(this.page, true);
    await this.waitForIdle();
  }

  async setTheme(theme: Theme): Promise<void> {
    await this.page.emulateMedia({ colorScheme: theme });
    await this.waitForIdle();
  }

  async runSteps(steps: Step[] = []): Promise<void> {
    for (const step of steps) {
      await (typeof step === 'function' ? step(this.page) : this.getControl(step).click());
      await this.waitForIdle();
    }
  }

  async openSheet(steps: Step[]): Promise<void> {
    await this.runSteps(steps);
    await expect(this.page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
    await this.waitForIdle();
  }

  async closeSheet(): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name: 'Close', exact: true }).first().click();
    await sheet.waitFor({ state: 'detached' });
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  async waitForIdle(): Promise<void> {
    do {
      await this.api.waitForResponses();
      await this.page.evaluate(waitForStableDom, STABLE_FRAME_COUNT);
    } while (this.api.hasActiveRequests());
  }

  private getControl(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).first();
  }

  private resolvePath(path: string): string {
    return path.replace(/:(\w+)/, (_match, key: keyof RecordIds) => this.recordIds[key]);
  }
}
