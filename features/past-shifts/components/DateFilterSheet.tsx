import { addDays } from '@domain/local-date';
import { validateLocalDateRange, type LocalDateRange } from '@domain/local-date-range';
import type { ReactElement } from 'react';
import { DateField } from '@/components/forms';
import { Button, Chip, Row, Sheet } from '@/components/ui';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useToday } from '@/lib/hooks/use-now';

const PRESET_DAY_COUNTS = [7, 30, 90];

interface DateFilterSheetProps {
  range: LocalDateRange;
  onApply(range: LocalDateRange): void;
  onClose(): void;
}

export function DateFilterSheet({ range, onApply, onClose }: DateFilterSheetProps): ReactElement {
  const today = useToday();

  function applyRange(newRange: LocalDateRange): void {
    onApply(newRange);
    onClose();
  }

  const form = useAppForm<Required<LocalDateRange>>({
    defaultValues: { from: range.from ?? '', to: range.to ?? '' },
    validate: validateLocalDateRange,
    onSubmit: async ({ from, to }) => applyRange({ from: from || undefined, to: to || undefined }),
  });
  return (
    <Sheet title="Filter by date" onClose={onClose}>
      <Row wrap>
        {PRESET_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            label={`Last ${dayCount} days`}
            onPress={() => applyRange({ from: addDays(today, 1 - dayCount), to: today })}
          />
        ))}
      </Row>
      <DateField control={form.control} name="from" label="From" placeholder="Any date" />
      <DateField control={form.control} name="to" label="To" placeholder="Any date" />
      <Button label="Show shifts" onPress={form.submit} />
    </Sheet>
  );
}
