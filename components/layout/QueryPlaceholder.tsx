import type { ReactElement } from 'react';
import { EmptyState, Skeleton } from '@/components/ui';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { goBack } from './navigation';

interface QueryPlaceholderProps {
  query: Pick<QueryStatus, 'failure'>;
  skeletonHeights?: number[];
}

/** Stands where a query's data would be: loading, not permitted, offline or failed. */
export function QueryPlaceholder({
  query: { failure },
  skeletonHeights,
}: QueryPlaceholderProps): ReactElement {
  if (!failure) return <Skeleton heights={skeletonHeights} />;
  if (failure.status === 403) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="No longer available"
        message="This has changed, or you're not permitted to see it."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  return failure.kind === 'unreachable' ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not available offline"
      message="It will load as soon as you have a connection."
    />
  ) : (
    <EmptyState
      icon="refresh-outline"
      title="Nothing to show yet"
      message="Tap Retry above to try again."
    />
  );
}
