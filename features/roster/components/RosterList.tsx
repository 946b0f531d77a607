import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RosterScope } from '@/api/roster-window.api';
import { ListScreen } from '@/components/layout';
import { AppText, Button, Column, type EmptyStateProps } from '@/components/ui';
import { getRowType } from '@/lib/format/shift-rows';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { MIN_TOUCH_SIZE } from '@/theme';
import { buildRosterRows } from '../roster-rows';
import { useScrollingRoster } from '../use-scrolling-roster';
import type { RosterViewProps } from './roster-view-props';
import { RosterRowView } from './RosterRowView';

const EMPTY_STATES: Record<RosterScope, EmptyStateProps> = {
  mine: {
    icon: 'calendar-outline',
    title: 'No shifts yet',
    message: 'Shifts that your coordinator gives you will appear here.',
    action: { label: 'See open shifts', onPress: () => router.setParams({ tab: 'open' }) },
  },
  open: {
    icon: 'hand-left-outline',
    title: 'No open shifts',
    message: 'When a shift needs a worker, you can request it here.',
  },
};

interface EarlierShiftsControlProps {
  isLoading: boolean;
  isOffline: boolean;
  onLoad: (() => void) | undefined;
}

/** Keeps one height in every state, so that the rows under it do not move. */
function EarlierShiftsControl({
  isLoading,
  isOffline,
  onLoad,
}: EarlierShiftsControlProps): ReactElement {
  return (
    <Column align="center" justify="center" style={styles.earlierControl}>
      {onLoad || isLoading ? (
        <Button
          variant="text"
          icon="arrow-up"
          label="Show earlier shifts"
          isBusy={isLoading}
          onPress={onLoad}
        />
      ) : (
        <AppText variant="caption" tone="muted">
          {isOffline ? "Earlier shifts couldn't be loaded" : 'No earlier shifts'}
        </AppText>
      )}
    </Column>
  );
}

export function RosterList({ scope, toolbar, requestActions }: RosterViewProps): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const roster = useScrollingRoster(scope);
  const { shifts, windows, loadEarlier, loadLater } = roster;

  const hasShifts = shifts.length > 0 || !!loadEarlier || !!loadLater;
  const isKnown = roster.isReady && (hasShifts || windows.every((window) => window.data));
  const rows = useMemo(
    () => (hasShifts ? buildRosterRows(shifts, today, timeZone) : []),
    [hasShifts, shifts, today, timeZone],
  );
  const hasRows = isKnown && hasShifts;

  return (
    <ListScreen
      title="Roster"
      toolbar={toolbar}
      query={{
        ...roster.status,
        items: isKnown ? rows : undefined,
        isLoadingMore: roster.isReady && roster.isLoadingLater,
        loadMore: hasRows ? loadLater : undefined,
        onVisibleRowsChange: roster.onVisibleRowsChange,
      }}
      listHeader={
        hasRows &&
        scope === 'mine' && (
          <EarlierShiftsControl
            isLoading={roster.isLoadingEarlier}
            isOffline={!windows[0]?.data}
            onLoad={loadEarlier}
          />
        )
      }
      renderItem={(row) => (
        <RosterRowView
          row={row}
          scope={scope}
          eligibility={roster.eligibilityByShiftId.get(row.id)}
          requestActions={requestActions}
        />
      )}
      empty={EMPTY_STATES[scope]}
      listProps={{
        getItemType: getRowType,
        onStartReached: hasRows ? loadEarlier : undefined,
        onStartReachedThreshold: 0.5,
        maintainVisibleContentPosition: { disabled: scope === 'open' },
      }}
    />
  );
}

const styles = StyleSheet.create({
  earlierControl: { minHeight: MIN_TOUCH_SIZE },
});
