import type { FieldErrors } from './field-errors.ts';
import { calculateMinutesBetween, type Instant } from './instant.ts';
import { MAX_LONG_TEXT_LENGTH } from './limits.ts';
import type { Period } from './period.ts';
import { validateRequiredText, validateTextLength } from './text.ts';
import { isTimesheetAdjusted, type ClockedTimes } from './timesheet.ts';

export const TIMESHEET_CONCERNS = [
  'flagged',
  'adjusted',
  'late_finish',
  'overlapping',
  'resubmitted',
] as const;
export type TimesheetConcern = (typeof TIMESHEET_CONCERNS)[number];

// A forgotten clock-out has no flag and no adjustment, yet can claim many unworked hours.
const LATE_FINISH_MINUTES = 30;

export interface ReviewedClaim extends Period, ClockedTimes {
  shiftEnd: Instant;
  hasFlaggedClockEvent: boolean;
  /** Another of the worker's timesheets claims some of the same minutes. */
  isOverlapping: boolean;
  isResubmitted: boolean;
}

/** Why a timesheet needs its own decision. "Approve all" takes only those with no concern. */
export function listTimesheetConcerns(claim: ReviewedClaim): TimesheetConcern[] {
  const hasConcern: Record<TimesheetConcern, boolean> = {
    flagged: claim.hasFlaggedClockEvent,
    adjusted: isTimesheetAdjusted(claim, claim),
    late_finish: calculateMinutesBetween(claim.shiftEnd, claim.end) > LATE_FINISH_MINUTES,
    overlapping: claim.isOverlapping,
    resubmitted: claim.isResubmitted,
  };
  return TIMESHEET_CONCERNS.filter((concern) => hasConcern[concern]);
}

export function validateTimesheetReview(review: {
  decision: 'approved' | 'rejected';
  comment?: string | null;
}): FieldErrors<'comment'> {
  const comment = review.comment ?? '';
  return {
    comment:
      review.decision === 'rejected'
        ? validateRequiredText(comment, MAX_LONG_TEXT_LENGTH, 'Say what needs to change.')
        : validateTextLength(comment, MAX_LONG_TEXT_LENGTH),
  };
}
