import { formatSeriesPattern } from '@domain/shift-series';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { goBack, PlaceholderScreen, Screen } from '@/components/layout';
import { ShiftSummary } from '@/components/records/ShiftSummary';
import { AppText, EmptyState, ListRow, RowGroup, Section } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { SeriesEditForm, SingleShiftEditForm } from '../components/form/EditForms';

const TITLE = 'Edit shift';
const SKELETON_HEIGHTS = [80, 80, 80, 80];

export function EditShiftScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [scope, setScope] = useState<'shift' | 'series'>();
  const shiftQuery = useCachedQuery('getShift', { id });
  const shift = shiftQuery.data;
  const seriesQuery = useCachedQuery(
    'getShiftSeries',
    shift?.seriesId ? { id: shift.seriesId } : skipToken,
  );
  const series = seriesQuery.data;

  if (!shift)
    return (
      <PlaceholderScreen title={TITLE} query={shiftQuery} skeletonHeights={SKELETON_HEIGHTS} />
    );
  if (shift.status === 'cancelled') {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="close-circle-outline"
          title="This shift has been cancelled"
          message="It can't be edited now. You can duplicate it to roster it again."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }
  if (!shift.seriesId || scope === 'shift') return <SingleShiftEditForm shift={shift} />;
  if (!series)
    return (
      <PlaceholderScreen title={TITLE} query={seriesQuery} skeletonHeights={SKELETON_HEIGHTS} />
    );
  if (scope === 'series') return <SeriesEditForm shift={shift} series={series} />;

  return (
    <Screen title={TITLE} query={shiftQuery} gap="lg">
      <ShiftSummary shift={shift} />
      <Section title="Which shifts do you want to change?">
        <AppText tone="secondary">{formatSeriesPattern(series)}</AppText>
        <RowGroup>
          <ListRow
            icon="calendar-clear-outline"
            title="This shift"
            subtitle="The rest of the repeating shift stays as it is."
            onPress={() => setScope('shift')}
          />
          <ListRow
            icon="repeat"
            title="This and later"
            subtitle="Earlier shifts, and any that have started or were edited separately, are kept."
            onPress={() => setScope('series')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
