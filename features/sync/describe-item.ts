import { INCIDENT_CATEGORY_LABELS, INCIDENT_SEVERITY_LABELS } from '@domain/incident-labels';
import type { Instant } from '@domain/instant';
import type { LocalDate } from '@domain/local-date';
import { listReportAnswers } from '@/components/records/ReportCard';
import type { IconName } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { toReportContent } from '@/lib/sync/overlay';
import type { QueueItem } from '@/lib/sync/queue-types';

interface ItemDetail {
  label: string;
  text: string | null | undefined;
}

export function getItemHeading(item: QueueItem): { title: string; icon: IconName } {
  switch (item.type) {
    case 'clock':
      return { title: `Clock-${item.body.kind}`, icon: `log-${item.body.kind}-outline` };
    case 'note':
      return { title: 'Note', icon: 'create-outline' };
    case 'report':
      return {
        title: item.body.status === 'draft' ? 'Report draft' : 'Report',
        icon: 'clipboard-outline',
      };
    case 'incident':
      return { title: 'Incident', icon: 'warning-outline' };
    case 'photo':
      return { title: 'Photo', icon: 'image-outline' };
  }
}

export function describeDiscard(item: QueueItem): string {
  const effect =
    "It will be deleted from this phone, and your coordinator will never see it. This can't be undone.";
  return item.type === 'clock'
    ? `${effect} To be paid for this shift, ask them to record the time.`
    : effect;
}

/** Everything that the user entered, read from the item alone, so it needs no access to the shift. */
export function listItemDetails(item: QueueItem, timeZone: string, today: LocalDate): ItemDetail[] {
  const formatInstant = (instant: Instant): string => formatDayAndTime(instant, timeZone, today);
  switch (item.type) {
    case 'clock':
      return [
        { label: 'Time', text: formatInstant(item.body.deviceAt) },
        { label: 'Reason', text: item.body.outsideReason },
      ];
    case 'note':
      return [{ label: formatInstant(item.body.deviceAt ?? item.createdAt), text: item.body.body }];
    case 'report':
      return [
        ...listReportAnswers(toReportContent(item.body), timeZone),
        { label: 'Tasks completed', text: item.body.tasksDone?.join('\n') },
      ];
    case 'incident': {
      const { category, severity, occurredAt, location } = item.body;
      return [
        {
          label: `${INCIDENT_CATEGORY_LABELS[category]} · ${INCIDENT_SEVERITY_LABELS[severity]} severity`,
          text: item.body.description,
        },
        { label: 'When and where', text: `${formatInstant(occurredAt)} · ${location}` },
        { label: 'Action taken', text: item.body.actionTaken },
        { label: 'Witnesses', text: item.body.witnesses },
      ];
    }
    case 'photo':
      return [];
  }
}
