import { act, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { createEmptyProvider, createProvider } from '../support/provider';
import {
  createPhone,
  launchApp,
  openRoute,
  press,
  relaunchApp,
  server,
  setTime,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

const MEDICAL_ALERTS = 'Allergic to penicillin.';

async function createProviderWithMedicalAlerts() {
  const provider = await createProvider(server);
  const { coordinator, client, worker } = provider;
  await coordinator.api.patch(`/clients/${client.id}`, { medicalAlerts: MEDICAL_ALERTS });
  const endAssignment = () =>
    coordinator.api.post('/assignments/end', { workerId: worker.id, clientId: client.id });
  return { ...provider, endAssignment };
}

/** Mia had a shift with Jack on 8 January 2027, and her assignment ended on 11 January. */
async function createEndedAssignment() {
  const provider = await createProviderWithMedicalAlerts();
  await provider.createShift({ start: '2027-01-08T09:00+11:00', end: '2027-01-08T13:00+11:00' });
  await provider.endAssignment();
  return provider;
}

function waitUntilStorage(storedValues: Map<string, string>, hasMedicalAlerts: boolean) {
  return waitFor(
    () => expect([...storedValues.values()].join().includes(MEDICAL_ALERTS)).toBe(hasMedicalAlerts),
    { timeout: 10_000 },
  );
}

describe("a worker's client list", () => {
  it('says when no clients are assigned', async () => {
    const { createUser } = await createEmptyProvider(server);
    await launchApp(await createUser());

    await openRoute(ROUTES.clients);

    expect(await screen.findByText('No clients assigned')).toBeOnTheScreen();
  });

  it('holds assigned clients only', async () => {
    const { worker, createClient } = await createProvider(server);
    await createClient({ preferredName: 'Priya S.' });
    await launchApp(worker);

    await openRoute(ROUTES.clients);

    expect(await screen.findByText('Jack W.')).toBeOnTheScreen();
    expect(screen.queryByText('Priya S.')).toBeNull();
  });

  it('is searchable offline without having been viewed', async () => {
    const { worker, coordinator, createClient } = await createProviderWithMedicalAlerts();
    const zoe = await createClient({ preferredName: 'Zoë B.' });
    await coordinator.api.post('/assignments', { workerId: worker.id, clientId: zoe.id });
    const storedValues = new Map<string, string>();
    const phone = await launchApp(worker, createPhone(storedValues));
    await waitUntilStorage(storedValues, true);
    phone.network.setOnline(false);
    await openRoute(ROUTES.clients);
    await screen.findByText('Jack W.');

    await typeText('Search clients', 'zoe');

    await waitUntilAbsent('Jack W.');
    expect(screen.getByText('Zoë B.')).toBeOnTheScreen();
  });
});

describe('a client profile', () => {
  it('acceptance check 10: the profile of an unassigned client is not permitted', async () => {
    const { worker, createClient } = await createProvider(server);
    const clientB = await createClient({ preferredName: 'Priya S.' });
    await launchApp(worker);

    await openRoute(ROUTES.client(clientB.id));

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
    expect(screen.queryByText('Priya S.')).toBeNull();
    await expect(worker.api.get(`/clients/${clientB.id}`)).rejects.toThrow(/403.*not permitted/);
  });

  it('shows the date of birth, age and address', async () => {
    const { worker, client } = await createProvider(server);
    await launchApp(worker);

    await openRoute(ROUTES.client(client.id));

    expect(
      await screen.findByText('Born 4 March 1998 (28) 14 Banksia St, Marrickville'),
    ).toBeOnTheScreen();
  });

  it("calls the emergency contact's number", async () => {
    const { worker, coordinator, client } = await createProvider(server);
    await coordinator.api.patch(`/clients/${client.id}`, {
      emergencyContact: 'Anne (mother) 0491 570 156',
    });
    const phone = await launchApp(worker);
    await openRoute(ROUTES.client(client.id));

    await press('Call 0491 570 156');

    expect(phone.systemCalls).toContain('call 0491 570 156');
  });

  it('offers no call when the emergency contact holds no number', async () => {
    const { worker, coordinator, client } = await createProvider(server);
    await coordinator.api.patch(`/clients/${client.id}`, { emergencyContact: 'Anne, next door' });
    await launchApp(worker);

    await openRoute(ROUTES.client(client.id));

    await screen.findByText('Anne, next door');
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  it('opens offline after a restart without having been viewed', async () => {
    const { worker } = await createProviderWithMedicalAlerts();
    const storedValues = new Map<string, string>();
    const phone = await launchApp(worker, createPhone(storedValues));
    await waitUntilStorage(storedValues, true);
    phone.network.setOnline(false);
    await relaunchApp(phone);
    await openRoute(ROUTES.clients);

    await press(/^Jack W\./);

    expect(await screen.findByText(MEDICAL_ALERTS)).toBeOnTheScreen();
  });
});

describe('after an assignment ends', () => {
  it('the profile names the last day of access', async () => {
    const { worker, client } = await createEndedAssignment();
    await launchApp(worker);

    await openRoute(ROUTES.client(client.id));

    expect(
      await screen.findByText('You can open this profile from a past shift until 10 Feb 2027.'),
    ).toBeOnTheScreen();
  });

  it('the profile is not permitted after 30 days', async () => {
    const { worker, client } = await createEndedAssignment();
    // A request in between keeps the session, which expires after 30 days without use.
    await setTime('2027-02-01T09:00+11:00');
    await worker.api.get('/clients');
    await setTime('2027-02-10T09:00+11:00');
    await launchApp(worker);

    await openRoute(ROUTES.client(client.id));

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  });

  it('a cached profile is withheld offline after 30 days', async () => {
    const { worker, client } = await createEndedAssignment();
    const phone = await launchApp(worker);
    await openRoute(ROUTES.client(client.id));
    await screen.findByText(MEDICAL_ALERTS);
    await press('Back');
    phone.network.setOnline(false);
    await setTime('2027-02-10T09:00+11:00');

    await openRoute(ROUTES.client(client.id));

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
  });

  it("the profile is purged from the phone's storage", async () => {
    const { worker, endAssignment } = await createProviderWithMedicalAlerts();
    const storedValues = new Map<string, string>();
    const phone = await launchApp(worker, createPhone(storedValues));
    await waitUntilStorage(storedValues, true);

    await endAssignment();
    await act(async () => phone.network.setOnline(true));

    await waitUntilStorage(storedValues, false);
  });

  it('a profile that no offline snapshot held is purged too', async () => {
    const { worker, coordinator, createClient } = await createProvider(server);
    const storedValues = new Map<string, string>();
    const phone = await launchApp(worker, createPhone(storedValues));
    await screen.findByText('No upcoming shifts');
    const client = await createClient({ medicalAlerts: MEDICAL_ALERTS });
    const assignment = { workerId: worker.id, clientId: client.id };
    await coordinator.api.post('/assignments', assignment);
    await openRoute(ROUTES.client(client.id));
    await waitUntilStorage(storedValues, true);
    await press('Back');

    await coordinator.api.post('/assignments/end', assignment);
    await act(async () => phone.network.setOnline(true));

    await waitUntilStorage(storedValues, false);
  });
});
