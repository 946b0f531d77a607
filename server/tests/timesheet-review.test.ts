import { describe, expect, it } from 'vitest';
import { createProvider } from './support/factories.ts';
import {
  buildJanuaryTimes,
  buildReportBody,
  buildTimesheetBody,
  setUpWorkedShifts,
} from './support/worked-shifts.ts';

describe('GET /timesheets/queue', () => {
  it('shows rostered, clocked and claimed times with flags, reasons and the report', async () => {
    const { worker, coordinator, createShift, sendClockEvent, submitTimesheet } =
      await setUpWorkedShifts();
    const shift = createShift();
    await sendClockEvent(shift, 'in', '2027-01-11T09:03:00+11:00', {
      lat: null,
      lng: null,
      outsideReason: 'GPS is off',
    });
    await sendClockEvent(shift, 'out', shift.end);
    await worker.api.post('/reports', buildReportBody(shift.id));
    await submitTimesheet(shift, { start: '2027-01-11T09:05:00+11:00' });

    const { body } = await coordinator.api.get('/timesheets/queue');

    expect(body.items).toMatchObject([
      {
        workerName: 'Mia Tran',
        clientName: 'Jack W.',
        shiftStart: '2027-01-10T22:00:00.000Z',
        clockInAt: '2027-01-10T22:03:00.000Z',
        start: '2027-01-10T22:05:00.000Z',
        flags: ['no_location'],
        concerns: ['flagged'],
        clockEvents: [{ outsideReason: 'GPS is off' }, { outsideReason: null }],
        report: { summary: 'A settled morning.' },
      },
    ]);
  });

  it('lists past decisions in the history', async () => {
    const { coordinator, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    await sendBackTimesheet(
      await submitTimesheet(await createReportedShift(buildJanuaryTimes(11))),
    );
    await submitTimesheet(await createReportedShift(buildJanuaryTimes(12)));

    const { body } = await coordinator.api.get('/timesheets/queue?view=history');

    expect(body.items).toMatchObject([{ status: 'draft', reviewerName: 'Grace Nguyen' }]);
  });

  it('refuses a worker', async () => {
    const { worker } = await setUpWorkedShifts();
    const response = await worker.api.get('/timesheets/queue');

    expect(response.status).toBe(403);
  });
});

describe('POST /timesheets/:id/review', () => {
  it('requires a comment to send back', async () => {
    const { coordinator, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const { id } = await submitTimesheet(await createReportedShift());

    const response = await coordinator.api.post(`/timesheets/${id}/review`, {
      decision: 'rejected',
      comment: ' ',
    });

    expect(response.body.fieldErrors).toEqual({ comment: 'Say what needs to change.' });
  });

  it('alerts the worker to a timesheet that was sent back', async () => {
    const { worker, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    const timesheet = await submitTimesheet(await createReportedShift());

    await sendBackTimesheet(timesheet);

    const { body } = await worker.api.get('/dashboard');
    expect(body.unreadAlerts).toMatchObject([
      {
        body: 'Mon 11 Jan, 9:00 am – 1:00 pm · Add your break',
        linkType: 'timesheet',
        linkId: timesheet.id,
      },
    ]);
  });

  it('lets the worker correct an approved timesheet that was sent back', async () => {
    const { coordinator, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    const shift = await createReportedShift();
    const timesheet = await submitTimesheet(shift);
    await coordinator.api
      .post(`/timesheets/${timesheet.id}/review`, { decision: 'approved' })
      .expect(200);
    await sendBackTimesheet(timesheet);

    const corrected = await submitTimesheet(shift, { breakMin: 30 });

    expect(corrected).toMatchObject({ id: timesheet.id, status: 'submitted', hours: 3.5 });
  });

  it('answers a second approval with 409', async () => {
    const { coordinator, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const { id } = await submitTimesheet(await createReportedShift());
    await coordinator.api.post(`/timesheets/${id}/review`, { decision: 'approved' });

    const response = await coordinator.api
      .post(`/timesheets/${id}/review`, { decision: 'approved' })
      .expect(409);

    expect(response.body.message).toBe(
      'This timesheet was already decided: Grace Nguyen approved it.',
    );
  });

  it('refuses to send back a timesheet that was approved after the coordinator loaded it', async () => {
    const { coordinator, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const { id } = await submitTimesheet(await createReportedShift());
    await coordinator.api.post(`/timesheets/${id}/review`, { decision: 'approved' });

    const response = await coordinator.api.post(`/timesheets/${id}/review`, {
      decision: 'rejected',
      comment: 'Check km',
      expectedStatus: 'submitted',
    });

    expect([response.status, response.body.code]).toEqual([409, 'already_decided']);
  });

  it('refuses to approve a timesheet that was resubmitted after the coordinator loaded it', async () => {
    const { server, worker, coordinator, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    const shift = await createReportedShift(buildJanuaryTimes(11));
    const loaded = await submitTimesheet(shift);
    await sendBackTimesheet(loaded);
    server.setTime('2027-01-12T09:00:00+11:00');
    await worker.api.post('/timesheets', buildTimesheetBody(shift, { km: 80 }));

    const response = await coordinator.api.post(`/timesheets/${loaded.id}/review`, {
      decision: 'approved',
      expectedSubmittedAt: loaded.submittedAt,
    });

    expect([response.status, response.body.message]).toEqual([
      409,
      'This timesheet was sent back and submitted again. Check the new one.',
    ]);
  });

  it("refuses another organization's coordinator", async () => {
    const { server, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const { id } = await submitTimesheet(await createReportedShift());

    const response = await createProvider(server).coordinator.api.post(`/timesheets/${id}/review`, {
      decision: 'approved',
    });

    expect(response.status).toBe(403);
  });
});

describe('Approve all', () => {
  it('previews only timesheets with no adjustment', async () => {
    const { coordinator, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const { id } = await submitTimesheet(await createReportedShift(buildJanuaryTimes(11)));
    await submitTimesheet(await createReportedShift(buildJanuaryTimes(12)), {
      start: '2027-01-12T08:00:00+11:00',
      adjustmentReason: 'Early',
    });

    const { body } = await coordinator.api.get('/timesheets/approval-preview');

    expect(body).toEqual({ ids: [id], count: 1, hours: 4, hasMore: false });
  });

  it('leaves out a timesheet that runs to a forgotten clock-out', async () => {
    const { worker, coordinator, sendClockEvent, createStartedShift, submitTimesheet } =
      await setUpWorkedShifts();
    const shift = await createStartedShift();
    await sendClockEvent(shift, 'out', '2027-01-12T08:00:00+11:00');
    await worker.api.post('/reports', buildReportBody(shift.id));
    await submitTimesheet(shift, { end: '2027-01-12T08:00:00+11:00' });

    const { body } = await coordinator.api.get('/timesheets/approval-preview');

    expect(body.count).toBe(0);
  });

  it('approves the given ids and no others', async () => {
    const { worker, coordinator, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const { id } = await submitTimesheet(await createReportedShift(buildJanuaryTimes(11)));
    await submitTimesheet(await createReportedShift(buildJanuaryTimes(12)));

    await coordinator.api.post('/timesheets/approve', { ids: [id] });

    const { body } = await worker.api.get('/timesheets');
    expect(body.items).toMatchObject([
      { timesheet: { status: 'submitted' } },
      { timesheet: { status: 'approved' } },
    ]);
  });

  it('skips a timesheet that was resubmitted after the preview', async () => {
    const { coordinator, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    const shift = await createReportedShift();
    const timesheet = await submitTimesheet(shift);
    await sendBackTimesheet(timesheet);
    await submitTimesheet(shift, { km: 900 });

    const { body } = await coordinator.api.post('/timesheets/approve', { ids: [timesheet.id] });

    expect(body).toEqual({ count: 0, hours: 0, skippedIds: [timesheet.id] });
  });

  it('refuses a list that holds an unknown id', async () => {
    const { coordinator, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const { id } = await submitTimesheet(await createReportedShift());

    const response = await coordinator.api.post('/timesheets/approve', { ids: [id, 'unknown'] });

    expect(response.status).toBe(403);
  });
});
