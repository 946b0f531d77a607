import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';
import type { Network } from '../device-services';

export function createNativeNetwork(apiBaseUrl: string): Network {
  // By default NetInfo probes a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    httpAdapter: getAdapter('xhr'),
    subscribeToReconnect(listener) {
      let wasConnected = true;
      return NetInfo.addEventListener((state) => {
        const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
        if (isConnected && !wasConnected) listener();
        wasConnected = isConnected;
      });
    },
  };
}
