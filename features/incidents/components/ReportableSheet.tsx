import { REPORTABLE_CATEGORIES, type ReportableCategory } from '@domain/enums';
import type { FieldErrors } from '@domain/field-errors';
import { validateNotInFuture } from '@domain/incident';
import { NOTIFICATION_LABELS, REPORTABLE_CATEGORY_LABELS } from '@domain/incident-labels';
import { calculateNotificationDeadlines } from '@domain/reportable-incident';
import { validateLocalTime } from '@domain/shift';
import { toInstant, toLocalDateTime, type LocalDateTime } from '@domain/time-zone';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useMarkIncidentReportableMutation, type Incident } from '@/api/generated';
import { ChoiceField, DateAndTimeFields, FormSheet } from '@/components/forms';
import { Banner } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { getNow, useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';

interface ReportableValues extends LocalDateTime {
  category: ReportableCategory | null;
  causedHarm: boolean | null;
}

export const RESTRICTIVE_PRACTICE = 'unauthorised_restrictive_practice';

const CATEGORY_OPTIONS = REPORTABLE_CATEGORIES.map((value) => ({
  value,
  label: REPORTABLE_CATEGORY_LABELS[value],
}));
const HARM_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

function isHarmUnanswered({ category, causedHarm }: ReportableValues): boolean {
  return category === RESTRICTIVE_PRACTICE && causedHarm === null;
}

function validateValues(values: ReportableValues, timeZone: string): FieldErrors {
  return {
    category: values.category ? undefined : 'Choose a category.',
    causedHarm: isHarmUnanswered(values) ? 'Say whether it caused harm.' : undefined,
    time:
      validateLocalTime(values, timeZone) ??
      validateNotInFuture(toInstant(values, timeZone), getNow()),
  };
}

function HarmField({ control }: { control: Control<ReportableValues> }): ReactElement | null {
  if (useWatch({ control, name: 'category' }) !== RESTRICTIVE_PRACTICE) return null;
  return (
    <ChoiceField
      control={control}
      name="causedHarm"
      label="Did it cause harm?"
      options={HARM_OPTIONS}
    />
  );
}

function DeadlinePreview({ control }: { control: Control<ReportableValues> }): ReactElement | null {
  const timeZone = useTimeZone();
  const today = useToday();
  const values = useWatch({ control }) as ReportableValues;
  if (!values.category || isHarmUnanswered(values)) return null;
  const deadlines = calculateNotificationDeadlines(
    {
      category: values.category,
      awareAt: toInstant(values, timeZone),
      causedHarm: values.causedHarm === true,
    },
    timeZone,
  );
  const lines = deadlines.map(
    ({ kind, dueAt }) =>
      `${NOTIFICATION_LABELS[kind]}: ${formatDayAndTime(dueAt, timeZone, today)}`,
  );
  return (
    <Banner tone="info" icon="alarm-outline" title="What will be due" message={lines.join('\n')} />
  );
}

interface ReportableSheetProps {
  incident: Incident;
  onClose(): void;
}

/** Sets or corrects the NDIS Commission category and the awareness time. */
export function ReportableSheet({ incident, onClose }: ReportableSheetProps): ReactElement {
  const [markReportable] = useMarkIncidentReportableMutation();
  const timeZone = useTimeZone();
  const showToast = useToast();
  const { reportable } = incident;
  const form = useAppForm<ReportableValues>({
    draftKey: `incident-reportable:${incident.id}`,
    defaultValues: {
      // The report's arrival is the default because the current time would give later deadlines.
      ...toLocalDateTime(reportable?.awareAt ?? incident.createdAt, timeZone),
      category: reportable?.category ?? null,
      causedHarm: reportable?.category === RESTRICTIVE_PRACTICE ? reportable.causedHarm : null,
    },
    validate: (values) => validateValues(values, timeZone),
    async onSubmit({ category, causedHarm, ...awareTime }) {
      if (!category) return;
      const reportableIncidentInput = {
        category,
        awareAt: toInstant(awareTime, timeZone),
        causedHarm: category === RESTRICTIVE_PRACTICE && causedHarm === true,
      };
      await markReportable({ id: incident.id, reportableIncidentInput }).unwrap();
      showToast(reportable ? 'Reportable details saved' : 'Marked as reportable');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      submitLabel={reportable ? 'Save changes' : 'Mark as reportable'}
      title="Reportable incident"
      subtitle="Due times run from when your organisation became aware of it."
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="category"
        label="Commission category"
        variant="rows"
        options={CATEGORY_OPTIONS}
      />
      <HarmField control={form.control} />
      <DateAndTimeFields control={form.control} dateLabel="Became aware" />
      <DeadlinePreview control={form.control} />
    </FormSheet>
  );
}
