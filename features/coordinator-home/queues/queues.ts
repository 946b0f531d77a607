import type {
  CoordinatorHome,
  Incident,
  LeaveApplication,
  ShiftRequest,
  TimesheetDetail,
} from '@/api/generated';
import type { EmptyStateProps, Option } from '@/components/ui';
import { usePagedQuery, type ListQuery } from '@/lib/hooks/use-paged-query';

export type QueueCounts = CoordinatorHome['queueCounts'];
export type QueueName = keyof QueueCounts;
export type QueueView = 'waiting' | 'history';
export type QueueItem = ShiftRequest | TimesheetDetail | LeaveApplication | Incident;

export const QUEUE_NAMES: QueueName[] = ['requests', 'timesheets', 'leave', 'incidents'];

const QUEUES = {
  requests: {
    label: 'Requests',
    icon: 'hand-left-outline',
    queryName: 'listShiftRequests',
    waiting: {
      filter: { status: 'pending' },
      title: 'No requests waiting',
      message: 'When a worker asks for an open shift, it appears here.',
    },
    history: {
      filter: { status: 'decided' },
      title: 'No decisions yet',
      message: 'Approved and rejected requests are kept here.',
    },
  },
  timesheets: {
    label: 'Timesheets',
    icon: 'document-text-outline',
    queryName: 'listTimesheetQueue',
    waiting: {
      filter: { view: 'pending' },
      title: 'No timesheets waiting',
      message: 'When a worker submits a timesheet, it appears here.',
    },
    history: {
      filter: { view: 'history' },
      title: 'No decisions yet',
      message: 'Timesheets that were approved or sent back are kept here.',
    },
  },
  leave: {
    label: 'Leave',
    icon: 'airplane-outline',
    queryName: 'listLeave',
    waiting: {
      filter: { status: 'pending' },
      title: 'No leave waiting',
      message: 'When a worker applies for leave, it appears here.',
    },
    history: {
      filter: { status: 'decided' },
      title: 'No decisions yet',
      message: 'Approved and rejected leave is kept here.',
    },
  },
  incidents: {
    label: 'Incidents',
    icon: 'warning-outline',
    queryName: 'listIncidents',
    waiting: {
      filter: { status: 'open' },
      title: 'No open incidents',
      message: 'When someone reports an incident, it appears here.',
    },
    history: {
      filter: { status: 'closed' },
      title: 'No closed incidents',
      message: 'Incidents are kept here once they are closed.',
    },
  },
} as const;

export function listQueueTabs(counts: QueueCounts | undefined): Option<QueueName>[] {
  return QUEUE_NAMES.map((name) => ({
    value: name,
    label: QUEUES[name].label,
    count: counts?.[name],
  }));
}

export function getEmptyState(queueName: QueueName, view: QueueView): EmptyStateProps {
  const { title, message } = QUEUES[queueName][view];
  return { icon: QUEUES[queueName].icon, title, message };
}

export function useQueueQuery(
  queueName: QueueName,
  view: QueueView,
  limit: number,
): ListQuery<QueueItem> {
  const queue = QUEUES[queueName];
  return usePagedQuery(queue.queryName, { ...queue[view].filter, limit });
}
