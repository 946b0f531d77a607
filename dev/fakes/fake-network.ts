import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { Network } from '@/lib/device/device-services';

/** Stands between the app and the server. Call `send` to let the request through. */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
  setInterceptor(interceptor: RequestInterceptor | null): void;
}

export function createFakeNetwork(realAdapter: AxiosAdapter): FakeNetwork {
  const reconnectListeners = new Set<() => void>();
  let isOnline = true;
  let interceptor: RequestInterceptor | null = null;
  return {
    async httpAdapter(request) {
      if (!isOnline) throw new Error('The fake network is offline');
      return interceptor ? interceptor(request, () => realAdapter(request)) : realAdapter(request);
    },
    subscribeToReconnect(listener) {
      reconnectListeners.add(listener);
      return () => void reconnectListeners.delete(listener);
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      if (isOnline) reconnectListeners.forEach((listener) => listener());
    },
    setInterceptor(newInterceptor) {
      interceptor = newInterceptor;
    },
  };
}
