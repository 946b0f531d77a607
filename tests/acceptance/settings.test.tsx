import { act, screen, waitFor } from '@testing-library/react-native';
import type { FakeDeviceServices } from '@/dev/fakes';
import { createProvider } from '../support/provider';
import { launchApp, openRoute, press, relaunchApp, server, typeText } from '../support/render-app';

const AFTERNOON = { start: '2027-01-11T15:00+11:00', end: '2027-01-11T18:00+11:00' };

function waitForReminderCount(phone: FakeDeviceServices, count: number) {
  return waitFor(() => expect(phone.notifications.reminders).toHaveLength(count));
}

async function launchWithShiftReminder() {
  const provider = await createProvider(server);
  const shift = await provider.createShift(AFTERNOON);
  const phone = await launchApp(provider.worker);
  await openRoute('/settings');
  await press('Remind me before each shift', 'switch');
  await waitForReminderCount(phone, 1);
  return { ...provider, shift, phone };
}

async function launchWithClockOutReminder() {
  const { worker, createShift } = await createProvider(server);
  await createShift();
  const phone = await launchApp(worker);
  await screen.findByRole('button', { name: 'Clock in' });
  await openRoute('/settings');
  await press('Remind me to clock out', 'switch');
  await openRoute('/');
  phone.network.setOnline(false);
  await press('Clock in');
  await press('Confirm clock in');
  await waitForReminderCount(phone, 1);
  return phone;
}

describe('reminders', () => {
  it('schedules a reminder an hour before a shift, with no client detail', async () => {
    const { phone, shift } = await launchWithShiftReminder();

    expect(phone.notifications.reminders).toEqual([
      {
        shiftId: shift.id,
        at: '2027-01-11T03:00:00.000Z',
        title: 'Your shift starts at 3:00 pm',
        body: 'Tap to see the details and clock in.',
      },
    ]);
  });

  it('moves the reminder when the lead time changes', async () => {
    const { phone } = await launchWithShiftReminder();

    await press('15 min', 'radio');

    expect(phone.notifications.reminders[0]?.at).toBe('2027-01-11T03:45:00.000Z');
  });

  it('cancels the reminder of a shift that is given to another worker', async () => {
    const { phone, shift, coordinator, createUser } = await launchWithShiftReminder();
    const otherWorker = await createUser();
    await coordinator.api.patch(`/shifts/${shift.id}`, {
      version: shift.version,
      workerId: otherWorker.id,
    });

    await act(async () => phone.network.setOnline(true));

    await waitForReminderCount(phone, 0);
  });

  it('opens the shift when its reminder is pressed', async () => {
    const { phone } = await launchWithShiftReminder();

    await act(async () => phone.notifications.pressReminder(phone.notifications.reminders[0]!));

    expect(await screen.findByRole('heading', { name: 'Shift' })).toBeOnTheScreen();
  });

  it('cancels every reminder on sign-out', async () => {
    const { phone } = await launchWithShiftReminder();

    await press('Sign out');
    await press('Sign out');

    await waitForReminderCount(phone, 0);
  });

  it('schedules a clock-out reminder from a queued clock-in', async () => {
    const phone = await launchWithClockOutReminder();

    expect(phone.notifications.reminders).toMatchObject([
      { at: '2027-01-11T02:15:00.000Z', title: "You're still clocked in" },
    ]);
  });

  it('cancels the clock-out reminder on a queued clock-out', async () => {
    const phone = await launchWithClockOutReminder();

    await press('Clock out');
    await press('Confirm clock out');

    await waitForReminderCount(phone, 0);
  });

  it("offers the phone's settings when notifications are denied", async () => {
    const phone = await launchApp((await createProvider(server)).worker);
    phone.notifications.permission = 'denied';
    await openRoute('/settings');

    await press('Remind me before each shift', 'switch');
    await press('Settings');

    expect(phone.systemCalls).toContain('open settings');
  });
});

it('warns about unsent items before signing out', async () => {
  await launchWithClockOutReminder();
  await openRoute('/settings');

  await press('Sign out');

  expect(await screen.findByText("1 item hasn't been sent")).toBeOnTheScreen();
});

it('keeps the theme after a restart', async () => {
  const phone = await launchApp((await createProvider(server)).worker);
  await openRoute('/settings');
  await press('Light', 'radio');
  await waitFor(async () =>
    expect(await phone.keyValueStorage.getItem('persist:preferences')).toContain('light'),
  );

  await relaunchApp(phone);
  await openRoute('/settings');

  expect(await screen.findByRole('radio', { name: 'Light' })).toBeChecked();
});

it('saves the roster email setting on the server', async () => {
  const { worker } = await createProvider(server);
  await worker.api.patch('/me', { emailRosterChanges: false });
  await launchApp(worker);
  await openRoute('/settings');
  await screen.findByRole('switch', { name: 'Email me roster changes', checked: false });

  await press('Email me roster changes', 'switch');

  await waitFor(async () => expect((await worker.api.get('/me')).emailRosterChanges).toBe(true));
});

it("shows the organization's new time zone as soon as it is saved", async () => {
  await launchApp((await createProvider(server)).coordinator);
  await openRoute('/settings');
  await press(/^Wattle Support Services, /);

  await press(/^Time zone, /);
  await press('Perth', 'radio');
  await press('Save changes');

  expect(await screen.findByText('Perth time')).toBeOnTheScreen();
});

it("keeps another coordinator's change to an untouched organization field", async () => {
  const { coordinator } = await createProvider(server);
  await launchApp(coordinator);
  await openRoute('/manage/organization');
  await typeText('Clock-in radius', '500');
  await coordinator.api.patch('/organization', { onCallPhone: '0491 570 156' });

  await press('Save changes');

  await waitFor(async () =>
    expect((await coordinator.api.get('/me')).organization).toMatchObject({
      clockRadiusM: 500,
      onCallPhone: '0491 570 156',
    }),
  );
});

it('shows a field error for a clock radius of 5 metres', async () => {
  await launchApp((await createProvider(server)).coordinator);
  await openRoute('/manage/organization');

  await typeText('Clock-in radius', '5');
  await press('Save changes');

  expect(
    await screen.findByText('Enter a whole number of metres from 10 to 50,000.'),
  ).toBeOnTheScreen();
});

it('covers the app while the app switcher is open', async () => {
  const phone = await launchApp((await createProvider(server)).worker);

  act(() => phone.appSwitcher.setOpen(true));

  expect(screen.getByRole('img', { name: 'Alongside' })).toBeOnTheScreen();
});

it('leads from an unknown address to the start screen', async () => {
  await launchApp((await createProvider(server)).worker);
  await openRoute('/no-such-page');

  await press('Go to the start');

  expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
});

it('shows the crash screen when a screen throws, and recovers on Try again', async () => {
  const { worker } = await createProvider(server);
  const phone = await launchApp(worker);
  const getPermission = jest.spyOn(phone.notifications, 'getPermission').mockImplementation(() => {
    throw new Error('getPermission failed');
  });
  await openRoute('/settings');
  await screen.findByText('Something went wrong');
  getPermission.mockRestore();

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
});
