import type { Instant } from '../domain/instant.ts';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = {
  // eslint-disable-next-line no-restricted-syntax -- the one read of the system time
  now: () => new Date().toISOString(),
};
