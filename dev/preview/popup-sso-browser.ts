import type { SsoBrowser } from '@/lib/device/device-services';
import { createFakeSsoBrowser } from '../fakes/fake-sso-browser';

const POLL_INTERVAL_MS = 250;

// The API's Cross-Origin-Opener-Policy makes the popup read as closed before sso.html reports.
const CLOSED_GRACE_MS = 3_000;

/** Signs in through a popup, which public/sso.html reports from and closes. */
export const popupSsoBrowser: SsoBrowser = {
  ...createFakeSsoBrowser(),
  redirectUri: `${window.location.origin}/sso.html`,
  openAuthSession: (authorizationUrl) =>
    new Promise((resolve) => {
      const channel = new BroadcastChannel('sso');
      const popup = window.open(authorizationUrl, '_blank', 'popup,width=420,height=640');
      const pollTimer = setInterval(() => {
        if (popup && !popup.closed) return;
        clearInterval(pollTimer);
        setTimeout(() => finishSession(null), CLOSED_GRACE_MS);
      }, POLL_INTERVAL_MS);

      function finishSession(redirectUrl: string | null): void {
        channel.close();
        resolve(redirectUrl);
      }

      channel.onmessage = (event) => finishSession(event.data);
    }),
};
