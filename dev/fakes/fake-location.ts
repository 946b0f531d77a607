import type { LocationService, PositionResult } from '@/lib/device/device-services';

const FIX = { status: 'found', lng: 151.2093, accuracyM: 12, isMockLocation: false } as const;

/** Relative to the demo client Jack W., at -33.8688, 151.2093. */
export const FAKE_POSITIONS = {
  near: { ...FIX, lat: -33.86835 },
  far: { ...FIX, lat: -33.8508 },
  denied: { status: 'denied' },
} satisfies Record<string, PositionResult>;

export interface FakeLocation extends LocationService {
  setPosition(position: PositionResult): void;
}

export function createFakeLocation(): FakeLocation {
  let currentPosition: PositionResult = FAKE_POSITIONS.near;
  return {
    getCurrentPosition: async () => currentPosition,
    setPosition(position) {
      currentPosition = position;
    },
  };
}
