import { randomUUID } from 'node:crypto';
import type { shifts } from '../../src/database/schema/shifts.ts';
import { addMinutes } from '../../src/domain/instant.ts';
import { setUpProvider } from './factories.ts';
import { downloadCsv } from './spreadsheets.ts';

export const FIRST_PERIOD = 'from=2027-01-04&to=2027-01-10';
export const SECOND_PERIOD = 'from=2027-01-11&to=2027-01-17';

/** A provider on Monday 18 January, with functions that take timesheets through the real routes. */
export async function setUpPayroll(options: Parameters<typeof setUpProvider>[0] = {}) {
  const provider = await setUpProvider({ now: '2027-01-18T09:00+11:00', ...options });
  const { server, coordinator, worker, createShift } = provider;
  const advanceClock = () => server.setTime(addMinutes(server.context.clock.now(), 1));

  /** Inserts a completed shift that was clocked at its rostered times. */
  function createWorkedShift(
    start: string,
    end: string,
    values: Partial<typeof shifts.$inferInsert> = {},
  ) {
    const [clockInAt, clockOutAt] = [start, end].map((time) => new Date(time).toISOString());
    return createShift({ start, end, clockInAt, clockOutAt, status: 'completed', ...values });
  }

  /** 9:00 am to 1:00 pm on a day of January. */
  function createMorningShift(day: string, values: Partial<typeof shifts.$inferInsert> = {}) {
    return createWorkedShift(`2027-01-${day}T09:00+11:00`, `2027-01-${day}T13:00+11:00`, values);
  }

  type Shift = ReturnType<typeof createShift>;

  async function submitReport(shift: Shift, values: object = {}) {
    const report = {
      status: 'submitted',
      mood: 4,
      summary: 'A calm shift.',
      medicationGiven: false,
    };
    await worker.api
      .post('/reports', { shiftId: shift.id, clientTempId: randomUUID(), ...report, ...values })
      .expect(201);
  }

  async function saveTimesheet({ id, start, end }: Shift, values: object = {}): Promise<string> {
    const timesheet = {
      shiftId: id,
      status: 'submitted',
      start,
      end,
      breakMin: 0,
      km: 0,
      ...values,
    };
    return (await worker.api.post('/timesheets', timesheet).expect(201)).body.id;
  }

  async function submitTimesheet(shift: Shift, values: object = {}) {
    await submitReport(shift);
    return saveTimesheet(shift, values);
  }

  async function reviewTimesheet(timesheetId: string, decision: 'approved' | 'rejected') {
    await coordinator.api
      .post(`/timesheets/${timesheetId}/review`, { decision, comment: 'Checked.' })
      .expect(200);
    advanceClock();
    return timesheetId;
  }

  async function approveShift(shift: Shift, values: object = {}) {
    return reviewTimesheet(await submitTimesheet(shift, values), 'approved');
  }

  async function exportPayroll(period: string) {
    const rows = await downloadCsv(coordinator, `/exports/payroll?${period}`);
    advanceClock();
    return rows;
  }

  async function getSummary(period: string) {
    return (await coordinator.api.get(`/payroll/summary?${period}`).expect(200)).body;
  }

  return {
    ...provider,
    createWorkedShift,
    createMorningShift,
    submitReport,
    saveTimesheet,
    submitTimesheet,
    reviewTimesheet,
    approveShift,
    exportPayroll,
    getSummary,
  };
}
