import { describe, expect, it } from 'vitest';
import { alerts } from '../src/database/schema/alerts.ts';
import { assignments } from '../src/database/schema/clients.ts';
import { queuedEmails } from '../src/database/schema/queued-emails.ts';
import { createProvider, setUpProvider } from './support/factories.ts';
import { buildIncidentBody, setUpIncident } from './support/incident-setup.ts';

describe('POST /incidents', () => {
  it('answers a repeated clientTempId with 200 and the original incident', async () => {
    const { worker } = await setUpProvider();
    const body = buildIncidentBody();
    const first = await worker.api.post('/incidents', body).expect(201);

    await worker.api.post('/incidents', body).expect(200, first.body);
  });

  it('requires every text field except witnesses', async () => {
    const { worker } = await setUpProvider();
    const body = buildIncidentBody({
      location: ' ',
      description: '',
      actionTaken: '',
      witnesses: '',
    });

    const response = await worker.api.post('/incidents', body).expect(400);

    expect(Object.keys(response.body.fieldErrors)).toEqual([
      'location',
      'description',
      'actionTaken',
    ]);
  });

  it('stores the receipt time when the phone clock is 5 minutes ahead', async () => {
    const { worker } = await setUpProvider();

    const response = await worker.api.post(
      '/incidents',
      buildIncidentBody({ occurredAt: '2027-01-11T08:55:00+11:00' }),
    );

    expect(response.body.occurredAt).toBe('2027-01-10T21:50:00.000Z');
  });

  it('rejects an occurredAt 6 minutes in the future', async () => {
    const { worker } = await setUpProvider();

    const response = await worker.api.post(
      '/incidents',
      buildIncidentBody({ occurredAt: '2027-01-11T08:56:00+11:00' }),
    );

    expect(response.body.fieldErrors).toEqual({
      occurredAt: "That time hasn't happened yet. Check the date and time.",
    });
  });

  it('accepts a client whose assignment ended a year ago', async () => {
    const { server, worker, client } = await setUpProvider();
    server.database.update(assignments).set({ endedAt: '2026-01-01T00:00:00.000Z' }).run();

    await worker.api.post('/incidents', buildIncidentBody({ clientId: client.id })).expect(201);
  });

  it('accepts a shift that was taken from the worker', async () => {
    const { worker, coordinator, createShift } = await setUpProvider();
    const shift = createShift();
    await coordinator.api
      .patch(`/shifts/${shift.id}`, { version: shift.version, workerId: null })
      .expect(200);

    await worker.api.post('/incidents', buildIncidentBody({ shiftId: shift.id })).expect(201);
  });

  it('rejects a client who was never assigned to the worker', async () => {
    const { worker, createClient } = await setUpProvider();

    await worker.api
      .post('/incidents', buildIncidentBody({ clientId: createClient().id }))
      .expect(403);
  });

  it('rejects a shift that the worker never held', async () => {
    const { worker, createShift } = await setUpProvider();

    await worker.api
      .post('/incidents', buildIncidentBody({ shiftId: createShift({ workerId: null }).id }))
      .expect(403);
  });

  it("rejects a coordinator who names another organization's client", async () => {
    const { server, coordinator } = await setUpProvider();

    await coordinator.api
      .post('/incidents', buildIncidentBody({ clientId: createProvider(server).client.id }))
      .expect(403);
  });

  it.each([
    ['injury', 'high', 2],
    ['injury', 'critical', 2],
    ['abuse_or_neglect', 'low', 2],
    ['injury', 'medium', 0],
  ])('%s of %s severity alerts %i of two coordinators', async (category, severity, alertCount) => {
    const { server, worker, createUser } = await setUpProvider();
    createUser({ role: 'coordinator' });

    const { body } = await worker.api.post('/incidents', buildIncidentBody({ category, severity }));

    const links = server.database.select({ linkId: alerts.linkId }).from(alerts).all();
    expect(links).toEqual(Array(alertCount).fill({ linkId: body.id }));
  });

  it('emails a serious incident without client or health detail', async () => {
    const { server, worker, client, coordinator } = await setUpProvider();

    await worker.api.post(
      '/incidents',
      buildIncidentBody({ clientId: client.id, severity: 'high' }),
    );

    const emails = server.database.select().from(queuedEmails).all();
    expect(emails).toMatchObject([
      { recipient: coordinator.email, subject: 'A serious incident was reported' },
    ]);
    expect(emails[0]?.body).not.toMatch(/Jack|finger|injury/);
  });
});

describe('reading incidents', () => {
  it('refuses another worker', async () => {
    const { createUser, incidentPath } = await setUpIncident();

    await createUser().api.get(incidentPath).expect(403);
  });

  it("refuses another organization's coordinator", async () => {
    const { server, incidentPath } = await setUpIncident();

    await createProvider(server).coordinator.api.get(incidentPath).expect(403);
  });

  it("omits other workers' incidents from a worker's list", async () => {
    const { createUser } = await setUpIncident();

    await createUser().api.get('/incidents').expect(200, { items: [], nextCursor: null });
  });

  it('pages newest first', async () => {
    const { worker, incidentId } = await setUpIncident();
    await worker.api.post(
      '/incidents',
      buildIncidentBody({ occurredAt: '2027-01-11T08:40:00+11:00' }),
    );
    const firstPage = await worker.api.get('/incidents?limit=1');

    const secondPage = await worker.api.get(
      `/incidents?limit=1&cursor=${firstPage.body.nextCursor}`,
    );

    expect(secondPage.body).toMatchObject({ items: [{ id: incidentId }], nextCursor: null });
  });

  it.each([
    ['under_review', 'open', 1],
    ['closed', 'open', 0],
    ['closed', 'closed', 1],
  ])(
    'an incident that is %s gives the %s list a length of %i',
    async (status, filter, itemCount) => {
      const { coordinator, incidentPath } = await setUpIncident();
      await coordinator.api.post(`${incidentPath}/review`, { status, comment: 'Seen.' });

      const response = await coordinator.api.get(`/incidents?status=${filter}`);

      expect(response.body.items).toHaveLength(itemCount);
    },
  );

  it('hides review and reportable detail from the reporter', async () => {
    const { worker, coordinator, incidentPath } = await setUpIncident();
    const before = await worker.api.get(incidentPath);
    await coordinator.api
      .post(`${incidentPath}/review`, { status: 'under_review', comment: 'Private.' })
      .expect(200);
    await coordinator.api
      .post(`${incidentPath}/reportable`, {
        category: 'serious_injury',
        awareAt: '2027-01-11T08:45:00+11:00',
      })
      .expect(200);

    const response = await worker.api.get('/incidents');

    expect(response.body.items).toEqual([{ ...before.body, status: 'under_review' }]);
  });
});

describe('reviewing an incident', () => {
  it('keeps decisions and follow-ups in order', async () => {
    const { coordinator, incidentPath } = await setUpIncident();
    await coordinator.api.post(`${incidentPath}/review`, {
      status: 'under_review',
      comment: 'Calling Mia.',
    });
    await coordinator.api.post(`${incidentPath}/follow-ups`, { comment: 'Family told.' });

    const response = await coordinator.api.post(`${incidentPath}/review`, {
      status: 'closed',
      comment: 'Healed.',
    });

    expect(response.body.entries).toMatchObject([
      { kind: 'review_started', comment: 'Calling Mia.', authorName: 'Grace Nguyen' },
      { kind: 'follow_up', comment: 'Family told.' },
      { kind: 'closed', comment: 'Healed.' },
    ]);
  });

  it.each([
    ['under_review', 'under_review'],
    ['closed', 'closed'],
    ['closed', 'under_review'],
  ])('answers 409 when an incident that is %s is set to %s', async (firstStatus, status) => {
    const { coordinator, incidentPath } = await setUpIncident();
    await coordinator.api.post(`${incidentPath}/review`, { status: firstStatus, comment: 'Seen.' });

    const response = await coordinator.api
      .post(`${incidentPath}/review`, { status, comment: 'Seen.' })
      .expect(409);

    expect(response.body.code).toBe('already_decided');
  });

  it('requires a comment', async () => {
    const { coordinator, incidentPath } = await setUpIncident();

    await coordinator.api
      .post(`${incidentPath}/review`, { status: 'closed', comment: ' ' })
      .expect(400);
  });

  it('refuses a worker', async () => {
    const { worker, incidentPath } = await setUpIncident();

    await worker.api
      .post(`${incidentPath}/review`, { status: 'closed', comment: 'Done.' })
      .expect(403);
  });
});
