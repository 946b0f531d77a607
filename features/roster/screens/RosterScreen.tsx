import type { LocalDate } from '@domain/local-date';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { RosterScope } from '@/api/roster-window.api';
import { useShiftRequestActions } from '@/components/records/shift-requests/use-shift-request-actions';
import { Column, IconButton, Row, Segments } from '@/components/ui';
import { useToday } from '@/lib/hooks/use-now';
import { RosterList } from '../components/RosterList';
import { RosterWeek } from '../components/RosterWeek';
import { useOpenShiftCount } from '../use-open-shift-count';

// Below this width in text-scaled points, "Open shifts" and its count would wrap.
const MIN_FULL_TAB_NAME_WIDTH = 360;

export function RosterScreen(): ReactElement {
  const scope: RosterScope =
    useLocalSearchParams<{ tab?: string }>().tab === 'open' ? 'open' : 'mine';
  const today = useToday();
  const [isListView, setIsListView] = useState(false);
  // Null follows today, so a roster left open overnight moves on with the date.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const openShiftCount = useOpenShiftCount();
  const { width, fontScale } = useWindowDimensions();
  const openTabName = width / fontScale < MIN_FULL_TAB_NAME_WIDTH ? 'Open' : 'Open shifts';
  const { actions, sheet } = useShiftRequestActions();

  const toolbar = (
    <Row>
      <Column fill>
        <Segments<RosterScope>
          label="Shifts"
          options={[
            { value: 'mine', label: 'My shifts' },
            {
              value: 'open',
              label: openShiftCount > 0 ? `${openTabName} · ${openShiftCount}` : openTabName,
            },
          ]}
          value={scope}
          onChange={(tab) => router.setParams({ tab })}
        />
      </Column>
      <IconButton
        variant="surface"
        icon={isListView ? 'calendar-outline' : 'list'}
        label={isListView ? 'Show week view' : 'Show list view'}
        onPress={() => setIsListView(!isListView)}
      />
    </Row>
  );
  const viewProps = { scope, toolbar, requestActions: actions };

  return (
    <>
      {isListView ? (
        <RosterList key={scope} {...viewProps} />
      ) : (
        <RosterWeek
          {...viewProps}
          selectedDate={chosenDate ?? today}
          onSelectDate={(date) => setChosenDate(date === today ? null : date)}
        />
      )}
      {sheet}
    </>
  );
}
