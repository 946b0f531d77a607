import { act, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import type { FakeDeviceServices } from '@/dev/fakes';
import { createProvider, type Account } from '../support/provider';
import {
  launchApp,
  launchAppAt,
  openRoute,
  press,
  relaunchApp,
  server,
  setTime,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

const SHIFT_ALERT = /^You have a new shift/;
const TOMORROW = { start: '2027-01-12T09:00+11:00', end: '2027-01-12T13:00+11:00' };

/** Disconnects the phone once it has stored the Dashboard and the offline snapshot. */
async function goOffline(phone: FakeDeviceServices) {
  await waitFor(async () => {
    const readCache = await phone.keyValueStorage.getItem('persist:readCache');
    expect(readCache).toContain('getDashboard');
    expect(readCache).toContain('getShift(');
  });
  phone.network.setOnline(false);
}

/** Mia's Dashboard with one shift and its alert. Tomorrow's is too far off for the reminder job to add another. */
async function launchWithShift(shiftValues: object = TOMORROW) {
  const provider = await createProvider(server);
  await provider.createShift(shiftValues);
  return { ...provider, phone: await launchApp(provider.worker) };
}

function waitForUnreadCount(account: Account, expectedCount: number) {
  return waitFor(async () =>
    expect((await account.api.get('/dashboard')).unreadAlertCount).toBe(expectedCount),
  );
}

describe('alerts', () => {
  async function createTwoAlerts() {
    const { worker, coordinator } = await createProvider(server);
    await coordinator.api.post('/broadcasts', { title: 'Older news', body: 'Read me.' });
    await setTime('2027-01-11T08:55+11:00');
    await coordinator.api.post('/broadcasts', { title: 'Newer news', body: 'Read me.' });
    return worker;
  }

  it('lists unread alerts newest first', async () => {
    await launchApp(await createTwoAlerts());

    const [firstAlert] = await screen.findAllByText(/er news$/);

    expect(firstAlert).toHaveTextContent('Newer news');
  });

  it('opens the linked shift', async () => {
    await launchWithShift();

    await press(SHIFT_ALERT);

    expect(await screen.findByRole('button', { name: "I can't make it" })).toBeOnTheScreen();
  });

  it('marks a pressed alert read', async () => {
    const { worker } = await launchWithShift();

    await press(SHIFT_ALERT);

    await waitForUnreadCount(worker, 0);
  });

  it('marks every alert read', async () => {
    const worker = await createTwoAlerts();
    await launchAppAt(worker, ROUTES.alerts);

    await press('Mark all read');

    await waitForUnreadCount(worker, 0);
  });

  it('says that a linked shift is no longer available', async () => {
    const { worker, coordinator, createShift, createUser } = await createProvider(server);
    const { id, version } = await createShift();
    await coordinator.api.patch(`/shifts/${id}`, { version, workerId: (await createUser()).id });
    await launchApp(worker);

    await press(SHIFT_ALERT);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('counts', () => {
  it('counts pending requests and opens them', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift({ workerId: null });
    await worker.api.post(`/shifts/${shift.id}/requests`, {});
    await launchApp(worker);

    await press('Requests, 1');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
  });

  it('counts pending leave and opens it', async () => {
    const { worker } = await createProvider(server);
    await worker.api.post('/leave', {
      type: 'annual',
      startDate: '2027-02-01',
      endDate: '2027-02-05',
    });
    await launchApp(worker);

    await press('Leave, 1');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('clears a pressed alert from the Dashboard', async () => {
    await goOffline((await launchWithShift()).phone);

    await press(SHIFT_ALERT);
    await press('Back');

    expect(await screen.findByText('No new alerts')).toBeOnTheScreen();
  });

  it('reports a pressed alert as read on reconnection', async () => {
    const { worker, phone } = await launchWithShift();
    await goOffline(phone);
    await press(SHIFT_ALERT);
    await screen.findByText("You're offline");

    await act(async () => phone.network.setOnline(true));

    await waitForUnreadCount(worker, 0);
  });

  it('keeps the unread count after a restart', async () => {
    const { phone } = await launchWithShift();
    await goOffline(phone);

    await relaunchApp(phone);

    expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
  });

  it('marks a clock-in as waiting to sync', async () => {
    await goOffline((await launchWithShift({ start: '2027-01-11T09:00+11:00' })).phone);

    await press('Clock in');
    await press('Confirm clock in');

    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  });

  it('offers clock-in on the sixth shift since the last connection', async () => {
    const { worker, createShift } = await createProvider(server);
    for (const day of [11, 12, 13, 14, 15, 16])
      await createShift({ start: `2027-01-${day}T09:00+11:00`, end: `2027-01-${day}T13:00+11:00` });
    const phone = await launchApp(worker);
    await goOffline(phone);
    await setTime('2027-01-16T08:50+11:00');

    await relaunchApp(phone);

    expect(await screen.findByRole('button', { name: 'Clock in' })).toBeEnabled();
  });
});

describe('a shift that is finished offline', () => {
  /** Leaves the app on the shift's report form. */
  async function clockOutOffline() {
    await setTime('2027-01-11T13:05+11:00');
    const { worker, createShift, clockShift } = await createProvider(server);
    await clockShift(await createShift(), 'in');
    await goOffline(await launchApp(worker));
    await press('Clock out');
    await press('Confirm clock out');
    await screen.findByText('Submit report');
  }

  it('is counted under Drafts', async () => {
    await clockOutOffline();

    await press('Back');

    expect(await screen.findByRole('button', { name: 'Drafts, 1' })).toBeOnTheScreen();
  });

  it('is listed with the timesheets to do', async () => {
    await clockOutOffline();

    await openRoute(ROUTES.timesheets);

    expect(await screen.findByRole('button', { name: /^Jack W.*Report due$/ })).toBeOnTheScreen();
  });

  it('is waiting to sync in Past shifts once its report is submitted', async () => {
    await clockOutOffline();
    await press('4, Good', 'radio');
    await press('No', 'radio');
    await typeText('Summary', 'A settled morning.');
    await press('Submit report');
    await waitUntilAbsent('Submit report');

    await openRoute(ROUTES.pastShifts);

    expect(
      await screen.findByRole('button', { name: /^Jack W.*Waiting to sync$/ }),
    ).toBeOnTheScreen();
  });
});
