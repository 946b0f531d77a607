import { describe, expect, it } from 'vitest';
import { buildClockBody } from './support/factories.ts';
import { setUpSeriesProvider } from './support/shift-series.ts';
import { buildTimes, setUpStaffing } from './support/staffing.ts';
import { buildReportBody, buildTimesheetBody, setUpWorkedShifts } from './support/worked-shifts.ts';

describe('a shift in progress', () => {
  it('can be clocked out of after its assignment ends', async () => {
    const { coordinator, worker, client, createStartedShift, sendClockEvent } =
      await setUpWorkedShifts();
    const shift = await createStartedShift();
    await coordinator.api
      .post('/assignments/end', { workerId: worker.id, clientId: client.id })
      .expect(200);

    await sendClockEvent(shift, 'out', shift.end);

    expect((await worker.api.get(`/shifts/${shift.id}`)).body.status).toBe('completed');
  });

  it('stays in progress when its client is deactivated', async () => {
    const { coordinator, worker, client, createStartedShift } = await setUpWorkedShifts();
    const shift = await createStartedShift();

    await coordinator.api.patch(`/clients/${client.id}`, { active: false }).expect(200);

    expect((await worker.api.get(`/shifts/${shift.id}`)).body.status).toBe('in_progress');
  });
});

describe('a timesheet that is due', () => {
  it('can be submitted by a worker who has been made a coordinator', async () => {
    const { coordinator, worker, createFinishedShift } = await setUpWorkedShifts();
    const shift = await createFinishedShift();

    await coordinator.api.patch(`/users/${worker.id}`, { role: 'coordinator' }).expect(200);

    await worker.api.post('/reports', buildReportBody(shift.id)).expect(201);
    await worker.api.post('/timesheets', buildTimesheetBody(shift)).expect(201);
  });

  it('holds up the pay period after its worker is deactivated', async () => {
    const { coordinator, worker, createFinishedShift } = await setUpWorkedShifts();
    await createFinishedShift();
    await coordinator.api.patch(`/users/${worker.id}`, { active: false }).expect(200);

    const { body } = await coordinator.api.get('/payroll/summary?from=2027-01-11&to=2027-01-17');

    expect(body.workers).toMatchObject([
      { blockerCounts: { no_timesheet: 1 }, canBeReminded: false },
    ]);
  });
});

describe('a shift cancelled after its clock-in', () => {
  async function setUpCancelledShift() {
    const provider = await setUpWorkedShifts();
    const shift = await provider.createStartedShift();
    await provider.coordinator.api
      .post(`/shifts/${shift.id}/cancel`, { version: 2, reason: 'Went to hospital.' })
      .expect(200);
    return provider;
  }

  it('frees the worker for the rest of its rostered time', async () => {
    const { coordinator, worker, client } = await setUpCancelledShift();

    await coordinator.api
      .post('/shifts', {
        ...buildTimes(11, '11:00', '13:00'),
        clientId: client.id,
        workerId: worker.id,
      })
      .expect(201);
  });

  it('is listed on Home when its clock-out is missing', async () => {
    const { server, coordinator } = await setUpCancelledShift();
    server.setTime('2027-01-11T13:30+11:00');

    const { body } = await coordinator.api.get('/home');

    expect(body.missingClockOuts.totalCount).toBe(1);
  });
});

describe('a request for a shift that has started', () => {
  it('cannot be approved once the client is deactivated', async () => {
    const { coordinator, otherWorker, client, createOpenShift } = await setUpStaffing();
    const shift = createOpenShift(buildTimes(11, '08:00', '12:00'));
    const request = await otherWorker.api.post(`/shifts/${shift.id}/requests`, {}).expect(201);
    await coordinator.api.patch(`/clients/${client.id}`, { active: false }).expect(200);

    const response = await coordinator.api.post(`/requests/${request.body.id}/review`, {
      decision: 'approved',
    });

    expect([response.status, response.body.code]).toEqual([422, 'client_inactive']);
  });
});

describe('a series edit that gives a shift back', () => {
  it("applies the former worker's clock-in", async () => {
    const { coordinator, worker, createSeries } = await setUpSeriesProvider();
    const { url, getShift } = await createSeries();
    const fromShiftId = getShift('2027-01-11').id;
    await coordinator.api.patch(url, { fromShiftId, version: 1, workerId: null }).expect(200);
    await worker.api.post(`/shifts/${fromShiftId}/clock`, buildClockBody()).expect(201);

    await coordinator.api.patch(url, { fromShiftId, version: 2, workerId: worker.id }).expect(200);

    expect(getShift('2027-01-11').status).toBe('in_progress');
  });
});
