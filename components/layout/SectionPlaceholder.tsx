import type { ReactElement } from 'react';
import { Button, ListRow, RowGroup, Skeleton } from '@/components/ui';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';

interface SectionPlaceholderProps {
  query: Pick<QueryStatus, 'failure' | 'refetch'>;
  skeletonHeights?: number[];
}

/** The loading or failed state of a section or sheet with its own query, which no banner retries. */
export function SectionPlaceholder({
  query: { failure, refetch },
  skeletonHeights,
}: SectionPlaceholderProps): ReactElement {
  if (!failure) return <Skeleton heights={skeletonHeights} />;
  const isOffline = failure.kind === 'unreachable';
  return (
    <RowGroup>
      <ListRow
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={isOffline ? 'warning' : 'danger'}
        title={isOffline ? 'Needs a connection' : "Couldn't load this"}
        trailing={<Button variant="text" label="Retry" onPress={() => void refetch()} />}
      />
    </RowGroup>
  );
}
