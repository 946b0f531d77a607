import { describe, expect, it } from 'vitest';
import { addDays, calculateDaysBetween, getWeekStart } from './local-date.ts';

describe('local dates', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('counts whole days across a daylight-saving change', () => {
    expect(calculateDaysBetween('2027-03-01', '2027-04-05')).toBe(35);
  });

  it.each([
    ['2027-01-11', '2027-01-11'],
    ['2027-01-17', '2027-01-11'],
    ['2027-01-01', '2026-12-28'],
  ])('starts the week of %s on Monday %s', (date, expected) => {
    expect(getWeekStart(date)).toBe(expected);
  });
});
