import { describe, expect, it } from 'vitest';
import { buildClockBody } from './support/factories.ts';
import { buildJanuaryTimes, setUpWorkedShifts } from './support/worked-shifts.ts';

const AFTER_SHIFT = { now: '2027-01-11T14:00+11:00' };
const MANUAL_CLOCK_IN = {
  kind: 'in',
  deviceAt: '2027-01-11T09:00:00+11:00',
  reason: 'Flat battery',
};

describe('POST /shifts/:id/manual-clock', () => {
  it('completes a shift from two flagged events', async () => {
    const { worker, coordinator, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { id } = createShift();

    await coordinator.api.post(`/shifts/${id}/manual-clock`, MANUAL_CLOCK_IN);
    await coordinator.api.post(`/shifts/${id}/manual-clock`, {
      ...MANUAL_CLOCK_IN,
      kind: 'out',
      deviceAt: '2027-01-11T13:00:00+11:00',
    });

    const { body } = await worker.api.get(`/shifts/${id}`);
    expect(body).toMatchObject({
      status: 'completed',
      clockEvents: [{ flags: ['manual_entry'] }, { flags: ['manual_entry'] }],
    });
  });

  it('requires a reason', async () => {
    const { coordinator, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { body } = await coordinator.api.post(`/shifts/${createShift().id}/manual-clock`, {
      ...MANUAL_CLOCK_IN,
      reason: ' ',
    });

    expect(body.fieldErrors).toEqual({ reason: "Say why you're recording this time." });
  });

  it('rejects a time in the future', async () => {
    const { coordinator, createShift } = await setUpWorkedShifts({ now: '2027-01-11T08:59+11:00' });
    const { body } = await coordinator.api.post(
      `/shifts/${createShift().id}/manual-clock`,
      MANUAL_CLOCK_IN,
    );

    expect(body.fieldErrors).toEqual({ deviceAt: "This time can't be in the future." });
  });

  it('rejects a time more than a day from the shift', async () => {
    const { coordinator, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { body } = await coordinator.api.post(
      `/shifts/${createShift(buildJanuaryTimes(4)).id}/manual-clock`,
      MANUAL_CLOCK_IN,
    );

    expect(body.fieldErrors).toEqual({
      deviceAt: 'This is more than a day from the shift. Check the date.',
    });
  });

  it('refuses a clock-out without a clock-in', async () => {
    const { coordinator, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const response = await coordinator.api.post(`/shifts/${createShift().id}/manual-clock`, {
      ...MANUAL_CLOCK_IN,
      kind: 'out',
    });

    expect([response.status, response.body.code]).toEqual([422, 'not_clocked_in']);
  });

  it('refuses to replace an existing event', async () => {
    const { coordinator, createStartedShift } = await setUpWorkedShifts();
    const { id } = await createStartedShift();

    const response = await coordinator.api.post(`/shifts/${id}/manual-clock`, MANUAL_CLOCK_IN);

    expect([response.status, response.body.code]).toEqual([409, 'already_clocked']);
  });

  it("shows the coordinator both events when the worker's own arrives afterwards", async () => {
    const { worker, coordinator, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { id } = createShift();
    await coordinator.api.post(`/shifts/${id}/manual-clock`, MANUAL_CLOCK_IN);

    await worker.api.post(`/shifts/${id}/clock`, buildClockBody());

    const { body } = await coordinator.api.get(`/shifts/${id}`);
    expect(body.clockEvents).toMatchObject([
      { recordedById: worker.id },
      { recordedById: coordinator.id },
    ]);
  });

  it('refuses a worker', async () => {
    const { worker, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const response = await worker.api.post(
      `/shifts/${createShift().id}/manual-clock`,
      MANUAL_CLOCK_IN,
    );

    expect(response.status).toBe(403);
  });
});

describe('POST /shifts/:id/clock-correction-requests', () => {
  it('alerts the coordinator with the message', async () => {
    const { worker, coordinator, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { id } = createShift();

    await worker.api.post(`/shifts/${id}/clock-correction-requests`, {
      message: 'I was there 9 to 1',
    });

    const { body } = await coordinator.api.get('/dashboard');
    expect(body.unreadAlerts).toMatchObject([
      {
        title: 'A worker needs a clock-in recorded',
        body: 'Mia Tran · Mon 11 Jan, 9:00 am – 1:00 pm · I was there 9 to 1',
        linkId: id,
      },
    ]);
  });

  it('marks the shift as requested', async () => {
    const { worker, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { id } = createShift();

    await worker.api.post(`/shifts/${id}/clock-correction-requests`, {});

    const { body } = await worker.api.get(`/shifts/${id}`);
    expect(body.isClockCorrectionRequested).toBe(true);
  });

  it('clears the mark when the coordinator records an event', async () => {
    const { worker, coordinator, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { id } = createShift();
    await worker.api.post(`/shifts/${id}/clock-correction-requests`, {});

    await coordinator.api.post(`/shifts/${id}/manual-clock`, MANUAL_CLOCK_IN);

    const { body } = await worker.api.get(`/shifts/${id}`);
    expect(body.isClockCorrectionRequested).toBe(false);
  });

  it("accepts a request for the clock-out after the worker's own clock-in answered the first", async () => {
    const { worker, createShift, sendClockEvent } = await setUpWorkedShifts();
    const shift = createShift();
    await worker.api.post(`/shifts/${shift.id}/clock-correction-requests`, {}).expect(201);

    await sendClockEvent(shift, 'in', shift.start);

    await worker.api.post(`/shifts/${shift.id}/clock-correction-requests`, {}).expect(201);
  });

  it('refuses a second request while the first is unanswered', async () => {
    const { worker, createShift } = await setUpWorkedShifts(AFTER_SHIFT);
    const { id } = createShift();
    await worker.api.post(`/shifts/${id}/clock-correction-requests`, {});

    const response = await worker.api.post(`/shifts/${id}/clock-correction-requests`, {});

    expect([response.status, response.body.code]).toEqual([409, 'already_requested']);
  });

  it('refuses a request before the shift can be clocked', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    const { id } = createShift(buildJanuaryTimes(12));

    const response = await worker.api.post(`/shifts/${id}/clock-correction-requests`, {});

    expect([response.status, response.body.code]).toEqual([422, 'shift_not_started']);
  });
});
