import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ROUTES } from '@/constants/routes';
import { FAKE_POSITIONS } from '@/dev/fakes/fake-location';
import { createEmptyProvider, createProvider, type Account } from '../support/provider';
import {
  launchApp,
  openRoute,
  pickValue,
  press,
  server,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

const COORDINATES_LABEL = 'Map coordinates (optional)';

/** Opens the form in an empty organization, with its required fields filled in. */
async function startNewClient() {
  const { coordinator } = await createEmptyProvider(server);
  const phone = await launchApp(coordinator);
  await openRoute(ROUTES.newClient);
  await typeText('Preferred name', 'Jack W.');
  await pickValue('Date of birth', '1998-03-04');
  await typeText('Address', '14 Banksia St');
  return { coordinator, phone };
}

async function saveNewClient(coordinator: Account) {
  await press('Save client');
  await waitUntilAbsent('Save client');
  const { items } = await coordinator.api.get('/clients');
  return coordinator.api.get(`/clients/${items[0].id}`);
}

async function addLibraryPhoto() {
  await press('Add a photo');
  await press('From library');
  await screen.findByRole('button', { name: 'Change photo' });
}

describe('the client list', () => {
  it('searches by suburb', async () => {
    const { coordinator, createClient } = await createProvider(server);
    await createClient({ preferredName: 'Priya S.', suburb: 'Newtown' });
    await launchApp(coordinator);
    await openRoute(ROUTES.clients);
    await screen.findByText('Jack W.');

    await typeText('Search clients', 'newt');

    await waitUntilAbsent('Jack W.');
    expect(await screen.findByText('Priya S.')).toBeOnTheScreen();
  });

  it('keeps inactive clients under their own tab', async () => {
    const { coordinator, client } = await createProvider(server);
    await coordinator.api.patch(`/clients/${client.id}`, { active: false });
    await launchApp(coordinator);
    await openRoute(ROUTES.clients);
    await screen.findByText('No clients yet');

    await press('Inactive', 'tab');

    expect(await screen.findByText('Jack W.')).toBeOnTheScreen();
  });
});

describe('adding a client', () => {
  it('saves every field', async () => {
    const { coordinator } = await startNewClient();
    await typeText('Suburb', 'Marrickville');
    await typeText(COORDINATES_LABEL, '-33.86881234567, 151.20931234567');
    await typeText('Medical alerts', 'Epilepsy');
    await typeText('Emergency contact', 'Anne 0491 570 156');
    await typeText('Communication', 'Short sentences');
    await typeText('Support needs', 'Help on steps');
    await typeText('Goals', 'Cook a meal');
    await typeText('Legal name', 'Jackson Walker');
    await typeText('NDIS number', '430 123 456');

    expect(await saveNewClient(coordinator)).toMatchObject({
      preferredName: 'Jack W.',
      dob: '1998-03-04',
      address: '14 Banksia St',
      suburb: 'Marrickville',
      lat: -33.86881234567,
      lng: 151.20931234567,
      medicalAlerts: 'Epilepsy',
      emergencyContact: 'Anne 0491 570 156',
      communication: 'Short sentences',
      supportNeeds: 'Help on steps',
      goals: 'Cook a meal',
      legalName: 'Jackson Walker',
      ndisNumber: '430123456',
    });
  });

  it('refuses a latitude without a longitude', async () => {
    const { coordinator } = await startNewClient();
    await typeText(COORDINATES_LABEL, '-33.8688');

    await press('Save client');

    expect(await screen.findByText(/^Enter the latitude and then the longitude/)).toBeOnTheScreen();
    expect((await coordinator.api.get('/clients')).items).toEqual([]);
  });

  it("takes the coordinates from the phone's position", async () => {
    const { coordinator } = await startNewClient();

    await press('Use my current location');

    expect(await saveNewClient(coordinator)).toMatchObject({ lat: -33.86835, lng: 151.2093 });
  });

  it('explains a denied location permission', async () => {
    const { phone } = await startNewClient();
    phone.location.setPosition(FAKE_POSITIONS.denied);

    await press('Use my current location');

    expect(await screen.findByText(/^Location is off for Alongside/)).toBeOnTheScreen();
  });

  it('uploads the photo and removes its local file', async () => {
    const { coordinator, phone } = await startNewClient();
    await addLibraryPhoto();

    const client = await saveNewClient(coordinator);

    expect(client.photoUrl).toMatch(/^\/photos\//);
    expect(phone.photoFiles.files.size).toBe(0);
  });

  it('says so when the client is saved but the photo is not', async () => {
    const { coordinator, phone } = await startNewClient();
    await addLibraryPhoto();
    phone.network.setInterceptor((request, send) =>
      request.url === '/photos' ? Promise.reject(new Error('Connection reset')) : send(),
    );

    await saveNewClient(coordinator);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Jack W. was added without the photo. Add it from Edit.',
      ),
    );
  });
});

describe('editing a client', () => {
  it("keeps another coordinator's change to an untouched field", async () => {
    const { coordinator, client } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(ROUTES.editClient(client.id));
    await typeText('Goals', 'Cook a meal');
    await coordinator.api.patch(`/clients/${client.id}`, { medicalAlerts: 'Epilepsy' });

    await press('Save changes');

    await waitUntilAbsent('Save changes');
    expect(await coordinator.api.get(`/clients/${client.id}`)).toMatchObject({
      goals: 'Cook a meal',
      medicalAlerts: 'Epilepsy',
    });
  });

  it('warns when the address changes and the coordinates do not', async () => {
    const { coordinator, client } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(ROUTES.editClient(client.id));

    await typeText('Address', '2 Wattle St, Newtown');

    expect(screen.getByText(/update the map coordinates too/)).toBeOnTheScreen();
  });

  it('clears both coordinates when their field is emptied', async () => {
    const { coordinator, client } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(ROUTES.editClient(client.id));
    await typeText(COORDINATES_LABEL, '');

    await press('Save changes');

    await waitUntilAbsent('Save changes');
    expect(await coordinator.api.get(`/clients/${client.id}`)).toMatchObject({
      lat: null,
      lng: null,
    });
  });
});

describe("a coordinator's client profile", () => {
  it('assigns a worker', async () => {
    const { coordinator, client, createUser } = await createProvider(server);
    await createUser({ name: 'Arjun Kapoor' });
    await launchApp(coordinator);
    await openRoute(ROUTES.client(client.id));

    await press('Assign a worker');
    await press('Arjun Kapoor');

    expect(await screen.findByRole('button', { name: /^Arjun Kapoor, Since/ })).toBeOnTheScreen();
  });

  it('counts the shifts that ending an assignment reopens', async () => {
    const { coordinator, client, createShift } = await createProvider(server);
    const shift = await createShift();
    await launchApp(coordinator);
    await openRoute(ROUTES.client(client.id));

    await press('End assignment with Mia Tran');
    await screen.findByText(/^1 future shift will be reopened\./);
    await press('End assignment');

    await screen.findByText('No workers assigned');
    expect((await coordinator.api.get(`/shifts/${shift.id}`)).status).toBe('open');
  });

  it('counts the shifts that deactivation cancels', async () => {
    const { coordinator, client, createShift } = await createProvider(server);
    const shift = await createShift();
    await launchApp(coordinator);
    await openRoute(ROUTES.client(client.id));

    await press('Deactivate client');
    await screen.findByText(/^1 future shift will be cancelled\./);
    await press('Deactivate');

    await screen.findByText('Inactive');
    expect((await coordinator.api.get(`/shifts/${shift.id}`)).status).toBe('cancelled');
  });

  it('reactivates a client', async () => {
    const { coordinator, client } = await createProvider(server);
    await coordinator.api.patch(`/clients/${client.id}`, { active: false });
    await launchApp(coordinator);
    await openRoute(ROUTES.client(client.id));

    await press('Reactivate client');

    expect(await screen.findByRole('button', { name: 'New shift' })).toBeOnTheScreen();
  });

  it("opens a timeline with the client's shift notes", async () => {
    const { coordinator, worker, client, createShift, clockShift } = await createProvider(server);
    const shift = await createShift({ start: '2027-01-11T08:00+11:00' });
    await clockShift(shift, 'in');
    await worker.api.post('/notes', {
      shiftId: shift.id,
      body: 'Jack made his own toast.',
      deviceAt: '2027-01-11T08:30+11:00',
      clientTempId: randomUUID(),
    });
    await launchApp(coordinator);
    await openRoute(ROUTES.client(client.id));

    await press(/^Timeline/);

    expect(await screen.findByText('Jack made his own toast.')).toBeOnTheScreen();
  });
});
