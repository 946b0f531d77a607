import { describe, expect, it } from 'vitest';
import { assignments } from '../src/database/schema/clients.ts';
import { shiftSeries } from '../src/database/schema/shift-series.ts';
import { setUpSeriesProvider } from './support/shift-series.ts';

/** A Monday series with no end date, whose last shift so far is on 5 July 2027. */
async function setUpEndlessSeries() {
  const provider = await setUpSeriesProvider();
  return { ...provider, ...(await provider.createSeries({ endDate: null })) };
}

describe('extendShiftSeries', () => {
  it('catches up to 26 weeks ahead, and adds nothing on a second run', async () => {
    const { runJobOn, listShifts } = await setUpEndlessSeries();

    await runJobOn('2027-01-25');
    await runJobOn('2027-01-25');

    expect(listShifts().slice(26)).toMatchObject([
      { seriesDate: '2027-07-12', status: 'assigned' },
      { seriesDate: '2027-07-19', status: 'assigned' },
    ]);
  });

  it('extends more series than one batch holds', async () => {
    const { server, createSeries, runJobOn } = await setUpSeriesProvider();
    for (let index = 0; index < 26; index += 1) {
      await createSeries({ workerId: null, endDate: null, intervalWeeks: 4 });
    }

    await runJobOn('2027-01-12');

    const rows = server.database.select().from(shiftSeries).all();
    expect(new Set(rows.map((row) => row.generatedThroughDate))).toEqual(new Set(['2027-07-12']));
  });

  it('sends the worker no further alert', async () => {
    const { worker, runJobOn, listAlertTitles } = await setUpEndlessSeries();

    await runJobOn('2027-01-25');

    expect(listAlertTitles(worker.id)).toEqual(['You have a new repeating shift']);
  });

  it('creates an occurrence open when it falls in leave that was approved earlier', async () => {
    const { coordinator, worker, runJobOn, listShifts } = await setUpEndlessSeries();
    const leave = { type: 'annual', startDate: '2027-07-12', endDate: '2027-07-12' };
    await coordinator.api.post(`/users/${worker.id}/leave`, leave).expect(201);

    await runJobOn('2027-01-25');

    expect(listShifts().slice(26)).toMatchObject([{ status: 'open' }, { status: 'assigned' }]);
  });

  it('creates an open shift instead of a missing assignment', async () => {
    const { server, runJobOn, getShift } = await setUpEndlessSeries();
    server.database.delete(assignments).run();

    await runJobOn('2027-01-18');

    expect(getShift('2027-07-12').status).toBe('open');
    expect(server.database.select().from(assignments).all()).toEqual([]);
  });
});

describe('ending access', () => {
  it('clears the worker from the series when their assignment ends', async () => {
    const { coordinator, worker, client, url } = await setUpEndlessSeries();

    await coordinator.api
      .post('/assignments/end', { workerId: worker.id, clientId: client.id })
      .expect(200);

    expect((await coordinator.api.get(url)).body.workerId).toBeNull();
  });

  it('clears a deactivated worker from the series', async () => {
    const { coordinator, worker, url } = await setUpEndlessSeries();

    await coordinator.api.patch(`/users/${worker.id}`, { active: false }).expect(200);

    expect((await coordinator.api.get(url)).body.workerId).toBeNull();
  });

  it('clears a worker who is made a coordinator from the series', async () => {
    const { coordinator, worker, url } = await setUpEndlessSeries();

    await coordinator.api.patch(`/users/${worker.id}`, { role: 'coordinator' }).expect(200);

    expect((await coordinator.api.get(url)).body.workerId).toBeNull();
  });

  it("keeps a deactivated client's future occurrences out of Past Shifts", async () => {
    const { server, coordinator, worker, client } = await setUpEndlessSeries();
    await coordinator.api.patch(`/clients/${client.id}`, { active: false }).expect(200);
    server.setTime('2027-01-12T09:00+11:00');

    const { body } = await worker.api.get('/shifts/past');

    expect(body.items).toMatchObject([{ start: '2027-01-10T22:00:00.000Z', status: 'cancelled' }]);
  });

  it("resumes a reactivated client's series from an earlier shift", async () => {
    const { server, coordinator, client, url, getShift } = await setUpEndlessSeries();
    server.setTime('2027-01-12T09:00+11:00');
    await coordinator.api.patch(`/clients/${client.id}`, { active: false }).expect(200);
    await coordinator.api.patch(`/clients/${client.id}`, { active: true }).expect(200);

    const changes = { fromShiftId: getShift('2027-01-11').id, version: 2, endDate: null };
    await coordinator.api.patch(url, changes).expect(200);

    expect(getShift('2027-01-18').status).toBe('assigned');
  });

  it('creates no further shift for a deactivated client', async () => {
    const { coordinator, client, runJobOn, listShifts } = await setUpEndlessSeries();
    await coordinator.api.patch(`/clients/${client.id}`, { active: false }).expect(200);

    await runJobOn('2027-03-01');

    expect(listShifts()).toHaveLength(26);
  });
});

describe('a change of time zone from Sydney to Perth', () => {
  it('keeps the instant of an existing shift, and creates later ones at 9:00 am in Perth', async () => {
    const { coordinator, runJobOn, listShifts } = await setUpEndlessSeries();
    await coordinator.api.patch('/organization', { timeZone: 'Australia/Perth' }).expect(200);

    await runJobOn('2027-01-18');

    expect(listShifts().slice(25)).toMatchObject([
      { start: '2027-07-04T23:00:00.000Z' },
      { start: '2027-07-12T01:00:00.000Z' },
    ]);
  });

  it('moves an existing shift to 9:00 am in Perth when the series is saved again', async () => {
    const { coordinator, url, getShift } = await setUpEndlessSeries();
    await coordinator.api.patch('/organization', { timeZone: 'Australia/Perth' }).expect(200);

    await coordinator.api
      .patch(url, { fromShiftId: getShift('2027-01-18').id, version: 1 })
      .expect(200);

    expect(getShift('2027-01-18').start).toBe('2027-01-18T01:00:00.000Z');
  });
});
