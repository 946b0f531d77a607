import type { AppStore, RootState } from './store';

export interface StoreMirror {
  /** Writes a change that is still waiting for its delay. */
  flush(): Promise<void>;
  /** Flushes and stops watching the store. */
  stop(): Promise<void>;
}

interface MirrorOptions<Value> {
  select(state: RootState): Value;
  save(value: Value): Promise<void>;
  delayMs: number;
  /** A change between equivalent values starts no write. The next write or flush includes it. */
  isEquivalent?(previous: Value, next: Value): boolean;
}

/** Saves a part of the store at most once every `delayMs`. A failed write is repeated by the next. */
export function mirrorToStorage<Value>(
  store: AppStore,
  { select, save, delayMs, isEquivalent }: MirrorOptions<Value>,
): StoreMirror {
  let latestValue = select(store.getState());
  let isDirty = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (!isDirty) return lastWrite;
    isDirty = false;
    const value = latestValue;
    lastWrite = lastWrite
      .then(() => save(value))
      .catch(() => {
        isDirty = true;
      });
    return lastWrite;
  }

  const unsubscribe = store.subscribe(() => {
    const value = select(store.getState());
    if (value === latestValue) return;
    if (!isEquivalent?.(latestValue, value)) timer ??= setTimeout(flush, delayMs);
    latestValue = value;
    isDirty = true;
  });

  return {
    flush,
    stop() {
      unsubscribe();
      return flush();
    },
  };
}
