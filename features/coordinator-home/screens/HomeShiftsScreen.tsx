import { toLocalDate } from '@domain/time-zone';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { HomeShiftGroup, Shift } from '@/api/generated';
import { ListScreen } from '@/components/layout';
import { TeamShiftCard } from '@/components/records/TeamShiftCard';
import { ROUTES } from '@/constants/routes';
import { formatDay } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { getNow, useToday } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { getHomeShiftHref, HOME_SHIFT_GROUPS } from '../home-shift-groups';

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

  function getDayText(shift: Shift): string | undefined {
    const date = toLocalDate(shift.start, timeZone);
    return date === today ? undefined : formatDay(date, today);
  }

  return (
    <ListScreen
      title={title}
      query={query}
      renderItem={(shift) => (
        <TeamShiftCard shift={shift} dayText={getDayText(shift)} onPress={openShift} />
      )}
      empty={{
        icon: 'calendar-outline',
        title: emptyTitle,
        message: emptyMessage,
        action: { label: 'Open roster', onPress: () => router.dismissTo(ROUTES.teamRoster) },
      }}
    />
  );
}
