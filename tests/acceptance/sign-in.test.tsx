import { act, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { NETWORK_FAULTS } from '../support/network-faults';
import { createProvider } from '../support/provider';
import {
  createPhone,
  launchApp,
  openRoute,
  pickValue,
  press,
  relaunchApp,
  server,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

async function requestCode(email: string): Promise<string> {
  await typeText('Work email', email);
  await press('Email me a code');
  await screen.findByText('Check your email');
  return (await server.anonymous.get(`/dev/sign-in-code?email=${email.trim()}`)).code;
}

it('acceptance check 1: a new worker signs in to no upcoming shifts and no alerts', async () => {
  const { worker } = await createProvider(server);
  await launchApp();

  await typeText('Sign-in code', await requestCode(worker.email));

  expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  expect(screen.getByText('No new alerts')).toBeOnTheScreen();
});

it('accepts a pasted code that holds a space', async () => {
  const { worker } = await createProvider(server);
  await launchApp();
  const code = await requestCode(` ${worker.email.toUpperCase()} `);

  await typeText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Good morning, Mia')).toBeOnTheScreen();
});

it('shows a field error for a wrong code', async () => {
  const { worker } = await createProvider(server);
  await launchApp();
  const code = await requestCode(worker.email);

  await typeText('Sign-in code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('keeps the email and offers Retry when the server is unreachable', async () => {
  const phone = await launchApp();
  phone.network.setOnline(false);

  await typeText('Work email', 'mia@example.org');
  await press('Email me a code');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('mia@example.org');
});

it('lets a person who works for two providers choose one', async () => {
  const { worker } = await createProvider(server);
  const secondProvider = await createProvider(server);
  await secondProvider.coordinator.api.patch('/organization', { name: 'Second Provider' });
  await secondProvider.coordinator.api.post('/users', {
    name: 'Leila Haddad',
    email: worker.email,
    role: 'worker',
  });
  await launchApp();
  await typeText('Sign-in code', await requestCode(worker.email));

  await press('Second Provider');

  expect(await screen.findByText('Good morning, Leila')).toBeOnTheScreen();
});

describe('signing out with an unsent note', () => {
  async function signOutOffline() {
    const { worker, createClient, createShift } = await createProvider(server);
    const client = await createClient({ medicalAlerts: 'Epilepsy' });
    const shift = await createShift({ clientId: client.id });
    const storedValues = new Map<string, string>();
    const readStorage = () => [...storedValues.values()].join();
    const phone = await launchApp(worker, createPhone(storedValues));
    await waitFor(() => expect(readStorage()).toContain('Epilepsy'));
    phone.network.setOnline(false);
    await openRoute(ROUTES.note(shift.id));
    await typeText('What happened?', 'Priya made toast.');
    await press('Save note');
    await waitUntilAbsent('Save note');
    await press('Profile and settings');
    await press('Sign out');
    await press('Sign out anyway');
    await screen.findByLabelText('Work email');
    return { worker, shift, phone, readStorage };
  }

  it("leaves no cached care data in the phone's storage", async () => {
    const { readStorage } = await signOutOffline();

    expect(readStorage()).not.toMatch(/Epilepsy|Banksia|1998-03-04|Jack/);
  });

  it('sends the note after a restart and the next sign-in', async () => {
    const { worker, shift, phone } = await signOutOffline();
    await relaunchApp(phone);
    await act(async () => phone.network.setOnline(true));

    await typeText('Sign-in code', await requestCode(worker.email));

    await waitFor(async () =>
      expect((await worker.api.get(`/shifts/${shift.id}`)).shiftNotes).toMatchObject([
        { body: 'Priya made toast.' },
      ]),
    );
  });
});

it("keeps a form's input through a 401 and a kill", async () => {
  const { worker } = await createProvider(server);
  const phone = await launchApp(worker);
  await openRoute(ROUTES.newLeave);
  await pickValue('Start date', '2027-02-01');
  await typeText('Reason (optional)', "My sister's wedding");
  phone.network.setInterceptor(NETWORK_FAULTS.expiredToken);
  await press('Submit application');
  await screen.findByText('Please sign in again');
  phone.network.setInterceptor(null);

  await relaunchApp(phone);
  await typeText('Sign-in code', await requestCode(worker.email));
  await screen.findByText('Good morning, Mia');
  await openRoute(ROUTES.newLeave);

  expect(await screen.findByLabelText('Reason (optional)')).toHaveDisplayValue(
    "My sister's wedding",
  );
});
