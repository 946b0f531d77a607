import { screen, waitFor } from '@testing-library/react-native';
import type { Incident } from '@/api/generated';
import { createProvider, type Account } from '../support/provider';
import {
  launchApp,
  openRoute,
  pickValue,
  press,
  server,
  setTime,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

async function fillIncident(severity = 'Low') {
  await typeText('Where did it happen?', 'Kitchen');
  await press('Injury', 'radio');
  await press(severity, 'radio');
  await typeText('What happened?', 'Jack slipped on the wet floor.');
  await typeText('What did you do?', 'Applied an ice pack.');
}

async function listIncidents(account: Account): Promise<Incident[]> {
  return (await account.api.get('/incidents')).items;
}

function waitForIncidents(account: Account, expected: object[]) {
  return waitFor(async () => expect(await listIncidents(account)).toMatchObject(expected));
}

describe('a worker', () => {
  async function openIncidentForm() {
    const provider = await createProvider(server);
    const phone = await launchApp(provider.worker);
    await openRoute('/incidents');
    await press('Report an incident');
    return { ...provider, phone };
  }

  /** Opens the form offline, once the offline snapshot with a shift for Jack has been read. */
  async function openIncidentFormOffline() {
    const provider = await createProvider(server);
    const shift = await provider.createShift();
    const phone = await launchApp(provider.worker);
    await screen.findByText('Jack W.');
    phone.network.setOnline(false);
    await openRoute('/incidents');
    await press('Report an incident');
    return { ...provider, shift, phone };
  }

  it('acceptance check 12: a high-severity incident gives the coordinator an unread alert that opens it', async () => {
    const { coordinator } = await openIncidentForm();
    await fillIncident('High');
    await press('Submit report');
    await screen.findByText('Report sent');
    screen.unmount();

    await launchApp(coordinator);
    await openRoute('/alerts');
    await screen.findByText('1 unread');
    await press(/A serious incident was reported/);

    expect(await screen.findByText('Applied an ice pack.')).toBeOnTheScreen();
  });

  it('gets the client, shift and address from the shift that the report starts from', async () => {
    const { worker, client, createShift } = await createProvider(server);
    const shift = await createShift();
    await launchApp(worker);
    await openRoute(`/incidents/new?shiftId=${shift.id}`);
    await screen.findByDisplayValue('14 Banksia St, Marrickville');

    await fillIncident();
    await press('Submit report');

    await waitForIncidents(worker, [{ clientId: client.id, shiftId: shift.id }]);
  });

  it('cannot submit a blank report', async () => {
    await openIncidentForm();

    await press('Submit report');

    expect(await screen.findByText('Describe what happened.')).toBeOnTheScreen();
  });

  it('cannot report a time in the future', async () => {
    await openIncidentForm();

    await pickValue('Time', '11:00');
    await press('Submit report');

    expect(await screen.findByText(/That time hasn't happened yet/)).toBeOnTheScreen();
  });

  it('keeps the time of a draft that is reopened later', async () => {
    await openIncidentForm();
    await typeText('What happened?', 'Jack slipped.');
    await press('Back');

    await setTime('2027-01-11T15:00+11:00');
    await press('Report an incident');

    expect(await screen.findByRole('button', { name: 'Time, 8:50 am' })).toBeOnTheScreen();
  });

  it.each([
    [/^Call the on-call number/, 'call 0491 570 156'],
    [/^Call 000/, 'call 000'],
  ])('is offered %s after a critical incident', async (buttonName, expectedCall) => {
    const { coordinator, createUser } = await createProvider(server);
    await coordinator.api.patch('/organization', { onCallPhone: '0491 570 156' });
    const phone = await launchApp(await createUser());
    await openRoute('/incidents/new');
    await fillIncident('Critical');
    await press('Submit report');
    await screen.findByText('Talk to someone now');

    await press(buttonName);

    expect(phone.systemCalls).toContain(expectedCall);
  });

  it('is told that coordinators do not know of a serious incident that is unsent', async () => {
    await openIncidentFormOffline();

    await fillIncident('High');
    await press('Submit report');

    expect(await screen.findByText(/Coordinators won't know until it sends/)).toBeOnTheScreen();
  });

  it('chooses the client and the shift offline', async () => {
    const { worker, client, shift, phone } = await openIncidentFormOffline();

    await press(/^Client \(optional\)/);
    await press(/^Jack W\./);
    await press(/^Shift \(optional\)/);
    await press('Mon 11 Jan, 9:00 am – 1:00 pm');
    await fillIncident();
    await press('Submit report');
    phone.network.setOnline(true);

    await waitForIncidents(worker, [{ clientId: client.id, shiftId: shift.id }]);
  });

  it('sends an offline incident with its photos once', async () => {
    const { worker, phone } = await openIncidentFormOffline();
    await fillIncident();
    await press('From library');
    await press('Submit report');
    await screen.findByRole('button', { name: /^Injury, .*Waiting to sync/ });

    phone.network.setOnline(true);
    await waitUntilAbsent('Waiting to sync');

    expect((await listIncidents(worker)).map(({ photoUrls }) => photoUrls.length)).toEqual([5]);
  });

  it('keeps a queued incident on screen while it is sent', async () => {
    const { phone } = await openIncidentFormOffline();
    await fillIncident();
    await press('Submit report');
    await press(/^Injury, .*Waiting to sync/);

    phone.network.setOnline(true);
    await screen.findByText('Submitted');

    expect(screen.getByText('Applied an ice pack.')).toBeOnTheScreen();
  });

  it('corrects an incident that the server refused', async () => {
    const { worker, createShift, createUser } = await createProvider(server);
    const otherShift = await createShift({ workerId: (await createUser()).id });
    await launchApp(worker);
    await openRoute('/incidents');
    await openRoute(`/incidents/new?shiftId=${otherShift.id}`);
    await fillIncident();
    await press('Submit report');
    await press(/^Injury, .*Couldn't send/);

    await press('Edit and send again');
    await press(/^Shift \(optional\)/);
    await press('Not during a shift');
    await press('Submit report');

    await waitForIncidents(worker, [
      { shiftId: null, description: 'Jack slipped on the wet floor.' },
    ]);
  });
});

describe('a coordinator', () => {
  /** The incident arrives on Monday 11 January at 8:50 am. */
  async function openIncident() {
    const { worker, coordinator } = await createProvider(server);
    await worker.api.post('/incidents', {
      occurredAt: '2027-01-11T08:30+11:00',
      location: 'Kitchen',
      category: 'injury',
      severity: 'medium',
      description: 'Jack slipped on the wet floor.',
      actionTaken: 'Applied an ice pack.',
    });
    await launchApp(coordinator);
    await openRoute('/incidents');
    await press(/^Injury, .*Medium severity/);
    return coordinator;
  }

  async function markReportable(category: string, harmAnswer?: string) {
    await press(/^Is this reportable\?/);
    await press(category, 'radio');
    if (harmAnswer) await press(harmAnswer, 'radio');
    await press('Mark as reportable');
  }

  it('starts a review with a comment', async () => {
    const coordinator = await openIncident();

    await press('Start review');
    await typeText('Comment', 'Calling the family.');
    await press('Start the review');

    await waitForIncidents(coordinator, [
      { status: 'under_review', entries: [{ comment: 'Calling the family.' }] },
    ]);
  });

  it('moves a closed incident to the Closed list', async () => {
    await openIncident();
    await press('Close incident');
    await typeText('Outcome', 'A non-slip mat is in place.');
    await press('Close incident');
    await waitUntilAbsent('Start review');

    await press('Back');
    await screen.findByText('No open incidents');
    await press('Closed', 'tab');

    expect(await screen.findByRole('button', { name: /^Injury, .*Closed$/ })).toBeOnTheScreen();
  });

  it("opens the reporter's profile", async () => {
    await openIncident();

    await press(/^Reported by Mia Tran/);

    expect(await screen.findByRole('heading', { name: 'Mia Tran' })).toBeOnTheScreen();
  });

  it('appends a follow-up', async () => {
    await openIncident();

    await press('Add follow-up');
    await typeText('Follow-up', 'The GP found no fracture.');
    await press('Save follow-up');

    expect(await screen.findByText('The GP found no fracture.')).toBeOnTheScreen();
  });

  it('sees both due times of a serious injury', async () => {
    await openIncident();

    await markReportable('Serious injury');

    expect(await screen.findByText('Due: Tomorrow, 8:50 am')).toBeOnTheScreen();
    expect(screen.getByText('Due: Mon 18 Jan, 8:50 am')).toBeOnTheScreen();
  });

  it('sees a countdown to the first due time in the heading', async () => {
    await openIncident();

    await markReportable('Serious injury');

    expect(await screen.findByText(/^NDIS notification due in 2\d h/)).toBeOnTheScreen();
  });

  it('must say whether a restrictive practice caused harm', async () => {
    await openIncident();

    await markReportable('Unauthorised restrictive practice');

    expect(await screen.findByText('Say whether it caused harm.')).toBeOnTheScreen();
  });

  it('cannot close an incident with a notification outstanding', async () => {
    await openIncident();

    await markReportable('Serious injury');
    await screen.findByText('Record each notification before closing.');

    expect(screen.getByRole('button', { name: 'Close incident' })).toBeDisabled();
  });

  it('can close an incident once its notification is recorded', async () => {
    await openIncident();
    await markReportable('Unauthorised restrictive practice', 'Yes');

    await press('Record 24-hour notification');
    await typeText('Commission reference', 'RI-20991');
    await press('Save notification');
    await screen.findByText('Reference RI-20991');

    expect(screen.getByRole('button', { name: 'Close incident' })).toBeEnabled();
  });

  it('reverses a mistaken classification with a reason', async () => {
    await openIncident();
    await markReportable('Serious injury');

    await press("This isn't reportable");
    await typeText('Reason', 'It was a bruise.');
    await press('Mark as not reportable');

    expect(await screen.findByText('Marked as not reportable: It was a bruise.')).toBeOnTheScreen();
  });

  it('is told that Alongside does not notify the Commission', async () => {
    await openIncident();

    expect(await screen.findByText("Alongside doesn't notify the Commission")).toBeOnTheScreen();
  });
});
