import { addDays, getWeekStart } from '@domain/local-date';
import { useState, type ReactElement } from 'react';
import type { ListOwnTimesheetsApiArg } from '@/api/generated';
import { ListScreen } from '@/components/layout';
import { Segments, type EmptyStateProps, type Option } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToday } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { useWorkedShifts } from '@/lib/hooks/use-worked-shifts';
import { FORTNIGHT_DAYS, FortnightCard } from '../components/FortnightCard';
import { TimesheetRow } from '../components/TimesheetRow';

type StatusFilter = NonNullable<ListOwnTimesheetsApiArg['status']>;

const EMPTY_STATES: Record<StatusFilter, EmptyStateProps> = {
  to_do: {
    icon: 'checkmark-done-outline',
    title: 'No timesheets to do',
    message: 'A timesheet appears here when you clock out of a shift.',
  },
  submitted: {
    icon: 'hourglass-outline',
    title: 'Nothing waiting for approval',
    message: 'Use the arrows above to see another fortnight.',
  },
  approved: {
    icon: 'document-text-outline',
    title: 'Nothing approved this fortnight',
    message: 'Use the arrows above to see another fortnight.',
  },
};

export function TimesheetsScreen(): ReactElement {
  const lastWeekStart = addDays(getWeekStart(useToday()), -7);
  const [chosenStart, setChosenStart] = useState<string | null>(null);
  const [status, setStatus] = useState<StatusFilter>('to_do');
  const from = chosenStart ?? lastWeekStart;
  const fortnight = { from, to: addDays(from, FORTNIGHT_DAYS - 1) };

  const summary = useCachedQuery('listOwnTimesheets', { ...fortnight, limit: 1 });
  // "To do" covers every date, so that an old timesheet is never hidden by the chosen fortnight.
  const query = usePagedQuery(
    'listOwnTimesheets',
    status === 'to_do' ? { status } : { status, ...fortnight },
  );
  const shifts = useWorkedShifts(query.items, { includesUnsent: status === 'to_do' });
  const unsentCount = (shifts?.length ?? 0) - (query.items?.length ?? 0);
  const toDoCount = (query.firstPage?.toDoCount ?? summary.data?.toDoCount ?? 0) + unsentCount;
  const options: Option<StatusFilter>[] = [
    { value: 'to_do', label: toDoCount > 0 ? `To do · ${toDoCount}` : 'To do' },
    { value: 'submitted', label: 'Submitted' },
    { value: 'approved', label: 'Approved' },
  ];

  return (
    <ListScreen
      title="Timesheets"
      query={{
        ...query,
        items: shifts,
        refetch: () => Promise.all([query.refetch(), summary.refetch()]),
      }}
      listHeader={
        <>
          <FortnightCard
            {...fortnight}
            totals={summary.data?.totals}
            onChangeStart={setChosenStart}
          />
          <Segments label="Status" options={options} value={status} onChange={setStatus} />
        </>
      }
      renderItem={(shift) => <TimesheetRow shift={shift} />}
      empty={{ ...EMPTY_STATES[status], isCompact: true }}
      skeletonHeights={[84, 84, 84]}
    />
  );
}
