import type { LocalDate } from '@domain/local-date';
import type { LocalDateRange } from '@domain/local-date-range';
import { useMemo, useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/layout';
import { DayHeading } from '@/components/records/DayHeading';
import { Chip, Column, IconButton, Row, SearchBox, type EmptyStateProps } from '@/components/ui';
import { formatDateRange, formatDay } from '@/lib/format/dates';
import { getRowType, groupShiftsByDay } from '@/lib/format/shift-rows';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { useSearchText } from '@/lib/hooks/use-search-text';
import { useWorkedShifts } from '@/lib/hooks/use-worked-shifts';
import { DateFilterSheet } from '../components/DateFilterSheet';
import { PastShiftCard } from '../components/PastShiftCard';

const NO_PAST_SHIFTS: EmptyStateProps = {
  icon: 'time-outline',
  title: 'No past shifts yet',
  message: 'Finished and cancelled shifts stay here, however long ago they were.',
};

function describeRange({ from, to }: LocalDateRange, today: LocalDate): string | undefined {
  if (from && to) return formatDateRange(from, to, today);
  if (from) return `From ${formatDay(from, today)}`;
  return to && `Up to ${formatDay(to, today)}`;
}

export function PastShiftsScreen(): ReactElement {
  const timeZone = useTimeZone();
  const { text, setText, search } = useSearchText();
  const [range, setRange] = useState<LocalDateRange>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = usePagedQuery('listPastShifts', { search, ...range });
  const rangeText = describeRange(range, useToday());
  const isFiltered = Boolean(search || rangeText);
  const shifts = useWorkedShifts(query.items, { includesUnsent: !isFiltered });
  const rows = useMemo(() => shifts && groupShiftsByDay(shifts, timeZone), [shifts, timeZone]);

  function clearFilters(): void {
    setText('');
    setRange({});
  }

  const noMatches: EmptyStateProps = {
    icon: 'search-outline',
    title: 'No matching shifts',
    message: 'Try another name or other dates.',
    action: { label: 'Clear filters', onPress: clearFilters },
  };
  const toolbar = (
    <>
      <Row>
        <Column fill>
          <SearchBox label="Search by client" value={text} onChangeText={setText} />
        </Column>
        <IconButton
          variant={rangeText ? 'primary' : 'surface'}
          icon="calendar-outline"
          label="Filter by date"
          onPress={() => setIsFilterOpen(true)}
        />
      </Row>
      {rangeText && (
        <Row>
          <Chip
            icon="close"
            label={rangeText}
            aria-label={`${rangeText}, clear date filter`}
            onPress={() => setRange({})}
          />
        </Row>
      )}
      {isFilterOpen && (
        <DateFilterSheet range={range} onApply={setRange} onClose={() => setIsFilterOpen(false)} />
      )}
    </>
  );

  return (
    <ListScreen
      title="Past shifts"
      toolbar={toolbar}
      query={{ ...query, items: rows }}
      renderItem={(row) =>
        row.type === 'heading' ? (
          <DayHeading date={row.date} />
        ) : (
          <PastShiftCard shift={row.shift} />
        )
      }
      empty={isFiltered ? noMatches : NO_PAST_SHIFTS}
      listProps={{ getItemType: getRowType }}
    />
  );
}
