import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { api } from '@/api/generated';
import type { RequestFailure } from '@/api/http/request-failure';
import type { QueryArg, QueryName, QueryResult } from '@/api/query-types';
import { getCacheKey } from '@/lib/store/read-cache-slice';
import { useAppSelector } from './use-app';
import { useRefetchTriggers } from './use-refetch-triggers';

/** What a screen's banner and pull-to-refresh need to know about its data. */
export interface QueryStatus {
  failure: RequestFailure | undefined;
  /** When the shown data was read. Set only beside a failure. */
  fetchedAtMs: number | undefined;
  refetch(): Promise<unknown>;
}

export interface CachedQuery<Data> extends QueryStatus {
  /** The response, or the stored copy of the last one. Undefined while loading or not permitted. */
  data: Data | undefined;
}

/** Completes a request's state from the read cache. */
export function useReadCacheFallback<Data>(
  cacheKey: string,
  freshData: Data | undefined,
  error: unknown,
): Omit<CachedQuery<Data>, 'refetch'> {
  const failure = error as RequestFailure | undefined;
  const cachedData = useAppSelector((state) =>
    freshData ? undefined : state.readCache.entries[cacheKey]?.data,
  );
  const fetchedAtMs = useAppSelector(
    (state) => failure && state.readCache.entries[cacheKey]?.fetchedAtMs,
  );
  const data =
    failure?.status === 403 ? undefined : (freshData ?? (cachedData as Data | undefined));
  return { data, failure, fetchedAtMs };
}

/** The cached-read pattern: shows the stored response at once, and keeps the screen in focus current. */
export function useCachedQuery<Name extends QueryName>(
  name: Name,
  arg: QueryArg<Name> | SkipToken,
): CachedQuery<QueryResult<Name>> {
  // The name selects the endpoint at run time, so one endpoint's type stands for all.
  const endpoint = api.endpoints[name] as typeof api.endpoints.getShift;
  const result = endpoint.useQuery(arg as QueryArg<'getShift'> | SkipToken, {
    refetchOnMountOrArgChange: true,
  });
  const isSkipped = arg === skipToken;
  useRefetchTriggers(result.refetch, result.isFetching || isSkipped);

  const freshData = result.currentData as QueryResult<Name> | undefined;
  const fallback = useReadCacheFallback(
    isSkipped ? '' : getCacheKey(name, arg),
    freshData,
    result.error,
  );
  return { ...fallback, refetch: async () => isSkipped || result.refetch() };
}
