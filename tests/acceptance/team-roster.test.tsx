import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { createProvider, type Account } from '../support/provider';
import {
  launchAppAt,
  pickValue,
  press,
  server,
  setTime,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

const THURSDAY = { start: '2027-01-14T09:00+11:00', end: '2027-01-14T13:00+11:00' };

function waitForShift(coordinator: Account, id: string, expected: object) {
  return waitFor(async () =>
    expect(await coordinator.api.get(`/shifts/${id}`)).toMatchObject(expected),
  );
}

describe('the team roster', () => {
  it('shows the rest of the week in the week view', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await createShift(THURSDAY);
    await launchAppAt(coordinator, ROUTES.teamRoster);
    await screen.findByText('No shifts on this day');

    await press('Week', 'tab');

    expect(await screen.findByText('Mia Tran · 4 h')).toBeOnTheScreen();
  });

  it.each([
    { time: '09:05', badge: 'Assigned' },
    { time: '09:10', badge: 'No clock-in' },
  ])('labels a 9:00 am shift with no clock-in $badge at $time', async ({ time, badge }) => {
    const { coordinator, createShift } = await createProvider(server);
    await createShift();
    await setTime(`2027-01-11T${time}+11:00`);

    await launchAppAt(coordinator, ROUTES.teamRoster);

    expect(await screen.findByText(badge)).toBeOnTheScreen();
  });

  it('leads from an empty day to a shift a year away', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await createShift({ start: '2028-02-01T09:00+11:00', end: '2028-02-01T13:00+11:00' });
    await launchAppAt(coordinator, ROUTES.teamRoster);

    await press('Next shift: Tue 1 Feb 2028');

    expect(await screen.findByText('Mia Tran · 4 h')).toBeOnTheScreen();
  });

  it.each([
    { filter: 'worker', choice: 'Mia Tran', shown: 'Jack W.', hidden: 'Priya S.' },
    { filter: 'client', choice: /^Priya S\., Marr/, shown: 'Priya S.', hidden: 'Jack W.' },
    { filter: 'status', choice: 'Unfilled', shown: 'Priya S.', hidden: 'Jack W.' },
  ])('filters by $filter', async ({ filter, choice, shown, hidden }) => {
    const { coordinator, createShift, createClient } = await createProvider(server);
    await createShift();
    await createShift({ clientId: (await createClient()).id, workerId: null });
    await launchAppAt(coordinator, ROUTES.teamRoster);
    await screen.findByText(hidden);

    await press(`Filter by ${filter}`);
    await press(choice);

    expect(
      await screen.findByRole('button', { name: new RegExp(`^${shown}, 9:00`) }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(hidden)).toBeNull();
  });
});

describe("a coordinator's shift screen", () => {
  it('unassigns the worker', async () => {
    const { coordinator, createShift } = await createProvider(server);
    const { id } = await createShift(THURSDAY);
    await launchAppAt(coordinator, ROUTES.manageShift(id));

    await press('Unassign');
    await press('Unassign and open shift');

    await waitForShift(coordinator, id, { status: 'open', workerId: null });
  });

  it('calls the worker', async () => {
    const { coordinator, createUser, createShift } = await createProvider(server);
    const shift = await createShift({ workerId: (await createUser({ phone: '0491 570 156' })).id });
    const phone = await launchAppAt(coordinator, ROUTES.manageShift(shift.id));

    await press('Call Arjun, 0491 570 156');

    expect(phone.systemCalls).toContain('call 0491 570 156');
  });

  it('needs a reason to cancel', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await launchAppAt(coordinator, ROUTES.manageShift((await createShift()).id));

    await press('Cancel shift');
    await press('Cancel this shift');

    expect(await screen.findByText('Say why the shift is cancelled.')).toBeOnTheScreen();
  });

  it('shows a cancellation and its reason in the history', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await launchAppAt(coordinator, ROUTES.manageShift((await createShift()).id));

    await press('Cancel shift');
    await typeText('Why is it cancelled?', 'Family holiday');
    await press('Cancel this shift');

    expect(await screen.findByText(/“Family holiday”/)).toBeOnTheScreen();
  });

  it('cancels this and later shifts of a series', async () => {
    const { coordinator, client } = await createProvider(server);
    await coordinator.api.post('/shift-series', {
      clientId: client.id,
      startDate: '2027-01-12',
      endDate: '2027-01-26',
      startTime: '09:00',
      endTime: '13:00',
      weekdays: [2],
      intervalWeeks: 1,
    });
    const { items } = await coordinator.api.get(
      '/shifts?from=2027-01-18T00:00:00Z&to=2027-01-20T00:00:00Z',
    );
    await launchAppAt(coordinator, ROUTES.manageShift(items[0].id));

    await press('Cancel shift');
    await press('This and later', 'radio');
    await screen.findByText('Tue 19 Jan, Tue 26 Jan');
    await press('Client cancelled');
    await press('Cancel this and later shifts');

    expect(await screen.findByText('2 shifts cancelled')).toBeOnTheScreen();
  });

  it('starts a duplicate with the tasks of the original', async () => {
    const { coordinator, createShift } = await createProvider(server);
    const { id } = await createShift({ tasks: ['Hydrotherapy'] });
    await launchAppAt(coordinator, ROUTES.manageShift(id));

    await press('Duplicate');

    expect(await screen.findByDisplayValue('Hydrotherapy')).toBeOnTheScreen();
  });

  it('gives the shift to a worker who requested it', async () => {
    const { coordinator, worker, createShift } = await createProvider(server);
    const { id } = await createShift({ ...THURSDAY, workerId: null });
    await worker.api.post(`/shifts/${id}/requests`, { message: 'I know the routine' });
    await launchAppAt(coordinator, ROUTES.manageShift(id));

    await press(/^Mia Tran, “I know the routine”/);
    await press('Assign shift');

    await waitForShift(coordinator, id, { status: 'assigned', workerName: 'Mia Tran' });
  });

  it('records a missing clock-out', async () => {
    await setTime('2027-01-11T15:00+11:00');
    const { coordinator, createShift, clockShift } = await createProvider(server);
    const shift = await createShift();
    await clockShift(shift, 'in');
    await launchAppAt(coordinator, ROUTES.manageShift(shift.id));

    await press('Record clock-out');
    await pickValue('Time', '13:10');
    await press('Phone was flat');
    await press('Save clock-out');

    await waitForShift(coordinator, shift.id, { clockOutAt: '2027-01-11T02:10:00.000Z' });
  });

  it('refuses a manual clock event in the future', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await launchAppAt(coordinator, ROUTES.manageShift((await createShift()).id));

    await press('Record clock-in');
    await pickValue('Time', '09:30');
    await press('Save clock-in');

    expect(await screen.findByText("This time can't be in the future.")).toBeOnTheScreen();
  });

  it("shows a manual clock-in beside the worker's own", async () => {
    await setTime('2027-01-11T10:00+11:00');
    const { coordinator, createShift, clockShift } = await createProvider(server);
    const shift = await createShift();
    const manualEvent = { kind: 'in', deviceAt: shift.start, reason: 'No signal' };
    await coordinator.api.post(`/shifts/${shift.id}/manual-clock`, manualEvent);
    await clockShift(shift, 'in', '2027-01-11T09:07+11:00');

    await launchAppAt(coordinator, ROUTES.manageShift(shift.id));

    expect(await screen.findByText('Today · Entered by a coordinator')).toBeOnTheScreen();
    expect(screen.getByText("Today · From the worker's phone")).toBeOnTheScreen();
  });
});

describe('Find a worker', () => {
  /** Priya's shift is open. Mia is with Jack at that time, and Arjun is free. */
  async function openFindWorker() {
    const { coordinator, createShift, createClient, createUser } = await createProvider(server);
    const freeWorker = await createUser({ name: 'Arjun Kapoor' });
    await createShift(THURSDAY);
    const clientId = (await createClient()).id;
    const shift = await createShift({ ...THURSDAY, clientId, workerId: null });
    await launchAppAt(coordinator, ROUTES.findWorker(shift.id));
    await screen.findByText('Best matches');
    return { coordinator, freeWorker, shift, createUser };
  }

  it('says why a worker is not free, and offers no Assign', async () => {
    await openFindWorker();

    expect(screen.getByText('With Jack W., 9:00 am – 1:00 pm')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Assign Mia Tran' })).toBeNull();
  });

  it('names new client access before assigning', async () => {
    await openFindWorker();

    await press('Assign Arjun Kapoor');

    expect(await screen.findByText('Arjun gets access to Priya S.')).toBeOnTheScreen();
  });

  it('searches by name', async () => {
    await openFindWorker();

    await press('Search by name');
    await typeText('Search workers', 'mia');

    await waitUntilAbsent('Arjun Kapoor');
    expect(await screen.findByText('Mia Tran')).toBeOnTheScreen();
  });

  it('alerts the available workers', async () => {
    const { freeWorker } = await openFindWorker();

    await press('Alert available workers');
    await press('Send alert');

    await screen.findByText('1 worker alerted');
    expect((await freeWorker.api.get('/alerts')).items).toMatchObject([
      { kind: 'shift_available' },
    ]);
  });

  it('says who has the shift when it was filled meanwhile', async () => {
    const { coordinator, shift, createUser } = await openFindWorker();
    await press('Assign Arjun Kapoor');
    const workerId = (await createUser({ name: 'Lucy Chen' })).id;
    await coordinator.api.patch(`/shifts/${shift.id}`, { version: shift.version, workerId });

    await press('Assign shift');

    expect(await screen.findByText(/^It has been given to Lucy Chen/)).toBeOnTheScreen();
  });
});
