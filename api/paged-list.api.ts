import type { InfiniteData } from '@reduxjs/toolkit/query';
import { api } from './generated';
import type { RequestFailure } from './http/request-failure';
import type { Page, PagedQueryName } from './query-types';

interface PagedListArg {
  name: PagedQueryName;
  arg: object;
}

interface LoadedPage extends Page<{ id?: string }> {
  /** The last refetch skipped this page, because it was far above the visible rows. */
  isOutdated?: boolean;
}

type LoadedPages = InfiniteData<LoadedPage, string | null>;

/**
 * Limits the next refetch to the page at `pageIndex` and its two neighbours, by mutating `loaded`.
 * Earlier pages are kept, so that the list does not move; later ones load again on scrolling.
 */
export function limitRefetch(loaded: LoadedPages, pageIndex: number): void {
  loaded.pages.splice(pageIndex + 2);
  loaded.pageParams.splice(pageIndex + 2);
  loaded.pages.forEach((page, index) => {
    if (index < pageIndex - 1) page.isOutdated = true;
    else delete page.isOutdated;
  });
}

function findLoadedPage(
  state: unknown,
  listArg: PagedListArg,
  cursor: string | null,
): LoadedPage | undefined {
  const selectList = pagedListApi.endpoints.pagedList.select(listArg);
  const { data } = selectList(state as Parameters<typeof selectList>[0]);
  return data?.pages[data.pageParams.indexOf(cursor)];
}

/** Pages through any generated list endpoint, since all take `cursor` and return `nextCursor`. */
export const pagedListApi = api.injectEndpoints({
  endpoints: (build) => ({
    pagedList: build.infiniteQuery<LoadedPage, PagedListArg, string | null>({
      // A reopened list starts from the read cache, and does not refetch every page of its last visit.
      keepUnusedDataFor: 0,
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      async queryFn(
        { queryArg, pageParam },
        { dispatch, getState },
      ): Promise<{ data: LoadedPage } | { error: RequestFailure }> {
        const loadedPage = findLoadedPage(getState(), queryArg, pageParam);
        if (loadedPage?.isOutdated) return { data: loadedPage };

        const { name, arg } = queryArg;
        // The name selects the endpoint at run time, so one list endpoint's type stands for all.
        const endpoint = api.endpoints[name] as typeof api.endpoints.listAlerts;
        const request = endpoint.initiate(
          { ...arg, cursor: pageParam ?? undefined },
          { subscribe: false, forceRefetch: true },
        );
        return dispatch(request)
          .unwrap()
          .then(
            (data) => ({ data }),
            (error: RequestFailure) => ({ error }),
          );
      },
    }),
  }),
});
