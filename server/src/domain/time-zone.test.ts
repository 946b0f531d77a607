import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import { addMinutes, calculateMinutesBetween } from './instant.ts';
import {
  crossesDaylightSavingChange,
  existsInTimeZone,
  getStartOfDay,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from './time-zone.ts';

const SYDNEY = 'Australia/Sydney';
const PROPERTY_OPTIONS = { numRuns: 1000 };

const timeZoneArbitrary = fc.constantFrom(
  ...['Sydney', 'Adelaide', 'Brisbane', 'Perth', 'Darwin', 'Hobart', 'Lord_Howe', 'Eucla'].map(
    (city) => `Australia/${city}`,
  ),
);

/** Daylight saving changes on the first Sunday of April and of October, so half the dates are near one. */
const plainDateTimeArbitrary = fc
  .record({
    year: fc.integer({ min: 2009, max: 2060 }),
    month: fc.oneof(fc.constantFrom(4, 10), fc.integer({ min: 1, max: 12 })),
    day: fc.oneof(fc.integer({ min: 1, max: 7 }), fc.integer({ min: 1, max: 31 })),
    hour: fc.oneof(fc.constantFrom(0, 1, 2, 3, 15, 16), fc.integer({ min: 0, max: 23 })),
    minute: fc.integer({ min: 0, max: 59 }),
  })
  .map((fields) => Temporal.PlainDateTime.from(fields));

function toLocal(dateTime: Temporal.PlainDateTime | Temporal.ZonedDateTime) {
  return {
    date: dateTime.toPlainDate().toString(),
    time: dateTime.toPlainTime().toString({ smallestUnit: 'minute' }),
  };
}

function assertForAllTimes(check: (dateTime: Temporal.PlainDateTime, timeZone: string) => void) {
  fc.assert(fc.property(plainDateTimeArbitrary, timeZoneArbitrary, check), PROPERTY_OPTIONS);
}

describe('agreement with Temporal', () => {
  it('converts an instant to the same wall-clock time', () => {
    assertForAllTimes((dateTime, timeZone) => {
      const expected = toLocal(dateTime.toZonedDateTime('UTC').withTimeZone(timeZone));
      expect(toLocalDateTime(`${dateTime.toString()}.999Z`, timeZone)).toEqual(expected);
    });
  });

  it('converts a wall-clock time to the same instant', () => {
    assertForAllTimes((dateTime, timeZone) => {
      const expectedMs = dateTime.toZonedDateTime(timeZone).epochMilliseconds;
      expect(Date.parse(toInstant(toLocal(dateTime), timeZone))).toBe(expectedMs);
    });
  });

  it('finds the same skipped times', () => {
    assertForAllTimes((dateTime, timeZone) => {
      const expected = dateTime.toZonedDateTime(timeZone).toPlainDateTime().equals(dateTime);
      expect(existsInTimeZone(toLocal(dateTime), timeZone)).toBe(expected);
    });
  });
});

describe('toInstant', () => {
  it.each([
    ['2027-01-18', '2027-01-17T22:30:00.000Z'],
    ['2027-07-19', '2027-07-18T23:30:00.000Z'],
  ])('converts 09:00 in Adelaide on %s', (date, expected) => {
    expect(toInstant({ date, time: '09:00' }, 'Australia/Adelaide')).toBe(expected);
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(toInstant({ date: '2027-04-04', time: '02:30' }, SYDNEY)).toBe(
      '2027-04-03T15:30:00.000Z',
    );
  });

  it.each([
    [SYDNEY, '2027-04-03', '2027-04-04', 9],
    [SYDNEY, '2027-10-02', '2027-10-03', 7],
    ['Australia/Brisbane', '2027-04-03', '2027-04-04', 8],
    ['Australia/Brisbane', '2027-10-02', '2027-10-03', 8],
  ])('in %s, 22:00 on %s to 06:00 on %s is %i hours', (timeZone, startDate, endDate, hourCount) => {
    const start = toInstant({ date: startDate, time: '22:00' }, timeZone);
    const end = toInstant({ date: endDate, time: '06:00' }, timeZone);

    expect(calculateMinutesBetween(start, end) / 60).toBe(hourCount);
  });
});

describe('local times', () => {
  it('reports that 02:30 on 3 October does not exist in Sydney', () => {
    expect(existsInTimeZone({ date: '2027-10-03', time: '02:30' }, SYDNEY)).toBe(false);
  });

  it('puts 60 minutes before 03:30 on 3 October at 01:30', () => {
    const start = toInstant({ date: '2027-10-03', time: '03:30' }, SYDNEY);

    expect(toLocalDateTime(addMinutes(start, -60), SYDNEY).time).toBe('01:30');
  });

  it('dates 07:30 in Brisbane by the local date, not the UTC date', () => {
    expect(toLocalDate('2027-09-19T21:30:00.000Z', 'Australia/Brisbane')).toBe('2027-09-20');
  });

  it('starts a day at local midnight', () => {
    expect(getStartOfDay('2027-01-01', SYDNEY)).toBe('2026-12-31T13:00:00.000Z');
  });

  it.each([
    [SYDNEY, true],
    ['Australia/Brisbane', false],
  ])('in %s, the night of 3 April crossing a change is %s', (timeZone, expected) => {
    expect(
      crossesDaylightSavingChange('2027-04-03T11:00:00.000Z', '2027-04-03T20:00:00.000Z', timeZone),
    ).toBe(expected);
  });
});
