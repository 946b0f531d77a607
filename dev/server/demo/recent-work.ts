import { addMinutes } from '../../../server/src/domain/instant.ts';
import { recordClockEvent } from '../../../server/src/services/clock-events.ts';
import { createNote } from '../../../server/src/services/notes.ts';
import { saveReport } from '../../../server/src/services/reports.ts';
import { reviewTimesheet } from '../../../server/src/services/timesheet-review.ts';
import { saveTimesheet } from '../../../server/src/services/timesheets.ts';
import type { FeaturedShifts } from './featured-shifts.ts';
import type { DemoProvider } from './provider.ts';
import { buildShiftWork, type ShiftWork } from './shift-work.ts';

/** Sends each part of `work` whose time has passed. Returns the timesheet's id once it is submitted. */
export function submitShiftWork(
  { now, createContext }: DemoProvider,
  work: ShiftWork,
): string | undefined {
  const { shift, clockIn, clockOut, note, submittedAt } = work;
  for (const event of [clockIn, clockOut]) {
    if (event.deviceAt <= now)
      recordClockEvent(createContext(shift.worker, event.deviceAt), shift.id, event);
  }
  if (note.deviceAt <= now) createNote(createContext(shift.worker, note.deviceAt), note);
  if (submittedAt > now) return undefined;

  const context = createContext(shift.worker, submittedAt);
  saveReport(context, work.report);
  return saveTimesheet(context, work.timesheet).record.id;
}

function seedSentBackTimesheet(provider: DemoProvider, { sentBack }: FeaturedShifts): void {
  const work = buildShiftWork(sentBack, 0);
  work.timesheet.km = 0;
  const timesheetId = submitShiftWork(provider, work);
  if (!timesheetId) throw new Error(`Shift sentBack ends at ${sentBack.end}, which is not past`);
  reviewTimesheet(provider.createContext('grace', provider.getHoursAgo(2)), timesheetId, {
    decision: 'rejected',
    comment: 'Please add your kilometres for the drive to TAFE.',
  });
}

function seedFlaggedTimesheets(provider: DemoProvider, featured: FeaturedShifts): void {
  const awayFromHome = buildShiftWork(featured.outsideRadius, 1);
  Object.assign(awayFromHome.clockIn, {
    lat: -33.8938,
    outsideReason: 'Met Omar and his mum at the pool.',
  });
  submitShiftWork(provider, awayFromHome);

  const adjusted = buildShiftWork(featured.adjusted, 3);
  adjusted.timesheet.end = addMinutes(adjusted.clockOut.deviceAt, 30);
  adjusted.timesheet.adjustmentReason =
    'Margaret felt unsteady as I was leaving, so I stayed until her daughter arrived.';
  submitShiftWork(provider, adjusted);
}

function seedWorkedSleepover(provider: DemoProvider, { pastSleepover }: FeaturedShifts): void {
  const work = buildShiftWork(pastSleepover, 1);
  const start = addMinutes(pastSleepover.sleepoverStart, 250);
  work.report.wakeUps = [
    { start, end: addMinutes(start, 25), reason: "Ben's CPAP mask had slipped." },
  ];
  submitShiftWork(provider, work);
}

/** Works the featured shifts that have started. None of their timesheets is approved. */
export function seedFeaturedWork(provider: DemoProvider, featured: FeaturedShifts): void {
  submitShiftWork(provider, buildShiftWork(featured.inProgress, 0));
  const cutShort = buildShiftWork(featured.withIncident, 1);
  Object.assign(cutShort.report, {
    mood: 2,
    summary: 'Wei tripped on the front step and hurt his wrist. I stayed with him at the hospital.',
    handover:
      "Wei's left wrist is in a splint. He will need help with buttons and his glucose meter.",
  });
  submitShiftWork(provider, cutShort);
  seedSentBackTimesheet(provider, featured);
  seedFlaggedTimesheets(provider, featured);
  seedWorkedSleepover(provider, featured);
}
