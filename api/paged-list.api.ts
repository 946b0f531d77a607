import { api } from './generated';
import type { RequestFailure } from './http/request-failure';
import type { Page, PagedQueryName } from './query-types';

interface PagedListArg {
  name: PagedQueryName;
  arg: object;
}

/** Pages through any generated list endpoint, since all take `cursor` and return `nextCursor`. */
export const pagedListApi = api.injectEndpoints({
  endpoints: (build) => ({
    pagedList: build.infiniteQuery<Page, PagedListArg, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      async queryFn(
        { queryArg: { name, arg }, pageParam },
        { dispatch },
      ): Promise<{ data: Page } | { error: RequestFailure }> {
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
