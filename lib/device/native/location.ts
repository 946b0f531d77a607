import * as Location from 'expo-location';
import type { LocationService, PositionResult } from '../device-services';

// expo-location has no timeout of its own.
const POSITION_TIMEOUT_MS = 10_000;

async function readPosition(): Promise<PositionResult> {
  // The default accuracy is about 100 m, which would often require a reason.
  const { coords, mocked } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
  });
  return {
    status: 'found',
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    isMockLocation: mocked ?? false,
  };
}

async function getCurrentPosition(): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'switched_off' };
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    // The timeout starts after the permission prompt, which waits for the user.
    const timeout = new Promise<PositionResult>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'no_fix' }), POSITION_TIMEOUT_MS);
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return { status: 'no_fix' };
  } finally {
    clearTimeout(timer);
  }
}

export const nativeLocation: LocationService = { getCurrentPosition };
