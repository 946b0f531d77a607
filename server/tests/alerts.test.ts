import { describe, expect, it } from 'vitest';
import { createProvider, setUpProvider } from './support/factories.ts';

/** The worker has two unread alerts, titled "First" and "Second". */
async function setUpInbox() {
  const provider = await setUpProvider();
  for (const title of ['First', 'Second']) {
    await provider.coordinator.api.post('/broadcasts', { title, body: 'Hello' }).expect(201);
  }
  const response = await provider.worker.api.get('/alerts');
  return { ...provider, latestAlertId: response.body.items[0].id as string };
}

describe('GET /alerts', () => {
  it('continues from nextCursor, newest first', async () => {
    const { worker } = await setUpInbox();
    const firstPage = await worker.api.get('/alerts?limit=1');

    const response = await worker.api.get(`/alerts?cursor=${firstPage.body.nextCursor}`);

    expect(response.body.items).toMatchObject([{ title: 'First' }]);
  });

  it('omits read alerts with unread=true', async () => {
    const { worker, latestAlertId } = await setUpInbox();
    await worker.api.post(`/alerts/${latestAlertId}/read`);

    const response = await worker.api.get('/alerts?unread=true');

    expect(response.body).toMatchObject({ items: [{ title: 'First' }], unreadCount: 1 });
  });
});

describe('POST /alerts/:id/read', () => {
  it('keeps the first readAt', async () => {
    const { server, worker, latestAlertId } = await setUpInbox();
    await worker.api.post(`/alerts/${latestAlertId}/read`);
    server.setTime('2027-01-11T10:00+11:00');

    const response = await worker.api.post(`/alerts/${latestAlertId}/read`);

    expect(response.body.readAt).toBe('2027-01-10T21:50:00.000Z');
  });

  it("refuses another user's alert", async () => {
    const { coordinator, latestAlertId } = await setUpInbox();

    await coordinator.api.post(`/alerts/${latestAlertId}/read`).expect(403);
  });
});

describe('POST /alerts/read-all', () => {
  it('sets the unread count to zero', async () => {
    const { worker } = await setUpInbox();
    await worker.api.post('/alerts/read-all');

    const response = await worker.api.get('/alerts/unread-count');

    expect(response.body).toEqual({ count: 0 });
  });

  it("leaves another user's alerts unread", async () => {
    const { coordinator, worker } = await setUpInbox();
    await coordinator.api.post('/alerts/read-all');

    const response = await worker.api.get('/alerts/unread-count');

    expect(response.body).toEqual({ count: 2 });
  });
});

describe('POST /broadcasts', () => {
  const content = { title: 'Team meeting', body: 'Friday at 3 pm.' };

  it('reaches every active user except the sender', async () => {
    const { coordinator, createUser } = await setUpProvider();
    createUser({ role: 'coordinator' });
    createUser({ active: false });

    const response = await coordinator.api.post('/broadcasts', content);

    expect(response.body.recipientCount).toBe(2);
  });

  it('does not reach a worker who was not chosen', async () => {
    const { coordinator, worker, createUser } = await setUpProvider();
    await coordinator.api
      .post('/broadcasts', { ...content, userIds: [createUser().id] })
      .expect(201);

    const response = await worker.api.get('/alerts');

    expect(response.body.items).toEqual([]);
  });

  it('rejects an empty list of recipients', async () => {
    const { coordinator } = await setUpProvider();

    const response = await coordinator.api.post('/broadcasts', { ...content, userIds: [] });

    expect(response.body.fieldErrors).toEqual({ userIds: 'Choose at least one person.' });
  });

  it("refuses another organization's user", async () => {
    const { server, coordinator } = await setUpProvider();
    const userIds = [createProvider(server).worker.id];

    await coordinator.api.post('/broadcasts', { ...content, userIds }).expect(403);
  });

  it('refuses a worker', async () => {
    const { worker } = await setUpProvider();

    await worker.api.post('/broadcasts', content).expect(403);
  });
});
