import { formatLeavePeriod, LEAVE_TYPE_LABELS } from '@domain/leave';
import { formatCount } from '@domain/text';
import { formatShiftTimes } from '@domain/time-format';
import {
  api,
  type Incident,
  type LeaveApplication,
  type Shift,
  type ShiftRequest,
  type Timesheet,
} from '@/api/generated';
import { formatIncidentTitle } from '@/lib/format/incidents';
import { getFirstName } from '@/lib/format/names';
import type { AppDispatch } from '@/lib/store/store';

interface DecisionInput {
  comment: string;
  selectedShiftIds: string[];
}

/** One outcome for a queue item: the text of its sheet, and its request. */
export interface Decision {
  itemId: string;
  title: string;
  subtitle: string;
  /** The effect, in the user's words. */
  message: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  /** Makes the comment required. */
  blankCommentMessage?: string;
  /** The shifts from which the coordinator picks `selectedShiftIds`. */
  selectableShifts?: Shift[];
  send(dispatch: AppDispatch, input: DecisionInput): Promise<unknown>;
}

type Outcome = 'approved' | 'rejected';

const UNTRACKED = { track: false };

export function createRequestDecision(
  request: ShiftRequest,
  decision: Outcome,
  timeZone: string,
): Decision {
  const firstName = getFirstName(request.workerName);
  const approvalEffects = [
    `${firstName} gets the shift and an alert.`,
    request.otherRequests.length > 0 && "Everyone else who asked is told it's filled.",
    request.check?.createsAssignment && `${firstName} can then see the client's profile.`,
  ];
  const text =
    decision === 'approved'
      ? {
          title: 'Approve this request?',
          message: approvalEffects.filter(Boolean).join(' '),
          confirmLabel: 'Approve request',
          successMessage: `${firstName} has the shift`,
        }
      : {
          title: 'Reject this request?',
          message: `${firstName} gets an alert, and the shift stays open.`,
          confirmLabel: 'Reject request',
          successMessage: 'Request rejected',
          isDestructive: true,
        };
  return {
    ...text,
    itemId: request.id,
    subtitle: `${request.workerName}\n${formatShiftTimes(request.shift, timeZone)}`,
    send: (dispatch, { comment }) =>
      dispatch(
        api.endpoints.reviewShiftRequest.initiate(
          { id: request.id, body: { decision, comment } },
          UNTRACKED,
        ),
      ).unwrap(),
  };
}

export function createTimesheetDecision(
  timesheet: Timesheet & { workerName: string },
  decision: Outcome,
  timeZone: string,
): Decision {
  const firstName = getFirstName(timesheet.workerName);
  const hours = formatCount(timesheet.hours, 'hour');
  // The state on screen, so that the server refuses a decision made on outdated hours.
  const expectedStatus = timesheet.status === 'approved' ? 'approved' : 'submitted';
  const expectedSubmittedAt = timesheet.submittedAt;
  const payrollEffect =
    expectedStatus === 'approved' ? ' It is left out of payroll until it is approved again.' : '';
  const text =
    decision === 'approved'
      ? {
          title: 'Approve this timesheet?',
          message: `${hours} will be included in payroll.`,
          confirmLabel: 'Approve timesheet',
          successMessage: `Approved ${hours} for ${firstName}`,
        }
      : {
          title: 'Send this timesheet back?',
          message: `${firstName} gets your comment and can submit it again.${payrollEffect}`,
          confirmLabel: 'Send timesheet back',
          successMessage: `Sent back to ${firstName}`,
          blankCommentMessage: 'Say what needs to change.',
        };
  return {
    ...text,
    itemId: timesheet.id,
    subtitle: `${timesheet.workerName}\n${formatShiftTimes(timesheet, timeZone)}`,
    send: (dispatch, { comment }) =>
      dispatch(
        api.endpoints.reviewTimesheet.initiate(
          {
            id: timesheet.id,
            timesheetReviewInput: { decision, comment, expectedStatus, expectedSubmittedAt },
          },
          UNTRACKED,
        ),
      ).unwrap(),
  };
}

function formatLeaveSubject(leave: LeaveApplication): string {
  return `${leave.workerName}\n${LEAVE_TYPE_LABELS[leave.type]}, ${formatLeavePeriod(leave)}`;
}

export function describeLeaveImpact({ affectedShifts, partialDay }: LeaveApplication): string {
  const shiftCount = formatCount(affectedShifts.length, 'shift');
  if (affectedShifts.length === 0) return 'No shifts are affected';
  return partialDay
    ? `${shiftCount} that day: you choose which to reopen`
    : `Approving reopens ${shiftCount}`;
}

export function createLeaveDecision(leave: LeaveApplication, decision: Outcome): Decision {
  const firstName = getFirstName(leave.workerName);
  const hasShiftChoice = leave.partialDay && leave.affectedShifts.length > 0;
  const text =
    decision === 'approved'
      ? {
          title: 'Approve this leave?',
          message: hasShiftChoice
            ? `Tick the shifts that ${firstName} can't work. They will be reopened.`
            : `${describeLeaveImpact(leave)}. ${firstName} gets an alert.`,
          confirmLabel: 'Approve leave',
          successMessage: 'Leave approved',
          selectableShifts: hasShiftChoice ? leave.affectedShifts : undefined,
        }
      : {
          title: 'Reject this leave?',
          message: `${firstName} gets an alert and stays on the roster.`,
          confirmLabel: 'Reject leave',
          successMessage: 'Leave rejected',
          isDestructive: true,
        };
  return {
    ...text,
    itemId: leave.id,
    subtitle: formatLeaveSubject(leave),
    send: (dispatch, { comment, selectedShiftIds }) =>
      dispatch(
        api.endpoints.reviewLeave.initiate(
          {
            id: leave.id,
            reviewLeaveBody: { decision, comment, reopenShiftIds: selectedShiftIds },
          },
          UNTRACKED,
        ),
      ).unwrap(),
  };
}

export function createLeaveCancellation(leave: LeaveApplication): Decision {
  return {
    itemId: leave.id,
    title: 'Cancel this leave?',
    subtitle: formatLeaveSubject(leave),
    message: `${getFirstName(leave.workerName)} gets an alert and can be rostered again. Shifts that were reopened are not given back.`,
    confirmLabel: 'Cancel this leave',
    successMessage: 'Leave cancelled',
    isDestructive: true,
    send: (dispatch, { comment }) =>
      dispatch(
        api.endpoints.cancelLeave.initiate({ id: leave.id, body: { comment } }, UNTRACKED),
      ).unwrap(),
  };
}

export function createIncidentReviewStart(incident: Incident): Decision {
  return {
    itemId: incident.id,
    title: 'Start the review?',
    subtitle: formatIncidentTitle(incident),
    message: 'Your comment is added to the incident record and cannot be changed.',
    confirmLabel: 'Start the review',
    successMessage: 'Review started',
    blankCommentMessage: 'Say what you are doing about it.',
    send: (dispatch, { comment }) =>
      dispatch(
        api.endpoints.reviewIncident.initiate(
          { id: incident.id, incidentReviewInput: { status: 'under_review', comment } },
          UNTRACKED,
        ),
      ).unwrap(),
  };
}
