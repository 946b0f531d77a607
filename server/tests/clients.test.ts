import { describe, expect, it } from 'vitest';
import { auditEvents } from '../src/database/schema/audit-events.ts';
import { shifts } from '../src/database/schema/shifts.ts';
import { insertIncidentRow, insertReportRow } from './support/care-records.ts';
import { createProvider, setUpProvider } from './support/factories.ts';

const CLIENT_BODY = { preferredName: 'Zoë N.', dob: '1998-03-04', address: '2 Wattle St, Burwood' };

describe('POST /clients', () => {
  it('stores a spaced NDIS number as its 9 digits', async () => {
    const { coordinator } = await setUpProvider();

    const response = await coordinator.api.post('/clients', {
      ...CLIENT_BODY,
      ndisNumber: '430 123 456',
    });

    expect(response.body.ndisNumber).toBe('430123456');
  });

  it('leaves a blank suburb blank', async () => {
    const { coordinator } = await setUpProvider();

    const response = await coordinator.api.post('/clients', CLIENT_BODY).expect(201);

    expect(response.body.suburb).toBe('');
  });

  it('keeps the full precision of coordinates', async () => {
    const { coordinator } = await setUpProvider();

    const response = await coordinator.api.post('/clients', {
      ...CLIENT_BODY,
      lat: -33.868812345678,
      lng: 151.209312345678,
    });

    expect(response.body).toMatchObject({ lat: -33.868812345678, lng: 151.209312345678 });
  });

  it.each([
    [{ preferredName: ' ' }, { preferredName: 'Enter the name they go by.' }],
    [{ dob: '2027-01-12' }, { dob: "A date of birth can't be in the future." }],
    [{ lat: -33.8 }, { lng: 'Enter the longitude too, or clear the latitude.' }],
    [
      { ndisNumber: '43012345678' },
      { ndisNumber: 'An NDIS number has 9 digits. This one has 11.' },
    ],
  ])('rejects %j with a field error', async (fields, expectedErrors) => {
    const { coordinator } = await setUpProvider();

    const response = await coordinator.api.post('/clients', { ...CLIENT_BODY, ...fields });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('refuses a worker', async () => {
    const { worker } = await setUpProvider();

    await worker.api.post('/clients', CLIENT_BODY).expect(403);
  });
});

describe('GET /clients', () => {
  it('lists only assigned clients for a worker', async () => {
    const { worker, createClient } = await setUpProvider();
    createClient({ preferredName: 'Priya S.' });

    const response = await worker.api.get('/clients');

    expect(response.body.items).toMatchObject([{ preferredName: 'Jack W.' }]);
  });

  it('searches without regard to case or accents', async () => {
    const { coordinator, createClient } = await setUpProvider();
    createClient({ preferredName: 'Zoë N.' });

    const response = await coordinator.api.get('/clients?search=ZOE');

    expect(response.body.items).toMatchObject([{ preferredName: 'Zoë N.' }]);
  });

  it('continues from nextCursor in name order', async () => {
    const { coordinator, createClient } = await setUpProvider();
    createClient({ preferredName: 'Élodie B.' });
    const firstPage = await coordinator.api.get('/clients?limit=1');

    const response = await coordinator.api.get(`/clients?cursor=${firstPage.body.nextCursor}`);

    expect(response.body.items).toMatchObject([{ preferredName: 'Jack W.' }]);
  });
});

describe('GET /clients/:id', () => {
  it('refuses a client who is not assigned to the worker', async () => {
    const { worker, createClient } = await setUpProvider();

    const response = await worker.api.get(`/clients/${createClient().id}`);

    expect(response.body.message).toBe('not permitted');
  });

  it("refuses another organization's coordinator", async () => {
    const { server, client } = await setUpProvider();

    await createProvider(server).coordinator.api.get(`/clients/${client.id}`).expect(403);
  });

  it.each(['legalName', 'ndisNumber', 'assignments'])('omits %s for a worker', async (field) => {
    const { worker, client } = await setUpProvider();

    const response = await worker.api.get(`/clients/${client.id}`).expect(200);

    expect(response.body).not.toHaveProperty(field);
  });

  it('lists the assigned workers for a coordinator', async () => {
    const { coordinator, client } = await setUpProvider();

    const response = await coordinator.api.get(`/clients/${client.id}`);

    expect(response.body.assignments).toMatchObject([{ workerName: 'Mia Tran' }]);
  });

  it('shows handovers to an assigned worker', async () => {
    const provider = await setUpProvider();
    insertReportRow(provider, { handover: 'Buy milk.' });

    const response = await provider.worker.api.get(`/clients/${provider.client.id}`);

    expect(response.body.handovers).toMatchObject([{ text: 'Buy milk.' }]);
  });
});

describe('PATCH /clients/:id', () => {
  it('audits the old and new values of the changed fields only', async () => {
    const { server, coordinator, client } = await setUpProvider();

    await coordinator.api.patch(`/clients/${client.id}`, { suburb: 'Burwood', dob: client.dob });

    const [event] = server.database.select().from(auditEvents).all();
    expect([event?.oldValues, event?.newValues]).toEqual([
      { suburb: 'Marrickville' },
      { suburb: 'Burwood' },
    ]);
  });

  it('makes a renamed client searchable by the new name', async () => {
    const { coordinator, client } = await setUpProvider();
    await coordinator.api.patch(`/clients/${client.id}`, { preferredName: 'Jonty W.' });

    const response = await coordinator.api.get('/clients?search=jonty');

    expect(response.body.items).toHaveLength(1);
  });

  it('rejects clearing one coordinate', async () => {
    const { coordinator, client } = await setUpProvider();

    const response = await coordinator.api.patch(`/clients/${client.id}`, { lat: null });

    expect(response.body.fieldErrors).toEqual({
      lat: 'Enter the latitude too, or clear the longitude.',
    });
  });

  it('cancels only the future shifts of a deactivated client', async () => {
    const { server, coordinator, client, createShift } = await setUpProvider();
    createShift({ start: '2027-01-10T09:00+11:00', end: '2027-01-10T13:00+11:00' });
    createShift({ workerId: null });

    await coordinator.api.patch(`/clients/${client.id}`, { active: false }).expect(200);

    expect(server.database.select().from(shifts).orderBy(shifts.start).all()).toMatchObject([
      { status: 'assigned' },
      { status: 'cancelled' },
    ]);
  });

  it("removes a deactivated client from the worker's list", async () => {
    const { coordinator, worker, client } = await setUpProvider();
    await coordinator.api.patch(`/clients/${client.id}`, { active: false });

    const response = await worker.api.get('/clients');

    expect(response.body.items).toEqual([]);
  });

  it("returns a reactivated client to the worker's list", async () => {
    const { coordinator, worker, client } = await setUpProvider();
    await coordinator.api.patch(`/clients/${client.id}`, { active: false });
    await coordinator.api.patch(`/clients/${client.id}`, { active: true });

    const response = await worker.api.get('/clients');

    expect(response.body.items).toHaveLength(1);
  });
});

describe('GET /clients/:id/timeline', () => {
  it('pages through notes, reports and incidents, newest first', async () => {
    const provider = await setUpProvider();
    const { coordinator, worker, client, createShift } = provider;
    insertReportRow(provider, { submittedAt: '2027-01-08T02:00:00.000Z' });
    insertIncidentRow(provider, { occurredAt: '2027-01-09T02:00:00.000Z' });
    await worker.api.post('/notes', { shiftId: createShift().id, clientTempId: 'a', body: 'Hi' });
    const url = `/clients/${client.id}/timeline?limit=2`;

    const firstPage = await coordinator.api.get(url);
    const secondPage = await coordinator.api.get(`${url}&cursor=${firstPage.body.nextCursor}`);

    expect([firstPage.body.items, secondPage.body.items]).toMatchObject([
      [{ type: 'note' }, { type: 'incident' }],
      [{ type: 'report' }],
    ]);
  });

  it('omits a draft report', async () => {
    const provider = await setUpProvider();
    insertReportRow(provider, { status: 'draft', submittedAt: null });

    const response = await provider.coordinator.api.get(`/clients/${provider.client.id}/timeline`);

    expect(response.body.items).toEqual([]);
  });

  it('refuses an assigned worker', async () => {
    const { worker, client } = await setUpProvider();

    await worker.api.get(`/clients/${client.id}/timeline`).expect(403);
  });
});
