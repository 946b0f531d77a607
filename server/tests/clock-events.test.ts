import { describe, expect, it } from 'vitest';
import { alerts } from '../src/database/schema/alerts.ts';
import { clockEvents } from '../src/database/schema/clock-events.ts';
import { findShift } from '../src/repositories/shifts.ts';
import { setUpShiftToClock } from './support/clock-setup.ts';
import { buildClockBody, createProvider, setUpProvider } from './support/factories.ts';

describe('POST /shifts/:id/clock', () => {
  it('moves the shift to in_progress on clock-in', async () => {
    const { server, organization, worker, createShift } = await setUpProvider();
    const shift = createShift();

    await worker.api.post(`/shifts/${shift.id}/clock`, buildClockBody()).expect(201);

    expect(findShift(server.database, organization.id, shift.id)).toMatchObject({
      status: 'in_progress',
      clockInAt: '2027-01-10T21:50:00.000Z',
      version: 2,
    });
  });

  it('rejects a clock-in 16 minutes before start', async () => {
    const { worker, createShift } = await setUpProvider();

    const response = await worker.api.post(
      `/shifts/${createShift().id}/clock`,
      buildClockBody({ deviceAt: '2027-01-11T08:44:00+11:00' }),
    );

    expect(response.body.message).toBe('You can clock in from 8:45 am.');
  });

  it.each([
    ['08:45:00', 201],
    ['12:59:59', 201],
    ['13:00:00', 422],
  ])('answers a clock-in at %s for a 09:00 to 13:00 shift with %i', async (time, status) => {
    const deviceAt = `2027-01-11T${time}+11:00`;
    const { sendClockEvent } = await setUpShiftToClock({ now: deviceAt });

    await sendClockEvent({ deviceAt }).expect(status);
  });

  it("names the opening time in the organization's zone", async () => {
    const { sendClockEvent } = await setUpShiftToClock({ timeZone: 'Australia/Perth' });

    const response = await sendClockEvent({ deviceAt: '2027-01-11T08:00:00+11:00' });

    expect(response.body.message).toBe('You can clock in from 5:45 am.');
  });

  it('completes the shift on a clock-out days after its end', async () => {
    const { sendClockEvent, clockOutAt, reloadShift } = await setUpShiftToClock();
    await sendClockEvent();

    await clockOutAt('2027-01-14T09:00:00+11:00');

    expect(reloadShift()).toMatchObject({
      status: 'completed',
      clockOutAt: '2027-01-13T22:00:00.000Z',
    });
  });

  it('rejects a clock-out without a clock-in', async () => {
    const { clockOutAt } = await setUpShiftToClock();

    const response = await clockOutAt('2027-01-11T13:00:00+11:00');

    expect([response.status, response.body.code]).toEqual([422, 'not_clocked_in']);
  });

  it('rejects a clock-out earlier than its clock-in', async () => {
    const { sendClockEvent } = await setUpShiftToClock();
    await sendClockEvent();

    const response = await sendClockEvent({ kind: 'out', deviceAt: '2027-01-11T08:49:00+11:00' });

    expect(response.body.code).toBe('clock_out_before_clock_in');
  });

  it('accepts a clock-in while an earlier shift has no clock-out', async () => {
    const { server, worker, createShift, sendClockEvent } = await setUpShiftToClock();
    await sendClockEvent();
    const deviceAt = '2027-01-12T09:00:00+11:00';
    const nextShift = createShift({ start: deviceAt, end: '2027-01-12T13:00+11:00' });
    server.setTime(deviceAt);

    const response = await worker.api.post(
      `/shifts/${nextShift.id}/clock`,
      buildClockBody({ deviceAt }),
    );

    expect(response.body).toMatchObject({ kind: 'in', shiftId: nextShift.id });
  });

  it("refuses another worker's, an open, another organization's and an unknown shift", async () => {
    const { server, worker, createUser, createShift } = await setUpProvider();
    const shiftIds = [
      createShift({ workerId: createUser().id }).id,
      createShift({ workerId: null }).id,
      createProvider(server).createShift().id,
      'unknown',
    ];

    for (const shiftId of shiftIds) {
      await worker.api.post(`/shifts/${shiftId}/clock`, buildClockBody()).expect(403);
    }
  });
});

describe('device time', () => {
  it('keeps deviceAt and records the receipt time of an event that arrives days late', async () => {
    const { sendClockEvent } = await setUpShiftToClock({ now: '2027-01-20T00:00Z' });

    const response = await sendClockEvent();

    expect(response.body).toMatchObject({
      deviceAt: '2027-01-10T21:50:00.000Z',
      at: '2027-01-20T00:00:00.000Z',
    });
  });

  it.each([
    ['08:55:00', []],
    ['08:55:01', ['late_sync']],
  ])('gives an 08:50 event received at %s the flags %j', async (time, flags) => {
    const { sendClockEvent } = await setUpShiftToClock({ now: `2027-01-11T${time}+11:00` });

    expect((await sendClockEvent()).body.flags).toEqual(flags);
  });

  it.each([
    ['08:55:00', 201],
    ['08:55:01', 422],
  ])('answers a deviceAt of %s received at 08:50 with %i', async (time, status) => {
    const { sendClockEvent } = await setUpShiftToClock();

    await sendClockEvent({ deviceAt: `2027-01-11T${time}+11:00` }).expect(status);
  });
});

describe('repeated clock events', () => {
  it('stores one event for two clock-ins 300 ms apart', async () => {
    const { server, sendClockEvent } = await setUpShiftToClock();

    const responses = await Promise.all([
      sendClockEvent(),
      sendClockEvent({ deviceAt: '2027-01-11T08:50:00.300+11:00' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(server.database.select().from(clockEvents).all()).toHaveLength(1);
  });

  it('answers a retried clock-in with the original event after the shift is completed', async () => {
    const { sendClockEvent, clockOutAt } = await setUpShiftToClock();
    const original = await sendClockEvent({ clientTempId: 'clock-1' });
    await clockOutAt('2027-01-11T13:00:00+11:00');

    await sendClockEvent({ clientTempId: 'clock-1' }).expect(200, original.body);
  });

  it('does not use up the clientTempId of a refused event', async () => {
    const { sendClockEvent } = await setUpShiftToClock();
    await sendClockEvent({ clientTempId: 'clock-1', accuracyM: 500 }).expect(400);

    await sendClockEvent({ clientTempId: 'clock-1' }).expect(201);
  });

  it('keeps the clientTempIds of two users apart', async () => {
    const { createUser, createShift, sendClockEvent } = await setUpShiftToClock();
    const otherWorker = createUser();
    const otherShift = createShift({ workerId: otherWorker.id });
    await sendClockEvent({ clientTempId: 'clock-1' });

    await otherWorker.api
      .post(`/shifts/${otherShift.id}/clock`, buildClockBody({ clientTempId: 'clock-1' }))
      .expect(201);
  });

  it('keeps the clientTempIds of two routes apart', async () => {
    const { worker, shift, sendClockEvent } = await setUpShiftToClock();
    await worker.api.post('/notes', {
      shiftId: shift.id,
      clientTempId: 'item-1',
      body: 'Arrived.',
    });

    await sendClockEvent({ clientTempId: 'item-1' }).expect(201);
  });
});

describe('clock events on a cancelled or reassigned shift', () => {
  it('records the clock-out of a shift cancelled after clock-in, which stays cancelled', async () => {
    const { sendClockEvent, changeShift, clockOutAt, reloadShift } = await setUpShiftToClock();
    await sendClockEvent();
    changeShift({ status: 'cancelled' });

    await clockOutAt('2027-01-11T10:00:00+11:00');

    expect(reloadShift()).toMatchObject({
      status: 'cancelled',
      clockOutAt: '2027-01-10T23:00:00.000Z',
    });
  });

  it('flags a queued clock-in on a cancelled shift', async () => {
    const { sendClockEvent, changeShift } = await setUpShiftToClock();
    changeShift({ status: 'cancelled' });

    expect((await sendClockEvent()).body.flags).toEqual(['shift_cancelled']);
  });

  it("flags a former worker's clock-in and leaves the shift unchanged", async () => {
    const { createUser, sendClockEvent, changeShift, reloadShift } = await setUpShiftToClock();
    changeShift({ workerId: createUser().id });

    const response = await sendClockEvent();

    expect(response.body.flags).toEqual(['shift_reassigned']);
    expect(reloadShift()).toMatchObject({ status: 'assigned', clockInAt: null });
  });

  it("accepts the new worker's clock-in after the former worker's", async () => {
    const { shift, createUser, sendClockEvent, changeShift } = await setUpShiftToClock();
    const newWorker = createUser();
    changeShift({ workerId: newWorker.id });
    await sendClockEvent();

    await newWorker.api.post(`/shifts/${shift.id}/clock`, buildClockBody()).expect(201);
  });

  it('alerts the coordinators', async () => {
    const { server, coordinator, shift, sendClockEvent, changeShift } = await setUpShiftToClock();
    changeShift({ workerId: null, status: 'open' });

    await sendClockEvent();

    expect(server.database.select().from(alerts).all()).toMatchObject([
      {
        userId: coordinator.id,
        title: 'A clock-in arrived for a reassigned shift',
        linkId: shift.id,
      },
    ]);
  });
});
