import type { Instant } from '@domain/instant';
import type { LocalDate } from '@domain/local-date';
import { toLocalDate } from '@domain/time-zone';

interface DatedShift {
  id: string;
  start: Instant;
}

export type ShiftListRow<Item> =
  | { type: 'heading'; id: string; date: LocalDate }
  | { type: 'shift'; id: string; date: LocalDate; shift: Item };

/**
 * Flattens `shifts`, which must be sorted by start in either direction, into FlashList rows with a
 * heading before each local date. A shift that two ranges both returned is listed once.
 */
export function groupShiftsByDay<Item extends DatedShift>(
  shifts: Item[],
  timeZone: string,
): ShiftListRow<Item>[] {
  const rows: ShiftListRow<Item>[] = [];
  const listedIds = new Set<string>();
  for (const shift of shifts) {
    if (listedIds.has(shift.id)) continue;
    listedIds.add(shift.id);
    const date = toLocalDate(shift.start, timeZone);
    if (date !== rows.at(-1)?.date) rows.push({ type: 'heading', id: date, date });
    rows.push({ type: 'shift', id: shift.id, date, shift });
  }
  return rows;
}

/** FlashList's `getItemType`, so that a heading is recycled only as a heading. */
export function getRowType(row: { type: string }): string {
  return row.type;
}

/** The number of `shifts` that start on each local date. */
export function countShiftsByDate(
  shifts: DatedShift[],
  timeZone: string,
): Record<LocalDate, number> {
  const counts: Record<LocalDate, number> = {};
  for (const shift of shifts) {
    const date = toLocalDate(shift.start, timeZone);
    counts[date] = (counts[date] ?? 0) + 1;
  }
  return counts;
}
