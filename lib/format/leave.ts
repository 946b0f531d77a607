import type { LeaveApplication } from '@/api/generated';
import type { Tone } from '@/theme';

const STATUS_BADGES: Record<LeaveApplication['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Not approved', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function getLeaveBadge({
  status,
  isCancelled,
}: Pick<LeaveApplication, 'status' | 'isCancelled'>): { label: string; tone: Tone } {
  return isCancelled ? { label: 'Cancelled', tone: 'danger' } : STATUS_BADGES[status];
}
