import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import type { Session } from '@/api/generated';
import { FAKE_TOKEN_KEY } from '../../dev/fakes/fake-storage';
import type { ServerConnection } from './dev-server';

export const PREVIEW_PORT = 8090;

/** Set PREVIEW_URL to use a running `npm run dev` in place of a production build. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export const CHROMIUM_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execFileSync('sh', [
      '-c',
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
    ])
      .toString()
      .trim(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};

function serializePersistedState(state: object) {
  const entries = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(
    Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

/** Opens the preview at `path` on a phone with no stored data but, if given, `session` and `theme`. */
export async function openPreview(
  page: Page,
  server: ServerConnection,
  {
    session,
    path = '/',
    theme = 'dark',
  }: { session?: Session; path?: string; theme?: string } = {},
) {
  const storedValues = {
    'persist:preferences': serializePersistedState({ theme }),
    ...(session && {
      'persist:session': serializePersistedState({ user: session.user }),
      [FAKE_TOKEN_KEY]: session.token,
    }),
  };
  // Storage can be set only from a page of the preview's origin; this one does not run the app.
  await page.route(
    '**/blank.html',
    (route) => route.fulfill({ contentType: 'text/html', body: '' }),
    { times: 1 },
  );
  await page.goto(`${PREVIEW_URL}/blank.html`);
  await page.evaluate(
    ([values, apiPort]) => {
      localStorage.clear();
      for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
      sessionStorage.setItem('panel', 'off');
      sessionStorage.setItem('apiPort', apiPort);
    },
    [storedValues, new URL(server.baseUrl).port] as const,
  );
  await page.goto(PREVIEW_URL + path);
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(`deviceServices.network.setOnline(${isOnline})`);
}

export function setPosition(page: Page, position: object) {
  return page.evaluate(`deviceServices.location.setPosition(${JSON.stringify(position)})`);
}
