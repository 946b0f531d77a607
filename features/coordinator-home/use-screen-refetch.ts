import { useAppDispatch } from '@/lib/hooks/use-app';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { dataOutdated } from '@/lib/store/connection-slice';

/** Extends `query.refetch` to every query of the screen, so that counts and cards stay consistent. */
export function useScreenRefetch<Query extends QueryStatus>(query: Query): Query {
  const dispatch = useAppDispatch();
  return {
    ...query,
    refetch() {
      dispatch(dataOutdated());
      return query.refetch();
    },
  };
}
