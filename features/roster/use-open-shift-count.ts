import { addDays } from '@domain/local-date';
import { getStartOfDay } from '@domain/time-zone';
import { useMemo } from 'react';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { listWindowIndexes, WINDOW_DAYS } from './roster-windows';
import { useRoster } from './use-roster';

/** The number of open shifts in the next 30 days. */
export function useOpenShiftCount(): number {
  const today = useToday();
  const countEnd = getStartOfDay(addDays(today, WINDOW_DAYS), useTimeZone());
  const windowIndexes = useMemo(() => listWindowIndexes(today, WINDOW_DAYS), [today]);
  return useRoster('open', windowIndexes).shifts.filter(({ start }) => start < countEnd).length;
}
