import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '@/components/ui';
import type { SyncStatus } from '@/lib/sync/overlay';

export const SYNC_BADGES: Record<NonNullable<SyncStatus>, BadgeProps> = {
  pending: { tone: 'warning', icon: 'cloud-offline-outline', label: 'Waiting to sync' },
  failed: { tone: 'danger', icon: 'alert-circle', label: "Couldn't send" },
};

/** The pending or failed state of any queued record. Draws nothing once the server has it. */
export function SyncBadge({ status }: { status: SyncStatus | undefined }): ReactElement | null {
  return status ? <Badge {...SYNC_BADGES[status]} /> : null;
}
