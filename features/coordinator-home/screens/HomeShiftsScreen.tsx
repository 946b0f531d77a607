import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { HomeShiftGroup, Shift } from '@/api/generated';
import { ListScreen } from '@/components/layout';
import { ShiftCard } from '@/components/records/ShiftCard';
import { formatDay } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { getNow, useToday } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { toLocalDate } from '@domain/time-zone';
import { getHomeShiftHref, HOME_SHIFT_GROUPS } from '../home-shift-groups';

const MISSING_EVENT_BADGES: Partial<Record<HomeShiftGroup, { label: string; tone: 'warning' }>> = {
  late: { label: 'No clock-in', tone: 'warning' },
  missing_clock_in: { label: 'No clock-in', tone: 'warning' },
};

function isHomeShiftGroup(value: string): value is HomeShiftGroup {
  return Object.keys(HOME_SHIFT_GROUPS).includes(value);
}

function openShift(shift: Shift): void {
  router.push(getHomeShiftHref(shift, getNow()));
}

export function HomeShiftsScreen(): ReactElement {
  const params = useLocalSearchParams<{ group: string }>();
  const group = isHomeShiftGroup(params.group) ? params.group : 'today';
  const { title, emptyTitle, emptyMessage } = HOME_SHIFT_GROUPS[group];
  const query = usePagedQuery('listHomeShifts', { group });
  const timeZone = useTimeZone();
  const today = useToday();

  function getDetail(shift: Shift): string {
    const date = toLocalDate(shift.start, timeZone);
    const workerName = shift.workerName ?? 'No worker';
    return date === today ? workerName : `${formatDay(date, today)} · ${workerName}`;
  }

  return (
    <ListScreen
      title={title}
      query={query}
      renderItem={(shift) => (
        <ShiftCard
          shift={shift}
          detail={getDetail(shift)}
          badge={MISSING_EVENT_BADGES[group]}
          onPress={openShift}
        />
      )}
      empty={{ icon: 'calendar-outline', title: emptyTitle, message: emptyMessage }}
    />
  );
}
