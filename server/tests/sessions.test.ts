import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../src/database/schema/sessions.ts';
import { users } from '../src/database/schema/users.ts';
import { createSession } from '../src/services/sessions.ts';
import { deleteExpiredSignInData } from '../src/services/sign-in.ts';
import { createApiClient } from './support/api-client.ts';
import { setUpProvider } from './support/factories.ts';

async function setUpSession() {
  const provider = await setUpProvider({ now: '2027-01-01T00:00Z' });
  const findSessionRow = () =>
    provider.server.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, provider.worker.id))
      .get();
  return { ...provider, findSessionRow };
}

describe('sessions', () => {
  it.each(['', 'Bearer', 'Bearer unknown-token', 'Basic abc'])(
    'answers the Authorization header %j with 401',
    async (header) => {
      const { server } = await setUpSession();

      await server.anonymous.get('/me').set('Authorization', header).expect(401);
    },
  );

  it('does not store the token', async () => {
    const { worker, findSessionRow } = await setUpSession();

    expect(JSON.stringify(findSessionRow())).not.toContain(worker.token);
  });

  it.each([
    ['2027-01-30T23:59Z', 200],
    ['2027-01-31T00:00Z', 401],
  ])('answers a token last used on 1 January at %s with %i', async (now, status) => {
    const { server, worker } = await setUpSession();
    server.setTime(now);

    await worker.api.get('/me').expect(status);
  });

  it('restarts the idle timeout on use', async () => {
    const { server, worker } = await setUpSession();
    server.setTime('2027-01-20T00:00Z');
    await worker.api.get('/me');
    server.setTime('2027-02-15T00:00Z');

    await worker.api.get('/me').expect(200);
  });

  it.each([
    ['2027-01-01T00:59Z', '2027-01-01T00:00:00.000Z'],
    ['2027-01-01T01:00Z', '2027-01-01T01:00:00.000Z'],
  ])('writes lastUsedAt at most hourly: a request at %s leaves %s', async (now, expected) => {
    const { server, worker, findSessionRow } = await setUpSession();
    server.setTime(now);

    await worker.api.get('/me');

    expect(findSessionRow()?.lastUsedAt).toBe(expected);
  });

  it('revokes the token on sign-out', async () => {
    const { worker } = await setUpSession();

    await worker.api.post('/auth/sign-out').expect(200);

    await worker.api.get('/me').expect(401);
  });

  it("keeps the user's other sessions on sign-out", async () => {
    const { server, organization, worker } = await setUpSession();
    const { token } = createSession(server.context, { user: worker, organization });

    await worker.api.post('/auth/sign-out');

    await createApiClient(server.baseUrl, token).get('/me').expect(200);
  });

  it('reads active on every request', async () => {
    const { server, worker } = await setUpSession();

    server.database.update(users).set({ active: false }).where(eq(users.id, worker.id)).run();

    await worker.api.get('/me').expect(401);
  });

  it('reads the role on every request', async () => {
    const { server, coordinator } = await setUpSession();
    const url = '/shifts?scope=all&from=2027-01-01T00:00:00Z&to=2027-01-02T00:00:00Z';
    await coordinator.api.get(url).expect(200);

    server.database.update(users).set({ role: 'worker' }).where(eq(users.id, coordinator.id)).run();

    await coordinator.api.get(url).expect(403);
  });

  it('deletes an expired session in the clean-up job', async () => {
    const { server, findSessionRow } = await setUpSession();
    server.setTime('2027-02-01T00:00Z');

    deleteExpiredSignInData(server.context);

    expect(findSessionRow()).toBeUndefined();
  });
});
