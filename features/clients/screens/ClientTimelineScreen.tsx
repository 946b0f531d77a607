import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ListScreen } from '@/components/layout';
import { SectionHeader } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { TimelineCard } from '../components/TimelineCard';

export function ClientTimelineScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useCachedQuery('getClient', { id }).data;
  const query = usePagedQuery('listClientTimeline', { id });
  return (
    <ListScreen
      title="Timeline"
      query={query}
      listHeader={client && <SectionHeader variant="overline" title={client.preferredName} />}
      renderItem={(entry) => <TimelineCard entry={entry} />}
      skeletonHeights={[140, 140, 140]}
      empty={{
        icon: 'reader-outline',
        title: 'No records yet',
        message: "Notes, reports and incidents from this client's shifts will appear here.",
      }}
    />
  );
}
