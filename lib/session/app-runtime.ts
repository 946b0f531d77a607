import { createContext } from 'react';
import { createHttpClient } from '@/api/http/http-client';
import type { DeviceServices } from '@/lib/device/device-services';
import { reachabilityChanged } from '@/lib/store/connection-slice';
import { createAppStore } from '@/lib/store/store';
import { SessionManager } from './session-manager';
import type { SessionDependencies } from './user-data';

/**
 * The app's long-lived objects, built once by the entry point. Android mounts RootApp again when it
 * recreates the activity, and a second sync queue would overwrite what the first has stored.
 */
export interface AppRuntime extends SessionDependencies {
  sessionManager: SessionManager;
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function createAppRuntime(services: DeviceServices, apiBaseUrl: string): AppRuntime {
  const httpClient = createHttpClient({
    baseUrl: apiBaseUrl,
    adapter: services.network.httpAdapter,
    onReachabilityChange: (isReachable) => store.dispatch(reachabilityChanged(isReachable)),
    onUnauthenticated: () => void sessionManager.expireSession(),
  });
  const store = createAppStore(httpClient);
  const sessionManager: SessionManager = new SessionManager({ store, httpClient, services });
  return { store, httpClient, services, sessionManager };
}
