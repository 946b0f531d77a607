import { api, type RequestEligibility, type RosterPage } from './generated';
import type { RequestFailure } from './http/request-failure';
import type { Page } from './query-types';

export type RosterScope = 'mine' | 'open';

export interface RosterWindowArg {
  scope: RosterScope;
  from: string;
  to: string;
}

export interface RosterWindow extends RosterPage {
  /** Present for open shifts that were read online. */
  eligibility?: RequestEligibility[];
}

const UNSUBSCRIBED_REFETCH = { subscribe: false, forceRefetch: true };

async function readAllPages<Result extends Page>(
  readPage: (cursor: string | undefined) => Promise<Result>,
): Promise<Result> {
  let result = await readPage(undefined);
  while (result.nextCursor) {
    const page = await readPage(result.nextCursor);
    result = { ...page, items: [...result.items, ...page.items] };
  }
  return result;
}

/** Reads every page of a worker's shifts in one range, with the eligibility of open ones. */
export const rosterWindowApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRosterWindow: build.query<RosterWindow, RosterWindowArg>({
      async queryFn(
        { scope, ...range },
        { dispatch },
      ): Promise<{ data: RosterWindow } | { error: RequestFailure }> {
        const { listShifts, listRequestEligibility } = api.endpoints;
        const readShifts = (cursor?: string): Promise<RosterPage> =>
          dispatch(listShifts.initiate({ scope, ...range, cursor }, UNSUBSCRIBED_REFETCH)).unwrap();
        const readEligibility = (cursor?: string): Promise<Page<RequestEligibility>> =>
          dispatch(
            listRequestEligibility.initiate({ ...range, cursor }, UNSUBSCRIBED_REFETCH),
          ).unwrap();
        try {
          const [shifts, eligibility] = await Promise.all([
            readAllPages(readShifts),
            scope === 'open' ? readAllPages(readEligibility) : undefined,
          ]);
          return { data: { ...shifts, eligibility: eligibility?.items } };
        } catch (error) {
          return { error: error as RequestFailure };
        }
      },
    }),
  }),
});
