import type { ReactElement } from 'react';
import { PhotoStrip } from '@/components/records/PhotoStrip';
import { SyncBadge } from '@/components/records/SyncBadge';
import { AppText, Button, Column, Divider, IconTile, Panel, Row } from '@/components/ui';
import { describeRefusal } from '@/lib/format/failure';
import { useAction } from '@/lib/hooks/use-action';
import { useSyncQueue, useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import type { QueueItem } from '@/lib/sync/queue-types';
import { getItemHeading, listItemDetails } from '../describe-item';

interface SyncItemCardProps {
  item: QueueItem;
  photoFileNames: string[];
  /** The item waits for an earlier one that failed. */
  isBlocked: boolean;
  onEdit(item: QueueItem): void;
  onDiscard(item: QueueItem): void;
}

export function SyncItemCard({
  item,
  photoFileNames,
  isBlocked,
  onEdit,
  onDiscard,
}: SyncItemCardProps): ReactElement {
  const syncQueue = useSyncQueue();
  const retryItem = useAction(() => syncQueue.retryItem(item.id));
  const { title, icon } = getItemHeading(item);
  const details = listItemDetails(item, useTimeZone(), useToday()).filter(({ text }) => text);
  const isFailed = item.status === 'failed';
  const actionProps = { variant: 'secondary', size: 'small', fill: true } as const;

  return (
    <Panel>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} tone={isFailed ? 'danger' : 'accent'} />
        <Column gap="none" fill>
          <Row wrap gap="xs" justify="space-between">
            <AppText variant="bodyStrong">{title}</AppText>
            <SyncBadge status={item.status} />
          </Row>
          <AppText variant="caption" tone="muted">
            {item.subject}
          </AppText>
        </Column>
      </Row>
      {item.failureMessage ? (
        <AppText variant="label" tone="danger" selectable>
          {describeRefusal(item.failureMessage)}
        </AppText>
      ) : null}
      {isBlocked && (
        <AppText variant="label" tone="warning">
          {"This will send after the item it depends on, which couldn't send."}
        </AppText>
      )}
      <Divider />
      {details.map(({ label, text }) => (
        <Column key={label} gap="none">
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      ))}
      <PhotoStrip photoUrls={[]} photoFileNames={photoFileNames} />
      {isFailed && (
        <Column gap="none">
          <Row>
            <Button {...actionProps} label="Retry" onPress={() => retryItem.run()} />
            {item.type !== 'photo' && (
              <Button {...actionProps} label="Edit" onPress={() => onEdit(item)} />
            )}
          </Row>
          <Button variant="dangerText" label="Discard" onPress={() => onDiscard(item)} />
        </Column>
      )}
    </Panel>
  );
}
