import type { PersistedValue } from '@/lib/store/persisted-value';
import { EMPTY_QUEUE_STATE, type QueueState, type StoredQueue } from './queue-types';

type QueueChange = (queue: StoredQueue) => StoredQueue;

/** One user's queue in memory and in storage. Changes apply one at a time, in call order. */
export class DurableQueue {
  state: QueueState = { ...EMPTY_QUEUE_STATE, storageStatus: 'unreadable' };
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: PersistedValue<StoredQueue>,
    private readonly onChange: (state: QueueState) => void,
  ) {}

  /** Reads the stored queue unless it has already been read. */
  load(): Promise<void> {
    return this.runExclusively(async () => {
      if (this.state.storageStatus !== 'unreadable') return;
      const result = await this.storage.load();
      if (result.status === 'loaded') this.setState({ ...result.state, storageStatus: 'ready' });
      else
        this.setState({
          ...EMPTY_QUEUE_STATE,
          storageStatus: result.status === 'missing' ? 'ready' : result.status,
        });
    });
  }

  /** Applies a user's change only after storage has it; rejects, unchanged, when the write fails. */
  commit(change: QueueChange): Promise<void> {
    return this.runExclusively(async () => {
      const { items, sentItems } = change(this.state);
      await this.storage.save({ items, sentItems });
      this.setState({ ...this.state, items, sentItems });
    });
  }

  /** Applies a send's outcome even when the write fails: a repeated send is a harmless duplicate. */
  recordOutcome(change: QueueChange): Promise<void> {
    return this.runExclusively(async () => {
      const { items, sentItems } = change(this.state);
      await this.storage.save({ items, sentItems }).catch(() => undefined);
      this.setState({ ...this.state, items, sentItems });
    });
  }

  private setState(state: QueueState): void {
    this.state = state;
    this.onChange(state);
  }

  private runExclusively(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }
}
