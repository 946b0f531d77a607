import type { CurrentUser } from '@/api/generated';
import type { KeyValueStorage } from '@/lib/device/device-services';
import type { DraftsState } from '@/lib/store/drafts-slice';
import { createPersistedValue, type PersistedValue } from '@/lib/store/persisted-value';
import type { Preferences } from '@/lib/store/preferences-slice';
import type { ReadCacheState } from '@/lib/store/read-cache-slice';

export function openStoredUser(
  storage: KeyValueStorage,
): PersistedValue<{ user: CurrentUser | null }> {
  return createPersistedValue(storage, {
    key: 'session',
    version: 1,
    isValid: ({ user }) => user !== undefined,
  });
}

export function openStoredPreferences(storage: KeyValueStorage): PersistedValue<Preferences> {
  return createPersistedValue(storage, {
    key: 'preferences',
    version: 1,
    isValid: ({ theme }) => !!theme,
  });
}

export function openStoredDrafts(
  storage: KeyValueStorage,
  userId: string,
): PersistedValue<DraftsState> {
  return createPersistedValue(storage, {
    key: `drafts.${userId}`,
    version: 1,
    isValid: ({ valuesByKey }) => !!valuesByKey,
  });
}

/** One key for the phone, so that a new session always overwrites the previous user's cache. */
export function openStoredReadCache(
  storage: KeyValueStorage,
): PersistedValue<ReadCacheState & { userId: string | null }> {
  return createPersistedValue(storage, {
    key: 'readCache',
    version: 1,
    isValid: ({ entries, clientIds }) => !!entries && !!clientIds,
    isDisposable: true,
  });
}
