import { SSO_APP_REDIRECT_URI } from '@domain/sso';
import { v4 as uuidv4 } from 'uuid';
import type { SsoBrowser } from '@/lib/device/device-services';

/** Its session ends as if the user closed the browser; a test replaces `openAuthSession`. */
export function createFakeSsoBrowser(): SsoBrowser {
  return {
    redirectUri: SSO_APP_REDIRECT_URI,
    async createPkcePair() {
      const codeVerifier = uuidv4() + uuidv4();
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier));
      const base64 = btoa(String.fromCharCode(...new Uint8Array(digest)));
      const codeChallenge = base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
      return { codeVerifier, codeChallenge };
    },
    openAuthSession: async () => null,
  };
}
