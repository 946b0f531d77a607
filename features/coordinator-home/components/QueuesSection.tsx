import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Panel, Segments, Skeleton } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { ApproveAllBanner } from '../queues/ApproveAllBanner';
import { QueueActionsProvider } from '../queues/QueueActionsProvider';
import { QueueItemCard } from '../queues/QueueItemCard';
import {
  getEmptyState,
  listQueueTabs,
  QUEUE_NAMES,
  useQueueQuery,
  type QueueCounts,
  type QueueName,
} from '../queues/queues';

const PREVIEW_ITEM_COUNT = 3;

function findFirstWaitingQueue(counts: QueueCounts): QueueName {
  return QUEUE_NAMES.find((name) => counts[name] > 0) ?? 'requests';
}

/** The four queues as tabs, with the first cards of the selected one. */
export function QueuesSection({ counts }: { counts: QueueCounts }): ReactElement {
  // Chosen once: a tab that switched by itself would move another Approve under the finger.
  const [queueName, setQueueName] = useState(() => findFirstWaitingQueue(counts));
  const query = useQueueQuery(queueName, 'waiting', PREVIEW_ITEM_COUNT);
  const hasMore = counts[queueName] > PREVIEW_ITEM_COUNT;
  return (
    <QueueActionsProvider>
      <Segments
        label="Queues"
        options={listQueueTabs(counts)}
        value={queueName}
        onChange={setQueueName}
      />
      {queueName === 'timesheets' && <ApproveAllBanner />}
      {!query.items && !query.failure && <Skeleton heights={[200, 200]} />}
      {!query.items && query.failure && (
        <Panel>
          <EmptyState
            isCompact
            icon="cloud-offline-outline"
            title="Couldn't load this queue"
            message={query.failure.message}
            action={{ label: 'Try again', onPress: query.refetch }}
          />
        </Panel>
      )}
      {query.items?.map((item) => (
        <QueueItemCard key={item.id} item={item} />
      ))}
      {query.items?.length === 0 && (
        <Panel>
          <EmptyState isCompact {...getEmptyState(queueName, 'waiting')} />
        </Panel>
      )}
      <Button
        variant="text"
        label={hasMore ? `See all ${counts[queueName]}` : 'Open Approvals'}
        onPress={() => router.navigate(ROUTES.approvals(queueName))}
      />
    </QueueActionsProvider>
  );
}
