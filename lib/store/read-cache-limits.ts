import { DAY_MS } from '@domain/instant';
import { shallowEqual } from 'react-redux';
import { getCacheKey, type CacheEntry, type ReadCacheState } from './read-cache-slice';

// Android reads about 2 MB a value. With the cache's other fields, the value stays under 1 MB.
const MAX_STORED_ENTRY_BYTES = 900_000;
const MAX_ENTRY_AGE_MS = 30 * DAY_MS;

const DASHBOARD_KEY = getCacheKey('getDashboard', undefined);

function hasExpired({ data, fetchedAtMs }: CacheEntry, nowMs: number): boolean {
  const { accessEndsAt, clientAccessEndsAt } = data as Record<string, string | null | undefined>;
  const accessEnd = accessEndsAt ?? clientAccessEndsAt;
  return nowMs - fetchedAtMs > MAX_ENTRY_AGE_MS || (!!accessEnd && Date.parse(accessEnd) <= nowMs);
}

function getPriority([key, entry]: [string, CacheEntry]): number {
  if (key === DASHBOARD_KEY) return 2;
  return entry.isPrefetched ? 1 : 0;
}

// redux-persist encodes the JSON twice, and storage holds it as UTF-8.
function calculateStoredBytes(key: string, entry: CacheEntry): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify({ [key]: entry }))).length;
}

export function dropExpiredEntries(state: ReadCacheState, nowMs: number): ReadCacheState {
  const entries = Object.entries(state.entries).filter(([, entry]) => !hasExpired(entry, nowMs));
  return { ...state, entries: Object.fromEntries(entries) };
}

/** Drops expired entries, then keeps what fits: the Dashboard, the offline snapshot, the newest. */
export function trimReadCache(state: ReadCacheState, nowMs: number): ReadCacheState {
  const candidates = Object.entries(dropExpiredEntries(state, nowMs).entries).sort(
    (a, b) => getPriority(b) - getPriority(a) || b[1].fetchedAtMs - a[1].fetchedAtMs,
  );

  const entries: ReadCacheState['entries'] = {};
  let byteCount = 0;
  for (const [key, entry] of candidates) {
    const entryBytes = calculateStoredBytes(key, entry);
    if (byteCount + entryBytes > MAX_STORED_ENTRY_BYTES) continue;
    byteCount += entryBytes;
    entries[key] = entry;
  }
  return { ...state, entries };
}

/** True when `a` and `b` differ only in when their responses were read. */
export function hasSameResponses(a: ReadCacheState, b: ReadCacheState): boolean {
  return (
    !!a.snapshotFetchedAtMs === !!b.snapshotFetchedAtMs &&
    shallowEqual(a.clientIds, b.clientIds) &&
    Object.keys(a.entries).length === Object.keys(b.entries).length &&
    Object.entries(a.entries).every(
      ([key, { data, isPrefetched }]) =>
        data === b.entries[key]?.data && !!isPrefetched === !!b.entries[key]?.isPrefetched,
    )
  );
}
