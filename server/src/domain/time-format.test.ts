import { describe, expect, it } from 'vitest';
import { formatLocalTime, formatShiftTimes, formatTime } from './time-format.ts';

describe('time formats', () => {
  it.each([
    ['00:05', '12:05 am'],
    ['09:00', '9:00 am'],
    ['12:00', '12:00 pm'],
    ['23:59', '11:59 pm'],
  ])('writes %s as %s', (time, expected) => {
    expect(formatLocalTime(time)).toBe(expected);
  });

  it("uses the given zone, not the host's", () => {
    expect(formatTime('2027-01-18T01:00:00.000Z', 'Australia/Perth')).toBe('9:00 am');
  });

  it("uses the offset of the shift's own date", () => {
    const shift = { start: '2027-10-03T19:00:00.000Z', end: '2027-10-03T23:00:00.000Z' };

    expect(formatShiftTimes(shift, 'Australia/Sydney')).toBe('Mon 4 Oct, 6:00 am – 10:00 am');
  });

  it('names the day on which an overnight shift ends', () => {
    const shift = { start: '2027-03-07T09:00:00.000Z', end: '2027-03-07T15:00:00.000Z' };

    expect(formatShiftTimes(shift, 'Australia/Melbourne')).toBe('Sun 7 Mar, 8:00 pm – Mon 2:00 am');
  });
});
