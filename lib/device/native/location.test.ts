import * as Location from 'expo-location';
import { nativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function arrangeLocation({ isEnabled = true, granted = true, position = new Promise(() => {}) }) {
  (Location.hasServicesEnabledAsync as jest.Mock).mockResolvedValue(isEnabled);
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  (Location.getCurrentPositionAsync as jest.Mock).mockReturnValue(position);
}

function createPosition(accuracy: number | null) {
  return Promise.resolve({ coords: { latitude: -33.8688, longitude: 151.2093, accuracy } });
}

afterEach(() => jest.useRealTimers());

it('returns the position with its accuracy', async () => {
  arrangeLocation({ position: createPosition(12) });

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'found',
    lat: -33.8688,
    lng: 151.2093,
    accuracyM: 12,
    isMockLocation: false,
  });
});

it.each([null, 0, -1])('treats an accuracy of %s as unknown', async (accuracy) => {
  arrangeLocation({ position: createPosition(accuracy) });

  expect(await nativeLocation.getCurrentPosition()).toMatchObject({ accuracyM: null });
});

it('reports a denied permission', async () => {
  arrangeLocation({ granted: false });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'denied' });
});

it('reports switched-off location services', async () => {
  arrangeLocation({ isEnabled: false });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'switched_off' });
});

it('reports no fix when the position call fails', async () => {
  arrangeLocation({ position: Promise.reject(new Error('location unavailable')) });

  expect(await nativeLocation.getCurrentPosition()).toEqual({ status: 'no_fix' });
});

it('reports no fix after 10 seconds when the position call hangs', async () => {
  jest.useFakeTimers();
  arrangeLocation({});

  const result = nativeLocation.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'no_fix' });
});
