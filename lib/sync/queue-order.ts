import type { QueueItem } from './queue-types';

function isClockIn(item: QueueItem): boolean {
  return item.type === 'clock' && item.body.kind === 'in';
}

/** Whether the server would refuse or misorder `item` if it arrived before `earlierItem`. */
function dependsOn(item: QueueItem, earlierItem: QueueItem): boolean {
  if (item.type === 'photo') return item.parentItemId === earlierItem.id;
  if (item.shiftId !== earlierItem.shiftId) return false;
  if (item.type === 'clock') return !isClockIn(item) && isClockIn(earlierItem);
  return item.type === 'report' && (isClockIn(earlierItem) || earlierItem.type === 'report');
}

/** Whether `item` cannot be sent until the user resolves an earlier failed item. */
export function isBlockedByFailure(item: QueueItem, items: QueueItem[]): boolean {
  return items
    .slice(0, items.indexOf(item))
    .some((earlierItem) => earlierItem.status === 'failed' && dependsOn(item, earlierItem));
}

/** The oldest pending item that depends on no queued item. A photo goes only when no text is ready. */
export function selectNextItem(
  items: QueueItem[],
  skippedIds: ReadonlySet<string>,
): QueueItem | undefined {
  const isReady = (item: QueueItem, index: number): boolean =>
    item.status === 'pending' &&
    !skippedIds.has(item.id) &&
    !items.slice(0, index).some((earlierItem) => dependsOn(item, earlierItem));
  return (
    items.find((item, index) => item.type !== 'photo' && isReady(item, index)) ??
    items.find(isReady)
  );
}
