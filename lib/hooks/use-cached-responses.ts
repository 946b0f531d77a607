import { useMemo } from 'react';
import type { QueryName, QueryResult } from '@/api/query-types';
import { useAppSelector } from './use-app';

/** Every stored response of one endpoint, newest first, for building a view that was never fetched. */
export function useCachedResponses<Name extends QueryName>(name: Name): QueryResult<Name>[] {
  const entries = useAppSelector((state) => state.readCache.entries);
  return useMemo(
    () =>
      Object.entries(entries)
        .filter(([key]) => key.startsWith(`${name}(`))
        .sort(([, a], [, b]) => b.fetchedAtMs - a.fetchedAtMs)
        .map(([, entry]) => entry.data as QueryResult<Name>),
    [entries, name],
  );
}
