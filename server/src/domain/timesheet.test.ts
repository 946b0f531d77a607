import { describe, expect, it } from 'vitest';
import {
  calculateTimesheetHours,
  calculateTimesheetTotals,
  isTimesheetAdjusted,
  parseDecimal,
  validateTimesheet,
} from './timesheet.ts';

const toUtc = (time: string) => new Date(`2027-01-11T${time}Z`).toISOString();
const NO_SLEEPOVER = { sleepoverStart: null, sleepoverEnd: null };
const SHIFT = { ...NO_SLEEPOVER, clockInAt: toUtc('09:00'), clockOutAt: toUtc('13:00') };
const CLAIM = {
  status: 'submitted',
  start: toUtc('09:00'),
  end: toUtc('13:00'),
  breakMin: 0,
  km: 0,
} as const;

describe('calculateTimesheetHours', () => {
  it.each([
    [240, 30, 3.5],
    [247, 0, 4],
    [248, 0, 4.25],
    [20, 0, 0.25],
  ])('rounds %i minutes less a %i-minute break to %d hours', (minutes, breakMin, expected) => {
    expect(calculateTimesheetHours(minutes, breakMin)).toBe(expected);
  });
});

describe('calculateTimesheetTotals', () => {
  const sleepover = { sleepoverStart: toUtc('11:00'), sleepoverEnd: toUtc('19:00') };

  it('truncates both times to the minute', () => {
    const claim = { start: toUtc('09:00:59'), end: toUtc('13:08:00'), breakMin: 0 };

    expect(calculateTimesheetTotals(claim, NO_SLEEPOVER).workedMin).toBe(248);
  });

  it('leaves out only the part of a sleepover inside the claimed times', () => {
    expect(calculateTimesheetTotals(CLAIM, sleepover)).toMatchObject({
      hours: 2,
      sleepoverMin: 120,
    });
  });

  it('does not count wake-up minutes that are already paid as hours', () => {
    const wakeUps = [{ start: toUtc('10:50'), end: toUtc('11:15') }];

    expect(calculateTimesheetTotals(CLAIM, sleepover, wakeUps).wakeUpMin).toBe(15);
  });
});

describe('isTimesheetAdjusted', () => {
  it("ignores the seconds of a clock event, which the worker can't see", () => {
    const claim = { ...CLAIM, start: toUtc('08:55') };

    expect(isTimesheetAdjusted(claim, { ...SHIFT, clockInAt: toUtc('09:00:40') })).toBe(false);
  });

  it('detects an end 6 minutes after the clock-out', () => {
    expect(isTimesheetAdjusted({ ...CLAIM, end: toUtc('13:06') }, SHIFT)).toBe(true);
  });
});

describe('validateTimesheet', () => {
  it.each([
    [{ end: toUtc('09:00') }, { end: 'The end must be after the start.' }],
    [
      { end: '2027-01-15T13:00:00.000Z' },
      { end: 'A timesheet can cover at most 72 hours. Check the dates.' },
    ],
    [{ breakMin: 240 }, { breakMin: 'The break must be shorter than the time you worked.' }],
    [{ breakMin: -1 }, { breakMin: 'Enter the break in whole minutes.' }],
    [{ breakMin: 7.5 }, { breakMin: 'Enter the break in whole minutes.' }],
    [{ km: 1000.1 }, { km: 'Enter a distance from 0 to 1,000 km.' }],
    [{ km: NaN }, { km: 'Enter a distance from 0 to 1,000 km.' }],
  ])('rejects %o', (values, expected) => {
    expect(validateTimesheet({ ...CLAIM, adjustmentReason: 'Ran late', ...values }, SHIFT)).toEqual(
      expected,
    );
  });

  it('accepts a draft with adjusted times and no reason', () => {
    expect(validateTimesheet({ ...CLAIM, status: 'draft', start: toUtc('08:00') }, SHIFT)).toEqual(
      {},
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    ['.5', 0.5],
    ['12.', 12],
    ['', null],
    ['-3', null],
    ['1e3', null],
    ['1,000', null],
    ['1,2.3', null],
  ])('parses "%s" as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });
});
