import { describe, expect, it } from 'vitest';
import { assignments } from '../src/database/schema/clients.ts';
import { shifts } from '../src/database/schema/shifts.ts';
import { createProvider } from './support/factories.ts';
import { setUpSeriesProvider } from './support/shift-series.ts';

const SECOND_MONDAY = { start: '2027-01-18T12:00+11:00', end: '2027-01-18T15:00+11:00' };

describe('POST /shift-series', () => {
  it('creates 26 weeks of Monday, Wednesday and Friday shifts', async () => {
    const { createSeries } = await setUpSeriesProvider();

    const series = await createSeries({ weekdays: [1, 3, 5], endDate: null });

    expect(series.listShifts()).toHaveLength(78);
  });

  it('counts intervalWeeks from the week of the start date', async () => {
    const { createSeries } = await setUpSeriesProvider();

    const series = await createSeries({
      startDate: '2027-01-13',
      weekdays: [1, 5],
      intervalWeeks: 2,
    });

    expect(series.outcome.dates).toEqual(['2027-01-15', '2027-01-25', '2027-01-29']);
  });

  it('holds the local time across the end of daylight saving', async () => {
    const { createSeries } = await setUpSeriesProvider();

    const series = await createSeries({ startDate: '2027-03-29', endDate: '2027-04-05' });

    expect(series.listShifts()).toMatchObject([
      { start: '2027-03-28T22:00:00.000Z' },
      { start: '2027-04-04T23:00:00.000Z' },
    ]);
  });

  it('ends an overnight shift and its sleepover on the next day', async () => {
    const { createSeries } = await setUpSeriesProvider();

    const series = await createSeries({
      startTime: '18:00',
      endTime: '08:00',
      sleepoverStartTime: '22:00',
      sleepoverEndTime: '06:00',
    });

    expect(series.getShift('2027-01-11')).toMatchObject({
      start: '2027-01-11T07:00:00.000Z',
      sleepoverStart: '2027-01-11T11:00:00.000Z',
      sleepoverEnd: '2027-01-11T19:00:00.000Z',
      end: '2027-01-11T21:00:00.000Z',
    });
  });

  it.each([
    ['06:00', '2027-10-02T19:00:00.000Z'],
    ['03:15', '2027-10-02T17:15:00.000Z'],
  ])('moves a 02:30 to %s shift forward on the date that skips 02:30', async (endTime, end) => {
    const { createSeries } = await setUpSeriesProvider();
    const dates = { startDate: '2027-09-26', endDate: '2027-10-10', weekdays: [7] };

    const series = await createSeries({ ...dates, startTime: '02:30', endTime });

    expect(series.outcome.adjustedDates).toEqual(['2027-10-03']);
    expect(series.getShift('2027-10-03')).toMatchObject({ start: '2027-10-02T16:30:00.000Z', end });
  });

  it('creates an occurrence open when it overlaps another shift', async () => {
    const { createSeries, createShift } = await setUpSeriesProvider();
    createShift(SECOND_MONDAY);

    const series = await createSeries();

    expect(series.listStatuses()).toEqual(['assigned', 'open', 'assigned', 'assigned']);
  });

  it('sends the worker one alert', async () => {
    const { worker, createSeries, listAlertTitles } = await setUpSeriesProvider();

    await createSeries();

    expect(listAlertTitles(worker.id)).toEqual(['You have a new repeating shift']);
  });

  it('creates the missing assignment', async () => {
    const { server, createSeries, createUser } = await setUpSeriesProvider();
    const workerId = createUser().id;

    const series = await createSeries({ workerId });

    expect(series.outcome.createsAssignment).toBe(true);
    expect(server.database.select().from(assignments).all()[1]).toMatchObject({ workerId });
  });

  it('creates one series for a repeated clientTempId', async () => {
    const { server, coordinator, body, createSeries } = await setUpSeriesProvider();
    await createSeries({ clientTempId: 'series-1' });

    await coordinator.api.post('/shift-series', { ...body, clientTempId: 'series-1' }).expect(200);

    expect(server.database.select().from(shifts).all()).toHaveLength(4);
  });

  it.each([
    [{ weekdays: [] }, 'weekdays'],
    [{ intervalWeeks: 0 }, 'intervalWeeks'],
    [{ intervalWeeks: 5 }, 'intervalWeeks'],
    [{ startDate: '2027-01-10' }, 'startDate'],
    [{ endDate: '2027-01-10' }, 'endDate'],
    [{ weekdays: [5], endDate: '2027-01-14' }, 'endDate'],
    [{ startTime: '06:00', endTime: '08:00', endDate: '2027-01-11' }, 'endDate'],
    [{ sleepoverStartTime: '10:00' }, 'sleepoverEndTime'],
    [{ sleepoverStartTime: '22:00', sleepoverEndTime: '06:00' }, 'sleepoverStartTime'],
  ])('rejects %o with an error on %s', async (overrides, field) => {
    const { coordinator, body } = await setUpSeriesProvider();

    const response = await coordinator.api.post('/shift-series', { ...body, ...overrides });

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('rejects an inactive worker', async () => {
    const { coordinator, body, createUser } = await setUpSeriesProvider();
    const workerId = createUser({ active: false }).id;

    await coordinator.api.post('/shift-series', { ...body, workerId }).expect(422);
  });

  it("forbids another organization's worker id", async () => {
    const { server, coordinator, body } = await setUpSeriesProvider();
    const workerId = createProvider(server).worker.id;

    await coordinator.api.post('/shift-series', { ...body, workerId }).expect(403);
  });
});

describe('POST /shift-series/preview', () => {
  it('lists an occurrence during approved leave with the reason', async () => {
    const { coordinator, worker, body } = await setUpSeriesProvider();
    const leave = { type: 'annual', startDate: '2027-01-25', endDate: '2027-01-26' };
    await coordinator.api.post(`/users/${worker.id}/leave`, leave).expect(201);

    const response = await coordinator.api.post('/shift-series/preview', body);

    expect(response.body.clashes).toMatchObject([
      { date: '2027-01-25', violations: [{ code: 'on_leave' }] },
    ]);
  });

  it('lists a repeated warning once, with its dates', async () => {
    const { coordinator, body } = await setUpSeriesProvider();

    const response = await coordinator.api.post('/shift-series/preview', {
      ...body,
      endTime: '10:00',
      endDate: '2027-01-18',
    });

    expect(response.body.warnings).toMatchObject([
      { code: 'short_shift', dates: ['2027-01-11', '2027-01-18'] },
    ]);
  });

  it('creates no shift', async () => {
    const { server, coordinator, body } = await setUpSeriesProvider();

    await coordinator.api.post('/shift-series/preview', body).expect(200);

    expect(server.database.select().from(shifts).all()).toEqual([]);
  });
});
