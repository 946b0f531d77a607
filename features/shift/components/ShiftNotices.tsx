import { toLocalDate } from '@domain/time-zone';
import type { ReactElement } from 'react';
import type { ShiftDetail } from '@/api/generated';
import { Banner } from '@/components/ui';
import { formatDay, formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';

export function CancellationNotice({ shift }: { shift: ShiftDetail }): ReactElement | null {
  const timeZone = useTimeZone();
  const today = useToday();
  if (!shift.cancellation) return null;
  const { at, byName, reason } = shift.cancellation;
  const lines = [
    formatDayAndTime(at, timeZone, today),
    reason && `“${reason}”`,
    shift.clockInAt &&
      !shift.clockOutAt &&
      "Clock out so that you're paid for the time you worked.",
  ];
  return (
    <Banner
      tone="danger"
      icon="close-circle-outline"
      title={byName ? `Cancelled by ${byName}` : 'This shift was cancelled'}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

/** Explains why a former client's details are hidden, or when they will be. */
export function FormerClientNotice({ shift }: { shift: ShiftDetail }): ReactElement | null {
  const timeZone = useTimeZone();
  const today = useToday();
  const { canOpenClient, clientAccessEndsAt } = shift;
  if (canOpenClient && !clientAccessEndsAt) return null;
  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title="You no longer support this client"
      message={
        clientAccessEndsAt
          ? `Access to their profile ends: ${formatDay(toLocalDate(clientAccessEndsAt, timeZone), today)}`
          : 'Their details are hidden. Your own records stay here.'
      }
    />
  );
}
