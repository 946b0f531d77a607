import { createSlice, original, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing, defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { api, type Client } from '@/api/generated';
import { baseApi } from '@/api/http/base-api';
import type { RequestFailure } from '@/api/http/request-failure';
import { sessionEnded } from './session-slice';

export interface CacheEntry {
  data: unknown;
  fetchedAtMs: number;
  /** Part of the offline snapshot, and so the last to be evicted. */
  isPrefetched?: boolean;
}

export interface ReadCacheState {
  entries: Record<string, CacheEntry>;
  /** The clients in the latest offline snapshot. */
  clientIds: string[];
  snapshotFetchedAtMs?: number;
}

const MAX_VIEWED_ENTRIES = 200;

// Dry runs and polls are of no use offline, and the others are stored through their parts.
const UNCACHED_ENDPOINTS =
  /^(preview|check|pagedList$|getRosterWindow$|getOfflineSnapshot$|getUnreadAlertCount$|getCurrentUser$)/;

export const EMPTY_READ_CACHE: ReadCacheState = { entries: {}, clientIds: [] };

export function getCacheKey(endpointName: string, queryArgs: unknown): string {
  return defaultSerializeQueryArgs({ endpointName, queryArgs } as Parameters<
    typeof defaultSerializeQueryArgs
  >[0]);
}

type QueryAction = UnknownAction & {
  payload: unknown;
  meta: {
    arg: { endpointName: string; originalArgs?: { cursor?: string; search?: string } };
    fulfilledTimeStamp: number;
  };
};

function isQueryAction(
  action: UnknownAction,
  outcome: 'fulfilled' | 'rejected',
): action is QueryAction {
  return action.type === `${baseApi.reducerPath}/executeQuery/${outcome}`;
}

function isCacheableResponse(action: UnknownAction): action is QueryAction {
  if (!isQueryAction(action, 'fulfilled')) return false;
  const { endpointName, originalArgs } = action.meta.arg;
  return !UNCACHED_ENDPOINTS.test(endpointName) && !originalArgs?.cursor && !originalArgs?.search;
}

function isNotPermitted(action: UnknownAction): action is QueryAction {
  return (
    isQueryAction(action, 'rejected') &&
    (action.payload as RequestFailure | undefined)?.status === 403
  );
}

function storeEntry(state: ReadCacheState, key: string, entry: CacheEntry): void {
  const previous = original(state)?.entries[key];
  state.entries[key] = {
    ...previous,
    ...entry,
    data: copyWithStructuralSharing(previous?.data, entry.data),
  };
}

function evictOldestViewedEntries(state: ReadCacheState): void {
  if (Object.keys(state.entries).length <= MAX_VIEWED_ENTRIES) return;
  const viewedEntries = Object.entries(state.entries)
    .filter(([, entry]) => !entry.isPrefetched)
    .sort(([, a], [, b]) => b.fetchedAtMs - a.fetchedAtMs);
  for (const [key] of viewedEntries.slice(MAX_VIEWED_ENTRIES)) delete state.entries[key];
}

/** Includes a client who was assigned, and whose profile was read, after the previous snapshot. */
function listAssignedClientIds({ entries, clientIds }: ReadCacheState): string[] {
  const viewedClientIds = Object.entries(entries).flatMap(([key, { data }]) => {
    const { id, accessEndsAt } = data as Client;
    return key === getCacheKey('getClient', { id }) && accessEndsAt === null ? id : [];
  });
  return [...new Set([...clientIds, ...viewedClientIds])];
}

/** The last response to each read, shown while a request is under way or cannot be made. */
export const readCacheSlice = createSlice({
  name: 'readCache',
  initialState: EMPTY_READ_CACHE,
  reducers: {
    readCacheLoaded: (_state, action: PayloadAction<ReadCacheState>) => action.payload,
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => EMPTY_READ_CACHE)
      .addMatcher(isCacheableResponse, (state, { payload, meta }) => {
        storeEntry(state, getCacheKey(meta.arg.endpointName, meta.arg.originalArgs), {
          data: payload,
          fetchedAtMs: meta.fulfilledTimeStamp,
        });
        evictOldestViewedEntries(state);
      })
      .addMatcher(isNotPermitted, (state, { meta }) => {
        delete state.entries[getCacheKey(meta.arg.endpointName, meta.arg.originalArgs)];
      })
      .addMatcher(api.endpoints.getOfflineSnapshot.matchFulfilled, (state, { payload, meta }) => {
        const clientIds = payload.clients.map(({ id }) => id);
        const lostClientIds = listAssignedClientIds(state).filter((id) => !clientIds.includes(id));
        for (const [key, entry] of Object.entries(state.entries)) {
          entry.isPrefetched = false;
          // Any response that mentions a client whom the worker has lost may hold their details.
          if (lostClientIds.some((id) => JSON.stringify(entry.data).includes(id)))
            delete state.entries[key];
        }
        state.clientIds = clientIds;
        state.snapshotFetchedAtMs = meta.fulfilledTimeStamp;

        const origin = { fetchedAtMs: meta.fulfilledTimeStamp, isPrefetched: true };
        for (const shift of payload.shifts)
          storeEntry(state, getCacheKey('getShift', { id: shift.id }), { data: shift, ...origin });
        for (const client of payload.clients)
          storeEntry(state, getCacheKey('getClient', { id: client.id }), {
            data: client,
            ...origin,
          });
      }),
});

export const { readCacheLoaded } = readCacheSlice.actions;
