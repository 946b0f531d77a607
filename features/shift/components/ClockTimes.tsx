import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/records/SyncBadge';
import { ListRow, RowGroup } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import type { ShiftView } from '@/lib/sync/overlay';

export function ClockTimes({ shift }: { shift: ShiftView }): ReactElement | null {
  const timeZone = useTimeZone();
  const today = useToday();
  if (!shift.clockInAt) return null;
  return (
    <RowGroup>
      <ListRow
        icon="log-in-outline"
        tone={shift.clockInSyncStatus === 'failed' ? 'danger' : 'success'}
        title="Clocked in"
        subtitle={formatDayAndTime(shift.clockInAt, timeZone, today)}
        trailing={<SyncBadge status={shift.clockInSyncStatus} />}
      />
      {shift.clockOutAt && (
        <ListRow
          icon="log-out-outline"
          tone={shift.clockOutSyncStatus === 'failed' ? 'danger' : 'info'}
          title="Clocked out"
          subtitle={formatDayAndTime(shift.clockOutAt, timeZone, today)}
          trailing={<SyncBadge status={shift.clockOutSyncStatus} />}
        />
      )}
    </RowGroup>
  );
}
