import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { createEmptyProvider, createProvider } from '../support/provider';
import {
  launchApp,
  openRoute,
  pickValue,
  press,
  server,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

type Provider = Awaited<ReturnType<typeof createProvider>>;

async function openWorker({ coordinator, worker }: Provider) {
  const phone = await launchApp(coordinator);
  await openRoute(ROUTES.teamMember(worker.id));
  return phone;
}

function saveFirstAid({ coordinator, worker }: Provider, expiryDate: string) {
  return coordinator.api.put(`/users/${worker.id}/credentials/first_aid`, {
    number: 'FA-1001',
    expiryDate,
  });
}

async function waitForInvitations(email: string, expectedCount: number) {
  await waitFor(async () => {
    await server.anonymous.post('/dev/jobs');
    expect(await server.anonymous.get(`/dev/emails?to=${email}`)).toHaveLength(expectedCount);
  });
}

describe('the team list', () => {
  it('offers an import while there are no workers', async () => {
    await launchApp((await createEmptyProvider(server)).coordinator);
    await openRoute(ROUTES.team);

    await press('Import workers');

    expect(await screen.findByText('Start from your spreadsheet')).toBeOnTheScreen();
  });

  it('searches by name', async () => {
    const { coordinator, createUser } = await createProvider(server);
    await createUser({ name: 'Arjun Kapoor' });
    await launchApp(coordinator);
    await openRoute(ROUTES.team);
    await screen.findByText('Mia Tran');

    await typeText('Search team', 'kapoor');

    await waitUntilAbsent('Mia Tran');
    expect(await screen.findByText('Arjun Kapoor')).toBeOnTheScreen();
  });

  it('filters by expiring credentials', async () => {
    const provider = await createProvider(server);
    await provider.createUser({ name: 'Arjun Kapoor' });
    await saveFirstAid(provider, '2027-02-01');
    await launchApp(provider.coordinator);
    await openRoute(ROUTES.team);

    await press('Expiring', 'tab');

    await waitUntilAbsent('Arjun Kapoor');
    expect(await screen.findByText('Mia Tran')).toBeOnTheScreen();
  });

  it('keeps inactive members under their own tab', async () => {
    const { coordinator, worker } = await createProvider(server);
    await coordinator.api.patch(`/users/${worker.id}`, { active: false });
    await launchApp(coordinator);
    await openRoute(ROUTES.team);

    await press('Inactive', 'tab');

    expect(await screen.findByText('Mia Tran')).toBeOnTheScreen();
  });
});

describe('adding a team member', () => {
  it('emails an invitation', async () => {
    const { coordinator } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(ROUTES.newTeamMember);
    await typeText('Full name', 'Lena Ortiz');
    await typeText('Email', 'lena@example.org');

    await press('Add and invite');

    await waitForInvitations('lena@example.org', 1);
  });

  it('refuses an email that is in use', async () => {
    const { coordinator, worker } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(ROUTES.newTeamMember);
    await typeText('Full name', 'Lena Ortiz');
    await typeText('Email', worker.email);

    await press('Add and invite');

    expect(await screen.findByText('Mia Tran already uses this email address.')).toBeOnTheScreen();
  });
});

describe('a team member', () => {
  it('shows an edited payroll id', async () => {
    await openWorker(await createProvider(server));
    await press('Edit');
    await typeText('Payroll ID (optional)', 'EMP-042');

    await press('Save changes');

    expect(await screen.findByText('EMP-042')).toBeOnTheScreen();
  });

  it('is called with one tap', async () => {
    const provider = await createProvider(server);
    await provider.coordinator.api.patch(`/users/${provider.worker.id}`, { phone: '0491 570 157' });
    const phone = await openWorker(provider);

    await press('Call 0491 570 157');

    expect(phone.systemCalls).toContain('call 0491 570 157');
  });

  it('is sent the invitation again', async () => {
    const provider = await createProvider(server);
    await openWorker(provider);

    await press('Resend invitation');

    await waitForInvitations(provider.worker.email, 2);
  });

  it('shows upcoming shifts', async () => {
    const provider = await createProvider(server);
    await provider.createShift();

    await openWorker(provider);

    expect(await screen.findByText('Today, 9:00 am – 1:00 pm')).toBeOnTheScreen();
  });

  it('is the worker of a shift that is started from their profile', async () => {
    await openWorker(await createProvider(server));

    await press('New shift');

    expect(await screen.findByRole('button', { name: /^Worker.*, Mia Tran/ })).toBeOnTheScreen();
  });

  it('is assigned a client', async () => {
    const provider = await createProvider(server);
    await provider.createClient({ preferredName: 'Priya S.' });
    await openWorker(provider);

    await press('Assign a client');
    await press('Priya S., Marrickville');

    expect(await screen.findByRole('button', { name: /^Priya S\., Since/ })).toBeOnTheScreen();
  });

  it('is deactivated after a count of the shifts that reopen', async () => {
    const provider = await createProvider(server);
    const shift = await provider.createShift();
    await openWorker(provider);

    await press('Deactivate team member');
    await screen.findByText(/^1 future shift will be reopened\./);
    await press('Deactivate');

    await screen.findByText('Inactive');
    expect((await provider.coordinator.api.get(`/shifts/${shift.id}`)).status).toBe('open');
  });

  it('is reactivated', async () => {
    const provider = await createProvider(server);
    await provider.coordinator.api.patch(`/users/${provider.worker.id}`, { active: false });
    await openWorker(provider);

    await press('Reactivate team member');

    expect(await screen.findByRole('button', { name: 'Deactivate team member' })).toBeOnTheScreen();
  });

  it('changes role after a count of the shifts that reopen', async () => {
    const provider = await createProvider(server);
    await provider.createShift();
    await openWorker(provider);

    await press('Make a coordinator');
    await screen.findByText(/^1 future shift will be reopened\./);
    await press('Change role');

    expect(await screen.findByRole('button', { name: 'Make a support worker' })).toBeOnTheScreen();
  });

  it('cannot be deactivated as the last coordinator', async () => {
    const { coordinator } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(ROUTES.teamMember(coordinator.id));

    await press('Deactivate team member');
    await press('Deactivate');

    expect(await screen.findByText(/needs at least one active coordinator/)).toBeOnTheScreen();
  });

  it('gets the Dashboard after giving up their own coordinator role', async () => {
    const { coordinator, createUser } = await createProvider(server);
    await createUser({ role: 'coordinator' });
    await launchApp(coordinator);
    await openRoute(ROUTES.teamMember(coordinator.id));

    await press('Make a support worker');
    await press('Change role');

    expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  });
});

describe('a credential', () => {
  it('is added with its number and expiry date', async () => {
    await openWorker(await createProvider(server));
    await press('Add a credential');
    await press('First aid');
    await typeText('Number', 'FA-1001');
    await pickValue('Expiry date', '2027-01-25');

    await press('Save credential');

    expect(
      await screen.findByText('Expires in 14 days, 25 Jan 2027 No. FA-1001'),
    ).toBeOnTheScreen();
  });

  it('is renewed', async () => {
    const provider = await createProvider(server);
    await saveFirstAid(provider, '2027-01-01');
    await openWorker(provider);
    await press(/^First aid, Expired 1 Jan 2027/);
    await pickValue('Expiry date', '2030-01-01');

    await press('Save credential');

    expect(await screen.findByText(/^Valid until 1 Jan 2030/)).toBeOnTheScreen();
  });

  it('marks an unsaved expiry date as a draft when it is reopened', async () => {
    const provider = await createProvider(server);
    await saveFirstAid(provider, '2027-01-01');
    await openWorker(provider);
    await press(/^First aid/);
    await pickValue('Expiry date', '2030-01-01');
    await press('Close');

    await press(/^First aid/);

    expect(await screen.findByText('Your draft is back')).toBeOnTheScreen();
  });

  it('can be retried when its list fails to load', async () => {
    const provider = await createProvider(server);
    await saveFirstAid(provider, '2030-01-01');
    const phone = await launchApp(provider.coordinator);
    let isFailing = true;
    phone.network.setInterceptor((request, send) =>
      isFailing && request.url?.endsWith('/credentials')
        ? Promise.reject(new Error('Connection reset'))
        : send(),
    );
    await openRoute(ROUTES.teamMember(provider.worker.id));
    await screen.findByText('Needs a connection');
    isFailing = false;

    await press('Retry');

    expect(await screen.findByText(/^Valid until 1 Jan 2030/)).toBeOnTheScreen();
  });

  it('is removed', async () => {
    const provider = await createProvider(server);
    await saveFirstAid(provider, '2030-01-01');
    await openWorker(provider);
    await press(/^First aid/);

    await press('Remove credential');
    await press('Remove');

    expect(await screen.findByText('No credentials recorded')).toBeOnTheScreen();
  });
});
