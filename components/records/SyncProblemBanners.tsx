import { formatCount } from '@domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useAppSelector } from '@/lib/hooks/use-app';

/** What the user must know about the sync queue: refused items, and storage that could not be read. */
export function SyncProblemBanners({
  hidesFailedItems,
}: {
  hidesFailedItems?: boolean;
}): ReactElement {
  const failedCount = useAppSelector(
    (state) => state.sync.items.filter((item) => item.status === 'failed').length,
  );
  const storageStatus = useAppSelector((state) => state.sync.storageStatus);
  return (
    <>
      {failedCount > 0 && !hidesFailedItems && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={`${formatCount(failedCount, 'item')} couldn't send`}
          message="Nothing is lost. It's still on this phone."
          action={{ label: 'Review', onPress: () => router.push(ROUTES.sync) }}
        />
      )}
      {storageStatus === 'corrupt' && (
        <Banner
          tone="danger"
          icon="warning-outline"
          title="Some unsent records couldn't be read"
          message="A copy is kept on this phone. Check your recent shifts, and tell your coordinator if anything is missing."
        />
      )}
      {storageStatus === 'unreadable' && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title="This phone's storage isn't responding"
          message="Unsent records are kept. Until it responds, you need a connection to save new ones."
        />
      )}
    </>
  );
}
