import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { SYNC_BADGES } from '@/components/records/SyncBadge';
import { getTimesheetBadge, isSentBack } from '@/components/records/TimesheetBadge';
import { AppText, Badge, Column, PressablePanel, Row, type BadgeProps } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTimeRange, formatHours } from '@/lib/format/dates';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import type { WorkedShiftView } from '@/lib/sync/worked-shifts';

function getBadge({ timesheet, isReportSubmitted, syncStatus }: WorkedShiftView): BadgeProps {
  if (syncStatus === 'failed') return SYNC_BADGES.failed;
  if (!isReportSubmitted) return { label: 'Report due', tone: 'warning' };
  if (syncStatus) return SYNC_BADGES.pending;
  return timesheet ? getTimesheetBadge(timesheet) : { label: 'Ready to submit', tone: 'accent' };
}

export const TimesheetRow = memo(function TimesheetRow({
  shift,
}: {
  shift: WorkedShiftView;
}): ReactElement {
  const { timesheet } = shift;
  const period = timesheet ?? {
    start: shift.clockInAt ?? shift.start,
    end: shift.clockOutAt ?? shift.end,
  };
  const times = formatDayAndTimeRange(period, useTimeZone(), useToday());
  const title = getShiftTitle(shift);
  const hours = timesheet && formatHours(timesheet.hours);
  const badge = getBadge(shift);
  return (
    <PressablePanel
      label={[title, times, hours, badge.label].filter(Boolean).join(', ')}
      onPress={() => router.push(ROUTES.timesheet(shift.id))}
    >
      <Column gap="xs">
        <Row justify="space-between">
          <Column fill>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
          </Column>
          <Column>
            <Badge {...badge} />
          </Column>
        </Row>
        <Row justify="space-between">
          <AppText variant="caption" tone="muted">
            {times}
          </AppText>
          {hours && (
            <Column>
              <AppText variant="bodyStrong" isTabular>
                {hours}
              </AppText>
            </Column>
          )}
        </Row>
      </Column>
      {isSentBack(timesheet) && (
        <AppText tone="secondary" numberOfLines={2}>
          “{timesheet?.reviewerComment}”
        </AppText>
      )}
    </PressablePanel>
  );
});
