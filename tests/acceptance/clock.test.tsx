import { act, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { FAKE_POSITIONS } from '@/dev/fakes/fake-location';
import { CLIENT_COORDINATES, createProvider } from '../support/provider';
import {
  createPhone,
  launchApp,
  launchAppAt,
  openRoute,
  press,
  relaunchApp,
  server,
  setTime,
  typeText,
} from '../support/render-app';

const POSITION_AT_CLIENT = {
  status: 'found',
  ...CLIENT_COORDINATES,
  isMockLocation: false,
} as const;

it('acceptance check 4: a clock-in 50 m from the client asks no reason and starts the shift', async () => {
  const { worker, createShift } = await createProvider(server);
  const shift = await createShift();
  await launchApp(worker);

  await press('Clock in');
  expect(await screen.findByText('50 m')).toBeOnTheScreen();
  await press('Confirm clock in');

  await waitFor(async () =>
    expect(await worker.api.get(`/shifts/${shift.id}`)).toMatchObject({
      status: 'in_progress',
      clockEvents: [{ outsideReason: null }],
    }),
  );
});

it('acceptance check 5: a clock-in 2 km away is blocked until a reason is typed', async () => {
  const { worker, createShift } = await createProvider(server);
  await createShift();
  const phone = createPhone();
  phone.location.setPosition(FAKE_POSITIONS.far);
  await launchApp(worker, phone);

  await press('Clock in');
  await screen.findByText('2.0 km');
  expect(screen.getByRole('button', { name: 'Confirm clock in' })).toBeDisabled();
  await typeText('Why are you clocking in from here?', 'Meeting at the pool');

  expect(screen.getByRole('button', { name: 'Confirm clock in' })).toBeEnabled();
});

it('flags a clock-in made with location permission denied', async () => {
  const { worker, createShift } = await createProvider(server);
  const shift = await createShift();
  const phone = createPhone();
  phone.location.setPosition(FAKE_POSITIONS.denied);
  await launchApp(worker, phone);

  await press('Clock in');
  await press('GPS is wrong');
  await press('Confirm clock in');

  await waitFor(async () =>
    expect((await worker.api.get(`/shifts/${shift.id}`)).clockEvents).toMatchObject([
      { lat: null, flags: ['no_location'], outsideReason: 'GPS is wrong' },
    ]),
  );
});

it('says when clock-in opens', async () => {
  await setTime('2027-01-11T08:30+11:00');
  const { worker, createShift } = await createProvider(server);
  await createShift();

  await launchApp(worker);

  expect(await screen.findByRole('button', { name: 'Clock-in opens at 8:45 am' })).toBeDisabled();
});

it('offers no clock event on a shift that ended without a clock-in', async () => {
  await setTime('2027-01-11T13:01+11:00');
  const { worker, createShift } = await createProvider(server);
  const shift = await createShift();

  await launchAppAt(worker, ROUTES.shift(shift.id));

  await screen.findByText('No clock-in recorded');
  expect(screen.queryByRole('button', { name: /^Clock (in|out)$/ })).toBeNull();
});

it('asks for a reason when the accuracy is worse than 100 m', async () => {
  const { worker, createShift } = await createProvider(server);
  await createShift();
  const phone = createPhone();
  phone.location.setPosition({ ...POSITION_AT_CLIENT, accuracyM: 101 });
  await launchApp(worker, phone);

  await press('Clock in');

  expect(await screen.findByLabelText('Why are you clocking in from here?')).toBeOnTheScreen();
});

it('makes no distance check for a client without coordinates', async () => {
  const { worker, createClient, createShift } = await createProvider(server);
  await createShift({ clientId: (await createClient({ lat: null, lng: null })).id });
  const phone = createPhone();
  phone.location.setPosition(FAKE_POSITIONS.far);
  await launchApp(worker, phone);

  await press('Clock in');

  await screen.findByText('Your location is ready to be recorded.');
  expect(screen.getByRole('button', { name: 'Confirm clock in' })).toBeEnabled();
});

it('keeps an offline clock-in on screen after the app is killed', async () => {
  const { worker, createShift } = await createProvider(server);
  await createShift();
  const phone = await launchApp(worker);
  await screen.findByText('Jack W.');
  phone.network.setOnline(false);
  await press('Clock in');
  await press('Confirm clock in');
  await screen.findByText('In progress');
  await waitFor(async () =>
    expect(await phone.keyValueStorage.getItem('persist:readCache')).toContain('getDashboard'),
  );

  await relaunchApp(phone);

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

it('acceptance check 6: an offline note and clock-out wait to sync, then reach the server once', async () => {
  await setTime('2027-01-11T13:00+11:00');
  const { worker, createShift, clockShift } = await createProvider(server);
  const shift = await createShift();
  await clockShift(shift, 'in');
  const phone = await launchApp(worker);
  await press(/open shift$/);
  await screen.findByText('Clocked in');
  phone.network.setOnline(false);

  await press('Add note');
  await typeText('What happened?', 'Jack made his own toast.');
  await press('Save note');
  await screen.findByText('Waiting to sync');
  await press('Clock out');
  await press('Confirm clock out');
  await screen.findByText('Submit report');
  await openRoute(ROUTES.shift(shift.id));
  expect(await screen.findAllByText('Waiting to sync')).toHaveLength(2);
  await act(async () => phone.network.setOnline(true));

  await waitFor(async () =>
    expect(await worker.api.get(`/shifts/${shift.id}`)).toMatchObject({
      shiftNotes: [{ body: 'Jack made his own toast.' }],
      clockEvents: [{ kind: 'in' }, { kind: 'out' }],
    }),
  );
});
