import { API_RESPONSE_HEADER } from '@domain/protocol';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { RequestInterceptor } from '@/dev/fakes/fake-network';

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: string,
  headers = {},
): AxiosResponse {
  return { config, status, statusText: '', data, headers };
}

export const NETWORK_FAULTS = {
  async lostResponse(_request, send) {
    await send();
    throw new Error('The connection was reset after the server answered');
  },
  // The request is still on its way when the app gives up, so it can race its own retry.
  async timeout(_request, send) {
    void send();
    throw Object.assign(new Error('timeout of 15000ms exceeded'), { code: 'ECONNABORTED' });
  },
  serverError: async (request) =>
    createResponse(request, 500, '{"code":"internal_error","message":"Something went wrong."}', {
      [API_RESPONSE_HEADER]: '1',
    }),
  wifiSignInPage: async (request) => createResponse(request, 200, '<html>Sign in to Wi-Fi</html>'),
  expiredToken(request, send) {
    request.headers.set('Authorization', 'Bearer expired');
    return send();
  },
} satisfies Record<string, RequestInterceptor>;

export type NetworkFault = keyof typeof NETWORK_FAULTS;
