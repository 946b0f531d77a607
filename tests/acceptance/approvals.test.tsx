import { randomUUID } from 'node:crypto';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { createProvider, type Account } from '../support/provider';
import {
  launchApp,
  launchAppAt,
  openRoute,
  press,
  server,
  setTime,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

type Provider = Awaited<ReturnType<typeof createProvider>>;

function openQueue(coordinator: Account, queue: Parameters<typeof ROUTES.approvals>[0]) {
  return launchAppAt(coordinator, ROUTES.approvals(queue));
}

describe('requests', () => {
  async function createRequestedShift() {
    const provider = await createProvider(server);
    const shift = await provider.createShift({ workerId: null });
    const request = await provider.worker.api.post(`/shifts/${shift.id}/requests`, {
      message: 'I know his routine.',
    });
    return { ...provider, shift, request };
  }

  it('acceptance check 3: an approved request moves the shift to My shifts and alerts the worker', async () => {
    const { coordinator, worker } = await createRequestedShift();
    await launchApp(coordinator);

    await press('Approve');
    await screen.findByText('No requests waiting');
    await cleanupAsync();
    await launchApp(worker);

    expect(await screen.findByText('Your shift request was approved')).toBeOnTheScreen();
    await openRoute(ROUTES.roster);
    expect(await screen.findByRole('tab', { name: 'My shifts', selected: true })).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: /^Jack W., 9:00 am to 1:00 pm.*Assigned$/ }),
    ).toBeOnTheScreen();
  });

  it('shows the message, the competing request and the access that approval gives', async () => {
    const { coordinator, createUser, shift } = await createRequestedShift();
    await (await createUser()).api.post(`/shifts/${shift.id}/requests`, {});

    await launchApp(coordinator);

    expect(await screen.findByText('“I know his routine.”')).toBeOnTheScreen();
    expect(screen.getByText('Also requested by Arjun Kapoor')).toBeOnTheScreen();
    expect(
      screen.getByText('Approving gives Arjun access to the profile of Jack W.'),
    ).toBeOnTheScreen();
  });

  it('disables Approve for a worker who now has a clash', async () => {
    const { coordinator, createShift } = await createRequestedShift();
    await createShift();

    await launchApp(coordinator);

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  it('keeps a rejection and its comment in History', async () => {
    const { coordinator } = await createRequestedShift();
    await openQueue(coordinator, 'requests');

    await press('Reject');
    await typeText('Comment (optional)', 'We need a driver.');
    await press('Reject request');
    await screen.findByText('No requests waiting');
    await press('History', 'radio');

    expect(await screen.findByText('“We need a driver.”')).toBeOnTheScreen();
  });

  it('sends a comment with an approval', async () => {
    const { coordinator } = await createRequestedShift();
    await launchApp(coordinator);

    await press('Approve with a comment');
    await typeText('Comment (optional)', 'Thanks, Mia.');
    await press('Approve request');
    await screen.findByText('Mia has the shift');

    expect((await coordinator.api.get('/requests?status=decided')).items).toMatchObject([
      { status: 'approved', reviewerComment: 'Thanks, Mia.' },
    ]);
  });

  it('tells the second coordinator that a request was already decided, and refreshes', async () => {
    const { coordinator, createUser, request } = await createRequestedShift();
    const otherCoordinator = await createUser({ name: 'Omar Haddad', role: 'coordinator' });
    await launchApp(coordinator);
    await screen.findByRole('button', { name: 'Approve' });
    await otherCoordinator.api.post(`/requests/${request.id}/review`, { decision: 'rejected' });

    await press('Approve');

    expect(await screen.findByText(/^This request was already decided/)).toBeOnTheScreen();
    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });
});

describe('timesheets', () => {
  /** Mia works from 9:00 am to 1:00 pm on `date` and claims 3.5 hours, unless `claim` differs. */
  async function submitTimesheet(
    { worker, createShift, clockShift }: Provider,
    date: string,
    claim: object = {},
  ) {
    const times = { start: `${date}T09:00+11:00`, end: `${date}T13:00+11:00` };
    const shift = await createShift(times);
    await setTime(times.start);
    await clockShift(shift, 'in');
    await setTime(times.end);
    await clockShift(shift, 'out');
    const submission = { shiftId: shift.id, status: 'submitted', clientTempId: randomUUID() };
    await worker.api.post('/reports', {
      ...submission,
      mood: 4,
      medicationGiven: false,
      summary: 'A calm morning.',
      mealsFluids: 'Toast and tea',
    });
    return worker.api.post('/timesheets', { ...submission, ...times, breakMin: 30, ...claim });
  }

  async function createSubmittedTimesheet(claim?: object) {
    const provider = await createProvider(server);
    return { ...provider, timesheet: await submitTimesheet(provider, '2027-01-11', claim) };
  }

  const LATER_FINISH = { end: '2027-01-11T13:20+11:00', adjustmentReason: 'Waited for his mum' };

  it('shows rostered, clocked and claimed times with the reason for a change', async () => {
    const { coordinator } = await createSubmittedTimesheet(LATER_FINISH);

    await launchApp(coordinator);

    expect(await screen.findByLabelText('Rostered 9:00 am to 1:00 pm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Clocked 9:00 am to 1:00 pm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Claimed 9:00 am to 1:20 pm')).toBeOnTheScreen();
    expect(screen.getByText('Why the times changed: “Waited for his mum”')).toBeOnTheScreen();
  });

  it('opens the report', async () => {
    const { coordinator } = await createSubmittedTimesheet();
    await launchApp(coordinator);

    await press('Read the report');

    expect(await screen.findByText('Toast and tea')).toBeOnTheScreen();
  });

  it('approves from Home in two taps', async () => {
    const { coordinator, timesheet } = await createSubmittedTimesheet();
    await launchApp(coordinator);

    await press('Timesheets 1', 'tab');
    await press('Approve');

    await screen.findByText('Approved 3.5 hours for Mia');
    expect(await coordinator.api.get(`/timesheets/${timesheet.id}`)).toMatchObject({
      status: 'approved',
    });
  });

  it('refuses to send one back without a comment', async () => {
    const { coordinator } = await createSubmittedTimesheet();
    await launchApp(coordinator);

    await press('Send back');
    await press('Send timesheet back');

    expect(await screen.findByText('Say what needs to change.')).toBeOnTheScreen();
  });

  it('sends an approved one back from History', async () => {
    const { coordinator, timesheet } = await createSubmittedTimesheet();
    await coordinator.api.post(`/timesheets/${timesheet.id}/review`, { decision: 'approved' });
    await openQueue(coordinator, 'timesheets');

    await press('History', 'radio');
    await press('Send back');
    await typeText('Comment', 'Add your kilometres.');
    await press('Send timesheet back');

    await screen.findByText('Sent back to Mia');
    expect(await coordinator.api.get(`/timesheets/${timesheet.id}`)).toMatchObject({
      status: 'draft',
      reviewerComment: 'Add your kilometres.',
    });
  });

  it("does not undo another coordinator's approval from an outdated card", async () => {
    const { coordinator, createUser, timesheet } = await createSubmittedTimesheet();
    const otherCoordinator = await createUser({ name: 'Omar Haddad', role: 'coordinator' });
    await launchApp(coordinator);
    await press('Send back');
    await typeText('Comment', 'Add your kilometres.');
    await otherCoordinator.api.post(`/timesheets/${timesheet.id}/review`, { decision: 'approved' });

    await press('Send timesheet back');

    expect(
      await screen.findByText('This timesheet was already decided: Omar Haddad approved it.'),
    ).toBeOnTheScreen();
    await waitUntilAbsent('Send this timesheet back?');
  });

  it('does not approve hours that were resubmitted after the card loaded', async () => {
    const { coordinator, worker, timesheet } = await createSubmittedTimesheet();
    const { id, shiftId, start, end } = timesheet;
    await launchApp(coordinator);
    await screen.findByText('3.5 hours');
    await coordinator.api.post(`/timesheets/${id}/review`, {
      decision: 'rejected',
      comment: 'Check the break.',
    });
    await worker.api.post('/timesheets', { shiftId, start, end, breakMin: 0, status: 'submitted' });

    await press('Approve');

    expect(await screen.findByText('4 hours')).toBeOnTheScreen();
    expect((await coordinator.api.get(`/timesheets/${id}`)).status).toBe('submitted');
  });

  it('sends a second approval while the first is in flight', async () => {
    const provider = await createSubmittedTimesheet();
    await submitTimesheet(provider, '2027-01-12');
    await launchApp(provider.coordinator);
    const approveButtons = await screen.findAllByRole('button', { name: 'Approve' });

    await act(async () => approveButtons.forEach((button) => fireEvent.press(button)));

    expect(await screen.findByText('No timesheets waiting')).toBeOnTheScreen();
  });

  it("approves from the shift's screen", async () => {
    const { coordinator, timesheet } = await createSubmittedTimesheet();
    await launchAppAt(coordinator, ROUTES.manageShift(timesheet.shiftId));
    await screen.findByRole('heading', { name: 'Timesheet' });

    await press('Approve');
    await press('Approve timesheet');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  async function openApproveAllSheet() {
    const provider = await createSubmittedTimesheet(LATER_FINISH);
    const cleanTimesheet = await submitTimesheet(provider, '2027-01-12');
    await submitTimesheet(provider, '2027-01-13');
    await launchApp(provider.coordinator);
    await press('Approve all');
    return { ...provider, cleanTimesheet };
  }

  it('approves all but the adjusted one, after showing the count and hours', async () => {
    await openApproveAllSheet();

    expect(screen.getByText('2 timesheets, 7 hours')).toBeOnTheScreen();
    await press('Approve 2 timesheets');

    expect(await screen.findByRole('tab', { name: 'Timesheets 1' })).toBeOnTheScreen();
  });

  it('reports the timesheets that Approve all skipped', async () => {
    const { coordinator, cleanTimesheet } = await openApproveAllSheet();
    await coordinator.api.post(`/timesheets/${cleanTimesheet.id}/review`, { decision: 'approved' });

    await press('Approve 2 timesheets');

    expect(
      await screen.findByText(
        'Approved 1 timesheet, 3.5 hours. Skipped 1 that changed or had already been decided.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('leave', () => {
  const LEAVE_DAY = { type: 'annual', startDate: '2027-01-18', endDate: '2027-01-18' };

  async function createPendingLeave(values: object = {}) {
    const provider = await createProvider(server);
    const shift = await provider.createShift({
      start: '2027-01-18T09:00+11:00',
      end: '2027-01-18T13:00+11:00',
    });
    const leave = await provider.worker.api.post('/leave', { ...LEAVE_DAY, ...values });
    return { ...provider, shift, leave };
  }

  it('shows the affected shifts and who else is away', async () => {
    const { coordinator, createUser } = await createPendingLeave();
    await coordinator.api.post(`/users/${(await createUser()).id}/leave`, LEAVE_DAY);

    await launchApp(coordinator);

    expect(await screen.findByText('Mon 18 Jan, 9:00 am – 1:00 pm · Jack W.')).toBeOnTheScreen();
    expect(screen.getByText('Arjun Kapoor, Mon 18 Jan')).toBeOnTheScreen();
  });

  it('reopens the affected shift on approval', async () => {
    const { coordinator, shift } = await createPendingLeave();
    await launchApp(coordinator);

    await press('Approve');

    await screen.findByText('Leave approved');
    expect(await coordinator.api.get(`/shifts/${shift.id}`)).toMatchObject({ status: 'open' });
  });

  it('reopens only the picked shifts for a part day', async () => {
    const { coordinator, createShift, shift } = await createPendingLeave({
      partialDay: true,
      hours: 4,
    });
    const laterShift = await createShift({
      start: '2027-01-18T15:00+11:00',
      end: '2027-01-18T18:00+11:00',
    });
    await launchApp(coordinator);

    await press('Approve');
    await press('Jack W., 9:00 am – 1:00 pm', 'checkbox');
    await press('Approve leave');

    await screen.findByText('Leave approved');
    expect(await coordinator.api.get(`/shifts/${shift.id}`)).toMatchObject({ status: 'open' });
    expect(await coordinator.api.get(`/shifts/${laterShift.id}`)).toMatchObject({
      status: 'assigned',
    });
  });

  it('rejects with a comment', async () => {
    const { coordinator, leave } = await createPendingLeave();
    await launchApp(coordinator);

    await press('Reject');
    await typeText('Comment (optional)', 'Too many are away.');
    await press('Reject leave');

    await screen.findByText('Leave rejected');
    expect(await coordinator.api.get(`/leave/${leave.id}`)).toMatchObject({
      status: 'rejected',
      reviewerComment: 'Too many are away.',
    });
  });

  it('cancels approved leave from History', async () => {
    const { coordinator, leave } = await createPendingLeave();
    await coordinator.api.post(`/leave/${leave.id}/review`, { decision: 'approved' });
    await openQueue(coordinator, 'leave');

    await press('History', 'radio');
    await press('Cancel leave');
    await press('Cancel this leave');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('incidents', () => {
  it('starts a review from the card, with a comment', async () => {
    const { coordinator, worker } = await createProvider(server);
    const incident = await worker.api.post('/incidents', {
      occurredAt: '2027-01-11T08:00+11:00',
      location: 'Driveway',
      category: 'property',
      severity: 'low',
      description: 'The gate came off its hinge.',
      actionTaken: 'Moved it off the path.',
    });
    await openQueue(coordinator, 'incidents');

    await press('Start review');
    await typeText('Comment', 'Calling the landlord.');
    await press('Start the review');

    await screen.findByText('Review started');
    expect(await coordinator.api.get(`/incidents/${incident.id}`)).toMatchObject({
      status: 'under_review',
      entries: [{ comment: 'Calling the landlord.' }],
    });
  });
});
