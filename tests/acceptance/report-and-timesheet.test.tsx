import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ROUTES } from '@/constants/routes';
import { createProvider } from '../support/provider';
import {
  launchApp,
  openRoute,
  pickValue,
  press,
  relaunchApp,
  server,
  setTime,
  typeText,
} from '../support/render-app';

const COMPLETE_REPORT = { status: 'submitted', mood: 4, medicationGiven: false, summary: 'Calm.' };
const SLEEPOVER = {
  start: '2027-01-11T18:00+11:00',
  end: '2027-01-12T08:00+11:00',
  sleepoverStart: '2027-01-11T22:00+11:00',
  sleepoverEnd: '2027-01-12T06:00+11:00',
};

/** A shift clocked from its start to its end, with the time set to that end. */
async function createWorkedShift(values: object = {}) {
  const provider = await createProvider(server);
  const { end } = { end: '2027-01-11T13:00+11:00', ...values };
  await setTime(end);
  const shift = await provider.createShift(values);
  await provider.clockShift(shift, 'in');
  await provider.clockShift(shift, 'out');
  const { api } = provider.worker;
  return {
    ...provider,
    shift,
    getShift: () => api.get(`/shifts/${shift.id}`),
    saveReport: (report: object = COMPLETE_REPORT) =>
      api.post('/reports', { shiftId: shift.id, clientTempId: randomUUID(), ...report }),
    saveTimesheet: (timesheet: object = {}) =>
      api.post('/timesheets', {
        shiftId: shift.id,
        start: shift.start,
        end: shift.end,
        status: 'submitted',
        ...timesheet,
      }),
  };
}

async function openReport(shiftValues?: object) {
  const context = await createWorkedShift(shiftValues);
  const phone = await launchApp(context.worker);
  await openRoute(ROUTES.report(context.shift.id));
  await screen.findByText('Submit report');
  return { ...context, phone };
}

async function openTimesheet(shiftValues?: object) {
  const context = await createWorkedShift(shiftValues);
  await context.saveReport();
  const phone = await launchApp(context.worker);
  await openRoute(ROUTES.timesheet(context.shift.id));
  await screen.findByText('Submit timesheet');
  return { ...context, phone };
}

async function answerRequiredQuestions() {
  await press('4, Good', 'radio');
  await press('No', 'radio');
  await typeText('Summary', 'A settled morning.');
}

async function addWakeUp(startTime: string, endTime: string) {
  await press('Add a wake-up');
  await pickValue('Woken at', startTime);
  await pickValue('Back to bed', endTime);
  await typeText('Why were you woken?', 'Bathroom');
  await press('Save wake-up');
}

describe('report', () => {
  it('submits every answer', async () => {
    const { getShift } = await openReport({ tasks: ['Breakfast', 'Pool'] });

    await press('Pool', 'checkbox');
    await answerRequiredQuestions();
    await press('Yes', 'radio');
    await typeText('What was given, and when?', 'Epilim 200 mg at 9 am');
    await typeText('Meals and fluids', 'Toast');
    await typeText('For the next worker', 'Towel is in the dryer.');
    await press('Submit report');

    await waitFor(async () =>
      expect((await getShift()).report).toMatchObject({
        status: 'submitted',
        tasksDone: ['Pool'],
        mood: 4,
        mealsFluids: 'Toast',
        medicationGiven: true,
        medicationDetail: 'Epilim 200 mg at 9 am',
        summary: 'A settled morning.',
        handover: 'Towel is in the dryer.',
      }),
    );
  });

  it('requires the detail when medication was given', async () => {
    await openReport();

    await press('Yes', 'radio');
    await press('Submit report');

    expect(await screen.findByText('Add the medication, dose and time.')).toBeOnTheScreen();
  });

  it('saves a partial draft to the server', async () => {
    const { getShift } = await openReport();

    await typeText('Meals and fluids', 'Toast');
    await press('Save draft');

    await waitFor(async () =>
      expect((await getShift()).report).toMatchObject({ status: 'draft', mealsFluids: 'Toast' }),
    );
  });

  it('keeps typed text after the app is killed', async () => {
    const { phone, shift, worker } = await openReport();
    await typeText('Summary', 'Jack swam four laps.');
    await waitFor(async () =>
      expect(await phone.keyValueStorage.getItem(`persist:drafts.${worker.id}`)).toContain('laps'),
    );

    await relaunchApp(phone);
    await openRoute(ROUTES.report(shift.id));

    expect(await screen.findByDisplayValue('Jack swam four laps.')).toBeOnTheScreen();
  });

  it('explains that it opens at clock-in', async () => {
    const { worker, createShift } = await createProvider(server);
    const shift = await createShift();
    await launchApp(worker);

    await openRoute(ROUTES.report(shift.id));

    expect(await screen.findByText('The report opens at clock-in')).toBeOnTheScreen();
  });

  it('is locked and waiting to sync after an offline submission', async () => {
    const { phone, shift } = await openReport();
    phone.network.setOnline(false);
    await answerRequiredQuestions();
    await press('Submit report');
    await screen.findByText('Submit timesheet');

    await openRoute(ROUTES.report(shift.id));

    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit report' })).toBeNull();
  });

  it('refuses a wake-up that ends before it starts', async () => {
    await openReport(SLEEPOVER);

    await addWakeUp('02:35', '02:10');

    expect(await screen.findByText('A wake-up must end after it starts.')).toBeOnTheScreen();
  });

  it('dates a wake-up that crosses midnight', async () => {
    const { getShift } = await openReport(SLEEPOVER);

    await addWakeUp('23:50', '00:15');
    await press('Save draft');

    await waitFor(async () =>
      expect((await getShift()).report.wakeUps).toEqual([
        { start: '2027-01-11T12:50:00.000Z', end: '2027-01-11T13:15:00.000Z', reason: 'Bathroom' },
      ]),
    );
  });

  it('leads on to a timesheet that lists the sleepover and wake-up separately', async () => {
    await openReport(SLEEPOVER);

    await addWakeUp('02:10', '02:35');
    await answerRequiredQuestions();
    await press('Submit report');

    expect(await screen.findByText('6 hours')).toBeOnTheScreen();
    expect(screen.getByText('Sleepover 8 h')).toBeOnTheScreen();
    expect(screen.getByText('Woken 25 min')).toBeOnTheScreen();
  });
});

describe('timesheet', () => {
  it('acceptance check 7: submitting without a report is refused with a prompt', async () => {
    const { worker, shift, getShift } = await createWorkedShift();
    await launchApp(worker);
    await openRoute(ROUTES.timesheet(shift.id));

    await press('Submit timesheet');

    expect(
      await screen.findByRole('heading', { name: 'Complete the shift report first' }),
    ).toBeOnTheScreen();
    expect((await getShift()).timesheet).toBeNull();
  });

  it('acceptance check 8: 09:00 to 13:00 with a 30-minute break shows 3.5 hours', async () => {
    await openTimesheet();

    await press('30', 'radio');

    expect(await screen.findByText('3.5 hours')).toBeOnTheScreen();
  });

  it('asks for a clock-out first', async () => {
    const { worker, createShift, clockShift } = await createProvider(server);
    await setTime('2027-01-11T11:00+11:00');
    const shift = await createShift();
    await clockShift(shift, 'in');
    await launchApp(worker);

    await openRoute(ROUTES.timesheet(shift.id));

    expect(await screen.findByText('Clock out first')).toBeOnTheScreen();
  });

  it.each([
    ['13:07', '4 hours'],
    ['13:08', '4.25 hours'],
  ])('rounds 09:00 to %s as %s', async (endTime, expectedHours) => {
    await openTimesheet({ end: `2027-01-11T${endTime}+11:00` });

    expect(screen.getByText(expectedHours)).toBeOnTheScreen();
  });

  it('accepts a start 5 minutes before the clock-in without a reason', async () => {
    const { getShift } = await openTimesheet();

    await pickValue('Start', '08:55');
    await press('Submit timesheet');

    await waitFor(async () =>
      expect(await getShift()).toMatchObject({
        clockInAt: '2027-01-10T22:00:00.000Z',
        timesheet: { status: 'submitted', start: '2027-01-10T21:55:00.000Z' },
      }),
    );
  });

  it('requires a reason for a start 6 minutes before the clock-in', async () => {
    await openTimesheet();

    await pickValue('Start', '08:54');
    await press('Submit timesheet');

    expect(
      await screen.findByText('Say why these times differ from your clock times.'),
    ).toBeOnTheScreen();
  });

  it('submits another break length and kilometres with a decimal comma', async () => {
    const { getShift } = await openTimesheet();

    await press('Other', 'radio');
    await typeText('Minutes of break', '45');
    await typeText('Kilometres travelled', '12,5');
    await press('Submit timesheet');

    await waitFor(async () =>
      expect((await getShift()).timesheet).toMatchObject({ breakMin: 45, km: 12.5, hours: 3.25 }),
    );
  });

  it('sends a queued report before the timesheet', async () => {
    const { phone, getShift } = await openReport();
    phone.network.setInterceptor(() => Promise.reject(new Error('The request timed out')));
    await answerRequiredQuestions();
    await press('Submit report');
    await screen.findByText('Submit timesheet');
    phone.network.setInterceptor(null);

    await press('Submit timesheet');

    await waitFor(async () => expect((await getShift()).timesheet?.status).toBe('submitted'));
  });

  it('counts elapsed time across a daylight-saving change, and says so', async () => {
    await openTimesheet({ start: '2026-10-03T22:00+10:00', end: '2026-10-04T06:00+11:00' });

    expect(screen.getByText('7 hours')).toBeOnTheScreen();
    expect(screen.getByText('Daylight saving')).toBeOnTheScreen();
  });

  it('refuses a local time that does not exist', async () => {
    await openTimesheet({ start: '2026-10-03T22:00+10:00', end: '2026-10-04T06:00+11:00' });

    await pickValue('End', '02:30');

    expect(await screen.findByText(/^There's no 2:30 am on Sun 4 Oct/)).toBeOnTheScreen();
  });

  it('keeps a clock-out in the second occurrence of a repeated hour', async () => {
    await openTimesheet({ start: '2026-04-04T22:00+11:00', end: '2026-04-05T02:30+10:00' });

    expect(screen.getByText('5.5 hours')).toBeOnTheScreen();
  });

  it('reopens with the comment when it is sent back', async () => {
    const { worker, coordinator, saveReport, saveTimesheet } = await createWorkedShift();
    await saveReport();
    const { id } = await saveTimesheet();
    await coordinator.api.post(`/timesheets/${id}/review`, {
      decision: 'rejected',
      comment: 'Add your break.',
    });
    await launchApp(worker);

    await openRoute(ROUTES.timesheetById(id));

    expect(await screen.findByText('Add your break.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit timesheet' })).toBeEnabled();
  });

  it('is read-only once submitted', async () => {
    const { worker, shift, saveReport, saveTimesheet } = await createWorkedShift();
    await saveReport();
    await saveTimesheet();
    await launchApp(worker);

    await openRoute(ROUTES.timesheet(shift.id));

    expect(await screen.findByText(/^Waiting for approval/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit timesheet' })).toBeNull();
  });
});

describe('timesheet list', () => {
  it('lists a clocked-out shift under To do', async () => {
    const { worker } = await createWorkedShift();
    await launchApp(worker);

    await openRoute(ROUTES.timesheets);

    expect(await screen.findByRole('button', { name: /^Jack W\..*Report due$/ })).toBeOnTheScreen();
  });

  it('totals the hours of the chosen fortnight', async () => {
    const { worker, saveReport, saveTimesheet } = await createWorkedShift();
    await saveReport();
    await saveTimesheet({ breakMin: 30 });
    await launchApp(worker);
    await openRoute(ROUTES.timesheets);
    expect(await screen.findByText('3.5 hours')).toBeOnTheScreen();

    await press('Previous fortnight');

    expect(await screen.findByText('0 hours')).toBeOnTheScreen();
  });
});
