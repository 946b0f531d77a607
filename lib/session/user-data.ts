import type { HttpClient } from '@/api/http/http-client';
import type { DeviceServices } from '@/lib/device/device-services';
import { dataOutdated } from '@/lib/store/connection-slice';
import { draftsLoaded } from '@/lib/store/drafts-slice';
import { dropExpiredEntries, hasSameResponses, trimReadCache } from '@/lib/store/read-cache-limits';
import { EMPTY_READ_CACHE, readCacheLoaded } from '@/lib/store/read-cache-slice';
import type { AppStore } from '@/lib/store/store';
import { mirrorToStorage } from '@/lib/store/store-mirror';
import { queueChanged } from '@/lib/store/sync-slice';
import { EMPTY_QUEUE_STATE } from '@/lib/sync/queue-types';
import { SyncQueue } from '@/lib/sync/sync-queue';
import { watchDraftPhotos } from './draft-photos';
import { openStoredDrafts, openStoredReadCache } from './stored-values';

const DRAFT_WRITE_DELAY_MS = 300;
const CACHE_WRITE_DELAY_MS = 2_000;

export interface SessionDependencies {
  store: AppStore;
  httpClient: HttpClient;
  services: DeviceServices;
}

/** The signed-in user's queue, drafts and read cache. */
export interface UserData {
  syncQueue: SyncQueue;
  /** Writes the drafts and the cache now, for when the app may be about to be killed. */
  flush(): Promise<void>;
  /** Keeps the queue and the drafts in storage, and clears the cache. */
  close(): Promise<void>;
}

export async function openUserData(
  { store, httpClient, services }: SessionDependencies,
  userId: string,
): Promise<UserData> {
  const storedDrafts = openStoredDrafts(services.keyValueStorage, userId);
  const storedCache = openStoredReadCache(services.keyValueStorage);
  const syncQueue = new SyncQueue({
    userId,
    httpClient,
    storage: services.keyValueStorage,
    photoFiles: services.photoFiles,
    onChange: (state) => store.dispatch(queueChanged(state)),
    onServerChange: () => store.dispatch(dataOutdated()),
  });

  const [drafts, cache] = await Promise.all([
    storedDrafts.load(),
    storedCache.load(),
    syncQueue.load(),
  ]);
  if (drafts.status === 'loaded') store.dispatch(draftsLoaded(drafts.state));
  if (cache.status === 'loaded' && cache.state.userId === userId)
    store.dispatch(readCacheLoaded(dropExpiredEntries(cache.state, Date.now())));

  const stopWatchingDraftPhotos = watchDraftPhotos(store, services.photoFiles);
  const mirrors = [
    mirrorToStorage(store, {
      select: (state) => state.drafts,
      save: storedDrafts.save,
      delayMs: DRAFT_WRITE_DELAY_MS,
    }),
    mirrorToStorage(store, {
      select: (state) => state.readCache,
      save: (readCache) => storedCache.save({ ...trimReadCache(readCache, Date.now()), userId }),
      delayMs: CACHE_WRITE_DELAY_MS,
      isEquivalent: hasSameResponses,
    }),
  ];

  return {
    syncQueue,
    async flush() {
      await Promise.all(mirrors.map((mirror) => mirror.flush()));
    },
    async close() {
      stopWatchingDraftPhotos();
      await Promise.all([syncQueue.close(), ...mirrors.map((mirror) => mirror.stop())]);
      store.dispatch(queueChanged(EMPTY_QUEUE_STATE));
      await Promise.allSettled([storedCache.save({ ...EMPTY_READ_CACHE, userId: null })]);
    },
  };
}
