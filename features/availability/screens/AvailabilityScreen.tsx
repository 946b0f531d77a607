import { useState, type ReactElement } from 'react';
import { useSaveAvailabilityMutation, type UnavailablePeriod } from '@/api/generated';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { AppText, Button, Column, RowGroup } from '@/components/ui';
import { listDayPeriods, WEEKDAYS } from '@/lib/format/availability';
import { useCurrentUser } from '@/lib/hooks/use-app';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToast } from '@/lib/hooks/use-toast';
import { DayRow } from '../components/DayRow';
import { PeriodSheet } from '../components/PeriodSheet';

const TITLE = 'Availability';

interface Selection {
  period: UnavailablePeriod | null;
  weekday?: number;
}

export function AvailabilityScreen(): ReactElement {
  const { id } = useCurrentUser();
  const query = useCachedQuery('getAvailability', { id });
  const showToast = useToast();
  const [saveAvailability] = useSaveAvailabilityMutation();
  const [selection, setSelection] = useState<Selection | null>(null);
  if (!query.data)
    return <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[72, 400]} />;
  const { periods } = query.data;

  async function savePeriods(newPeriods: UnavailablePeriod[]): Promise<void> {
    await saveAvailability({ id, availability: { periods: newPeriods } }).unwrap();
    // A save replaces the whole week, so the next edit must start from this one's result.
    await query.refetch();
    setSelection(null);
    showToast('Availability saved');
  }

  const isSelected = ({ weekday, startTime }: UnavailablePeriod): boolean =>
    weekday === selection?.period?.weekday && startTime === selection.period.startTime;

  return (
    <Screen
      title={TITLE}
      query={query}
      footer={
        <Button
          icon="add"
          label="Add a time I can't work"
          onPress={() => setSelection({ period: null })}
        />
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          Your usual week
        </AppText>
        <AppText tone="secondary">
          {"Mark the times you can't work. Coordinators see them when they roster you."}
        </AppText>
      </Column>
      <RowGroup>
        {WEEKDAYS.map(({ weekday, name }) => (
          <DayRow
            key={weekday}
            weekday={weekday}
            name={name}
            periods={listDayPeriods(periods, weekday)}
            onEdit={(period) => setSelection({ period, weekday })}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="muted">
        {"Shifts you already have don't change. For a one-off day away, apply for leave."}
      </AppText>
      {selection && (
        <PeriodSheet
          {...selection}
          otherPeriods={periods.filter((period) => !isSelected(period))}
          onSave={savePeriods}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}
