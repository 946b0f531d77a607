import type { ReactElement } from 'react';
import type { ShiftDetail } from '@/api/generated';
import { Banner } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';

export function ShiftBanners({ shift }: { shift: ShiftDetail }): ReactElement {
  const { cancellation } = shift;
  const timeZone = useTimeZone();
  const today = useToday();
  return (
    <>
      {cancellation && (
        <Banner
          tone="neutral"
          icon="close-circle-outline"
          title={cancellation.byName ? `Cancelled by ${cancellation.byName}` : 'Cancelled'}
          message={[formatDayAndTime(cancellation.at, timeZone, today), cancellation.reason]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      {shift.isClockCorrectionRequested && !shift.clockOutAt && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={`${shift.workerName} asked you to record a clock-${shift.clockInAt ? 'out' : 'in'}`}
        />
      )}
    </>
  );
}
