import type { ReactElement } from 'react';
import type { Timesheet } from '@/api/generated';
import { Badge, type BadgeProps } from '@/components/ui';

type TimesheetState = Pick<Timesheet, 'status' | 'reviewerComment'>;

export function isSentBack(timesheet: TimesheetState | null): boolean {
  return timesheet?.status === 'draft' && Boolean(timesheet.reviewerComment);
}

export function isTimesheetSubmitted(timesheet: TimesheetState | null): boolean {
  return timesheet !== null && timesheet.status !== 'draft';
}

/** `timesheet` is null until the worker first saves it. */
export function getTimesheetBadge(timesheet: TimesheetState | null): BadgeProps {
  if (timesheet?.status === 'approved') return { label: 'Approved', tone: 'success' };
  if (timesheet?.status === 'submitted') return { label: 'Submitted', tone: 'info' };
  return isSentBack(timesheet)
    ? { label: 'Sent back', tone: 'warning' }
    : { label: 'Draft', tone: 'neutral' };
}

export function TimesheetBadge({ timesheet }: { timesheet: TimesheetState | null }): ReactElement {
  return <Badge {...getTimesheetBadge(timesheet)} />;
}
