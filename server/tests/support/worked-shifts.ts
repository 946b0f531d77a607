import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { assignments } from '../../src/database/schema/clients.ts';
import type { ShiftRow } from '../../src/database/schema/shifts.ts';
import type { Timesheet } from '../../src/schemas/timesheets.ts';
import { buildClockBody, setUpProvider } from './factories.ts';

/** A complete report, as a submission. */
export function buildReportBody(shiftId: string, overrides: object = {}) {
  return {
    shiftId,
    clientTempId: randomUUID(),
    status: 'submitted',
    mood: 4,
    medicationGiven: false,
    summary: 'A settled morning.',
    ...overrides,
  };
}

/** A submission that claims the rostered times. */
export function buildTimesheetBody(shift: ShiftRow, overrides: object = {}) {
  const { id: shiftId, start, end } = shift;
  return { shiftId, status: 'submitted', start, end, breakMin: 0, km: 0, ...overrides };
}

/** A provider with functions that take the worker's shift through the API, one stage at a time. */
export async function setUpWorkedShifts(options?: Parameters<typeof setUpProvider>[0]) {
  const provider = await setUpProvider(options);
  const { server, worker, coordinator, createShift } = provider;
  type ShiftValues = Parameters<typeof createShift>[0];

  /** Moves the server's clock to `deviceAt` and sends a clock event. */
  async function sendClockEvent(
    shift: ShiftRow,
    kind: 'in' | 'out',
    deviceAt: string,
    overrides: object = {},
  ) {
    server.setTime(deviceAt);
    await worker.api
      .post(`/shifts/${shift.id}/clock`, buildClockBody({ kind, deviceAt, ...overrides }))
      .expect(201);
  }

  async function createStartedShift(values?: ShiftValues) {
    const shift = createShift(values);
    await sendClockEvent(shift, 'in', shift.start);
    return shift;
  }

  async function createFinishedShift(values?: ShiftValues) {
    const shift = await createStartedShift(values);
    await sendClockEvent(shift, 'out', shift.end);
    return shift;
  }

  async function createReportedShift(values?: ShiftValues, report?: object) {
    const shift = await createFinishedShift(values);
    await worker.api.post('/reports', buildReportBody(shift.id, report)).expect(201);
    return shift;
  }

  async function submitTimesheet(shift: ShiftRow, overrides?: object): Promise<Timesheet> {
    return (await worker.api.post('/timesheets', buildTimesheetBody(shift, overrides)).expect(201))
      .body;
  }

  async function sendBackTimesheet({ id }: Timesheet) {
    const review = { decision: 'rejected', comment: 'Add your break.' };
    await coordinator.api.post(`/timesheets/${id}/review`, review).expect(200);
  }

  function endWorkerAssignments(endedAt: string) {
    server.database
      .update(assignments)
      .set({ endedAt: new Date(endedAt).toISOString() })
      .where(eq(assignments.workerId, worker.id))
      .run();
  }

  return {
    ...provider,
    sendClockEvent,
    createStartedShift,
    createFinishedShift,
    createReportedShift,
    submitTimesheet,
    sendBackTimesheet,
    endWorkerAssignments,
  };
}

/** 9:00 am to 1:00 pm in Sydney on a day of January 2027. */
export function buildJanuaryTimes(day: number) {
  const date = `2027-01-${String(day).padStart(2, '0')}`;
  return { start: `${date}T09:00+11:00`, end: `${date}T13:00+11:00` };
}
