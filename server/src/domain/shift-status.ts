import type { ShiftStatus } from './enums.ts';

/** An unfilled shift has no worker and appears under Open shifts. */
export function isUnfilled(status: ShiftStatus): boolean {
  return status === 'open' || status === 'requested';
}
