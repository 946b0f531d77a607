import { describe, expect, it } from 'vitest';
import { alerts } from '../src/database/schema/alerts.ts';
import { SECOND_PERIOD, setUpPayroll } from './support/payroll-setup.ts';

const REMINDER_BODY = { from: '2027-01-11', to: '2027-01-17' };

describe('GET /payroll/summary', () => {
  it('totals three 20-minute timesheets as the sum of their rounded rows', async () => {
    const { createWorkedShift, approveShift, getSummary } = await setUpPayroll();
    for (const day of ['11', '12', '13']) {
      await approveShift(
        createWorkedShift(`2027-01-${day}T09:00+11:00`, `2027-01-${day}T09:20+11:00`),
        { km: 0.1 },
      );
    }

    expect(await getSummary(SECOND_PERIOD)).toMatchObject({
      workers: [{ workerName: 'Mia Tran', timesheetCount: 3, hours: 0.75, km: 0.3 }],
      totals: { timesheetCount: 3, hours: 0.75, km: 0.3 },
    });
  });

  it('counts what is holding the period up, by reason', async () => {
    const { createMorningShift, saveTimesheet, submitTimesheet, getSummary } = await setUpPayroll();
    createMorningShift('11');
    await saveTimesheet(createMorningShift('12'), { status: 'draft' });
    await submitTimesheet(createMorningShift('13'));

    const { blockerCounts } = await getSummary(SECOND_PERIOD);

    expect(blockerCounts).toEqual({ no_timesheet: 1, not_submitted: 1, not_approved: 1 });
  });

  it('expects a timesheet for a cancelled shift only after a clock-in', async () => {
    const { createShift, createMorningShift, getSummary } = await setUpPayroll();
    createShift({ status: 'cancelled' });
    const workedShift = createMorningShift('12', { status: 'cancelled' });

    const { workers } = await getSummary(SECOND_PERIOD);

    expect(workers[0].blockers).toMatchObject([{ shiftId: workedShift.id }]);
  });

  it('counts a shift that has not ended as unfinished', async () => {
    const { createShift, getSummary } = await setUpPayroll({ now: '2027-01-11T10:00+11:00' });
    createShift();

    expect(await getSummary(SECOND_PERIOD)).toMatchObject({ unfinishedShiftCount: 1, workers: [] });
  });
});

describe('POST /payroll/reminders', () => {
  it('alerts a worker with a timesheet to submit, linking to the shift', async () => {
    const { coordinator, worker, createMorningShift } = await setUpPayroll();
    const shift = createMorningShift('11');

    await coordinator.api.post('/payroll/reminders', REMINDER_BODY).expect(201);

    expect((await worker.api.get('/alerts')).body.items).toMatchObject([
      { title: 'You have 1 timesheet to submit', linkId: shift.id },
    ]);
  });

  it('does not remind a worker who is waiting for approval', async () => {
    const { coordinator, createMorningShift, submitTimesheet } = await setUpPayroll();
    await submitTimesheet(createMorningShift('11'));

    const { body } = await coordinator.api.post('/payroll/reminders', REMINDER_BODY);

    expect(body).toEqual({ workerCount: 0 });
  });

  it('reminds only the chosen workers', async () => {
    const { coordinator, worker, createUser, createMorningShift } = await setUpPayroll();
    createMorningShift('11');
    createMorningShift('11', { workerId: createUser().id });

    const { body } = await coordinator.api.post('/payroll/reminders', {
      ...REMINDER_BODY,
      workerIds: [worker.id],
    });

    expect(body).toEqual({ workerCount: 1 });
  });

  it('sends one reminder a day for a period', async () => {
    const { server, coordinator, createMorningShift } = await setUpPayroll();
    createMorningShift('11');

    await coordinator.api.post('/payroll/reminders', REMINDER_BODY);
    await coordinator.api.post('/payroll/reminders', REMINDER_BODY);

    expect(await server.database.$count(alerts)).toBe(1);
  });

  it('refuses an unknown worker id', async () => {
    const { coordinator } = await setUpPayroll();

    const response = await coordinator.api.post('/payroll/reminders', {
      ...REMINDER_BODY,
      workerIds: ['unknown'],
    });

    expect(response.status).toBe(403);
  });
});
