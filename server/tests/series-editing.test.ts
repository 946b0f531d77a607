import { describe, expect, it } from 'vitest';
import { createProvider } from './support/factories.ts';
import { setUpSeriesProvider } from './support/shift-series.ts';

/** Four Monday shifts. `editFrom` and `cancelFrom` send the current version of the series. */
async function setUpSeries(overrides?: object) {
  const provider = await setUpSeriesProvider();
  const { api } = provider.coordinator;
  const series = await provider.createSeries(overrides);
  const buildSelection = async (date: string) => ({
    fromShiftId: series.getShift(date).id,
    version: (await api.get(series.url)).body.version,
  });
  return {
    ...provider,
    ...series,
    buildSelection,
    editFrom: async (date: string, changes: object) =>
      api.patch(series.url, { ...(await buildSelection(date)), ...changes }).expect(200),
    cancelFrom: async (date: string) =>
      api
        .post(`${series.url}/cancel`, { ...(await buildSelection(date)), reason: 'Moved away.' })
        .expect(200),
    editSingleShift: (date: string) =>
      api.patch(`/shifts/${series.getShift(date).id}`, { version: 1, notes: 'Single' }).expect(200),
  };
}

describe('PATCH /shift-series/:id', () => {
  it('changes the selected shift and the later ones', async () => {
    const { editFrom, listShifts } = await setUpSeries();

    await editFrom('2027-01-25', { startTime: '10:00' });

    expect(listShifts().map(({ start }) => start)).toEqual([
      '2027-01-10T22:00:00.000Z',
      '2027-01-17T22:00:00.000Z',
      '2027-01-24T23:00:00.000Z',
      '2027-01-31T23:00:00.000Z',
    ]);
  });

  it('keeps a shift that was edited singly', async () => {
    const { editFrom, editSingleShift, listShifts } = await setUpSeries();
    await editSingleShift('2027-01-25');

    await editFrom('2027-01-18', { notes: 'All' });

    expect(listShifts().map(({ notes }) => notes)).toEqual(['', 'All', 'Single', 'All']);
  });

  it('keeps a shift that has started', async () => {
    const { server, editFrom, listShifts } = await setUpSeries();
    server.setTime('2027-01-11T09:30+11:00');

    await editFrom('2027-01-11', { notes: 'All' });

    expect(listShifts().map(({ notes }) => notes)).toEqual(['', 'All', 'All', 'All']);
  });

  it('does not recreate a shift that was cancelled singly', async () => {
    const { coordinator, editFrom, getShift, listStatuses } = await setUpSeries();
    await coordinator.api
      .post(`/shifts/${getShift('2027-01-25').id}/cancel`, { version: 1, reason: 'Away.' })
      .expect(200);

    await editFrom('2027-01-18', { startTime: '10:00' });

    expect(listStatuses()).toEqual(['assigned', 'assigned', 'cancelled', 'assigned']);
  });

  it('replaces the shifts of a removed weekday with those of an added one', async () => {
    const { editFrom, listStatuses } = await setUpSeries();

    await editFrom('2027-01-25', { weekdays: [2] });

    expect(listStatuses()).toEqual(['assigned', 'assigned', 'cancelled', 'assigned', 'cancelled']);
  });

  it('does not count a removed shift as a clash', async () => {
    const { editFrom } = await setUpSeries({ startTime: '22:00', endTime: '06:00' });

    const response = await editFrom('2027-01-18', { weekdays: [2], startTime: '04:00' });

    expect(response.body.outcome.clashes).toEqual([]);
  });

  it('fills a date again after an earlier edit removed it', async () => {
    const { editFrom } = await setUpSeries();
    await editFrom('2027-01-18', { endDate: '2027-01-18' });

    const response = await editFrom('2027-01-18', { endDate: '2027-01-25' });

    expect(response.body.outcome.dates).toEqual(['2027-01-18', '2027-01-25']);
  });

  it('reopens a shift whose new times overlap another shift', async () => {
    const { createShift, editFrom, listStatuses } = await setUpSeries();
    createShift({ start: '2027-01-25T13:00+11:00', end: '2027-01-25T17:00+11:00' });

    await editFrom('2027-01-18', { endTime: '14:00' });

    expect(listStatuses()).toEqual(['assigned', 'assigned', 'open', 'assigned']);
  });

  it('sends one alert for an edit that moves, adds and removes shifts', async () => {
    const { worker, editFrom, listAlertTitles } = await setUpSeries({ weekdays: [1, 3] });

    await editFrom('2027-01-18', { weekdays: [1, 4], startTime: '10:00' });

    expect(listAlertTitles(worker.id).slice(1)).toEqual(['Your repeating shift has changed']);
  });

  it('alerts the old and the new worker once each', async () => {
    const { worker, createUser, editFrom, listAlertTitles } = await setUpSeries();
    const newWorker = createUser();

    await editFrom('2027-01-18', { workerId: newWorker.id });

    expect(listAlertTitles(worker.id).slice(1)).toEqual(['3 shifts were taken off your roster']);
    expect(listAlertTitles(newWorker.id)).toEqual(['You have a new repeating shift']);
  });

  it("rejects a colleague's request when the series gets a worker", async () => {
    const { worker, createUser, editFrom, getShift } = await setUpSeries({ workerId: null });
    const colleague = createUser();
    await colleague.api.post(`/shifts/${getShift('2027-01-25').id}/requests`, {}).expect(201);

    await editFrom('2027-01-18', { workerId: worker.id });

    expect((await colleague.api.get('/requests')).body.items).toMatchObject([
      { status: 'rejected' },
    ]);
  });

  it('previews the outcome that saving then has', async () => {
    const { coordinator, url, buildSelection, editFrom } = await setUpSeries();
    const body = { ...(await buildSelection('2027-01-25')), weekdays: [2] };
    const preview = await coordinator.api.post(`${url}/preview`, body).expect(200);

    const response = await editFrom('2027-01-25', { weekdays: [2] });

    expect(response.body.outcome).toEqual(preview.body);
  });

  it('answers a stale version with 409', async () => {
    const { coordinator, url, buildSelection, editFrom } = await setUpSeries();
    const staleSelection = await buildSelection('2027-01-18');
    await editFrom('2027-01-18', { notes: 'First' });

    await coordinator.api.patch(url, { ...staleSelection, notes: 'Second' }).expect(409);
  });

  it('forbids a fromShiftId outside the series', async () => {
    const { coordinator, url, createShift } = await setUpSeries();

    await coordinator.api.patch(url, { version: 1, fromShiftId: createShift().id }).expect(403);
  });

  it("forbids another organization's coordinator", async () => {
    const { server, url, buildSelection } = await setUpSeries();
    const { coordinator } = createProvider(server);

    await coordinator.api.patch(url, await buildSelection('2027-01-18')).expect(403);
  });
});

describe('POST /shift-series/:id/cancel', () => {
  it('cancels the later shifts except one that was edited singly', async () => {
    const { cancelFrom, editSingleShift, listStatuses } = await setUpSeries();
    await editSingleShift('2027-01-25');

    await cancelFrom('2027-01-18');

    expect(listStatuses()).toEqual(['assigned', 'cancelled', 'assigned', 'cancelled']);
  });

  it('cancels the selected shift even when it was edited singly', async () => {
    const { cancelFrom, editSingleShift, listStatuses } = await setUpSeries();
    await editSingleShift('2027-01-25');

    await cancelFrom('2027-01-25');

    expect(listStatuses()).toEqual(['assigned', 'assigned', 'cancelled', 'cancelled']);
  });

  it('sends the worker one alert', async () => {
    const { worker, cancelFrom, listAlertTitles } = await setUpSeries();

    await cancelFrom('2027-01-18');

    expect(listAlertTitles(worker.id).slice(1)).toEqual(['3 of your shifts were cancelled']);
  });

  it('stops the job from extending the series', async () => {
    const { cancelFrom, runJobOn, listShifts } = await setUpSeries({ endDate: null });
    await cancelFrom('2027-01-18');

    await runJobOn('2027-03-01');

    expect(listShifts()).toHaveLength(26);
  });

  it('previews the cancelled and the kept dates', async () => {
    const { coordinator, url, getShift, editSingleShift } = await setUpSeries();
    await editSingleShift('2027-02-01');

    const response = await coordinator.api.get(
      `${url}/cancel/preview?fromShiftId=${getShift('2027-01-25').id}`,
    );

    expect(response.body).toEqual({
      version: 1,
      cancelledDates: ['2027-01-25'],
      keptDates: ['2027-02-01'],
    });
  });
});
