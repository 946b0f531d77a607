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
}

/** Saves a part of the store at most once every `delayMs`. A failed write is repeated by the next. */
export function mirrorToStorage<Value>(
  store: AppStore,
  { select, save, delayMs }: MirrorOptions<Value>,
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
    latestValue = value;
    isDirty = true;
    timer ??= setTimeout(flush, delayMs);
  });

  return {
    flush,
    stop() {
      unsubscribe();
      return flush();
    },
  };
}
