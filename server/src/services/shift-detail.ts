import type { RequestContext } from '../context.ts';
import { getProfileAccessEnd, isAssignmentActive } from '../domain/client-access.ts';
import { requireRecord } from '../errors.ts';
import { canSeeShiftClient, requireVisibleShift, toShift } from '../policies/shifts.ts';
import { listClockEventsByShiftId } from '../repositories/clock-events.ts';
import { listLatestHandovers } from '../repositories/handovers.ts';
import { listNotesByShiftId } from '../repositories/notes.ts';
import { listReportsByShiftId } from '../repositories/reports.ts';
import { listShiftSupplements, type ShiftSupplement } from '../repositories/shift-details.ts';
import type { ShiftListing } from '../repositories/shift-listings.ts';
import { listTimesheetsByShiftId } from '../repositories/timesheets.ts';
import type { Handover } from '../schemas/reports.ts';
import type { ShiftDetail } from '../schemas/shift-detail.ts';
import { toTimesheet } from './timesheets.ts';

type ShiftRecords = Pick<ShiftDetail, 'clockEvents' | 'shiftNotes' | 'report' | 'timesheet'>;

/** Loads the records of `shiftIds` that the caller may see, and returns a lookup by shift id. */
function loadShiftRecords(
  { database, organization, caller }: RequestContext,
  shiftIds: string[],
): (shiftId: string) => ShiftRecords {
  const clockEvents = listClockEventsByShiftId(database, organization.id, shiftIds);
  const notes = listNotesByShiftId(database, organization.id, shiftIds);
  const reports = listReportsByShiftId(database, organization.id, shiftIds);
  const timesheets = listTimesheetsByShiftId(database, organization.id, shiftIds);

  return (shiftId) => {
    const isVisible = (record: { shiftId: string }, ownerId: string) =>
      record.shiftId === shiftId && (caller.role === 'coordinator' || ownerId === caller.id);
    const timesheet = timesheets.find((row) => isVisible(row, row.workerId));
    return {
      clockEvents: clockEvents.filter((event) => isVisible(event, event.workerId)),
      shiftNotes: notes.filter((note) => isVisible(note, note.authorId)),
      report: reports.find((report) => isVisible(report, report.authorId)) ?? null,
      timesheet: timesheet ? toTimesheet(timesheet, organization.timeZone) : null,
    };
  };
}

function loadHandoversByClientId(
  { database, organization, caller }: RequestContext,
  listings: ShiftListing[],
): Map<string, Handover[]> {
  const clientIds = listings
    .filter(
      (listing) => caller.role === 'coordinator' || isAssignmentActive(listing.viewerAssignment),
    )
    .map((listing) => listing.clientId);
  return new Map(
    [...new Set(clientIds)].map((clientId) => [
      clientId,
      listLatestHandovers(database, organization.id, clientId),
    ]),
  );
}

// The reason is a coordinator's text about the client, so it is hidden along with the client.
function toCancellation(
  supplement: ShiftSupplement,
  canOpenClient: boolean,
): ShiftDetail['cancellation'] {
  if (!supplement.cancelledAt) return null;
  return {
    at: supplement.cancelledAt,
    byName: supplement.cancelledByName,
    reason: canOpenClient ? supplement.cancelReason : null,
  };
}

/** Builds the details of shifts that are visible to the caller. */
export function buildShiftDetails(
  context: RequestContext,
  listings: ShiftListing[],
): ShiftDetail[] {
  const { database, clock, organization, caller } = context;
  const now = clock.now();
  const shiftIds = listings.map((listing) => listing.id);
  const supplements = listShiftSupplements(database, organization.id, shiftIds);
  const getRecords = loadShiftRecords(context, shiftIds);
  const handoversByClientId = loadHandoversByClientId(context, listings);

  return listings.map((listing) => {
    const supplement = requireRecord(supplements.find(({ shiftId }) => shiftId === listing.id));
    const canOpenClient = canSeeShiftClient(listing, caller, now);
    const assignment = caller.role === 'worker' && canOpenClient ? listing.viewerAssignment : null;
    return {
      ...toShift(listing, caller, now),
      ...getRecords(listing.id),
      medicalAlerts: canOpenClient ? supplement.medicalAlerts : '',
      canOpenClient,
      clientAccessEndsAt: assignment && getProfileAccessEnd(assignment),
      handovers: handoversByClientId.get(listing.clientId) ?? [],
      cancellation: toCancellation(supplement, canOpenClient),
      isClockCorrectionRequested:
        supplement.clockCorrectionRequestedAt !== null && !listing.clockOutAt,
    };
  });
}

export function getShiftDetail(context: RequestContext, shiftId: string): ShiftDetail {
  return requireRecord(buildShiftDetails(context, [requireVisibleShift(context, shiftId)])[0]);
}
