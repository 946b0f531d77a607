import type { Instant } from './instant.ts';
import { addDays } from './local-date.ts';
import { toInstantRange, type InstantRange } from './local-date-range.ts';
import { toLocalDate } from './time-zone.ts';

const SNAPSHOT_DAYS = 14;

/** More than the one that the card shows, so that a cached Dashboard stays right offline. */
export const DASHBOARD_SHIFT_COUNT = 5;

/** The range of a worker's shifts in a snapshot taken at `now`: today and the next 14 days. */
export function getOfflineSnapshotRange(now: Instant, timeZone: string): Required<InstantRange> {
  const today = toLocalDate(now, timeZone);
  return toInstantRange({ from: today, to: addDays(today, SNAPSHOT_DAYS) }, timeZone);
}
