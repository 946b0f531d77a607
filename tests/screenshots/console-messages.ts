import type { Page } from '@playwright/test';

const THIRD_PARTY_MESSAGES = [
  // Chromium logs each failed request, and the error and offline states fail them on purpose.
  /^Failed to load resource: (net::ERR_FAILED|the server responded with a status of (40[013]|422|500))/,
  // The web build of @gorhom/bottom-sheet passes its own text input to a lookup for scroll views.
  /^could not find scrollable ref!/,
  // React Navigation and @gorhom/bottom-sheet use props that react-native-web deprecates.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
];

/** Returns an array that receives the page's uncaught errors, console errors and console warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !THIRD_PARTY_MESSAGES.some((pattern) => pattern.test(text)))
      problems.push(text);
  });
  return problems;
}
