import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { describeRefusal } from '@/lib/format/failure';
import type { QueueItem } from '@/lib/sync/queue-types';

/** Why the server refused a queue item, above the form that corrects it. */
export function FailedItemBanner({ item }: { item: QueueItem }): ReactElement {
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title="This couldn't send"
      message={item.failureMessage ? describeRefusal(item.failureMessage) : undefined}
    />
  );
}
