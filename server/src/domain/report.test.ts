import { describe, expect, it } from 'vitest';
import { validateReport, type ReportValues } from './report.ts';

const toUtc = (time: string) => `2027-01-11T${time}:00.000Z`;
const buildWakeUp = (start: string, end: string, reason = 'Toilet') => ({
  start: toUtc(start),
  end: toUtc(end),
  reason,
});
const SHIFT = { sleepoverStart: toUtc('11:00'), sleepoverEnd: toUtc('19:00') };
const REPORT: ReportValues = {
  status: 'submitted',
  mood: 4,
  mealsFluids: '',
  medicationGiven: false,
  medicationDetail: '',
  summary: 'A quiet night.',
  handover: '',
  wakeUps: [],
};

describe('validateReport', () => {
  it.each([0, 6, 2.5])('rejects a mood of %d in a draft', (mood) => {
    expect(validateReport({ ...REPORT, status: 'draft', mood }, SHIFT)).toEqual({
      mood: 'Choose a mood from 1 to 5.',
    });
  });

  it('requires detail when medication was given', () => {
    expect(validateReport({ ...REPORT, medicationGiven: true }, SHIFT)).toEqual({
      medicationDetail: 'Add the medication, dose and time.',
    });
  });

  it.each([
    ['A wake-up must end after it starts.', [buildWakeUp('15:00', '15:00')]],
    ['A wake-up must be during the sleepover. Check its times.', [buildWakeUp('19:00', '19:20')]],
    ['Say why you were woken.', [buildWakeUp('15:00', '15:20', ' ')]],
    [
      'Two wake-ups overlap. Check their times.',
      [buildWakeUp('15:00', '15:20'), buildWakeUp('15:19', '15:30')],
    ],
  ])('rejects wake-ups with "%s"', (expected, wakeUps) => {
    expect(validateReport({ ...REPORT, wakeUps }, SHIFT)).toEqual({ wakeUps: expected });
  });

  it('accepts back-to-back wake-ups', () => {
    const wakeUps = [buildWakeUp('15:00', '15:20'), buildWakeUp('15:20', '15:30')];

    expect(validateReport({ ...REPORT, wakeUps }, SHIFT)).toEqual({});
  });
});
