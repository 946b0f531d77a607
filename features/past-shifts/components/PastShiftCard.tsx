import { getMissingClockKind } from '@domain/clock';
import type { Instant } from '@domain/instant';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { ShiftCard } from '@/components/records/ShiftCard';
import { SYNC_BADGES } from '@/components/records/SyncBadge';
import {
  getTimesheetBadge,
  isSentBack,
  isTimesheetSubmitted,
} from '@/components/records/TimesheetBadge';
import type { BadgeProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useNow } from '@/lib/hooks/use-now';
import type { WorkedShiftView } from '@/lib/sync/worked-shifts';

/** Names what the shift still needs. Undefined leaves the card's status badge. */
function getDueBadge(shift: WorkedShiftView, now: Instant): BadgeProps | undefined {
  if (shift.syncStatus === 'failed') return SYNC_BADGES.failed;
  const missingClockKind = getMissingClockKind(shift, now);
  if (missingClockKind) return { label: `No clock-${missingClockKind}`, tone: 'warning' };
  if (!shift.clockOutAt) return undefined;
  if (!shift.isReportSubmitted) return { label: 'Report due', tone: 'warning' };
  if (shift.syncStatus) return SYNC_BADGES.pending;
  if (isSentBack(shift.timesheet)) return getTimesheetBadge(shift.timesheet);
  return isTimesheetSubmitted(shift.timesheet)
    ? undefined
    : { label: 'Timesheet due', tone: 'warning' };
}

export const PastShiftCard = memo(function PastShiftCard({
  shift,
}: {
  shift: WorkedShiftView;
}): ReactElement {
  return (
    <ShiftCard
      shift={shift}
      badge={getDueBadge(shift, useNow())}
      onPress={() => router.push(ROUTES.pastShift(shift.id))}
    />
  );
});
