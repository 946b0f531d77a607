const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Doubles to a minute, with jitter so that phones do not all retry together after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
