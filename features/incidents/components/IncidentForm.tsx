import { INCIDENT_CATEGORIES, INCIDENT_SEVERITIES } from '@domain/enums';
import type { IncidentSeverity } from '@domain/incident';
import { INCIDENT_CATEGORY_LABELS, INCIDENT_SEVERITY_LABELS } from '@domain/incident-labels';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import {
  ChoiceField,
  DateAndTimeFields,
  FailedItemBanner,
  FormScreen,
  PersonField,
  PhotosField,
  TextField,
  type Person,
} from '@/components/forms';
import { AppText, Banner, SectionHeader } from '@/components/ui';
import { useDeviceServices, useSyncQueue, useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { getNow } from '@/lib/hooks/use-now';
import type { QueueItem } from '@/lib/sync/queue-types';
import { toEnqueueRequest, validateIncidentValues, type IncidentValues } from '../incident-form';
import { EMERGENCY_NUMBER } from './EscalationScreen';
import { LinkedShiftField } from './LinkedShiftField';

export const INCIDENT_FORM_TITLE = 'Report an incident';

const CATEGORY_OPTIONS = INCIDENT_CATEGORIES.map((value) => ({
  value,
  label: INCIDENT_CATEGORY_LABELS[value],
}));
const SEVERITY_OPTIONS = INCIDENT_SEVERITIES.map((value) => ({
  value,
  label: INCIDENT_SEVERITY_LABELS[value],
}));
const SEVERITY_HINTS: Record<IncidentSeverity, string> = {
  low: 'Nobody was hurt, or it was a near miss.',
  medium: 'Somebody needed first aid or extra support.',
  high: 'Somebody needed medical care or is still at risk. Every coordinator is alerted.',
  critical: "Somebody's life or safety was in danger. Every coordinator is alerted.",
};

function SeverityField({ control }: { control: Control<IncidentValues> }): ReactElement {
  const severity = useWatch({ control, name: 'severity' });
  return (
    <ChoiceField
      control={control}
      name="severity"
      label="How serious was it?"
      hint={severity ? SEVERITY_HINTS[severity] : undefined}
      options={SEVERITY_OPTIONS}
    />
  );
}

interface IncidentFormProps {
  draftKey: string;
  defaultValues: IncidentValues;
  /** The failed queue item that this report corrects. */
  replacedItem?: QueueItem;
  onEnqueue(values: IncidentValues, itemId: string): void;
}

export function IncidentForm({
  draftKey,
  defaultValues,
  replacedItem,
  onEnqueue,
}: IncidentFormProps): ReactElement {
  const { system } = useDeviceServices();
  const syncQueue = useSyncQueue();
  const timeZone = useTimeZone();
  const form = useAppForm({
    draftKey,
    defaultValues,
    pinnedFields: ['date', 'time'],
    validate: (values) => validateIncidentValues(values, getNow(), timeZone),
    async onSubmit(values) {
      const itemId = await syncQueue.enqueueWrite({
        ...toEnqueueRequest(values, timeZone),
        replacedItemId: replacedItem?.id,
      });
      onEnqueue(values, itemId);
    },
  });
  const { control } = form;

  function unlinkOtherClientShift(client: Person | null): void {
    if (client && client.id !== form.getValues('shift')?.clientId) form.setValue('shift', null);
  }

  return (
    <FormScreen title={INCIDENT_FORM_TITLE} form={form} submitLabel="Submit report">
      {replacedItem && <FailedItemBanner item={replacedItem} />}
      <Banner
        tone="info"
        icon="call-outline"
        title="Is anyone in danger?"
        message="Get help first."
        action={{
          label: `Call ${EMERGENCY_NUMBER}`,
          onPress: () => system.callPhoneNumber(EMERGENCY_NUMBER),
        }}
      />

      <SectionHeader title="Who, when and where" />
      <PersonField
        control={control}
        name="client"
        kind="client"
        label="Client (optional)"
        noneLabel="No client involved"
        onSelect={unlinkOtherClientShift}
      />
      <DateAndTimeFields control={control} />
      <LinkedShiftField control={control} />
      <TextField
        control={control}
        name="location"
        label="Where did it happen?"
        placeholder="Address and room"
      />

      <SectionHeader title="The incident" />
      <ChoiceField
        control={control}
        name="category"
        label="What type of incident?"
        variant="chips"
        options={CATEGORY_OPTIONS}
      />
      <SeverityField control={control} />
      <TextField
        control={control}
        name="description"
        label="What happened?"
        placeholder="What you saw and heard, in order"
        multiline
      />
      <TextField
        control={control}
        name="actionTaken"
        label="What did you do?"
        placeholder="First aid, who you called, how you made it safe"
        multiline
      />
      <TextField
        control={control}
        name="witnesses"
        label="Witnesses (optional)"
        placeholder="Names and how to reach them"
      />
      <PhotosField control={control} />
      <AppText variant="caption" tone="secondary">
        {"A report can't be changed once it's submitted."}
      </AppText>
    </FormScreen>
  );
}
