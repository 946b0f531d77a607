import type { RequestContext } from '../context.ts';
import { extendObject } from '../domain/extend-object.ts';
import { listTimesheetConcerns, type TimesheetConcern } from '../domain/timesheet-review.ts';
import { requireRecord } from '../errors.ts';
import { assertOwnerOrCoordinator } from '../policies/records.ts';
import { listClockEventsByShiftId } from '../repositories/clock-events.ts';
import { listReportsByShiftId } from '../repositories/reports.ts';
import {
  listDecidedTimesheets,
  listSubmittedTimesheets,
  listTimesheetListingsById,
  type TimesheetClaim,
  type TimesheetListing,
} from '../repositories/timesheet-listings.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import type { TimesheetDetail, TimesheetQueueQuery } from '../schemas/timesheet-review.ts';
import { toTimesheet } from './timesheets.ts';

export function listConcerns(
  claim: TimesheetClaim,
  {
    status,
    hasFlaggedClockEvent,
    isOverlapping,
  }: Pick<TimesheetListing, 'status' | 'hasFlaggedClockEvent' | 'isOverlapping'>,
): TimesheetConcern[] {
  const { start, end, shiftEnd, clockInAt, clockOutAt } = claim;
  const isResubmitted = status === 'submitted' && claim.reviewedAt !== null;
  return listTimesheetConcerns({
    start,
    end,
    shiftEnd,
    clockInAt,
    clockOutAt,
    hasFlaggedClockEvent,
    isOverlapping,
    isResubmitted,
  });
}

export function requireVisibleTimesheet(
  { database, organization, caller }: RequestContext,
  timesheetId: string,
): TimesheetListing {
  const listing = requireRecord(
    listTimesheetListingsById(database, organization.id, [timesheetId])[0],
  );
  assertOwnerOrCoordinator(caller, listing.workerId);
  return listing;
}

function buildDetails(
  { database, organization, caller }: RequestContext,
  listings: TimesheetListing[],
): TimesheetDetail[] {
  const isCoordinator = caller.role === 'coordinator';
  const shiftIds = listings.map((listing) => listing.shiftId);
  const reports = listReportsByShiftId(database, organization.id, shiftIds);
  const visibleEvents = listClockEventsByShiftId(database, organization.id, shiftIds).filter(
    (event) => isCoordinator || event.workerId === caller.id,
  );
  return listings.map((listing) => {
    const clockEvents = visibleEvents.filter((event) => event.shiftId === listing.shiftId);
    return extendObject(toTimesheet(listing, organization.timeZone), {
      workerName: listing.workerName,
      clientName: listing.clientName,
      shiftStart: listing.shiftStart,
      shiftEnd: listing.shiftEnd,
      clockInAt: listing.clockInAt,
      clockOutAt: listing.clockOutAt,
      clockEvents,
      flags: [...new Set(clockEvents.flatMap((event) => event.flags))],
      concerns: isCoordinator ? listConcerns(listing, listing) : [],
      report: reports.find((report) => report.shiftId === listing.shiftId) ?? null,
    });
  });
}

export function getTimesheetDetail(context: RequestContext, timesheetId: string): TimesheetDetail {
  return requireRecord(buildDetails(context, [requireVisibleTimesheet(context, timesheetId)])[0]);
}

export function listTimesheetQueue(
  context: RequestContext,
  query: TimesheetQueueQuery,
): Page<TimesheetDetail> {
  const { database, organization } = context;
  const { items, nextCursor } =
    query.view === 'pending'
      ? toPage(
          listSubmittedTimesheets(database, organization.id, query),
          query.limit,
          (row) => row.shiftStart,
        )
      : toPage(
          listDecidedTimesheets(database, organization.id, query),
          query.limit,
          (row) => row.reviewedAt ?? '',
        );
  return { items: buildDetails(context, items), nextCursor };
}
