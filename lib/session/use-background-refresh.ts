import { MINUTE_MS } from '@domain/instant';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from '@/api/generated';
import { useAppRuntime, useCurrentUser } from '@/lib/hooks/use-app';
import { dataOutdated } from '@/lib/store/connection-slice';
import type { AppStore } from '@/lib/store/store';
import { sendAlertReads } from '@/lib/sync/send-alert-reads';

const ALERT_POLL_INTERVAL_MS = MINUTE_MS;
const PREFETCH_INTERVAL_MS = 15 * MINUTE_MS;
const UNSUBSCRIBED_REFETCH = { subscribe: false, forceRefetch: true };

/** Refreshes the profile and, for a worker, the next 14 days of shifts and their clients. */
function prefetch({ dispatch, getState }: AppStore): void {
  void dispatch(api.endpoints.getCurrentUser.initiate(undefined, UNSUBSCRIBED_REFETCH));
  if (getState().session.user?.role === 'worker') {
    void dispatch(api.endpoints.getOfflineSnapshot.initiate(undefined, UNSUBSCRIBED_REFETCH));
  }
}

/** Keeps alerts, the offline cache and the sync queue moving while a user is signed in. */
export function useBackgroundRefresh(): void {
  const { store, services, sessionManager } = useAppRuntime();
  const userId = useCurrentUser().id;

  useEffect(() => {
    function refreshEverything(): void {
      void sessionManager.getSyncQueue().flushSyncQueue();
      sendAlertReads(store);
      store.dispatch(dataOutdated());
      prefetch(store);
    }

    async function pollAlerts(): Promise<void> {
      if (AppState.currentState === 'background') return;
      const { badgeCounts, connection } = store.getState();
      const { data, error } = await store.dispatch(
        api.endpoints.getUnreadAlertCount.initiate(undefined, UNSUBSCRIBED_REFETCH),
      );
      // A new alert usually means a roster change, and an answer after none means a connection.
      if (!error && data && (data.count > badgeCounts.unreadAlerts || connection.isOffline))
        refreshEverything();
    }

    prefetch(store);
    const timers = [
      setInterval(pollAlerts, ALERT_POLL_INTERVAL_MS),
      setInterval(() => prefetch(store), PREFETCH_INTERVAL_MS),
    ];
    const unsubscribeFromReconnect = services.network.subscribeToReconnect(refreshEverything);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshEverything();
      else void sessionManager.flushStorage();
    });
    return () => {
      timers.forEach(clearInterval);
      unsubscribeFromReconnect();
      appStateSubscription.remove();
    };
  }, [store, services, sessionManager, userId]);
}
