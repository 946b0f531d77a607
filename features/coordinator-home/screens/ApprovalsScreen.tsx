import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ListScreen } from '@/components/layout';
import { Chip, Row, Segments } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { ApproveAllBanner } from '../queues/ApproveAllBanner';
import { QueueActionsProvider } from '../queues/QueueActionsProvider';
import { QueueItemCard } from '../queues/QueueItemCard';
import {
  getEmptyState,
  listQueueTabs,
  QUEUE_NAMES,
  useQueueQuery,
  type QueueName,
  type QueueView,
} from '../queues/queues';
import { useScreenRefetch } from '../use-screen-refetch';

const PAGE_SIZE = 20;

const VIEWS = [
  { value: 'waiting', label: 'Waiting', icon: 'hourglass-outline' },
  { value: 'history', label: 'History', icon: 'time-outline' },
] as const;

function QueueList({ queueName }: { queueName: QueueName }): ReactElement {
  const [view, setView] = useState<QueueView>('waiting');
  const query = useScreenRefetch(useQueueQuery(queueName, view, PAGE_SIZE));
  const counts = useCachedQuery('getCoordinatorHome', undefined).data?.queueCounts;
  return (
    <ListScreen
      title="Approvals"
      query={query}
      toolbar={
        <Segments
          label="Queues"
          options={listQueueTabs(counts)}
          value={queueName}
          onChange={(queue) => router.setParams({ queue })}
        />
      }
      listHeader={
        <>
          <Row role="radiogroup" aria-label="Show">
            {VIEWS.map(({ value, ...chipProps }) => (
              <Chip
                key={value}
                role="radio"
                {...chipProps}
                isSelected={value === view}
                onPress={() => setView(value)}
              />
            ))}
          </Row>
          {queueName === 'timesheets' && view === 'waiting' && <ApproveAllBanner />}
        </>
      }
      renderItem={(item) => <QueueItemCard item={item} />}
      skeletonHeights={[200, 200, 200]}
      empty={getEmptyState(queueName, view)}
    />
  );
}

export function ApprovalsScreen(): ReactElement {
  const { queue } = useLocalSearchParams<{ queue?: string }>();
  const queueName = QUEUE_NAMES.find((name) => name === queue) ?? 'requests';
  // The key opens each queue on Waiting, scrolled to its start.
  return (
    <QueueActionsProvider>
      <QueueList key={queueName} queueName={queueName} />
    </QueueActionsProvider>
  );
}
