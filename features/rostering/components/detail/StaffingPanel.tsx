import { formatSeriesPattern } from '@domain/shift-series';
import { formatTimeRange } from '@domain/time-format';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Shift, ShiftSeries } from '@/api/generated';
import { Avatar, ListRow, RowGroup } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { getFirstName } from '@/lib/format/names';
import { useDeviceServices, useTimeZone } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';

interface StaffingPanelProps {
  shift: Shift;
  series: ShiftSeries | undefined;
}

export function StaffingPanel({ shift, series }: StaffingPanelProps): ReactElement {
  const { workerId, workerName, sleepoverStart, sleepoverEnd } = shift;
  const timeZone = useTimeZone();
  const { system } = useDeviceServices();
  const isUnfinished = shift.status === 'assigned' || shift.status === 'in_progress';
  const { data: worker } = useCachedQuery(
    'getUser',
    workerId && isUnfinished ? { id: workerId } : skipToken,
  );
  const phoneNumber = worker?.phone;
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
      {phoneNumber ? (
        <ListRow
          icon="call-outline"
          title={`Call ${getFirstName(worker.name)}`}
          subtitle={phoneNumber}
          onPress={() => system.callPhoneNumber(phoneNumber)}
        />
      ) : null}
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
