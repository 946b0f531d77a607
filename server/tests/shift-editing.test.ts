import { describe, expect, it } from 'vitest';
import { shiftSeries } from '../src/database/schema/shift-series.ts';
import { timesheets } from '../src/database/schema/timesheets.ts';
import { buildClockBody } from './support/factories.ts';
import { buildTimes, setUpStaffing } from './support/staffing.ts';

const TUESDAY = buildTimes(12, '09:00', '13:00');

describe('PATCH /shifts/:id', () => {
  it('answers a stale version with 409', async () => {
    const { coordinator, createShift } = await setUpStaffing();
    const { id } = createShift();
    await coordinator.api.patch(`/shifts/${id}`, { version: 1, notes: 'Side gate.' }).expect(200);

    const response = await coordinator.api
      .patch(`/shifts/${id}`, { version: 1, notes: 'Ring.' })
      .expect(409);

    expect(response.body.code).toBe('stale_version');
  });

  it('alerts the worker to new times', async () => {
    const { coordinator, worker, createShift, listAlerts } = await setUpStaffing();

    await coordinator.api.patch(`/shifts/${createShift().id}`, {
      version: 1,
      ...buildTimes(11, '10:00', '14:00'),
    });

    expect(listAlerts(worker)).toMatchObject([
      { kind: 'shift_changed', body: 'Mon 11 Jan, 10:00 am – 2:00 pm' },
    ]);
  });

  it('refuses new times during approved leave', async () => {
    const { coordinator, createShift, createLeave } = await setUpStaffing();
    createLeave();

    const response = await coordinator.api.patch(`/shifts/${createShift().id}`, {
      version: 1,
      ...TUESDAY,
    });

    expect(response.body.code).toBe('on_leave');
  });

  it('refuses new times that leave the sleepover outside the shift', async () => {
    const { coordinator, createShift } = await setUpStaffing();
    const { start: sleepoverStart, end: sleepoverEnd } = buildTimes(12, '22:00', '06:00', 13);
    const { id } = createShift({
      ...buildTimes(12, '18:00', '08:00', 13),
      sleepoverStart,
      sleepoverEnd,
    });

    const response = await coordinator.api.patch(`/shifts/${id}`, {
      version: 1,
      end: '2027-01-13T05:00:00+11:00',
    });

    expect(response.body.fieldErrors).toEqual({
      sleepoverEnd: 'The sleepover must end during the shift.',
    });
  });

  it('alerts both workers of a reassigned shift', async () => {
    const { coordinator, worker, otherWorker, createShift, listAlerts } = await setUpStaffing();

    await coordinator.api.patch(`/shifts/${createShift().id}`, {
      version: 1,
      workerId: otherWorker.id,
    });

    expect([listAlerts(worker), listAlerts(otherWorker)]).toMatchObject([
      [{ kind: 'shift_unassigned' }],
      [{ kind: 'shift_assigned' }],
    ]);
  });

  it('reopens the shift for a null workerId', async () => {
    const { coordinator, createShift } = await setUpStaffing();

    const response = await coordinator.api.patch(`/shifts/${createShift().id}`, {
      version: 1,
      workerId: null,
    });

    expect(response.body).toMatchObject({ status: 'open', workerId: null, version: 2 });
  });

  it('rejects pending requests on a direct assignment', async () => {
    const { coordinator, worker, otherWorker, createOpenShift, listAlerts } = await setUpStaffing();
    const { id } = createOpenShift();
    await otherWorker.api.post(`/shifts/${id}/requests`, {});

    await coordinator.api.patch(`/shifts/${id}`, { version: 2, workerId: worker.id });

    expect(listAlerts(otherWorker)).toMatchObject([{ kind: 'request_rejected' }]);
  });

  it('keeps the worker after a clock-in', async () => {
    const { coordinator, worker, createShift } = await setUpStaffing();
    const { id } = createShift();
    await worker.api.post(`/shifts/${id}/clock`, buildClockBody());

    const response = await coordinator.api.patch(`/shifts/${id}`, { version: 2, workerId: null });

    expect(response.body.code).toBe('shift_clocked');
  });

  it('applies the clock-in of a former worker who is given the shift back', async () => {
    const { coordinator, worker, createShift } = await setUpStaffing();
    const url = `/shifts/${createShift().id}`;
    await coordinator.api.patch(url, { version: 1, workerId: null });
    await worker.api.post(`${url}/clock`, buildClockBody()).expect(201);

    const response = await coordinator.api.patch(url, { version: 2, workerId: worker.id });

    expect(response.body).toMatchObject({
      status: 'in_progress',
      clockInAt: '2027-01-10T21:50:00.000Z',
    });
  });

  it('keeps the times of a shift with a submitted timesheet', async () => {
    const { server, coordinator, worker, createShift } = await setUpStaffing();
    const { id, orgId, start, end } = createShift({ status: 'completed' });
    const totals = { breakMin: 0, km: 0, workedMin: 240, hours: 4 };
    const timesheet = {
      id,
      orgId,
      shiftId: id,
      workerId: worker.id,
      shiftStart: start,
      start,
      end,
    };
    server.database
      .insert(timesheets)
      .values({ ...timesheet, ...totals, status: 'submitted', updatedAt: end })
      .run();

    const response = await coordinator.api.patch(`/shifts/${id}`, { version: 1, ...TUESDAY });

    expect(response.body.code).toBe('timesheet_locked');
  });

  it('detaches an edited shift from its series', async () => {
    const { server, coordinator, client, createShift, getShift } = await setUpStaffing();
    const pattern = { startTime: '09:00', endTime: '13:00', weekdays: [1], intervalWeeks: 1 };
    const dates = {
      startDate: '2027-01-11',
      generatedThroughDate: '2027-01-11',
      createdAt: client.createdAt,
    };
    server.database
      .insert(shiftSeries)
      .values({ id: 'series-1', orgId: client.orgId, clientId: client.id, ...pattern, ...dates })
      .run();
    const { id } = createShift({ seriesId: 'series-1', seriesDate: '2027-01-11' });

    await coordinator.api.patch(`/shifts/${id}`, { version: 1, notes: 'Side gate.' });

    expect(getShift(id)?.isDetached).toBe(true);
  });

  it('keeps the version when nothing differs', async () => {
    const { coordinator, worker, createShift } = await setUpStaffing();

    const response = await coordinator.api.patch(`/shifts/${createShift().id}`, {
      version: 1,
      workerId: worker.id,
    });

    expect(response.body.version).toBe(1);
  });
});

describe('POST /shifts/:id/cancel', () => {
  it('records who cancelled, when and why', async () => {
    const { coordinator, createShift, getShift } = await setUpStaffing();
    const { id } = createShift();

    await coordinator.api.post(`/shifts/${id}/cancel`, { version: 1, reason: 'Family is away.' });

    expect(getShift(id)).toMatchObject({
      status: 'cancelled',
      cancelledById: coordinator.id,
      cancelledAt: '2027-01-10T21:50:00.000Z',
      cancelReason: 'Family is away.',
    });
  });

  it('tells a requesting worker without giving the reason', async () => {
    const { coordinator, otherWorker, createOpenShift, listAlerts } = await setUpStaffing();
    const { id } = createOpenShift();
    await otherWorker.api.post(`/shifts/${id}/requests`, {});

    await coordinator.api.post(`/shifts/${id}/cancel`, { version: 2, reason: 'Jack is unwell.' });

    expect(listAlerts(otherWorker)).toMatchObject([
      { body: 'Tue 12 Jan, 9:00 am – 1:00 pm · The shift was cancelled' },
    ]);
  });

  it('refuses a completed shift', async () => {
    const { coordinator, createShift } = await setUpStaffing();
    const { id } = createShift({ status: 'completed' });

    await coordinator.api
      .post(`/shifts/${id}/cancel`, { version: 1, reason: 'Error.' })
      .expect(409);
  });

  it('requires a reason', async () => {
    const { coordinator, createShift } = await setUpStaffing();

    const response = await coordinator.api.post(`/shifts/${createShift().id}/cancel`, {
      version: 1,
      reason: ' ',
    });

    expect(response.body.fieldErrors).toEqual({ reason: 'Say why the shift is cancelled.' });
  });
});
