import { v4 as uuidv4 } from 'uuid';
import type { EnqueueRequest, QueueItem, StoredQueue } from './queue-types';

const MAX_SENT_ITEMS = 30;

/** The record's item, followed by one item for each photo. */
export function createQueueItems({
  write,
  subject,
  photoFileNames = [],
}: EnqueueRequest): [QueueItem, ...QueueItem[]] {
  const metadata = {
    subject,
    createdAt: new Date().toISOString(),
    status: 'pending' as const,
    serverErrorCount: 0,
    failureMessage: null,
  };
  const recordItem = { ...write, ...metadata, id: uuidv4() };
  const photoItems = photoFileNames.map((fileName): QueueItem => ({
    ...metadata,
    id: uuidv4(),
    type: 'photo',
    shiftId: write.shiftId,
    fileName,
    parentType: write.type === 'incident' ? 'incident' : 'note',
    parentItemId: recordItem.id,
    parentId: null,
  }));
  return [recordItem, ...photoItems];
}

export function isPhotoOf(
  item: QueueItem,
  parentItemId: string,
): item is QueueItem & { type: 'photo' } {
  return item.type === 'photo' && item.parentItemId === parentItemId;
}

/** Removes an item and its photos. */
export function removeItem(queue: StoredQueue, itemId: string): StoredQueue {
  return {
    ...queue,
    items: queue.items.filter((item) => item.id !== itemId && !isPhotoOf(item, itemId)),
  };
}

export function insertItems(
  queue: StoredQueue,
  newItems: QueueItem[],
  replacedItemId?: string,
): StoredQueue {
  const replacedIndex = queue.items.findIndex((item) => item.id === replacedItemId);
  if (!replacedItemId || replacedIndex < 0)
    return { ...queue, items: [...queue.items, ...newItems] };
  const { items } = removeItem(queue, replacedItemId);
  return {
    ...queue,
    items: [...items.slice(0, replacedIndex), ...newItems, ...items.slice(replacedIndex)],
  };
}

export function updateItem(
  queue: StoredQueue,
  itemId: string,
  changes: Partial<Pick<QueueItem, 'status' | 'serverErrorCount' | 'failureMessage'>>,
): StoredQueue {
  return {
    ...queue,
    items: queue.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  };
}

/** Moves an accepted item to `sentItems`, and gives its photos the record's id. */
export function completeItem(
  queue: StoredQueue,
  sentItem: QueueItem,
  record: { id: string; updatedAt?: string },
): StoredQueue {
  return {
    items: queue.items
      .filter((item) => item.id !== sentItem.id)
      .map((item) => (isPhotoOf(item, sentItem.id) ? { ...item, parentId: record.id } : item)),
    sentItems:
      sentItem.type === 'photo'
        ? queue.sentItems
        : [
            ...queue.sentItems,
            { item: sentItem, recordId: record.id, updatedAt: record.updatedAt ?? null },
          ].slice(-MAX_SENT_ITEMS),
  };
}

export function listPhotoFileNames(items: QueueItem[]): string[] {
  return items.flatMap((item) => (item.type === 'photo' ? [item.fileName] : []));
}
