import { DAY_MS } from '@domain/instant';
import { getCacheKey, type CacheEntry, type ReadCacheState } from './read-cache-slice';

// Android reads about 2 MB a value. redux-persist encodes the JSON twice, which adds under a quarter.
const MAX_STORED_CHARACTERS = 750_000;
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

/** Drops expired entries, then keeps what fits: the Dashboard, the offline snapshot, the newest. */
export function trimReadCache(state: ReadCacheState, nowMs: number): ReadCacheState {
  const candidates = Object.entries(state.entries)
    .filter(([, entry]) => !hasExpired(entry, nowMs))
    .sort((a, b) => getPriority(b) - getPriority(a) || b[1].fetchedAtMs - a[1].fetchedAtMs);

  const entries: ReadCacheState['entries'] = {};
  let characterCount = 0;
  for (const [key, entry] of candidates) {
    const entryLength = key.length + JSON.stringify(entry).length;
    if (characterCount + entryLength > MAX_STORED_CHARACTERS) continue;
    characterCount += entryLength;
    entries[key] = entry;
  }
  return { ...state, entries };
}
