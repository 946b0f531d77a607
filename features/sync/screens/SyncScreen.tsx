import { formatCount } from '@domain/text';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/forms';
import { Screen } from '@/components/layout';
import { SyncProblemBanners } from '@/components/records/SyncProblemBanners';
import { AppText, Button, EmptyState, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAction } from '@/lib/hooks/use-action';
import { useAppRuntime, useAppSelector, useSyncQueue } from '@/lib/hooks/use-app';
import { useToast } from '@/lib/hooks/use-toast';
import { isPhotoOf, listPhotoFileNames } from '@/lib/sync/queue-changes';
import { isBlockedByFailure } from '@/lib/sync/queue-order';
import type { QueueItem, QueueItemOfType } from '@/lib/sync/queue-types';
import { ClockReasonSheet } from '../components/ClockReasonSheet';
import { SyncItemCard } from '../components/SyncItemCard';
import { describeDiscard, getItemHeading } from '../describe-item';

export function SyncScreen(): ReactElement {
  const { store } = useAppRuntime();
  const syncQueue = useSyncQueue();
  const showToast = useToast();
  const { items, storageStatus } = useAppSelector((state) => state.sync);
  const [clockItem, setClockItem] = useState<QueueItemOfType<'clock'> | null>(null);
  const [discardedItem, setDiscardedItem] = useState<QueueItem | null>(null);

  // A photo appears on its record's card until that record has been sent.
  const cardItems = items.filter((item) => !items.some(({ id }) => isPhotoOf(item, id)));
  const failedItems = cardItems.filter(({ status }) => status === 'failed');
  const pendingItems = cardItems.filter(({ status }) => status === 'pending');

  const syncNow = useAction(async () => {
    await syncQueue.flushSyncQueue();
    const remainingItems = store.getState().sync.items;
    if (remainingItems.some(({ status }) => status === 'pending'))
      showToast("Still waiting. We'll keep trying.", 'error');
  });

  function editItem(item: QueueItem): void {
    if (item.type === 'clock') setClockItem(item);
    if (item.type === 'report') router.push(ROUTES.report(item.shiftId));
    if (item.type === 'note') router.push(ROUTES.editUnsentNote(item.shiftId, item.id));
    if (item.type === 'incident') router.push(ROUTES.editUnsentIncident(item.id));
  }

  function renderCard(item: QueueItem): ReactElement {
    const photoItems = items.filter((other) => other === item || isPhotoOf(other, item.id));
    return (
      <SyncItemCard
        key={item.id}
        item={item}
        photoFileNames={listPhotoFileNames(photoItems)}
        isBlocked={isBlockedByFailure(item, items)}
        onEdit={editItem}
        onDiscard={setDiscardedItem}
      />
    );
  }

  return (
    <Screen
      title="Sync status"
      footer={
        pendingItems.length > 0 && (
          <Button
            icon="sync-outline"
            label="Sync now"
            isBusy={syncNow.isRunning}
            onPress={() => syncNow.run()}
          />
        )
      }
    >
      <SyncProblemBanners hidesFailedItems />
      {items.length === 0 && storageStatus !== 'unreadable' && (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is synced"
          message="Anything you save without a connection waits here, then sends by itself."
        />
      )}
      {failedItems.length > 0 && (
        <Section title={`${formatCount(failedItems.length, 'item needs', 'items need')} you`}>
          {failedItems.map(renderCard)}
        </Section>
      )}
      {pendingItems.length > 0 && (
        <Section title="Saved on this phone">
          <AppText variant="caption" tone="muted">
            These send by themselves, in order, when you have a connection.
          </AppText>
          {pendingItems.map(renderCard)}
        </Section>
      )}
      {clockItem && <ClockReasonSheet item={clockItem} onClose={() => setClockItem(null)} />}
      {discardedItem && (
        <ConfirmSheet
          title={`Discard this ${getItemHeading(discardedItem).title.toLowerCase()}?`}
          subtitle={discardedItem.subject}
          message={describeDiscard(discardedItem)}
          confirmLabel="Discard for good"
          isDestructive
          onConfirm={() => syncQueue.discardItem(discardedItem.id)}
          onClose={() => setDiscardedItem(null)}
        />
      )}
    </Screen>
  );
}
