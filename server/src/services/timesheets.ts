import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { truncateToMinute } from '../domain/period.ts';
import { crossesDaylightSavingChange } from '../domain/time-zone.ts';
import { calculateTimesheetTotals, validateTimesheet } from '../domain/timesheet.ts';
import { assertValidFields, BusinessRuleError, ConflictError, requireRecord } from '../errors.ts';
import { requireOwnShift } from '../policies/shifts.ts';
import { findShiftReport } from '../repositories/reports.ts';
import {
  findShiftTimesheet,
  insertTimesheet,
  updateShiftTimesheet,
  type TimesheetRecord,
} from '../repositories/timesheets.ts';
import type { Report } from '../schemas/reports.ts';
import type { SaveTimesheetBody, Timesheet } from '../schemas/timesheets.ts';
import { diffValues, recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';

export function toTimesheet(record: TimesheetRecord, timeZone: string): Timesheet {
  return {
    id: record.id,
    shiftId: record.shiftId,
    workerId: record.workerId,
    start: record.start,
    end: record.end,
    breakMin: record.breakMin,
    km: record.km,
    adjustmentReason: record.adjustmentReason,
    workedMin: record.workedMin,
    hours: record.hours,
    sleepoverMin: record.sleepoverMin,
    wakeUpMin: record.wakeUpMin,
    crossesDaylightSavingChange: crossesDaylightSavingChange(record.start, record.end, timeZone),
    status: record.status,
    reviewerName: record.reviewerName,
    reviewerComment: record.reviewerComment,
    reviewedAt: record.reviewedAt,
    submittedAt: record.submittedAt,
    updatedAt: record.updatedAt,
  };
}

function assertReadyToSubmit(shift: ShiftRow, report: Report | undefined): void {
  if (!shift.clockOutAt) {
    throw new BusinessRuleError('not_clocked_out', 'Clock out before you submit your timesheet.');
  }
  if (report?.status !== 'submitted') {
    throw new BusinessRuleError(
      'report_required',
      'Complete the shift report before you submit your timesheet.',
    );
  }
}

/** Replaces the shift's draft with `body`, and locks it when `body.status` is `submitted`. */
export function saveTimesheet(
  context: RequestContext,
  body: SaveTimesheetBody,
): CreateResult<Timesheet> {
  const { database, clock, organization, caller } = context;
  return createOnce(context, 'saveTimesheet', body.clientTempId, () => {
    const shift = requireOwnShift(context, body.shiftId);
    const draft = findShiftTimesheet(database, organization.id, shift.id);
    if (draft && draft.status !== 'draft') {
      throw new ConflictError(
        'timesheet_locked',
        `This timesheet has been ${draft.status}. Ask your coordinator to send it back if it needs a change.`,
      );
    }
    const report = findShiftReport(database, organization.id, shift.id);
    const isSubmitted = body.status === 'submitted';
    if (isSubmitted) assertReadyToSubmit(shift, report);
    if (!shift.clockInAt) {
      throw new BusinessRuleError('not_clocked_in', 'Clock in before you start your timesheet.');
    }
    assertValidFields(validateTimesheet(body, shift));

    const now = clock.now();
    const values = {
      ...calculateTimesheetTotals(body, shift, report?.wakeUps),
      start: truncateToMinute(body.start),
      end: truncateToMinute(body.end),
      breakMin: body.breakMin,
      km: body.km,
      adjustmentReason: body.adjustmentReason || null,
      status: body.status,
      submittedAt: isSubmitted ? now : null,
      updatedAt: now,
    };
    const id = draft?.id ?? createId();
    if (draft) {
      updateShiftTimesheet(database, organization.id, shift.id, values);
    } else {
      const keys = { id, shiftId: shift.id, workerId: caller.id, shiftStart: shift.start };
      insertTimesheet(database, organization.id, { ...keys, ...values });
    }
    recordAuditEvent(context, {
      action: isSubmitted ? 'timesheet.submitted' : 'timesheet.saved',
      entityId: id,
      ...(draft ? diffValues(draft, values) : { newValues: values }),
      reason: values.adjustmentReason,
    });
    const saved = requireRecord(findShiftTimesheet(database, organization.id, shift.id));
    return toTimesheet(saved, organization.timeZone);
  });
}
