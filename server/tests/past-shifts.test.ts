import { describe, expect, it } from 'vitest';
import { buildJanuaryTimes, setUpWorkedShifts } from './support/worked-shifts.ts';

describe('GET /shifts/past', () => {
  it('lists a shift from years ago', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    createShift({
      start: '2020-03-02T09:00+11:00',
      end: '2020-03-02T13:00+11:00',
      status: 'completed',
    });

    const { body } = await worker.api.get('/shifts/past');

    expect(body.items).toMatchObject([{ start: '2020-03-01T22:00:00.000Z' }]);
  });

  it('labels ended shifts that lack a clock event', async () => {
    const { worker, createShift, createStartedShift, createFinishedShift } =
      await setUpWorkedShifts();
    createShift({ ...buildJanuaryTimes(7), status: 'cancelled' });
    createShift(buildJanuaryTimes(8));
    await createStartedShift(buildJanuaryTimes(9));
    await createFinishedShift(buildJanuaryTimes(10));

    const { body } = await worker.api.get('/shifts/past');

    expect(body.items).toMatchObject([
      { missingClockKind: null },
      { missingClockKind: 'out' },
      { missingClockKind: 'in' },
      { missingClockKind: null },
    ]);
  });

  it("leaves out upcoming shifts and other workers' shifts", async () => {
    const { worker, createUser, createShift } = await setUpWorkedShifts();
    createShift(buildJanuaryTimes(12));
    createShift({ ...buildJanuaryTimes(8), workerId: createUser().id });

    const { body } = await worker.api.get('/shifts/past');

    expect(body.items).toEqual([]);
  });

  it('searches client names without case or accents', async () => {
    const { worker, createClient, createShift } = await setUpWorkedShifts();
    createShift(buildJanuaryTimes(7));
    createShift({
      ...buildJanuaryTimes(8),
      clientId: createClient({ preferredName: 'Zoë N.' }).id,
    });

    const { body } = await worker.api.get('/shifts/past?search=ZOE');

    expect(body.items).toMatchObject([{ client: { preferredName: 'Zoë N.' } }]);
  });

  it('filters by inclusive local dates', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    for (const day of [6, 7, 8]) createShift(buildJanuaryTimes(day));

    const { body } = await worker.api.get('/shifts/past?from=2027-01-07&to=2027-01-07');

    expect(body.items).toMatchObject([{ start: '2027-01-06T22:00:00.000Z' }]);
  });

  it('finds an overnight shift by its second date', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    createShift({ start: '2027-01-07T20:00+11:00', end: '2027-01-08T02:00+11:00' });

    const { body } = await worker.api.get('/shifts/past?from=2027-01-08');

    expect(body.items).toHaveLength(1);
  });

  it('rejects a last date before the first', async () => {
    const { worker } = await setUpWorkedShifts();
    const { body } = await worker.api.get('/shifts/past?from=2027-01-08&to=2027-01-07');

    expect(body.fieldErrors).toEqual({ to: "The last date can't be before the first." });
  });

  it('continues from nextCursor', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    for (const day of [7, 8]) createShift(buildJanuaryTimes(day));
    const firstPage = await worker.api.get('/shifts/past?limit=1');

    const { body } = await worker.api.get(`/shifts/past?cursor=${firstPage.body.nextCursor}`);

    expect(body).toMatchObject({
      items: [{ start: '2027-01-06T22:00:00.000Z' }],
      nextCursor: null,
    });
  });
});
