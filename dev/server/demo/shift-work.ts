import { addMinutes, type Instant } from '../../../server/src/domain/instant.ts';
import type { ClockBody } from '../../../server/src/schemas/clock-events.ts';
import type { SaveReportBody } from '../../../server/src/schemas/reports.ts';
import type { SaveTimesheetBody } from '../../../server/src/schemas/timesheets.ts';
import { CLIENT_ROUTINES } from './client-routines.ts';
import { CLIENTS } from './clients.ts';
import type { StaffedShift } from './shift-plan.ts';

// The lists have different lengths, so that their combinations seldom repeat.
const CLOCK_IN_OFFSETS_MINUTES = [-3, 0, -5, 1, -2, -1, 2];
const CLOCK_OUT_OFFSETS_MINUTES = [2, 0, 4, 1, -1];
const LATITUDE_OFFSETS = [0.0001, -0.0003, 0.00045];
const MOODS = [4, 5, 4, 3, 4, 5, 4, 2, 3];
const DISTANCES_KM = [0, 12.4, 6, 0, 18.5, 3.2, 0, 9];
const MEALS = [
  'Ate a full meal and had 3 glasses of water',
  'A light meal, tea and 2 glasses of water',
  'A snack only. Drank well through the shift',
  'Ate everything and had a second drink',
];
const POSITION_IN_SYDNEY = { lat: -33.8832, lng: 151.1157 };

/** What a worker sends during and after a shift. */
export interface ShiftWork {
  shift: StaffedShift;
  clockIn: ClockBody;
  clockOut: ClockBody;
  note: { shiftId: string; clientTempId: string; body: string; deviceAt: Instant };
  report: SaveReportBody;
  timesheet: SaveTimesheetBody;
  submittedAt: Instant;
}

function selectCyclically<Value>(values: Value[], index: number): Value {
  return values[index % values.length] as Value;
}

/** An uneventful shift. `variant` selects its times and text, so the result is deterministic. */
export function buildShiftWork(shift: StaffedShift, variant: number): ShiftWork {
  const select = <Value>(values: Value[]): Value => selectCyclically(values, variant);
  const routine = CLIENT_ROUTINES[shift.client];
  const { lat, lng } = CLIENTS[shift.client];
  const position = {
    lat: (lat ?? POSITION_IN_SYDNEY.lat) + select(LATITUDE_OFFSETS),
    lng: lng ?? POSITION_IN_SYDNEY.lng,
    accuracyM: 12,
  };
  const start = addMinutes(shift.start, select(CLOCK_IN_OFFSETS_MINUTES));
  const end = addMinutes(shift.end, select(CLOCK_OUT_OFFSETS_MINUTES));
  const keys = { shiftId: shift.id, clientTempId: shift.id };
  const hasMealBreak = !shift.sleepoverStart && shift.end > addMinutes(shift.start, 5 * 60);

  return {
    shift,
    clockIn: { ...position, kind: 'in', clientTempId: `${shift.id}-in`, deviceAt: start },
    clockOut: { ...position, kind: 'out', clientTempId: `${shift.id}-out`, deviceAt: end },
    note: { ...keys, body: select(routine.workerNotes), deviceAt: addMinutes(start, 47) },
    report: {
      ...keys,
      status: 'submitted',
      tasksDone: variant % 11 === 10 ? routine.tasks.slice(0, -1) : routine.tasks,
      mood: select(MOODS),
      mealsFluids: select(MEALS),
      medicationGiven: routine.medication !== '',
      medicationDetail: routine.medication,
      summary: select(routine.summaries),
      handover: variant % 3 === 0 ? routine.handover : '',
      wakeUps: [],
    },
    timesheet: {
      ...keys,
      status: 'submitted',
      start,
      end,
      breakMin: hasMealBreak ? 30 : 0,
      km: select(DISTANCES_KM),
    },
    submittedAt: addMinutes(end, 8),
  };
}
