import { API_RESPONSE_HEADER } from '@domain/protocol';
import { expect, type Page, type Request, type Route } from '@playwright/test';

export type ApiMode = 'normal' | 'pending' | 'error' | 'forbidden' | 'unreachable';

const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again.',
};
const FORBIDDEN_ERROR = { code: 'forbidden', message: "You're not permitted to do that." };

// Without this header the app treats a response as a captive portal's, and shows the offline state.
const headers = {
  [API_RESPONSE_HEADER]: '1',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': API_RESPONSE_HEADER,
};

export interface ApiControl {
  /** Applies to the requests that are pending and to all later ones. */
  setMode(mode: ApiMode): Promise<void>;
  waitForResponses(): Promise<void>;
  hasActiveRequests(): boolean;
}

/** Intercepts the page's requests to `apiBaseUrl`. */
export async function createApiControl(page: Page, apiBaseUrl: string): Promise<ApiControl> {
  const apiPort = new URL(apiBaseUrl).port;
  const activeRequests = new Set<Request>();
  const pendingRoutes: Route[] = [];
  let mode: ApiMode = 'normal';

  async function handleRoute(route: Route): Promise<void> {
    if (mode === 'pending') return void pendingRoutes.push(route);
    if (!route.request().failure()) activeRequests.add(route.request());
    if (mode === 'error') return route.fulfill({ status: 500, headers, json: SERVER_ERROR });
    if (mode === 'forbidden') return route.fulfill({ status: 403, headers, json: FORBIDDEN_ERROR });
    return mode === 'unreachable' ? route.abort() : route.continue();
  }

  await page.route((url) => url.port === apiPort, handleRoute);
  page.on('requestfinished', (request) => activeRequests.delete(request));
  page.on('requestfailed', (request) => activeRequests.delete(request));
  page.on('domcontentloaded', () => activeRequests.clear());

  return {
    async setMode(newMode) {
      mode = newMode;
      await Promise.all(pendingRoutes.splice(0).map(handleRoute));
    },
    waitForResponses: () => expect.poll(() => activeRequests.size, { intervals: [25] }).toBe(0),
    hasActiveRequests: () => activeRequests.size > 0,
  };
}
