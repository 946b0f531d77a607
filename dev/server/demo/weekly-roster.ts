import { getWeekday } from '../../../server/src/domain/local-date.ts';
import type { LocalTime } from '../../../server/src/domain/time-zone.ts';
import type { ClientKey } from './clients.ts';
import type { WorkerKey } from './people.ts';
import type { DemoProvider } from './provider.ts';
import { hasConflict, planShift, type PlannedShift } from './shift-plan.ts';

const HISTORY_DAYS = 122;
export const FUTURE_DAYS = 42;

type WeeklyPattern = [
  worker: WorkerKey,
  client: ClientKey,
  weekdays: number[],
  startTime: LocalTime,
  durationHours: number,
];

// No two patterns need the same worker or client at the same time.
const WEEKLY_PATTERNS: WeeklyPattern[] = [
  ['mia', 'jack', [1, 3, 5], '09:00', 4],
  ['mia', 'elena', [1, 5], '15:30', 2.5],
  ['mia', 'priya', [4], '09:00', 6],
  ['arjun', 'jack', [2, 6], '09:00', 4],
  ['arjun', 'omar', [4], '10:00', 4],
  ['leila', 'aisha', [2], '13:00', 3],
  ['leila', 'elena', [3, 7], '15:30', 2.5],
  ['tom', 'george', [1, 4], '08:00', 3],
  ['sione', 'tane', [2, 5, 7], '10:00', 5],
  ['zoe', 'liam', [3, 6], '15:00', 4],
  ['hannah', 'margaret', [2, 5], '13:00', 3],
  ['kwame', 'wei', [1, 3], '08:00', 4],
  ['isabel', 'chloe', [4], '13:00', 3],
  ['isabel', 'ruth', [1], '10:00', 3],
  ['noah', 'ben', [7], '16:00', 4],
  ['mei', 'sam', [2, 4], '07:00', 3],
  ['ruby', 'nina', [3], '10:00', 3],
];

/** The regular shifts, by date, except any that conflicts with one of `reservedShifts`. */
export function planWeeklyRoster(
  { getDate, getInstant }: DemoProvider,
  reservedShifts: PlannedShift[],
): PlannedShift[] {
  const plannedShifts: PlannedShift[] = [];
  for (let dayOffset = -HISTORY_DAYS; dayOffset <= FUTURE_DAYS; dayOffset += 1) {
    const weekday = getWeekday(getDate(dayOffset));
    for (const [worker, client, weekdays, startTime, durationHours] of WEEKLY_PATTERNS) {
      if (!weekdays.includes(weekday)) continue;
      plannedShifts.push(
        planShift(worker, client, getInstant(dayOffset, startTime), durationHours),
      );
    }
  }
  return plannedShifts.filter(
    (shift) => !reservedShifts.some((reserved) => hasConflict(shift, reserved)),
  );
}
