import { randomUUID } from 'node:crypto';
import type { Client, Session, Shift } from '@/api/generated';
import { createApiCaller, type ServerConnection } from './dev-server';

export const CLIENT_COORDINATES = { lat: -33.8688, lng: 151.2093 };

function toAccount(server: ServerConnection, session: Session) {
  return { ...session.user, session, api: createApiCaller(server.baseUrl, session.token) };
}

export type Account = ReturnType<typeof toAccount>;

export async function createAccountSession(server: ServerConnection, email: string) {
  return toAccount(server, await server.anonymous.post('/dev/sessions', { email }));
}

/** A new organization with only its coordinator, Grace Nguyen. Everything else goes through the API. */
export async function createEmptyProvider(server: ServerConnection, timeZone = 'Australia/Sydney') {
  const coordinator = toAccount(
    server,
    (await server.anonymous.post('/dev/organizations', { timeZone })).coordinator,
  );

  async function createUser(values: object = {}) {
    const { email } = await coordinator.api.post('/users', {
      name: 'Arjun Kapoor',
      email: `${randomUUID()}@example.org`,
      role: 'worker',
      ...values,
    });
    return createAccountSession(server, email);
  }

  function createClient(values: object = {}): Promise<Client> {
    return coordinator.api.post('/clients', {
      preferredName: 'Priya S.',
      dob: '1998-03-04',
      address: '14 Banksia St, Marrickville',
      suburb: 'Marrickville',
      ...CLIENT_COORDINATES,
      ...values,
    });
  }

  return { coordinator, createUser, createClient };
}

/** Adds the worker Mia Tran and her client Jack W. */
export async function createProvider(server: ServerConnection, timeZone?: string) {
  const provider = await createEmptyProvider(server, timeZone);
  const worker = await provider.createUser({ name: 'Mia Tran' });
  const client = await provider.createClient({ preferredName: 'Jack W.' });
  await provider.coordinator.api.post('/assignments', { workerId: worker.id, clientId: client.id });

  /** By default Mia's, with Jack, from 9:00 am to 1:00 pm on 11 January 2027 in Sydney. */
  function createShift(values: object = {}): Promise<Shift> {
    return provider.coordinator.api.post('/shifts', {
      clientId: client.id,
      workerId: worker.id,
      start: '2027-01-11T09:00+11:00',
      end: '2027-01-11T13:00+11:00',
      ...values,
    });
  }

  /** Sends one of Mia's clock events, from the client's address. */
  function clockShift(
    shift: Shift,
    kind: 'in' | 'out',
    deviceAt = kind === 'in' ? shift.start : shift.end,
  ) {
    return worker.api.post(`/shifts/${shift.id}/clock`, {
      kind,
      deviceAt,
      clientTempId: randomUUID(),
      ...CLIENT_COORDINATES,
      accuracyM: 10,
    });
  }

  return { ...provider, worker, client, createShift, clockShift };
}
