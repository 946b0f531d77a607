import { describe, expect, it } from 'vitest';
import { createProvider, setUpProvider } from './support/factories.ts';
import { ANNUAL_LEAVE, PARTIAL_DAY, setUpLeave } from './support/leave.ts';

describe('POST /leave', () => {
  it('stores nothing when the end date is before the start date', async () => {
    const { worker } = await setUpProvider();

    const response = await worker.api.post('/leave', { ...ANNUAL_LEAVE, endDate: '2027-01-17' });

    expect(response.body.fieldErrors).toEqual({
      endDate: 'Choose an end date on or after the start date.',
    });
    expect((await worker.api.get('/leave')).body.items).toEqual([]);
  });

  it.each([
    ['2027-03-09', 400],
    ['2027-03-10', 201],
  ])('answers a start of %s with %i when it is 10 March in Sydney', async (startDate, status) => {
    const { worker } = await setUpProvider({ now: '2027-03-09T21:00Z' });

    await worker.api
      .post('/leave', { type: 'annual', startDate, endDate: '2027-03-10' })
      .expect(status);
  });

  it('counts 31 December to 31 December as one day', async () => {
    const { worker } = await setUpProvider();

    const response = await worker.api.post('/leave', {
      type: 'annual',
      startDate: '2027-12-31',
      endDate: '2027-12-31',
    });

    expect(response.body).toMatchObject({ status: 'pending', dayCount: 1 });
  });

  it.each([
    [{ hours: undefined }, 'hours'],
    [{ hours: 0 }, 'hours'],
    [{ hours: 24 }, 'hours'],
    [{ endDate: '2027-01-19' }, 'endDate'],
  ])('rejects a partial day with %o', async (overrides, field) => {
    const { worker } = await setUpProvider();

    const response = await worker.api.post('/leave', { ...PARTIAL_DAY, ...overrides }).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('rejects leave that starts on the last date of pending leave', async () => {
    const { worker } = await setUpLeave();

    const response = await worker.api
      .post('/leave', { type: 'unpaid', startDate: '2027-01-20', endDate: '2027-01-22' })
      .expect(422);

    expect(response.body.message).toBe(
      'This overlaps pending leave for Mon 18 Jan – Wed 20 Jan. Choose other dates.',
    );
  });

  it('accepts a second partial day on one date', async () => {
    const { worker } = await setUpLeave(PARTIAL_DAY);

    await worker.api.post('/leave', PARTIAL_DAY).expect(201);
  });

  it('rejects a partial day inside whole-day leave', async () => {
    const { worker } = await setUpLeave();

    await worker.api.post('/leave', PARTIAL_DAY).expect(422);
  });

  it('answers a repeated clientTempId with the original application', async () => {
    const body = { ...ANNUAL_LEAVE, clientTempId: 'leave-1' };
    const { worker, leaveId } = await setUpLeave(body);

    const retry = await worker.api.post('/leave', body).expect(200);

    expect(retry.body.id).toBe(leaveId);
  });
});

describe('POST /leave/:id/withdraw', () => {
  it('frees the dates for a new application', async () => {
    const { worker, url } = await setUpLeave();

    await worker.api.post(`${url}/withdraw`).expect(200);

    await worker.api.post('/leave', ANNUAL_LEAVE).expect(201);
  });

  it('answers 409 for approved leave', async () => {
    const { worker, coordinator, url } = await setUpLeave();
    await coordinator.api.post(`${url}/review`, { decision: 'approved' }).expect(200);

    await worker.api.post(`${url}/withdraw`).expect(409);
  });

  it("forbids a worker to withdraw a colleague's application", async () => {
    const { createUser, url } = await setUpLeave();

    await createUser().api.post(`${url}/withdraw`).expect(403);
  });
});

describe('GET /leave', () => {
  it("hides a colleague's leave from a worker", async () => {
    const { worker, createUser, leaveId } = await setUpLeave();
    await createUser().api.post('/leave', ANNUAL_LEAVE).expect(201);

    const response = await worker.api.get('/leave');

    expect(response.body.items).toMatchObject([
      { id: leaveId, otherAbsences: [], otherAbsenceCount: 0 },
    ]);
  });

  it('gives each queued application its own shifts and other absences', async () => {
    const { coordinator, createUser, createShift } = await setUpLeave();
    const colleague = createUser({ name: 'Arjun Kapoor' });
    await colleague.api
      .post('/leave', { type: 'annual', startDate: '2027-01-20', endDate: '2027-01-22' })
      .expect(201);
    const times = { start: '2027-01-20T09:00+11:00', end: '2027-01-20T13:00+11:00' };
    const workerShift = createShift(times);
    const colleagueShift = createShift({ ...times, workerId: colleague.id });

    const response = await coordinator.api.get('/leave?status=pending');

    expect(response.body.items).toMatchObject([
      { affectedShifts: [{ id: workerShift.id }], otherAbsences: [{ workerName: 'Arjun Kapoor' }] },
      { affectedShifts: [{ id: colleagueShift.id }], otherAbsences: [{ workerName: 'Mia Tran' }] },
    ]);
  });

  it('pages the history with the latest decision first', async () => {
    const { server, coordinator, createUser, url } = await setUpLeave();
    const other = await createUser().api.post('/leave', ANNUAL_LEAVE);
    await coordinator.api.post(`/leave/${other.body.id}/review`, { decision: 'rejected' });
    server.setTime('2027-01-12T09:00+11:00');
    await coordinator.api.post(`${url}/review`, { decision: 'approved' });

    const firstPage = await coordinator.api.get('/leave?status=decided&limit=1');
    const secondPage = await coordinator.api.get(
      `/leave?status=decided&limit=1&cursor=${firstPage.body.nextCursor}`,
    );

    expect(firstPage.body.items).toMatchObject([{ status: 'approved' }]);
    expect(secondPage.body).toMatchObject({ items: [{ status: 'rejected' }], nextCursor: null });
  });

  it("forbids a worker to filter by a colleague's id", async () => {
    const { worker, createUser } = await setUpLeave();

    await createUser().api.get(`/leave?workerId=${worker.id}`).expect(403);
  });

  it("forbids another organization's coordinator to read an application", async () => {
    const { server, url } = await setUpLeave();

    await createProvider(server).coordinator.api.get(url).expect(403);
  });
});
