import { getWeekStart } from '@domain/local-date';
import { toLocalDate } from '@domain/time-zone';
import { useMemo, useState, type ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { goBack, ListScreen } from '@/components/layout';
import { ShiftCard } from '@/components/records/ShiftCard';
import { IconButton, SearchBox, SectionHeader, type EmptyStateProps } from '@/components/ui';
import { formatDay } from '@/lib/format/dates';
import { getRowType } from '@/lib/format/shift-rows';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { useSearchText } from '@/lib/hooks/use-search-text';
import { groupCandidates } from '../../candidate-rows';
import { AlertWorkersButton } from './AlertWorkersButton';
import { AssignSheet } from './AssignSheet';
import { CandidateCard } from './CandidateCard';

const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matches',
  message: 'Check the spelling and try again.',
};
const NO_WORKERS: EmptyStateProps = {
  icon: 'people-outline',
  title: 'No workers yet',
  message: 'Add a support worker under Team, then come back to fill this shift.',
};

interface CandidateListProps {
  title: string;
  shift: Shift;
  refetchShift(): Promise<unknown>;
}

export function CandidateList({ title, shift, refetchShift }: CandidateListProps): ReactElement {
  const timeZone = useTimeZone();
  const now = useNow();
  const { text, setText, search } = useSearchText();
  const [isSearching, setIsSearching] = useState(false);
  const [selectedWorkerId, setSelectedWorkerId] = useState<string>();
  const query = usePagedQuery('listShiftCandidates', { id: shift.id, search });
  const rows = useMemo(() => query.items && groupCandidates(query.items), [query.items]);
  // Read from the list, so that a refetch after a conflict updates the open sheet's warnings.
  const selected = query.items?.find(({ workerId }) => workerId === selectedWorkerId);

  const today = toLocalDate(now, timeZone);
  const date = toLocalDate(shift.start, timeZone);
  const weekLabel = getWeekStart(date) === getWeekStart(today) ? 'this week' : 'that week';

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setText('');
  }

  return (
    <>
      <ListScreen
        title={title}
        query={{
          ...query,
          items: rows,
          refetch: () => Promise.all([query.refetch(), refetchShift()]),
        }}
        headerAccessory={
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? 'Close search' : 'Search by name'}
            onPress={toggleSearch}
          />
        }
        toolbar={
          isSearching && (
            <SearchBox label="Search workers" value={text} onChangeText={setText} autoFocus />
          )
        }
        listHeader={!isSearching && <ShiftCard shift={shift} dayText={formatDay(date, today)} />}
        renderItem={(row) =>
          row.type === 'heading' ? (
            <SectionHeader variant="overline" title={row.title} />
          ) : (
            <CandidateCard
              candidate={row.candidate}
              clientName={getShiftTitle(shift)}
              weekLabel={weekLabel}
              isTopMatch={row.isTopMatch}
              onAssign={setSelectedWorkerId}
            />
          )
        }
        listProps={{ getItemType: getRowType }}
        skeletonHeights={[112, 112, 112, 112]}
        empty={search ? NO_MATCHES : NO_WORKERS}
        footer={
          !isSearching &&
          shift.end > now &&
          query.firstPage && (
            <AlertWorkersButton
              shiftId={shift.id}
              availableCount={query.firstPage.availableCount}
            />
          )
        }
      />
      {selected && (
        <AssignSheet
          shift={shift}
          worker={selected}
          check={selected}
          onAssigned={goBack}
          onClose={() => setSelectedWorkerId(undefined)}
        />
      )}
    </>
  );
}
