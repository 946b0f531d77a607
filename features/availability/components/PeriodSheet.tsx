import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UnavailablePeriod } from '@/api/generated';
import { FormFailureBanner, SwitchField, TimeField, WeekdaysField } from '@/components/forms';
import { Button, Row, Sheet } from '@/components/ui';
import { useAction } from '@/lib/hooks/use-action';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { mergePeriods, toPeriodFormValues, validatePeriodForm } from '../period-values';

interface PeriodSheetProps {
  /** The period to edit; null adds one. */
  period: UnavailablePeriod | null;
  /** The preselected day. */
  weekday?: number;
  otherPeriods: UnavailablePeriod[];
  /** Receives the whole week. */
  onSave(periods: UnavailablePeriod[]): Promise<void>;
  onClose(): void;
}

export function PeriodSheet({
  period,
  weekday,
  otherPeriods,
  onSave,
  onClose,
}: PeriodSheetProps): ReactElement {
  const form = useAppForm({
    draftKey: `unavailable:${weekday ?? 'any'}:${period?.startTime ?? 'new'}`,
    defaultValues: toPeriodFormValues(period, weekday),
    validate: (values) => validatePeriodForm(values, otherPeriods),
    onSubmit: (values) => onSave(mergePeriods(values, otherPeriods)),
  });
  const { control } = form;
  const isAllDay = useWatch({ control, name: 'isAllDay' });
  const removePeriod = useAction(async () => {
    await onSave(otherPeriods);
    form.discardDraft();
  });

  return (
    <Sheet title="When can't you work?" subtitle="This repeats every week" onClose={onClose}>
      <WeekdaysField control={control} name="weekdays" label="Days" />
      <SwitchField control={control} name="isAllDay" label="All day" />
      {!isAllDay && (
        <Row gap="md" align="flex-start">
          <TimeField control={control} name="startTime" label="From" fill />
          <TimeField control={control} name="endTime" label="Until" fill />
        </Row>
      )}
      <FormFailureBanner form={form} />
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />
      {period && (
        <Button
          variant="dangerText"
          label="Remove this time"
          isBusy={removePeriod.isRunning}
          onPress={() => removePeriod.run()}
        />
      )}
    </Sheet>
  );
}
