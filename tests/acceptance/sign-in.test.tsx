import { screen } from '@testing-library/react-native';
import { createProvider } from '../support/provider';
import { launchApp, press, server, typeText } from '../support/render-app';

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
