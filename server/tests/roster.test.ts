import { describe, expect, it } from 'vitest';
import { createId } from '../src/database/columns.ts';
import { assignments } from '../src/database/schema/clients.ts';
import { shiftRequests } from '../src/database/schema/shift-requests.ts';
import type { createApiClient } from './support/api-client.ts';
import { createProvider, setUpProvider } from './support/factories.ts';

const WEEK = { from: '2027-01-11T00:00:00+11:00', to: '2027-01-18T00:00:00+11:00' };

type User = { api: ReturnType<typeof createApiClient> };

function requestRoster(user: User, query: object = {}) {
  return user.api.get('/shifts').query({ ...WEEK, ...query });
}

async function listShiftIds(user: User, query: object = {}) {
  const response = await requestRoster(user, query).expect(200);
  return response.body.items.map((shift: { id: string }) => shift.id);
}

describe('GET /shifts scopes', () => {
  it('gives a worker only their own shifts by default', async () => {
    const { worker, createUser, createShift } = await setUpProvider();
    const ownShift = createShift();
    createShift({ workerId: createUser().id });
    createShift({ workerId: null });

    expect(await listShiftIds(worker)).toEqual([ownShift.id]);
  });

  it("gives a coordinator all of their organization's shifts and no other's", async () => {
    const { server, coordinator, createShift } = await setUpProvider();
    const shifts = [createShift(), createShift({ workerId: null })];
    createProvider(server).createShift();

    expect(await listShiftIds(coordinator)).toEqual(shifts.map(({ id }) => id));
  });

  it('lists open and requested shifts, and no cancelled one, under open', async () => {
    const { worker, createShift } = await setUpProvider();
    const openShift = createShift({ workerId: null });
    const requestedShift = createShift({ workerId: null, status: 'requested' });
    createShift({ workerId: null, status: 'cancelled' });

    expect(await listShiftIds(worker, { scope: 'open' })).toEqual([
      openShift.id,
      requestedShift.id,
    ]);
  });

  it('filters by client for a coordinator', async () => {
    const { coordinator, createClient, createShift } = await setUpProvider();
    const shift = createShift({ clientId: createClient().id, workerId: null });
    createShift();

    expect(await listShiftIds(coordinator, { clientId: shift.clientId })).toEqual([shift.id]);
  });

  it.each([{ scope: 'all' }, { scope: 'open', status: 'requested' }, { clientId: 'any' }])(
    'refuses a worker the query %j',
    async (query) => {
      const { worker } = await setUpProvider();

      await requestRoster(worker, query).expect(403);
    },
  );

  it("refuses a filter by another organization's worker", async () => {
    const { server, coordinator } = await setUpProvider();

    await requestRoster(coordinator, { workerId: createProvider(server).worker.id }).expect(403);
  });
});

describe('GET /shifts visibility', () => {
  async function setUpRequestedShift() {
    const provider = await setUpProvider();
    const {
      orgId,
      id: shiftId,
      createdAt,
    } = provider.createShift({ workerId: null, status: 'requested' });
    const request = { id: createId(), orgId, shiftId, workerId: provider.worker.id, createdAt };
    provider.server.database
      .insert(shiftRequests)
      .values({ ...request, status: 'pending' })
      .run();
    return { ...provider, request };
  }

  async function setUpEndedAssignment(now: string) {
    const provider = await setUpProvider({ now });
    provider.server.database.update(assignments).set({ endedAt: '2027-01-12T00:00:00.000Z' }).run();
    return provider;
  }

  it('shows "requested" to the worker who requested the shift', async () => {
    const { worker, request } = await setUpRequestedShift();

    const response = await requestRoster(worker, { scope: 'open' });

    expect(response.body.items).toMatchObject([{ status: 'requested', ownRequestId: request.id }]);
  });

  it('shows "open" to every other worker', async () => {
    const { createUser } = await setUpRequestedShift();

    const response = await requestRoster(createUser(), { scope: 'open' });

    expect(response.body.items).toMatchObject([{ status: 'open', ownRequestId: null }]);
  });

  it('shows only the suburb of a client who is not assigned to the worker', async () => {
    const { createUser, createShift } = await setUpProvider();
    createShift({ workerId: null, tasks: ['Hydrotherapy'], notes: 'Key is under the mat.' });

    const response = await requestRoster(createUser(), { scope: 'open' });

    expect(response.body.items).toMatchObject([
      {
        tasks: [],
        notes: '',
        client: {
          suburb: 'Marrickville',
          preferredName: null,
          address: null,
          lat: null,
          lng: null,
        },
      },
    ]);
  });

  it("shows an assigned client's name on an open shift", async () => {
    const { worker, createShift } = await setUpProvider();
    createShift({ workerId: null });

    const response = await requestRoster(worker, { scope: 'open' });

    expect(response.body.items[0].client.preferredName).toBe('Jack W.');
  });

  it("hides the client's name on an open shift as soon as the assignment ends", async () => {
    const { worker, createShift } = await setUpEndedAssignment('2027-01-12T00:00Z');
    createShift({ workerId: null, start: '2027-01-14T00:00Z', end: '2027-01-14T04:00Z' });

    const response = await requestRoster(worker, { scope: 'open' });

    expect(response.body.items[0].client.preferredName).toBeNull();
  });

  it.each([
    ['2027-02-10T23:59Z', '14 Banksia St, Marrickville'],
    ['2027-02-11T00:00Z', null],
  ])(
    'at %s, after an assignment ended on 12 January, shows the address %j',
    async (now, address) => {
      const { worker, createShift } = await setUpEndedAssignment(now);
      createShift({ status: 'completed' });

      const response = await requestRoster(worker);

      expect(response.body.items[0].client).toMatchObject({ preferredName: 'Jack W.', address });
    },
  );
});

describe('GET /shifts ranges', () => {
  it.each([
    ['ends at from', '2027-01-10T20:00+11:00', '2027-01-11T00:00+11:00', 0],
    ['ends a minute after from', '2027-01-10T20:00+11:00', '2027-01-11T00:01+11:00', 1],
    ['lasts 48 hours and ends after from', '2027-01-09T00:01+11:00', '2027-01-11T00:01+11:00', 1],
    ['starts a minute before to', '2027-01-17T23:59+11:00', '2027-01-18T04:00+11:00', 1],
    ['starts at to', '2027-01-18T00:00+11:00', '2027-01-18T04:00+11:00', 0],
  ])(
    'treats the range as half-open for a shift that %s',
    async (_title, start, end, shiftCount) => {
      const { worker, createShift } = await setUpProvider();
      createShift({ start, end });

      expect(await listShiftIds(worker)).toHaveLength(shiftCount);
    },
  );

  it.each([
    ['2027-03-01T00:00:00+11:00', '2027-03-08T00:00:00+11:00'],
    ['2027-03-08T00:00:00+11:00', '2027-03-15T00:00:00+11:00'],
  ])('returns a Sunday overnight shift for the week from %s', async (from, to) => {
    const { worker, createShift } = await setUpProvider({ timeZone: 'Australia/Melbourne' });
    const shift = createShift({ start: '2027-03-07T20:00+11:00', end: '2027-03-08T02:00+11:00' });

    expect(await listShiftIds(worker, { from, to })).toEqual([shift.id]);
  });

  it("names the worker's nearest shift on each side of an empty range", async () => {
    const { worker, createUser, createShift } = await setUpProvider();
    for (const date of ['2024-01-01', '2025-06-01', '2028-06-01', '2029-01-01']) {
      createShift({ start: `${date}T00:00Z`, end: `${date}T04:00Z` });
    }
    createShift({
      workerId: createUser().id,
      start: '2027-02-01T00:00Z',
      end: '2027-02-01T04:00Z',
    });

    await requestRoster(worker).expect(200, {
      items: [],
      nextCursor: null,
      previousShiftStart: '2025-06-01T00:00:00.000Z',
      nextShiftStart: '2028-06-01T00:00:00.000Z',
    });
  });

  it('names no nearest shift when the range holds them all', async () => {
    const { worker, createShift } = await setUpProvider();
    createShift();

    const response = await requestRoster(worker);

    expect(response.body).toMatchObject({ previousShiftStart: null, nextShiftStart: null });
  });

  it('accepts 62 local days that include the end of daylight saving', async () => {
    const { worker } = await setUpProvider();

    await requestRoster(worker, {
      from: '2027-03-01T00:00:00+11:00',
      to: '2027-05-02T00:00:00+10:00',
    }).expect(200);
  });

  it.each([
    ['2027-03-15T00:00:00+11:00', 'Ask for at most 62 days at a time.'],
    ['2027-01-11T00:00:00+11:00', 'The end must be after the start.'],
  ])('refuses a range from 11 January to %s', async (to, message) => {
    const { worker } = await setUpProvider();

    const response = await requestRoster(worker, { to });

    expect(response.body.fieldErrors).toEqual({ to: message });
  });

  it('pages through shifts with equal start times without a gap or a repeat', async () => {
    const { coordinator, createShift } = await setUpProvider();
    const [first, second, third] = [1, 2, 3].map(() => createShift({ workerId: null }).id);

    const firstPage = await requestRoster(coordinator, { limit: 2 });
    const secondPage = await requestRoster(coordinator, { cursor: firstPage.body.nextCursor });

    expect([firstPage.body, secondPage.body]).toMatchObject([
      { items: [{ id: first }, { id: second }] },
      { items: [{ id: third }], nextCursor: null },
    ]);
  });

  it.each([
    [{ cursor: 'unreadable' }, { cursor: 'That page is not available. Reload the list.' }],
    [{ limit: 501 }, { limit: 'The most allowed is 500.' }],
  ])('refuses the page request %j', async (query, expected) => {
    const { worker } = await setUpProvider();

    const response = await requestRoster(worker, query);

    expect(response.body.fieldErrors).toEqual(expected);
  });
});
