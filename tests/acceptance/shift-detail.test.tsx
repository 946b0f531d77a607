import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ROUTES } from '@/constants/routes';
import { createProvider } from '../support/provider';
import { launchAppAt, press, server, setTime, typeText } from '../support/render-app';

const TOMORROW = { start: '2027-01-12T09:00+11:00', end: '2027-01-12T13:00+11:00' };
const LAST_WEEK = { start: '2027-01-04T09:00+11:00', end: '2027-01-04T13:00+11:00' };

describe('an open shift', () => {
  it('shows only the suburb of a client who is not assigned to the worker', async () => {
    const { worker, createShift, createClient } = await createProvider(server);
    const client = await createClient({ preferredName: 'Priya S.' });
    const shift = await createShift({ workerId: null, clientId: client.id });

    await launchAppAt(worker, ROUTES.shift(shift.id));

    expect(await screen.findByText('Shift in Marrickville')).toBeOnTheScreen();
    expect(screen.queryByText(/Priya|Banksia/)).toBeNull();
  });

  it('can be withdrawn once it is requested', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift({ workerId: null });
    await launchAppAt(worker, ROUTES.shift(shift.id));

    await press('Request');
    await press('Send request');

    expect(await screen.findByRole('button', { name: 'Withdraw my request' })).toBeOnTheScreen();
  });

  it('disables Request when it overlaps an assigned shift', async () => {
    const { worker, createShift } = await createProvider(server);
    await createShift();
    const shift = await createShift({ workerId: null });

    await launchAppAt(worker, ROUTES.shift(shift.id));

    expect(
      await screen.findByRole('button', { name: "You're not free for this shift" }),
    ).toBeDisabled();
  });
});

describe('an assigned shift', () => {
  it('shows its client, times, address, tasks, notes and status', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift({
      ...TOMORROW,
      tasks: ['Shopping'],
      notes: 'Use the side gate.',
    });

    await launchAppAt(worker, ROUTES.shift(shift.id));

    await screen.findByText('Use the side gate.');
    for (const text of [
      'Jack W.',
      'Tomorrow, 9:00 am – 1:00 pm',
      '14 Banksia St, Marrickville',
      'Shopping',
      'Assigned',
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('reopens when the worker cannot make it', async () => {
    const { worker, coordinator, createShift } = await createProvider(server);
    const shift = await createShift(TOMORROW);
    await launchAppAt(worker, ROUTES.shift(shift.id));

    await press("I can't make it");
    await typeText('Reason', 'Flu');
    await press('Give up this shift');

    await waitFor(async () =>
      expect(await coordinator.api.get(`/shifts/${shift.id}`)).toMatchObject({ status: 'open' }),
    );
  });

  it('is not given up without a reason', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift(TOMORROW);
    await launchAppAt(worker, ROUTES.shift(shift.id));

    await press("I can't make it");
    await press('Give up this shift');

    expect(await screen.findByText("Say why you can't make it.")).toBeOnTheScreen();
  });

  it('offers Add note and Incident once clock-in opens', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift();

    await launchAppAt(worker, ROUTES.shift(shift.id));

    expect(await screen.findByRole('button', { name: 'Add note' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Incident' })).toBeOnTheScreen();
  });

  it('offers no note before clock-in opens', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift(TOMORROW);

    await launchAppAt(worker, ROUTES.shift(shift.id));

    await screen.findByText("I can't make it");
    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  it('shows its sleepover period', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift({
      start: '2027-01-12T18:00+11:00',
      end: '2027-01-13T08:00+11:00',
      sleepoverStart: '2027-01-12T22:00+11:00',
      sleepoverEnd: '2027-01-13T06:00+11:00',
    });

    await launchAppAt(worker, ROUTES.shift(shift.id));

    expect(await screen.findByText('10:00 pm – Wed 6:00 am')).toBeOnTheScreen();
  });
});

describe('a shift in progress', () => {
  async function openClockedInShift() {
    const provider = await createProvider(server);
    const shift = await provider.createShift({ tasks: ['Breakfast', 'Hydrotherapy'] });
    await provider.clockShift(shift, 'in', '2027-01-11T08:50+11:00');
    await launchAppAt(provider.worker, ROUTES.shift(shift.id));
  }

  it('counts ticked tasks', async () => {
    await openClockedInShift();

    await press('Breakfast', 'checkbox');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('carries a ticked task into the report', async () => {
    await openClockedInShift();
    await press('Breakfast', 'checkbox');

    await press('Report');

    await screen.findByLabelText('Summary');
    expect(screen.getByRole('checkbox', { name: 'Breakfast' })).toBeChecked();
  });

  it("keeps the report's other input when a task is ticked", async () => {
    await openClockedInShift();
    await press('Report');
    await typeText('Summary', 'A settled morning');
    await press('Back');

    await press('Breakfast', 'checkbox');
    await press('Report');

    expect(await screen.findByDisplayValue('A settled morning')).toBeOnTheScreen();
  });
});

describe('a cancelled shift', () => {
  it('says who cancelled it, when and why', async () => {
    const { worker, coordinator, createShift } = await createProvider(server);
    const { id, version } = await createShift();
    await coordinator.api.post(`/shifts/${id}/cancel`, { reason: 'In hospital', version });

    await launchAppAt(worker, ROUTES.shift(id));

    expect(await screen.findByText('Cancelled by Grace Nguyen')).toBeOnTheScreen();
    expect(screen.getByText('Today, 8:50 am “In hospital”')).toBeOnTheScreen();
  });

  it('still offers Clock out after a clock-in', async () => {
    const { worker, coordinator, createShift, clockShift } = await createProvider(server);
    const shift = await createShift();
    await clockShift(shift, 'in', '2027-01-11T08:50+11:00');
    const { version } = await coordinator.api.get(`/shifts/${shift.id}`);
    await coordinator.api.post(`/shifts/${shift.id}/cancel`, { reason: 'In hospital', version });

    await launchAppAt(worker, ROUTES.shift(shift.id));

    await screen.findByText('Cancelled by Grace Nguyen');
    expect(screen.getByRole('button', { name: 'Clock out' })).toBeEnabled();
  });
});

describe('a past shift', () => {
  async function createWorkedShift() {
    const provider = await createProvider(server);
    const shift = await provider.createShift(LAST_WEEK);
    await provider.clockShift(shift, 'in');
    await provider.clockShift(shift, 'out');
    return { ...provider, shift };
  }

  it('asks the coordinator for a missing clock event', async () => {
    const { worker, coordinator, createShift } = await createProvider(server);
    const shift = await createShift(LAST_WEEK);
    await launchAppAt(worker, ROUTES.pastShift(shift.id));

    await press('Ask my coordinator');
    await press('Send to my coordinator');

    await screen.findByText("You've asked your coordinator to record it.");
    expect((await coordinator.api.get('/alerts')).items).toMatchObject([
      { title: 'A worker needs a clock-in recorded' },
    ]);
  });

  it('is read-only apart from a report that is due', async () => {
    const { worker, shift } = await createWorkedShift();

    await launchAppAt(worker, ROUTES.pastShift(shift.id));

    expect(await screen.findByRole('button', { name: 'Write report' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  it('shows its note, report and timesheet', async () => {
    const { worker, shift } = await createWorkedShift();
    const shiftId = shift.id;
    await worker.api.post('/notes', { shiftId, clientTempId: randomUUID(), body: 'Made toast' });
    await worker.api.post('/reports', {
      shiftId,
      clientTempId: randomUUID(),
      status: 'submitted',
      mood: 4,
      medicationGiven: false,
      summary: 'A settled morning',
    });
    await worker.api.post('/timesheets', { shiftId, status: 'submitted', ...LAST_WEEK });

    await launchAppAt(worker, ROUTES.pastShift(shiftId));

    expect(await screen.findByText('Made toast')).toBeOnTheScreen();
    expect(screen.getByText('A settled morning')).toBeOnTheScreen();
    expect(screen.getByText('4 hours')).toBeOnTheScreen();
  });

  it("hides a former client's details 30 days after the assignment ends", async () => {
    const { worker, coordinator, client, shift } = await createWorkedShift();
    await coordinator.api.post('/assignments/end', { workerId: worker.id, clientId: client.id });
    // A session expires after 30 days without use.
    await setTime('2027-01-30T09:00+11:00');
    await worker.api.get('/alerts');
    await setTime('2027-02-12T09:00+11:00');

    await launchAppAt(worker, ROUTES.pastShift(shift.id));

    expect(await screen.findByText('You no longer support this client')).toBeOnTheScreen();
    expect(screen.queryByText(/Banksia/)).toBeNull();
  });
});

describe('notes', () => {
  it('are listed in the order in which they were written', async () => {
    await setTime('2027-01-11T12:00+11:00');
    const { worker, createShift } = await createProvider(server);
    const { id: shiftId } = await createShift();
    const saveNote = (body: string, deviceAt: string) =>
      worker.api.post('/notes', { shiftId, body, deviceAt, clientTempId: randomUUID() });
    await saveNote('Ate lunch.', '2027-01-11T11:30+11:00');
    await saveNote('Ate breakfast.', '2027-01-11T09:30+11:00');

    await launchAppAt(worker, ROUTES.shift(shiftId));

    const [firstNote] = await screen.findAllByText(/^Ate /);
    expect(firstNote).toHaveTextContent('Ate breakfast.');
  });

  it('are refused at 2,001 characters', async () => {
    const { worker, createShift } = await createProvider(server);
    await launchAppAt(worker, ROUTES.note((await createShift()).id));

    await typeText('What happened?', 'a'.repeat(2001));
    await press('Save note');

    expect(await screen.findByText(/2,000 characters/)).toBeOnTheScreen();
  });
});
