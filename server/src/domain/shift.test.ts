import { describe, expect, it } from 'vitest';
import { resolveShiftTimes, validateShiftDetails } from './shift.ts';

const SYDNEY = 'Australia/Sydney';

describe('resolveShiftTimes', () => {
  it('puts an end before the start on the next date', () => {
    const form = { date: '2027-03-07', startTime: '20:00', endTime: '02:00' };

    expect(resolveShiftTimes(form, 'Australia/Melbourne').times).toMatchObject({
      start: '2027-03-07T09:00:00.000Z',
      end: '2027-03-07T15:00:00.000Z',
    });
  });

  it('refuses a start that daylight saving skips', () => {
    const form = { date: '2027-10-03', startTime: '02:30', endTime: '06:00' };

    expect(resolveShiftTimes(form, SYDNEY)).toEqual({
      times: null,
      fieldErrors: {
        start:
          "There's no 2:30 am on Sun 3 Oct, because daylight saving starts. Choose another time.",
      },
    });
  });

  it('takes the first occurrence of a repeated time', () => {
    const form = { date: '2027-04-04', startTime: '02:30', endTime: '06:00' };

    expect(resolveShiftTimes(form, SYDNEY).times?.start).toBe('2027-04-03T15:30:00.000Z');
  });

  it('dates a sleepover that starts after midnight on the next date', () => {
    const sleepover = { startTime: '00:30', endTime: '06:00' };
    const form = { date: '2027-01-11', startTime: '18:00', endTime: '08:00', sleepover };

    expect(resolveShiftTimes(form, SYDNEY).times).toMatchObject({
      sleepoverStart: '2027-01-11T13:30:00.000Z',
      sleepoverEnd: '2027-01-11T19:00:00.000Z',
    });
  });

  it('refuses a sleepover that ends after the shift', () => {
    const sleepover = { startTime: '22:00', endTime: '09:00' };
    const form = { date: '2027-01-11', startTime: '18:00', endTime: '08:00', sleepover };

    expect(resolveShiftTimes(form, SYDNEY).fieldErrors).toEqual({
      sleepoverEnd: 'The sleepover must end during the shift.',
    });
  });

  it('names the limit for a shift over 48 hours', () => {
    const form = {
      date: '2027-01-11',
      startTime: '09:00',
      endDate: '2027-01-13',
      endTime: '09:01',
    };

    expect(resolveShiftTimes(form, SYDNEY).fieldErrors).toEqual({
      end: 'A shift can be at most 48 hours long.',
    });
  });
});

describe('validateShiftDetails', () => {
  it('names the limit for 51 tasks', () => {
    expect(validateShiftDetails({ tasks: Array(51).fill('Lunch') })).toEqual({
      tasks: 'A shift can have at most 50 tasks.',
    });
  });
});
