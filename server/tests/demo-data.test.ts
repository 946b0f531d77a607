import { describe, expect, it } from 'vitest';
import { seedDatabase } from '../../dev/server/demo/seed-database.ts';
import { listAccountsByEmail } from '../src/repositories/sessions.ts';
import { createSession } from '../src/services/sessions.ts';
import { createApiClient } from './support/api-client.ts';
import { createTestServer } from './support/test-server.ts';

const DOUBLE_BOOKINGS_QUERY = `
  select first.id from shifts first join shifts second
    on first.worker_id = second.worker_id and first.id < second.id
  where first.start < second.end and second.start < first.end`;

async function createSeededServer(now: string) {
  const server = await createTestServer({ now });
  await seedDatabase(server.context);
  return server;
}

describe('the demo data', () => {
  it.each([
    '2027-01-11T00:01+11:00',
    '2027-01-15T15:00+11:00',
    '2027-04-03T23:55+11:00',
    '2027-10-03T03:10+11:00',
  ])('double-books no worker when seeded at %s', async (now) => {
    const { database } = await createSeededServer(now);

    expect(database.$client.prepare(DOUBLE_BOOKINGS_QUERY).all()).toEqual([]);
  });

  it("puts a shift that starts in 10 minutes first on Mia's Dashboard", async () => {
    const { context, database, baseUrl } = await createSeededServer('2027-01-11T08:50+11:00');
    const [account] = listAccountsByEmail(database, 'mia@example.org');
    const api = createApiClient(baseUrl, account && createSession(context, account).token);

    const response = await api.get('/dashboard');

    expect(response.body.upcomingShifts[0]).toMatchObject({
      start: '2027-01-10T22:00:00.000Z',
      client: { preferredName: 'Jack W.' },
    });
  });
});
