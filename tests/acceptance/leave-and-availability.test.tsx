import { screen, waitFor } from '@testing-library/react-native';
import { ROUTES } from '@/constants/routes';
import { createProvider } from '../support/provider';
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

const ANNUAL_LEAVE = { type: 'annual', startDate: '2027-01-18', endDate: '2027-01-22' };

async function openLeaveForm() {
  const { worker } = await createProvider(server);
  await launchApp(worker);
  await openRoute(ROUTES.leave);
  await press('Apply for leave');
  return worker;
}

describe('leave', () => {
  it('says when there are no applications', async () => {
    await launchApp((await createProvider(server)).worker);

    await openRoute(ROUTES.leave);

    expect(await screen.findByText('No leave applications yet')).toBeOnTheScreen();
  });

  it('acceptance check 11: an end date before the start date is a field error and saves nothing', async () => {
    const worker = await openLeaveForm();

    await pickValue('Start date', '2027-01-20');
    await pickValue('End date', '2027-01-18');
    await press('Submit application');

    expect(
      await screen.findByText('Choose an end date on or after the start date.'),
    ).toBeOnTheScreen();
    expect((await worker.api.get('/leave')).items).toEqual([]);
  });

  it("refuses a start that is past in the organization's zone but today in UTC", async () => {
    await setTime('2027-03-09T21:00Z');
    await openLeaveForm();

    await pickValue('Start date', '2027-03-09');
    await press('Submit application');

    expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
  });

  it("accepts a start of today in the organization's zone, and lists it", async () => {
    await setTime('2027-03-09T21:00Z');
    await openLeaveForm();

    await pickValue('Start date', '2027-03-10');
    await press('Submit application');

    expect(await screen.findByText('Annual leave · 1 day')).toBeOnTheScreen();
  });

  it('requires hours for part of a day', async () => {
    await openLeaveForm();

    await press('Part of a day', 'switch');
    await pickValue('Date', '2027-01-20');
    await press('Submit application');

    expect(await screen.findByText('Enter the hours of leave.')).toBeOnTheScreen();
  });

  it("shows a decision with the coordinator's comment", async () => {
    const { worker, coordinator } = await createProvider(server);
    const { id } = await worker.api.post('/leave', ANNUAL_LEAVE);
    await coordinator.api.post(`/leave/${id}/review`, { decision: 'approved', comment: 'Enjoy!' });
    await launchApp(worker);

    await openRoute(ROUTES.leave);

    expect(await screen.findByText('Enjoy!')).toBeOnTheScreen();
    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  it('withdraws a pending application', async () => {
    const { worker } = await createProvider(server);
    await worker.api.post('/leave', ANNUAL_LEAVE);
    await launchApp(worker);
    await openRoute(ROUTES.leave);

    await press('Withdraw');
    await press('Withdraw application');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('leave recorded by a coordinator', () => {
  async function openRecordLeave() {
    const provider = await createProvider(server);
    const shift = await provider.createShift();
    await launchApp(provider.coordinator);
    await openRoute(ROUTES.recordLeave(provider.worker.id));
    return { ...provider, getShift: () => provider.coordinator.api.get(`/shifts/${shift.id}`) };
  }

  it('accepts a past date', async () => {
    const { worker } = await openRecordLeave();

    await pickValue('Start date', '2027-01-04');
    await press('Record leave');

    await waitFor(async () =>
      expect((await worker.api.get('/leave')).items).toMatchObject([
        { startDate: '2027-01-04', endDate: '2027-01-04', status: 'approved' },
      ]),
    );
  });

  it('reopens a shift only after confirmation', async () => {
    const { getShift } = await openRecordLeave();
    await pickValue('Start date', '2027-01-11');
    await press('Record leave');
    await screen.findByText('This reopens 1 shift');
    expect((await getShift()).status).toBe('assigned');

    await press('Record and reopen 1 shift');

    await waitFor(async () => expect((await getShift()).status).toBe('open'));
  });

  it('leaves an unticked shift with the worker for part of a day', async () => {
    const { getShift } = await openRecordLeave();
    await press('Part of a day', 'switch');
    await pickValue('Date', '2027-01-11');
    await typeText('Hours', '2');
    await press('Record leave');

    await press('Jack W.', 'checkbox');
    await press('Record without reopening');

    await waitUntilAbsent('Type of leave');
    expect((await getShift()).status).toBe('assigned');
  });
});

describe('availability', () => {
  async function openAvailability(periods: object[] = []) {
    const { worker } = await createProvider(server);
    const path = `/users/${worker.id}/availability`;
    await worker.api.put(path, { periods });
    await launchApp(worker);
    await openRoute(ROUTES.availability);
    return async () => (await worker.api.get(path)).periods;
  }

  it('marks an evening until midnight on several days', async () => {
    const getPeriods = await openAvailability();

    await press("Add a time I can't work");
    await press('Mon', 'checkbox');
    await press('Wed', 'checkbox');
    await pickValue('From', '18:00');
    await pickValue('Until', '00:00');
    await press('Save');

    await waitUntilAbsent("When can't you work?");
    expect(await getPeriods()).toEqual([
      { weekday: 1, startTime: '18:00', endTime: '24:00' },
      { weekday: 3, startTime: '18:00', endTime: '24:00' },
    ]);
  });

  it('refuses times that overlap others', async () => {
    await openAvailability([{ weekday: 1, startTime: '08:00', endTime: '10:00' }]);

    await press('Add a time on Monday');
    await press('Save');

    expect(await screen.findByText(/^Mon: These times overlap/)).toBeOnTheScreen();
  });

  it('removes a marked time', async () => {
    const getPeriods = await openAvailability([
      { weekday: 7, startTime: '00:00', endTime: '24:00' },
    ]);

    await press("Sunday, can't work: All day");
    await press('Remove this time');

    await waitUntilAbsent("When can't you work?");
    expect(await getPeriods()).toEqual([]);
  });
});
