import { formatCount } from '@domain/text';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { formatAge } from '@/lib/format/dates';
import { useAppSelector, useSyncQueue } from '@/lib/hooks/use-app';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { useNow } from '@/lib/hooks/use-now';

/** The offline or retry banner of a failed read, with the age of the data still on screen. */
export function QueryBanner({
  query: { failure, fetchedAtMs, refetch },
}: {
  query: QueryStatus;
}): ReactElement | null {
  const syncQueue = useSyncQueue();
  const pendingCount = useAppSelector(
    (state) => state.sync.items.filter((item) => item.status === 'pending').length,
  );
  const now = useNow();
  if (!failure || failure.status === 403) return null;

  const age = fetchedAtMs && `Updated ${formatAge(new Date(fetchedAtMs).toISOString(), now)}`;
  const retry = {
    label: 'Retry',
    onPress() {
      void syncQueue.flushSyncQueue();
      void refetch();
    },
  };
  if (failure.kind !== 'unreachable') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title="Couldn't load this"
        message={[failure.message, age].filter(Boolean).join(' ')}
        action={retry}
      />
    );
  }
  const waiting =
    pendingCount > 0 && `${formatCount(pendingCount, 'item is', 'items are')} waiting to sync`;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="You're offline"
      message={[waiting, age].filter(Boolean).join('\n')}
      action={retry}
    />
  );
}
