import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import { formatShiftTimes } from '../domain/time-format.ts';
import { validateTimesheetReview } from '../domain/timesheet-review.ts';
import { assertValidFields, ConflictError, NotPermittedError } from '../errors.ts';
import {
  listTimesheetListingsById,
  listUnflaggedClaims,
  type TimesheetClaim,
  type TimesheetListing,
} from '../repositories/timesheet-listings.ts';
import { updateShiftTimesheet, type TimesheetChanges } from '../repositories/timesheets.ts';
import type { Cursor } from '../schemas/pagination.ts';
import {
  MAX_BULK_APPROVAL_COUNT,
  type ApprovalPreview,
  type ApprovalResult,
  type ReviewTimesheetBody,
  type TimesheetDetail,
} from '../schemas/timesheet-review.ts';
import { alertUsers, formatAlertBody } from './alert-delivery.ts';
import { diffValues, recordAuditEvent } from './audit.ts';
import { getTimesheetDetail, listConcerns, requireVisibleTimesheet } from './timesheet-queue.ts';

function storeDecision(
  context: RequestContext,
  timesheet: TimesheetListing,
  { decision, comment }: ReviewTimesheetBody,
): void {
  const { database, clock, organization, caller } = context;
  const now = clock.now();
  const changes: TimesheetChanges = {
    ...(decision === 'approved' ? { status: 'approved' } : { status: 'draft', submittedAt: null }),
    reviewerId: caller.id,
    reviewerComment: comment || null,
    reviewedAt: now,
    updatedAt: now,
  };
  updateShiftTimesheet(database, organization.id, timesheet.shiftId, changes);
  recordAuditEvent(context, {
    action: decision === 'approved' ? 'timesheet.approved' : 'timesheet.sent_back',
    entityId: timesheet.id,
    ...diffValues(timesheet, changes),
    reason: comment,
  });
}

function assertReviewable(
  timesheet: TimesheetListing,
  { decision, expectedStatus }: ReviewTimesheetBody,
): void {
  const { status, reviewerName } = timesheet;
  const isAllowed = status === 'submitted' || (status === 'approved' && decision === 'rejected');
  if (isAllowed && (expectedStatus ?? status) === status) return;
  if (!reviewerName) {
    throw new ConflictError('not_submitted', "This timesheet hasn't been submitted yet.");
  }
  const outcome = status === 'approved' ? 'approved it' : 'sent it back';
  throw new ConflictError(
    'already_decided',
    `This timesheet was already decided: ${reviewerName} ${outcome}.`,
  );
}

/** A resubmission restores the status, so only `submittedAt` shows that the hours may have changed. */
function assertNotResubmitted(
  { submittedAt }: TimesheetListing,
  { expectedSubmittedAt }: ReviewTimesheetBody,
): void {
  if (!expectedSubmittedAt || expectedSubmittedAt === submittedAt) return;
  throw new ConflictError(
    'already_decided',
    'This timesheet was sent back and submitted again. Check the new one.',
  );
}

export function reviewTimesheet(
  context: RequestContext,
  timesheetId: string,
  body: ReviewTimesheetBody,
): TimesheetDetail {
  return runInTransaction(context.database, () => {
    const timesheet = requireVisibleTimesheet(context, timesheetId);
    assertReviewable(timesheet, body);
    assertNotResubmitted(timesheet, body);
    assertValidFields(validateTimesheetReview(body));
    storeDecision(context, timesheet, body);
    if (body.decision === 'rejected') {
      const shift = { start: timesheet.shiftStart, end: timesheet.shiftEnd };
      alertUsers(context, [timesheet.workerId], {
        kind: 'timesheet_sent_back',
        title: 'Your timesheet was sent back',
        body: formatAlertBody(formatShiftTimes(shift, context.organization.timeZone), body.comment),
        link: { type: 'timesheet', id: timesheet.id },
      });
    }
    return getTimesheetDetail(context, timesheetId);
  });
}

function isBulkApprovable(timesheet: TimesheetListing): boolean {
  return timesheet.status === 'submitted' && listConcerns(timesheet, timesheet).length === 0;
}

function summarizeTimesheets(timesheets: TimesheetClaim[]): { count: number; hours: number } {
  return { count: timesheets.length, hours: timesheets.reduce((sum, { hours }) => sum + hours, 0) };
}

export function previewTimesheetApproval({
  database,
  organization,
}: RequestContext): ApprovalPreview {
  const reviewState = {
    status: 'submitted',
    hasFlaggedClockEvent: false,
    isOverlapping: false,
  } as const;
  const approvable: TimesheetClaim[] = [];
  let cursor: Cursor | undefined;
  do {
    const batch = listUnflaggedClaims(database, organization.id, {
      cursor,
      limit: MAX_BULK_APPROVAL_COUNT,
    });
    approvable.push(...batch.filter((claim) => listConcerns(claim, reviewState).length === 0));
    const lastRowOfFullBatch = batch[MAX_BULK_APPROVAL_COUNT];
    cursor = lastRowOfFullBatch && {
      sortValue: lastRowOfFullBatch.shiftStart,
      id: lastRowOfFullBatch.id,
    };
  } while (cursor && approvable.length <= MAX_BULK_APPROVAL_COUNT);

  const previewed = approvable.slice(0, MAX_BULK_APPROVAL_COUNT);
  return {
    ...summarizeTimesheets(previewed),
    ids: previewed.map(({ id }) => id),
    hasMore: approvable.length > previewed.length,
  };
}

/** Approves those of the previewed `timesheetIds` that still qualify, and no others. */
export function approveTimesheets(context: RequestContext, timesheetIds: string[]): ApprovalResult {
  const { database, organization } = context;
  return runInTransaction(database, () => {
    const timesheets = listTimesheetListingsById(database, organization.id, timesheetIds);
    if (timesheets.length !== new Set(timesheetIds).size) throw new NotPermittedError();

    const approvable = timesheets.filter(isBulkApprovable);
    for (const timesheet of approvable) storeDecision(context, timesheet, { decision: 'approved' });
    return {
      ...summarizeTimesheets(approvable),
      skippedIds: timesheets
        .filter((timesheet) => !isBulkApprovable(timesheet))
        .map(({ id }) => id),
    };
  });
}
