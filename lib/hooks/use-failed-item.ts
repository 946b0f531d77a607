import { useState } from 'react';
import { getQueueItemDraftKey } from '@/lib/store/drafts-slice';
import { isPhotoOf, listPhotoFileNames } from '@/lib/sync/queue-changes';
import type { QueueItem, QueueItemOfType } from '@/lib/sync/queue-types';
import { useAppRuntime } from './use-app';

export interface FailedItem<Type extends QueueItem['type']> {
  item: QueueItemOfType<Type>;
  photoFileNames: string[];
  draftKey: string;
}

/** The failed queue item that a form edits. It is read once, at mount, because saving replaces it. */
export function useFailedItem<Type extends QueueItem['type']>(
  type: Type,
  itemId: string | undefined,
): FailedItem<Type> | undefined {
  const { store } = useAppRuntime();
  const [items] = useState(store.getState().sync.items);
  const item = items.find(
    (candidate): candidate is QueueItemOfType<Type> =>
      candidate.id === itemId && candidate.type === type && candidate.status === 'failed',
  );
  return (
    item && {
      item,
      photoFileNames: listPhotoFileNames(items.filter((other) => isPhotoOf(other, item.id))),
      draftKey: getQueueItemDraftKey(item.id),
    }
  );
}
