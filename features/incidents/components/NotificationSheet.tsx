import type { NotificationKind } from '@domain/enums';
import { NOTIFICATION_LABELS } from '@domain/incident-labels';
import type { Instant } from '@domain/instant';
import { validateNotificationRecord } from '@domain/reportable-incident';
import { validateLocalTime } from '@domain/shift';
import { toInstant, toLocalDateTime } from '@domain/time-zone';
import type { ReactElement } from 'react';
import { useRecordIncidentNotificationMutation } from '@/api/generated';
import { DateAndTimeFields, FormSheet, TextField } from '@/components/forms';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { getNow } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';

interface NotificationSheetProps {
  incidentId: string;
  kind: NotificationKind;
  awareAt: Instant;
  onClose(): void;
}

/** Records a notification that the coordinator has already made to the NDIS Commission. */
export function NotificationSheet({
  incidentId,
  kind,
  awareAt,
  onClose,
}: NotificationSheetProps): ReactElement {
  const [recordNotification] = useRecordIncidentNotificationMutation();
  const timeZone = useTimeZone();
  const showToast = useToast();
  const form = useAppForm({
    draftKey: `incident-notification:${incidentId}:${kind}`,
    defaultValues: { ...toLocalDateTime(getNow(), timeZone), reference: '' },
    pinnedFields: ['date', 'time'],
    validate(values) {
      const record = { notifiedAt: toInstant(values, timeZone), reference: values.reference };
      const errors = validateNotificationRecord(record, awareAt, getNow());
      return {
        time: validateLocalTime(values, timeZone) ?? errors.notifiedAt,
        reference: errors.reference,
      };
    },
    async onSubmit(values, clientTempId) {
      const incidentNotificationInput = {
        clientTempId,
        kind,
        notifiedAt: toInstant(values, timeZone),
        reference: values.reference,
      };
      await recordNotification({ id: incidentId, incidentNotificationInput }).unwrap();
      showToast('Notification recorded');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      submitLabel="Save notification"
      title={NOTIFICATION_LABELS[kind]}
      subtitle="Record it after you've notified the Commission. This sends them nothing, and can't be changed later."
      onClose={onClose}
    >
      <DateAndTimeFields control={form.control} dateLabel="Notified" />
      <TextField
        control={form.control}
        name="reference"
        label="Commission reference"
        placeholder="From the Commission's portal"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
