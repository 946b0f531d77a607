import { describe, expect, it } from 'vitest';
import { listUnstartedShifts } from '../src/repositories/shift-staffing.ts';
import { validateAssignmentSequence } from '../src/services/assignment-validation.ts';
import { cancelShifts, reopenShifts } from '../src/services/shift-staffing.ts';
import { buildTimes, setUpStaffing } from './support/staffing.ts';

async function setUpRoster() {
  const staffing = await setUpStaffing();
  const { server, organization, coordinator, createShift } = staffing;
  return {
    ...staffing,
    context: { ...server.context, organization, caller: coordinator },
    shifts: [12, 13, 14].map((day) => createShift(buildTimes(day, '09:00', '13:00'))),
  };
}

describe('reopenShifts', () => {
  it('sends a worker one alert for three shifts', async () => {
    const { context, shifts, worker, listAlerts } = await setUpRoster();

    reopenShifts(context, shifts, 'Leave approved');

    expect(listAlerts(worker)).toMatchObject([{ title: '3 shifts were taken off your roster' }]);
  });

  it('leaves a shift in progress with its worker', async () => {
    const { context, createShift } = await setUpRoster();

    expect(
      reopenShifts(context, [createShift({ status: 'in_progress' })], 'Leave approved'),
    ).toEqual([]);
  });
});

describe('cancelShifts', () => {
  it('sends a worker one alert for three shifts', async () => {
    const { context, shifts, worker, listAlerts } = await setUpRoster();

    cancelShifts(context, shifts, 'Moved interstate.');

    expect(listAlerts(worker)).toMatchObject([
      {
        title: '3 of your shifts were cancelled',
        body: 'From Tue 12 Jan, 9:00 am – 1:00 pm · Moved interstate',
      },
    ]);
  });
});

describe('listUnstartedShifts', () => {
  it('lists the shifts that start after now and before the end of the range', async () => {
    const { server, shifts, worker } = await setUpRoster();
    const { start: now, end: to } = buildTimes(12, '09:00', '09:00', 14);

    const listed = listUnstartedShifts(server.database, worker.orgId, {
      workerId: worker.id,
      now,
      to,
    });

    expect(listed).toEqual([shifts[1]]);
  });
});

describe('validateAssignmentSequence', () => {
  it('counts earlier shifts of the sequence towards the week', async () => {
    const { context, otherWorker } = await setUpRoster();
    const shifts = [18, 19, 20, 21].map((day) => buildTimes(day, '08:00', '18:00'));

    const results = validateAssignmentSequence(context, otherWorker.id, shifts);

    expect(results.map(({ warnings }) => warnings)).toEqual([
      [],
      [],
      [],
      [{ code: 'weekly_hours', message: 'Over 38 h' }],
    ]);
  });
});
