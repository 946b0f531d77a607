import type { LocalDate } from '@domain/local-date';
import type { Shift } from '@/api/generated';
import { groupShiftsByDay, type ShiftListRow } from '@/lib/format/shift-rows';

export type RosterRow = ShiftListRow<Shift> | { type: 'emptyDay'; id: string; date: LocalDate };

/** Groups `shifts` by day. `anchorDate` always has a heading, which the list can scroll to. */
export function buildRosterRows(
  shifts: Shift[],
  anchorDate: LocalDate,
  timeZone: string,
): RosterRow[] {
  const rows = groupShiftsByDay(shifts, timeZone);
  if (rows.some((row) => row.date === anchorDate)) return rows;
  return [
    ...rows.filter((row) => row.date < anchorDate),
    { type: 'heading', id: anchorDate, date: anchorDate },
    { type: 'emptyDay', id: `empty:${anchorDate}`, date: anchorDate },
    ...rows.filter((row) => row.date > anchorDate),
  ];
}
