import type Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { credentials } from '../src/database/schema/credentials.ts';
import { buildTimes, setUpStaffing } from './support/staffing.ts';

function getWorkerNames({ body }: { body: { items: { workerName: string }[] } }) {
  return body.items.map(({ workerName }) => workerName);
}

describe('POST /shifts/:id/release', () => {
  it('reopens the shift', async () => {
    const { worker, createShift } = await setUpStaffing();

    const response = await worker.api.post(`/shifts/${createShift().id}/release`, {
      reason: 'Flu.',
    });

    expect(response.body).toMatchObject({ status: 'open', workerId: null, version: 2 });
  });

  it('alerts coordinators with the reason', async () => {
    const { coordinator, worker, createShift, listAlerts } = await setUpStaffing();
    const { id } = createShift();

    await worker.api.post(`/shifts/${id}/release`, { reason: 'Flu.' });

    expect(listAlerts(coordinator)).toMatchObject([
      {
        kind: 'shift_released',
        linkId: id,
        body: 'Jack W. · Mon 11 Jan, 9:00 am – 1:00 pm · Flu',
      },
    ]);
  });

  it.each([
    ['08:50', ["Mia Tran can't make a shift"]],
    ['08:51', []],
  ])('emails only within 24 hours, for a start tomorrow at %s', async (startTime, expected) => {
    const { worker, createShift, listEmails } = await setUpStaffing();
    const { id } = createShift(buildTimes(12, startTime, '13:00'));

    await worker.api.post(`/shifts/${id}/release`, { reason: 'Flu.' });

    expect(listEmails().map(({ subject }) => subject)).toEqual(expected);
  });

  it('refuses a shift that has started', async () => {
    const { worker, createShift } = await setUpStaffing();
    const { id } = createShift(buildTimes(11, '08:50', '13:00'));

    await worker.api.post(`/shifts/${id}/release`, { reason: 'Flu.' }).expect(409);
  });

  it("refuses another worker's shift", async () => {
    const { otherWorker, createShift } = await setUpStaffing();

    await otherWorker.api
      .post(`/shifts/${createShift().id}/release`, { reason: 'Flu.' })
      .expect(403);
  });
});

describe('GET /shifts/:id/candidates', () => {
  it('ranks by warnings, then shifts with the client, then hours, with those not free last', async () => {
    const { coordinator, worker, otherWorker, createUser, createShift, createOpenShift } =
      await setUpStaffing();
    const createWorker = (name: string) => createUser({ name }).id;
    const completed = { ...buildTimes(10, '09:00', '13:00'), status: 'completed' } as const;
    const shortRestId = createWorker('Short rest');
    createShift({ ...completed, workerId: shortRestId });
    createShift({ ...buildTimes(11, '20:00', '01:00', 12), workerId: shortRestId });
    createShift({ ...completed, workerId: createWorker('Knows the client') });
    createShift({ ...buildTimes(14, '09:00', '13:00'), workerId: otherWorker.id });
    createShift({ ...buildTimes(12, '12:00', '15:00'), workerId: worker.id });
    createWorker('No hours');
    createUser({ name: 'Inactive', active: false });

    const response = await coordinator.api.get(`/shifts/${createOpenShift().id}/candidates`);

    expect(getWorkerNames(response)).toEqual([
      'Knows the client',
      'No hours',
      'Arjun Kapoor',
      'Short rest',
      'Mia Tran',
    ]);
  });

  it('ranks the worker who released the shift below the other free workers', async () => {
    const { coordinator, worker, createShift } = await setUpStaffing();
    createShift({ ...buildTimes(10, '09:00', '13:00'), status: 'completed' });
    const { id } = createShift();
    await worker.api.post(`/shifts/${id}/release`, { reason: 'Flu.' });

    const response = await coordinator.api.get(`/shifts/${id}/candidates`);

    expect(getWorkerNames(response)).toEqual(['Arjun Kapoor', 'Mia Tran']);
  });

  it('reports an expired worker screening', async () => {
    const { server, coordinator, worker, createOpenShift } = await setUpStaffing();
    server.database
      .insert(credentials)
      .values({
        orgId: worker.orgId,
        workerId: worker.id,
        type: 'worker_screening',
        number: '1',
        expiryDate: '2027-01-11',
      })
      .run();

    const response = await coordinator.api.get(
      `/shifts/${createOpenShift().id}/candidates?search=mia`,
    );

    expect(response.body.items).toMatchObject([{ violations: [{ code: 'screening_expired' }] }]);
  });

  it('continues the ranking from a cursor', async () => {
    const { coordinator, createOpenShift } = await setUpStaffing();
    const url = `/shifts/${createOpenShift().id}/candidates?limit=1`;
    const firstPage = await coordinator.api.get(url);

    const secondPage = await coordinator.api.get(`${url}&cursor=${firstPage.body.nextCursor}`);

    expect(getWorkerNames(secondPage)).toEqual(['Mia Tran']);
  });

  it('runs as many queries for 500 workers as for 2', async () => {
    const { server, coordinator, createUser, createOpenShift } = await setUpStaffing();
    const url = `/shifts/${createOpenShift().id}/candidates`;
    const statementPrototype: Sqlite.Statement = Object.getPrototypeOf(
      server.database.$client.prepare('select 1'),
    );
    const spies = [vi.spyOn(statementPrototype, 'all'), vi.spyOn(statementPrototype, 'get')];
    onTestFinished(() => void vi.restoreAllMocks());
    async function countQueries() {
      vi.clearAllMocks();
      await coordinator.api.get(url).expect(200);
      return spies.flatMap((spy) => spy.mock.calls).length;
    }
    const queryCountForTwo = await countQueries();
    for (let index = 0; index < 498; index += 1) createUser();

    expect([queryCountForTwo, await countQueries()]).toEqual([8, 8]);
  });
});

describe('POST /shifts/:id/alert-workers', () => {
  it('alerts only free workers, with the suburb and no client name', async () => {
    const { coordinator, worker, otherWorker, createLeave, createOpenShift, listAlerts } =
      await setUpStaffing();
    createLeave();

    await coordinator.api
      .post(`/shifts/${createOpenShift().id}/alert-workers`)
      .expect(200, { recipientCount: 1 });

    expect([listAlerts(worker), listAlerts(otherWorker)]).toMatchObject([
      [],
      [{ body: 'Tue 12 Jan, 9:00 am – 1:00 pm · Marrickville' }],
    ]);
  });

  it('sends one alert for a repeated call', async () => {
    const { coordinator, worker, createOpenShift, listAlerts } = await setUpStaffing();
    const url = `/shifts/${createOpenShift().id}/alert-workers`;
    await coordinator.api.post(url);

    await coordinator.api.post(url);

    expect(listAlerts(worker)).toHaveLength(1);
  });

  it('refuses a filled shift', async () => {
    const { coordinator, createShift } = await setUpStaffing();

    await coordinator.api.post(`/shifts/${createShift().id}/alert-workers`).expect(409);
  });
});
