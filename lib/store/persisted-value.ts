import {
  createMigrate,
  createPersistoid,
  getStoredState,
  KEY_PREFIX,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import type { KeyValueStorage } from '@/lib/device/device-services';

export interface PersistedFormat<State> {
  key: string;
  version: number;
  /** By target version. A released migration is never edited. */
  migrations?: MigrationManifest;
  isValid(state: Partial<State>): boolean;
  /** A cache: when it cannot be read it is neither backed up nor protected from writes. */
  isDisposable?: boolean;
}

/** `corrupt` means that the stored text was copied to a backup key and the value starts empty. */
type LoadResult<State> =
  { status: 'loaded'; state: State } | { status: 'missing' | 'corrupt' | 'unreadable' };

export interface PersistedValue<State> {
  load(): Promise<LoadResult<State>>;
  /** Rejects when the write fails, and until `load` has established what is stored. */
  save(state: State): Promise<void>;
}

class CorruptValueError extends Error {}

/**
 * One storage key in redux-persist's format. `persistReducer` is not used, because it overwrites
 * the stored value after a slow or failed read and reports a failed write as flushed.
 */
export function createPersistedValue<State extends object>(
  storage: KeyValueStorage,
  format: PersistedFormat<State>,
): PersistedValue<State> {
  const config: PersistConfig<State> = { key: format.key, storage };
  const storageKey = KEY_PREFIX + format.key;
  let isWritable = false;

  async function readState(): Promise<State | undefined> {
    const stored = (await getStoredState(config)) as PersistedState;
    if (!stored) return undefined;
    if (typeof stored._persist?.version !== 'number')
      throw new CorruptValueError(`${storageKey} has no version`);
    if (stored._persist.version > format.version)
      throw new Error(`${storageKey} has the newer version ${stored._persist.version}`);

    const { _persist, ...state } =
      (await createMigrate(format.migrations ?? {})(stored, format.version)) ?? stored;
    if (!format.isValid(state)) throw new CorruptValueError(`${storageKey} has an invalid shape`);
    return state as State;
  }

  async function readOrBackUp(): Promise<LoadResult<State>> {
    try {
      const state = await readState();
      return state ? { status: 'loaded', state } : { status: 'missing' };
    } catch (error) {
      if (format.isDisposable) return { status: 'missing' };
      if (!(error instanceof SyntaxError || error instanceof CorruptValueError)) throw error;
      await storage.setItem(
        `${storageKey}.backup.${Date.now()}`,
        (await storage.getItem(storageKey)) ?? '',
      );
      await storage.removeItem(storageKey);
      return { status: 'corrupt' };
    }
  }

  return {
    async load() {
      const result = await readOrBackUp().catch(() => ({ status: 'unreadable' as const }));
      isWritable = result.status !== 'unreadable';
      return result;
    },
    async save(state) {
      if (!isWritable) throw new Error(`${storageKey} was not loaded, so a write could erase it`);
      const writeErrors: Error[] = [];
      const persistoid = createPersistoid({
        ...config,
        writeFailHandler: (error) => writeErrors.push(error),
      });
      persistoid.update({ ...state, _persist: { version: format.version, rehydrated: true } });
      await persistoid.flush();
      if (writeErrors.length > 0)
        throw new Error(`${storageKey} could not be written`, { cause: writeErrors[0] });
    },
  };
}
