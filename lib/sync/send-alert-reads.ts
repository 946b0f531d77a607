import { api } from '@/api/generated';
import type { AppStore } from '@/lib/store/store';

/** Reports every opened alert that the server has not confirmed. A repeated request is harmless. */
export function sendAlertReads({ dispatch, getState }: AppStore): void {
  for (const [id, status] of Object.entries(getState().alertReads)) {
    if (status === 'unconfirmed')
      void dispatch(api.endpoints.markAlertRead.initiate({ id }, { track: false }));
  }
}
