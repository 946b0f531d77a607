import { describe, expect, it } from 'vitest';
import { createProvider } from './support/factories.ts';
import { buildTimes, setUpStaffing } from './support/staffing.ts';

const TUESDAY = buildTimes(12, '09:00', '13:00');

describe('POST /shifts', () => {
  it('creates an open shift without a worker', async () => {
    const { coordinator, client } = await setUpStaffing();

    const response = await coordinator.api.post('/shifts', {
      clientId: client.id,
      ...TUESDAY,
      tasks: [' Lunch '],
    });

    expect(response.body).toMatchObject({ status: 'open', version: 1, tasks: ['Lunch'] });
  });

  it('assigns the client to a worker who is given a shift', async () => {
    const { coordinator, client, otherWorker } = await setUpStaffing();

    await coordinator.api.post('/shifts', {
      clientId: client.id,
      workerId: otherWorker.id,
      ...TUESDAY,
    });

    await otherWorker.api.get(`/clients/${client.id}`).expect(200);
  });

  it('alerts the assigned worker', async () => {
    const { coordinator, client, worker, listAlerts } = await setUpStaffing();

    await coordinator.api.post('/shifts', { clientId: client.id, workerId: worker.id, ...TUESDAY });

    expect(listAlerts(worker)).toMatchObject([
      { kind: 'shift_assigned', body: 'Tue 12 Jan, 9:00 am – 1:00 pm' },
    ]);
  });

  it('refuses an overlap with a 48-hour shift from the previous week', async () => {
    const { coordinator, client, worker, createShift } = await setUpStaffing();
    createShift(buildTimes(10, '10:00', '10:00', 12));

    const response = await coordinator.api
      .post('/shifts', { clientId: client.id, workerId: worker.id, ...TUESDAY })
      .expect(422);

    expect(response.body.message).toBe(
      "This worker isn't free for this shift. With Jack W., 10:00 am – Tue 10:00 am.",
    );
  });

  it('ignores an overlap with a cancelled shift', async () => {
    const { coordinator, client, worker, createShift } = await setUpStaffing();
    createShift({ ...TUESDAY, status: 'cancelled' });

    await coordinator.api
      .post('/shifts', { clientId: client.id, workerId: worker.id, ...TUESDAY })
      .expect(201);
  });

  it.each([{ active: false }, { role: 'coordinator' as const }])(
    'refuses a user with %o',
    async (values) => {
      const { coordinator, client, createUser } = await setUpStaffing();

      const response = await coordinator.api.post('/shifts', {
        clientId: client.id,
        workerId: createUser(values).id,
        ...TUESDAY,
      });

      expect(response.body.code).toBe('worker_inactive');
    },
  );

  it('refuses an inactive client', async () => {
    const { coordinator, createClient } = await setUpStaffing();

    const response = await coordinator.api.post('/shifts', {
      clientId: createClient({ active: false }).id,
      ...TUESDAY,
    });

    expect(response.body.code).toBe('client_inactive');
  });

  it("refuses another organization's worker", async () => {
    const { server, coordinator, client } = await setUpStaffing();
    const workerId = createProvider(server).worker.id;

    await coordinator.api
      .post('/shifts', { clientId: client.id, workerId, ...TUESDAY })
      .expect(403);
  });
});

describe('POST /shifts/check', () => {
  it('reports warnings and a new client assignment', async () => {
    const { coordinator, client, otherWorker } = await setUpStaffing();

    const response = await coordinator.api.post('/shifts/check', {
      clientId: client.id,
      workerId: otherWorker.id,
      ...buildTimes(12, '09:00', '10:00'),
    });

    expect(response.body).toEqual({
      violations: [],
      warnings: [{ code: 'short_shift', message: 'Shift under 2 h' }],
      weekHours: 0,
      createsAssignment: true,
    });
  });

  it('does not compare an edited shift with its stored times', async () => {
    const { coordinator, client, worker, createShift } = await setUpStaffing();
    const shiftId = createShift(TUESDAY).id;

    const response = await coordinator.api.post('/shifts/check', {
      shiftId,
      clientId: client.id,
      workerId: worker.id,
      ...TUESDAY,
    });

    expect(response.body.violations).toEqual([]);
  });
});
