import { describe, expect, it } from 'vitest';
import { setUpPayroll } from './support/payroll-setup.ts';

/** Submits a 9:00 am to 1:00 pm timesheet, and one for a 1:00 pm shift with a clock-in at `clockInTime`. */
async function setUpConsecutiveTimesheets(clockInTime: string) {
  const provider = await setUpPayroll();
  const start = new Date(`2027-01-11T${clockInTime}+11:00`).toISOString();
  const morningId = await provider.submitTimesheet(provider.createMorningShift('11'));
  const afternoonId = await provider.submitTimesheet(
    provider.createWorkedShift('2027-01-11T13:00+11:00', '2027-01-11T17:00+11:00', {
      clockInAt: start,
    }),
    { start },
  );
  return { ...provider, morningId, afternoonId };
}

describe('timesheets of consecutive shifts', () => {
  it.each([
    ['13:00', 2],
    ['12:45', 0],
  ])(
    'with a second clock-in at %s, give "Approve all" a count of %i',
    async (clockInTime, count) => {
      const { coordinator } = await setUpConsecutiveTimesheets(clockInTime);

      const { body } = await coordinator.api.get('/timesheets/approval-preview');

      expect(body.count).toBe(count);
    },
  );

  it('keep the overlap as a concern once the first is approved', async () => {
    const { coordinator, reviewTimesheet, morningId, afternoonId } =
      await setUpConsecutiveTimesheets('12:45');
    await reviewTimesheet(morningId, 'approved');

    const { body } = await coordinator.api.get(`/timesheets/${afternoonId}`);

    expect(body.concerns).toEqual(['overlapping']);
  });
});
