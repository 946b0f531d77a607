import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { TimesheetBadge } from '@/components/records/TimesheetBadge';
import { TimesheetCard } from '@/components/records/TimesheetCard';
import { AppText, Button, EmptyState } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useTimeZone } from '@/lib/hooks/use-app';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { useShift } from '@/lib/hooks/use-shift';
import { isClockedOut, toTimesheetFormValues } from '../timesheet-values';
import { HoursCard } from './HoursCard';
import { TIMESHEET_TITLE, TimesheetForm } from './TimesheetForm';
import { TimesheetSteps } from './TimesheetSteps';

export function TimesheetPlaceholder({ query }: { query: QueryStatus }): ReactElement {
  return (
    <PlaceholderScreen title={TIMESHEET_TITLE} query={query} skeletonHeights={[134, 48, 76, 76]} />
  );
}

/** A shift's timesheet in its current state: locked, waiting for a clock-out, or editable. */
export function ShiftTimesheet({ shiftId }: { shiftId: string }): ReactElement {
  const timeZone = useTimeZone();
  const query = useShift(shiftId);
  const shift = query.data;
  if (!shift) return <TimesheetPlaceholder query={query} />;

  const { timesheet } = shift;
  if (timesheet && timesheet.status !== 'draft') {
    return (
      <Screen
        title={TIMESHEET_TITLE}
        query={query}
        gap="lg"
        headerAccessory={<TimesheetBadge timesheet={timesheet} />}
      >
        <HoursCard shift={shift} claim={timesheet} />
        <TimesheetSteps shift={shift} />
        <TimesheetCard timesheet={timesheet} hidesHeading />
        <AppText variant="caption" tone="muted" isCentered>
          {timesheet.status === 'approved'
            ? `Approved by ${timesheet.reviewerName}.`
            : 'Waiting for approval.'}{' '}
          Ask your coordinator to send it back if it needs a change.
        </AppText>
      </Screen>
    );
  }

  if (!isClockedOut(shift)) {
    return (
      <Screen
        title={TIMESHEET_TITLE}
        query={query}
        footer={
          <Button label="Go to the shift" onPress={() => router.dismissTo(ROUTES.shift(shiftId))} />
        }
      >
        <TimesheetSteps shift={shift} />
        <EmptyState
          icon="time-outline"
          title={shift.clockInAt ? 'Clock out first' : 'No clock times yet'}
          message="Your timesheet fills itself in from your clock times when the shift is done."
        />
      </Screen>
    );
  }

  // The form reads its prefill once, so it remounts when newer times replace the cached ones.
  return (
    <TimesheetForm key={JSON.stringify(toTimesheetFormValues(shift, timeZone))} shift={shift} />
  );
}
