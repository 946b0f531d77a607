import { describe, expect, it } from 'vitest';
import { buildJanuaryTimes, setUpWorkedShifts } from './support/worked-shifts.ts';

describe('GET /dashboard', () => {
  it('is empty for a new worker', async () => {
    const { worker } = await setUpWorkedShifts();
    const { body } = await worker.api.get('/dashboard');

    expect(body).toEqual({
      clockedInShifts: [],
      upcomingShifts: [],
      unreadAlerts: [],
      unreadAlertCount: 0,
      pendingRequestCount: 0,
      pendingLeaveCount: 0,
      draftCount: 0,
    });
  });

  it('finds the next shift a year ahead', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    createShift({ start: '2028-01-11T09:00+11:00', end: '2028-01-11T13:00+11:00' });

    const { body } = await worker.api.get('/dashboard');

    expect(body.upcomingShifts).toMatchObject([{ start: '2028-01-10T22:00:00.000Z' }]);
  });

  it('lists five assigned shifts, from one that has started but not ended', async () => {
    const { worker, createShift } = await setUpWorkedShifts({ now: '2027-01-11T12:00+11:00' });
    createShift({ ...buildJanuaryTimes(12), status: 'cancelled' });
    const shiftIds = [10, 11, 13, 14, 15, 16, 17].map(
      (day) => createShift(buildJanuaryTimes(day)).id,
    );

    const { body } = await worker.api.get('/dashboard');

    expect(body.upcomingShifts).toMatchObject(shiftIds.slice(1, 6).map((id) => ({ id })));
  });

  it('keeps a forgotten, cancelled clock-in behind the current one', async () => {
    const { worker, createStartedShift } = await setUpWorkedShifts();
    await createStartedShift({ ...buildJanuaryTimes(11), status: 'cancelled' });
    await createStartedShift(buildJanuaryTimes(12));

    const { body } = await worker.api.get('/dashboard');

    expect(body.clockedInShifts).toMatchObject([
      { status: 'in_progress' },
      { status: 'cancelled' },
    ]);
  });

  it('counts unsubmitted and sent-back timesheets as drafts', async () => {
    const { worker, createFinishedShift, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    await createFinishedShift(buildJanuaryTimes(11));
    await sendBackTimesheet(
      await submitTimesheet(await createReportedShift(buildJanuaryTimes(12))),
    );
    await submitTimesheet(await createReportedShift(buildJanuaryTimes(13)));

    const { body } = await worker.api.get('/dashboard');

    expect(body.draftCount).toBe(2);
  });

  it('counts pending requests and pending leave', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    const shift = createShift({ workerId: null });
    await worker.api.post(`/shifts/${shift.id}/requests`, {}).expect(201);
    await worker.api
      .post('/leave', { type: 'annual', startDate: '2027-02-01', endDate: '2027-02-02' })
      .expect(201);

    const { body } = await worker.api.get('/dashboard');

    expect(body).toMatchObject({ pendingRequestCount: 1, pendingLeaveCount: 1 });
  });
});

describe('GET /offline-snapshot', () => {
  it('holds the next 14 days and any clocked-in shift', async () => {
    const { server, worker, createShift, createStartedShift } = await setUpWorkedShifts();
    const clockedIn = await createStartedShift(buildJanuaryTimes(2));
    server.setTime('2027-01-11T08:00+11:00');
    const lastIncluded = createShift(buildJanuaryTimes(25));
    createShift(buildJanuaryTimes(26));
    createShift(buildJanuaryTimes(5));

    const { body } = await worker.api.get('/offline-snapshot');

    expect(body.shifts).toMatchObject([{ id: clockedIn.id }, { id: lastIncluded.id }]);
  });

  it('holds a shift in progress once', async () => {
    const { worker, createStartedShift } = await setUpWorkedShifts();
    await createStartedShift();

    const { body } = await worker.api.get('/offline-snapshot');

    expect(body.shifts).toHaveLength(1);
  });

  it('holds the profile of an assigned client with no shift, and no other', async () => {
    const { worker, createClient } = await setUpWorkedShifts();
    createClient({ preferredName: 'Priya S.' });

    const { body } = await worker.api.get('/offline-snapshot');

    expect(body.clients).toMatchObject([{ preferredName: 'Jack W.' }]);
  });

  it('holds no profile once access has ended', async () => {
    const { worker, createStartedShift, endWorkerAssignments } = await setUpWorkedShifts();
    await createStartedShift();
    endWorkerAssignments('2026-12-01T00:00Z');

    const { body } = await worker.api.get('/offline-snapshot');

    expect(body.clients).toEqual([]);
  });
});
