import { describe, expect, it } from 'vitest';
import { credentials } from '../src/database/schema/credentials.ts';
import { shiftRequests } from '../src/database/schema/shift-requests.ts';
import { findShift } from '../src/repositories/shifts.ts';
import { findUser } from '../src/repositories/users.ts';
import { sendQueuedEmails } from '../src/services/email-sending.ts';
import { insertPendingRequestRow } from './support/care-records.ts';
import { createProvider, setUpProvider } from './support/factories.ts';

const USER_BODY = { name: 'Lucy Chen', email: 'lucy@example.org', role: 'worker' };

describe('POST /users', () => {
  it('emails an invitation to the normalized address', async () => {
    const { server, coordinator } = await setUpProvider();
    await coordinator.api.post('/users', { ...USER_BODY, email: ' Lucy@Example.org ' }).expect(201);

    await sendQueuedEmails(server.context);

    expect(server.sentEmails).toMatchObject([
      { to: 'lucy@example.org', subject: 'Harbour Community Care has added you to Alongside' },
    ]);
  });

  it('rejects an email that the organization already uses', async () => {
    const { coordinator, worker } = await setUpProvider();

    const response = await coordinator.api.post('/users', {
      ...USER_BODY,
      email: worker.email.toUpperCase(),
    });

    expect(response.body.fieldErrors).toEqual({
      email: 'Mia Tran already uses this email address.',
    });
  });

  it('accepts an email that another organization uses', async () => {
    const { server, coordinator } = await setUpProvider();
    const { email } = createProvider(server).worker;

    await coordinator.api.post('/users', { ...USER_BODY, email }).expect(201);
  });

  it('refuses a worker', async () => {
    const { worker } = await setUpProvider();

    await worker.api.post('/users', USER_BODY).expect(403);
  });
});

describe('GET /users', () => {
  it.each([
    ['search=zoe', 'Zoë Nguyễn'],
    ['search=zn@example', 'Zoë Nguyễn'],
    ['active=false', 'Zoë Nguyễn'],
    ['role=coordinator', 'Grace Nguyen'],
  ])('filters by %s', async (query, expectedName) => {
    const { coordinator, createUser } = await setUpProvider();
    createUser({ name: 'Zoë Nguyễn', email: 'zn@example.org', active: false });

    const response = await coordinator.api.get(`/users?${query}`);

    expect(response.body.items).toMatchObject([{ name: expectedName }]);
  });

  it('filters by a credential that expires within 60 days', async () => {
    const { server, organization, coordinator, worker, createUser } = await setUpProvider();
    const credential = { orgId: organization.id, type: 'cpr', number: '1' } as const;
    server.database
      .insert(credentials)
      .values([
        { ...credential, workerId: worker.id, expiryDate: '2027-03-12' },
        { ...credential, workerId: createUser().id, expiryDate: '2027-03-13' },
      ])
      .run();

    const response = await coordinator.api.get('/users?expiring=true');

    expect(response.body.items).toMatchObject([{ name: 'Mia Tran', credentialStatus: 'expiring' }]);
  });

  it('continues from nextCursor in name order', async () => {
    const { coordinator } = await setUpProvider();
    const firstPage = await coordinator.api.get('/users?limit=1');

    const response = await coordinator.api.get(`/users?cursor=${firstPage.body.nextCursor}`);

    expect(response.body.items).toMatchObject([{ name: 'Mia Tran' }]);
  });
});

describe('GET /users/:id', () => {
  it('includes assigned clients and upcoming shifts', async () => {
    const { coordinator, worker, createShift } = await setUpProvider();
    createShift({ status: 'cancelled' });
    const shift = createShift();

    const response = await coordinator.api.get(`/users/${worker.id}`);

    expect(response.body).toMatchObject({
      assignments: [{ clientName: 'Jack W.' }],
      upcomingShifts: [{ id: shift.id }],
    });
  });

  it("refuses another organization's user", async () => {
    const { server, coordinator } = await setUpProvider();

    await coordinator.api.get(`/users/${createProvider(server).worker.id}`).expect(403);
  });
});

describe('PATCH /users/:id', () => {
  it.each([{ active: false }, { role: 'worker' }])(
    'refuses %j for the last active coordinator',
    async (changes) => {
      const { coordinator, createUser } = await setUpProvider();
      createUser({ role: 'coordinator', active: false });

      const response = await coordinator.api.patch(`/users/${coordinator.id}`, changes);

      expect(response.body.code).toBe('last_coordinator');
    },
  );

  it('deactivates a coordinator when another is active', async () => {
    const { coordinator, createUser } = await setUpProvider();
    const { id } = createUser({ role: 'coordinator' });

    await coordinator.api.patch(`/users/${id}`, { active: false }).expect(200);
  });

  it('does not restore a revoked session on reactivation', async () => {
    const { coordinator, worker } = await setUpProvider();
    await coordinator.api.patch(`/users/${worker.id}`, { active: false });
    await coordinator.api.patch(`/users/${worker.id}`, { active: true });

    await worker.api.get('/me').expect(401);
  });

  it.each([{ active: false }, { role: 'coordinator' }])(
    "reopens a worker's future shift on %j",
    async (changes) => {
      const { server, organization, coordinator, worker, createShift } = await setUpProvider();
      const shift = createShift();

      await coordinator.api.patch(`/users/${worker.id}`, changes);

      expect(findShift(server.database, organization.id, shift.id)).toMatchObject({
        status: 'open',
        workerId: null,
      });
    },
  );

  it("rejects only the deactivated worker's pending request", async () => {
    const provider = await setUpProvider();
    const { server, coordinator, worker, createUser, createShift } = provider;
    const shiftId = createShift({ workerId: null, status: 'requested' }).id;
    insertPendingRequestRow(provider, { shiftId, workerId: worker.id });
    insertPendingRequestRow(provider, { shiftId, workerId: createUser().id });

    await coordinator.api.patch(`/users/${worker.id}`, { active: false });

    expect(server.database.select().from(shiftRequests).all()).toMatchObject([
      { status: 'rejected' },
      { status: 'pending' },
    ]);
  });

  it('reopens a shift whose only request came from the deactivated worker', async () => {
    const provider = await setUpProvider();
    const { server, organization, coordinator, worker, createShift } = provider;
    const shiftId = createShift({ workerId: null, status: 'requested' }).id;
    insertPendingRequestRow(provider, { shiftId, workerId: worker.id });

    await coordinator.api.patch(`/users/${worker.id}`, { active: false });

    expect(findShift(server.database, organization.id, shiftId)?.status).toBe('open');
  });

  it('unlinks the SSO identity when the email changes', async () => {
    const { server, organization, coordinator, createUser } = await setUpProvider();
    const { id } = createUser({ authIssuer: 'https://login.example.org', authSubject: 'abc' });

    await coordinator.api.patch(`/users/${id}`, { email: 'new@example.org' });

    expect(findUser(server.database, organization.id, id)).toMatchObject({
      authIssuer: null,
      authSubject: null,
    });
  });

  it('revokes sessions when the email changes', async () => {
    const { coordinator, worker } = await setUpProvider();

    await coordinator.api.patch(`/users/${worker.id}`, { email: 'new@example.org' });

    await worker.api.get('/me').expect(401);
  });

  it('keeps the session that changed its own email', async () => {
    const { coordinator } = await setUpProvider();

    await coordinator.api.patch(`/users/${coordinator.id}`, { email: 'new@example.org' });

    await coordinator.api.get('/me').expect(200);
  });

  it('clears a blank field and keeps an omitted one', async () => {
    const { coordinator, createUser } = await setUpProvider();
    const { id } = createUser({ phone: '0491 570 156', payrollId: 'E7' });

    const response = await coordinator.api.patch(`/users/${id}`, { phone: '' });

    expect(response.body).toMatchObject({ phone: null, payrollId: 'E7' });
  });
});

describe('POST /users/:id/invitation', () => {
  it('emails the invitation again', async () => {
    const { server, coordinator, worker } = await setUpProvider();
    await coordinator.api.post(`/users/${worker.id}/invitation`);

    await sendQueuedEmails(server.context);

    expect(server.sentEmails).toMatchObject([{ to: worker.email }]);
  });

  it('refuses a deactivated user', async () => {
    const { coordinator, createUser } = await setUpProvider();

    await coordinator.api.post(`/users/${createUser({ active: false }).id}/invitation`).expect(422);
  });
});
