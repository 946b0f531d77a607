import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useAppSelector } from '@/lib/hooks/use-app';
import { RefusedItemBanners } from './RefusedItemBanners';

/** What the user must know about the sync queue: refused items, and storage that could not be read. */
export function SyncProblemBanners({
  hidesFailedItems,
}: {
  hidesFailedItems?: boolean;
}): ReactElement {
  const storageStatus = useAppSelector((state) => state.sync.storageStatus);
  return (
    <>
      {!hidesFailedItems && <RefusedItemBanners />}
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
