import { describe, expect, it } from 'vitest';
import { insertIncidentRow, insertPendingRequestRow } from './support/care-records.ts';
import { createProvider, setUpProvider } from './support/factories.ts';

const CLOCK_IN_AT = '2027-01-10T22:00:00.000Z';

/** At noon: one shift in each of today's groups, one cancelled, and one on the next day. */
async function setUpToday() {
  const provider = await setUpProvider({ now: '2027-01-11T12:00+11:00' });
  const { createShift } = provider;
  createShift({ status: 'cancelled' });
  createShift({ start: '2027-01-12T00:00+11:00', end: '2027-01-12T04:00+11:00' });
  const shiftsByGroup = {
    on_shift: createShift({ status: 'in_progress', clockInAt: CLOCK_IN_AT }),
    late: createShift(),
    unfilled: createShift({ workerId: null }),
    finished: createShift({
      status: 'completed',
      start: '2027-01-10T22:00+11:00',
      end: '2027-01-11T06:00+11:00',
    }),
  };
  return { ...provider, shiftsByGroup };
}

describe('GET /home', () => {
  it('counts the shifts that overlap the local day', async () => {
    const { coordinator } = await setUpToday();

    const response = await coordinator.api.get('/home');

    expect(response.body.todayCounts).toEqual({
      total: 4,
      onShift: 1,
      late: 1,
      unfilled: 1,
      finished: 1,
    });
  });

  it.each([
    ['2027-01-11T09:09+11:00', 0],
    ['2027-01-11T09:10+11:00', 1],
    ['2027-01-12T13:00+11:00', 0],
  ])('at %s reports %i missing clock-ins for a 9 am to 1 pm shift', async (now, expectedCount) => {
    const { coordinator, createShift } = await setUpProvider({ now });
    createShift();

    const response = await coordinator.api.get('/home');

    expect(response.body.missingClockIns.totalCount).toBe(expectedCount);
  });

  it.each([
    ['2027-01-11T13:29+11:00', 0],
    ['2027-01-11T13:30+11:00', 1],
    ['2027-03-01T13:30+11:00', 1],
  ])(
    'at %s reports %i missing clock-outs for a shift that ends at 1 pm',
    async (now, expectedCount) => {
      const { coordinator, createShift } = await setUpProvider({ now });
      createShift({ status: 'in_progress', clockInAt: CLOCK_IN_AT });

      const response = await coordinator.api.get('/home');

      expect(response.body.missingClockOuts.totalCount).toBe(expectedCount);
    },
  );

  it.each([
    ['2027-01-10T08:59+11:00', 0],
    ['2027-01-10T09:00+11:00', 1],
    ['2027-01-11T12:59+11:00', 1],
    ['2027-01-11T13:00+11:00', 0],
  ])(
    'at %s reports %i urgent unfilled shifts for a 9 am to 1 pm shift',
    async (now, expectedCount) => {
      const { coordinator, createShift } = await setUpProvider({ now });
      createShift({ workerId: null });

      const response = await coordinator.api.get('/home');

      expect(response.body.unfilledSoon.totalCount).toBe(expectedCount);
    },
  );

  it('limits a list to 5 items and gives its total', async () => {
    const { coordinator, createShift } = await setUpProvider();
    for (let index = 0; index < 7; index += 1) createShift({ workerId: null });

    const response = await coordinator.api.get('/home');

    expect(response.body.unfilledSoon).toMatchObject({ items: { length: 5 }, totalCount: 7 });
  });

  it('omits minor and closed incidents', async () => {
    const provider = await setUpProvider();
    insertIncidentRow(provider, { severity: 'medium' });
    insertIncidentRow(provider, { severity: 'critical', status: 'closed' });
    insertIncidentRow(provider, { category: 'abuse_or_neglect' });

    const response = await provider.coordinator.api.get('/home');

    expect(response.body.seriousIncidents).toMatchObject({
      items: [{ category: 'abuse_or_neglect' }],
      totalCount: 1,
    });
  });

  it('lists an incident with a notification due first', async () => {
    const provider = await setUpProvider();
    insertIncidentRow(provider, { severity: 'high' });
    insertIncidentRow(provider, {
      occurredAt: '2027-01-10T07:40:00.000Z',
      nextNotificationDueAt: '2027-01-11T07:40:00.000Z',
    });

    const response = await provider.coordinator.api.get('/home');

    expect(response.body.seriousIncidents.items).toMatchObject([
      { nextNotificationDueAt: '2027-01-11T07:40:00.000Z' },
      { severity: 'high' },
    ]);
  });

  it('counts the items in each queue', async () => {
    const provider = await setUpProvider();
    const shiftId = provider.createShift({ workerId: null, status: 'requested' }).id;
    insertPendingRequestRow(provider, { shiftId, workerId: provider.worker.id });
    insertIncidentRow(provider);
    insertIncidentRow(provider, { status: 'under_review' });

    const response = await provider.coordinator.api.get('/home');

    expect(response.body.queueCounts).toEqual({
      requests: 1,
      timesheets: 0,
      leave: 0,
      incidents: 2,
    });
  });

  it("includes the coordinator's unread alerts", async () => {
    const { coordinator, createUser } = await setUpProvider();
    await createUser({ role: 'coordinator' }).api.post('/broadcasts', {
      title: 'Audit',
      body: 'Friday',
    });

    const response = await coordinator.api.get('/home');

    expect(response.body.unreadAlerts).toMatchObject({
      items: [{ title: 'Audit' }],
      totalCount: 1,
    });
  });

  it("reports set-up progress from the caller's organization only", async () => {
    const { server, coordinator } = await setUpProvider();
    createProvider(server).createShift();

    const response = await coordinator.api.get('/home');

    expect(response.body.setupProgress).toEqual({
      hasClient: true,
      hasWorker: true,
      hasShift: false,
    });
  });

  it('refuses a worker', async () => {
    const { worker } = await setUpProvider();

    await worker.api.get('/home').expect(403);
  });
});

describe('GET /home/shifts', () => {
  it.each(['on_shift', 'late', 'unfilled', 'finished'] as const)(
    'lists the shifts behind the %s count',
    async (group) => {
      const { coordinator, shiftsByGroup } = await setUpToday();

      const response = await coordinator.api.get(`/home/shifts?group=${group}`);

      expect(response.body.items).toMatchObject([{ id: shiftsByGroup[group].id }]);
    },
  );

  it('pages missing clock-ins from the latest start', async () => {
    const { coordinator, createShift } = await setUpProvider({ now: '2027-01-11T12:00+11:00' });
    createShift();
    createShift({ start: '2027-01-11T10:00+11:00' });
    const url = '/home/shifts?group=missing_clock_in&limit=1';
    const firstPage = await coordinator.api.get(url);

    const response = await coordinator.api.get(`${url}&cursor=${firstPage.body.nextCursor}`);

    expect(response.body.items).toMatchObject([{ start: '2027-01-10T22:00:00.000Z' }]);
  });
});
