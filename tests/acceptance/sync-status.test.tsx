import { screen, waitFor } from '@testing-library/react-native';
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

  return { phone, shift, editPostBody, getShift: () => worker.api.get(`/shifts/${shift.id}`) };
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

it('sends a refused clock-in again with a reason and its original time', async () => {
  const { editPostBody, getShift } = await launchDuringShift({ isClockedIn: false });
  editPostBody({ lat: -33.8508 });
  await press('Clock in');
  await press('Confirm clock in');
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
