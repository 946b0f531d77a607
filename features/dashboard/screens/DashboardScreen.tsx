import { toLocalDateTime } from '@domain/time-zone';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { QueryPlaceholder, Screen } from '@/components/layout';
import { useClockAction } from '@/components/records/clock/use-clock-action';
import { SyncProblemBanners } from '@/components/records/SyncProblemBanners';
import { UnreadAlertsSection } from '@/components/records/UnreadAlertsSection';
import { AppText, Banner, Column, EmptyState, Panel } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDate } from '@/lib/format/dates';
import { getFirstName } from '@/lib/format/names';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useCurrentUser, useTimeZone } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useNow } from '@/lib/hooks/use-now';
import { useOverlaidShifts } from '@/lib/hooks/use-shift';
import { useSnapshotShifts } from '@/lib/hooks/use-snapshot-shifts';
import { CountTiles } from '../components/CountTiles';
import { MainShiftCard } from '../components/MainShiftCard';
import { listUnfinishedShifts, selectDashboardShifts } from '../select-dashboard-shifts';

function getGreeting(localTime: string): string {
  if (localTime < '12:00') return 'Good morning';
  return localTime < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function DashboardScreen(): ReactElement {
  const user = useCurrentUser();
  const timeZone = useTimeZone();
  const now = useNow();
  const clockAction = useClockAction();
  const query = useCachedQuery('getDashboard', undefined);
  const dashboard = query.data;
  const snapshotShifts = useSnapshotShifts();
  const shifts = useOverlaidShifts(
    useMemo(
      () => dashboard && listUnfinishedShifts(dashboard, snapshotShifts),
      [dashboard, snapshotShifts],
    ),
  );
  const { mainShift, otherClockedInShifts, dueShift } = selectDashboardShifts(shifts ?? [], now);
  // The response predates these clock-outs, so its `draftCount` leaves their timesheets out.
  const newDraftCount = shifts?.filter((shift) => shift.clockOutAt).length ?? 0;
  const localNow = toLocalDateTime(now, timeZone);

  return (
    <Screen title="Dashboard" query={query}>
      <Column gap="none">
        <AppText tone="secondary">{formatDate(localNow.date, 'dddd D MMMM')}</AppText>
        <AppText role="heading" variant="display">
          {getGreeting(localNow.time)}, {getFirstName(user.name)}
        </AppText>
      </Column>
      <SyncProblemBanners />
      {dashboard ? (
        <>
          {mainShift ? (
            <MainShiftCard shift={mainShift} clockButton={clockAction.getButtonProps(mainShift)} />
          ) : (
            <Panel>
              <EmptyState
                isCompact
                icon="calendar-outline"
                title="No upcoming shifts"
                message="Your next shift will appear here."
                action={{
                  label: 'See open shifts',
                  onPress: () => router.navigate(ROUTES.openShifts),
                }}
              />
            </Panel>
          )}
          {dueShift && (
            <Banner
              tone="accent"
              icon="log-in-outline"
              title="Your next shift is starting"
              message={formatShiftSubject(dueShift, timeZone)}
              action={{ label: 'Open', onPress: () => router.push(ROUTES.shift(dueShift.id)) }}
            />
          )}
          {otherClockedInShifts.map((shift) => (
            <Banner
              key={shift.id}
              tone="warning"
              icon="time-outline"
              title="You're still clocked in"
              message={formatShiftSubject(shift, timeZone)}
              action={{ label: 'Open', onPress: () => router.push(ROUTES.shift(shift.id)) }}
            />
          ))}
          <CountTiles
            dashboard={{ ...dashboard, draftCount: dashboard.draftCount + newDraftCount }}
          />
          <UnreadAlertsSection alerts={dashboard.unreadAlerts} />
        </>
      ) : (
        <QueryPlaceholder query={query} skeletonHeights={[220, 92, 130]} />
      )}
      {clockAction.sheet}
    </Screen>
  );
}
