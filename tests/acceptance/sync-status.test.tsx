import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ROUTES } from '@/constants/routes';
import { createProvider } from '../support/provider';
import {
  launchApp,
  openRoute,
  press,
  server,
  setTime,
  typeText,
  waitUntilAbsent,
} from '../support/render-app';

/** Mia's app during her shift. `editPostBody` lets a test make the real server refuse a write. */
async function launchDuringShift({ isClockedIn = true } = {}) {
  await setTime('2027-01-11T09:05+11:00');
  const { worker, createShift, clockShift } = await createProvider(server);
  const shift = await createShift();
  if (isClockedIn) await clockShift(shift, 'in');
  const phone = await launchApp(worker);

  function editPostBody(changes: object) {
    phone.network.setInterceptor((request, send) => {
      if (request.method === 'post')
        request.data = JSON.stringify({ ...JSON.parse(request.data), ...changes });
      return send();
    });
  }

  return {
    worker,
    phone,
    shift,
    editPostBody,
    getShift: () => worker.api.get(`/shifts/${shift.id}`),
  };
}

async function submitReport(shiftId: string) {
  await openRoute(ROUTES.report(shiftId));
  await press('4, Good', 'radio');
  await press('No', 'radio');
  await typeText('Summary', 'A settled morning.');
  await press('Submit report');
  await waitUntilAbsent('Submit report');
}

async function openSyncWithRefusedReport() {
  const context = await launchDuringShift();
  context.editPostBody({ summary: '' });
  await submitReport(context.shift.id);
  await openRoute(ROUTES.sync);
  await screen.findByText("Couldn't send");
  context.phone.network.setInterceptor(null);
  return context;
}

it('says when everything is synced', async () => {
  await launchDuringShift();

  await openRoute(ROUTES.sync);

  expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
});

it('shows the content of an item that is waiting', async () => {
  const { phone, shift } = await launchDuringShift();
  phone.network.setInterceptor((request, send) =>
    request.method === 'post' ? Promise.reject(new Error('The request timed out')) : send(),
  );
  await submitReport(shift.id);

  await openRoute(ROUTES.sync);

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('A settled morning.')).toBeOnTheScreen();
});

it("keeps a refused item's content beside the server's message", async () => {
  await openSyncWithRefusedReport();

  expect(screen.getByText('A settled morning.')).toBeOnTheScreen();
  expect(screen.getByText(/Write a summary of the shift/)).toBeOnTheScreen();
});

it('sends a refused item on Retry', async () => {
  const { getShift } = await openSyncWithRefusedReport();

  await press('Retry');

  await waitFor(async () => expect((await getShift()).report?.summary).toBe('A settled morning.'));
});

it('replaces a refused report with its edited version', async () => {
  const { getShift } = await openSyncWithRefusedReport();

  await press('Edit');
  await screen.findByDisplayValue('A settled morning.');
  await typeText('Summary', 'A busy morning.');
  await press('Submit report');

  await screen.findByRole('heading', { name: 'Everything is synced' });
  expect((await getShift()).report.summary).toBe('A busy morning.');
});

it('discards a refused item only after confirmation', async () => {
  await openSyncWithRefusedReport();
  await press('Discard');
  expect(screen.getByText('A settled morning.')).toBeOnTheScreen();

  await press('Discard for good');

  expect(await screen.findByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
});

async function makeRefusedClockIn() {
  const context = await launchDuringShift({ isClockedIn: false });
  context.editPostBody({ lat: -33.8508 });
  await press('Clock in');
  await press('Confirm clock in');
  return context;
}

it('names a refused clock-in on the Dashboard', async () => {
  await makeRefusedClockIn();

  expect(await screen.findByText("Clock-in couldn't send")).toBeOnTheScreen();
});

it('says on the shift that the coordinator does not have a refused clock-in', async () => {
  const { shift } = await makeRefusedClockIn();

  await openRoute(ROUTES.shift(shift.id));

  expect(await screen.findByText("Your coordinator doesn't have it.")).toBeOnTheScreen();
});

it('sends a refused clock-in again with a reason and its original time', async () => {
  const { getShift } = await makeRefusedClockIn();
  await press('Review');
  await setTime('2027-01-11T10:00+11:00');

  await press('Edit');
  await typeText('Reason', 'Met at the pool');
  await press('Send again');

  await waitFor(async () =>
    expect((await getShift()).clockEvents).toMatchObject([
      { outsideReason: 'Met at the pool', deviceAt: expect.stringMatching(/^2027-01-10T22:05/) },
    ]),
  );
});

async function openSyncWithRefusedNote(bodyChanges: object) {
  const context = await launchDuringShift();
  context.editPostBody(bodyChanges);
  await press('Add note');
  await typeText('What happened?', 'Jack made toast.');
  await press('Save note');
  await press('Review');
  context.phone.network.setInterceptor(null);
  return context;
}

it('replaces a refused note with its edited version', async () => {
  const { getShift } = await openSyncWithRefusedNote({ body: '' });

  await press('Edit');
  await screen.findByDisplayValue('Jack made toast.');
  await typeText('What happened?', 'Jack made eggs.');
  await press('Save note');

  await screen.findByRole('heading', { name: 'Everything is synced' });
  expect((await getShift()).shiftNotes).toMatchObject([{ body: 'Jack made eggs.' }]);
});

it('replaces a refused incident with its edited version', async () => {
  const { worker, phone, shift, editPostBody } = await launchDuringShift();
  editPostBody({ description: '' });
  await openRoute(ROUTES.newIncident(shift.id));
  await press('Injury', 'radio');
  await press('Low', 'radio');
  await typeText('What happened?', 'Jack slipped.');
  await typeText('What did you do?', 'Applied an ice pack.');
  await press('Submit report');
  await waitUntilAbsent('Submit report');
  await openRoute(ROUTES.sync);
  await press('Edit');
  phone.network.setInterceptor(null);

  await screen.findByDisplayValue('Jack slipped.');
  await typeText('What happened?', 'Jack slipped in the kitchen.');
  await press('Submit report');

  await waitFor(async () =>
    expect((await worker.api.get('/incidents')).items).toMatchObject([
      { description: 'Jack slipped in the kitchen.', actionTaken: 'Applied an ice pack.' },
    ]),
  );
});

describe('a note whose shift is no longer accessible', () => {
  async function openSyncWithInaccessibleShift() {
    const { phone, shift } = await openSyncWithRefusedNote({ shiftId: randomUUID() });
    // The server answers an unknown id as it does a forbidden one.
    phone.network.setInterceptor((request, send) => {
      request.url = request.url?.replace(shift.id, randomUUID());
      return send();
    });
  }

  it('keeps its text beside an explanation', async () => {
    await openSyncWithInaccessibleShift();

    expect(
      await screen.findByText(/Tell your coordinator before you discard it/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Jack made toast.')).toBeOnTheScreen();
  });

  it('still opens for editing', async () => {
    await openSyncWithInaccessibleShift();

    await press('Edit');

    expect(await screen.findByDisplayValue('Jack made toast.')).toBeOnTheScreen();
  });
});
