import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { ShiftTimesheet, TimesheetPlaceholder } from '../components/ShiftTimesheet';

export function ShiftTimesheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShiftTimesheet shiftId={id} />;
}

/** An alert links to a timesheet by its own id. */
export function TimesheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCachedQuery('getTimesheet', { id });
  return query.data ? (
    <ShiftTimesheet shiftId={query.data.shiftId} />
  ) : (
    <TimesheetPlaceholder query={query} />
  );
}
