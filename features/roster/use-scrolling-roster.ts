import { getStartOfDay } from '@domain/time-zone';
import { useMemo, useState } from 'react';
import type { RosterScope } from '@/api/roster-window.api';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { findWindowIndex, listWindowIndexes, WINDOW_DAYS } from './roster-windows';
import { useRoster, type Roster } from './use-roster';
import type { WindowState } from './use-window-states';

interface ScrollingRoster extends Roster {
  /** False until the first windows have answered or failed. */
  isReady: boolean;
  isLoadingEarlier: boolean;
  isLoadingLater: boolean;
  /** Each is undefined when no further shift is known in its direction. */
  loadEarlier: (() => void) | undefined;
  loadLater: (() => void) | undefined;
}

function isAwaitingData(window: WindowState | undefined): boolean {
  return !window?.data && !window?.failure;
}

/** A roster that starts at today and grows a window at a time, skipping windows without shifts. */
export function useScrollingRoster(scope: RosterScope): ScrollingRoster {
  const timeZone = useTimeZone();
  const today = useToday();
  const [initialIndexes] = useState(() => listWindowIndexes(today, WINDOW_DAYS));
  const [indexes, setIndexes] = useState(initialIndexes);
  const [isPastShown, setIsPastShown] = useState(false);
  const roster = useRoster(scope, indexes);
  const { windows } = roster;

  function addWindow(index: number): void {
    setIndexes((current) => [...new Set([...current, index])].sort((a, b) => a - b));
  }

  const nextIndexes = windows.map(({ data }) => findWindowIndex(data?.nextShiftStart, timeZone));
  const laterIndex = nextIndexes.at(-1);
  const earlierIndex = findWindowIndex(windows[0]?.data?.previousShiftStart, timeZone);

  // A refetch can reveal a new shift inside a gap that was skipped.
  const filledGapIndex = nextIndexes.find(
    (index) => index !== undefined && index < Math.max(...indexes) && !indexes.includes(index),
  );
  if (filledGapIndex !== undefined) addWindow(filledGapIndex);

  const shifts = useMemo(() => {
    const startOfToday = getStartOfDay(today, timeZone);
    return isPastShown ? roster.shifts : roster.shifts.filter(({ end }) => end > startOfToday);
  }, [roster.shifts, isPastShown, today, timeZone]);

  function loadEarlier(): void {
    setIsPastShown(true);
    if (earlierIndex !== undefined) addWindow(earlierIndex);
  }

  const hasEarlier =
    scope === 'mine' && (earlierIndex !== undefined || shifts.length < roster.shifts.length);
  return {
    ...roster,
    shifts,
    isReady: initialIndexes.every((index) => !isAwaitingData(windows[indexes.indexOf(index)])),
    isLoadingEarlier: isAwaitingData(windows[0]),
    isLoadingLater: isAwaitingData(windows.at(-1)),
    loadEarlier: hasEarlier ? loadEarlier : undefined,
    loadLater: laterIndex === undefined ? undefined : () => addWindow(laterIndex),
  };
}
