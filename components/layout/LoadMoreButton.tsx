import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { ListQuery } from '@/lib/hooks/use-paged-query';

interface LoadMoreButtonProps {
  query: ListQuery<unknown>;
  label?: string;
}

/** Loads the next page of a list that sits inside other scrolling content. */
export function LoadMoreButton({
  query,
  label = 'Show more',
}: LoadMoreButtonProps): ReactElement | null {
  if (!query.hasMore) return null;
  return (
    <Button variant="text" label={label} isBusy={query.isLoadingMore} onPress={query.loadMore} />
  );
}
