import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import type { SyncStatus } from '@/lib/sync/overlay';

/** The pending or failed state of any queued record. Draws nothing once the server has it. */
export function SyncBadge({ status }: { status: SyncStatus | undefined }): ReactElement | null {
  if (!status) return null;
  return status === 'pending' ? (
    <Badge tone="warning" icon="cloud-offline-outline" label="Waiting to sync" />
  ) : (
    <Badge tone="danger" icon="alert-circle" label="Couldn't send" />
  );
}
