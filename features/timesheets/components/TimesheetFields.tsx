import { formatLocalDate, formatTimeRange } from '@domain/time-format';
import { crossesDaylightSavingChange } from '@domain/time-zone';
import { calculateTimesheetTotals, isTimesheetAdjusted } from '@domain/timesheet';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { DateField, FieldFrame, TextField, TimeField } from '@/components/forms';
import { DAYLIGHT_SAVING_NOTE } from '@/components/records/TimesheetCard';
import { AppText, Banner, Row, Segments, TextBox } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import {
  toTimesheetClaim,
  toTimesheetFormValues,
  validateTimesheetForm,
  type ClockedShift,
  type TimesheetFormValues,
} from '../timesheet-values';
import { HoursCard } from './HoursCard';

interface TimesheetFieldProps {
  control: Control<TimesheetFormValues>;
  shift: ClockedShift;
}

const OTHER_BREAK = 'other';
const BREAK_OPTIONS = [
  { value: '0', label: 'None' },
  { value: '15', label: '15' },
  { value: '30', label: '30' },
  { value: '60', label: '60' },
  { value: OTHER_BREAK, label: 'Other' },
];

function useFormValues(control: Control<TimesheetFormValues>): TimesheetFormValues {
  return useWatch({ control, compute: (values: TimesheetFormValues) => ({ ...values }) });
}

export function LiveHours({ control, shift }: TimesheetFieldProps): ReactElement {
  const timeZone = useTimeZone();
  const values = useFormValues(control);
  const claim = toTimesheetClaim(values, shift, timeZone);
  const errors = validateTimesheetForm(values, shift, timeZone);
  if (errors.start || errors.end || errors.breakMin)
    return <HoursCard shift={shift} claim={null} />;

  const totals = calculateTimesheetTotals(claim, shift, shift.report?.wakeUps);
  return (
    <>
      <HoursCard shift={shift} claim={{ ...claim, ...totals }} />
      {crossesDaylightSavingChange(claim.start, claim.end, timeZone) && (
        <Banner
          tone="info"
          icon="sunny-outline"
          title="Daylight saving"
          message={DAYLIGHT_SAVING_NOTE}
        />
      )}
    </>
  );
}

/** The dates appear only when they matter: overnight, once edited, or when the end is first. */
export function PeriodFields({
  control,
  shift,
  onSelect,
}: TimesheetFieldProps & { onSelect(): void }): ReactElement {
  const prefilled = toTimesheetFormValues(shift, useTimeZone());
  const [startDate, start, endDate, end] = useWatch({
    control,
    name: ['startDate', 'start', 'endDate', 'end'],
  });
  const dateCount = new Set([startDate, endDate, prefilled.startDate, prefilled.endDate]).size;
  const fieldProps = { control, onSelect, fill: true };
  return (
    <>
      <Row gap="md" align="flex-start">
        <TimeField {...fieldProps} name="start" label="Start" />
        <TimeField {...fieldProps} name="end" label="End" />
      </Row>
      {(dateCount > 1 || end <= start) && (
        <Row gap="md" align="flex-start">
          <DateField
            {...fieldProps}
            name="startDate"
            label="Start date"
            formatValue={formatLocalDate}
          />
          <DateField
            {...fieldProps}
            name="endDate"
            label="End date"
            formatValue={formatLocalDate}
          />
        </Row>
      )}
    </>
  );
}

export function BreakField({ control }: Pick<TimesheetFieldProps, 'control'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'breakMin' });
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOther = hasChosenOther || !BREAK_OPTIONS.some((option) => option.value === value);

  function selectOption(optionValue: string): void {
    setHasChosenOther(optionValue === OTHER_BREAK);
    if (optionValue !== OTHER_BREAK) onChange(optionValue);
    else if (!isOther) onChange('');
  }

  function typeMinutes(text: string): void {
    setHasChosenOther(true);
    onChange(text);
  }

  return (
    <FieldFrame label="Break (minutes)" error={fieldState.error?.message} focusRef={ref}>
      <Segments
        kind="radio"
        label="Break in minutes"
        options={BREAK_OPTIONS}
        value={isOther ? OTHER_BREAK : value}
        onChange={selectOption}
      />
      {isOther && (
        <TextBox
          label="Minutes of break"
          placeholder="0"
          suffix="min"
          keyboardType="number-pad"
          autoFocus={hasChosenOther}
          value={value}
          onChangeText={typeMinutes}
          isInvalid={fieldState.invalid}
        />
      )}
    </FieldFrame>
  );
}

export function AdjustmentField({ control, shift }: TimesheetFieldProps): ReactElement {
  const timeZone = useTimeZone();
  const claim = toTimesheetClaim(useFormValues(control), shift, timeZone);
  if (!isTimesheetAdjusted(claim, shift)) {
    return (
      <AppText variant="caption" tone="muted">
        {"Change a time by more than 5 minutes and we'll ask why."}
      </AppText>
    );
  }
  return (
    <TextField
      control={control}
      name="adjustmentReason"
      label="Why did the times change?"
      placeholder="Your coordinator will see this"
      hint={`You clocked ${formatTimeRange(shift.clockInAt, shift.clockOutAt, timeZone)}.`}
      multiline
    />
  );
}
