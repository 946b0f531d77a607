import { createId } from '../../../server/src/database/columns.ts';
import { shiftSeries } from '../../../server/src/database/schema/shift-series.ts';
import { addMinutes } from '../../../server/src/domain/instant.ts';
import { getWeekday } from '../../../server/src/domain/local-date.ts';
import { toLocalDateTime, type LocalTime } from '../../../server/src/domain/time-zone.ts';
import { CLIENT_ROUTINES } from './client-routines.ts';
import type { ClientKey } from './clients.ts';
import type { WorkerKey } from './people.ts';
import { TIME_ZONE, type DemoProvider } from './provider.ts';
import { hasConflict, planShift, type PlannedShift, type StaffedShift } from './shift-plan.ts';

const HISTORY_DAYS = 122;
const FUTURE_DAYS = 42;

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

/** Inserts the series of `pattern` and returns its occurrences, which are not yet inserted. */
function seedSeries(provider: DemoProvider, pattern: WeeklyPattern): StaffedShift[] {
  const { context, organization, users, clients, getDate, getInstant } = provider;
  const [worker, client, weekdays, startTime, durationHours] = pattern;
  const seriesId = createId();
  const end = addMinutes(getInstant(0, startTime), durationHours * 60);
  context.database
    .insert(shiftSeries)
    .values({
      id: seriesId,
      orgId: organization.id,
      clientId: clients[client].id,
      workerId: users[worker].id,
      startDate: getDate(-HISTORY_DAYS),
      endDate: getDate(FUTURE_DAYS),
      generatedThroughDate: getDate(FUTURE_DAYS),
      startTime,
      endTime: toLocalDateTime(end, TIME_ZONE).time,
      weekdays,
      intervalWeeks: 1,
      tasks: CLIENT_ROUTINES[client].tasks,
      notes: CLIENT_ROUTINES[client].coordinatorNotes,
      createdAt: organization.createdAt,
    })
    .run();

  return Array.from({ length: HISTORY_DAYS + FUTURE_DAYS + 1 }, (_, index) => index - HISTORY_DAYS)
    .filter((dayOffset) => weekdays.includes(getWeekday(getDate(dayOffset))))
    .map((dayOffset) => ({
      ...planShift(worker, client, getInstant(dayOffset, startTime), durationHours),
      seriesId,
      seriesDate: getDate(dayOffset),
    }));
}

/** Inserts every series, and returns the occurrences that conflict with none of `reservedShifts`. */
export function seedWeeklyRoster(
  provider: DemoProvider,
  reservedShifts: PlannedShift[],
): StaffedShift[] {
  return WEEKLY_PATTERNS.flatMap((pattern) => seedSeries(provider, pattern)).filter(
    (shift) => !reservedShifts.some((reserved) => hasConflict(shift, reserved)),
  );
}
