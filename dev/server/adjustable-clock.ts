import type { Clock } from '../../server/src/adapters/clock.ts';
import type { Instant } from '../../server/src/domain/instant.ts';

export interface AdjustableClock extends Clock {
  /** The clock keeps ticking from `instant`. */
  setTime(instant: Instant): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
