import type { ExportRange } from '@domain/export-range';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Chip, Column, Row } from '@/components/ui';
import { formatDate } from '@/lib/format/dates';
import { DateField } from './DateTimeFields';

export interface RangePreset extends ExportRange {
  label: string;
}

interface ExportRangeFieldsProps {
  form: UseFormReturn<ExportRange>;
  presets: RangePreset[];
}

function formatRangeDate(date: string): string {
  return formatDate(date, 'D MMM YYYY');
}

/** The inclusive dates of an export, with common ranges as one-tap presets. */
export function ExportRangeFields({
  form: { control, reset },
  presets,
}: ExportRangeFieldsProps): ReactElement {
  const range = useWatch({ control });
  return (
    <Column gap="lg">
      <Row wrap role="radiogroup" aria-label="Common dates">
        {presets.map(({ label, from, to }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={from === range.from && to === range.to}
            onPress={() => reset({ from, to })}
          />
        ))}
      </Row>
      <Row gap="md" align="flex-start">
        <DateField control={control} name="from" label="From" formatValue={formatRangeDate} fill />
        <DateField control={control} name="to" label="To" formatValue={formatRangeDate} fill />
      </Row>
    </Column>
  );
}
