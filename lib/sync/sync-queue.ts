import type { RequestFailure } from '@/api/http/request-failure';
import type { KeyValueStorage } from '@/lib/device/device-services';
import { calculateBackoffMs } from './backoff';
import { DurableQueue } from './durable-queue';
import {
  completeItem,
  createQueueItems,
  insertItems,
  listPhotoFileNames,
  removeItem,
  updateItem,
} from './queue-changes';
import { selectNextItem } from './queue-order';
import { openQueueStorage } from './queue-storage';
import type { EnqueueRequest, QueueItem, QueueState, StoredQueue } from './queue-types';
import { sendItem, type SenderDependencies, type SendOutcome } from './send-item';

/** After this many 5xx replies, an item holds back only the items that depend on it. */
const MAX_BLOCKING_SERVER_ERRORS = 3;

const STORAGE_FAILURE: RequestFailure = {
  kind: 'server_error',
  message:
    "Your phone couldn't store this, so it isn't saved yet. Free up some space or get online, then try again.",
};

export interface SyncQueueOptions extends SenderDependencies {
  userId: string;
  storage: KeyValueStorage;
  onChange(state: QueueState): void;
  /** Called after a pass in which the server accepted or refused an item, and after each photo. */
  onServerChange(): void;
}

/** The one path of clock events, notes, reports, incidents and photos: store, confirm, then send. */
export class SyncQueue {
  private readonly queue: DurableQueue;
  private activeFlush: Promise<void> | null = null;
  private isFlushRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failedPassCount = 0;
  private isClosed = false;

  constructor(private readonly options: SyncQueueOptions) {
    this.queue = new DurableQueue(
      openQueueStorage(options.storage, options.userId),
      options.onChange,
    );
  }

  load(): Promise<void> {
    return this.queue.load();
  }

  /**
   * Resolves to the item's id once the write is stored, without waiting for the network. Rejects
   * with a RequestFailure.
   */
  async enqueueWrite(request: EnqueueRequest): Promise<string> {
    const newItems = createQueueItems(request);
    try {
      await this.queue.load();
      await this.commit((queue) => insertItems(queue, newItems, request.replacedItemId));
    } catch {
      await this.sendUnstoredWrite(newItems);
    }
    void this.flushSyncQueue();
    return newItems[0].id;
  }

  async retryItem(itemId: string): Promise<void> {
    await this.queue.recordOutcome((queue) =>
      updateItem(queue, itemId, { status: 'pending', serverErrorCount: 0, failureMessage: null }),
    );
    await this.flushSyncQueue();
  }

  /** Removes an item and its photos. Rejects with a RequestFailure. */
  async discardItem(itemId: string): Promise<void> {
    await this.commit((queue) => removeItem(queue, itemId)).catch(() =>
      Promise.reject(STORAGE_FAILURE),
    );
    void this.flushSyncQueue();
  }

  /** Sends what is ready, with one sender however often it is called. Resolves when sending stops. */
  flushSyncQueue(): Promise<void> {
    this.isFlushRequested = true;
    this.activeFlush ??= this.runPasses();
    return this.activeFlush;
  }

  /** Stops sending. Unsent items stay stored for this user; copies of sent ones are removed. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    await this.queue.recordOutcome((queue) => ({ ...queue, sentItems: [] }));
  }

  /** Commits `change`, then deletes the files of the photos that it removed. */
  private async commit(change: (queue: StoredQueue) => StoredQueue): Promise<void> {
    if (this.isClosed) throw new Error(`The sync queue of user ${this.options.userId} is closed`);
    const fileNamesBefore = listPhotoFileNames(this.queue.state.items);
    await this.queue.commit(change);
    const fileNamesAfter = listPhotoFileNames(this.queue.state.items);
    for (const fileName of fileNamesBefore) {
      if (!fileNamesAfter.includes(fileName)) this.options.photoFiles.deletePhoto(fileName);
    }
  }

  /** When storage fails, a write with no photos and nothing ahead of it can still go to the server. */
  private async sendUnstoredWrite([item, ...photoItems]: QueueItem[]): Promise<void> {
    if (!item || photoItems.length > 0 || this.queue.state.items.length > 0 || this.isClosed)
      throw STORAGE_FAILURE;
    const outcome = await sendItem(item, this.options);
    if (outcome.type !== 'accepted')
      throw outcome.type === 'refused' ? outcome.failure : STORAGE_FAILURE;
    await this.applyOutcome(item, outcome);
    this.options.onServerChange();
  }

  private async runPasses(): Promise<void> {
    try {
      while (this.isFlushRequested) {
        this.isFlushRequested = false;
        clearTimeout(this.retryTimer);
        await this.queue.load();
        const needsRetry =
          (await this.sendReadyItems()) === 'interrupted' ||
          this.queue.state.storageStatus === 'unreadable';
        this.failedPassCount = needsRetry ? this.failedPassCount + 1 : 0;
        if (needsRetry && !this.isClosed) {
          this.retryTimer = setTimeout(
            () => void this.flushSyncQueue(),
            calculateBackoffMs(this.failedPassCount),
          );
        }
      }
    } finally {
      this.activeFlush = null;
    }
  }

  private async sendReadyItems(): Promise<'finished' | 'interrupted'> {
    const skippedIds = new Set<string>();
    let hasServerChange = false;
    let isBlocked = false;
    while (!isBlocked && !this.isClosed) {
      const item = selectNextItem(this.queue.state.items, skippedIds);
      if (!item) break;
      const outcome = await sendItem(item, this.options);
      await this.applyOutcome(item, outcome);

      if (outcome.type === 'accepted' || outcome.type === 'refused') hasServerChange = true;
      else if (
        outcome.type === 'server_error' &&
        item.serverErrorCount + 1 >= MAX_BLOCKING_SERVER_ERRORS
      )
        skippedIds.add(item.id);
      else isBlocked = true;
    }
    if (hasServerChange) this.options.onServerChange();
    return isBlocked || skippedIds.size > 0 ? 'interrupted' : 'finished';
  }

  private async applyOutcome(item: QueueItem, outcome: SendOutcome): Promise<void> {
    // The user's next session may already own the stored queue.
    if (this.isClosed) return;
    switch (outcome.type) {
      case 'accepted':
        await this.queue.recordOutcome((queue) => completeItem(queue, item, outcome.record));
        if (item.type !== 'photo') return;
        this.options.photoFiles.deletePhoto(item.fileName);
        // With its file gone, the photo is absent from the screen until its record is refetched.
        this.options.onServerChange();
        return;
      case 'refused':
        return this.queue.recordOutcome((queue) =>
          updateItem(queue, item.id, { status: 'failed', failureMessage: outcome.failure.message }),
        );
      case 'server_error':
        return this.queue.recordOutcome((queue) =>
          updateItem(queue, item.id, { serverErrorCount: item.serverErrorCount + 1 }),
        );
      case 'unreachable':
        return;
    }
  }
}
