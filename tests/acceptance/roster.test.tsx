import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import type { FakeDeviceServices } from '@/dev/fakes';
import { formatDayHeading } from '@/lib/format/dates';
import { openStoredReadCache } from '@/lib/session/stored-values';
import { createProvider } from '../support/provider';
import {
  launchApp,
  launchAppAt,
  openRoute,
  pickValue,
  press,
  relaunchApp,
  server,
  setTime,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

// In Jest every row is 72 points high, and a day with one shift has two rows.
const DAY_HEIGHT = 144;

const OPEN_SHIFT = { workerId: null, ...getMorningTimes('2027-01-12') };

function getMorningTimes(date: string) {
  return { start: `${date}T09:00+11:00`, end: `${date}T13:00+11:00` };
}

/** Names the endpoint, because the Dashboard's response holds the same shift and is stored earlier. */
function waitForStoredShift(
  { keyValueStorage }: FakeDeviceServices,
  endpointName: 'listShifts' | 'getShift',
  shiftId: string,
) {
  return waitFor(async () => {
    const readCache = await openStoredReadCache(keyValueStorage).load();
    const entries = Object.entries(readCache.status === 'loaded' ? readCache.state.entries : {});
    const endpointEntries = entries.filter(([key]) => key.startsWith(`${endpointName}(`));
    expect(JSON.stringify(endpointEntries)).toContain(shiftId);
  });
}

/** Scrolls the list that holds `text` to `offset` points. */
async function scrollList(text: string, offset: number) {
  const [row] = await screen.findAllByText(text);
  await act(async () =>
    fireEvent.scroll(row!, {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 390, height: offset + 844 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    }),
  );
}

describe('My shifts', () => {
  it("totals the week's hours without cancelled shifts", async () => {
    const { worker, coordinator, createShift } = await createProvider(server);
    await createShift();
    await createShift(getMorningTimes('2027-01-14'));
    const { id, version } = await createShift(getMorningTimes('2027-01-15'));
    await coordinator.api.post(`/shifts/${id}/cancel`, { reason: 'Away', version });

    await launchAppAt(worker, ROUTES.roster);

    expect(await screen.findByText('8 h this week')).toBeOnTheScreen();
  });

  it('goes to the week of a date chosen in the picker', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift(getMorningTimes('2025-03-05'));
    await launchAppAt(worker, ROUTES.roster);

    await pickValue('11 – 17 January', '2025-03-05');

    expect(await screen.findByText('Wednesday 5 March 2025')).toBeOnTheScreen();
  });

  it('leads from an empty week to the next shift', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift(getMorningTimes('2027-11-03'));
    await launchAppAt(worker, ROUTES.roster);

    await press('Go to next shift');

    expect(await screen.findByText('Wednesday 3 November')).toBeOnTheScreen();
  });

  it('lists shifts across gaps of a year in both directions', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift(getMorningTimes('2026-01-12'));
    await createShift(getMorningTimes('2028-01-11'));
    await launchAppAt(worker, ROUTES.roster);

    await press('Show list view');

    expect(await screen.findByText('Tuesday 11 January 2028')).toBeOnTheScreen();
    expect(await screen.findByText('Monday 12 January 2026')).toBeOnTheScreen();
  });

  it('follows the cursor when a window has several pages', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift(getMorningTimes('2027-01-12'));
    await createShift(getMorningTimes('2027-01-13'));
    const phone = await launchApp(worker);
    phone.network.setInterceptor((request, send) => {
      if (request.url === '/shifts') request.params.limit = 1;
      return send();
    });

    await openRoute(ROUTES.roster);

    await screen.findByText('8 h this week');
    expect(screen.getByText('Wednesday 13 January')).toBeOnTheScreen();
  });

  it('shows an overnight shift in the week in which it ends', async () => {
    const { worker, createShift } = await createProvider(server, 'Australia/Melbourne');
    await createShift({ start: '2027-03-07T20:00+11:00', end: '2027-03-08T02:00+11:00' });
    await launchAppAt(worker, ROUTES.roster);

    await pickValue('11 – 17 January', '2027-03-08');

    expect(
      await screen.findByRole('button', {
        name: 'Jack W., 8:00 pm to Mon 2 am, Marrickville · 6 h, Overnight',
      }),
    ).toBeOnTheScreen();
  });

  it('lists an overnight shift once when two windows return it', async () => {
    const { worker, createShift } = await createProvider(server, 'Australia/Melbourne');
    // A window starts on 1 February 2027.
    await createShift({ start: '2027-01-31T20:00+11:00', end: '2027-02-01T02:00+11:00' });
    await launchAppAt(worker, ROUTES.roster);

    await press('Show list view');

    expect(await screen.findAllByText('Overnight')).toHaveLength(1);
  });

  it("shows times in the organization's zone when the phone is in another", async () => {
    const { worker, createShift } = await createProvider(server, 'Australia/Perth');
    await createShift({ start: '2027-01-18T01:00Z', end: '2027-01-18T05:00Z' });
    await launchAppAt(worker, ROUTES.roster);

    await press('Next week');

    expect(await screen.findByText('9:00 am')).toBeOnTheScreen();
  });

  it('keeps at most 12 of 18 shifts mounted after scrolling through three years', async () => {
    const { worker, createShift } = await createProvider(server);
    const dates = Array.from({ length: 18 }, (_, index) =>
      new Date(Date.UTC(2027, index * 2, 20)).toISOString().slice(0, 10),
    );
    for (const date of dates) await createShift(getMorningTimes(date));
    await launchAppAt(worker, ROUTES.roster);
    await press('Show list view');

    for (const [index, date] of dates.entries()) {
      await scrollList('Assigned', Math.max(0, index - 3) * DAY_HEIGHT);
      await screen.findByText(formatDayHeading(date, '2027-01-11'));
    }

    expect(screen.getAllByText('Assigned').length).toBeLessThanOrEqual(12);
  });
});

describe('offline', () => {
  it('shows a week that was viewed before the app restarted', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift(getMorningTimes('2027-03-03'));
    const phone = await launchAppAt(worker, ROUTES.roster);
    await press('Go to next shift');
    await screen.findByText('4 h this week');
    await waitForStoredShift(phone, 'listShifts', shift.id);
    phone.network.setOnline(false);

    await relaunchApp(phone);
    await openRoute(ROUTES.roster);
    await pickValue('11 – 17 January', '2027-03-03');

    expect(await screen.findByText('Wednesday 3 March')).toBeOnTheScreen();
  });

  it('shows a shift in the next 14 days that was never viewed', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift(getMorningTimes('2027-01-22'));
    const phone = await launchApp(worker);
    await waitForStoredShift(phone, 'getShift', shift.id);
    phone.network.setOnline(false);

    await openRoute(ROUTES.roster);
    await press('Show list view');

    expect(await screen.findByText('Friday 22 January')).toBeOnTheScreen();
  });

  it('does not call a week that it could not load empty', async () => {
    const { worker } = await createProvider(server);
    const phone = await launchAppAt(worker, ROUTES.roster);
    phone.network.setOnline(false);

    await pickValue('11 – 17 January', '2027-06-01');

    expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  });

  it('shows an unsent clock-in as in progress', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift();
    const phone = await launchApp(worker);
    await waitForStoredShift(phone, 'getShift', shift.id);
    phone.network.setOnline(false);
    await press('Clock in');
    await press('Confirm clock in');

    await openRoute(ROUTES.roster);

    expect(await screen.findByRole('button', { name: /4 h, In progress$/ })).toBeOnTheScreen();
  });
});

describe('Open shifts', () => {
  it('acceptance check 2: a requested shift shows Requested and is in the coordinator queue', async () => {
    const { worker, coordinator, createShift } = await createProvider(server);
    await createShift(OPEN_SHIFT);
    await launchAppAt(worker, ROUTES.roster);

    await press('Open shifts · 1', 'tab');
    await press('Request');
    await typeText('Message (optional)', 'I know his routine');
    await press('Send request');

    expect(await screen.findByText('Requested')).toBeOnTheScreen();
    await cleanupAsync();
    await launchApp(coordinator);
    expect(await screen.findByText('Mia Tran for Jack W.')).toBeOnTheScreen();
    expect(screen.getByText('“I know his routine”')).toBeOnTheScreen();
  });

  it('offers a shift again after its request is withdrawn', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift(OPEN_SHIFT);
    await worker.api.post(`/shifts/${shift.id}/requests`, {});
    await launchAppAt(worker, ROUTES.openShifts);

    await press('Withdraw');
    await press('Withdraw request');

    expect(await screen.findByRole('button', { name: 'Request' })).toBeOnTheScreen();
  });

  it('explains an overlap in place of the Request button', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift(getMorningTimes('2027-01-12'));
    await createShift(OPEN_SHIFT);

    await launchAppAt(worker, ROUTES.openShifts);

    expect(await screen.findByText('Already rostered, 9:00 am – 1:00 pm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request' })).toBeNull();
  });

  it('explains approved leave before the request', async () => {
    const { worker, coordinator, createShift } = await createProvider(server);
    await createShift(OPEN_SHIFT);
    await coordinator.api.post(`/users/${worker.id}/leave`, {
      type: 'annual',
      startDate: '2027-01-12',
      endDate: '2027-01-12',
      partialDay: false,
    });

    await launchAppAt(worker, ROUTES.openShifts);

    expect(await screen.findByText('On leave')).toBeOnTheScreen();
  });

  it('does not offer a shift that has ended', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift(OPEN_SHIFT);
    await setTime('2027-01-12T13:00+11:00');

    await launchAppAt(worker, ROUTES.openShifts);

    expect(await screen.findByText('No open shifts this week')).toBeOnTheScreen();
  });

  it('removes a shift that was filled before the request', async () => {
    const { worker, coordinator, createUser, createShift } = await createProvider(server);
    const { id, version } = await createShift(OPEN_SHIFT);
    await launchAppAt(worker, ROUTES.openShifts);
    await press('Request');
    await coordinator.api.patch(`/shifts/${id}`, { workerId: (await createUser()).id, version });

    await press('Send request');

    expect(await screen.findByText('No open shifts this week')).toBeOnTheScreen();
  });
});

describe('Shift requests', () => {
  it("shows a rejected request with the coordinator's comment", async () => {
    const { worker, coordinator, createShift } = await createProvider(server);
    const shift = await createShift(OPEN_SHIFT);
    const request = await worker.api.post(`/shifts/${shift.id}/requests`, {});
    await coordinator.api.post(`/requests/${request.id}/review`, {
      decision: 'rejected',
      comment: 'Needs hoist training',
    });

    await launchAppAt(worker, ROUTES.requests);

    expect(await screen.findByText('Not approved')).toBeOnTheScreen();
    expect(screen.getByText('Needs hoist training')).toBeOnTheScreen();
  });

  it('withdraws a pending request', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift(OPEN_SHIFT);
    await worker.api.post(`/shifts/${shift.id}/requests`, {});
    await launchAppAt(worker, ROUTES.requests);

    await press('Withdraw');
    await press('Withdraw request');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('Past shifts', () => {
  it('acceptance check 9: a shift from 60 days ago appears on scrolling back, and opens', async () => {
    const { worker, createShift, createClient, clockShift } = await createProvider(server);
    const oldShift = await createShift({
      clientId: (await createClient({ preferredName: 'Priya S.' })).id,
      ...getMorningTimes('2026-11-12'),
    });
    await clockShift(oldShift, 'in');
    await clockShift(oldShift, 'out');
    // These fill more than the first page.
    for (let dayOffset = 1; dayOffset <= 55; dayOffset += 1) {
      const date = new Date(Date.UTC(2026, 10, 12 + dayOffset)).toISOString().slice(0, 10);
      await createShift(getMorningTimes(date));
    }
    await launchAppAt(worker, ROUTES.pastShifts);

    await scrollList('No clock-in', 44 * DAY_HEIGHT);
    await screen.findByText('Tuesday 17 November 2026');
    await scrollList('No clock-in', 50 * DAY_HEIGHT);
    await press(/^Priya S\., 9:00 am/);

    expect(await screen.findByText('Thu 12 Nov 2026, 9:00 am – 1:00 pm')).toBeOnTheScreen();
  });

  it('searches by client', async () => {
    const { worker, createShift, createClient } = await createProvider(server);
    const priya = await createClient({ preferredName: 'Priya S.' });
    await createShift({ clientId: priya.id, ...getMorningTimes('2024-02-01') });
    await createShift(getMorningTimes('2027-01-04'));
    await launchAppAt(worker, ROUTES.pastShifts);
    await screen.findByText('Jack W.');

    await typeText('Search by client', 'priya');

    await waitUntilAbsent('Jack W.');
    expect(await screen.findByText('Priya S.')).toBeOnTheScreen();
  });

  it('filters by date', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift(getMorningTimes('2027-01-04'));
    await createShift(getMorningTimes('2027-01-05'));
    await launchAppAt(worker, ROUTES.pastShifts);
    await screen.findByText('Tuesday 5 January');

    await press('Filter by date');
    await pickValue('To', '2027-01-04');
    await press('Show shifts');

    await waitUntilAbsent('Tuesday 5 January');
    expect(await screen.findByText('Monday 4 January')).toBeOnTheScreen();
  });

  it('refuses a date filter that ends before it starts', async () => {
    const { worker } = await createProvider(server);
    await launchAppAt(worker, ROUTES.pastShifts);

    await press('Filter by date');
    await pickValue('From', '2027-01-05');
    await pickValue('To', '2027-01-04');
    await press('Show shifts');

    expect(await screen.findByText("The last date can't be before the first.")).toBeOnTheScreen();
  });

  it('labels a shift without a clock-out', async () => {
    const { worker, createShift, clockShift } = await createProvider(server);
    await clockShift(await createShift(getMorningTimes('2027-01-04')), 'in');

    await launchAppAt(worker, ROUTES.pastShifts);

    expect(await screen.findByRole('button', { name: /4 h, No clock-out$/ })).toBeOnTheScreen();
  });
});
