import type { KeyValueStorage } from '@/lib/device/device-services';
import { createPersistedValue, type PersistedValue } from '@/lib/store/persisted-value';
import type { StoredQueue } from './queue-types';

/** Each user has their own key, so another user of the phone never sees or sends their items. */
export function openQueueStorage(
  storage: KeyValueStorage,
  userId: string,
): PersistedValue<StoredQueue> {
  return createPersistedValue<StoredQueue>(storage, {
    key: `syncQueue.${userId}`,
    version: 1,
    isValid: ({ items, sentItems }) => Array.isArray(items) && Array.isArray(sentItems),
  });
}
