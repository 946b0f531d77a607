import type { LocalDate } from '@domain/local-date';
import { memo, type ReactElement } from 'react';
import { AppText, SectionHeader } from '@/components/ui';
import { formatDayHeading } from '@/lib/format/dates';
import { useToday } from '@/lib/hooks/use-now';

interface DayHeadingProps {
  date: LocalDate;
  /** Shown opposite the date, for example "26.5 h this week". */
  summary?: string;
}

export const DayHeading = memo(function DayHeading({
  date,
  summary,
}: DayHeadingProps): ReactElement {
  return (
    <SectionHeader
      variant="overline"
      title={formatDayHeading(date, useToday())}
      accessory={
        summary ? (
          <AppText variant="caption" tone="muted">
            {summary}
          </AppText>
        ) : null
      }
    />
  );
});
