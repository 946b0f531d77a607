import { useEffect, useMemo, useState } from 'react';
import { limitRefetch, pagedListApi } from '@/api/paged-list.api';
import type { Page, PagedQueryName, PageItem, QueryArg, QueryResult } from '@/api/query-types';
import { getCacheKey } from '@/lib/store/read-cache-slice';
import { useAppDispatch } from './use-app';
import { useReadCacheFallback, type QueryStatus } from './use-cached-query';
import { useRefetchTriggers } from './use-refetch-triggers';

export interface ListQuery<Item> extends QueryStatus {
  /** Undefined until the first page is there. */
  items: Item[] | undefined;
  hasMore?: boolean;
  loadMore?(): void;
  isLoadingMore?: boolean;
  /** Lets a refetch skip what is far from the visible rows, so its cost does not grow with the list. */
  onVisibleRowsChange?(rowIds: string[]): void;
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
  const dispatch = useAppDispatch();
  const pages = result.currentData?.pages;
  const [visiblePageIndex, setVisiblePageIndex] = useState<number>();

  function refetch(): Promise<unknown> {
    if (visiblePageIndex !== undefined)
      dispatch(
        pagedListApi.util.updateQueryData('pagedList', { name, arg }, (loaded) =>
          limitRefetch(loaded, Math.min(visiblePageIndex, loaded.pages.length - 1)),
        ),
      );
    return result.refetch();
  }

  useRefetchTriggers(refetch, result.isFetching);
  const isVisiblePageOutdated = pages?.[visiblePageIndex ?? 0]?.isOutdated;
  useEffect(() => {
    if (isVisiblePageOutdated && !result.isFetching) void refetch();
  });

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
    refetch,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
    onVisibleRowsChange(rowIds) {
      const pageIndex = (pages ?? []).findIndex((page) =>
        page.items.some(({ id }) => id && rowIds.includes(id)),
      );
      if (pageIndex >= 0) setVisiblePageIndex(pageIndex);
    },
  };
}
