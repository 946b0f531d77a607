import { describe, expect, it } from 'vitest';
import { evaluateAssignment, type ProposedShift, type WorkerSchedule } from './assignment-rules.ts';
import { getShiftCalendar } from './shift-calendar.ts';

/** Takes `DDTHH:mm` in January 2027 in Sydney. The 11th is a Monday. */
function buildShift(start: string, end: string) {
  return {
    start: new Date(`2027-01-${start}+11:00`).toISOString(),
    end: new Date(`2027-01-${end}+11:00`).toISOString(),
  };
}

function evaluateShift(shift: ProposedShift, schedule: Partial<WorkerSchedule> = {}) {
  const result = evaluateAssignment(shift, getShiftCalendar(shift, 'Australia/Sydney'), {
    isActiveWorker: true,
    shifts: [],
    approvedLeave: [],
    credentials: [],
    unavailablePeriods: [],
    ...schedule,
  });
  return {
    violations: result.violations.map(({ message }) => message),
    warnings: result.warnings.map(({ message }) => message),
  };
}

const MORNING = buildShift('12T09:00', '12T13:00');
const LEAVE_ON_13TH = [{ startDate: '2027-01-13', endDate: '2027-01-13' }];

describe('violations', () => {
  it('names the client and times of an overlapping shift', () => {
    const shifts = [{ ...buildShift('12T12:00', '12T15:00'), clientName: 'Elena R.' }];

    expect(evaluateShift(MORNING, { shifts }).violations).toEqual([
      'With Elena R., 12:00 pm – 3:00 pm',
    ]);
  });

  it('accepts back-to-back shifts', () => {
    expect(
      evaluateShift(MORNING, { shifts: [buildShift('12T13:00', '12T15:00')] }).violations,
    ).toEqual([]);
  });

  it('does not compare a stored shift with itself', () => {
    const shift = { ...MORNING, id: 'shift-1' };

    expect(evaluateShift(shift, { shifts: [shift] }).violations).toEqual([]);
  });

  it('refuses an overnight shift that runs into leave', () => {
    const shift = buildShift('12T20:00', '13T02:00');

    expect(evaluateShift(shift, { approvedLeave: LEAVE_ON_13TH }).violations).toEqual(['On leave']);
  });

  it('accepts a shift that ends at the midnight when leave starts', () => {
    const shift = buildShift('12T20:00', '13T00:00');

    expect(evaluateShift(shift, { approvedLeave: LEAVE_ON_13TH }).violations).toEqual([]);
  });

  it.each([
    ['2027-01-11', ['NDIS worker screening expired']],
    ['2027-01-12', []],
  ])('checks a worker screening that is valid until %s', (expiryDate, expected) => {
    const credentials = [{ type: 'worker_screening', expiryDate } as const];

    expect(evaluateShift(MORNING, { credentials }).violations).toEqual(expected);
  });
});

describe('warnings', () => {
  it('only warns about another expired credential', () => {
    const credentials = [{ type: 'cpr', expiryDate: '2027-01-11' } as const];

    expect(evaluateShift(MORNING, { credentials })).toEqual({
      violations: [],
      warnings: ['CPR expired'],
    });
  });

  it('finds an unavailable period after midnight', () => {
    const unavailablePeriods = [{ weekday: 3, startTime: '00:00', endTime: '24:00' }];

    expect(
      evaluateShift(buildShift('12T20:00', '13T02:00'), { unavailablePeriods }).warnings,
    ).toEqual(['Marked unavailable']);
  });

  it('ignores an unavailable period that starts when the shift ends', () => {
    const unavailablePeriods = [{ weekday: 2, startTime: '13:00', endTime: '24:00' }];

    expect(evaluateShift(MORNING, { unavailablePeriods }).warnings).toEqual([]);
  });

  it.each([
    ['12T10:59', ['Shift under 2 h']],
    ['12T11:00', []],
    ['12T19:00', []],
    ['12T19:01', ['Over 10 h that day']],
  ])('checks the length of a shift from 9:00 to %s', (end, expected) => {
    expect(evaluateShift(buildShift('12T09:00', end)).warnings).toEqual(expected);
  });

  it.each([
    ['12T21:00', []],
    ['12T21:01', ['Day spans over 12 h']],
  ])('checks the span of a day from 9:00 to %s', (end, expected) => {
    expect(evaluateShift(MORNING, { shifts: [buildShift('12T18:00', end)] }).warnings).toEqual(
      expected,
    );
  });

  it.each([
    ['11T23:00', []],
    ['11T23:01', ['9.75 h rest after last shift']],
  ])('checks the rest after a shift that ends at %s', (end, expected) => {
    expect(evaluateShift(MORNING, { shifts: [buildShift('11T18:00', end)] }).warnings).toEqual(
      expected,
    );
  });

  it("checks the rest before the next day's first shift", () => {
    const shifts = [buildShift('13T06:00', '13T09:00')];

    expect(evaluateShift(buildShift('12T18:00', '12T22:00'), { shifts }).warnings).toEqual([
      '8 h rest before next shift',
    ]);
  });

  it.each([
    ['17T11:00', []],
    ['17T11:01', ['Over 38 h']],
  ])('adds a Sunday shift from 9:00 to %s to a week of 36 hours', (end, expected) => {
    const shifts = [10, 11, 12, 13, 14].map((day) => buildShift(`${day}T08:00`, `${day}T17:00`));

    expect(evaluateShift(buildShift('17T09:00', end), { shifts }).warnings).toEqual(expected);
  });

  it('leaves a sleepover period out of working hours', () => {
    const { start: sleepoverStart, end: sleepoverEnd } = buildShift('12T22:00', '13T06:00');
    const shift = { ...buildShift('12T18:00', '13T08:00'), sleepoverStart, sleepoverEnd };

    expect(evaluateShift(shift).warnings).toEqual([]);
  });
});
