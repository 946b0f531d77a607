import { randomUUID } from 'node:crypto';
import { createId } from '../../src/database/columns.ts';
import type { OrganizationRow } from '../../src/database/schema/organizations.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { upsertAssignment } from '../../src/repositories/assignments.ts';
import { insertClient, type NewClient } from '../../src/repositories/clients.ts';
import { insertOrganization } from '../../src/repositories/organizations.ts';
import { insertUser, type NewUser } from '../../src/repositories/users.ts';
import { createSession } from '../../src/services/sessions.ts';
import { createApiClient } from './api-client.ts';
import { createTestServer, type TestServer } from './test-server.ts';

export const CLIENT_COORDINATES = { lat: -33.8688, lng: 151.2093 };

/** Inserts an organization with one coordinator, one worker and one client assigned to that worker. */
export function createProvider(server: TestServer, overrides: Partial<OrganizationRow> = {}) {
  const { database, clock } = server.context;
  const organization = insertOrganization(database, {
    id: createId(),
    name: 'Harbour Community Care',
    timeZone: 'Australia/Sydney',
    createdAt: clock.now(),
    ...overrides,
  });

  /** Inserts a signed-in user; `api` sends their requests. */
  function createUser(values: Partial<NewUser> = {}) {
    const user = insertUser(database, organization.id, {
      id: createId(),
      name: 'Arjun Kapoor',
      email: `${randomUUID()}@example.org`,
      role: 'worker',
      createdAt: clock.now(),
      ...values,
    });
    const { token } = createSession(server.context, { user, organization });
    return { ...user, token, api: createApiClient(server.baseUrl, token) };
  }

  function createClient(values: Partial<NewClient> = {}) {
    return insertClient(database, organization.id, {
      id: createId(),
      preferredName: 'Priya S.',
      dob: '1998-03-04',
      address: '14 Banksia St, Marrickville',
      suburb: 'Marrickville',
      ...CLIENT_COORDINATES,
      createdAt: clock.now(),
      ...values,
    });
  }

  const coordinator = createUser({ name: 'Grace Nguyen', role: 'coordinator' });
  const worker = createUser({ name: 'Mia Tran' });
  const client = createClient({ preferredName: 'Jack W.' });
  upsertAssignment(
    database,
    organization.id,
    { workerId: worker.id, clientId: client.id },
    clock.now(),
  );

  /** Inserts a shift: by default the worker's, with the client, 9:00 am to 1:00 pm on 11 January. */
  function createShift({
    start = '2027-01-11T09:00+11:00',
    end = '2027-01-11T13:00+11:00',
    ...values
  }: Partial<typeof shifts.$inferInsert> = {}) {
    return database
      .insert(shifts)
      .values({
        id: createId(),
        orgId: organization.id,
        clientId: client.id,
        workerId: worker.id,
        status: values.workerId === null ? 'open' : 'assigned',
        start: new Date(start).toISOString(),
        end: new Date(end).toISOString(),
        createdAt: clock.now(),
        ...values,
      })
      .returning()
      .get();
  }

  return { organization, coordinator, worker, client, createUser, createClient, createShift };
}

/** The usual start of a test: a server and one provider. */
export async function setUpProvider({
  now,
  ...organization
}: Partial<OrganizationRow> & { now?: string } = {}) {
  const server = await createTestServer({ now });
  return { server, ...createProvider(server, organization) };
}

/** A clock-in at the client's address at 8:50 am on 11 January. */
export function buildClockBody(overrides: object = {}) {
  return {
    kind: 'in',
    clientTempId: randomUUID(),
    deviceAt: '2027-01-11T08:50:00+11:00',
    ...CLIENT_COORDINATES,
    accuracyM: 10,
    ...overrides,
  };
}
