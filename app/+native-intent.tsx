import { SSO_APP_REDIRECT_URI } from '@domain/sso';

/** The sign-in browser session reads the single sign-on redirect, so the router must not open it. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(SSO_APP_REDIRECT_URI)) return path;
  // A redirect that launches the app has lost its code verifier, so sign-in starts again.
  return initial ? '/' : null;
}
