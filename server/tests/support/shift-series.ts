import { eq } from 'drizzle-orm';
import { alerts } from '../../src/database/schema/alerts.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { requireRecord } from '../../src/errors.ts';
import { extendShiftSeries } from '../../src/jobs/extend-shift-series.ts';
import { setUpProvider } from './factories.ts';

/** `body` is the worker's shift on Mondays at 9:00 am, from 11 January to 1 February 2027. */
export async function setUpSeriesProvider(options?: Parameters<typeof setUpProvider>[0]) {
  const provider = await setUpProvider(options);
  const { server, coordinator, worker, client } = provider;
  const body = {
    clientId: client.id,
    workerId: worker.id,
    startDate: '2027-01-11',
    endDate: '2027-02-01',
    startTime: '09:00',
    endTime: '13:00',
    weekdays: [1],
    intervalWeeks: 1,
  };

  async function createSeries(overrides: object = {}) {
    const response = await coordinator.api
      .post('/shift-series', { ...body, ...overrides })
      .expect(201);
    const seriesId: string = response.body.id;
    const listShifts = () =>
      server.database
        .select()
        .from(shifts)
        .where(eq(shifts.seriesId, seriesId))
        .orderBy(shifts.start, shifts.id)
        .all();
    return {
      url: `/shift-series/${seriesId}`,
      outcome: response.body.outcome,
      listShifts,
      listStatuses: () => listShifts().map(({ status }) => status),
      getShift: (date: string) =>
        requireRecord(listShifts().find(({ seriesDate }) => seriesDate === date)),
    };
  }

  async function runJobOn(date: string) {
    server.setTime(`${date}T05:00+10:00`);
    await extendShiftSeries(server.context);
  }

  function listAlertTitles(userId: string) {
    const rows = server.database.select().from(alerts).where(eq(alerts.userId, userId)).all();
    return rows.map(({ title }) => title);
  }

  return { ...provider, body, createSeries, runJobOn, listAlertTitles };
}
