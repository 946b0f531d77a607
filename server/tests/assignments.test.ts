import { describe, expect, it } from 'vitest';
import { shifts } from '../src/database/schema/shifts.ts';
import { insertReportRow } from './support/care-records.ts';
import { createProvider, setUpProvider } from './support/factories.ts';

const PAST_TIMES = { start: '2027-01-04T09:00+11:00', end: '2027-01-04T13:00+11:00' };

/** The assignment ends at 8:50 am on 11 January. */
async function setUpEndedAssignment() {
  const provider = await setUpProvider();
  const key = { workerId: provider.worker.id, clientId: provider.client.id };
  await provider.coordinator.api.post('/assignments/end', key).expect(200);
  return { ...provider, key };
}

describe('POST /assignments', () => {
  it("opens the client's profile to the worker", async () => {
    const { coordinator, worker, createClient } = await setUpProvider();
    const clientId = createClient().id;

    await coordinator.api.post('/assignments', { workerId: worker.id, clientId }).expect(201);

    await worker.api.get(`/clients/${clientId}`).expect(200);
  });

  it('restarts an ended assignment', async () => {
    const { coordinator, key } = await setUpEndedAssignment();

    const response = await coordinator.api.post('/assignments', key);

    expect(response.body.endedAt).toBeNull();
  });

  it.each([
    [{ active: false }, 'worker_inactive'],
    [{ role: 'coordinator' }, 'not_a_worker'],
  ] as const)('refuses a user with %j', async (values, expectedCode) => {
    const { coordinator, client, createUser } = await setUpProvider();

    const response = await coordinator.api.post('/assignments', {
      workerId: createUser(values).id,
      clientId: client.id,
    });

    expect(response.body.code).toBe(expectedCode);
  });

  it("refuses another organization's worker", async () => {
    const { server, coordinator, client } = await setUpProvider();
    const workerId = createProvider(server).worker.id;

    await coordinator.api.post('/assignments', { workerId, clientId: client.id }).expect(403);
  });
});

describe('GET /assignments', () => {
  it("pages a client's workers by name", async () => {
    const { coordinator, client, createUser } = await setUpProvider();
    const workerId = createUser({ name: 'Arjun Kapoor' }).id;
    await coordinator.api.post('/assignments', { workerId, clientId: client.id });
    const url = `/assignments?clientId=${client.id}&limit=1`;
    const firstPage = await coordinator.api.get(url);

    const response = await coordinator.api.get(`${url}&cursor=${firstPage.body.nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ workerName: 'Mia Tran' }], nextCursor: null });
  });

  it("lists a worker's clients", async () => {
    const { coordinator, worker } = await setUpProvider();

    const response = await coordinator.api.get(`/assignments?workerId=${worker.id}`);

    expect(response.body.items).toMatchObject([{ clientName: 'Jack W.' }]);
  });

  it('requires a worker or a client', async () => {
    const { coordinator } = await setUpProvider();

    await coordinator.api.get('/assignments').expect(400);
  });
});

describe('POST /assignments/end', () => {
  it("reopens only the worker's future shifts with that client", async () => {
    const { server, coordinator, worker, client, createClient, createShift } =
      await setUpProvider();
    createShift(PAST_TIMES);
    createShift();
    createShift({
      clientId: createClient().id,
      start: '2027-01-12T09:00+11:00',
      end: '2027-01-12T13:00+11:00',
    });

    await coordinator.api.post('/assignments/end', { workerId: worker.id, clientId: client.id });

    expect(server.database.select().from(shifts).orderBy(shifts.start).all()).toMatchObject([
      { status: 'assigned' },
      { status: 'open' },
      { status: 'assigned' },
    ]);
  });

  it('answers 409 when the assignment has already ended', async () => {
    const { coordinator, key } = await setUpEndedAssignment();

    await coordinator.api.post('/assignments/end', key).expect(409);
  });

  it("removes the client from the worker's list at once", async () => {
    const { worker } = await setUpEndedAssignment();

    const response = await worker.api.get('/clients');

    expect(response.body.items).toEqual([]);
  });

  it('keeps the profile open from a past shift until 30 days have passed', async () => {
    const { server, worker, client, createShift } = await setUpEndedAssignment();
    createShift(PAST_TIMES);
    server.setTime('2027-02-10T08:49+11:00');

    const response = await worker.api.get(`/clients/${client.id}`);

    expect(response.body.accessEndsAt).toBe('2027-02-09T21:50:00.000Z');
  });

  it('refuses the profile after 30 days', async () => {
    const { server, client, worker, createShift } = await setUpEndedAssignment();
    createShift(PAST_TIMES);
    // A request in between keeps the session from expiring.
    server.setTime('2027-02-01T08:50+11:00');
    await worker.api.get('/me');
    server.setTime('2027-02-10T08:50+11:00');

    await worker.api.get(`/clients/${client.id}`).expect(403);
  });

  it('refuses the profile at once when the worker has no shift with the client', async () => {
    const { worker, client } = await setUpEndedAssignment();

    await worker.api.get(`/clients/${client.id}`).expect(403);
  });

  it('hides handovers from the former worker', async () => {
    const provider = await setUpEndedAssignment();
    insertReportRow(provider, { handover: 'Buy milk.' });

    const response = await provider.worker.api.get(`/clients/${provider.client.id}`);

    expect(response.body.handovers).toEqual([]);
  });
});

describe('GET /future-shifts/count', () => {
  it("counts a worker's future shifts", async () => {
    const { coordinator, worker, createShift } = await setUpProvider();
    createShift(PAST_TIMES);
    createShift();

    const response = await coordinator.api.get(`/future-shifts/count?workerId=${worker.id}`);

    expect(response.body).toEqual({ count: 1 });
  });

  it("includes open shifts in a client's count", async () => {
    const { coordinator, client, createShift } = await setUpProvider();
    createShift();
    createShift({ workerId: null });

    const response = await coordinator.api.get(`/future-shifts/count?clientId=${client.id}`);

    expect(response.body).toEqual({ count: 2 });
  });
});
