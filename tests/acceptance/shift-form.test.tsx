import { screen, waitFor } from '@testing-library/react-native';
import type { Shift } from '@/api/generated';
import { ROUTES } from '@/constants/routes';
import { createProvider, type Account } from '../support/provider';
import {
  launchApp,
  openRoute,
  pickValue,
  press,
  server,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

async function listShifts(coordinator: Account): Promise<Shift[]> {
  const range = 'from=2027-01-10T00:00:00Z&to=2027-02-10T00:00:00Z';
  return (await coordinator.api.get(`/shifts?${range}`)).items;
}

/** Opens a new shift for Jack W. and Mia Tran, today from 9:00 am to 1:00 pm. */
async function openNewShift() {
  const provider = await createProvider(server);
  const phone = await launchApp(provider.coordinator);
  await openRoute(
    `${ROUTES.newShift}?clientId=${provider.client.id}&workerId=${provider.worker.id}`,
  );
  return { ...provider, phone };
}

/** Mia works with Jack on four Tuesdays. Opens the edit screen of the second. */
async function openSeriesEdit() {
  const { coordinator, client, worker } = await createProvider(server);
  await coordinator.api.post('/shift-series', {
    clientId: client.id,
    workerId: worker.id,
    startDate: '2027-01-12',
    endDate: '2027-02-02',
    startTime: '09:00',
    endTime: '13:00',
    weekdays: [2],
    intervalWeeks: 1,
  });
  const shifts = await listShifts(coordinator);
  await launchApp(coordinator);
  await openRoute(ROUTES.editShift(shifts[1]!.id));
  return { coordinator, shifts };
}

describe('a new shift', () => {
  it('is open when no worker is chosen', async () => {
    const { coordinator } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(`${ROUTES.newShift}?date=2027-01-14`);

    await press(/^Client, /);
    await press(/^Jack W\./);
    await press('Add a task');
    await typeText('Task 1', 'Cook lunch');
    await press('Create shift');

    await screen.findByText('Shift created');
    expect(await listShifts(coordinator)).toMatchObject([
      { status: 'open', start: '2027-01-13T22:00:00.000Z', tasks: ['Cook lunch'] },
    ]);
  });

  it('warns that its times have already ended', async () => {
    await openNewShift();

    await pickValue('Date', '2027-01-10');

    expect(await screen.findByText('This shift has already ended')).toBeOnTheScreen();
  });

  it('needs a client', async () => {
    const { coordinator } = await createProvider(server);
    await launchApp(coordinator);
    await openRoute(ROUTES.newShift);

    await press('Create shift');

    expect(await screen.findByText('Choose a client.')).toBeOnTheScreen();
  });

  it('stores an overnight shift with its sleepover', async () => {
    const { coordinator } = await openNewShift();

    await pickValue('Start', '18:00');
    await pickValue('End', '08:00');
    await press('Sleepover', 'switch');
    await press('Create shift');

    await screen.findByText('Shift created');
    expect(await listShifts(coordinator)).toMatchObject([
      {
        end: '2027-01-11T21:00:00.000Z',
        sleepoverStart: '2027-01-11T11:00:00.000Z',
        sleepoverEnd: '2027-01-11T19:00:00.000Z',
      },
    ]);
  });

  it('shows the duration of a 48-hour shift', async () => {
    await openNewShift();

    await pickValue('End', '09:00');
    await press('Longer than 24 hours', 'switch');

    expect(await screen.findByText('48 h · Ends Wed 13 Jan')).toBeOnTheScreen();
  });

  it('refuses a start that daylight saving skips', async () => {
    await openNewShift();

    await pickValue('Date', '2027-10-03');
    await pickValue('Start', '02:30');
    await press('Create shift');

    expect(await screen.findByText(/^There's no 2:30 am on Sun 3 Oct/)).toBeOnTheScreen();
  });

  it('clears the error on a time when another date resolves it', async () => {
    await openNewShift();
    await pickValue('Date', '2027-10-03');
    await pickValue('Start', '02:30');
    await press('Create shift');
    await screen.findByText(/^There's no 2:30 am/);

    await pickValue('Date', '2027-10-04');

    await waitUntilAbsent(/^There's no 2:30 am/);
  });

  it('shows an overlap before saving', async () => {
    const { createShift } = await openNewShift();
    await createShift({ start: '2027-01-11T14:00+11:00', end: '2027-01-11T17:00+11:00' });

    await pickValue('End', '15:00');

    expect(await screen.findByText('With Jack W., 2:00 pm – 5:00 pm')).toBeOnTheScreen();
  });

  it('says that a new worker gains access to the client', async () => {
    const { createUser } = await openNewShift();
    await createUser({ name: 'Arjun Kapoor' });

    await press(/^Worker, /);
    await press('Arjun Kapoor');

    expect(await screen.findByText('Arjun gets access to Jack W.')).toBeOnTheScreen();
  });

  it('keeps its input when the phone is offline', async () => {
    const { phone } = await openNewShift();
    await typeText('Notes for the worker', 'Use the side gate');
    phone.network.setOnline(false);

    await press('Create shift');

    await screen.findByText("You're offline");
    expect(screen.getByDisplayValue('Use the side gate')).toBeOnTheScreen();
  });
});

describe('a repeating shift', () => {
  it('takes one form for Monday, Wednesday and Friday over six months', async () => {
    await openNewShift();

    await press('Repeat', 'switch');
    await press('Wed', 'checkbox');
    await press('Fri', 'checkbox');
    await pickValue('Until', '2027-07-11');
    await press('Create shift');

    expect(await screen.findByText('78 shifts created')).toBeOnTheScreen();
  });

  it('names the occurrences that will be left open', async () => {
    const { createShift } = await openNewShift();
    await createShift({ start: '2027-01-18T10:00+11:00', end: '2027-01-18T12:00+11:00' });

    await press('Repeat', 'switch');

    expect(
      await screen.findByText('With Jack W., 10:00 am – 12:00 pm: Mon 18 Jan'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['This shift', ['02:00', '03:00', '02:00', '02:00']],
    ['This and later', ['02:00', '03:00', '03:00', '03:00']],
  ])('applies an edit to "%s"', async (scope, expectedUtcEndTimes) => {
    const { coordinator } = await openSeriesEdit();

    await press(new RegExp(`^${scope}, `));
    await pickValue('End', '14:00');
    await press('Save changes');

    await screen.findByText(/saved$/);
    const shifts = await listShifts(coordinator);
    expect(shifts.map(({ end }) => end.slice(11, 16))).toEqual(expectedUtcEndTimes);
  });

  it('says which separately edited shift is kept', async () => {
    const { coordinator, shifts } = await openSeriesEdit();
    const { id, version } = shifts[3]!;
    await coordinator.api.patch(`/shifts/${id}`, { version, notes: 'Dentist at 11' });

    await press(/^This and later, /);

    expect(
      await screen.findByText('Already started or edited separately: Tue 2 Feb'),
    ).toBeOnTheScreen();
  });
});

describe('an edit that conflicts', () => {
  async function saveConflictingEdit() {
    const { coordinator, createShift } = await createProvider(server);
    const { id, version } = await createShift();
    await launchApp(coordinator);
    await openRoute(ROUTES.editShift(id));
    await typeText('Notes for the worker', 'Use the side gate');
    await coordinator.api.patch(`/shifts/${id}`, { version, end: '2027-01-11T15:00+11:00' });
    await press('Save changes');
    await screen.findByText('This shift changed while you were editing');
    return coordinator;
  }

  it('shows what changed', async () => {
    await saveConflictingEdit();

    expect(
      screen.getByText(/Time: now 9:00 am – 3:00 pm \(was 9:00 am – 1:00 pm\)/),
    ).toBeOnTheScreen();
  });

  it("keeps both coordinators' changes when saved again", async () => {
    const coordinator = await saveConflictingEdit();

    await press('Save changes');

    await waitFor(async () =>
      expect(await listShifts(coordinator)).toMatchObject([
        { end: '2027-01-11T04:00:00.000Z', notes: 'Use the side gate' },
      ]),
    );
  });
});
