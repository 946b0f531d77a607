import { useEffect, useMemo, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import type { RequestFailure } from '@/api/http/request-failure';
import { rosterWindowApi, type RosterWindow, type RosterWindowArg } from '@/api/roster-window.api';
import { useAppDispatch, useAppSelector } from '@/lib/hooks/use-app';
import { useRefetchTriggers } from '@/lib/hooks/use-refetch-triggers';
import { getCacheKey } from '@/lib/store/read-cache-slice';
import type { RootState } from '@/lib/store/store';

const { getRosterWindow } = rosterWindowApi.endpoints;

export interface WindowState {
  arg: RosterWindowArg;
  /** The response, or the stored copy of its first page. */
  data: RosterWindow | undefined;
  failure: RequestFailure | undefined;
  /** When `data` was read. Set only while no successful response confirms it. */
  staleAtMs: number | undefined;
  isCurrent: boolean;
}

interface Subscription {
  refetch(): Promise<unknown>;
  unsubscribe(): void;
}

/** The `windows` that hold a row in `rowIds`, those between them, and one more on each side. */
function listNearbyWindows(windows: WindowState[], rowIds: string[]): WindowState[] {
  const visibleIndexes = windows.flatMap(({ data }, index) =>
    data?.items.some(({ id }) => rowIds.includes(id)) ? index : [],
  );
  if (visibleIndexes.length === 0) return windows;
  return windows.slice(
    Math.max(0, Math.min(...visibleIndexes) - 1),
    Math.max(...visibleIndexes) + 2,
  );
}

function selectWindowState(state: RootState, arg: RosterWindowArg): WindowState {
  const { data, error } = getRosterWindow.select(arg)(state);
  const entry = state.readCache.entries[getCacheKey('listShifts', arg)];
  const isCurrent = !!data && !error;
  return {
    arg,
    data: data ?? (entry?.data as RosterWindow | undefined),
    failure: error as RequestFailure | undefined,
    staleAtMs: isCurrent ? undefined : entry?.fetchedAtMs,
    isCurrent,
  };
}

function areStatesEqual(a: WindowState[], b: WindowState[]): boolean {
  return a.length === b.length && a.every((state, index) => shallowEqual(state, b[index]));
}

/**
 * The cached-read pattern for a variable number of windows, which a query hook cannot subscribe to.
 * `args` must be memoized.
 */
export function useWindowStates(args: RosterWindowArg[]): {
  windows: WindowState[];
  /** Refetches the windows near the visible rows. Each other one waits until it is scrolled near. */
  refetch(): Promise<unknown>;
  onVisibleRowsChange(rowIds: string[]): void;
} {
  const dispatch = useAppDispatch();
  const subscriptionsRef = useRef(new Map<string, Subscription>());
  const argsByKey = useMemo(() => new Map(args.map((arg) => [JSON.stringify(arg), arg])), [args]);

  useEffect(() => {
    const subscriptions = subscriptionsRef.current;
    for (const [key, subscription] of subscriptions) {
      if (argsByKey.has(key)) continue;
      subscription.unsubscribe();
      subscriptions.delete(key);
    }
    for (const [key, arg] of argsByKey) {
      if (subscriptions.has(key)) continue;
      subscriptions.set(key, dispatch(getRosterWindow.initiate(arg, { forceRefetch: true })));
    }
  }, [argsByKey, dispatch]);

  useEffect(() => {
    const subscriptions = subscriptionsRef.current;
    return () => {
      subscriptions.forEach((subscription) => subscription.unsubscribe());
      subscriptions.clear();
    };
  }, []);

  const windows = useAppSelector(
    (state) => args.map((arg) => selectWindowState(state, arg)),
    areStatesEqual,
  );
  const outdatedKeysRef = useRef(new Set<string>());
  const visibleRowIdsRef = useRef<string[]>([]);

  function refetchOutdatedWindows(): Promise<unknown> {
    const nearbyWindows = listNearbyWindows(windows, visibleRowIdsRef.current);
    const keys = windows
      .filter((window) => window.failure || nearbyWindows.includes(window))
      .map(({ arg }) => JSON.stringify(arg))
      .filter((key) => outdatedKeysRef.current.has(key));
    keys.forEach((key) => outdatedKeysRef.current.delete(key));
    return Promise.all(keys.map((key) => subscriptionsRef.current.get(key)?.refetch()));
  }

  function refetch(): Promise<unknown> {
    outdatedKeysRef.current = new Set(argsByKey.keys());
    return refetchOutdatedWindows();
  }

  function onVisibleRowsChange(rowIds: string[]): void {
    if (rowIds.length === 0) return;
    visibleRowIdsRef.current = rowIds;
    void refetchOutdatedWindows();
  }

  const isFetching = useAppSelector((state) =>
    args.some((arg) => getRosterWindow.select(arg)(state).isLoading),
  );
  useRefetchTriggers(refetch, isFetching);
  return { windows, refetch, onVisibleRowsChange };
}
