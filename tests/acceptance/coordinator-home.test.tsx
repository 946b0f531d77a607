import { screen } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { createEmptyProvider, createProvider } from '../support/provider';
import { launchApp, openRoute, press, server, setTime, typeText } from '../support/render-app';

describe('Home', () => {
  it("opens for a coordinator with today's counts", async () => {
    const { coordinator, createShift, clockShift } = await createProvider(server);
    await clockShift(await createShift(), 'in', '2027-01-11T08:50+11:00');
    await createShift({ workerId: null });

    await launchApp(coordinator);

    expect(await screen.findByRole('button', { name: 'Today, 2 shifts' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'On shift, 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unfilled, 1' })).toBeOnTheScreen();
  });

  it('opens the shifts behind a count', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await createShift();
    await setTime('2027-01-11T09:21+11:00');
    await launchApp(coordinator);

    await press('Late, 1');

    expect(
      await screen.findByRole('button', {
        name: 'Jack W., 9:00 am to 1:00 pm, Mia Tran · 4 h, No clock-in',
      }),
    ).toBeOnTheScreen();
  });

  it('lists a missing clock-in', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await createShift();
    await setTime('2027-01-11T09:21+11:00');

    await launchApp(coordinator);

    expect(
      await screen.findByRole('button', {
        name: "Mia hasn't clocked in, Jack W. · started 21 min ago",
      }),
    ).toBeOnTheScreen();
  });

  it('lists a missing clock-out', async () => {
    const { coordinator, createShift, clockShift } = await createProvider(server);
    const shift = await createShift();
    await setTime('2027-01-11T13:40+11:00');
    await clockShift(shift, 'in');

    await launchApp(coordinator);

    expect(
      await screen.findByRole('button', {
        name: "Mia hasn't clocked out, Jack W. · ended 40 min ago",
      }),
    ).toBeOnTheScreen();
  });

  it('opens Find a worker from an unfilled shift', async () => {
    const { coordinator, createShift } = await createProvider(server);
    await createShift({ workerId: null });
    await launchApp(coordinator);

    await press(/^Jack W. needs a worker/);

    expect(await screen.findByRole('heading', { name: 'Find a worker' })).toBeOnTheScreen();
  });

  it('shows a sick call once, as its alert', async () => {
    const { coordinator, worker, createShift } = await createProvider(server);
    const shift = await createShift();
    await worker.api.post(`/shifts/${shift.id}/release`, { reason: 'I have a fever' });

    await launchApp(coordinator);

    expect(await screen.findAllByRole('button', { name: /Mia Tran can't make/ })).toHaveLength(1);
    expect(screen.queryByText('Jack W. needs a worker')).toBeNull();
  });

  it('counts down to a Commission notification', async () => {
    const { coordinator, worker, client } = await createProvider(server);
    const incident = await worker.api.post('/incidents', {
      clientId: client.id,
      occurredAt: '2027-01-10T12:00+11:00',
      location: 'Kitchen',
      category: 'injury',
      severity: 'high',
      description: 'Jack fell.',
      actionTaken: 'Called an ambulance.',
    });
    await coordinator.api.post(`/incidents/${incident.id}/review`, {
      status: 'under_review',
      comment: 'Calling the family',
    });
    await coordinator.api.post(`/incidents/${incident.id}/reportable`, {
      category: 'serious_injury',
      awareAt: '2027-01-10T12:00+11:00',
    });

    await launchApp(coordinator);

    expect(await screen.findByText('NDIS notification due in 3 h 9 min')).toBeOnTheScreen();
  });

  it('leads an empty organisation to its next set-up step', async () => {
    const { coordinator, createClient } = await createEmptyProvider(server);
    await createClient();

    await launchApp(coordinator);

    await screen.findByText('Getting started · 1 of 3 done');
    await press('Add a worker');

    expect(await screen.findByRole('heading', { name: 'New team member' })).toBeOnTheScreen();
  });
});

describe('Send an alert', () => {
  async function openBroadcastForm() {
    const provider = await createProvider(server);
    const otherWorker = await provider.createUser();
    await launchApp(provider.coordinator);
    await openRoute(ROUTES.newBroadcast);
    await typeText('Title', 'Heatwave');
    await typeText('Message', 'Stay indoors after noon.');
    return { ...provider, otherWorker };
  }

  it('reaches everyone', async () => {
    const { otherWorker } = await openBroadcastForm();

    await press('Send alert');

    await screen.findByText('Alert sent to 2 people');
    expect((await otherWorker.api.get('/alerts')).items).toMatchObject([
      { title: 'Heatwave', body: 'Stay indoors after noon.' },
    ]);
  });

  it('reaches only the chosen workers', async () => {
    const { worker, otherWorker } = await openBroadcastForm();

    await press('Chosen workers', 'radio');
    await press('Add a worker');
    await press('Mia Tran');
    await press('Send alert');

    await screen.findByText('Alert sent to 1 person');
    expect((await worker.api.get('/alerts')).items).toMatchObject([{ title: 'Heatwave' }]);
    expect((await otherWorker.api.get('/alerts')).items).toEqual([]);
  });

  it('refuses an empty choice of workers', async () => {
    await openBroadcastForm();

    await press('Chosen workers', 'radio');
    await press('Send alert');

    expect(await screen.findByText('Choose at least one person.')).toBeOnTheScreen();
  });
});
