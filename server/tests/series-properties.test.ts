import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, it } from 'vitest';
import type { ShiftRow } from '../src/database/schema/shifts.ts';
import { requireRecord } from '../src/errors.ts';
import { setUpSeriesProvider } from './support/shift-series.ts';

const TIME_ZONES = ['Sydney', 'Adelaide', 'Brisbane', 'Perth'].map((city) => `Australia/${city}`);
const RUN_OPTIONS = { seed: 2027, numRuns: 8 };
const TIMEOUT_MS = 60_000;

// A series that starts in March meets the April change at once, and October's through the job.
const NOW = '2027-02-28T00:00Z';
const JOB_DATE = '2027-04-19';
const END_DATE = '2027-10-10';

// Daylight saving skips or repeats 02:00 to 03:00 on a Sunday, so those hours are favoured.
const localTime = fc
  .tuple(fc.oneof(fc.nat(23), fc.integer({ min: 1, max: 3 })), fc.constantFrom(0, 30))
  .map(([hour, minute]) => new Temporal.PlainTime(hour, minute).toString().slice(0, 5));
const scheduleFields = {
  startTime: localTime,
  endTime: localTime,
  weekdays: fc.uniqueArray(fc.oneof(fc.integer({ min: 1, max: 7 }), fc.constantFrom(6, 7)), {
    minLength: 1,
    maxLength: 3,
  }),
  intervalWeeks: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 4 })),
};
const schedule = fc.record(scheduleFields);
const pattern = fc.record({
  ...scheduleFields,
  startDate: fc.integer({ min: 10, max: 31 }).map((day) => `2027-03-${day}`),
  endDate: fc.constant(END_DATE),
});
type Pattern = typeof pattern extends fc.Arbitrary<infer Value> ? Value : never;

/** Temporal is the oracle: it shares no date or time zone code with the server. */
function listExpectedDates({ startDate, weekdays, intervalWeeks }: Pattern) {
  const firstDate = Temporal.PlainDate.from(startDate);
  const dates: string[] = [];
  let monday = firstDate.subtract({ days: firstDate.dayOfWeek - 1 });
  for (; monday.toString() <= END_DATE; monday = monday.add({ weeks: intervalWeeks })) {
    dates.push(...weekdays.map((weekday) => monday.add({ days: weekday - 1 }).toString()));
  }
  return dates.filter((date) => date >= startDate && date <= END_DATE).sort();
}

function getExpectedTimes(date: string, { startTime, endTime }: Pattern, timeZone: string) {
  const localStart = Temporal.PlainDateTime.from(`${date}T${startTime}`);
  const localEnd = localStart.withPlainTime(endTime).add({ days: endTime > startTime ? 0 : 1 });
  const start = localStart.toZonedDateTime(timeZone).toInstant();
  const end = localEnd.toZonedDateTime(timeZone).toInstant();
  const isOrdered = Temporal.Instant.compare(start, end) < 0;
  const format = { smallestUnit: 'millisecond' } as const;
  return {
    start: start.toString(format),
    end: (isOrdered
      ? end
      : start.add(localStart.until(localEnd, { largestUnit: 'minute' }))
    ).toString(format),
  };
}

function listActiveShifts(shifts: ShiftRow[]) {
  return shifts.filter(({ status }) => status !== 'cancelled');
}

/** One worker holds two series. The first is edited from its first shift, then the job runs twice. */
async function runScenario(timeZone: string, [first, second, changes]: Scenario) {
  const { coordinator, createSeries, runJobOn } = await setUpSeriesProvider({ timeZone, now: NOW });
  const firstSeries = await createSeries(first);
  const secondSeries = await createSeries(second);
  const fromShift = requireRecord(firstSeries.listShifts()[0]);
  await coordinator.api
    .patch(firstSeries.url, { ...changes, version: 1, fromShiftId: fromShift.id })
    .expect(200);
  await runJobOn(JOB_DATE);
  await runJobOn(JOB_DATE);

  const edited = { ...first, ...changes, startDate: fromShift.seriesDate ?? '' };
  return [
    { pattern: edited, shifts: listActiveShifts(firstSeries.listShifts()) },
    { pattern: second, shifts: listActiveShifts(secondSeries.listShifts()) },
  ];
}

const scenario = fc.tuple(pattern, pattern, schedule);
type Scenario = typeof scenario extends fc.Arbitrary<infer Value> ? Value : never;

describe.each(TIME_ZONES)('a series in %s', { timeout: TIMEOUT_MS }, (timeZone) => {
  function assertProperty(check: (results: Awaited<ReturnType<typeof runScenario>>) => void) {
    const property = fc.asyncProperty(scenario, async (values) =>
      check(await runScenario(timeZone, values)),
    );
    return fc.assert(property, RUN_OPTIONS);
  }

  it('has exactly one shift for each date of its pattern', () =>
    assertProperty((results) => {
      for (const { pattern, shifts } of results) {
        expect(shifts.map(({ seriesDate }) => seriesDate)).toEqual(listExpectedDates(pattern));
      }
    }));

  it('keeps its local times', () =>
    assertProperty((results) => {
      for (const { pattern, shifts } of results) {
        expect(shifts.map(({ start, end }) => ({ start, end }))).toEqual(
          listExpectedDates(pattern).map((date) => getExpectedTimes(date, pattern, timeZone)),
        );
      }
    }));

  it('never double-books its worker', () =>
    assertProperty((results) => {
      const heldShifts = results.flatMap(({ shifts }) => shifts).filter(({ workerId }) => workerId);
      const overlappingShifts = heldShifts.filter((shift) =>
        heldShifts.some(
          (other) => other !== shift && other.start < shift.end && shift.start < other.end,
        ),
      );
      expect(overlappingShifts).toEqual([]);
    }));
});
