import { getMissingClockKind } from '@domain/clock';
import type { Instant } from '@domain/instant';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { WorkedShift } from '@/api/generated';
import { ShiftCard } from '@/components/records/ShiftCard';
import { getTimesheetBadge, isSentBack } from '@/components/records/TimesheetBadge';
import type { BadgeProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useNow } from '@/lib/hooks/use-now';

/** Names what the shift still needs. Undefined leaves the card's status badge. */
function getDueBadge(shift: WorkedShift, now: Instant): BadgeProps | undefined {
  const missingClockKind = getMissingClockKind(shift, now);
  if (missingClockKind) return { label: `No clock-${missingClockKind}`, tone: 'warning' };
  if (!shift.clockOutAt) return undefined;
  if (!shift.isReportSubmitted) return { label: 'Report due', tone: 'warning' };
  if (isSentBack(shift.timesheet)) return getTimesheetBadge(shift.timesheet);
  const isTimesheetDue = !shift.timesheet || shift.timesheet.status === 'draft';
  return isTimesheetDue ? { label: 'Timesheet due', tone: 'warning' } : undefined;
}

export const PastShiftCard = memo(function PastShiftCard({
  shift,
}: {
  shift: WorkedShift;
}): ReactElement {
  return (
    <ShiftCard
      shift={shift}
      badge={getDueBadge(shift, useNow())}
      onPress={() => router.push(ROUTES.pastShift(shift.id))}
    />
  );
});
