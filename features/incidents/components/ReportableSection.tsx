import type { NotificationKind } from '@domain/enums';
import { REPORTABLE_CATEGORY_LABELS } from '@domain/incident-labels';
import { useState, type ReactElement } from 'react';
import {
  useClearIncidentReportableMutation,
  type Incident,
  type ReportableIncident,
} from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { Banner, Button, ListRow, RowGroup, Section } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { NotificationRow } from './NotificationRow';
import { NotificationSheet } from './NotificationSheet';
import { ReportableSheet, RESTRICTIVE_PRACTICE } from './ReportableSheet';

function formatClassification({ category, causedHarm }: ReportableIncident): string {
  const label = REPORTABLE_CATEGORY_LABELS[category];
  if (category !== RESTRICTIVE_PRACTICE) return label;
  return `${label}, ${causedHarm ? 'caused harm' : 'no harm'}`;
}

function ClearSheet({
  incidentId,
  onClose,
}: {
  incidentId: string;
  onClose(): void;
}): ReactElement {
  const [clearReportable] = useClearIncidentReportableMutation();
  const showToast = useToast();
  return (
    <ConfirmSheet
      title="Not reportable?"
      message="Its due times and reminders stop. Your reason stays in the record."
      confirmLabel="Mark as not reportable"
      isDestructive
      comment={{
        label: 'Reason',
        blankMessage: 'Say why it is not reportable.',
        draftKey: `incident-not-reportable:${incidentId}`,
      }}
      onConfirm={async (reason) => {
        await clearReportable({ id: incidentId, body: { reason } }).unwrap();
        showToast('Marked as not reportable');
      }}
      onClose={onClose}
    />
  );
}

/** An incident's NDIS Commission classification and notifications, for coordinators. */
export function ReportableSection({ incident }: { incident: Incident }): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'classify' | 'clear' | null>(null);
  const [recordedKind, setRecordedKind] = useState<NotificationKind | null>(null);
  const { reportable } = incident;
  const canClear = reportable?.notifications.every(({ notifiedAt }) => notifiedAt === null);

  return (
    <Section title="NDIS Commission">
      <RowGroup>
        <ListRow
          icon={reportable ? 'flag' : 'flag-outline'}
          tone={reportable ? 'danger' : 'accent'}
          title={reportable ? formatClassification(reportable) : 'Is this reportable?'}
          subtitle={
            reportable
              ? `Became aware: ${formatDayAndTime(reportable.awareAt, timeZone, today)}`
              : 'Mark it to track the due times'
          }
          onPress={() => setOpenSheet('classify')}
        />
        {reportable?.notifications.map((notification) => (
          <NotificationRow
            key={notification.kind}
            notification={notification}
            onRecord={() => setRecordedKind(notification.kind)}
          />
        ))}
      </RowGroup>
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        title="Alongside doesn't notify the Commission"
        message="You do that in the NDIS Commission Portal, then record it here."
      />
      {canClear && (
        <Button
          variant="text"
          label="This isn't reportable"
          onPress={() => setOpenSheet('clear')}
        />
      )}

      {openSheet === 'classify' && (
        <ReportableSheet incident={incident} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'clear' && (
        <ClearSheet incidentId={incident.id} onClose={() => setOpenSheet(null)} />
      )}
      {reportable && recordedKind && (
        <NotificationSheet
          incidentId={incident.id}
          kind={recordedKind}
          awareAt={reportable.awareAt}
          onClose={() => setRecordedKind(null)}
        />
      )}
    </Section>
  );
}
