import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { ActionTiles } from '@/components/records/ActionTiles';
import { AddressPanel } from '@/components/records/AddressPanel';
import { MedicalAlertsPanel } from '@/components/records/MedicalAlertsPanel';
import { ShiftSummary } from '@/components/records/ShiftSummary';
import { Badge, Button } from '@/components/ui';
import { getLateBadge, getShiftBadge } from '@/lib/format/shifts';
import { useCachedQuery, type QueryStatus } from '@/lib/hooks/use-cached-query';
import { useNow } from '@/lib/hooks/use-now';
import { useShift } from '@/lib/hooks/use-shift';
import type { ShiftView } from '@/lib/sync/overlay';
import { ClockEventsSection } from '../components/detail/ClockEventsSection';
import { HistorySection } from '../components/detail/HistorySection';
import { PendingRequestsSection } from '../components/detail/PendingRequestsSection';
import { ShiftBanners } from '../components/detail/ShiftBanners';
import { ShiftRecords } from '../components/detail/ShiftRecords';
import { StaffingPanel } from '../components/detail/StaffingPanel';
import { useShiftActions } from '../components/detail/use-shift-actions';

const TITLE = 'Shift';

function ManagedShift({ shift, query }: { shift: ShiftView; query: QueryStatus }): ReactElement {
  const { data: series } = useCachedQuery(
    'getShiftSeries',
    shift.seriesId ? { id: shift.seriesId } : skipToken,
  );
  const now = useNow();
  const badge = getLateBadge(shift, now) ?? getShiftBadge(shift, now);
  const { primaryAction, otherActions, sheet } = useShiftActions(shift, series);
  return (
    <Screen
      title={TITLE}
      query={query}
      headerAccessory={<Badge {...badge} />}
      footer={
        primaryAction && (
          <Button
            label={primaryAction.label}
            icon={primaryAction.icon}
            onPress={primaryAction.onPress}
          />
        )
      }
    >
      <ShiftSummary shift={shift} />
      <MedicalAlertsPanel text={shift.medicalAlerts} />
      <ShiftBanners shift={shift} />
      <StaffingPanel shift={shift} series={series} />
      <ActionTiles actions={otherActions} />
      {shift.status === 'requested' && <PendingRequestsSection shift={shift} />}
      <ClockEventsSection shift={shift} />
      <ShiftRecords shift={shift} />
      <AddressPanel client={shift.client} />
      <HistorySection shiftId={shift.id} />
      {sheet}
    </Screen>
  );
}

export function ManageShiftScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShift(id);
  return query.data ? (
    <ManagedShift shift={query.data} query={query} />
  ) : (
    <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[60, 84, 68, 84, 150]} />
  );
}
