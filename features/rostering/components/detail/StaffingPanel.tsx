import { formatSeriesPattern } from '@domain/shift-series';
import { formatTimeRange } from '@domain/time-format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Shift, ShiftSeries } from '@/api/generated';
import { Avatar, ListRow, RowGroup } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useTimeZone } from '@/lib/hooks/use-app';

interface StaffingPanelProps {
  shift: Shift;
  series: ShiftSeries | undefined;
}

export function StaffingPanel({ shift, series }: StaffingPanelProps): ReactElement {
  const { workerId, workerName, sleepoverStart, sleepoverEnd } = shift;
  const timeZone = useTimeZone();
  return (
    <RowGroup>
      {workerId && workerName ? (
        <ListRow
          leading={<Avatar name={workerName} />}
          title={workerName}
          subtitle="Support worker"
          onPress={() => router.push(ROUTES.teamMember(workerId))}
        />
      ) : (
        <ListRow icon="person-add-outline" tone="warning" title="No worker" />
      )}
      {sleepoverStart && sleepoverEnd && (
        <ListRow
          icon="moon-outline"
          title="Sleepover"
          subtitle={formatTimeRange(sleepoverStart, sleepoverEnd, timeZone)}
        />
      )}
      {series && (
        <ListRow icon="repeat" title="Repeating shift" subtitle={formatSeriesPattern(series)} />
      )}
    </RowGroup>
  );
}
