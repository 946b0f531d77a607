import { describe, expect, it } from 'vitest';
import {
  buildJanuaryTimes,
  buildTimesheetBody,
  setUpWorkedShifts,
} from './support/worked-shifts.ts';

describe('POST /timesheets', () => {
  it('calculates 3.5 hours for 9:00 to 13:00 with a 30-minute break, whatever the request says', async () => {
    const { createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const timesheet = await submitTimesheet(await createReportedShift(), {
      breakMin: 30,
      hours: 8,
    });

    expect(timesheet).toMatchObject({ hours: 3.5, workedMin: 210, status: 'submitted' });
  });

  it('prompts for the report when it is only a draft', async () => {
    const { worker, createReportedShift } = await setUpWorkedShifts();
    const shift = await createReportedShift({}, { status: 'draft' });

    const response = await worker.api.post('/timesheets', buildTimesheetBody(shift)).expect(422);

    expect(response.body).toEqual({
      code: 'report_required',
      message: 'Complete the shift report before you submit your timesheet.',
    });
  });

  it('refuses a submission before clock-out', async () => {
    const { worker, createStartedShift } = await setUpWorkedShifts();
    const shift = await createStartedShift();

    const response = await worker.api.post('/timesheets', buildTimesheetBody(shift));

    expect([response.status, response.body.code]).toEqual([422, 'not_clocked_out']);
  });

  it('saves a draft without a report', async () => {
    const { worker, createFinishedShift } = await setUpWorkedShifts();
    const shift = await createFinishedShift();

    const response = await worker.api.post(
      '/timesheets',
      buildTimesheetBody(shift, { status: 'draft' }),
    );

    expect(response.body).toMatchObject({ status: 'draft', submittedAt: null });
  });

  it('accepts a start 5 minutes before the clock-in without a reason', async () => {
    const { createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const timesheet = await submitTimesheet(await createReportedShift(), {
      start: '2027-01-11T08:55:00+11:00',
    });

    expect(timesheet.start).toBe('2027-01-10T21:55:00.000Z');
  });

  it('requires a reason for a start 6 minutes before the clock-in', async () => {
    const { worker, createReportedShift } = await setUpWorkedShifts();
    const body = buildTimesheetBody(await createReportedShift(), {
      start: '2027-01-11T08:54:00+11:00',
      adjustmentReason: ' ',
    });

    const response = await worker.api.post('/timesheets', body);

    expect(response.body.fieldErrors).toEqual({
      adjustmentReason: 'Say why these times differ from your clock times.',
    });
  });

  it('leaves the clock event unchanged by an adjustment', async () => {
    const { worker, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const shift = await createReportedShift();

    await submitTimesheet(shift, {
      start: '2027-01-11T08:30:00+11:00',
      adjustmentReason: 'Asked to come early',
    });

    const { body } = await worker.api.get(`/shifts/${shift.id}`);
    expect(body.clockEvents[0].deviceAt).toBe('2027-01-10T22:00:00.000Z');
  });

  it('locks a submitted timesheet', async () => {
    const { worker, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const shift = await createReportedShift();
    await submitTimesheet(shift);

    const response = await worker.api.post('/timesheets', buildTimesheetBody(shift, { km: 5 }));

    expect([response.status, response.body.code]).toEqual([409, 'timesheet_locked']);
  });

  it('pays a shift that was cancelled after clock-in', async () => {
    const { createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const shift = await createReportedShift({ status: 'cancelled' });

    const timesheet = await submitTimesheet(shift);

    expect(timesheet.hours).toBe(4);
  });

  it('lists a sleepover and its wake-ups apart from the hours', async () => {
    const { createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const shift = await createReportedShift(
      {
        start: '2027-01-11T18:00+11:00',
        end: '2027-01-12T08:00+11:00',
        sleepoverStart: '2027-01-11T11:00:00.000Z',
        sleepoverEnd: '2027-01-11T19:00:00.000Z',
      },
      {
        wakeUps: [
          {
            start: '2027-01-12T02:10:00+11:00',
            end: '2027-01-12T02:35:00+11:00',
            reason: 'Toilet',
          },
        ],
      },
    );

    const timesheet = await submitTimesheet(shift);

    expect(timesheet).toMatchObject({ hours: 6, sleepoverMin: 480, wakeUpMin: 25 });
  });

  it('pays 9 hours for the night on which daylight saving ends', async () => {
    const { createReportedShift, submitTimesheet } = await setUpWorkedShifts({
      now: '2027-04-03T12:00Z',
    });
    const shift = await createReportedShift({
      start: '2027-04-03T22:00+11:00',
      end: '2027-04-04T06:00+10:00',
    });

    const timesheet = await submitTimesheet(shift);

    expect(timesheet).toMatchObject({ hours: 9, crossesDaylightSavingChange: true });
  });

  it('pays 7 hours for the night on which daylight saving starts', async () => {
    const { createReportedShift, submitTimesheet } = await setUpWorkedShifts({
      now: '2027-10-02T12:00Z',
    });
    const shift = await createReportedShift({
      start: '2027-10-02T22:00+10:00',
      end: '2027-10-03T06:00+11:00',
    });

    const timesheet = await submitTimesheet(shift);

    expect(timesheet).toMatchObject({ hours: 7, crossesDaylightSavingChange: true });
  });

  it('pays 8 hours for that night in Brisbane', async () => {
    const { createReportedShift, submitTimesheet } = await setUpWorkedShifts({
      now: '2027-10-02T12:00Z',
      timeZone: 'Australia/Brisbane',
    });
    const shift = await createReportedShift({
      start: '2027-10-02T22:00+10:00',
      end: '2027-10-03T06:00+10:00',
    });

    const timesheet = await submitTimesheet(shift);

    expect(timesheet).toMatchObject({ hours: 8, crossesDaylightSavingChange: false });
  });

  it("refuses a timesheet from anyone but the shift's worker", async () => {
    const { coordinator, createReportedShift } = await setUpWorkedShifts();
    const response = await coordinator.api.post(
      '/timesheets',
      buildTimesheetBody(await createReportedShift()),
    );

    expect(response.status).toBe(403);
  });
});

describe('GET /timesheets', () => {
  it('lists shifts with no timesheet and those sent back as to do', async () => {
    const { worker, createFinishedShift, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    await createFinishedShift(buildJanuaryTimes(11));
    await sendBackTimesheet(
      await submitTimesheet(await createReportedShift(buildJanuaryTimes(12))),
    );
    await submitTimesheet(await createReportedShift(buildJanuaryTimes(13)));

    const { body } = await worker.api.get('/timesheets?status=to_do');

    expect(body).toMatchObject({
      toDoCount: 2,
      items: [
        { isReportSubmitted: true, timesheet: { reviewerComment: 'Add your break.' } },
        { isReportSubmitted: false, timesheet: null },
      ],
    });
  });

  it('totals three 20-minute timesheets as 0.75 hours', async () => {
    const { worker, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    for (const hour of [10, 11, 12]) {
      await submitTimesheet(
        await createReportedShift({
          start: `2027-01-11T${hour}:00+11:00`,
          end: `2027-01-11T${hour}:20+11:00`,
        }),
        { km: 0.1 },
      );
    }

    const { body } = await worker.api.get('/timesheets?from=2027-01-11&to=2027-01-11');

    expect(body.totals).toEqual({ hours: 0.75, submittedHours: 0.75, approvedHours: 0, km: 0.3 });
  });

  it('counts a shift on its local start date, not its UTC date', async () => {
    const { worker, createReportedShift, submitTimesheet } = await setUpWorkedShifts({
      now: '2027-09-19T12:00Z',
      timeZone: 'Australia/Brisbane',
    });
    await submitTimesheet(
      await createReportedShift({ start: '2027-09-20T07:30+10:00', end: '2027-09-20T12:30+10:00' }),
    );

    const { body } = await worker.api.get('/timesheets?from=2027-09-20&to=2027-09-20');

    expect(body.totals.hours).toBe(5);
  });

  it('continues a status list from nextCursor', async () => {
    const { worker, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    await submitTimesheet(await createReportedShift(buildJanuaryTimes(11)), { km: 11 });
    await submitTimesheet(await createReportedShift(buildJanuaryTimes(12)), { km: 12 });
    const firstPage = await worker.api.get('/timesheets?status=submitted&limit=1');

    const { body } = await worker.api.get(
      `/timesheets?status=submitted&cursor=${firstPage.body.nextCursor}`,
    );

    expect(body).toMatchObject({ items: [{ timesheet: { km: 11 } }], nextCursor: null });
  });
});

describe('GET /timesheets/:id', () => {
  it("refuses another worker's timesheet", async () => {
    const { createUser, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const timesheet = await submitTimesheet(await createReportedShift());

    const response = await createUser().api.get(`/timesheets/${timesheet.id}`);

    expect(response.status).toBe(403);
  });

  it("follows a change to the shift's start while it is a draft", async () => {
    const { worker, coordinator, createReportedShift, submitTimesheet } = await setUpWorkedShifts();
    const shift = await createReportedShift();
    const timesheet = await submitTimesheet(shift, { status: 'draft' });

    await coordinator.api
      .patch(`/shifts/${shift.id}`, { version: 3, start: '2027-01-11T08:00:00+11:00' })
      .expect(200);

    const { body } = await worker.api.get(`/timesheets/${timesheet.id}`);
    expect(body.shiftStart).toBe('2027-01-10T21:00:00.000Z');
  });
});
