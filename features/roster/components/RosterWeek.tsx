import { getWeekStart, type LocalDate } from '@domain/local-date';
import { toLocalDate } from '@domain/time-zone';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { ListScreen } from '@/components/layout';
import { WeekStrip } from '@/components/records/WeekStrip';
import type { EmptyStateProps } from '@/components/ui';
import { formatDay, formatHours } from '@/lib/format/dates';
import { countShiftsByDate, getRowType } from '@/lib/format/shift-rows';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow, useToday } from '@/lib/hooks/use-now';
import { buildRosterRows, type RosterRow } from '../roster-rows';
import { useRosterWeek } from '../use-roster-week';
import type { RosterViewProps } from './roster-view-props';
import { RosterRowView } from './RosterRowView';

interface RosterWeekProps extends RosterViewProps {
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

export function RosterWeek({
  scope,
  toolbar,
  requestActions,
  selectedDate,
  onSelectDate,
}: RosterWeekProps): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const now = useNow();
  const listRef = useRef<FlashListRef<RosterRow>>(null);
  const week = useRosterWeek(scope, getWeekStart(selectedDate));
  const { shifts, workingHours, nextShiftStart } = week;
  const rows = useMemo(
    () => (shifts.length > 0 ? buildRosterRows(shifts, selectedDate, timeZone) : []),
    [shifts, selectedDate, timeZone],
  );

  const selectedRowIndex = rows.findIndex((row) => row.date === selectedDate);
  useEffect(() => {
    if (selectedRowIndex >= 0) void listRef.current?.scrollToIndex({ index: selectedRowIndex });
  }, [selectedRowIndex, selectedDate, scope]);

  function getEmptyState(): EmptyStateProps {
    const noun = scope === 'open' ? 'open shift' : 'shift';
    const title = `No ${noun}s this week`;
    const icon = scope === 'open' ? 'hand-left-outline' : 'calendar-outline';
    // The server's nearest open shift can be one that has ended and is not offered.
    if (!nextShiftStart || (scope === 'open' && nextShiftStart < now))
      return { icon, title, message: `New ${noun}s will appear here.` };
    const nextDate = toLocalDate(nextShiftStart, timeZone);
    return {
      icon,
      title,
      message: `Next ${noun}: ${formatDay(nextDate, today)}`,
      action: { label: `Go to next ${noun}`, onPress: () => onSelectDate(nextDate) },
    };
  }

  const hoursSummary =
    scope === 'mine' && workingHours ? `${formatHours(workingHours)} this week` : undefined;
  return (
    <ListScreen
      title="Roster"
      toolbar={
        <>
          {toolbar}
          <WeekStrip
            selectedDate={selectedDate}
            shiftCountsByDate={countShiftsByDate(
              shifts.filter((shift) => shift.status !== 'cancelled'),
              timeZone,
            )}
            onSelectDate={onSelectDate}
          />
        </>
      }
      query={{ ...week.status, items: week.isKnown ? rows : undefined }}
      renderItem={(row) => (
        <RosterRowView
          row={row}
          scope={scope}
          headingSummary={row.date === selectedDate ? hoursSummary : undefined}
          eligibility={week.eligibilityByShiftId.get(row.id)}
          requestActions={requestActions}
        />
      )}
      empty={getEmptyState()}
      listRef={listRef}
      listProps={{ getItemType: getRowType }}
    />
  );
}
