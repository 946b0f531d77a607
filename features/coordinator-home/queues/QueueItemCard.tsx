import { memo, type ReactElement } from 'react';
import { IncidentReviewCard } from './IncidentReviewCard';
import { LeaveReviewCard } from './LeaveReviewCard';
import type { QueueItem } from './queues';
import { RequestCard } from './RequestCard';
import { TimesheetReviewCard } from './TimesheetReviewCard';

export const QueueItemCard = memo(function QueueItemCard({
  item,
}: {
  item: QueueItem;
}): ReactElement {
  if ('otherRequests' in item) return <RequestCard request={item} />;
  if ('concerns' in item) return <TimesheetReviewCard timesheet={item} />;
  if ('affectedShifts' in item) return <LeaveReviewCard leave={item} />;
  return <IncidentReviewCard incident={item} />;
});
