import type { RequestContext } from '../context.ts';
import { getMissingClockKind } from '../domain/clock.ts';
import { extendObject } from '../domain/extend-object.ts';
import {
  toInstantRange,
  validateLocalDateRange,
  type InstantRange,
  type LocalDateRange,
} from '../domain/local-date-range.ts';
import { assertValidFields } from '../errors.ts';
import { toShift } from '../policies/shifts.ts';
import { listReportedShiftIds } from '../repositories/reports.ts';
import type { ShiftListing } from '../repositories/shift-listings.ts';
import { listTimesheetsByShiftId } from '../repositories/timesheets.ts';
import {
  listPastShiftListings,
  listTimesheetShiftListings,
  sumTimesheets,
} from '../repositories/worked-shifts.ts';
import { countDueTimesheets } from '../repositories/worker-shifts.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import type {
  OwnTimesheetPage,
  OwnTimesheetsQuery,
  PastShiftsQuery,
  WorkedShift,
} from '../schemas/worked-shifts.ts';
import { toTimesheet } from './timesheets.ts';

function resolveRange({ organization }: RequestContext, dates: LocalDateRange): InstantRange {
  assertValidFields(validateLocalDateRange(dates));
  return toInstantRange(dates, organization.timeZone);
}

/** `listings` are up to `limit + 1` of the caller's own shifts. */
function buildPage(
  context: RequestContext,
  listings: ShiftListing[],
  limit: number,
): Page<WorkedShift> {
  const { database, clock, organization, caller } = context;
  const now = clock.now();
  const shiftIds = listings.map((listing) => listing.id);
  const reportedShiftIds = new Set(listReportedShiftIds(database, organization.id, shiftIds));
  const timesheetsByShiftId = new Map(
    listTimesheetsByShiftId(database, organization.id, shiftIds).map((record) => [
      record.shiftId,
      toTimesheet(record, organization.timeZone),
    ]),
  );
  const workedShifts = listings.map((listing) =>
    extendObject(toShift(listing, caller, now), {
      missingClockKind: getMissingClockKind(listing, now),
      isReportSubmitted: reportedShiftIds.has(listing.id),
      timesheet: timesheetsByShiftId.get(listing.id) ?? null,
    }),
  );
  return toPage(workedShifts, limit, (shift) => shift.start);
}

export function listPastShifts(context: RequestContext, query: PastShiftsQuery): Page<WorkedShift> {
  const { database, clock, organization, caller } = context;
  const filter = {
    ...resolveRange(context, query),
    workerId: caller.id,
    search: query.search,
    now: clock.now(),
  };
  return buildPage(
    context,
    listPastShiftListings(database, organization.id, filter, query),
    query.limit,
  );
}

function calculateTotals(
  { database, organization, caller }: RequestContext,
  { from, to }: InstantRange,
): OwnTimesheetPage['totals'] {
  if (!from || !to) return null;
  const range = { workerId: caller.id, from, to };
  const approved = sumTimesheets(database, organization.id, range, 'approved');
  const submitted = sumTimesheets(database, organization.id, range, 'submitted');
  return {
    hours: approved.hours + submitted.hours,
    approvedHours: approved.hours,
    submittedHours: submitted.hours,
    km: Math.round((approved.km + submitted.km) * 100) / 100,
  };
}

export function listOwnTimesheets(
  context: RequestContext,
  query: OwnTimesheetsQuery,
): OwnTimesheetPage {
  const { database, organization, caller } = context;
  const range = resolveRange(context, query);
  const filter = { ...range, workerId: caller.id, status: query.status };
  const listings = listTimesheetShiftListings(database, organization.id, filter, query);
  return {
    ...buildPage(context, listings, query.limit),
    toDoCount: countDueTimesheets(database, organization.id, caller.id),
    totals: calculateTotals(context, range),
  };
}
