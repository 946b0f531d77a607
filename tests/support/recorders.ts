import { act, waitFor } from '@testing-library/react-native';
import { Children } from 'react';
import type { FakeDeviceServices } from '@/dev/fakes';

const IDLE_PERIOD_MS = 400;

export function waitForDelay(delayMs: number) {
  return act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

/** Records the path of each request that the app sends. */
export function recordRequests({ network }: FakeDeviceServices) {
  const paths: string[] = [];
  let responseCount = 0;
  network.setInterceptor((request, send) => {
    paths.push(request.url ?? '');
    return send().finally(() => (responseCount += 1));
  });

  /** Resolves once every request is answered and none has started for `IDLE_PERIOD_MS`. */
  async function waitUntilIdle() {
    let requestCount;
    do {
      await waitFor(() => expect(responseCount).toBe(paths.length));
      requestCount = paths.length;
      await waitForDelay(IDLE_PERIOD_MS);
    } while (paths.length > requestCount);
  }

  /** The sorted paths of the requests that `action` causes. */
  async function collectPaths(action: () => unknown) {
    await waitUntilIdle();
    const firstIndex = paths.length;
    await action();
    await waitUntilIdle();
    return paths.slice(firstIndex).sort();
  }

  return { waitUntilIdle, collectPaths };
}

/** Makes the focused screen refetch, and repeats the background prefetch. */
export function reconnect({ network }: FakeDeviceServices) {
  return act(async () => network.setOnline(true));
}

/**
 * Records each render of AppText, which every row, field and header draws. Call it before the app
 * starts, because the spy is a new component type.
 */
export function recordTextRenders() {
  const textModule = jest.requireActual('@/components/ui/AppText');
  const renderSpy = jest.spyOn(textModule, 'AppText');

  /** The distinct texts that render during `action`. */
  async function collectTexts(action: () => Promise<unknown>) {
    renderSpy.mockClear();
    await action();
    const texts = renderSpy.mock.calls.map(([props]) =>
      Children.toArray((props as { children: string }).children).join(''),
    );
    return [...new Set(texts)];
  }

  return { collectTexts };
}
