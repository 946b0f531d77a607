import { useMemo } from 'react';
import { pagedListApi } from '@/api/paged-list.api';
import type { Page, PagedQueryName, PageItem, QueryArg, QueryResult } from '@/api/query-types';
import { getCacheKey } from '@/lib/store/read-cache-slice';
import { useReadCacheFallback, type QueryStatus } from './use-cached-query';
import { useRefetchTriggers } from './use-refetch-triggers';

export interface ListQuery<Item> extends QueryStatus {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  hasMore?: boolean;
  loadMore?(): void;
  isLoadingMore?: boolean;
}

/** The cached-read pattern for a list. Offline it shows the stored first page. */
export function usePagedQuery<Name extends PagedQueryName>(
  name: Name,
  arg: QueryArg<Name> & object,
): ListQuery<PageItem<Name>> & { firstPage: QueryResult<Name> | undefined } {
  const result = pagedListApi.endpoints.pagedList.useInfiniteQuery(
    { name, arg },
    { refetchOnMountOrArgChange: true },
  );
  useRefetchTriggers(result.refetch, result.isFetching);

  const pages = result.currentData?.pages;
  const { data: firstPage, ...status } = useReadCacheFallback<Page>(
    getCacheKey(name, arg),
    pages?.[0],
    result.error,
  );
  const items = useMemo(
    () => firstPage && (pages ?? [firstPage]).flatMap((page) => page.items),
    [firstPage, pages],
  );
  return {
    ...status,
    items: items as PageItem<Name>[] | undefined,
    firstPage: firstPage as QueryResult<Name> | undefined,
    refetch: result.refetch,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
