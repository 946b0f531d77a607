import { addDays, getWeekStart, type LocalDate } from '@domain/local-date';
import { getStartOfDay, toLocalDate } from '@domain/time-zone';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { ListScreen } from '@/components/layout';
import { DayHeading } from '@/components/records/DayHeading';
import { TeamShiftCard } from '@/components/records/TeamShiftCard';
import { WeekStrip } from '@/components/records/WeekStrip';
import { Button, Segments, type Action } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDay } from '@/lib/format/dates';
import { countShiftsByDate, getRowType, groupShiftsByDay } from '@/lib/format/shift-rows';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { NO_FILTERS, RosterFilters } from '../components/roster/RosterFilters';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

function openShift({ id }: Shift): void {
  router.push(ROUTES.manageShift(id));
}

export function TeamRosterScreen(): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const [view, setView] = useState<'day' | 'week'>('day');
  const [date, setDate] = useState(today);
  const [filters, setFilters] = useState(NO_FILTERS);

  const firstDate = view === 'day' ? date : getWeekStart(date);
  const people = { workerId: filters.worker?.id, clientId: filters.client?.id };
  const query = usePagedQuery('listShifts', {
    from: getStartOfDay(firstDate, timeZone),
    to: getStartOfDay(addDays(firstDate, view === 'day' ? 1 : 7), timeZone),
    ...people,
    ...filters.status?.arg,
  });
  const { items: shifts, firstPage } = query;
  const rows = useMemo(() => shifts && groupShiftsByDay(shifts, timeZone), [shifts, timeZone]);
  // A partly loaded week would show its later days as empty.
  const isWholeWeek = view === 'week' && firstPage?.nextCursor === null;

  function selectDate(selectedDate: LocalDate): void {
    if (getWeekStart(selectedDate) === getWeekStart(date)) setView('day');
    setDate(selectedDate);
  }

  function getNearestShiftAction(): Action | undefined {
    const nearestStart = firstPage?.nextShiftStart ?? firstPage?.previousShiftStart;
    if (!nearestStart) return undefined;
    const nearestDate = toLocalDate(nearestStart, timeZone);
    return {
      label: `${firstPage?.nextShiftStart ? 'Next' : 'Last'} shift: ${formatDay(nearestDate, today)}`,
      onPress: () => setDate(nearestDate),
    };
  }

  return (
    <ListScreen
      title="Roster"
      query={{ ...query, items: rows }}
      toolbar={<Segments label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />}
      listHeader={
        <>
          <WeekStrip
            selectedDate={date}
            shiftCountsByDate={isWholeWeek ? countShiftsByDate(firstPage.items, timeZone) : {}}
            onSelectDate={selectDate}
          />
          <RosterFilters filters={filters} onChange={setFilters} />
        </>
      }
      renderItem={(row) =>
        row.type === 'heading' ? (
          <DayHeading date={row.date} />
        ) : (
          <TeamShiftCard shift={row.shift} onPress={openShift} />
        )
      }
      listProps={{ getItemType: getRowType }}
      skeletonHeights={[68, 68, 68, 68]}
      empty={{
        icon: 'calendar-outline',
        title: view === 'day' ? 'No shifts on this day' : 'No shifts in this week',
        message: Object.values(filters).some(Boolean)
          ? 'Nothing matches these filters.'
          : 'Tap New shift to roster one.',
        action: getNearestShiftAction(),
        isCompact: true,
      }}
      footer={
        <Button
          label="New shift"
          icon="add"
          onPress={() => router.push({ pathname: ROUTES.newShift, params: { date, ...people } })}
        />
      }
    />
  );
}
